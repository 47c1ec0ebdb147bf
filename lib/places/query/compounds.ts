import { liesIn, type Area } from '../areas';
import { plays, type Term } from './term';

const isPlainFood = ({ role, value, text }: Term) =>
  role === 'ingredient' ||
  value === 'chicken' ||
  value === 'barbecue' ||
  text === 'curry';

/** Of two terms side by side that name one thing, the one that says what it is. */
function headOf(first: Term, second: Term): Term | null {
  const isCooking = (term: Term) => plays(term, 'cuisine', 'dish');
  // "Korean fried chicken", "sushi bar", "sinigang na hipon"
  if (
    plays(first, 'cuisine') &&
    first.value !== 'cafe' &&
    plays(second, 'dish')
  )
    return first;
  if (isCooking(first) && plays(second, 'venue')) return first;
  if (plays(first, 'dish') && isPlainFood(second)) return first;
  // "Chicken inasal", "seafood paella"
  return isPlainFood(first) && plays(second, 'dish') ? second : null;
}

/** Leaves one term for each dish that took two to say. */
export function joinDishes(terms: Term[]): Term[] {
  const joined: Term[] = [];
  terms.forEach((term, at) => {
    const last = joined.at(-1);
    // "No pork ramen" and "ramen seafood allergy" are two wishes each.
    const isAvoided =
      (plays(last, 'ingredient') &&
        plays(
          joined
            .slice(0, -1)
            .findLast((each) => !plays(each, 'me', 'we', 'to')),
          'not',
          'refused',
          'allergy',
        )) ||
      (plays(term, 'ingredient') && plays(terms[at + 1], 'refused', 'allergy'));
    // So is "ayoko ng korean ramen na lang".
    const startsAlternative =
      plays(joined.at(-2), 'not', 'refused') &&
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
  const close = terms.filter((term) => !plays(term, 'pause', 'filler'));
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
      plays(term, 'cuisine', 'dish', 'hint', 'venue')
      ? { ...term, role: 'unknown', value: undefined }
      : term;
  });
}
