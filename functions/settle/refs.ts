import { queryRef } from '@/lib/refs';
import type { PaymentCopy } from '@/lib/settle/payment';
import type { Share } from '@/lib/settle/share';

export const sharesOfAccount = (uid: string) =>
  queryRef<Share>('shares', {
    anyParent: true,
    where: [['accountIds', 'array-contains', uid]],
  });

export const paymentCopiesOf = (uid: string) =>
  queryRef<PaymentCopy>('payment', {
    anyParent: true,
    where: [['ownerId', '==', uid]],
  });
