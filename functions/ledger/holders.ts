import { groupDoc } from '@/lib/groups/refs';
import { withName, withoutAccount } from '@/lib/ledger/holders';
import { debtDoc, settleUpDoc } from '@/lib/ledger/refs';
import { finishEach } from '../core/attemptEach';
import { drain } from '../core/drain';
import type { Server } from '../core/server';
import { storeDebts } from './debts';
import { everyDebtOf, settleUpsAffecting } from './refs';

export async function renameOnDebts(
  { store }: Server,
  uid: string,
  name: string,
) {
  const debts = await store.list(everyDebtOf(uid));
  await finishEach('rename someone on a debt', debts, ({ id }) =>
    store.transact(async (tx) => {
      const debt = await tx.get(debtDoc(id));
      if (debt) storeDebts(tx, [withName(debt, uid, name)], [debt]);
    }),
  );
}

/** Takes a deleted account's name and access off the ledger. Amounts stay, while anyone can see them. */
export async function forgetOnDebts({ store }: Server, uid: string) {
  const debts = await store.list(everyDebtOf(uid));
  const groupIds = new Set(debts.flatMap(({ groupId }) => groupId ?? []));
  const groups = await store.getAll([...groupIds].map(groupDoc));

  await drain(store, everyDebtOf(uid), (tx, stored) => {
    const debt = withoutAccount(stored, uid);
    const isSeen =
      debt.actorIds.length > 0 ||
      groups.some((group) => group?.id === debt.groupId);
    if (isSeen) storeDebts(tx, [debt]);
    else tx.delete(debtDoc(debt.id));
  });
  await drain(store, settleUpsAffecting(uid), (tx, settleUp) => {
    const affectedIds = settleUp.affectedIds.filter((other) => other !== uid);
    if (affectedIds.length > 0)
      tx.update(settleUpDoc(settleUp.id), { affectedIds });
    else tx.delete(settleUpDoc(settleUp.id));
  });
}
