import { keyOf, type Criterion } from '../criteria';
import { isStarred } from '../guide';
import { pushUnder } from '../pushUnder';
import type { Entry } from './entry';
import type { Loosening } from './reply';

type Test = (entry: Entry) => boolean;

/** Met by a place that meets any of its criteria. A result meets every condition. */
export type Condition = { criteria: Criterion[]; isMetBy: Test };

/** Two of one of these kinds are alternatives. Two diets are both needed. */
const ALTERNATIVES: Criterion['kind'][] = [
  'area',
  'cuisine',
  'venue',
  'budget',
  'guide',
];

const MOST_LOOSENINGS = 3;

function testOf({ kind, value }: Criterion, named: Set<string>): Test {
  switch (kind) {
    case 'name':
      return ({ place }) => named.has(place.id);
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

export function conditionsOf(
  criteria: Criterion[],
  named: Set<string>,
): Condition[] {
  const groups = new Map<string, Criterion[]>();
  for (const criterion of criteria) {
    const group = ALTERNATIVES.includes(criterion.kind)
      ? criterion.kind
      : keyOf(criterion);
    pushUnder(groups, group, criterion);
  }
  return [...groups.values()].map((group) => ({
    criteria: group,
    isMetBy: group
      .map((criterion) => testOf(criterion, named))
      .reduce((either, or) => (entry) => either(entry) || or(entry)),
  }));
}

/** The smallest sets of chips whose removal finds something. A diet is the last thing to give up. */
export function findLoosenings(
  entries: Entry[],
  conditions: Condition[],
): Loosening[] {
  const byChips = new Map<string, Loosening>();
  let fewest = Infinity;
  for (const entry of entries) {
    const unmet = conditions.filter(({ isMetBy }) => !isMetBy(entry));
    if (unmet.length > fewest) continue;
    if (unmet.length < fewest) byChips.clear();
    fewest = unmet.length;
    const key = unmet.map((condition) => conditions.indexOf(condition)).join();
    const loosening = byChips.get(key) ?? {
      drop: unmet.flatMap(({ criteria }) => criteria),
      count: 0,
    };
    loosening.count++;
    byChips.set(key, loosening);
  }
  const dropsDiet = ({ drop }: Loosening) =>
    Number(drop.some(({ kind }) => kind === 'diet'));
  return [...byChips.values()]
    .sort((a, b) => dropsDiet(a) - dropsDiet(b) || a.count - b.count)
    .slice(0, MOST_LOOSENINGS);
}
