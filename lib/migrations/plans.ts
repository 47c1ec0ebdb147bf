import { z } from 'zod/v3';
import type { Upgrade } from './upgrade';

const status = z.object({ status: z.string() });

const format1 = z.object({
  open: z.boolean(),
  state: z.string(),
  voteDeadline: z.number(),
  dates: z.array(z.object({ startsAt: z.number() })),
  booking: status.extend({ change: status.optional() }).nullable(),
});

/**
 * The sweep now also watches unanswered requests, and dates that come before the
 * deadline. Making those plans due has it work out when to look at them.
 */
export const watchOpenPlans: Upgrade = {
  to: 2,
  collection: 'plans',
  upgrade(fields) {
    const { open, state, voteDeadline, dates, booking } = format1.parse(fields);
    const needsWatching =
      state === 'voting'
        ? dates.some(({ startsAt }) => startsAt <= voteDeadline)
        : open && (booking?.change ?? booking)?.status === 'requested';
    return needsWatching ? { ...fields, dueAt: fields.createdAt } : fields;
  },
};
