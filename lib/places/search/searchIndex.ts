import { pushUnder } from '../pushUnder';
import { createQueryReader } from '../query/readQuery';
import { bitsOf, type Bits } from './bits';
import { entryOf, nameKeyOf, type Entry, type Searchable } from './entry';
import { createNameIndex } from './names';

const alphabetically = (a: string, b: string) => Number(a > b) - Number(a < b);

// A total order, so that pages from different instances fit together.
const bestFirst = (a: Entry, b: Entry) =>
  b.score - a.score ||
  alphabetically(a.nameKey, b.nameKey) ||
  alphabetically(a.place.id, b.place.id);

/** The places, best first, and sets of them. */
function rank(unranked: Iterable<Entry>) {
  const entries = [...unranked].sort(bestFirst);
  const positions = new Map(entries.map(({ place }, at) => [place.id, at]));
  const sets = new Map<string, Bits>();

  function remembered(key: string, workOut: () => Bits): Bits {
    const bits = sets.get(key) ?? workOut();
    sets.set(key, bits);
    return bits;
  }

  return {
    entries,
    all: bitsOf(entries.length, entries, (_entry, at) => at),
    withIds: (ids: string[]) =>
      bitsOf(entries.length, ids, (id) => positions.get(id)),
    /** Works a set out once. Keys must come from a fixed list, never from typed text. */
    remembered,
    where: (key: string, test: (entry: Entry) => boolean) =>
      remembered(key, () =>
        bitsOf(entries.length, entries, (entry, at) =>
          test(entry) ? at : undefined,
        ),
      ),
  };
}

export type Ranking = ReturnType<typeof rank>;

export function createSearchIndex(places: Searchable[]) {
  const byId = new Map(places.map((place) => [place.id, entryOf(place)]));
  const idsByName = new Map<string, string[]>();
  for (const [id, { nameKey }] of byId)
    if (nameKey) pushUnder(idsByName, nameKey, id);

  const index = {
    ranking: rank(byId.values()),
    names: createNameIndex(places),
    readQuery: createQueryReader(places.map(({ name }) => name)),
    namesakesOf: (text: string) => idsByName.get(nameKeyOf(text)) ?? [],

    /** All else about a place changes only with a new index. */
    takeReviews(changed: Pick<Searchable, 'id' | 'reviews'>[]): void {
      let isNews = false;
      for (const { id, reviews } of changed) {
        const place = byId.get(id)?.place;
        if (!place || JSON.stringify(place.reviews) === JSON.stringify(reviews))
          continue;
        byId.set(id, entryOf({ ...place, reviews }));
        isNews = true;
      }
      if (isNews) index.ranking = rank(byId.values());
    },
  };
  return index;
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;
