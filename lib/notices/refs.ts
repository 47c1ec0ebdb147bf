import { docRef, queryRef } from '../refs';
import type { InboxNotice } from './notice';

export const inboxDoc = (uid: string, noticeId: string) =>
  docRef<InboxNotice>(`users/${uid}/inbox/${noticeId}`);

export const inboxOf = (uid: string, limit: number) =>
  queryRef<InboxNotice>(`users/${uid}/inbox`, {
    orderBy: ['createdAt', 'desc'],
    limit,
  });
