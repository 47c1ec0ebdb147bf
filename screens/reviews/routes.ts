export type ReviewRoutes = Record<never, never>;

export const reviewScreens = {};
