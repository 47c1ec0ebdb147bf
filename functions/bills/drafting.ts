import { applyChanges, nextRevision } from '@/lib/bills/changes';
import { mergeEdits } from '@/lib/bills/merge';
import { receiptOf, withReceipt } from '@/lib/bills/receipt';
import { billDoc } from '@/lib/bills/refs';
import { blankBill } from '@/lib/bills/start';
import { planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import { deletedNotice } from '@/lib/settle/notices';
import { sharesOf } from '@/lib/settle/refs';
import { partiesAmong } from '@/lib/settle/share';
import type { Handler } from '../core/handler';
import { groupOfMember } from '../groups/access';
import { notify } from '../notices/notify';
import { draftRunBy, draftSeenBy } from './access';
import { callToClaim } from './claiming';
import { makeFinal, sharesOrRefusal } from './finalizing';
import { storeBill } from './storeBill';

export const createBill: Handler<'createBill'> = (
  { groupId, planId, title, mode, total, changes, final },
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const group = await groupOfMember(tx, groupId, uid);
    if (planId) {
      const plan = await tx.get(planDoc({ groupId, planId }));
      if (!plan?.decision || plan.state === 'cancelled')
        refuse(
          'failed-precondition',
          'Only a plan that is going ahead can have a bill.',
        );
    }
    const blank = blankBill(
      group,
      { planId, title, mode, organizerId: uid, createdAt: now },
      total,
    );
    const bill = {
      ...applyChanges(blank, changes, { uid, group }),
      id: store.newId(),
    };
    if (final)
      await makeFinal(tx, { uid, now }, bill, sharesOrRefusal(bill, []));
    else storeBill(tx, bill);
    return { billId: bill.id };
  });

export const changeBill: Handler<'changeBill'> = ({ billId, changes }, call) =>
  call.once(async (tx) => {
    const { uid, now } = call;
    const { bill, group } = await draftSeenBy(tx, billId, uid);
    const changed = applyChanges(bill, changes, {
      uid,
      now,
      // Someone who has left still runs their draft, but cannot draw more members into it.
      group: group?.memberIds.includes(uid) ? group : null,
    });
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
    storeBill(
      tx,
      callToClaim(tx, call, withReceipt(nextRevision(bill), merged)),
    );
  });

export const deleteBill: Handler<'deleteBill'> = async (
  { billId },
  { once, store, uid, now },
) => {
  // A repeat skips the checks, so it goes on with the id that passed them.
  const deletedId = await once(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    if (bill.paymentsMade)
      refuse(
        'failed-precondition',
        'Payments have been made, so this bill cannot be deleted.',
      );
    // Only a reopened bill has shares, and their people were told to wait for it.
    const waiting = partiesAmong(await tx.list(sharesOf(billId)), uid);
    notify(tx, now, waiting, deletedNotice({ billId, billTitle: bill.title }));
    tx.delete(billDoc(billId));
    return billId;
  });
  await store.deleteTree(billDoc(deletedId));
};
