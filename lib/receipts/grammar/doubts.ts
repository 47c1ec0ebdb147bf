import { sum, type Centavos } from '../../money';
import type { Account } from './accounts';
import { likeliest } from './amounts';
import type { Choice } from './choices';
import { chanceOf } from './entry';
import { hasWords } from './fields';

const LEGIBLE = 0.8;
/** In log odds: about twenty to one. */
const SAFE_LEAD = 3;
/** The weight of one clearly printed total. */
const PROOF = 5;
const FAR_FETCHED = 4;

export const isLine = ({ role, amount }: Choice) =>
  role === 'line' && amount !== 0;

const outcomeOf = ({ lines, total }: Account) =>
  [total, ...lines.choices.filter(isLine).map(({ amount }) => amount)].join();

export const weightForTotal = ({ witnesses }: Account) =>
  sum(witnesses.map(({ weight, of }) => (of === 'total' ? weight : 0)));

/** A clear total after the last figure that was accounted for may be the real one. */
export function unexplainedTotal({
  charges,
  witnesses,
  total,
}: Account): Centavos | null {
  const entries = charges.choices.map(({ entry }) => entry);
  const last = witnesses.findLast(
    ({ of, entry }) => of === 'total' || entry.kind === 'total',
  );
  const rest = entries.slice(
    entries.findIndex((entry) => entry === last?.entry) + 1,
  );
  const next = rest.find(({ kind }) =>
    ['total', 'tip', 'change'].includes(kind),
  );
  const amount =
    next?.kind === 'total' && next.regular ? likeliest(next.amounts) : 0;
  return amount > (last?.amount ?? 0) && amount !== total ? amount : null;
}

/** A gratuity that was taken for a tip written in by hand. */
const mayBeCharged = ({ entry }: Choice) =>
  entry.kind === 'tip' && /grat/i.test(entry.label);

/** The sums hold, a printed total says so, and no other account comes close. */
export function isProven(account: Account, others: Account[]): boolean {
  const { balanced, lines, charges, score } = account;
  const outcome = outcomeOf(account);
  return (
    balanced &&
    !unexplainedTotal(account) &&
    !charges.choices.some(mayBeCharged) &&
    weightForTotal(account) >= PROOF &&
    lines.runnerUp - lines.cost >= SAFE_LEAD &&
    [...lines.choices, ...charges.choices].every(
      ({ cost }) => cost <= FAR_FETCHED,
    ) &&
    !others.some(
      (other) =>
        score - other.score < SAFE_LEAD && outcomeOf(other) !== outcome,
    )
  );
}

/** Arithmetic can vouch for an amount, but never for a label. */
export function isDoubtful(
  { entry, amount }: Choice,
  proven: boolean,
): boolean {
  if (entry.clarity < LEGIBLE || !hasWords(entry.label)) return true;
  // Nor for a void, which cancels its line whatever the two say.
  return (
    (!proven || amount < 0) &&
    (!entry.regular || chanceOf(entry, Math.abs(amount)) < 0.9)
  );
}
