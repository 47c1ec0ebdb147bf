import { z } from 'zod/v3';
import type { User } from '../account/user';
import { mailSchema, type Mail } from '../gateways';
import { LIMITS } from '../limits';
import { expiry, instant } from '../stored';
import { HOUR, MINUTE, type Instant } from '../time';
import { NOTICE_KINDS, noticeSchema, type Notice } from './notice';
import { afterQuietHours } from './quietHours';

/** One person, by one route. */
const targetSchema = z.object({
  uid: z.string(),
  by: z.enum(['push', 'mail']),
  /** This person's own version of the parcel's notice. */
  notice: noticeSchema.optional(),
});
export type Target = z.infer<typeof targetSchema>;

/** A notice with the targets that it has yet to reach, or one mail to an outsider. */
const parcelSchema = z.union([
  z.object({ notice: noticeSchema, targets: z.array(targetSchema) }),
  z.object({ mail: mailSchema }),
]);
export type Parcel = z.infer<typeof parcelSchema>;

export const deliverySchema = z.object({
  parcel: parcelSchema,
  /** Nobody sends before this. Whoever starts sending moves it on, as a lease. */
  dueAt: instant,
  tries: z.number(),
  /** It has waited out the quiet hours. */
  held: z.boolean().optional(),
  /** Whose command it came from, if it holds mail for an account. */
  causedBy: z.string().optional(),
  namedIds: z.array(z.string()).optional(),
  /** The request for a table that it carries. */
  bookingRequestId: z.string().optional(),
  expiresAt: expiry,
});
export type Delivery = z.infer<typeof deliverySchema>;

const RETRY_AFTER = [MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 6 * HOUR];

export function targetsOf({ kind }: Notice, userIds: string[]): Target[] {
  const routes: Target['by'][] = NOTICE_KINDS[kind].mailed
    ? ['push', 'mail']
    : ['push'];
  return routes.flatMap((by) => userIds.map((uid) => ({ uid, by })));
}

/** Drops the mails that one person may no longer cause today. `sent` counts them by reader. */
export function withinMailLimit(
  targets: Target[],
  sent: Record<string, number>,
) {
  const kept = targets.filter(
    ({ uid, by }) =>
      by === 'push' || (sent[uid] ?? 0) < LIMITS.mailsToOnePersonPerDay,
  );
  const counted = kept
    .filter(({ by }) => by === 'mail')
    .map(({ uid }) => [uid, (sent[uid] ?? 0) + 1] as const);
  return { targets: kept, sent: { ...sent, ...Object.fromEntries(counted) } };
}

export const isWanted = (user: User, { kind }: Notice, { by }: Target) =>
  user.notices?.[kind] !== false &&
  (by === 'push' || user.mailNotices !== false);

/** The first moment from `earliest` on at which a parcel may go out. Null is never. */
export function sendableAt(parcel: Parcel, earliest: Instant): Instant | null {
  if ('mail' in parcel) return earliest;
  const { kind, staleAt = Infinity } = parcel.notice;
  const at = NOTICE_KINDS[kind].waits ? afterQuietHours(earliest) : earliest;
  return at < staleAt ? at : null;
}

/** Null once the tries are used up. */
export function retryAt(triesMade: number, now: Instant): Instant | null {
  const wait = RETRY_AFTER[triesMade - 1];
  return wait === undefined ? null : now + wait;
}

export const mailOf = (notice: Notice, to: string, appUrl: string): Mail => ({
  to,
  subject: notice.title,
  text: [
    notice.body,
    `Open it in Salusalo: ${appUrl}${notice.path}`,
    `Choose which notices you get: ${appUrl}/profile`,
  ].join('\n\n'),
});
