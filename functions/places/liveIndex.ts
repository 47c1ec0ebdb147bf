import {
  createSearchIndex,
  type SearchIndex,
} from '@/lib/places/search/searchIndex';
import type { Instant } from '@/lib/time';
import type { Store } from '../core/store';
import { LANDMARKS } from './bundled';
import { changesSince, readPack } from './pack';
import { catalogueStateDoc } from './refs';

/** How far behind the database a search may be. */
export const FRESH_FOR = 2000;

type Snapshot = { index: SearchIndex; edition?: string; asOf: Instant };

async function load(store: Store, now: Instant): Promise<Snapshot> {
  const pack = await readPack(store);
  return {
    index: createSearchIndex(pack?.places ?? [], LANDMARKS),
    edition: pack?.edition,
    asOf: pack?.packedAt ?? now,
  };
}

async function catchUp(
  store: Store,
  now: Instant,
  snapshot: Snapshot,
): Promise<Snapshot> {
  const changed = await store.list(changesSince(Math.min(snapshot.asOf, now)));
  snapshot.index.takeReviews(changed);
  return { ...snapshot, asOf: now };
}

async function refresh(
  store: Store,
  now: Instant,
  held?: Snapshot,
): Promise<Snapshot> {
  if (held) {
    const [state, current] = await Promise.all([
      store.get(catalogueStateDoc()),
      catchUp(store, now, held),
    ]);
    if (state?.edition === held.edition) return current;
  }
  return catchUp(store, now, await load(store, now));
}

const instances = new WeakMap<
  Store,
  { snapshot?: Snapshot; refreshing?: Promise<Snapshot> }
>();

/** This instance's index, brought up to date. Searches that arrive together share one refresh. */
export async function liveIndex(
  store: Store,
  now: Instant,
): Promise<SearchIndex> {
  const held = instances.get(store) ?? {};
  instances.set(store, held);
  if (!held.snapshot || Math.abs(now - held.snapshot.asOf) >= FRESH_FOR) {
    held.refreshing ??= refresh(store, now, held.snapshot).finally(
      () => delete held.refreshing,
    );
    held.snapshot = await held.refreshing;
  }
  return held.snapshot.index;
}
