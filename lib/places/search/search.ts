import type { SearchRequest } from '../commands';
import { keyOf, type Criterion } from '../criteria';
import type { Diet } from '../diets';
import { GUIDE_TIERS } from '../guide';
import { conditionsOf, findLoosenings, type Condition } from './conditions';
import { summaryOf, type Entry } from './entry';
import type { SearchReply } from './reply';
import type { SearchIndex } from './searchIndex';

const PAGE_SIZE = 20;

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

/** Sure diets come first, then places known for the dish, each in the order of the ranking. */
function order(found: Entry[], diets: Diet[], knownFor: Set<string>[]) {
  if (knownFor.length > 0)
    found = favour(found, ({ place }) =>
      knownFor.some((ids) => ids.has(place.id)),
    );
  if (diets.length === 0) return found;
  return favour(found, ({ fits }) =>
    fits.every(
      ({ diet, basis }) => basis !== 'likely' || !diets.includes(diet),
    ),
  );
}

const meeting = (conditions: Condition[], entries: Entry[]) =>
  conditions.reduce((left, { isMetBy }) => left.filter(isMetBy), entries);

function understand(
  { readQuery, names }: SearchIndex,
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
    namedIds: ids,
    knownFor: cravings.map(names.knownFor),
    isGibberish: unmatched !== '' && criteria.length + cravings.length === 0,
  };
}

export function search(
  index: SearchIndex,
  request: SearchRequest,
): SearchReply {
  const { text, filters, byTier, offset } = request;
  const { understood, unmatched, namedIds, knownFor, isGibberish } = understand(
    index,
    request,
  );
  const dietary = [...understood, ...filters].filter(
    (each) => each.kind === 'diet',
  );
  const diets = dietary.map(({ value }) => value);

  let pool = isGibberish ? [] : index.entries;
  if (byTier) pool = pool.filter(({ place }) => place.tier);

  // Kept apart, so that a filter can only narrow what was typed.
  const conditions = [understood, filters].flatMap((each) =>
    conditionsOf(each, namedIds),
  );
  let found = order(meeting(conditions, pool), diets, knownFor);

  // "Manila House" is in Taguig, so a place with the very name leads, however that was read.
  const namesakes = meeting(
    conditionsOf([...dietary, ...filters], namedIds),
    index.namesakesOf(text),
  );
  if (namesakes.length > 0) found = [...new Set([...namesakes, ...found])];
  if (byTier)
    found = GUIDE_TIERS.flatMap((tier) =>
      found.filter(({ place }) => place.tier === tier),
    );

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
