import { tierOfPesos } from '../budget';
import type { Criterion } from '../criteria';
import type { NumberMatch } from './numbers';
import { hasRole, type TermRole, type Term } from './term';

function readAmount(
  terms: Term[],
  { at, value }: NumberMatch,
  partySize: number | null,
): Criterion {
  const before = terms
    .slice(0, at)
    .findLast((term) => !hasRole(term, 'peso', 'budget'));
  const after = terms
    .slice(at + 1)
    .find((term) => !hasRole(term, 'peso', 'budget'));
  const isShared =
    !hasRole(after, 'each') &&
    (hasRole(before, 'total') || hasRole(after, 'total'));
  const perHead = isShared ? value / (partySize ?? 1) : value;
  return hasRole(before, 'above') || hasRole(after, 'upwards')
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
