import type { Instant } from '../time';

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
export type Notice = {
  kind: NoticeKind;
  title: string;
  body: string;
  /** The screen that it opens, as a link path. */
  path: string;
  /** A push or mail that has not gone out by then is dropped. */
  staleAt?: Instant;
};

export type InboxNotice = Notice & { createdAt: Instant; expiresAt: Date };
