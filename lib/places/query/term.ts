import type { Area } from '../areas';
import type { GuideWish } from '../criteria';
import type { Cuisine } from '../cuisines';
import type { Diet } from '../diets';
import type { HoursWish } from '../hours';
import type { Landmark } from '../landmarks';
import type { Venue } from '../restaurant';
import type { GRAMMAR } from './vocabulary/grammar';

export type Meaning =
  | { role: 'area'; value: Area }
  | { role: 'landmark'; value: Landmark }
  | { role: 'cuisine' | 'dish'; value: Cuisine }
  /** An ingredient gives its diet when it is refused. */
  | { role: 'diet' | 'ingredient'; value: Diet }
  | { role: 'venue'; value: Venue }
  | { role: 'guide'; value: GuideWish }
  | { role: 'hours'; value: HoursWish }
  | { role: 'hint' | 'name' | 'guess'; value: string }
  | { role: 'number' | 'multiplier' | 'relative'; value: number }
  | {
      role:
        | keyof typeof GRAMMAR
        | 'buffet'
        | 'filler'
        | 'wish'
        | 'date'
        /** In the dictionary, but not in our vocabulary. */
        | 'everyday'
        | 'unknown';
      value?: undefined;
    };

export type TermRole = Meaning['role'];

/** Spelled as the vocabulary has it. */
export type Phrase = Meaning & { text: string };

/** A word as it was typed, and its place in the search. */
export type QueryWord = { text: string; at: number };

export type Term = Phrase & { words: QueryWord[] };

export const hasRole = (term: Meaning | undefined, ...roles: TermRole[]) =>
  term !== undefined && roles.includes(term.role);

export const withoutGlue = (terms: Term[]) =>
  terms.filter((term) => !hasRole(term, 'glue'));

export const typedText = (terms: Term[]) =>
  terms.flatMap(({ words }) => words.map(({ text }) => text)).join(' ');

export const asUnused = (term: Term): Term => ({
  ...term,
  role: 'wish',
  value: undefined,
});
