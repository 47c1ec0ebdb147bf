import { billDoc } from '@/lib/bills/refs';
import type { CheckedInput } from '@/lib/commands';
import { refuse } from '@/lib/refusal';
import { debtReminder, stepNotice } from '@/lib/settle/notices';
import { shareDoc, sharesOf } from '@/lib/settle/refs';
import { debtorsAmong, isParty, toShare } from '@/lib/settle/share';
import { stepFor, type StepName } from '@/lib/settle/steps';
import type { Call, Handler } from '../core/handler';
import { notify } from '../notices/notify';
import { sendReminder } from '../notices/remind';
import { finalRunBy, refuseUnlessFinal } from './access';
import { preparePaymentCopy } from './paymentCopies';

const NOT_YOURS: Record<StepName, string> = {
  markPaid: 'You have nothing to pay on this share.',
  undoPaid: 'You have no unconfirmed payment on this share.',
  markReceived: 'Nothing is owed to you on this share.',
  undoReceived: 'You have marked nothing as received on this share.',
  markNotReceived: 'No payment on this share is waiting for you.',
};

export const handlerFor =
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
      refuseUnlessFinal(bill);
      if (share.revision !== revision)
        refuse('aborted', 'This share has changed. Have another look.');
      const { amount, payments } =
        stepFor(share, name, uid) ??
        refuse('failed-precondition', NOT_YOURS[name]);

      // A bill that was fully settled may have lost its copy.
      if (share.state === 'received') {
        const writeCopy = await preparePaymentCopy(tx, bill);
        writeCopy();
      }
      tx.set(
        shareDoc(billId, dinerId),
        toShare({ ...share, payments, revision: revision + 1 }),
      );
      const others = share.accountIds.filter((id) => id !== uid);
      notify(tx, now, others, stepNotice(share, name, amount));
    });

export const remindDebts: Handler<'remindDebts'> = (
  { billId },
  { once, uid, now },
) =>
  once(async (tx) => {
    const bill = await finalRunBy(tx, billId, uid);
    return sendReminder(tx, now, {
      subject: `debts:${billId}`,
      userIds: debtorsAmong(await tx.list(sharesOf(billId)), uid),
      notice: debtReminder({ billId, billTitle: bill.title }),
    });
  });
