import { onIdTokenChanged, signOut } from 'firebase/auth';
import { createSignal } from '@/lib/signal';
import { backend } from './backend';
import type { AccountData } from './data/accountData';
import { savedValue } from './savedValue';

export type Identity = { uid: string; email: string };

export type Session = AccountData & Identity;

/** Undefined while an account is being opened; null when signed out. */
export const session = createSignal<Session | null | undefined>(undefined);

export function watchSession(
  loadOpener: () => Promise<(identity: Identity) => Session>,
): void {
  // Auth asks the network before it names the user. On one bar of signal, Home cannot wait for that.
  const signedIn = savedValue<Identity>('signed-in');

  signedIn.subscribe(async () => {
    const identity = signedIn.get();
    const previous = session.get();
    if (identity && identity.uid === previous?.uid) return;
    previous?.close();
    session.set(identity ? undefined : null);
    if (!identity) return;
    const open = await loadOpener();
    if (signedIn.get() === identity) session.set(open(identity));
  });

  onIdTokenChanged(backend().auth, (user) => {
    const ended = user?.uid === session.get()?.uid ? null : session.get();
    signedIn.set(
      user?.emailVerified ? { uid: user.uid, email: user.email ?? '' } : null,
    );
    // A sign-in that was revoked elsewhere keeps its outbox for the next one, and nothing readable.
    void ended?.reads.forget(() => true);
  });
}

/** Signs out, and leaves nothing of the account on the device. */
export async function endSession(): Promise<void> {
  const ending = session.get();
  await signOut(backend().auth);
  await ending?.erase();
}
