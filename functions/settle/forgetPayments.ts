import { FORMER_MEMBER } from '@/lib/groups/group';
import { shareDoc } from '@/lib/settle/refs';
import { toShare } from '@/lib/settle/share';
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
      if (!share) return;
      tx.set(
        shareDoc(billId, dinerId),
        toShare({
          ...share,
          name: dinerId === uid ? FORMER_MEMBER : share.name,
          accountIds: share.accountIds.filter((id) => id !== uid),
        }),
      );
    });
  }
}
