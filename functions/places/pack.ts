// All that search needs of every place, gzipped into a few documents, so that
// a cold instance does not read one document per place.
import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod/v3';
import type { Restaurant } from '@/lib/places/restaurant';
import { searchableSchema, type Searchable } from '@/lib/places/search/listing';
import type { WithId } from '@/lib/refs';
import { MINUTE, type Instant } from '@/lib/time';
import type { Server } from '../core/server';
import type { Reader, Tx } from '../core/store';
import { openingWeekOf } from './openingWeek';
import {
  catalogueStateDoc,
  catalogueStateSchema,
  packPartDoc,
  packParts,
  restaurantsChangedSince,
  type CatalogueState,
} from './refs';

type Pack = CatalogueState & { places: Searchable[] };

const packSchema = catalogueStateSchema.extend({
  places: z
    .array(z.unknown())
    .transform((all) =>
      all.flatMap((each) => searchableSchema.safeParse(each).data ?? []),
    ),
});

const PART_BYTES = 900_000;

/** A write is stamped when its command starts, and may commit this much later. */
const COMMIT_LAG = MINUTE;

/** About the most changed places that a cold instance reads beside the pack. */
export const REPACK_AFTER_CHANGES = 20;

export const changesSince = (instant: Instant) =>
  restaurantsChangedSince(instant - COMMIT_LAG);

export const searchablesOf = (
  places: WithId<Omit<Restaurant, 'bookingMode' | 'updatedAt'>>[],
) =>
  Promise.all(
    places.map(async (place) =>
      searchableSchema.parse({
        ...place,
        // It tells a chain's branches apart.
        address: place.chainId && place.address,
        tier: place.guide?.tier ?? null,
        week: await openingWeekOf(place.hours),
      }),
    ),
  );

/** One query, so the parts are all of one pack. Null before the catalogue is loaded. */
export async function readPack(reader: Reader): Promise<Pack | null> {
  const parts = (await reader.list(packParts())).sort(
    (a, b) => Number(a.id) - Number(b.id),
  );
  if (parts.length === 0) return null;
  const json = gunzipSync(Buffer.concat(parts.map(({ gzip }) => gzip)));
  return packSchema.parse(JSON.parse(json.toString()));
}

/** Reads, then writes. */
export async function writePack(tx: Tx, pack: Pack): Promise<void> {
  const bytes = gzipSync(JSON.stringify(pack));
  const count = Math.ceil(bytes.length / PART_BYTES);
  const oldCount = (await tx.list(packParts())).length;
  for (let at = 0; at < count; at++)
    tx.set(packPartDoc(at), {
      gzip: bytes.subarray(at * PART_BYTES, (at + 1) * PART_BYTES),
    });
  for (let at = count; at < oldCount; at++) tx.delete(packPartDoc(at));
  tx.set(catalogueStateDoc(), {
    edition: pack.edition,
    packedAt: pack.packedAt,
  });
}

/** Folds reviews into the pack once enough places have had one. */
export async function repackChanges(
  { store }: Server,
  now: Instant,
): Promise<void> {
  const state = await store.get(catalogueStateDoc());
  if (!state) return;
  const changes = changesSince(state.packedAt);
  if ((await store.count(changes)) < REPACK_AFTER_CHANGES) return;

  const changed = new Map(
    (await searchablesOf(await store.list(changes))).map((place) => [
      place.id,
      place,
    ]),
  );
  await store.transact(async (tx) => {
    const pack = await readPack(tx);
    if (pack?.packedAt !== state.packedAt || pack.edition !== state.edition)
      return;
    const places = pack.places.map((place) => changed.get(place.id) ?? place);
    await writePack(tx, { edition: pack.edition, packedAt: now, places });
  });
}
