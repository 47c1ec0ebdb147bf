import { billDoc } from '@/lib/bills/refs';
import { shareDoc } from '@/lib/settle/refs';
import { editReceipt, finalize, setUpBill } from './bills';

/** A final bill, split equally among these actors. The first paid, unless `payerId` says otherwise. */
export async function setUpFinalBill(
  server,
  diners,
  groupId,
  total,
  options = {},
) {
  const { billId } = await setUpBill(server, diners[0], groupId, {
    mode: 'equal',
    dinerIds: diners.map(({ uid }) => uid),
    total,
    ...options,
  });
  await finalize(server, diners[0], billId);
  return billId;
}

/** Takes a step on a share as it stands now. */
export async function takeStep(
  server,
  actor,
  step,
  billId,
  dinerId = actor.uid,
) {
  const { revision } = await server.store.get(shareDoc(billId, dinerId));
  return actor.send(step, { billId, dinerId, revision });
}

export async function reopen(server, actor, billId) {
  const { revision } = await server.store.get(billDoc(billId));
  await actor.send('reopenBill', { billId, revision });
}

/** Reopens an equal split, changes it and finalizes it again. */
export async function correctBill(server, actor, billId, { total, changes }) {
  await reopen(server, actor, billId);
  if (total)
    await editReceipt(server, actor, billId, { printedSubtotal: total });
  if (changes) await actor.send('changeBill', { billId, changes });
  await finalize(server, actor, billId);
}
