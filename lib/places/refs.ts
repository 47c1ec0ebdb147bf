import { docRef, queryRef } from '../refs';
import type { Restaurant } from './restaurant';

export const restaurantDoc = (restaurantId: string) =>
  docRef<Restaurant>(`restaurants/${restaurantId}`);

export const allRestaurants = () => queryRef<Restaurant>('restaurants');
