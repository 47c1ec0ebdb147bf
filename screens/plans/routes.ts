import type { PlaceParams } from '@/lib/plans/place';
import type { PlanKey } from '@/lib/plans/plan';
import { NewPlanScreen } from './create/NewPlanScreen';
import { PlanScreen } from './PlanScreen';

export type PlanRoutes = {
  NewPlan: PlaceParams & { groupId: string; againFromPlanId?: string };
  /** `created` when New plan has just made it. */
  Plan: PlanKey & { created?: boolean };
};

export const planScreens = {
  NewPlan: { path: 'groups/:groupId/new-plan', component: NewPlanScreen },
  Plan: { path: 'groups/:groupId/plans/:planId', component: PlanScreen },
};
