export type AccountRoutes = Record<never, never>;

export const accountScreens = {};
