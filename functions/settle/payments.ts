import { refuse } from '@/lib/refusal';
import { shareDoc } from '@/lib/settle/refs';
import type { Handler } from '../core/handler';

const CHANGED = 'This share has changed. Have another look.';

export const markPaid: Handler<'markPaid'> = (
  { billId, dinerId, revision },
  { once, uid },
) =>
  once(async (tx) => {
    const share = await tx.get(shareDoc(billId, dinerId));
    if (share?.id !== uid)
      refuse('permission-denied', 'That is not your share.');
    if (share.revision !== revision || share.state !== 'owed')
      refuse('aborted', CHANGED);
    tx.update(shareDoc(billId, dinerId), {
      state: 'marked_paid',
      revision: revision + 1,
    });
  });

export const markReceived: Handler<'markReceived'> = (
  { billId, dinerId, revision },
  { once, uid },
) =>
  once(async (tx) => {
    const share = await tx.get(shareDoc(billId, dinerId));
    if (share?.payerId !== uid)
      refuse('permission-denied', 'Only the payer can confirm a payment.');
    if (share.revision !== revision) refuse('aborted', CHANGED);
    tx.update(shareDoc(billId, dinerId), {
      state: 'received',
      openFor: [],
      revision: revision + 1,
    });
  });
