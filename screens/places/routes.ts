import type { PlanKey } from '@/lib/plans/plan';
import { PickPlaceScreen } from './PickPlaceScreen';

export type PlaceRoutes = { PickPlace: PlanKey };

export const placeScreens = {
  PickPlace: {
    path: 'groups/:groupId/plans/:planId/add-restaurant',
    component: PickPlaceScreen,
  },
};
