import MiniSearch, { type SearchOptions } from 'minisearch';
import { pushUnder } from '../pushUnder';
import { VOCABULARY } from '../query/lexicon';
import { nameKeyOf, nameWords, ownWords } from '../query/words';

const SHORTEST_PREFIX = 3;
const SHORTEST_MISSPELLING = 5;

type NameIndexEntry = {
  id: string;
  name: string;
  otherNames?: string[];
  serves?: string[];
};

/** Each pair of words is also indexed as one, so that "bonchon" finds "Bon Chon". */
const withPairs = (names: string) =>
  names.split('\n').flatMap((name) => {
    const words = nameWords(name);
    return [...words, ...words.slice(1).map((word, at) => words[at] + word)];
  });

const namesOf = ({ name, otherNames = [] }: NameIndexEntry) => [
  name,
  ...otherNames,
];

/** Finds ids by name. */
export function createNameIndex(places: NameIndexEntry[]) {
  const index = new MiniSearch({
    fields: ['names', 'serves'],
    tokenize: withPairs,
    searchOptions: { tokenize: ownWords, combineWith: 'AND' },
  });
  const idsByKey = new Map<string, string[]>();
  const idsByDish = new Map<string, Set<string>>();
  for (const place of places) {
    const { id, serves = [] } = place;
    const names = namesOf(place);
    index.add({ id, names: names.join('\n'), serves: serves.join('\n') });
    for (const key of names.map(nameKeyOf).filter(Boolean))
      pushUnder(idsByKey, key, id);
  }

  const idsOf = (words: string, options: SearchOptions): string[] =>
    index.search(words, { fields: ['names'], ...options }).map(({ id }) => id);

  return {
    called: (name: string) => idsByKey.get(nameKeyOf(name)) ?? [],

    /** Every word is in the name, the last perhaps half typed. */
    holding: (words: string) =>
      idsOf(words, {
        prefix: (word, at, all) =>
          at === all.length - 1 && (at > 0 || word.length >= SHORTEST_PREFIX),
      }),

    resembling: (words: string) =>
      words.length < SHORTEST_MISSPELLING
        ? []
        : [words, nameKeyOf(words)].flatMap((each) =>
            idsOf(each, { fuzzy: 0.22, maxFuzzy: 2 }),
          ),

    knownFor(dish: string): Set<string> {
      const ids =
        idsByDish.get(dish) ??
        new Set(
          idsOf(dish.replace(/s$/, ''), {
            fields: ['names', 'serves'],
            prefix: dish.length > SHORTEST_PREFIX,
          }),
        );
      // Typed text must not be able to fill the memory.
      if (VOCABULARY.has(dish)) idsByDish.set(dish, ids);
      return ids;
    },
  };
}
