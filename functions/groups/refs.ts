import type { Plan } from '@/lib/plans/plan';
import { docRef, queryRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';

export const inviteDoc = (codeOrToken: string) =>
  docRef<{ groupId: string }>(`invites/${codeOrToken}`);

/** Exists from someone's leaving until what they left behind has been deleted. */
type Departure = { groupId: string; uid: string; at: Instant };

export const departureDoc = (groupId: string, uid: string) =>
  docRef<Departure>(`departures/${groupId}_${uid}`);

export const departuresBefore = (instant: Instant) =>
  queryRef<Departure>('departures', { where: [['at', '<', instant]] });

export const closedPlansOf = (groupId: string) =>
  queryRef<Plan>(`groups/${groupId}/plans`, { where: [['open', '==', false]] });
