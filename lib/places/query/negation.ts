import { plays, type Role, type Term } from './term';

/** What can be refused. A refusal runs along a list of one sort. */
const SORTS: Partial<Record<Role, string>> = {
  cuisine: 'cooking',
  dish: 'cooking',
  venue: 'cooking',
  ingredient: 'ingredient',
  hint: 'ingredient',
  area: 'area',
  name: 'name',
  unknown: 'name',
  diet: 'diet',
  guide: 'guide',
  cheap: 'price',
  costly: 'price',
  fancy: 'price',
};

const sortOf = (term: Term | undefined) => term && SORTS[term.role];

const isFood = (term: Term | undefined) =>
  sortOf(term) === 'cooking' || sortOf(term) === 'ingredient';

/** The list that these terms begin with: "korean, thai or indian". */
function listAtHead([first, ...rest]: Term[]): Term[] {
  if (!first || !sortOf(first)) return [];
  const list = [first];
  // After a comma may come a new thought, so these count only once an "or" closes the list.
  let unsure: Term[] = [];
  for (let at = 0; ; at += 2) {
    const [link, item, next] = rest.slice(at, at + 3);
    const belongs =
      sortOf(item) === sortOf(first) ||
      (plays(link, 'or') && isFood(first) && isFood(item));
    if (!item || !belongs || !plays(link, 'or', 'and', 'pause')) return list;
    if (
      unsure.length > 0 &&
      plays(next, 'instead') &&
      sortOf(first) !== 'ingredient'
    )
      return list;
    unsure.push(item);
    if (!plays(link, 'pause')) {
      list.push(...unsure);
      unsure = [];
    }
  }
}

/** Who is refusing does not matter: "allergic yung isa sa hipon", "ayaw ni Ana ng thai". */
const saysWho = (term: Term, before?: Term, after?: Term) =>
  plays(term, 'me', 'we', 'to', 'with', 'relative', 'companions') ||
  term.text === 'isa' ||
  (plays(before, 'refused') && plays(term, 'unknown') && isFood(after));

/** The terms that the search says no to. */
export function findRefused(allTerms: Term[]): Set<Term> {
  const terms = allTerms.filter(
    (term, at) => !saysWho(term, allTerms[at - 1], allTerms[at + 1]),
  );
  return new Set(
    terms.flatMap((term, at) => {
      if (!plays(term, 'not', 'refused', 'but')) return [];
      const earlier = terms.slice(0, at).reverse();
      const ahead = listAtHead(terms.slice(at + 1));
      if (plays(term, 'not')) return ahead;
      if (plays(term, 'but'))
        return earlier.some((each) => plays(each, 'anything'))
          ? ahead.filter(isFood)
          : [];

      const behind = listAtHead(earlier);
      const endsThought = !terms[at + 1] || plays(terms[at + 1], 'pause');
      // "Seafood allergy japanese bgc" looks back, and "seafood bawal baboy" does not.
      const looksBack =
        endsThought ||
        (plays(behind[0], 'ingredient') && !plays(ahead[0], 'ingredient'));
      return looksBack ? behind : ahead;
    }),
  );
}
