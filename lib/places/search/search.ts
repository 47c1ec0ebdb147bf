import { sum } from '../../money';
import { averageRating } from '../../reviews/summary';
import type { SearchRequest } from '../commands';
import {
  keyOf,
  saysWhere,
  valuesOf,
  withoutRepeats,
  type Criterion,
} from '../criteria';
import { GUIDE_TIERS } from '../guide';
import { pushUnder } from '../pushUnder';
import { plays, type Term, type QueryWord } from '../query/term';
import { nameWords } from '../query/words';
import {
  conditionsOf,
  distanceFrom,
  findLoosenings,
  isAmong,
  matching,
  onePerResult,
  predicateOf,
  type SearchContext,
  type Predicate,
} from './conditions';
import type { Listing } from './listing';
import type { PlaceSummary, SearchReply } from './reply';
import { understand } from './understand';

const PAGE_SIZE = 20;
const LONGEST_UNLISTED_NAME = 5;

/** Lower comes first. Each decides only between places that the earlier ones tie. */
type SortKey = (listing: Listing) => number;

const preferring =
  (test: Predicate): SortKey =>
  (listing) =>
    Number(!test(listing));

/** Each order has few values, so the places are dealt into piles, which keeps their ranking. */
function sortBy(listings: Listing[], [order, ...rest]: SortKey[]): Listing[] {
  if (!order || listings.length < 2) return listings;
  const piles = new Map<number, Listing[]>();
  for (const listing of listings) pushUnder(piles, order(listing), listing);
  return ([] as Listing[]).concat(
    ...[...piles]
      .sort(([a], [b]) => a - b)
      .map(([, pile]) => sortBy(pile, rest)),
  );
}

function sortKeysFor(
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

const byGuideTier: SortKey = ({ place: { tier } }) =>
  tier ? GUIDE_TIERS.indexOf(tier) : GUIDE_TIERS.length;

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

/** Neighbours are told as one: "pet friendly". */
function asPhrases(words: QueryWord[]): string[] {
  const inOrder = [...new Set(words)].sort((a, b) => a.at - b.at);
  const phrases: string[] = [];
  inOrder.forEach(({ text, at }, position) =>
    phrases.push(
      inOrder[position - 1]?.at === at - 1 ? `${phrases.pop()} ${text}` : text,
    ),
  );
  return phrases;
}

/** Strange words and little else are a name that we lack, and no other place would do. */
const isUnlistedName = (terms: Term[], criteria: Criterion[]) =>
  criteria.length === 0 &&
  terms.some((term) => plays(term, 'unknown')) &&
  terms.length <= LONGEST_UNLISTED_NAME &&
  !terms.some((term) => plays(term, 'wish', 'for', 'with'));

export function search(
  request: SearchRequest,
  context: SearchContext,
): SearchReply {
  const { text, filters, dropped, byTier, offset } = request;
  const { index } = context;
  const scope = byTier
    ? index.listings.filter(({ place }) => place.tier)
    : index.listings;
  const kept = (typed: Criterion[]) =>
    typed.filter((each) => !dropped.includes(keyOf(each)));
  const find = (typed: Criterion[], pool = scope) =>
    matching(conditionsOf([...kept(typed), ...filters], context), pool);

  const { terms, dishes, namesake, ...reading } = understand(
    index,
    text,
    (typed) => matching(conditionsOf(typed, context), scope).length > 0,
  );
  const typed = kept(reading.criteria);
  const criteria = withoutRepeats([...typed, ...filters]);
  const isUnlisted = isUnlistedName(terms, reading.criteria);
  const pool = isUnlisted ? [] : scope;

  // "Manila House" is in Taguig, so a place with the very name is found, however that was read.
  const nameTerms = terms.slice(namesake?.start ?? 0, namesake?.end ?? 0);
  const namesakes = namesake
    ? find(
        nameTerms.length === terms.length
          ? typed.filter(({ kind }) => kind === 'diet')
          : typed,
        scope.filter(isAmong(index.names.called(namesake.text))),
      )
    : [];
  const isAsTyped: Predicate = ({ shownAs }) =>
    nameWords(shownAs.name).join('') === nameWords(text).join('');
  const found = sortBy(namesakes, [preferring(isAsTyped)]).concat(
    sortBy(
      find(typed, pool).filter((each) => !namesakes.includes(each)),
      [
        ...(byTier ? [byGuideTier] : []),
        ...sortKeysFor(criteria, dishes, context),
      ],
    ),
  );

  const idle = typed.filter(
    (each) => each.kind === 'first' && !found.some(predicateOf(each, context)),
  );
  const usedAsName = namesakes.length > 0 ? nameTerms : [];
  const unused = [
    ...reading.unused,
    ...terms
      .filter(
        (term) => isUnlisted || idle.some(({ value }) => value === term.value),
      )
      .flatMap(({ words }) => words),
  ].filter((word) => !usedAsName.some(({ words }) => words.includes(word)));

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
    understood: typed.filter((each) => !idle.includes(each)),
    unused: asPhrases(unused),
    asksWhere:
      terms.some((term) => plays(term, 'here')) && !typed.some(saysWhere),
    mayBeUnlisted:
      terms.length <= LONGEST_UNLISTED_NAME &&
      terms.some((term) => plays(term, 'unknown', 'everyday', 'guess')),
    loosenings:
      results.length > 0 ? [] : findLoosenings(criteria, pool, context),
  };
}
