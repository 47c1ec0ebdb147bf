import type { SearchRequest } from '../commands';
import { keyOf } from '../criteria';
import type { Diet } from '../diets';
import { GUIDE_TIERS } from '../guide';
import { both, either, firstOf, sizeOf, without, type Bits } from './bits';
import { conditionsOf, findLoosenings, holdersOf, meeting } from './conditions';
import { summaryOf } from './entry';
import type { SearchReply } from './reply';
import type { Ranking, SearchIndex } from './searchIndex';

const PAGE_SIZE = 20;

/** The first places in the ranking, once each preference in turn has moved its own to the front. */
function bestOf(
  found: Bits,
  [preferred, ...rest]: Bits[],
  count: number,
): number[] {
  if (count === 0 || !found.some(Boolean)) return [];
  if (!preferred) return firstOf(found, count);
  const front = bestOf(both(found, preferred), rest, count);
  return front.concat(
    bestOf(without(found, preferred), rest, count - front.length),
  );
}

const sureOf = (ranking: Ranking, wanted: Diet) =>
  ranking.where(`sure:${wanted}`, ({ fits }) =>
    fits.some(({ diet, basis }) => diet === wanted && basis !== 'likely'),
  );

function understand(
  { readQuery, names, ranking }: SearchIndex,
  { text, dropped }: SearchRequest,
) {
  const { criteria, nameWords, cravings } = readQuery(text);
  const { ids, words } = names.named(nameWords);
  if (words.length > 0)
    criteria.unshift({ kind: 'name', value: words.join(' ') });
  const unmatched = nameWords.filter((word) => !words.includes(word)).join(' ');
  return {
    understood: criteria.filter((each) => !dropped.includes(keyOf(each))),
    unmatched,
    named: ranking.withIds(ids),
    craved: cravings.map((dish) =>
      ranking.remembered(`dish:${dish}`, () =>
        ranking.withIds(names.knownFor(dish)),
      ),
    ),
    isGibberish: unmatched !== '' && criteria.length + cravings.length === 0,
  };
}

export function search(
  index: SearchIndex,
  request: SearchRequest,
): SearchReply {
  const { ranking } = index;
  const { text, filters, byTier, offset } = request;
  const { understood, unmatched, named, craved, isGibberish } = understand(
    index,
    request,
  );
  const setOf = holdersOf(ranking, named);
  const dietary = [...understood, ...filters].filter(
    (each) => each.kind === 'diet',
  );
  const diets = [...new Set(dietary.map(({ value }) => value))];

  const scope = byTier ? setOf({ kind: 'guide', value: 'any' }) : ranking.all;
  const pool = isGibberish ? ranking.withIds([]) : scope;
  // Kept apart, so that a filter can only narrow what was typed.
  const conditions = [understood, filters].flatMap((each) =>
    conditionsOf(each, setOf),
  );
  // "Manila House" is in Taguig, so a place with the very name is found, however that was read.
  const namesakes = meeting(
    conditionsOf([...dietary, ...filters], setOf),
    both(scope, ranking.withIds(index.namesakesOf(text))),
  );
  const found = either(meeting(conditions, pool), namesakes);

  const preferences = [
    ...(byTier
      ? GUIDE_TIERS.map((value) => setOf({ kind: 'guide', value }))
      : []),
    namesakes,
    ...diets.map((diet) => sureOf(ranking, diet)),
    ...craved,
  ];
  const total = sizeOf(found);
  const end = offset + PAGE_SIZE;
  return {
    results: bestOf(found, preferences, end)
      .slice(offset)
      .flatMap((position) => ranking.entries[position] ?? [])
      .map((entry) => summaryOf(entry, diets)),
    total,
    nextOffset: end < total ? end : null,
    understood,
    unmatched,
    loosenings: total > 0 ? [] : findLoosenings(conditions, pool),
  };
}
