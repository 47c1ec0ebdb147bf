import { applyChanges, nextRevision } from '@/lib/bills/changes';
import { mergeEdits } from '@/lib/bills/edits';
import { receiptOf, withReceipt } from '@/lib/bills/receipt';
import { billDoc } from '@/lib/bills/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { voidBill } from '../ledger/posting';
import { draftRunBy, draftSeenBy } from './access';
import { askDinersToClaim, tellOverruled } from './claiming';
import { checkGrowth, storeBill } from './storeBill';

export const changeBill: Handler<'changeBill'> = ({ billId, changes }, call) =>
  call.once(async (tx) => {
    const { uid } = call;
    const { bill, group } = await draftSeenBy(tx, billId, uid);
    const changed = applyChanges(bill, changes, {
      uid,
      // A payer who has left can correct their bill, but cannot draw more members into it.
      group: group?.memberIds.includes(uid) ? group : null,
    });
    checkGrowth(bill, changed);
    await tellOverruled(tx, call, changed);
    storeBill(tx, askDinersToClaim(tx, call, changed));
    return { revision: changed.revision };
  });

export const saveReceipt: Handler<'saveReceipt'> = (
  { billId, ...edits },
  call,
) =>
  call.once(async (tx) => {
    const bill = await draftRunBy(tx, billId, call.uid);
    const { merged, conflicts } = mergeEdits(edits, receiptOf(bill));
    if (conflicts.length > 0)
      refuse(
        'aborted',
        `Someone else edited this bill meanwhile. ${conflicts[0]}.`,
      );
    const saved = withReceipt(nextRevision(bill), merged);
    checkGrowth(bill, saved);
    storeBill(tx, askDinersToClaim(tx, call, { ...saved, unchecked: false }));
  });

export const deleteBill: Handler<'deleteBill'> = async (
  { billId },
  { once, store, uid, now },
) => {
  // A repeat skips the checks, so it goes on with the id that passed them.
  const deletedId = await once(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    if (!(await voidBill(tx, { uid, now }, bill))) return null;
    tx.delete(billDoc(billId));
    return billId;
  });
  if (deletedId) await store.deleteTree(billDoc(deletedId));
  return { deleted: deletedId !== null };
};
