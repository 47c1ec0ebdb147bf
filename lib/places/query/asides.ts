import { isFood } from './negation';
import { hasRole, withoutGlue, type Term } from './term';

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
  const close = withoutGlue(terms);
  const found: Term[] = [];
  close.forEach((term, at) => {
    const goesOn =
      hasRole(close[at - 1], 'and') && found.at(-1) === close[at - 2];
    if (isPlace(term) && (hasRole(close[at - 1], 'from') || goesOn))
      found.push(term);
  });
  return found.length < terms.filter(isPlace).length ? found : [];
}

const isChoice = (term: Term | undefined) =>
  isFood(term) || isPlace(term) || hasRole(term, 'name');

const OPINION = /^((food|area|traffic) )?(is|are|was|sounds|seems) /;

/** "Japanese food is overrated", "Makati is too far": we cannot tell praise from complaint. */
const opinions = (terms: Term[]) =>
  clausesOf(terms).flatMap((clause) => {
    const [subject] = withoutGlue(clause);
    if (!subject || !isChoice(subject)) return [];
    const rest = terms.slice(terms.indexOf(subject) + 1);
    const verb = OPINION.exec(rest.map(({ text }) => text).join(' '));
    const [verdict] = verb ? withoutGlue(rest.slice(verb[1] ? 2 : 1)) : [];
    if (verdict?.role === 'costly') return [subject, verdict];
    return hasRole(verdict, 'everyday', 'unknown', 'wish', 'not')
      ? subject
      : [];
  });

/** "Thai over korean", "cheaper than Vikings" and "too hot for ramen" name only a yardstick. */
const yardsticks = (terms: Term[]) =>
  terms.filter((term, at) => {
    const [first, second, link] = [terms[at - 3], terms[at - 2], terms[at - 1]];
    const lead = terms
      .slice(0, at)
      .findLast((each) => !hasRole(each, 'glue', 'wanting', 'to', 'and'));
    return (
      isChoice(term) &&
      (lead?.text.endsWith('than') ||
        (link?.text === 'over' && isChoice(second)) ||
        (link?.text === 'for' && first?.text === 'too'))
    );
  });

/** "Ramen again? Pass", "we love thai, but not tonight": a bare refusal answers the clause before it. */
function turnedDown(terms: Term[]): Term[] {
  const clauses = clausesOf(terms)
    .map(withoutGlue)
    .filter(({ length }) => length > 0);
  return clauses.flatMap(([cue, ...rest], at) =>
    hasRole(cue, 'not', 'refused') &&
    rest.every(
      (term) =>
        hasRole(term, 'instead') ||
        /^(way|thanks|again|now|today|tonight)$/.test(term.text),
    )
      ? (clauses[at - 1]?.filter(isChoice) ?? [])
      : [],
  );
}

/** The terms that a search mentions without asking for them. */
export const findAsides = (terms: Term[]) => [
  ...otherMeals(terms),
  ...nationalities(terms),
  ...origins(terms),
  ...opinions(terms),
  ...yardsticks(terms),
  ...turnedDown(terms),
];
