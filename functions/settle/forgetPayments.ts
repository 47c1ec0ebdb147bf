import { shareDoc } from '@/lib/settle/refs';
import { withoutAccount } from '@/lib/settle/share';
import type { Server } from '../core/server';
import { deletePaymentCopy } from './paymentCopies';
import { paymentCopiesOf, sharesOfAccount } from './refs';

/** Takes a deleted account's name and payment details off every bill. Amounts stay. */
export async function forgetPayments({ store }: Server, uid: string) {
  for (const { billId } of await store.list(paymentCopiesOf(uid)))
    await store.transact(async (tx) => deletePaymentCopy(tx, billId, uid));

  for (const { billId, dinerId } of await store.list(sharesOfAccount(uid))) {
    await store.transact(async (tx) => {
      const share = await tx.get(shareDoc(billId, dinerId));
      if (share) tx.set(shareDoc(billId, dinerId), withoutAccount(share, uid));
    });
  }
}
