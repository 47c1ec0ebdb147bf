import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import type { FirebaseApp } from 'firebase/app';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { claimsOf } from './logins';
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

/** Puts a test's own project under the rules, and connects to it as an account. */
export async function connectUnderRules(projectId: string, uid: string) {
  const { sub: _uid, ...claims } = claimsOf(uid);
  const rules = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  return {
    phone: rules.authenticatedContext(uid, claims).firestore(),
    close: () => rules.cleanup(),
  };
}
