import { onIdTokenChanged, signOut, type User } from 'firebase/auth';
import { z } from 'zod/v3';
import { callerOf } from '@/lib/account/claims';
import { isPass } from '@/lib/guests/pass';
import { logError } from '@/lib/log';
import { createSignal } from '@/lib/signal';
import { accountIsGone } from './authAnswers';
import { backend } from './backend';
import type { AccountData } from './data/accountData';
import { readStored, storedKeys, writeStored } from './data/storedJson';
import { storage } from './storage';

/** `email` is empty for a guest. */
export type Identity = { uid: string; email: string };

export type Session = AccountData & Identity;

/** Whose data this device holds. It outlasts a sign-in that ends unasked. */
const HOLDER = 'account';
const holderSchema = z.object({
  uid: z.string(),
  email: z.string(),
  signedIn: z.boolean(),
});

/** Undefined while an account is being opened; null when signed out. */
export const session = createSignal<Session | null | undefined>(undefined);

/** The address whose sign-in ended unasked. Its unsent changes wait for it to sign in again. */
export const lapsedEmail = createSignal<string | null>(null);

let leaving = false;

/** Each account's keys start with its uid. Firebase keeps its own under its name. */
async function eraseAccountsExcept(uid?: string) {
  const keys = (await storedKeys(storage, '')).filter((key) => {
    const owner = /^([^:]+):/.exec(key)?.[1];
    if (!owner || owner === uid || owner === 'firebase') return false;
    if (!uid || isPass(owner) === isPass(uid)) return true;
    // A guest erases no account that has lapsed, and an account takes over what its guest had yet to send.
    return isPass(owner) && !key.startsWith(`${owner}:queue:`);
  });
  if (keys.length > 0) await storage.multiRemove(keys);
}

async function identityOf(user: User | null): Promise<Identity | null> {
  return user && callerOf(user.uid, (await user.getIdTokenResult()).claims)
    ? { uid: user.uid, email: user.email ?? '' }
    : null;
}

type SessionParts = {
  /** Settles once the device's storage is in today's format. */
  migrated: Promise<void>;
  open(identity: Identity): Promise<Session>;
  onFailure(): void;
};

export function watchSession({ migrated, open, onFailure }: SessionParts) {
  let turns = migrated;
  // One at a time, so that an erasure never overlaps the next sign-in.
  function inTurn(work: () => Promise<void>) {
    turns = turns.then(work).catch((error) => {
      logError('Could not change accounts', error);
      onFailure();
    });
  }

  function close(next: null | undefined) {
    session.get()?.close();
    session.set(next);
  }

  // Auth's last word, or undefined before its first.
  let signedIn: Identity | null | undefined;
  let entered = false;

  async function enter(identity: Identity) {
    if (session.get()?.uid === identity.uid) return;
    close(undefined);
    entered = true;
    lapsedEmail.set(null);
    await eraseAccountsExcept(identity.uid);
    await writeStored(storage, HOLDER, { ...identity, signedIn: true });
    const opened = await open(identity);
    if (signedIn === undefined || signedIn?.uid === identity.uid)
      session.set(opened);
    else opened.close();
  }

  async function leave() {
    // Another tab that signs out on purpose removes the holder first.
    const holder = await readStored(storage, HOLDER, holderSchema);
    const forGood = leaving || accountIsGone.get() || (entered && !holder);
    const kept = forGood ? null : holder;
    leaving = entered = false;
    lapsedEmail.set(kept?.email || null);
    close(null);
    await writeStored(storage, HOLDER, kept && { ...kept, signedIn: false });
    if (forGood) await eraseAccountsExcept();
  }

  // Auth asks the network before it names the user. On one bar of signal, Home cannot wait for that.
  inTurn(async () => {
    const holder = await readStored(storage, HOLDER, holderSchema);
    if (signedIn !== undefined) return;
    if (holder?.signedIn)
      return enter({ uid: holder.uid, email: holder.email });
    lapsedEmail.set(holder?.email || null);
    session.set(null);
  });

  onIdTokenChanged(backend().auth, async (user) => {
    // Offline with an expired token there is no telling, and nothing changes.
    const identity = await identityOf(user).catch(() => undefined);
    if (identity === undefined) return;
    signedIn = identity;
    // At once: sent under no token or another's, the queue would be refused.
    if (session.get() && session.get()?.uid !== identity?.uid) close(undefined);
    inTurn(() => (identity ? enter(identity) : leave()));
  });
}

/** Signs out on purpose, which leaves nothing of the account on the device. */
export async function endSession(): Promise<void> {
  leaving = true;
  await writeStored(storage, HOLDER, null);
  await signOut(backend().auth);
}
