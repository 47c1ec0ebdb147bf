import { lineField } from '../fields';
import type { NoticeKind } from '../notices/notice';
import type { PaymentDetails } from '../settle/payment';
import type { Instant } from '../time';

export const displayNameField = lineField('your name', 40);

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
