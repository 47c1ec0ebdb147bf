export const PROJECT_ID = 'demo-salusalo';

export const BLOCK_SIZE = 20;

/** A local stack takes a block of 20 ports, so any one of them tells where the rest are. */
export function portsAround(port: number) {
  const first = port - (port % BLOCK_SIZE);
  return {
    app: first,
    tryOut: first + 1,
    smtp: first + 5,
    auth: first + 6,
    firestore: first + 7,
    firestoreSocket: first + 8,
    functions: first + 9,
    hub: first + 10,
    logging: first + 11,
    eventarc: first + 12,
    tasks: first + 13,
    inspector: first + 14,
    firestoreEmulator: first + 18,
    // A browser keeps one sign-in, and six connections, per address: each try-out phone has its own.
    phones: [0, 1, 2].map((n) => ({
      app: first + 2 + n,
      firestore: first + 15 + n,
    })),
  };
}
