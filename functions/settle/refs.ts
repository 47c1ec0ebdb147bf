import { z } from 'zod/v3';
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

export const guestLinkSchema = z.object({ token: z.string() });
type GuestLink = z.infer<typeof guestLinkSchema>;

/** Under the guest's id, and apart from their share, which the whole group can read. */
export const guestLinkDoc = (billId: string, dinerId: string) =>
  docRef<GuestLink>(`bills/${billId}/guestLinks/${dinerId}`);

export const guestLinksWith = (billId: string, token: string) =>
  queryRef<GuestLink>(`bills/${billId}/guestLinks`, {
    where: [['token', '==', token]],
  });
