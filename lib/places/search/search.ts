import type { SearchRequest } from '../commands';
import { keyOf, type Criterion } from '../criteria';
import type { Diet } from '../diets';
import { GUIDE_TIERS } from '../guide';
import type { Reading } from '../query/readQuery';
import { conditionsOf, findLoosenings } from './conditions';
import { nameKeyOf, summaryOf, type Entry } from './entry';
import type { SearchReply } from './reply';
import type { SearchIndex } from './searchIndex';

export const PAGE_SIZE = 20;

/** Moves some to the front, and otherwise keeps the order. */
function favour(
  entries: Entry[],
  isFavoured: (entry: Entry) => boolean,
): Entry[] {
  const first: Entry[] = [];
  const rest: Entry[] = [];
  for (const entry of entries) (isFavoured(entry) ? first : rest).push(entry);
  return first.concat(rest);
}

/** Within the ranking: the very name that was typed, then sure diets, then the dish wanted. */
function order(
  found: Entry[],
  typed: string,
  diets: Diet[],
  knownFor: Set<string>[],
) {
  if (knownFor.length > 0)
    found = favour(found, ({ place }) =>
      knownFor.some((ids) => ids.has(place.id)),
    );
  if (diets.length > 0)
    found = favour(found, ({ fits }) =>
      fits.every(
        ({ diet, basis }) => basis !== 'likely' || !diets.includes(diet),
      ),
    );
  const typedKey = nameKeyOf(typed);
  return typedKey
    ? favour(found, ({ nameKey }) => nameKey === typedKey)
    : found;
}

export function search(
  { entries, names }: SearchIndex,
  { criteria, nameWords, cravings }: Reading,
  { text, filters, dropped, byTier, offset }: SearchRequest,
): SearchReply {
  const named = names.named(nameWords);
  const name: Criterion[] =
    named.words.length > 0
      ? [{ kind: 'name', value: named.words.join(' ') }]
      : [];
  const understood = [...name, ...criteria].filter(
    (each) => !dropped.includes(keyOf(each)),
  );
  const unmatched = nameWords
    .filter((word) => !named.words.includes(word))
    .join(' ');

  // Gibberish finds nothing, rather than everything.
  const isGibberish =
    unmatched !== '' && name.length + criteria.length + cravings.length === 0;
  let pool = isGibberish ? [] : entries;
  if (byTier) pool = pool.filter(({ place }) => place.tier);

  // Kept apart, so that a filter can only narrow what was typed.
  const conditions = [understood, filters].flatMap((each) =>
    conditionsOf(each, named.ids),
  );
  const diets = [...understood, ...filters].flatMap(({ kind, value }) =>
    kind === 'diet' ? value : [],
  );
  const ranked = order(
    conditions.reduce((left, { isMetBy }) => left.filter(isMetBy), pool),
    text,
    diets,
    cravings.map(names.knownFor),
  );
  const found = byTier
    ? GUIDE_TIERS.flatMap((tier) =>
        ranked.filter(({ place }) => place.tier === tier),
      )
    : ranked;

  const end = offset + PAGE_SIZE;
  return {
    results: found.slice(offset, end).map((entry) => summaryOf(entry, diets)),
    total: found.length,
    nextOffset: end < found.length ? end : null,
    understood,
    unmatched,
    loosenings: found.length > 0 ? [] : findLoosenings(pool, conditions),
  };
}
