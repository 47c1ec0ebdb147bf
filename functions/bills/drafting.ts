import { applyChanges, nextRevision } from '@/lib/bills/changes';
import { mergeEdits } from '@/lib/bills/merge';
import { receiptOf, withReceipt } from '@/lib/bills/receipt';
import { billDoc } from '@/lib/bills/refs';
import { refuse } from '@/lib/refusal';
import { deletedNotice } from '@/lib/settle/notices';
import { sharesOf } from '@/lib/settle/refs';
import { partiesAmong } from '@/lib/settle/share';
import type { Handler } from '../core/handler';
import { notify } from '../notices/notify';
import { draftRunBy, draftSeenBy } from './access';
import { callToClaim, tellOverruled } from './claiming';
import { storeBill } from './storeBill';

export const changeBill: Handler<'changeBill'> = ({ billId, changes }, call) =>
  call.once(async (tx) => {
    const { uid } = call;
    const { bill, group } = await draftSeenBy(tx, billId, uid);
    const changed = applyChanges(bill, changes, {
      uid,
      // A payer who has left can correct their bill, but cannot draw more members into it.
      group: group?.memberIds.includes(uid) ? group : null,
    });
    await tellOverruled(tx, call, changed);
    storeBill(tx, callToClaim(tx, call, changed));
    return { revision: changed.revision };
  });

export const saveReceipt: Handler<'saveReceipt'> = (
  { billId, ...edits },
  call,
) =>
  call.once(async (tx) => {
    const bill = await draftRunBy(tx, billId, call.uid);
    const { merged, clashes } = mergeEdits(edits, receiptOf(bill));
    if (clashes.length > 0)
      refuse(
        'aborted',
        `Someone else edited this bill meanwhile. ${clashes[0]}.`,
      );
    const saved = withReceipt(nextRevision(bill), merged);
    storeBill(tx, callToClaim(tx, call, { ...saved, unchecked: false }));
  });

export const deleteBill: Handler<'deleteBill'> = async (
  { billId },
  { once, store, uid, now },
) => {
  // A repeat skips the checks, so it goes on with the id that passed them.
  const deletedId = await once(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    const shares = await tx.list(sharesOf(billId));
    if (shares.some(({ payments }) => payments.length > 0))
      refuse(
        'failed-precondition',
        'Payments have been made, so this bill cannot be deleted.',
      );
    // Only a reopened bill has shares, and their people were told to wait for it.
    const waiting = partiesAmong(shares, uid);
    notify(tx, now, waiting, deletedNotice({ billId, billTitle: bill.title }));
    tx.delete(billDoc(billId));
    return billId;
  });
  await store.deleteTree(billDoc(deletedId));
};
