import { onIdTokenChanged, signOut, type User } from 'firebase/auth';
import { createSignal } from '@/lib/signal';
import { backend } from './backend';
import { openAccountData, type AccountData } from './data/accountData';
import { createDatabase } from './data/database';
import { beginLaunch } from './launch';
import { storage } from './storage';

export type Session = AccountData & { email: string };

/** Undefined until the saved sign-in has been read; null when signed out. */
export const session = createSignal<Session | null | undefined>(undefined);

function openSession({ uid, email }: User): Session {
  const launch = beginLaunch();
  const data = openAccountData({
    uid,
    database: createDatabase(backend().firestore),
    storage,
    launch,
  });
  return {
    ...data,
    email: email ?? '',
    close() {
      data.close();
      launch.end();
    },
  };
}

export function watchSession(): void {
  onIdTokenChanged(backend().auth, (user) => {
    const verified = user?.emailVerified ? user : null;
    if (verified && verified.uid === session.get()?.uid) return;
    session.get()?.close();
    session.set(verified && openSession(verified));
  });
}

/** Signs out, and leaves nothing of the account on the device. */
export async function endSession(): Promise<void> {
  const ending = session.get();
  await signOut(backend().auth);
  await ending?.erase();
}
