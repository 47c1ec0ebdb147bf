export type OutingRoutes = Record<never, never>;

export const outingScreens = {};
