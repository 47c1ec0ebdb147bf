import { memberName } from '@/lib/groups/group';
import { sideOf } from '@/lib/ledger/debt';
import { settleUpNotice, settleUpUndoneNotice } from '@/lib/ledger/notices';
import { debtDoc, settleUpDoc } from '@/lib/ledger/refs';
import {
  isUndoable,
  postSettleUp,
  postUndo,
  previewSettleUp,
} from '@/lib/ledger/settleUp';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { groupOfMember } from '../groups/access';
import { notifyEach } from '../notices/notify';
import {
  heldBy,
  readDebts,
  refuseIfChanged,
  storeDebts,
  notifyHolders,
} from './debts';

export const settleGroup: Handler<'settleGroup'> = (
  { groupId, debts: seen },
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const group = await groupOfMember(tx, groupId, uid);
    const stored = await readDebts(
      tx,
      Object.keys(seen),
      (debt) => debt.groupId === groupId,
    );
    refuseIfChanged(stored, seen);
    const preview = previewSettleUp(stored, group.memberIds);
    if (preview?.debts.length !== stored.length)
      refuse('aborted', 'The group’s debts have changed. Have another look.');

    const id = store.newId();
    const { settleUp, debts } = postSettleUp(preview, {
      id,
      groupId,
      groupName: group.name,
      by: uid,
      at: now,
    });
    tx.set(settleUpDoc(id), settleUp);
    storeDebts(tx, debts);

    const by = { uid, name: memberName(group, uid) };
    const transfers = debts.filter(({ settleUpId }) => settleUpId === id);
    notifyEach(
      tx,
      now,
      group.memberIds
        .filter((member) => member !== uid)
        .map((member) => [
          member,
          settleUpNotice(group, by, member, heldBy(member, transfers)),
        ]),
    );
    return { settleUpId: id };
  });

export const undoSettleGroup: Handler<'undoSettleGroup'> = (
  { settleUpId },
  call,
) =>
  call.once(async (tx) => {
    const { uid, now } = call;
    const settleUp = await tx.get(settleUpDoc(settleUpId));
    const debtIds = Object.keys({
      ...settleUp?.replaced,
      ...settleUp?.transfers,
    });
    const found = settleUp?.affectedIds.includes(uid)
      ? await tx.getAll(debtIds.map(debtDoc))
      : [];
    const debts = found.filter((debt) => debt !== null);
    const [mine] = heldBy(uid, debts);
    if (!settleUp || !mine)
      refuse(
        'permission-denied',
        'Only someone whose debts it replaced can undo a settle-up.',
      );
    if (settleUp.undone)
      refuse('failed-precondition', 'This settle-up is already undone.');
    if (!isUndoable(settleUp, debts))
      refuse(
        'failed-precondition',
        'Some of this settle-up has been paid or settled since, so it cannot be undone.',
      );

    tx.update(settleUpDoc(settleUpId), { undone: true });
    storeDebts(tx, postUndo(settleUp, debts, now));
    const group = { id: settleUp.groupId, name: mine.groupName ?? '' };
    notifyHolders(tx, call, debts, () =>
      settleUpUndoneNotice(group, mine[sideOf(mine, uid)]),
    );
  });
