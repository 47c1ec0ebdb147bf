import type { NudgeCounts } from '@/lib/outings/nudges';
import type { Plan, PlanKey } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import { docRef, queryRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';

export const allBookingContacts = () =>
  queryRef<{ email: string }>('bookingContacts');

export const bookingContactDoc = (restaurantId: string) =>
  docRef<{ email: string }>(`bookingContacts/${restaurantId}`);

/** One mail to a restaurant, under the hash of the token in its reply link. */
export const bookingRequestDoc = (requestId: string) =>
  docRef<PlanKey & { email: string; reference: string; expiresAt: Date }>(
    `bookingRequests/${requestId}`,
  );

export const nudgeCountsDoc = (key: PlanKey) =>
  docRef<NudgeCounts>(`${planDoc(key).path}/nudges/counts`);

export const plansToNudge = (now: Instant, limit: number) =>
  queryRef<Plan>('plans', {
    anyParent: true,
    where: [['nudgeAt', '<=', now]],
    orderBy: ['nudgeAt', 'asc'],
    limit,
  });
