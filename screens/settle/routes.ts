export type SettleRoutes = Record<never, never>;

export const settleScreens = {};
