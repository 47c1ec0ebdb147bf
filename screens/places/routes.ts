import type { PlanKey } from '@/lib/plans/plan';
import { PickPlaceScreen } from './PickPlaceScreen';
import { RestaurantScreen } from './RestaurantScreen';

export type PlaceRoutes = {
  Restaurant: { restaurantId: string };
  PickPlace: PlanKey;
};

export const placeScreens = {
  Restaurant: {
    path: 'restaurants/:restaurantId',
    component: RestaurantScreen,
  },
  PickPlace: {
    path: 'groups/:groupId/plans/:planId/add-restaurant',
    component: PickPlaceScreen,
  },
};
