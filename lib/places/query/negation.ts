import { hasRole, type TermRole, type Term } from './term';

/** What can be refused. A refusal runs along a list of one category. */
const CATEGORIES: Partial<Record<TermRole, string>> = {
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

const categoryOf = (term: Term | undefined) => term && CATEGORIES[term.role];

export const isFood = (term: Term | undefined) =>
  categoryOf(term) === 'cooking' || categoryOf(term) === 'ingredient';

const setsNothing = (term: Term | undefined) =>
  hasRole(term, 'wish', 'everyday', 'unknown');

const isAskedFor = (term: Term) => categoryOf(term) && !setsNothing(term);

const POINTS_BACK = /^(it|there|dun|doon|dyan|diyan|yun|yan)$/;

/** The list that these terms begin with: "korean, thai or indian", "malls or fast food". */
function listAtHead([first, ...rest]: Term[]): Term[] {
  if (!first || !(categoryOf(first) || setsNothing(first))) return [];
  const list = [first];
  const isListable = (term?: Term) => isFood(term) || setsNothing(term);
  // After a comma may come a new thought, so these count only once an "or" closes the list.
  let unsure: Term[] = [];
  for (let at = 0; ; at += 2) {
    const [link, item, next] = rest.slice(at, at + 3);
    const belongs =
      (categoryOf(item) && categoryOf(item) === categoryOf(first)) ||
      (hasRole(link, 'or') && isListable(first) && isListable(item)) ||
      (hasRole(link, 'and') &&
        setsNothing(first) &&
        hasRole(item, 'ingredient'));
    if (!item || !belongs || !hasRole(link, 'or', 'and', 'pause')) return list;
    if (
      unsure.length > 0 &&
      hasRole(next, 'instead') &&
      categoryOf(first) !== 'ingredient'
    )
      return list;
    unsure.push(item);
    if (!hasRole(link, 'pause')) {
      list.push(...unsure);
      unsure = [];
    }
  }
}

/** Who is refusing, and how they put it, does not matter: "ayaw ni Ana pumunta sa bgc". */
const isPassedOver = (term: Term, before?: Term, after?: Term) =>
  hasRole(term, 'me', 'we', 'to', 'with', 'wanting', 'relative') ||
  term.text === 'isa' ||
  (hasRole(term, 'companions') && !hasRole(before, 'not')) ||
  // "No korean food or thai"
  (hasRole(term, 'filler') &&
    isFood(before) &&
    hasRole(after, 'or', 'refused')) ||
  (hasRole(before, 'refused') && hasRole(term, 'unknown') && isFood(after));

/**
 * What a refusal may be reaching for across words that we do not know:
 * "not particularly excited about thai", "don't want to commute to makati".
 */
function listBeyond(ahead: Term[], terms: Term[]): Term[] {
  const at = ahead.findIndex(
    (term) =>
      !hasRole(
        term,
        'everyday',
        'unknown',
        'filler',
        'for',
        'not',
        'optional',
        'budget',
      ) && term.value !== 'unli',
  );
  const reached = ahead[at];
  if (!reached || at === 0) return [];
  // "No corkage in makati" says where.
  const isDestination = hasRole(terms[terms.indexOf(reached) - 1], 'to');
  return categoryOf(reached) !== 'area' || isDestination
    ? listAtHead(ahead.slice(at))
    : [];
}

/** "Allergy: peanuts, shrimp" may go on across its commas, so no shrimp is asked for. */
function ingredientsAfter(ahead: Term[], refused: Term[]): Term[] {
  const end = ahead.findIndex(
    (term) =>
      !hasRole(term, 'ingredient', 'pause', 'and', 'or') && !setsNothing(term),
  );
  return (end < 0 ? ahead : ahead.slice(0, end)).filter(
    (term, at) =>
      hasRole(term, 'ingredient') &&
      !refused.includes(term) &&
      !hasRole(ahead[at + 1], 'instead'),
  );
}

/** A word of refusal, with what it surely refuses and what it only may. */
export type Negation = { cue: Term; refused: Term[]; unclear: Term[] };

function negationAt(at: number, terms: Term[], all: Term[]) {
  const [cue, next] = [terms[at], terms[at + 1]];
  const earlier = terms.slice(0, at).reverse();
  const later = terms.slice(at + 1);
  const [behind, ahead] = [listAtHead(earlier), listAtHead(later)];
  const endsThought = !next || hasRole(next, 'pause', 'but');

  if (hasRole(cue, 'but'))
    return earlier.some((each) => hasRole(each, 'anything'))
      ? {
          refused: ahead.filter(
            (each) => isFood(each) || hasRole(each, 'name'),
          ),
        }
      : {};
  if (hasRole(cue, 'optional')) {
    const isNegated = hasRole(earlier[0], 'not');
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
  if (hasRole(earlier[0], 'not') && earlier[0]?.text !== cue?.text)
    return { unclear: ahead };
  // "Nasa bgc ang ex ko, wag dun"
  if (POINTS_BACK.test(next?.text ?? ''))
    return { unclear: earlier.filter(isAskedFor).slice(0, 1) };
  const ingredients = ingredientsAfter(later, ahead);
  const reach = [...listBeyond(later, all), ...ingredients];
  if (hasRole(cue, 'not')) {
    if (endsThought) return { unclear: behind };
    // "No seafood allergies"
    if (hasRole(later[1], 'allergy')) return { unclear: ahead };
    return { refused: ahead, unclear: reach };
  }

  // "Peanut allergy japanese bgc" looks back, and "seafood bawal baboy" does not.
  const isAllergen =
    hasRole(behind[0], 'ingredient') || (hasRole(cue, 'allergy') && behind[0]);
  const looksBack = endsThought || /^(is|are) /.test(cue?.text ?? '');
  if (looksBack || (isAllergen && !hasRole(ahead[0], 'ingredient'))) {
    const leadsOn = hasRole(all[all.indexOf(cue as Term) + 1], 'to');
    if (!leadsOn) return { refused: behind };
  }
  return hasRole(cue, 'allergy')
    ? {
        refused: ahead.filter((each) => categoryOf(each) !== 'area'),
        unclear: ingredients,
      }
    : { refused: ahead, unclear: reach };
}

export function findNegations(all: Term[]): Negation[] {
  const terms = all.filter(
    (term, at) => !isPassedOver(term, all[at - 1], all[at + 1]),
  );
  return terms.flatMap((cue, at) =>
    hasRole(cue, 'not', 'refused', 'allergy', 'optional', 'but')
      ? { cue, refused: [], unclear: [], ...negationAt(at, terms, all) }
      : [],
  );
}
