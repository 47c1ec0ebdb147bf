import assert from 'node:assert/strict';
import { requestDoc } from '@/functions/core/refs';
import { revisionsOf } from '@/lib/ledger/actions';
import { amountsOf } from '@/lib/ledger/posting';
import {
  latestSettleUpOf,
  openDebtsOf,
  openDebtsOfGroup,
} from '@/lib/ledger/refs';
import { isUndoable, previewSettleUp } from '@/lib/ledger/settleUp';
import {
  addUp,
  gainsOfBill,
  gainsOfForgivingLess,
  netsIn,
  pickButton,
} from '../support/ledgerMoves';

/** Every step on a debt that a phone tried, whether or not it heard back. */
const attempts = [];

function settleOrUndo(phone, { groupId, memberIds }) {
  const debts = phone.look(openDebtsOfGroup(groupId)) ?? [];
  const [last] = phone.look(latestSettleUpOf(groupId)) ?? [];
  if (last && isUndoable(last, debts))
    return () => phone.send('undoSettleGroup', { settleUpId: last.id });
  const preview = previewSettleUp(debts, memberIds);
  return (
    preview &&
    (() =>
      phone.send('settleGroup', { groupId, debts: revisionsOf(preview.debts) }))
  );
}

export function onMoney(phone, random, setting) {
  const onGroup =
    setting.organizes && random.chance(0.3) && settleOrUndo(phone, setting);
  if (onGroup) return onGroup;
  const button = pickButton(
    random,
    phone.look(openDebtsOf(phone.uid)) ?? [],
    phone.uid,
  );
  if (!button) return null;
  const requestId = crypto.randomUUID();
  attempts.push({
    ...button,
    record: requestDoc(phone.uid, `${button.name}-${requestId}`),
  });
  return () => phone.send(button.name, button.input, requestId);
}

/** The ledger is the bills as last finalized and each step that the server took, once. */
export async function assertMoneyKept({ store }, { bills, debts }, replies) {
  const records = await store.getAll(attempts.map(({ record }) => record));
  const taken = attempts.filter((_, index) => records[index]);
  const acknowledged = attempts.filter((attempt) =>
    replies.some(({ input }) => input === attempt.input),
  );
  assert.deepEqual(
    acknowledged.filter((attempt) => !taken.includes(attempt)),
    [],
  );

  const billed = Object.values(bills).map(amountsOf).flatMap(gainsOfBill);
  assert.deepEqual(
    netsIn(debts),
    addUp([
      ...billed,
      ...taken.map(({ gains }) => gains),
      ...gainsOfForgivingLess(debts),
    ]),
  );
}
