import type { FirebaseApp } from 'firebase/app';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { LOOPBACK, ports } from './stack/place';

/** Passes every rule. */
export const ADMIN_TOKEN = 'owner';

/** A phone's two connections to the emulator, which believes an unsigned token. With none, they are signed out. */
export function firestoreAs(
  app: FirebaseApp,
  mockUserToken?: full.EmulatorMockTokenOptions | typeof ADMIN_TOKEN,
) {
  const emulator = [LOOPBACK, ports.firestore, { mockUserToken }] as const;
  const listener = full.getFirestore(app);
  const writer = lite.getFirestore(app);
  full.connectFirestoreEmulator(listener, ...emulator);
  lite.connectFirestoreEmulator(writer, ...emulator);
  return { listener, writer };
}
