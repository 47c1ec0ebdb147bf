import { sum } from '../../money';
import type { Instant } from '../../time';
import { keyOf, type Criterion } from '../criteria';
import { isStarred } from '../guide';
import { fitsHours } from '../hours';
import { metresFrom } from '../landmarks';
import { pushUnder } from '../pushUnder';
import type { Listing } from './listing';
import type { Loosening } from './reply';
import { bestFirst, type SearchIndex } from './searchIndex';

export type Predicate = (listing: Listing) => boolean;

export type SearchContext = { index: SearchIndex; now: Instant };

/** Met by a place that meets any of its criteria. A result meets every condition. */
type Condition = {
  criteria: Criterion[];
  /** The most places that can meet it. */
  size: number;
  within(pool: Listing[]): Listing[];
};

/** Kinds with few values, whose places the index keeps lists of. */
const LISTED = new Set<Criterion['kind']>([
  'area',
  'near',
  'cuisine',
  'venue',
  'buffet',
  'diet',
  'guide',
  'budget',
  'minBudget',
  'maxBudget',
]);

/** Two criteria under one heading are alternatives. Two diets are both needed. */
const HEADINGS: Partial<Record<Criterion['kind'], string>> = {
  area: 'where',
  near: 'where',
  // "Jollibee or pizza" is rarer than "Conti's cake", so a name stands apart from the food.
  name: 'name',
  cuisine: 'cuisine',
  venue: 'venue',
  budget: 'budget',
  guide: 'guide',
};

const NEAR_METRES = 3000;
const AWAY_METRES = 1000;
const MOST_LOOSENINGS = 3;

/** How far a place is from the nearest of the landmarks so named. */
export function distanceFrom({ landmarks }: SearchIndex, names: string[]) {
  const named = landmarks.filter(({ name }) => names.includes(name));
  return ({ position }: Listing) => {
    let least = Infinity;
    if (position)
      for (const each of named)
        least = Math.min(least, metresFrom(each, position));
    return least;
  };
}

export function isAmong(found: Iterable<string>): Predicate {
  const ids = new Set(found);
  return ({ place }) => ids.has(place.id) || ids.has(place.chainId ?? '');
}

export function predicateOf(
  { kind, value }: Criterion,
  context: SearchContext,
): Predicate {
  const { index, now } = context;
  const { names } = index;
  switch (kind) {
    case 'area':
      return ({ place }) => place.areas.includes(value);
    case 'notArea':
      return ({ place }) => !place.areas.includes(value);
    case 'near':
    case 'notNear': {
      const metresTo = distanceFrom(index, [value]);
      return kind === 'near'
        ? (listing) => metresTo(listing) <= NEAR_METRES
        : (listing) => metresTo(listing) > AWAY_METRES;
    }
    case 'cuisine':
      return ({ foundUnder }) => foundUnder.includes(value);
    case 'notCuisine':
      return ({ foundUnder }) => !foundUnder.includes(value);
    case 'venue':
      return ({ place }) => place.venue === value;
    case 'notVenue':
      return ({ place }) => place.venue !== value;
    case 'buffet':
      return ({ isBuffet }) => isBuffet === value;
    case 'budget':
      return ({ place }) => place.budget?.tier === value;
    case 'maxBudget':
      return ({ place }) => !!place.budget && place.budget.tier <= value;
    case 'minBudget':
      return ({ place }) => !!place.budget && place.budget.tier >= value;
    case 'party':
      return ({ place }) => place.seats === null || place.seats >= value;
    case 'diet':
      return ({ fits }) => fits.some(({ diet }) => diet === value);
    case 'hours': {
      const fits = fitsHours(value, now);
      return ({ place }) => fits(place.week);
    }
    case 'guide':
      return ({ place: { tier } }) =>
        !!tier &&
        (value === 'any' ||
          value === tier ||
          (value === 'starred' && isStarred(tier)));
    case 'name':
      return isAmong([...names.called(value), ...names.holding(value)]);
    case 'notName': {
      const isCalled = isAmong(names.called(value));
      return (listing) => !isCalled(listing);
    }
    case 'guess':
      return isAmong(names.resembling(value));
    case 'first':
      return isAmong([...names.called(value), ...names.knownFor(value)]);
  }
}

export function conditionsOf(criteria: Criterion[], context: SearchContext) {
  const { index } = context;
  const groups = new Map<string, Criterion[]>();
  for (const each of criteria)
    if (each.kind !== 'first')
      pushUnder(groups, HEADINGS[each.kind] ?? keyOf(each), each);
  const isByName = criteria.some(({ kind }) => /^(name|guess)$/.test(kind));

  return [...groups].map(([heading, group]): Condition => {
    const tests = group.map((each) => predicateOf(each, context));
    // Whoever asks for a chain at a mall may know of a branch that we do not.
    const admitsChains = isByName && heading === 'where';
    if (admitsChains) tests.push(({ place }) => !!place.isChain);
    const lists =
      !admitsChains &&
      group.every(({ kind }) => LISTED.has(kind)) &&
      group.map((each) => index.where(keyOf(each), predicateOf(each, context)));
    return {
      criteria: group,
      size: lists
        ? sum(lists.map(({ length }) => length))
        : index.listings.length,
      within: (pool) =>
        lists && pool === index.listings
          ? lists.reduce((a, b) => [...new Set([...a, ...b])].sort(bestFirst))
          : pool.filter((listing) => tests.some((test) => test(listing))),
    };
  });
}

/** The narrowest goes first, so that the others have few places to look at. */
export const matching = (conditions: Condition[], pool: Listing[]) =>
  [...conditions]
    .sort((a, b) => a.size - b.size)
    .reduce((left, { within }) => within(left), pool);

/** One for each result: of a chain's branches, the first. */
export function onePerResult(listings: Listing[]): Listing[] {
  const seen = new Set<object>();
  return listings.filter(
    ({ shownAs }) =>
      !shownAs.isChain || (!seen.has(shownAs) && seen.add(shownAs)),
  );
}

const hasDiet = (criteria: Criterion[]) =>
  Number(criteria.some(({ kind }) => kind === 'diet'));

/** Keeps each condition in turn, unless it would leave nothing. */
function loosen(conditions: Condition[], pool: Listing[]): Criterion[] {
  return conditions.flatMap(({ criteria, within }) => {
    const left = within(pool);
    if (left.length === 0) return criteria;
    pool = left;
    return [];
  });
}

/** Ways to find something by removing a few chips. A diet is the last thing to give up. */
export function findLoosenings(
  criteria: Criterion[],
  pool: Listing[],
  context: SearchContext,
): Loosening[] {
  const conditions = conditionsOf(criteria, context).sort(
    (a, b) => hasDiet(b.criteria) - hasDiet(a.criteria),
  );
  const ways = conditions.map((last) =>
    loosen([...conditions.filter((each) => each !== last), last], pool),
  );
  const countWithout = (drop: Criterion[]) => {
    const kept = criteria.filter((each) => !drop.includes(each));
    return onePerResult(matching(conditionsOf(kept, context), pool)).length;
  };
  return [
    ...new Map(ways.map((way) => [way.map(keyOf).sort().join(), way])).values(),
  ]
    .map((drop) => ({ drop, count: countWithout(drop) }))
    .filter(({ count }) => count > 0)
    .sort(
      (a, b) =>
        hasDiet(a.drop) - hasDiet(b.drop) ||
        a.drop.length - b.drop.length ||
        a.count - b.count,
    )
    .slice(0, MOST_LOOSENINGS);
}
