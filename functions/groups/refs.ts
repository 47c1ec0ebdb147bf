import { z } from 'zod/v3';
import type { InboxNotice } from '@/lib/notices/notice';
import { groupPath } from '@/lib/paths';
import type { Plan } from '@/lib/plans/plan';
import { docRef, queryRef } from '@/lib/refs';
import { instant } from '@/lib/stored';
import type { Instant } from '@/lib/time';

/** What a code or token admits to: a group, or one bill. */
export const storedInviteSchema = z
  .object({ groupId: z.string(), billId: z.string() })
  .partial();
type StoredInvite = z.infer<typeof storedInviteSchema>;

export const inviteDoc = (codeOrToken: string) =>
  docRef<StoredInvite>(`invites/${codeOrToken}`);

export const linksOfBill = (billId: string) =>
  queryRef<StoredInvite>('invites', { where: [['billId', '==', billId]] });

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

/** A person's notices that lead to a group or its plans. */
export const noticesAbout = (uid: string, groupId: string) =>
  queryRef<InboxNotice>(`users/${uid}/inbox`, {
    where: [
      ['path', '>=', groupPath(groupId)],
      // The character after a slash.
      ['path', '<', `${groupPath(groupId)}0`],
    ],
  });
