export const PROJECT_ID = 'demo-salusalo';

export const BLOCK_SIZE = 20;

/** A local stack takes a block of 20 ports, so any one of them tells where the rest are. */
export function portsAround(port: number) {
  const first = port - (port % BLOCK_SIZE);
  return {
    app: first,
    tryOut: first + 1,
    phone1: first + 2,
    phone2: first + 3,
    phone3: first + 4,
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
  };
}
