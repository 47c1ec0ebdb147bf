import { z } from 'zod/v3';
import type { Delivery } from '@/lib/notices/delivery';
import type { InboxNotice } from '@/lib/notices/notice';
import { docRef, queryRef } from '@/lib/refs';
import { expiry } from '@/lib/stored';
import type { Instant } from '@/lib/time';

export const deliveryDoc = (deliveryId: string) =>
  docRef<Delivery>(`deliveries/${deliveryId}`);

export const deliveriesDue = (now: Instant) =>
  queryRef<Delivery>('deliveries', {
    where: [['dueAt', '<=', now]],
    orderBy: ['dueAt', 'asc'],
    limit: 500,
  });

export const deliveriesNaming = (uid: string) =>
  queryRef<Delivery>('deliveries', {
    where: [['namedIds', 'array-contains', uid]],
  });

export const noticesNaming = (uid: string) =>
  queryRef<Required<Pick<InboxNotice, 'marked'>>>('inbox', {
    anyParent: true,
    where: [['namedIds', 'array-contains', uid]],
  });

/** The mails that one person has caused on one Manila day, by reader. */
export const mailCountsSchema = z.object({
  sent: z.record(z.number()),
  expiresAt: expiry,
});

export const mailCountsDoc = (uid: string, day: Instant) =>
  docRef<z.infer<typeof mailCountsSchema>>(`users/${uid}/mailCounts/${day}`);
