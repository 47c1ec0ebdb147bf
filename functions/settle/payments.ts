import { billDoc } from '@/lib/bills/refs';
import type { CheckedInput } from '@/lib/commands';
import { refuse } from '@/lib/refusal';
import { stepNotice } from '@/lib/settle/notices';
import { shareDoc } from '@/lib/settle/refs';
import { toShare } from '@/lib/settle/share';
import { isParty, stepFor, type StepName } from '@/lib/settle/steps';
import type { Call } from '../core/handler';
import { notify } from '../notices/notify';
import { preparePaymentCopy } from './paymentCopies';

const NOT_YOURS: Record<StepName, string> = {
  markPaid: 'You have nothing to pay on this share.',
  undoPaid: 'You have no unconfirmed payment on this share.',
  markReceived: 'Nothing is owed to you on this share.',
  undoReceived: 'You have marked nothing as received on this share.',
  markNotReceived: 'No payment on this share is waiting for you.',
};

export const takeStep =
  (name: StepName) =>
  (
    { billId, dinerId, revision }: CheckedInput<StepName>,
    { once, uid, now }: Call,
  ) =>
    once(async (tx) => {
      const [bill, share] = await Promise.all([
        tx.get(billDoc(billId)),
        tx.get(shareDoc(billId, dinerId)),
      ]);
      if (!share || !isParty(share, uid))
        refuse(
          'permission-denied',
          'Only the diner and the payer can settle a share.',
        );
      if (bill?.state !== 'final')
        refuse(
          'failed-precondition',
          'This bill is being corrected. Wait until it is final again.',
        );
      if (share.revision !== revision)
        refuse('aborted', 'This share has changed. Have another look.');
      const { amount, payments } =
        stepFor(share, name, uid) ??
        refuse('failed-precondition', NOT_YOURS[name]);

      // A bill that was fully settled may have lost its copy.
      if (share.state === 'received') {
        const writeCopy = await preparePaymentCopy(tx, billId, share.payerId);
        writeCopy();
      }
      tx.set(
        shareDoc(billId, dinerId),
        toShare({ ...share, payments, revision: revision + 1 }),
      );
      const others = share.accountIds.filter((id) => id !== uid);
      notify(tx, now, others, stepNotice(share, name, amount));
    });
