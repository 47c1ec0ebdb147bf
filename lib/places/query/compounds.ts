import { liesIn, type Area } from '../areas';
import { hasRole, type Term } from './term';

const isPlainFood = ({ role, value, text }: Term) =>
  role === 'ingredient' ||
  value === 'chicken' ||
  value === 'barbecue' ||
  text === 'curry';

/** Of two terms side by side that name one thing, the one that says what it is. */
function headOf(first: Term, second: Term): Term | null {
  const isCooking = (term: Term) => hasRole(term, 'cuisine', 'dish');
  // "Korean fried chicken", "sushi bar", "sinigang na hipon"
  if (
    hasRole(first, 'cuisine') &&
    first.value !== 'cafe' &&
    hasRole(second, 'dish')
  )
    return first;
  if (isCooking(first) && hasRole(second, 'venue')) return first;
  if (hasRole(first, 'dish') && isPlainFood(second)) return first;
  // "Chicken inasal", "seafood paella"
  return isPlainFood(first) && hasRole(second, 'dish') ? second : null;
}

/** Leaves one term for each dish that took two to say. */
export function joinDishes(terms: Term[]): Term[] {
  const joined: Term[] = [];
  terms.forEach((term, at) => {
    const last = joined.at(-1);
    // "No pork ramen" and "ramen seafood allergy" are two wishes each.
    const isAvoided =
      (hasRole(last, 'ingredient') &&
        hasRole(
          joined
            .slice(0, -1)
            .findLast((each) => !hasRole(each, 'me', 'we', 'to')),
          'not',
          'refused',
          'allergy',
        )) ||
      (hasRole(term, 'ingredient') &&
        hasRole(terms[at + 1], 'refused', 'allergy'));
    // So is "ayoko ng korean ramen na lang".
    const startsAlternative =
      hasRole(joined.at(-2), 'not', 'refused') &&
      terms[at + 1]?.text === 'na lang';
    const head = last && !isAvoided && !startsAlternative && headOf(last, term);
    if (head)
      joined[joined.length - 1] = {
        ...head,
        words: [...last.words, ...term.words],
      };
    else joined.push(term);
  });
  return joined;
}

function liesWithin(part: Term | undefined, area: Area): boolean {
  if (part?.role === 'landmark') return part.value.areas.includes(area);
  return part?.role === 'area' && liesIn(part.value, area);
}

/** "Poblacion, Makati" is an address, and would otherwise widen to the whole city. */
export function dropAddressCities(terms: Term[]): Term[] {
  const close = terms.filter((term) => !hasRole(term, 'pause', 'filler'));
  const cities = close.filter(
    (term, at) =>
      term.role === 'area' &&
      [close[at - 1], close[at + 1]].some((part) =>
        liesWithin(part, term.value),
      ),
  );
  return terms.filter((term) => !cities.includes(term));
}

/** "Gino's pizza" is a restaurant, though we have never heard of Gino. */
export function markPossessedNames(
  terms: Term[],
  possessives: string[],
): Term[] {
  return terms.map((term, at) => {
    const owner = terms[at - 1];
    return owner?.role === 'unknown' &&
      possessives.includes(owner.text) &&
      hasRole(term, 'cuisine', 'dish', 'hint', 'venue')
      ? { ...term, role: 'unknown', value: undefined }
      : term;
  });
}
