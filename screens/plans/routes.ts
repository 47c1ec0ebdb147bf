import type { PlanKey } from '@/lib/plans/plan';
import { NewPlanScreen } from './NewPlanScreen';
import { PlanScreen } from './PlanScreen';

export type PlanRoutes = {
  NewPlan: { groupId: string; restaurantId?: string; againFromPlanId?: string };
  Plan: PlanKey;
};

export const planScreens = {
  NewPlan: { path: 'groups/:groupId/new-plan', component: NewPlanScreen },
  Plan: { path: 'groups/:groupId/plans/:planId', component: PlanScreen },
};
