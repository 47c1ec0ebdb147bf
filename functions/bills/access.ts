import type { Bill } from '@/lib/bills/bill';
import { billDoc } from '@/lib/bills/refs';
import { RUNNERS_ONLY, runsBill } from '@/lib/bills/seats';
import { groupDoc } from '@/lib/groups/refs';
import { refuse } from '@/lib/refusal';
import type { Reader } from '../core/store';

function asDraft<B extends Bill>(bill: B): B {
  if (bill.state !== 'draft')
    refuse('failed-precondition', 'This bill is already final.');
  return bill;
}

export async function billRunBy(reader: Reader, billId: string, uid: string) {
  const bill = await reader.get(billDoc(billId));
  if (!bill || !runsBill(bill, uid)) refuse('permission-denied', RUNNERS_ONLY);
  return bill;
}

export async function draftRunBy(reader: Reader, billId: string, uid: string) {
  return asDraft(await billRunBy(reader, billId, uid));
}

export const groupOfBill = async (reader: Reader, { groupId }: Bill) =>
  groupId ? reader.get(groupDoc(groupId)) : null;

export async function billAndGroup(reader: Reader, billId: string) {
  const bill = await reader.get(billDoc(billId));
  return { bill, group: bill && (await groupOfBill(reader, bill)) };
}

/** A draft and its group, for anyone on the bill or in that group. */
export async function draftSeenBy(reader: Reader, billId: string, uid: string) {
  const { bill, group } = await billAndGroup(reader, billId);
  if (
    !bill ||
    !(bill.peopleIds.includes(uid) || group?.memberIds.includes(uid))
  )
    refuse('permission-denied', 'You are not on this bill.');
  return { bill: asDraft(bill), group };
}
