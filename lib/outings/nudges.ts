import { z } from 'zod/v3';
import { afterQuietHours } from '../notices/quietHours';
import type { Decision } from '../plans/plan';
import { DAY, type Instant } from '../time';

const MOST_NUDGES = 3;

/** How often each member has been nudged about one option. */
export const nudgeCountsSchema = z.object({
  optionId: z.string(),
  sent: z.record(z.number()),
});
export type NudgeCounts = z.infer<typeof nudgeCountsSchema>;

type NudgeState = {
  decision: Pick<Decision, 'optionId' | 'startsAt'>;
  pendingIds: string[];
  counts: NudgeCounts | null;
};

/** For a plan whose `nudgeAt` has come: whom to nudge now, and when to look again. */
export function nudgeRound(
  { decision: { optionId, startsAt }, pendingIds, counts }: NudgeState,
  now: Instant,
) {
  const sent = counts?.optionId === optionId ? { ...counts.sent } : {};
  const quiet = afterQuietHours(now) > now;
  const userIds =
    quiet || now >= startsAt
      ? []
      : pendingIds.filter((uid) => (sent[uid] ?? 0) < MOST_NUDGES);
  for (const uid of userIds) sent[uid] = (sent[uid] ?? 0) + 1;
  // Daily until the start even when nobody is pending, since someone may yet join.
  const next = afterQuietHours(quiet ? now : now + DAY);
  return {
    userIds,
    counts: { optionId, sent },
    nudgeAt: next < startsAt ? next : null,
  };
}
