import { formatPesos, sum } from '../money';
import { countOf } from '../text';
import { billTotal, sumOfLines, type Bill, type Seat } from './bill';
import {
  applyClaims,
  isOverclaimed,
  isReadyToClaim,
  isUnclaimed,
  linesClaimedBy,
  uncountedUnits,
  type ClaimedBill,
} from './claims';
import { depositOf, restOf } from './paidBy';
import { amountDueGap, followsAmountDue, unnamedDiscounts } from './receipt';
import { splitBill, subtotalGap, type SplitProblem } from './split';
import { describeGap, listNames, namesOf } from './wording';

/** Something that must be put right before Finalize. */
export type Blocker = {
  kind: SplitProblem | 'no-amount' | 'unnamed-discount' | 'paid-by';
  message: string;
};

function describeProblem(problem: SplitProblem, claimed: ClaimedBill): string {
  switch (problem) {
    case 'unclaimed':
      return `${countOf(claimed.items.filter(isUnclaimed).length, 'item')} unclaimed`;
    case 'overclaimed':
      return `${countOf(claimed.items.filter(isOverclaimed).length, 'item')} overclaimed`;
    case 'subtotal-gap':
      return `Lines are ${describeGap(subtotalGap(claimed), 'subtotal')}`;
    case 'negative-total':
      return `Discounts are ${describeGap(-billTotal(claimed), 'bill')}`;
    case 'nobody-pays':
      return 'Nobody is left to pay';
    case 'cover-circle':
      return 'Diners cover each other in a circle';
  }
}

/** These come first, since they can be answered while the others claim. */
function openQuestions(bill: Bill): Blocker[] {
  const deposit = depositOf(bill);
  const questions: (Blocker | false)[] = [
    bill.subtotal === 0 &&
      billTotal(bill) === 0 && {
        kind: 'no-amount',
        message: 'The bill has no amount',
      },
    unnamedDiscounts(bill).length > 0 && {
      kind: 'unnamed-discount',
      message: 'Say who is a senior or PWD',
    },
    deposit?.seatId === null && {
      kind: 'paid-by',
      message: `Say who paid the ${formatPesos(deposit.amount ?? 0)} deposit`,
    },
    restOf(bill) < Math.min(billTotal(bill), 0) && {
      kind: 'paid-by',
      message: `Payments are ${describeGap(-restOf(bill), 'total')}`,
    },
  ];
  return questions.filter((question) => question !== false);
}

/** The shares as they stand, if the split works, and all that blocks Finalize. */
export function checkBill(bill: Bill, claimed: ClaimedBill) {
  const split = splitBill(claimed);
  const problems = 'problems' in split ? split.problems : [];
  const blockers: Blocker[] = [
    ...openQuestions(bill),
    ...problems.map((kind) => ({
      kind,
      message: describeProblem(kind, claimed),
    })),
  ];
  return { shares: 'shares' in split ? split.shares : null, blockers };
}

function describeDueGap(bill: Bill): string | false {
  const gap = amountDueGap(bill);
  const apart = listNames(
    [bill.tip > 0 && 'tip', !!depositOf(bill) && 'deposit'].filter(
      (name) => name !== false,
    ),
  );
  return (
    gap !== 0 &&
    `Total${apart && ` without ${apart}`} is ${describeGap(gap, 'amount due')}`
  );
}

/** How a bill compares with its receipt's printed subtotal and amount due. */
export function checkAgainstPrint(bill: Bill) {
  const claimed = applyClaims(bill, []);
  const gaps = [
    bill.lines.length > 0 &&
      subtotalGap(claimed) !== 0 &&
      describeProblem('subtotal-gap', claimed),
    describeDueGap(bill),
  ].filter((gap) => gap !== false);
  const comparable =
    (bill.amountDue !== null && !followsAmountDue(bill)) ||
    (isReadyToClaim(bill) && bill.printedSubtotal !== null);
  return { gaps, matches: comparable && gaps.length === 0 };
}

/** A dish at this price or more is usually for sharing. */
const PLATTER_PRICE = 250_00;

/** Tapping a dish that nobody else taps takes all of it, which someone who had a taste did not mean. */
function describePlatters(
  claimed: ClaimedBill,
  { id, name }: Seat,
): string | false {
  const platters = claimed.items
    .filter(({ sharers }) => sharers.size === 1 && sharers.has(id))
    .map((line) => ({
      label: line.label,
      units: uncountedUnits(line),
      price: line.total / line.qty,
    }))
    .filter(({ price }) => price >= PLATTER_PRICE);
  const units = sum(platters.map((each) => each.units));
  const cost = sum(platters.map((each) => each.units * each.price));
  const othersEach =
    (sumOfLines(claimed.items) - cost) / (claimed.diners.length - 1);
  return (
    units > 1 &&
    cost > 2 * othersEach &&
    `${name} pays alone for ${units} whole dishes: ${listNames(
      platters.map(({ label }) => label),
      4,
    )}. Were they shared?`
  );
}

/** What deserves a second look, but does not stop a bill from being finalized. */
function findWarnings(bill: Bill, claimed: ClaimedBill): string[] {
  const claimers = bill.mode === 'itemized' ? claimed.diners : [];
  const idle = claimers.filter(
    ({ id }) => linesClaimedBy(claimed, id).length === 0,
  );
  const dueGap = describeDueGap(bill);
  return [
    ...claimers.map((diner) => describePlatters(claimed, diner)),
    idle.length > 0 &&
      `${namesOf(idle)} ${idle.length > 1 ? 'have' : 'has'} no claims.`,
    dueGap && `${dueGap}.`,
  ].filter((warning) => warning !== false);
}

/** The shares that finalizing would make or, while they are null, what blocks it. */
export function previewBill<B extends Bill>(bill: B, claimed: ClaimedBill) {
  const { shares, blockers } = checkBill(bill, claimed);
  return {
    bill,
    shares: blockers.length === 0 ? shares : null,
    blockers: blockers.map(({ message }) => `${message}.`).join(' '),
    warnings: findWarnings(bill, claimed),
  };
}
