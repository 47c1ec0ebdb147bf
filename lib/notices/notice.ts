import { z } from 'zod/v3';
import { expiry, instant, keyOf } from '../stored';

/** `mailed` kinds need action, so they also go by mail. */
export const NOTICE_KINDS = {
  planActivity: { label: 'New plans and changes', mailed: false },
  planDecided: { label: 'A plan is decided or called off', mailed: true },
  pickNeeded: { label: 'A plan needs my pick', mailed: true },
  rsvpNudge: { label: 'RSVP nudges', mailed: true },
  reminder: { label: 'Reminders from my group', mailed: true },
  booking: { label: 'Bookings and attendance', mailed: false },
  youOwe: { label: 'I owe on a bill', mailed: true },
  billActivity: { label: 'New bills and payments', mailed: false },
} as const;

export type NoticeKind = keyof typeof NOTICE_KINDS;

/** Never names a person: a notice outlives the account of whoever caused it. */
export const noticeSchema = z.object({
  kind: keyOf(NOTICE_KINDS),
  title: z.string(),
  body: z.string(),
  /** The screen that it opens, as a link path. */
  path: z.string(),
  /** A push or mail that has not gone out by then is dropped. */
  staleAt: instant.optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const inboxNoticeSchema = noticeSchema.extend({
  createdAt: instant,
  expiresAt: expiry,
});
export type InboxNotice = z.infer<typeof inboxNoticeSchema>;
