import { withoutRepeats, type Criterion, type GuideWish } from '../criteria';
import { cuisineCalled } from '../cuisines';
import { GUIDE_TIERS } from '../guide';
import { findAsides } from './asides';
import { dropAddressCities, joinDishes } from './compounds';
import { findNegations } from './negation';
import { countsIn, joinNumbers, type NumberMatch } from './numbers';
import { readPartySize } from './party';
import { readBudget } from './spending';
import {
  asUnused,
  hasRole,
  withoutGlue,
  type Term,
  type QueryWord,
} from './term';

export type ParsedQuery = {
  criteria: Criterion[];
  /** A place known for one of these comes before the rest of its cuisine. */
  dishes: string[];
  /** The words that are not plain filler, and that set no criterion. */
  unused: QueryWord[];
};

function criterionOf(
  { role, value, text }: Term,
  isRefused: boolean,
): Criterion | null {
  switch (role) {
    case 'area':
      return { kind: isRefused ? 'notArea' : 'area', value };
    case 'landmark':
      return { kind: isRefused ? 'notNear' : 'near', value: value.name };
    case 'cuisine':
    case 'dish':
      // "No pizza" leaves the rest of Italy.
      return isRefused
        ? { kind: 'notCuisine', value: cuisineCalled(text) ?? value }
        : { kind: 'cuisine', value };
    case 'venue':
      return { kind: isRefused ? 'notVenue' : 'venue', value };
    case 'buffet':
      return { kind: 'buffet', value: !isRefused };
    case 'name':
      return { kind: isRefused ? 'notName' : 'name', value };
    case 'ingredient':
      if (isRefused) return { kind: 'diet', value };
      return value === 'no-seafood'
        ? { kind: 'cuisine', value: 'seafood' }
        : null;
    case 'diet':
      return isRefused ? null : { kind: 'diet', value };
    case 'hours':
      return isRefused ? null : { kind: 'hours', value };
    case 'hint':
      return isRefused ? null : { kind: 'first', value };
    case 'guess':
      return { kind: 'guess', value };
    default:
      return null;
  }
}

/** "Japanese, no sushi" and "ramen, not sushi" want Japanese. "Sushi again? Not japanese" does not. */
function findOverruled(terms: Term[], refused: Set<Term>): Term[] {
  const weightOf = (term: Term) =>
    (hasRole(term, 'cuisine') ? 2 : 0) + (refused.has(term) ? 0 : 1);
  return terms.filter(
    (term) =>
      hasRole(term, 'cuisine', 'dish') &&
      terms.some(
        (other) =>
          other.value === term.value && weightOf(other) > weightOf(term),
      ),
  );
}

/** The most exact wish wins: "2 star michelin" is not every pick. */
function readGuide(wanted: Term[], counts: NumberMatch[]): Criterion[] {
  const tiers = GUIDE_TIERS.filter((tier) =>
    counts.some(({ of, value }) => of === 'stars' && tier === `star${value}`),
  );
  const wishes = new Set<GuideWish>([
    ...tiers,
    ...wanted.flatMap(({ role, value }) => (role === 'guide' ? value : [])),
  ]);
  if (tiers.length > 0) wishes.delete('starred');
  if (wishes.size > 1) wishes.delete('any');
  return [...wishes].map((value) => ({ kind: 'guide', value }));
}

/** Joins what belongs together, finds what is refused, and marks what is unclear as unused. */
function parse(scanned: Term[]) {
  const aside = new Set(findAsides(scanned).flatMap(({ words }) => words));
  const joined = dropAddressCities(
    joinDishes(joinNumbers(withoutGlue(scanned))),
  );
  const negations = findNegations(joined);
  const unclear = new Set(negations.flatMap((each) => each.unclear));
  const refused = new Set(
    negations
      .flatMap((each) => each.refused)
      .filter((term) => !unclear.has(term)),
  );
  const isUnclear = (term: Term) =>
    unclear.has(term) ||
    (!refused.has(term) && term.words.some((word) => aside.has(word)));
  // "Makati aside from Little Tokyo" and "seafood but no dampa" are finer than our filters.
  const isContradicted = (term: Term) =>
    hasRole(term, 'area', 'ingredient') &&
    joined.some(
      (other) =>
        !isUnclear(other) &&
        other.role === term.role &&
        other.value === term.value &&
        refused.has(other) !== refused.has(term),
    );
  const terms = joined.map((term) =>
    isUnclear(term) || isContradicted(term) ? asUnused(term) : term,
  );
  return { terms, refused, negations };
}

/** What a search in English or Taglish asks for, and which of its words that leaves over. */
export function readTerms(scanned: Term[]): ParsedQuery {
  const { terms, refused, negations } = parse(scanned);
  const overruled = findOverruled(terms, refused);
  const wanted = terms.filter((term) => !refused.has(term));
  const counts = countsIn(terms);
  const partySize = readPartySize(terms, counts);
  const budget = readBudget(terms, counts, refused, partySize);
  const guide = readGuide(wanted, counts);
  const criteria = withoutRepeats([
    ...terms
      .filter((term) => !overruled.includes(term))
      .flatMap((term) => criterionOf(term, refused.has(term)) ?? []),
    ...budget,
    ...guide,
    ...(partySize ? [{ kind: 'party', value: partySize } as const] : []),
  ]);

  function isUnused(term: Term, at: number): boolean {
    const counted = counts.find((count) => count.at === at)?.of;
    if (counted === 'stars' || hasRole(term, 'star')) return guide.length === 0;
    if (counted === 'pesos') return budget.length === 0;
    if (counted === 'unsaid') return term.value !== partySize;
    if (counted) return counted === 'other';
    if (hasRole(term, 'companions', 'relative')) return !partySize;
    if (hasRole(term, 'cheap', 'fancy', 'guide') && refused.has(term))
      return true;
    if (hasRole(term, 'cheap', 'costly', 'fancy', 'budget'))
      return budget.length === 0;
    if (hasRole(term, 'unit')) return /^\d/.test(terms[at - 1]?.text ?? '');
    if (
      hasRole(term, 'cuisine', 'dish', 'ingredient', 'diet', 'hours', 'hint')
    ) {
      const wish = criterionOf(term, refused.has(term));
      return !criteria.some(
        ({ kind, value }) => kind === wish?.kind && value === wish.value,
      );
    }
    return hasRole(term, 'wish', 'date', 'here', 'everyday', 'unknown');
  }

  const unused = new Set(terms.filter(isUnused).flatMap(({ words }) => words));
  const isLeftOver = ({ words }: Term) =>
    words.some((word) => unused.has(word));
  // "No peanuts" is left out whole, or it would read as if peanuts had been asked for.
  const idleCues = negations
    .filter((each) => [...each.refused, ...each.unclear].some(isLeftOver))
    .flatMap(({ cue }) => cue.words);
  const wantedWords = new Set(wanted.flatMap(({ words }) => words));
  return {
    criteria,
    dishes: scanned
      .filter((term) => hasRole(term, 'dish') && !isLeftOver(term))
      .filter(({ words }) => words.every((word) => wantedWords.has(word)))
      .map(({ text }) => text),
    unused: [...unused, ...idleCues],
  };
}
