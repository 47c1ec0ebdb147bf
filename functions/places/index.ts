import { allRestaurants } from '@/lib/places/refs';
import type { Handler } from '../core/handler';

const searchPlaces: Handler<'searchPlaces'> = async ({ text }, { store }) => ({
  results: (await store.list(allRestaurants())).filter(({ name }) =>
    name.toLowerCase().includes(text.toLowerCase()),
  ),
});

export const placeHandlers = { searchPlaces };
