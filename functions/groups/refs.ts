import { z } from 'zod/v3';
import type { Plan } from '@/lib/plans/plan';
import { docRef, queryRef } from '@/lib/refs';
import { instant } from '@/lib/stored';
import type { Instant } from '@/lib/time';

export const storedInviteSchema = z.object({ groupId: z.string() });
type StoredInvite = z.infer<typeof storedInviteSchema>;

export const inviteDoc = (codeOrToken: string) =>
  docRef<StoredInvite>(`invites/${codeOrToken}`);

/** Exists from someone's leaving until what they left behind has been deleted. */
export const departureSchema = z.object({
  groupId: z.string(),
  uid: z.string(),
  at: instant,
});
type Departure = z.infer<typeof departureSchema>;

export const departureDoc = (groupId: string, uid: string) =>
  docRef<Departure>(`departures/${groupId}_${uid}`);

export const departuresBefore = (instant: Instant) =>
  queryRef<Departure>('departures', { where: [['at', '<', instant]] });

export const closedPlansOf = (groupId: string) =>
  queryRef<Plan>(`groups/${groupId}/plans`, { where: [['open', '==', false]] });
