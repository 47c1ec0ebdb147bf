import { z } from 'zod/v3';
import { FORMER_MEMBER } from '../groups/group';
import { expiry, instant, keyOf } from '../stored';

type Kind = {
  label: string;
  /** It needs action, so it also goes by mail. */
  mailed: boolean;
  /** Its push and mail wait out the quiet hours. */
  waits?: true;
};

const KINDS = {
  planInvite: { label: 'A new plan to vote on', mailed: true },
  planActivity: { label: 'Changes to plans and groups', mailed: false },
  planDecided: {
    label: 'A plan is decided, changed or called off',
    mailed: true,
  },
  pickNeeded: { label: 'A plan needs my pick', mailed: true },
  rsvpNudge: { label: 'RSVP nudges', mailed: true, waits: true },
  reminder: { label: 'Reminders from my group', mailed: true, waits: true },
  booking: { label: 'Bookings and attendance', mailed: true },
  billNeedsYou: { label: 'A bill needs my answer', mailed: true },
  seatRequest: { label: 'A guest asks for their seat', mailed: true },
  youOwe: { label: 'I owe on a bill', mailed: true },
  billActivity: { label: 'Payments and corrections', mailed: false },
  reviewPrompt: { label: 'Reviews after a meal', mailed: true, waits: true },
} satisfies Record<string, Kind>;

export type NoticeKind = keyof typeof KINDS;
export const NOTICE_KINDS: Record<NoticeKind, Kind> = KINDS;

const wordingSchema = z.object({ title: z.string(), body: z.string() });
type Wording = z.infer<typeof wordingSchema>;

const reminderSubjectSchema = z.union([
  z.object({
    what: z.enum(['votes', 'rsvps']),
    groupId: z.string(),
    planId: z.string(),
  }),
  z.object({ what: z.enum(['claims', 'debts']), billId: z.string() }),
]);
export type ReminderSubject = z.infer<typeof reminderSubjectSchema>;

/** A notice outlives accounts, so its words name a person only through `mention`. */
export const noticeSchema = wordingSchema.extend({
  kind: keyOf(NOTICE_KINDS),
  /** The screen that it opens, as a link path. */
  path: z.string(),
  /** A push or mail that has not gone out by then is dropped. */
  staleAt: instant.optional(),
  /** What a reminder asks for, which may change while it waits out the quiet hours. */
  awaited: reminderSubjectSchema.optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const inboxNoticeSchema = noticeSchema.extend({
  /** The accounts that it names, and its words with those mentions still marked. */
  namedIds: z.array(z.string()).optional(),
  marked: wordingSchema.extend({ readerId: z.string() }).optional(),
  createdAt: instant,
  expiresAt: expiry,
});
export type InboxNotice = z.infer<typeof inboxNoticeSchema>;

// A mention is uids, then a name, between control characters, which no typed text can hold.
const [OPEN, SPLIT, CLOSE] = ['\u0002', '\u001f', '\u0003'];
const MENTION = new RegExp(`${OPEN}(.*?)${SPLIT}(.*?)${CLOSE}`, 'g');

/** A person's name for a notice's title or body, which goes when their account does. */
export const mention = (uid: string | null, name: string) =>
  uid ? OPEN + uid + SPLIT + name + CLOSE : name;

export const mentionedIn = ({ title, body }: Wording) => [
  ...new Set(
    [...(title + body).matchAll(MENTION)].flatMap(([, uids = '']) =>
      uids.split(' '),
    ),
  ),
];

function replaceMentions<W extends Wording>(
  wording: W,
  replace: (uids: string[], name: string) => string | null,
): W {
  const rewrite = (text: string) =>
    text.replace(
      MENTION,
      (marked, uids, name) => replace(uids.split(' '), name) ?? marked,
    );
  return {
    ...wording,
    title: rewrite(wording.title),
    body: rewrite(wording.body),
  };
}

/** The words as people read them. */
export const unmarked = <W extends Wording>(wording: W) =>
  replaceMentions(wording, (_uids, name) => name);

export const withoutMentionOf = <W extends Wording>(wording: W, uid: string) =>
  replaceMentions(wording, (uids) =>
    uids.includes(uid) ? FORMER_MEMBER : null,
  );

/** Makes each mention of `uid` a mention of `alias` too. */
export const withAlias = <W extends Wording>(
  wording: W,
  uid: string,
  alias: string,
) =>
  replaceMentions(wording, (uids, name) =>
    uids.includes(uid)
      ? mention([...new Set(uids).add(alias)].join(' '), name)
      : null,
  );
