import { sum } from '../../money';
import { averageRating } from '../../reviews/summary';
import { saysWhere, valuesOf, type Criterion } from '../criteria';
import { distanceFrom, onePerResult, type SearchContext } from './conditions';
import type { Listing } from './listing';
import type { PlaceSummary } from './reply';

const PAGE_SIZE = 20;

function summarize(
  best: Listing,
  found: Listing[],
  criteria: Criterion[],
  { index }: SearchContext,
): PlaceSummary {
  const { id, name, venue, cuisines, budget, tier, isChain } = best.shownAs;
  const reviewed = [
    best.shownAs,
    ...(index.branches.get(id) ?? []).map(({ place }) => place),
  ]
    .map(({ reviews }) => reviews)
    .filter(({ count }) => count > 0);
  const reviewCount = sum(reviewed.map(({ count }) => count));
  const stars = sum(
    reviewed.map((each) => (averageRating(each) ?? 0) * each.count),
  );
  const metres = distanceFrom(index, valuesOf(criteria, 'near'))(best);
  const diets = valuesOf(criteria, 'diet');
  return {
    ...{ id, name, venue, cuisines, budget, tier, reviewCount },
    area: (criteria.some(saysWhere) ? best.place : best.shownAs).area,
    rating: reviewCount > 0 ? stars / reviewCount : null,
    cover: reviewed.find(({ cover }) => cover)?.cover ?? null,
    fits: best.fits.filter(({ diet }) => diets.includes(diet)),
    metres: metres < Infinity ? metres : null,
    branchCount: isChain
      ? found.filter(({ place }) => place.chainId === id).length
      : null,
  };
}

/** One page of what was found, with each chain's branches as one result. */
export function pageOf(
  found: Listing[],
  offset: number,
  criteria: Criterion[],
  context: SearchContext,
) {
  const results = onePerResult(found);
  const end = offset + PAGE_SIZE;
  const page = results.slice(offset, end);
  const chainIds = new Set(page.map(({ shownAs }) => shownAs.id));
  const branches = found.filter(({ place }) =>
    chainIds.has(place.chainId ?? ''),
  );
  return {
    results: page.map((best) => summarize(best, branches, criteria, context)),
    total: results.length,
    nextOffset: end < results.length ? end : null,
  };
}
