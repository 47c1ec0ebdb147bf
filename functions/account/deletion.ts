import { userDoc } from '@/lib/account/refs';
import { everyBillOf } from '@/lib/bills/refs';
import { groupsOf } from '@/lib/groups/refs';
import { isPass } from '@/lib/guests/pass';
import { seatRequestDoc, seatRequestsBy } from '@/lib/guests/refs';
import { refuse } from '@/lib/refusal';
import { DAY, MINUTE, type Instant } from '@/lib/time';
import { passOnBills } from '../bills/passOnBills';
import { attemptEach } from '../core/attemptEach';
import { drain } from '../core/drain';
import type { Handler } from '../core/handler';
import type { Server } from '../core/server';
import { downloadDoc, downloadsBy } from '../downloads/refs';
import { BILLS_WHILE_WAITING, departFromGroup } from '../groups/depart';
import { eraseGuest } from '../guests/passes';
import { forgetOnDebts } from '../ledger/holders';
import { forgetMentions } from '../notices/mentions';
import { deleteReviewsOf } from '../reviews/author';
import { revokeAppleToken } from './apple';
import { deletionDoc, dueDeletions } from './refs';

// As long as a sweep may run, so that two attempts do not overlap.
const RETRY_AFTER = 5 * MINUTE;

const unlessGone = (error: { code?: string }) => {
  if (error.code !== 'auth/user-not-found') throw error;
};

/** Every step is safe to repeat, so an interrupted deletion simply starts again. */
async function erase(server: Server, uid: string) {
  const { store, auth, clock } = server;
  // First, so that signing in again makes a new account and not a half-deleted one.
  await auth.deleteUser(uid).catch(unlessGone);
  for (const group of await store.list(groupsOf(uid)))
    await departFromGroup(server, group.id, uid);
  // Before the bills, so that one finalized meanwhile finds the account gone.
  await store.deleteTree(userDoc(uid));
  if (isPass(uid)) await eraseGuest(server, uid);
  await passOnBills(server, uid);
  await drain(store, seatRequestsBy(uid), (tx, { id }) =>
    tx.delete(seatRequestDoc(id)),
  );
  await drain(store, downloadsBy(uid), (tx, { id }) =>
    tx.delete(downloadDoc(id)),
  );
  await forgetOnDebts(server, uid);
  await forgetMentions(server, uid);
  await deleteReviewsOf(server, uid);
  // Last, so that an outage at Apple keeps none of the data above.
  await revokeAppleToken(server, uid);

  const expiresAt = new Date(clock.now() + DAY);
  await store.transact(async (tx) =>
    tx.set(deletionDoc(uid), { dueAt: null, expiresAt }),
  );
}

/** Succeeds once the job is stored: whatever this call cannot finish, the sweep does. */
export const deleteAccount: Handler<'deleteAccount'> = async (_input, call) => {
  const { store, uid, now } = call;
  // A long history is left to the next sweep, so that the answer is always prompt.
  const limit = BILLS_WHILE_WAITING;
  const isShort = (await store.count({ ...everyBillOf(uid), limit })) < limit;
  const isNew = await store.transact(async (tx) => {
    if (await tx.get(deletionDoc(uid))) return false;
    tx.set(deletionDoc(uid), { dueAt: isShort ? now + RETRY_AFTER : now });
    tx.delete(userDoc(uid));
    return true;
  });
  if (isNew)
    await attemptEach('delete an account', [uid], () =>
      isShort ? erase(call, uid) : call.auth.deleteUser(uid),
    );
};

export const discardSignIn: Handler<'discardSignIn'> = async (input, call) => {
  if (await call.store.get(userDoc(call.uid)))
    refuse('failed-precondition', 'This address does have an account.');
  await deleteAccount(input, call);
};

export const erasePass: Handler<'erasePass'> = async (input, call) => {
  if (!isPass(call.uid))
    refuse('permission-denied', 'Only a guest can do that.');
  await deleteAccount(input, call);
};

export async function finishDeletions(server: Server, now: Instant) {
  const { store } = server;
  const due = await store.list(dueDeletions(now));
  await attemptEach('finish deleting an account', due, async ({ id: uid }) => {
    await store.transact(async (tx) =>
      tx.set(deletionDoc(uid), { dueAt: now + RETRY_AFTER }),
    );
    await erase(server, uid);
  });
}
