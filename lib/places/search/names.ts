import MiniSearch, { type SearchOptions } from 'minisearch';
import { nameWords } from '../query/words';
import type { Searchable } from './entry';

const SHORTEST_PREFIX = 3;
const SHORTEST_MISSPELLING = 5;

/** Each pair of words is also indexed as one, so that "bonchon" finds "Bon Chon". */
function withPairs(text: string): string[] {
  const words = nameWords(text);
  return [...words, ...words.slice(1).map((word, at) => words[at] + word)];
}

export function createNameIndex(places: Searchable[]) {
  const index = new MiniSearch<Searchable>({
    fields: ['name', 'serves'],
    tokenize: withPairs,
    searchOptions: { tokenize: nameWords, combineWith: 'AND' },
  });
  index.addAll(places);

  const idsOf = (words: string, options?: SearchOptions) =>
    new Set<string>(index.search(words, options).map(({ id }) => id));

  function holdersOf(word: string): Set<string> {
    const fields = ['name'];
    const ids = idsOf(word, { fields, prefix: word.length >= SHORTEST_PREFIX });
    return ids.size > 0 || word.length < SHORTEST_MISSPELLING
      ? ids
      : idsOf(word, { fields, fuzzy: 0.2, maxFuzzy: 2 });
  }

  // Cravings come from the vocabulary, which bounds this.
  const knownFor = new Map<string, Set<string>>();

  return {
    /** The places that hold every word that any name holds, and those words. */
    named(words: string[]): { ids: Set<string>; words: string[] } {
      const hits = words
        .map((word) => ({ word, ids: holdersOf(word) }))
        .filter(({ ids }) => ids.size > 0);
      const inAll = [...(hits[0]?.ids ?? [])].filter((id) =>
        hits.every(({ ids }) => ids.has(id)),
      );
      const runTogether =
        words.length > 1
          ? [...idsOf(words.join(''), { fields: ['name'] })]
          : [];
      if (runTogether.length > 0 && hits.length < words.length)
        return { ids: new Set(runTogether), words };
      const ids = new Set([...inAll, ...runTogether]);
      return { ids, words: ids.size > 0 ? hits.map(({ word }) => word) : [] };
    },

    knownFor(craving: string): Set<string> {
      const ids =
        knownFor.get(craving) ??
        idsOf(craving.replace(/s$/, ''), { prefix: craving.length > 3 });
      knownFor.set(craving, ids);
      return ids;
    },
  };
}
