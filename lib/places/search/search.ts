import type { SearchRequest } from '../commands';
import { keyOf, saysWhere, withoutRepeats, type Criterion } from '../criteria';
import { hasRole, type QueryWord, type Term } from '../query/term';
import { nameWords } from '../query/words';
import {
  conditionsOf,
  findLoosenings,
  isAmong,
  matching,
  predicateOf,
  type Predicate,
  type SearchContext,
} from './conditions';
import type { Listing } from './listing';
import { byGuideTier, preferring, sortBy, sortKeysFor } from './order';
import { pageOf } from './page';
import type { SearchReply } from './reply';
import { understand } from './understand';
const LONGEST_UNLISTED_NAME = 5;

/** Neighbours are told as one: "pet friendly". */
function asPhrases(words: QueryWord[]): string[] {
  const inOrder = [...new Set(words)].sort((a, b) => a.at - b.at);
  const phrases: string[] = [];
  inOrder.forEach(({ text, at }, position) =>
    phrases.push(
      inOrder[position - 1]?.at === at - 1 ? `${phrases.pop()} ${text}` : text,
    ),
  );
  // The words of "40th" are "40" and "th".
  return phrases.map((each) => each.replace(/(\d) (st|nd|rd|th)\b/g, '$1$2'));
}

/** Unknown words and little else are a name that we lack, and no other place would do. */
const isUnlistedName = (terms: Term[], criteria: Criterion[]) =>
  criteria.length === 0 &&
  terms.some((term) => hasRole(term, 'unknown')) &&
  terms.length <= LONGEST_UNLISTED_NAME &&
  !terms.some((term) => hasRole(term, 'wish', 'for', 'with'));

/** Turns the text and the ticked filters into criteria. */
function readRequest(
  { text, filters, dropped }: SearchRequest,
  scope: Listing[],
  context: SearchContext,
) {
  const { terms, dishes, namesake, unused, criteria } = understand(
    context.index,
    text,
    (candidate) => matching(conditionsOf(candidate, context), scope).length > 0,
  );
  const typed = criteria.filter((each) => !dropped.includes(keyOf(each)));
  return {
    terms,
    dishes,
    unused,
    /** From the text, less the chips that were removed. */
    typed,
    criteria: withoutRepeats([...typed, ...filters]),
    isUnlisted: isUnlistedName(terms, criteria),
    /** A place's whole name in the text, where those words also set criteria. */
    wholeName: namesake && {
      text: namesake.text,
      terms: terms.slice(namesake.start, namesake.end),
    },
  };
}

type ReadRequest = ReturnType<typeof readRequest>;

/** Every listing that fits, best first. */
function findListings(
  { text, filters, byTier }: SearchRequest,
  { terms, dishes, typed, criteria, isUnlisted, wholeName }: ReadRequest,
  scope: Listing[],
  context: SearchContext,
) {
  const find = (wanted: Criterion[], pool: Listing[]) =>
    matching(conditionsOf([...wanted, ...filters], context), pool);

  // "Manila House" is in Taguig, so a place with the very name is found, however that was read.
  const named = wholeName
    ? find(
        wholeName.terms.length === terms.length
          ? typed.filter(({ kind }) => kind === 'diet')
          : typed,
        scope.filter(isAmong(context.index.names.called(wholeName.text))),
      )
    : [];
  const others = isUnlisted
    ? []
    : find(typed, scope).filter((each) => !named.includes(each));
  const isAsTyped: Predicate = ({ shownAs }) =>
    nameWords(shownAs.name).join('') === nameWords(text).join('');
  return {
    found: sortBy(named, [preferring(isAsTyped)]).concat(
      sortBy(others, [
        ...(byTier ? [byGuideTier] : []),
        ...sortKeysFor(criteria, dishes, context),
      ]),
    ),
    usedAsName: wholeName && named.length > 0 ? wholeName.terms : [],
  };
}

/** What the screen says about the text: its chips, its unused words, and what to ask back. */
function explainReading(
  { terms, typed, unused, isUnlisted }: ReadRequest,
  { found, usedAsName }: ReturnType<typeof findListings>,
  context: SearchContext,
) {
  // A word that only brings places to the front has done nothing if it brought none.
  const idle = typed.filter(
    (each) => each.kind === 'first' && !found.some(predicateOf(each, context)),
  );
  const idleWords = terms
    .filter(
      (term) => isUnlisted || idle.some(({ value }) => value === term.value),
    )
    .flatMap(({ words }) => words);
  const wordsOfName = usedAsName.flatMap(({ words }) => words);
  return {
    understood: typed.filter((each) => !idle.includes(each)),
    unused: asPhrases(
      [...unused, ...idleWords].filter((word) => !wordsOfName.includes(word)),
    ),
    asksWhere:
      terms.some((term) => hasRole(term, 'here')) && !typed.some(saysWhere),
    mayBeUnlisted:
      terms.length <= LONGEST_UNLISTED_NAME &&
      terms.some((term) => hasRole(term, 'unknown', 'everyday', 'guess')),
  };
}

export function search(
  request: SearchRequest,
  context: SearchContext,
): SearchReply {
  const { listings } = context.index;
  const scope = request.byTier
    ? listings.filter(({ place }) => place.tier)
    : listings;
  const read = readRequest(request, scope, context);
  const matches = findListings(request, read, scope, context);
  const page = pageOf(matches.found, request.offset, read.criteria, context);
  return {
    ...page,
    ...explainReading(read, matches, context),
    loosenings:
      page.total > 0 || read.isUnlisted
        ? []
        : findLoosenings(read.criteria, scope, context),
  };
}
