import type { Bill } from './bill';
import { amountDueGap, unnamedDiscounts } from './receipt';
import { splitBill, subtotalGap } from './split';
import { layTable, linesClaimedBy, type Table } from './table';
import { describeGap, describeProblem, namesOf } from './wording';

function describeDueGap(bill: Bill): string | false {
  const gap = amountDueGap(bill);
  return (
    gap !== 0 &&
    `Total${bill.tip ? ' before tip' : ''} is ${describeGap(gap, 'amount due')}`
  );
}

/** How a bill compares with its receipt's printed subtotal and amount due. */
export function checkAgainstPrint(bill: Bill) {
  const table = layTable(bill, []);
  const gaps = [
    subtotalGap(table) !== 0 && describeProblem('subtotal-gap', table),
    describeDueGap(bill),
  ].filter((gap) => gap !== false);
  const comparable =
    bill.amountDue !== null ||
    (bill.mode === 'itemized' && bill.printedSubtotal !== null);
  return { gaps, matches: comparable && gaps.length === 0 };
}

/** What deserves a second look, but does not stop a bill from being finalized. */
function findWarnings(bill: Bill, table: Table): string[] {
  const idle = bill.diners.filter(
    ({ id }) => linesClaimedBy(table, id).length === 0,
  );
  return [
    bill.mode === 'itemized' &&
      idle.length > 0 &&
      `${namesOf(idle)} ${idle.length > 1 ? 'have' : 'has'} no claims.`,
    unnamedDiscounts(bill).length > 0 &&
      'A senior or PWD discount names nobody, so it comes off everyone.',
    describeDueGap(bill),
  ].filter((warning) => warning !== false);
}

/** The shares that finalizing would make or, while they are null, what blocks it. */
export function previewBill<B extends Bill>(bill: B, table: Table) {
  const split = splitBill(table);
  const problems = 'problems' in split ? split.problems : [];
  return {
    bill,
    shares: 'shares' in split ? split.shares : null,
    blockers: problems
      .map((each) => `${describeProblem(each, table)}.`)
      .join(' '),
    warnings: findWarnings(bill, table),
  };
}
