import { withoutRepeats, type Criterion, type GuideWish } from '../criteria';
import { GUIDE_TIERS } from '../guide';
import { dropAddressCities, joinDishes, markPossessedNames } from './compounds';
import { VOCABULARY } from './lexicon';
import { withNames } from './names';
import { findRefused } from './negation';
import { countsIn, joinNumbers, type Count } from './numbers';
import { readPartySize } from './party';
import { scan } from './scan';
import { readBudget } from './spending';
import { plays, type Role, type Term } from './term';
import { createSpeller } from './typos';
import { nameWords, possessivesIn, queryWords } from './words';

export type Reading = {
  criteria: Criterion[];
  /** What is left over, to be looked for in names. */
  nameWords: string[];
  /** Dishes and the like. A place known for one comes first. */
  cravings: string[];
};

function wishOf({ role, value }: Term, isRefused: boolean): Criterion | null {
  switch (role) {
    case 'area':
      return { kind: isRefused ? 'notArea' : 'area', value };
    case 'cuisine':
    case 'dish':
      return isRefused
        ? { kind: 'notCuisine', value }
        : { kind: 'cuisine', value };
    case 'venue':
      return { kind: isRefused ? 'notVenue' : 'venue', value };
    case 'diet':
      return isRefused ? null : { kind: 'diet', value };
    case 'ingredient':
      if (isRefused) return { kind: 'diet', value };
      return value === 'no-seafood'
        ? { kind: 'cuisine', value: 'seafood' }
        : null;
    default:
      return null;
  }
}

function readWishes(terms: Term[], refused: Set<Term>): Criterion[] {
  // "Japanese, no sushi" and "ramen, not sushi" want Japanese. "Had sushi, so not japanese" does not.
  const weightOf = (term: Term) =>
    (plays(term, 'cuisine') ? 2 : 0) + (refused.has(term) ? 0 : 1);
  const isOverruled = (term: Term) =>
    plays(term, 'cuisine', 'dish') &&
    terms.some(
      (other) => other.value === term.value && weightOf(other) > weightOf(term),
    );
  const wishes = terms
    .filter((term) => !isOverruled(term))
    .flatMap((term) => wishOf(term, refused.has(term)) ?? []);
  return withoutRepeats(wishes);
}

/** The most exact wish wins: "2 star michelin" is not every pick. */
function readGuide(wanted: Term[], counts: Count[]): Criterion[] {
  const tiers = GUIDE_TIERS.filter((tier) =>
    counts.some(({ of, value }) => of === 'stars' && tier === `star${value}`),
  );
  const wishes = new Set<GuideWish>([
    ...tiers,
    ...wanted.flatMap(({ role, value }) => (role === 'guide' ? value : [])),
  ]);
  if (tiers.length > 0) wishes.delete('starred');
  if (wishes.size > 1) wishes.delete('any');
  return [...wishes].map((value) => ({ kind: 'guide', value }));
}

/** Reads searches in English and Taglish. The words of these restaurants' names set no filter. */
export function createQueryReader(restaurantNames: string[]) {
  const lexicon = withNames(restaurantNames);
  const respell = createSpeller(VOCABULARY);

  return (text: string): Reading => {
    const scanned = markPossessedNames(
      scan(queryWords(text), lexicon, respell).filter(
        (term) => !plays(term, 'glue'),
      ),
      possessivesIn(text),
    );
    const terms = dropAddressCities(joinDishes(joinNumbers(scanned)));
    const refused = findRefused(terms);
    const wanted = scanned.filter((term) => !refused.has(term));
    const counts = countsIn(terms);
    const partySize = readPartySize(terms, counts);
    const textsOf = (...roles: Role[]) =>
      wanted.filter((term) => plays(term, ...roles)).map((term) => term.text);

    const criteria = [
      ...readWishes(terms, refused),
      ...readBudget(terms, counts, refused, partySize),
      ...readGuide(wanted, counts),
    ];
    if (partySize) criteria.push({ kind: 'party', value: partySize });
    return {
      criteria,
      nameWords: textsOf('name', 'unknown').flatMap(nameWords),
      cravings: textsOf('dish', 'hint'),
    };
  };
}
