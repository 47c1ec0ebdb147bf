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

  const idsOf = (words: string, options?: SearchOptions): string[] =>
    index.search(words, { fields: ['name'], ...options }).map(({ id }) => id);

  function idsWith(word: string): string[] {
    const ids = idsOf(word, { prefix: word.length >= SHORTEST_PREFIX });
    return ids.length > 0 || word.length < SHORTEST_MISSPELLING
      ? ids
      : idsOf(word, { fuzzy: 0.2, maxFuzzy: 2 });
  }

  return {
    /** Sets aside the words that are in no name, and finds the places with all the rest. */
    named(words: string[]): { ids: string[]; words: string[] } {
      const hits = words
        .map((word) => ({ word, ids: new Set(idsWith(word)) }))
        .filter(({ ids }) => ids.size > 0);
      const inAll = [...(hits[0]?.ids ?? [])].filter((id) =>
        hits.every(({ ids }) => ids.has(id)),
      );
      const runTogether = words.length > 1 ? idsOf(words.join('')) : [];
      if (runTogether.length > 0 && hits.length < words.length)
        return { ids: runTogether, words };
      const ids = inAll.concat(runTogether);
      return { ids, words: ids.length > 0 ? hits.map(({ word }) => word) : [] };
    },

    knownFor: (dish: string) =>
      idsOf(dish.replace(/s$/, ''), {
        fields: ['name', 'serves'],
        prefix: dish.length > SHORTEST_PREFIX,
      }),
  };
}
