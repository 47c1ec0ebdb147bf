import { pushUnder } from '../pushUnder';
import { createQueryReader } from '../query/readQuery';
import { entryOf, nameKeyOf, type Entry, type Searchable } from './entry';
import { createNameIndex } from './names';

const alphabetically = (a: string, b: string) => Number(a > b) - Number(a < b);

// A total order, so that pages from different instances fit together.
const bestFirst = (a: Entry, b: Entry) =>
  b.score - a.score ||
  alphabetically(a.nameKey, b.nameKey) ||
  alphabetically(a.place.id, b.place.id);

export function createSearchIndex(places: Searchable[]) {
  const entries = places.map(entryOf).sort(bestFirst);
  const byId = new Map(entries.map((entry) => [entry.place.id, entry]));
  const byName = new Map<string, Entry[]>();
  for (const entry of entries) pushUnder(byName, entry.nameKey, entry);
  byName.delete('');

  return {
    /** Best first. */
    entries,
    names: createNameIndex(places),
    readQuery: createQueryReader(places.map(({ name }) => name)),
    namesakesOf: (text: string) =>
      byName.get(nameKeyOf(text))?.sort(bestFirst) ?? [],
    /** Takes in new reviews. Places and their names change only with a new index. */
    update(changed: Searchable[]): void {
      for (const place of changed)
        Object.assign(byId.get(place.id) ?? {}, entryOf(place));
      if (changed.length > 0) entries.sort(bestFirst);
    },
  };
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;
