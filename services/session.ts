import { onIdTokenChanged, signOut } from 'firebase/auth';
import { createSignal } from '@/lib/signal';
import { backend } from './backend';
import { eraseAccountData, type AccountData } from './data/accountData';
import { savedValue } from './savedValue';
import { storage } from './storage';

export type Identity = { uid: string; email: string };

export type Session = AccountData & Identity;

/** Undefined while an account is being opened; null when signed out. */
export const session = createSignal<Session | null | undefined>(undefined);

export function watchSession(
  loadOpener: () => Promise<(identity: Identity) => Session>,
): void {
  // Auth asks the network before it names the user. On one bar of signal, Home cannot wait for that.
  const signedIn = savedValue<Identity>('signed-in');
  let current: Identity | null | undefined;

  signedIn.subscribe(async () => {
    const identity = signedIn.get();
    if (identity && identity.uid === current?.uid) return;
    session.get()?.close();
    session.set(identity ? undefined : null);
    // However the sign-in ended: here, in another tab, or by deletion on another device.
    if (current) void eraseAccountData(storage, current.uid);
    current = identity;
    if (!identity) return;
    const open = await loadOpener();
    if (current === identity) session.set(open(identity));
  });

  onIdTokenChanged(backend().auth, (user) =>
    signedIn.set(
      user?.emailVerified ? { uid: user.uid, email: user.email ?? '' } : null,
    ),
  );
}

/** Signs out, which leaves nothing of the account on the device. */
export const endSession = () => signOut(backend().auth);
