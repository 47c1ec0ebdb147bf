import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@/lib/limits';
import { linkBranches } from '@/lib/places/catalogue/chains';
import { mergePlaces } from '@/lib/places/catalogue/merge';
import { restaurantDoc } from '@/lib/places/refs';
import type { PlaceFacts, Restaurant } from '@/lib/places/restaurant';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { NO_REVIEWS } from '@/lib/reviews/summary';
import type { Server } from '../core/server';
import type { Store } from '../core/store';
import { searchablesOf, writePack } from './pack';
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
      tx.set(restaurantDoc(place.id), {
        ...UNVISITED,
        ...held[at],
        chainId: undefined,
        ...place,
      }),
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

  // Those already held too, since a new chain may have its branches among them.
  const all = new Map([
    ...held,
    ...merged.map((each) => [each.id, each] as const),
  ]);
  const changed = linkBranches([...all.values()]).filter(
    (place) => !isDeepStrictEqual(held.get(place.id), place),
  );
  for (let start = 0; start < changed.length; start += BATCH_SIZE) {
    const batch = changed.slice(start, start + BATCH_SIZE);
    await writeBatch(store, batch);
    onProgress?.(start + batch.length, changed.length);
  }

  // Even when nothing changed: an earlier run may have stopped short of this.
  const packedAt = clock.now();
  const places = await searchablesOf(await store.list(allRestaurants()));
  await store.transact((tx) =>
    writePack(tx, { edition: store.newId(), packedAt, places }),
  );

  const changedIds = new Set(changed.map(({ id }) => id));
  return {
    added,
    updated: changed.length - added,
    unchanged: merged.filter(({ id }) => !changedIds.has(id)).length,
    duplicates: incoming.length - merged.length,
    total: places.length,
  };
}
