import { lineField } from '../fields';
import { FORMER_MEMBER } from '../groups/group';
import type { NoticeKind } from '../notices/notice';
import type { PaymentDetails } from '../settle/payment';
import type { Instant } from '../time';

// A few letters, such as the Hangul filler, draw nothing.
const VISIBLE_LETTER = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}]/u;

export const displayNameField = lineField('your name', 40)
  .refine(
    (name) => VISIBLE_LETTER.test(name),
    'Use at least one letter, so that friends know who you are.',
  )
  .refine(
    (name) => name.toLowerCase() !== FORMER_MEMBER,
    'That is what we call deleted accounts. Choose another name.',
  );

/** Private to its owner. Its id is the Firebase Auth uid, and Auth holds the email. */
export type User = {
  displayName: string;
  phone?: string | null;
  /** Notices are on unless set to false here. */
  notices?: Partial<Record<NoticeKind, boolean>>;
  mailNotices?: boolean;
  inboxSeenAt?: Instant;
  payment?: PaymentDetails;
  pushToken?: string | null;
  /** Authors whose reviews this person does not want to see. */
  blocked?: Record<string, boolean>;
  createdAt: Instant;
  at: Instant;
};
