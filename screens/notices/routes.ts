import { InboxScreen } from './InboxScreen';

export type NoticeRoutes = { Inbox: undefined };

export const noticeScreens = {
  Inbox: { path: 'inbox', component: InboxScreen },
};
