import { docRef } from '../refs';
import type { Restaurant } from './restaurant';

export const restaurantDoc = (restaurantId: string) =>
  docRef<Restaurant>(`restaurants/${restaurantId}`);
