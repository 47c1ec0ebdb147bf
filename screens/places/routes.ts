import { RestaurantScreen } from './RestaurantScreen';

export type PlaceRoutes = {
  Restaurant: { restaurantId: string };
};

export const placeScreens = {
  Restaurant: {
    path: 'restaurants/:restaurantId',
    component: RestaurantScreen,
  },
};
