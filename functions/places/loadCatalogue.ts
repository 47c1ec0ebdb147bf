import catalogue from '@/data/restaurants.json';
import { restaurantDoc } from '@/lib/places/refs';
import { NO_REVIEWS } from '@/lib/reviews/summary';
import type { Server } from '../core/server';

/** Writes the bundled catalogue. Safe to repeat. */
export async function loadCatalogue({
  store,
  clock,
}: Pick<Server, 'store' | 'clock'>): Promise<void> {
  await store.transact(async (tx) => {
    for (const { id, ...facts } of catalogue)
      tx.set(restaurantDoc(id), {
        ...facts,
        bookingMode: 'phone',
        reviews: NO_REVIEWS,
        updatedAt: clock.now(),
      });
  });
}
