import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import {
  billDoc,
  billsOrganizedBy,
  draftsOfGroup,
  everyBillOf,
} from '@/lib/bills/refs';
import { runsBill, withSeatFields } from '@/lib/bills/seats';
import type { Group } from '@/lib/groups/group';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { billAndGroup } from './access';
import { storeBill } from './storeBill';

/** Those who might take a bill over from this person: a payer, a diner, then any member. */
const heirsOf = (bill: Bill, group: Group | null, uid: string) =>
  [
    ...new Set([
      ...bill.peopleIds.filter((other) => runsBill(bill, other)),
      ...bill.peopleIds,
      ...(group?.memberIds ?? []),
    ]),
  ].filter((other) => other !== uid);

async function passOnFromLeaver(tx: Tx, billId: string, uid: string) {
  const { bill, group } = await billAndGroup(tx, billId);
  if (!bill || !group || group.memberIds.includes(uid)) return;
  const heir = heirsOf(bill, group, uid).find((other) =>
    group.memberIds.includes(other),
  );
  if (heir && runsBill(bill, uid))
    storeBill(tx, {
      ...bill,
      organizerId: heir,
      seats: withSeatFields(bill, [uid], { leftGroup: true }),
    });
}

/** After someone leaves a group, they run only the final bills that they paid. Safe to repeat. */
export async function passOnGroupBills(
  { store }: Server,
  uid: string,
  groupId: string,
): Promise<void> {
  const [organized, drafts] = await Promise.all([
    store.list(billsOrganizedBy(uid, groupId)),
    store.list(draftsOfGroup(groupId)),
  ]);
  const paid = drafts.filter(
    (bill) => bill.organizerId !== uid && runsBill(bill, uid),
  );
  await finishEach('pass on a bill', [...organized, ...paid], ({ id }) =>
    store.transact((tx) => passOnFromLeaver(tx, id, uid)),
  );
}

/** Returns whether anyone else can still open the bill. */
async function passOnFromDeleted(tx: Tx, billId: string, uid: string) {
  const { bill, group } = await billAndGroup(tx, billId);
  if (!bill) return false;
  const needsRunner = bill.state === 'draft' && runsBill(bill, uid);
  if (group && !needsRunner) return true;

  const accounts = await tx.getAll(heirsOf(bill, group, uid).map(userDoc));
  const heir = accounts.find(Boolean);
  if (heir && needsRunner) storeBill(tx, { ...bill, organizerId: heir.id });
  return Boolean(heir);
}

/** Before an account goes, each draft that it runs passes on. A bill with nobody left is deleted. */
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
