import { plays, type TermRole, type Term } from './term';

/** What can be refused. A refusal runs along a list of one sort. */
const SORTS: Partial<Record<TermRole, string>> = {
  cuisine: 'cooking',
  dish: 'cooking',
  venue: 'cooking',
  buffet: 'cooking',
  ingredient: 'ingredient',
  hint: 'ingredient',
  area: 'area',
  landmark: 'area',
  name: 'name',
  diet: 'diet',
  guide: 'guide',
  hours: 'hours',
  cheap: 'price',
  costly: 'price',
  fancy: 'price',
  wish: 'wish',
};

const sortOf = (term: Term | undefined) => term && SORTS[term.role];

export const isFood = (term: Term | undefined) =>
  sortOf(term) === 'cooking' || sortOf(term) === 'ingredient';

const isStray = (term: Term | undefined) =>
  plays(term, 'wish', 'everyday', 'unknown');

/** The list that these terms begin with: "korean, thai or indian", "malls or fast food". */
function listAtHead([first, ...rest]: Term[]): Term[] {
  if (!first || !(sortOf(first) || isStray(first))) return [];
  const list = [first];
  const isListable = (term?: Term) => isFood(term) || isStray(term);
  // After a comma may come a new thought, so these count only once an "or" closes the list.
  let unsure: Term[] = [];
  for (let at = 0; ; at += 2) {
    const [link, item, next] = rest.slice(at, at + 3);
    const belongs =
      (sortOf(item) && sortOf(item) === sortOf(first)) ||
      (plays(link, 'or') && isListable(first) && isListable(item)) ||
      (plays(link, 'and') && isStray(first) && plays(item, 'ingredient'));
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

/** Who is refusing, and how they put it, does not matter: "ayaw ni Ana pumunta sa bgc". */
const isPassedOver = (term: Term, before?: Term, after?: Term) =>
  plays(term, 'me', 'we', 'to', 'with', 'wanting', 'relative') ||
  term.text === 'isa' ||
  (plays(term, 'companions') && !plays(before, 'not')) ||
  // "No korean food or thai"
  (plays(term, 'filler') && isFood(before) && plays(after, 'or', 'refused')) ||
  (plays(before, 'refused') && plays(term, 'unknown') && isFood(after));

/**
 * What a refusal may be reaching for across words that we do not know:
 * "not particularly excited about thai", "don't want to commute to makati".
 */
function listBeyond(ahead: Term[], terms: Term[]): Term[] {
  const at = ahead.findIndex(
    (term) =>
      !plays(term, 'everyday', 'unknown', 'filler', 'for', 'not', 'optional'),
  );
  const reached = ahead[at];
  if (!reached || at === 0) return [];
  // "No corkage in makati" says where.
  const isDestination = plays(terms[terms.indexOf(reached) - 1], 'to');
  return sortOf(reached) !== 'area' || isDestination
    ? listAtHead(ahead.slice(at))
    : [];
}

/** A word of refusal, with what it surely refuses and what it only may. */
export type Negation = { cue: Term; refused: Term[]; unclear: Term[] };

function negationAt(at: number, terms: Term[], all: Term[]) {
  const [cue, next] = [terms[at], terms[at + 1]];
  const earlier = terms.slice(0, at).reverse();
  const later = terms.slice(at + 1);
  const [behind, ahead] = [listAtHead(earlier), listAtHead(later)];
  const endsThought = !next || plays(next, 'pause', 'but');

  if (plays(cue, 'but'))
    return earlier.some((each) => plays(each, 'anything'))
      ? { refused: ahead.filter((each) => isFood(each) || plays(each, 'name')) }
      : {};
  if (plays(cue, 'optional')) {
    const isNegated = plays(earlier[0], 'not');
    // "It has to be halal" and "halal is required" are plain wishes.
    if (!isNegated && /^(ha\w+|need) to$|^required$/.test(cue?.text ?? ''))
      return {};
    return {
      unclear: endsThought
        ? listAtHead(earlier.slice(Number(isNegated)))
        : [...ahead, ...listBeyond(later, all)],
    };
  }
  // "Not allergic to seafood", "never tired of ramen"
  if (plays(earlier[0], 'not') && earlier[0]?.text !== cue?.text)
    return { unclear: ahead };
  if (plays(cue, 'not')) {
    if (endsThought) return { unclear: behind };
    // "No seafood allergies"
    if (plays(later[1], 'allergy')) return { unclear: ahead };
    return { refused: ahead, unclear: listBeyond(later, all) };
  }

  // "Peanut allergy japanese bgc" looks back, and "seafood bawal baboy" does not.
  const isAllergen =
    plays(behind[0], 'ingredient') || (plays(cue, 'allergy') && behind[0]);
  if (endsThought || (isAllergen && !plays(ahead[0], 'ingredient'))) {
    const leadsOn = plays(all[all.indexOf(cue as Term) + 1], 'to');
    if (!leadsOn) return { refused: behind };
  }
  return plays(cue, 'allergy')
    ? { refused: ahead.filter((each) => sortOf(each) !== 'area') }
    : { refused: ahead, unclear: listBeyond(later, all) };
}

export function findNegations(all: Term[]): Negation[] {
  const terms = all.filter(
    (term, at) => !isPassedOver(term, all[at - 1], all[at + 1]),
  );
  return terms.flatMap((cue, at) =>
    plays(cue, 'not', 'refused', 'allergy', 'optional', 'but')
      ? { cue, refused: [], unclear: [], ...negationAt(at, terms, all) }
      : [],
  );
}
