import type { Plan } from '../plans/plan';

export const isProposedIn = (plan: Plan, restaurantId: string) =>
  plan.restaurants.some(
    ({ listing }) => listing?.restaurantId === restaurantId,
  );
