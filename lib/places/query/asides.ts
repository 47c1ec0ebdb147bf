import { isFood } from './negation';
import { hasRole, type Term } from './term';

const isPlace = (term: Term | undefined) => hasRole(term, 'area', 'landmark');

const GUESTS =
  /^(friend|client|colleague|guests|visitors|tourist|expat|in laws)$/;

function clausesOf(terms: Term[]): Term[][] {
  const clauses: Term[][] = [[]];
  for (const term of terms) {
    if (hasRole(term, 'pause', 'but') || /^(so|kaya|now|want)$/.test(term.text))
      clauses.push([]);
    else clauses.at(-1)?.push(term);
  }
  return clauses;
}

/** "Had ramen yesterday" may be a reason for more of it, or for none. */
const otherMeals = (terms: Term[]) =>
  clausesOf(terms)
    .filter((clause) => clause.some((term) => hasRole(term, 'past')))
    .flat()
    .filter((term) => isFood(term) || hasRole(term, 'name'));

/** "With our Korean clients" is about people. In "korean friends 6 pax" it is the food. */
const nationalities = (terms: Term[]) =>
  terms.filter(
    (term, at) =>
      hasRole(term, 'cuisine') &&
      (hasRole(terms[at + 1], 'relative') ||
        GUESTS.test(terms[at + 1]?.text ?? '')) &&
      (hasRole(terms[at - 1], 'glue', 'with', 'for', 'number', 'filler') ||
        terms.some((other) => other !== term && isFood(other))),
  );

/** "We're from Cubao, meeting in Makati". With no other place named, they want to stay near. */
function origins(terms: Term[]): Term[] {
  const close = terms.filter((term) => !hasRole(term, 'glue'));
  const found: Term[] = [];
  close.forEach((term, at) => {
    const goesOn =
      hasRole(close[at - 1], 'and') && found.at(-1) === close[at - 2];
    if (isPlace(term) && (hasRole(close[at - 1], 'from') || goesOn))
      found.push(term);
  });
  return found.length < terms.filter(isPlace).length ? found : [];
}

/** The terms that a search mentions without asking for them. */
export const findAsides = (terms: Term[]) => [
  ...otherMeals(terms),
  ...nationalities(terms),
  ...origins(terms),
];
