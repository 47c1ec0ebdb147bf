import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import {
  billDoc,
  billsOrganizedBy,
  draftsOfGroup,
  everyBillOf,
} from '@/lib/bills/refs';
import { runsBill, withDistinctNames, withSeatFields } from '@/lib/bills/seats';
import { FORMER_MEMBER, type Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { passOnDebts } from '../ledger/posting';
import { billAndGroup } from './access';
import { storeBill } from './storeBill';

/** Those who might take a bill over from this person: a payer, a diner, then any member. */
const successorsOf = (bill: Bill, group: Group | null, uid: string) =>
  [
    ...new Set([
      ...bill.peopleIds.filter((other) => runsBill(bill, other)),
      ...bill.peopleIds.filter((other) => !bill.heldBackIds?.includes(other)),
      ...(group?.memberIds ?? []),
    ]),
  ].filter((other) => other !== uid);

async function handOver(tx: Tx, bill: WithId<Bill>) {
  await passOnDebts(tx, bill);
  storeBill(tx, bill);
}

async function passOnFromLeaver(tx: Tx, billId: string, uid: string) {
  const { bill, group } = await billAndGroup(tx, billId);
  if (!bill || !group || group.memberIds.includes(uid)) return;
  const successor = successorsOf(bill, group, uid).find((other) =>
    group.memberIds.includes(other),
  );
  if (successor && runsBill(bill, uid))
    await handOver(tx, {
      ...bill,
      organizerId: successor,
      seats: withSeatFields(bill, [uid], { leftGroup: true }),
    });
}

/** After someone leaves a group, they run only the final bills that they paid. Returns whether more than `most` may be left. */
export async function passOnGroupBills(
  { store }: Server,
  uid: string,
  groupId: string,
  most: number,
): Promise<boolean> {
  const [organized, drafts] = await Promise.all([
    store.list({ ...billsOrganizedBy(uid, groupId), limit: most }),
    store.list(draftsOfGroup(groupId)),
  ]);
  const paid = drafts.filter(
    (bill) => bill.organizerId !== uid && runsBill(bill, uid),
  );
  await finishEach('pass on a bill', [...organized, ...paid], ({ id }) =>
    store.transact((tx) => passOnFromLeaver(tx, id, uid)),
  );
  return organized.length === most;
}

async function firstAccount(tx: Tx, uids: string[]) {
  for (const uid of uids) if (await tx.get(userDoc(uid))) return uid;
}

/** Returns whether anyone else can still open the bill. */
async function passOnFromDeleted(tx: Tx, billId: string, uid: string) {
  const { bill, group } = await billAndGroup(tx, billId);
  if (!bill) return false;
  const successor = await firstAccount(tx, successorsOf(bill, group, uid));
  if (!successor) return false;

  const held = bill.seats
    .filter((seat) => seat.uid === uid)
    .map(({ id }) => id);
  await handOver(tx, {
    ...bill,
    organizerId: successor,
    seats: withDistinctNames(
      withSeatFields(bill, held, { name: FORMER_MEMBER, uid: null }),
      uid,
    ),
    peopleIds: bill.peopleIds.filter((other) => other !== uid),
    consent: null,
  });
  return true;
}

/** Takes a deleted account's name, access and role off its bills. A bill with nobody left is deleted. */
export async function passOnBills(
  { store }: Server,
  uid: string,
): Promise<void> {
  const bills = await store.list(everyBillOf(uid));
  await finishEach('pass on a bill', bills, async ({ id }) => {
    const isKept = await store.transact((tx) => passOnFromDeleted(tx, id, uid));
    if (!isKept) await store.deleteTree(billDoc(id));
  });
}
