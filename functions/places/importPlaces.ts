import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@/lib/limits';
import { mergePlaces } from '@/lib/places/catalogue/merge';
import { restaurantDoc } from '@/lib/places/refs';
import type { PlaceFacts, Restaurant } from '@/lib/places/restaurant';
import { searchableOf } from '@/lib/places/search/entry';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { NO_REVIEWS } from '@/lib/reviews/summary';
import type { Server } from '../core/server';
import type { Store } from '../core/store';
import { writePack } from './pack';
import { allRestaurants } from './refs';

type Place = WithId<PlaceFacts>;

export type Importer = Pick<Server, 'store' | 'clock'>;

const BATCH_SIZE = 400;

const UNVISITED = {
  bookingMode: 'phone',
  reviews: NO_REVIEWS,
  updatedAt: 0,
} as const;

/** Leaves out the fields that others write, so that an import cannot undo their work. */
function factsOf({
  bookingMode,
  reviews,
  updatedAt,
  ...facts
}: WithId<Restaurant>): Place {
  return facts;
}

const writeBatch = (store: Store, batch: Place[]) =>
  store.transact(async (tx) => {
    const held = await tx.getAll(batch.map(({ id }) => restaurantDoc(id)));
    batch.forEach((place, at) =>
      tx.set(restaurantDoc(place.id), { ...UNVISITED, ...held[at], ...place }),
    );
  });

/** Adds and updates places, then gives search a new edition. Safe to repeat, or to resume. */
export async function importPlaces(
  { store, clock }: Importer,
  incoming: Place[],
  onProgress?: (written: number, total: number) => void,
) {
  const held = new Map(
    (await store.list(allRestaurants())).map((place) => [
      place.id,
      factsOf(place),
    ]),
  );
  const merged = mergePlaces([...held.values()], incoming);
  const added = merged.filter(({ id }) => !held.has(id)).length;
  if (held.size + added > LIMITS.placesInCatalogue)
    refuse(
      'resource-exhausted',
      `The catalogue can hold at most ${LIMITS.placesInCatalogue.toLocaleString('en')} places.`,
    );

  const changed = merged.filter(
    (place) =>
      !isDeepStrictEqual(held.get(place.id), {
        ...held.get(place.id),
        ...place,
      }),
  );
  for (let start = 0; start < changed.length; start += BATCH_SIZE) {
    const batch = changed.slice(start, start + BATCH_SIZE);
    await writeBatch(store, batch);
    onProgress?.(start + batch.length, changed.length);
  }

  // Even when nothing changed: an earlier run may have stopped short of this.
  const packedAt = clock.now();
  const places = (await store.list(allRestaurants())).map(searchableOf);
  await store.transact((tx) =>
    writePack(tx, { edition: store.newId(), packedAt, places }),
  );

  return {
    added,
    updated: changed.length - added,
    unchanged: merged.length - changed.length,
    duplicates: incoming.length - merged.length,
    total: places.length,
  };
}
