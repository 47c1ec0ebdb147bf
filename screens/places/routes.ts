import { RestaurantScreen } from './RestaurantScreen';

export type PlaceRoutes = {
  /** `near` is where to look for a chain's branches. */
  Restaurant: { restaurantId: string; near?: string };
};

export const placeScreens = {
  Restaurant: {
    path: 'restaurants/:restaurantId',
    component: RestaurantScreen,
  },
};
