import { LIMITS } from '../../limits';
import { asUnused, hasRole, type Term } from './term';

/** Nobody books for this many, and no meal costs less. */
const PESOS_FROM = 100;

const isYear = (value: number) =>
  value > 1950 && value < 2040 && value !== 1999 && value !== 2000;

/** Makes one number of "twenty five", "limang daan" and "6 to 8" (the upper end). */
export function joinNumbers(terms: Term[]): Term[] {
  const joined: Term[] = [];
  const replace = (count: number, value: number, { words }: Term) => {
    const parts = joined.splice(joined.length - count, count);
    joined.push({
      role: 'number',
      value,
      text: String(value),
      words: [...parts.flatMap((part) => part.words), ...words],
    });
  };

  for (const term of terms) {
    const [earlier, last] = [joined.at(-2), joined.at(-1)];
    if (term.role === 'multiplier') {
      if (last?.role === 'number') replace(1, last.value * term.value, term);
      // Alone, "daan" is a road.
      else if (term.value !== 100) replace(0, term.value, term);
      else joined.push(asUnused(term));
    } else if (term.role !== 'number') {
      joined.push(term);
    } else if (
      last?.role === 'number' &&
      last.text.endsWith('ty') &&
      /^\D/.test(term.text)
    ) {
      replace(1, last.value + term.value, term);
    } else if (earlier?.role === 'number' && hasRole(last, 'to', 'or')) {
      replace(2, term.value, term);
    } else {
      joined.push(term);
    }
  }
  return joined;
}

/** What the number at a position counts, going by its neighbours. */
type NumberUnit =
  'pesos' | 'everyone' | 'companions' | 'stars' | 'unsaid' | 'other';

function countedAt(terms: Term[], at: number, value: number): NumberUnit {
  const [before, after] = [terms[at - 1], terms[at + 1]];
  if (hasRole(after, 'unit')) return 'other';
  if (
    value <= 5 &&
    (hasRole(after, 'star') || after?.value === 'starred') &&
    !hasRole(before, 'for')
  )
    return 'stars';
  if (hasRole(before, 'peso') && value >= PESOS_FROM / 2) return 'pesos';

  const mayBeHeads =
    Number.isInteger(value) && value >= 1 && value <= LIMITS.partySize;
  // "One of us" and "2 of us are vegan" count only some of the party.
  const saysWhoDiffers =
    !hasRole(before, 'for') &&
    hasRole(terms[at + 2], 'diet', 'not', 'refused', 'allergy');
  if (after?.text === 'of us' && (value === 1 || (value < 4 && saysWhoDiffers)))
    return 'other';
  const besidesMe = hasRole(before, 'and') && hasRole(terms[at - 2], 'me');
  if (mayBeHeads && (hasRole(after, 'companions') || besidesMe))
    return 'companions';
  if (mayBeHeads && hasRole(after, 'people', 'we')) return 'everyone';
  if (value >= PESOS_FROM / 2 && hasRole(after, 'peso', 'each')) return 'pesos';
  if (value >= PESOS_FROM) return isYear(value) ? 'other' : 'pesos';
  if (
    !mayBeHeads ||
    hasRole(before, 'label', 'date', 'hours') ||
    before?.text === 'at'
  )
    return 'other';
  if (hasRole(before, 'for', 'we')) return 'everyone';
  return hasRole(after, 'diet', 'dish', 'everyday', 'unknown')
    ? 'other'
    : 'unsaid';
}

export type NumberMatch = { at: number; value: number; of: NumberUnit };

export const countsIn = (terms: Term[]): NumberMatch[] =>
  terms.flatMap(({ role, value }, at) =>
    role === 'number' ? [{ at, value, of: countedAt(terms, at, value) }] : [],
  );
