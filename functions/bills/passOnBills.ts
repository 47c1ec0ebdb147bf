import { userDoc } from '@/lib/account/refs';
import { runsBill } from '@/lib/bills/bill';
import { billDoc, everyBillOf } from '@/lib/bills/refs';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { billAndGroup } from './access';
import { storeBill } from './storeBill';

/** Returns whether anyone else can still open the bill. */
async function passOn(tx: Tx, billId: string, uid: string): Promise<boolean> {
  const { bill, group } = await billAndGroup(tx, billId);
  if (!bill) return false;
  const needsRunner = bill.state === 'draft' && runsBill(bill, uid);
  if (group && !needsRunner) return true;

  const others = [
    ...new Set([...bill.peopleIds, ...(group?.memberIds ?? [])]),
  ].filter((other) => other !== uid);
  const heir = (await tx.getAll(others.map(userDoc))).find(Boolean);
  if (heir && needsRunner) storeBill(tx, { ...bill, organizerId: heir.id });
  return Boolean(heir);
}

/**
 * Before an account goes: each draft that it runs passes to the payer, a diner or a
 * member, in that order, and the payer stays. A bill with nobody left is deleted.
 */
export async function passOnBills(
  { store }: Server,
  uid: string,
): Promise<void> {
  const bills = await store.list(everyBillOf(uid));
  await finishEach('pass on a bill', bills, async ({ id }) => {
    const isKept = await store.transact((tx) => passOn(tx, id, uid));
    if (!isKept) await store.deleteTree(billDoc(id));
  });
}
