import { docRef } from '../refs';
import type { InboxNotice } from './notice';

export const inboxDoc = (uid: string, noticeId: string) =>
  docRef<InboxNotice>(`users/${uid}/inbox/${noticeId}`);
