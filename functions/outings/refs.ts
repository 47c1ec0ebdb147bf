import { z } from 'zod/v3';
import type { NudgeCounts } from '@/lib/outings/nudges';
import type { Plan, PlanKey } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import { docRef, queryRef } from '@/lib/refs';
import { expiry } from '@/lib/stored';
import type { Instant } from '@/lib/time';

export const bookingContactSchema = z.object({ email: z.string() });
type BookingContact = z.infer<typeof bookingContactSchema>;

export const allBookingContacts = () =>
  queryRef<BookingContact>('bookingContacts');

export const bookingContactDoc = (restaurantId: string) =>
  docRef<BookingContact>(`bookingContacts/${restaurantId}`);

export const bookingRequestSchema = z.object({
  groupId: z.string(),
  planId: z.string(),
  email: z.string(),
  reference: z.string(),
  expiresAt: expiry,
});
type BookingRequest = z.infer<typeof bookingRequestSchema>;

/** One mail to a restaurant, under the hash of the token in its reply link. */
export const bookingRequestDoc = (requestId: string) =>
  docRef<BookingRequest>(`bookingRequests/${requestId}`);

export const nudgeCountsDoc = (key: PlanKey) =>
  docRef<NudgeCounts>(`${planDoc(key).path}/nudges/counts`);

export const plansToNudge = (now: Instant, limit: number) =>
  queryRef<Plan>('plans', {
    anyParent: true,
    where: [['nudgeAt', '<=', now]],
    orderBy: ['nudgeAt', 'asc'],
    limit,
  });
