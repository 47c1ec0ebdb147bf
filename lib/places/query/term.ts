import type { Area } from '../areas';
import type { GuideWish } from '../criteria';
import type { Cuisine } from '../cuisines';
import type { Diet } from '../diets';
import type { Venue } from '../restaurant';
import type { GRAMMAR } from './vocabulary/grammar';

export type Meaning =
  | { role: 'area'; value: Area }
  | { role: 'cuisine' | 'dish'; value: Cuisine }
  /** An ingredient gives its diet when it is refused. */
  | { role: 'diet' | 'ingredient'; value: Diet }
  | { role: 'venue'; value: Venue }
  | { role: 'guide'; value: GuideWish }
  | { role: 'number' | 'multiplier' | 'relative'; value: number }
  | {
      role: keyof typeof GRAMMAR | 'filler' | 'hint' | 'name' | 'unknown';
      value?: undefined;
    };

export type Role = Meaning['role'];

/** A word or phrase of a search, spelled as the vocabulary has it. */
export type Term = Meaning & { text: string };

export const plays = (term: Meaning | undefined, ...roles: Role[]) =>
  term !== undefined && roles.includes(term.role);
