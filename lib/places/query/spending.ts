import { tierOfPesos } from '../budget';
import type { Criterion } from '../criteria';
import type { NumberMatch } from './numbers';
import { hasRole, type TermRole, type Term } from './term';

const leadsToAmount = (term: Term) =>
  hasRole(term, 'wanting', 'to', 'me', 'we') ||
  /^(want|spend|pay|cost|be)$/.test(term.text);

/** Which way "more than" points: "don't spend more than 600" sets a ceiling. Null when a refusal may or may not reach it. */
function boundAfter(earlier: Term[]) {
  const refuses = (term?: Term) => hasRole(term, 'not', 'refused');
  const others = earlier.filter((term) => !leadsToAmount(term));
  if (refuses(others.at(-1))) return 'maxBudget';
  return refuses(
    others.findLast((term) => !hasRole(term, 'filler', 'everyday', 'unknown')),
  )
    ? null
    : 'minBudget';
}

const CHEAPEST_MEAL = 250;

/** "2k for two", or "8 people, 5k budget", which as a ceiling for one diner would rule out nothing. */
function looksShared(
  terms: Term[],
  pesos: number,
  after: Term | undefined,
  diners: number,
) {
  if (terms.some((term) => hasRole(term, 'each', 'above', 'upwards')))
    return false;
  if (hasRole(after, 'for')) return pesos / diners >= CHEAPEST_MEAL;
  return (
    diners > 2 &&
    tierOfPesos(pesos) === tierOfPesos(Infinity) &&
    !terms.some((term) => hasRole(term, 'fancy', 'guide'))
  );
}

function readAmount(
  terms: Term[],
  { at, value }: NumberMatch,
  partySize: number | null,
): Criterion | null {
  const before = terms
    .slice(0, at)
    .findLast((term) => !hasRole(term, 'peso', 'budget'));
  const after = terms
    .slice(at + 1)
    .find((term) => !hasRole(term, 'peso', 'budget'));
  const isShared =
    !hasRole(after, 'each') &&
    (hasRole(before, 'total') ||
      hasRole(after, 'total') ||
      looksShared(terms, value, after, partySize ?? 1));
  const perHead = isShared ? value / (partySize ?? 1) : value;
  const bound =
    before?.role === 'above'
      ? boundAfter(terms.slice(0, terms.indexOf(before)))
      : 'maxBudget';
  if (!bound) return null;
  return bound === 'minBudget' || hasRole(after, 'upwards')
    ? { kind: 'minBudget', value: tierOfPesos(perHead + 1) }
    : { kind: 'maxBudget', value: tierOfPesos(perHead) };
}

/** An amount outranks a word: "budget 800" is not a wish for the cheapest. */
export function readBudget(
  terms: Term[],
  counts: NumberMatch[],
  refused: Set<Term>,
  partySize: number | null,
): Criterion[] {
  const says = (...roles: TermRole[]) =>
    terms.some((term) => hasRole(term, ...roles) && !refused.has(term));
  const fancy: Criterion[] = says('fancy', 'costly')
    ? [{ kind: 'minBudget', value: 3 }]
    : [];

  const [largest] = counts
    .filter(({ of }) => of === 'pesos')
    .sort((a, b) => b.value - a.value);
  if (largest) {
    const amount = readAmount(terms, largest, partySize);
    if (!amount) return [];
    return amount.kind === 'maxBudget' && amount.value >= 3
      ? [amount, ...fancy]
      : [amount];
  }
  if (says('moderate')) return [{ kind: 'maxBudget', value: 2 }];
  // Alone, "budget" means cheap. "Big budget" and "budget is no problem" do not.
  const saysBudget = terms.some(
    (term, at) =>
      hasRole(term, 'budget') &&
      !hasRole(terms[at - 1], 'not', 'wish', 'everyday', 'hint') &&
      !hasRole(terms[at + 1], 'not', 'optional', 'everyday'),
  );
  const isThrifty =
    says('cheap') ||
    (saysBudget && fancy.length === 0) ||
    [...refused].some((term) => hasRole(term, 'costly'));
  return isThrifty ? [{ kind: 'maxBudget', value: 1 }] : fancy;
}
