import { valuesOf, type Criterion } from '../criteria';
import { GUIDE_TIERS } from '../guide';
import { pushUnder } from '../pushUnder';
import {
  distanceFrom,
  isAmong,
  predicateOf,
  type Predicate,
  type SearchContext,
} from './conditions';
import type { Listing } from './listing';

/** Lower comes first. Each decides only between places that the earlier ones tie. */
type SortKey = (listing: Listing) => number;

export const preferring =
  (test: Predicate): SortKey =>
  (listing) =>
    Number(!test(listing));

/** Each order has few values, so the places are sorted into buckets, which keeps their ranking. */
export function sortBy(
  listings: Listing[],
  [order, ...rest]: SortKey[],
): Listing[] {
  if (!order || listings.length < 2) return listings;
  const buckets = new Map<number, Listing[]>();
  for (const listing of listings) pushUnder(buckets, order(listing), listing);
  return ([] as Listing[]).concat(
    ...[...buckets]
      .sort(([a], [b]) => a - b)
      .map(([, bucket]) => sortBy(bucket, rest)),
  );
}

export function sortKeysFor(
  criteria: Criterion[],
  dishes: string[],
  context: SearchContext,
) {
  const { names } = context.index;
  const landmarks = valuesOf(criteria, 'near');
  const isOccasion = criteria.some(({ kind }) =>
    /^(guide|minBudget)$/.test(kind),
  );
  const tests: Predicate[] = [
    ...valuesOf(criteria, 'name').map((name) => isAmong(names.called(name))),
    ...valuesOf(criteria, 'diet').flatMap((wanted) =>
      ['source', 'diners'].map(
        (sure): Predicate =>
          ({ fits }) =>
            fits.some(({ diet, basis }) => diet === wanted && basis === sure),
      ),
    ),
    ...dishes.map((dish) => isAmong(names.knownFor(dish))),
    ...criteria
      .filter(({ kind }) => kind === 'first')
      .map((each) => predicateOf(each, context)),
  ];
  if (valuesOf(criteria, 'hours').includes('now'))
    tests.push(({ place }) => !!place.week);
  if (valuesOf(criteria, 'guess').length > 0)
    tests.push(({ shownAs }) => !!(shownAs.isChain ?? shownAs.tier));
  return [
    ...tests.map(preferring),
    ...(landmarks.length > 0 ? [distanceFrom(context.index, landmarks)] : []),
    ...(isOccasion ? [byGuideTier] : []),
  ];
}

export const byGuideTier: SortKey = ({ place: { tier } }) =>
  tier ? GUIDE_TIERS.indexOf(tier) : GUIDE_TIERS.length;
