import isEqual from 'fast-deep-equal';
import { foldText } from '../../text';
import type { Landmark } from '../landmarks';
import { pushUnder } from '../pushUnder';
import { createScanner } from '../query/names';
import { listingOf, type Listing, type Searchable } from './listing';
import { createNameIndex } from './names';

const alphabetically = (a: string, b: string) => Number(a > b) - Number(a < b);

// A total order, so that pages from different instances fit together.
export const bestFirst = (a: Listing, b: Listing) =>
  b.score - a.score ||
  alphabetically(a.nameKey, b.nameKey) ||
  alphabetically(a.place.id, b.place.id);

function rank(places: Map<string, Searchable>) {
  const listings = [...places.values()]
    .map((place) => listingOf(place, places.get(place.chainId ?? '')))
    .sort(bestFirst);
  const branches = new Map<string, Listing[]>();
  for (const listing of listings)
    if (listing.place.chainId)
      pushUnder(branches, listing.place.chainId, listing);
  const cache = new Map<string, Listing[]>();
  return {
    listings,
    branches,
    /** Works a list out once. Keys must come from a fixed set, never from typed text. */
    where(key: string, test: (listing: Listing) => boolean): Listing[] {
      const found = cache.get(key) ?? listings.filter(test);
      cache.set(key, found);
      return found;
    },
  };
}

export function createSearchIndex(places: Searchable[], landmarks: Landmark[]) {
  const byId = new Map(places.map((place) => [place.id, place]));
  const chains = places.filter(({ isChain }) => isChain);
  const picks = places.filter(({ tier }) => tier);
  const wholeNames = new Set(places.map(({ name }) => foldText(name)));

  const index = {
    ...rank(byId),
    names: createNameIndex(places),
    landmarks,
    landmarkNames: createNameIndex(landmarks),
    scan: createScanner([...chains, ...picks], landmarks),
    isWholeName: (word: string) => wholeNames.has(word),

    /** All else about a place changes only with a new index. */
    takeReviews(changed: Pick<Searchable, 'id' | 'reviews'>[]): void {
      let hasChanged = false;
      for (const { id, reviews } of changed) {
        const place = byId.get(id);
        if (!place || isEqual(place.reviews, reviews)) continue;
        byId.set(id, { ...place, reviews });
        hasChanged = true;
      }
      if (hasChanged) Object.assign(index, rank(byId));
    },
  };
  return index;
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;
