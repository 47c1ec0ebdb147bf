import { userDoc } from '@/lib/account/refs';
import { runsBill, type Bill } from '@/lib/bills/bill';
import { billDoc, everyBillOf } from '@/lib/bills/refs';
import { FORMER_MEMBER, memberName, type Group } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import type { WithId } from '@/lib/refs';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { storeBill } from './storeBill';

function withBill<R>(
  { store }: Server,
  billId: string,
  work: (tx: Tx, bill: WithId<Bill>, group: Group | null) => Promise<R> | R,
) {
  return store.transact(async (tx) => {
    const bill = await tx.get(billDoc(billId));
    return bill && work(tx, bill, await tx.get(groupDoc(bill.groupId)));
  });
}

/** The new name as the group shows it, told apart from a namesake's. */
function nameIn(group: Group | null, uid: string, name: string): string {
  const member = group?.members[uid];
  if (!member || name === FORMER_MEMBER) return name;
  const members = { ...group.members, [uid]: { ...member, name } };
  return memberName({ ...group, members }, uid);
}

export async function renameDiner(
  server: Server,
  uid: string,
  name: string,
): Promise<void> {
  const bills = await server.store.list(everyBillOf(uid));
  await Promise.all(
    bills.map(({ id }) =>
      withBill(server, id, (tx, bill, group) => {
        const shown = nameIn(group, uid, name);
        tx.update(billDoc(id), {
          diners: bill.diners.map((diner) =>
            diner.id === uid ? { ...diner, name: shown } : diner,
          ),
          payerName: bill.payerId === uid ? shown : bill.payerName,
        });
      }),
    ),
  );
}

/**
 * Before an account goes: each draft that it runs passes to the payer, a diner
 * or a member, in that order, or is deleted if nobody is left. The payer stays.
 */
export async function passOnDrafts(server: Server, uid: string): Promise<void> {
  const isTheirs = (bill: Bill) =>
    bill.state === 'draft' && runsBill(bill, uid);
  const bills = await server.store.list(everyBillOf(uid));
  for (const { id } of bills.filter(isTheirs)) {
    const abandoned = await withBill(server, id, async (tx, bill, group) => {
      if (!isTheirs(bill)) return false;
      const others = [
        ...new Set([...bill.peopleIds, ...(group?.memberIds ?? [])]),
      ].filter((other) => other !== uid);
      const heir = (await tx.getAll(others.map(userDoc))).find(Boolean);
      if (heir) storeBill(tx, { ...bill, organizerId: heir.id });
      return !heir;
    });
    if (abandoned) await server.store.deleteTree(billDoc(id));
  }
}
