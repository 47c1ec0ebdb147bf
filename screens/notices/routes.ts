export type NoticeRoutes = Record<never, never>;

export const noticeScreens = {};
