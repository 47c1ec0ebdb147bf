import { docRef, queryRef } from '@/lib/refs';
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

/** Under the guest's id, and apart from their share, which the whole group can read. */
export const guestLinkDoc = (billId: string, dinerId: string) =>
  docRef<{ token: string }>(`bills/${billId}/guestLinks/${dinerId}`);

export const guestLinksWith = (billId: string, token: string) =>
  queryRef<{ token: string }>(`bills/${billId}/guestLinks`, {
    where: [['token', '==', token]],
  });
