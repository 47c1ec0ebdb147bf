import { mainPayer } from '@/lib/bills/paidBy';
import { billDoc } from '@/lib/bills/refs';
import { refuse } from '@/lib/refusal';
import { reopenedNotice } from '@/lib/settle/notices';
import { shareDoc, sharesOf } from '@/lib/settle/refs';
import { partiesAmong } from '@/lib/settle/share';
import type { Handler } from '../core/handler';
import { notify } from '../notices/notify';
import { finalRunBy } from './access';
import { deletePaymentCopy } from './paymentCopies';

/** The shares stay, out of everyone's totals, to carry their payments to the next finalizing. */
export const reopenBill: Handler<'reopenBill'> = (
  { billId, revision },
  { once, uid, now },
) =>
  once(async (tx) => {
    const bill = await finalRunBy(tx, billId, uid);
    if (bill.revision !== revision)
      refuse('aborted', 'The bill has changed. Have another look.');
    const shares = await tx.list(sharesOf(billId));

    tx.update(billDoc(billId), {
      state: 'draft',
      revision: revision + 1,
    });
    for (const { dinerId } of shares)
      tx.update(shareDoc(billId, dinerId), { openFor: [] });
    deletePaymentCopy(tx, billId, mainPayer(bill).id);

    const notice = reopenedNotice({ billId, billTitle: bill.title });
    notify(tx, now, partiesAmong(shares, uid), notice);
  });
