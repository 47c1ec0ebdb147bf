import { phrasesOf, VOCABULARY, type Lexicon } from './lexicon';
import { scan } from './scan';
import { plays } from './term';
import { WELL_KNOWN_NAMES } from './vocabulary/names';
import { nameWords } from './words';

/** A name made only of words that we know, as "Some Thai" is, keeps their meaning. */
const isDistinctive = (name: string) =>
  scan(name.split(' '), VOCABULARY).some((term) => plays(term, 'unknown'));

/** The vocabulary, with each of these restaurants as a single term. */
export function withNames(names: string[]): Lexicon {
  const wellKnown = new Set(phrasesOf(WELL_KNOWN_NAMES));
  const listed = new Set(names.map((name) => nameWords(name).join(' ')));
  return {
    get: (text) =>
      wellKnown.has(text) || (listed.has(text) && isDistinctive(text))
        ? { role: 'name', text }
        : VOCABULARY.get(text),
  };
}
