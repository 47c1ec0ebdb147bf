import { billDoc, everyBillOf } from '@/lib/bills/refs';
import {
  seatHeldBy,
  withDistinctNames,
  withSeatFields,
} from '@/lib/bills/seats';
import { FORMER_MEMBER, memberName, type Group } from '@/lib/groups/group';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import { billAndGroup } from './access';

/** The new name as the group shows it, told apart from a namesake's. */
function nameIn(group: Group | null, uid: string, name: string): string {
  const member = group?.members[uid];
  if (!member || name === FORMER_MEMBER) return name;
  const members = { ...group.members, [uid]: { ...member, name } };
  return memberName({ ...group, members }, uid);
}

export async function renameDiner(
  { store }: Server,
  uid: string,
  name: string,
): Promise<void> {
  const bills = await store.list(everyBillOf(uid));
  await finishEach('rename a diner on a bill', bills, ({ id }) =>
    store.transact(async (tx) => {
      const { bill, group } = await billAndGroup(tx, id);
      const seat = bill && seatHeldBy(bill, uid);
      if (!seat) return;
      const seats = withSeatFields(bill, [seat.id], {
        name: nameIn(group, uid, name),
        uid: name === FORMER_MEMBER ? null : uid,
      });
      tx.update(billDoc(id), { seats: withDistinctNames(seats, seat.id) });
    }),
  );
}
