import { keyOf, type Criterion } from '../criteria';
import { isStarred } from '../guide';
import { pushUnder } from '../pushUnder';
import { both, either, sizeOf, type Bits } from './bits';
import type { Entry } from './entry';
import type { Loosening } from './reply';
import type { Ranking } from './searchIndex';

type Test = (entry: Entry) => boolean;

/** Met by a place that meets any of its criteria. A result meets every condition. */
type Condition = { criteria: Criterion[]; metBy: Bits };

/** Two of one of these kinds are alternatives. Two diets are both needed. */
const ALTERNATIVES: Criterion['kind'][] = [
  'area',
  'cuisine',
  'venue',
  'budget',
  'guide',
];

const MOST_LOOSENINGS = 3;

function testOf({ kind, value }: Exclude<Criterion, { kind: 'name' }>): Test {
  switch (kind) {
    case 'area':
      return ({ place }) => place.areas.includes(value);
    case 'notArea':
      return ({ place }) => !place.areas.includes(value);
    case 'cuisine':
      return ({ foundUnder }) => foundUnder.includes(value);
    case 'notCuisine':
      return ({ foundUnder }) => !foundUnder.includes(value);
    case 'venue':
      return ({ place }) => place.venue === value;
    case 'notVenue':
      return ({ place }) => place.venue !== value;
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
    case 'guide':
      return ({ place: { tier } }) =>
        !!tier &&
        (value === 'any' ||
          value === tier ||
          (value === 'starred' && isStarred(tier)));
  }
}

type SetOf = (criterion: Criterion) => Bits;

export const holdersOf =
  (ranking: Ranking, named: Bits): SetOf =>
  (criterion) =>
    criterion.kind === 'name'
      ? named
      : ranking.where(keyOf(criterion), testOf(criterion));

export function conditionsOf(criteria: Criterion[], setOf: SetOf): Condition[] {
  const groups = new Map<string, Criterion[]>();
  for (const each of criteria)
    pushUnder(
      groups,
      ALTERNATIVES.includes(each.kind) ? each.kind : keyOf(each),
      each,
    );
  return [...groups.values()].map((group) => ({
    criteria: group,
    metBy: group.map(setOf).reduce(either),
  }));
}

export const meeting = (conditions: Condition[], pool: Bits) =>
  conditions.reduce((left, { metBy }) => both(left, metBy), pool);

const hasDiet = (criteria: Criterion[]) =>
  Number(criteria.some(({ kind }) => kind === 'diet'));

/** Keeps each condition in turn, unless it would leave nothing. */
function loosen(conditions: Condition[], pool: Bits): Loosening {
  const drop: Criterion[] = [];
  for (const { criteria, metBy } of conditions) {
    const left = both(pool, metBy);
    if (left.some(Boolean)) pool = left;
    else drop.push(...criteria);
  }
  return { drop, count: sizeOf(pool) };
}

/** Ways to find something by removing a few chips. A diet is the last thing to give up. */
export function findLoosenings(
  conditions: Condition[],
  pool: Bits,
): Loosening[] {
  const dietsFirst = [...conditions].sort(
    (a, b) => hasDiet(b.criteria) - hasDiet(a.criteria),
  );
  const ways = conditions.map((last) =>
    loosen([...dietsFirst.filter((each) => each !== last), last], pool),
  );
  return [
    ...new Map(
      ways.map((way) => [way.drop.map(keyOf).sort().join(), way]),
    ).values(),
  ]
    .filter(({ count }) => count > 0)
    .sort(
      (a, b) =>
        hasDiet(a.drop) - hasDiet(b.drop) ||
        a.drop.length - b.drop.length ||
        a.count - b.count,
    )
    .slice(0, MOST_LOOSENINGS);
}
