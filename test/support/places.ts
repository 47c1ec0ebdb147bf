import { locate } from '@/functions/places/bundled';
import { readOverpass } from '@/lib/places/catalogue/overpass';
import { restaurantDoc } from '@/lib/places/refs';
import { NO_REVIEWS } from '@/lib/reviews/summary';

const HIGH_STREET = { lat: 14.5507, lon: 121.0512 };

/** An invented OpenStreetMap record. Each id stands about 110 m north of the last, from High Street. */
export const osmNode = (id, tags, position = {}) => ({
  type: 'node',
  id,
  lat: HIGH_STREET.lat + id * 0.001,
  lon: HIGH_STREET.lon,
  ...position,
  tags: { amenity: 'restaurant', ...tags },
});

export const readNodes = (...elements) => readOverpass({ elements }, locate);

export const reviewsOf = (count, stars, diets = {}) => ({
  ...NO_REVIEWS,
  count,
  stars: {
    food: count * stars,
    ambience: count * stars,
    service: count * stars,
  },
  diets,
});

/** Writes a restaurant's summary as posting reviews would. */
export const setReviews = (server, restaurantId, reviews) =>
  server.store.transact(async (tx) =>
    tx.update(restaurantDoc(restaurantId), {
      reviews,
      updatedAt: server.clock.now(),
    }),
  );
