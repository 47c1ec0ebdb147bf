import isEqual from 'fast-deep-equal';
import { formatPesos, type Centavos } from '../money';
import { formatRate } from './amount';
import {
  CHARGE_LABELS,
  type BillLine,
  type ChargeName,
  type Fee,
} from './bill';
import type { Figure, Receipt } from './fields';
import { checkLimit } from './limits';
import { describeUnits } from './wording';

export type ReceiptDiscount = Receipt['discounts'][number];

type ReceiptRows = { lines: BillLine; fees: Fee; discounts: ReceiptDiscount };

/** Replaces the entry with this id, or else adds it: at `place`, or at the end. */
export function putRow<List extends keyof ReceiptRows>(
  receipt: Receipt,
  list: List,
  row: ReceiptRows[List],
  place = receipt[list].length,
): Receipt {
  const rows = [...receipt[list]];
  const found = rows.findIndex(({ id }) => id === row.id);
  if (found < 0) rows.splice(place, 0, row);
  else rows[found] = row;
  checkLimit(list, rows.length);
  return { ...receipt, [list]: rows };
}

export const dropRow = (
  receipt: Receipt,
  list: keyof ReceiptRows,
  id: string,
): Receipt => ({
  ...receipt,
  [list]: receipt[list].filter((row) => row.id !== id),
});

/** A negative line becomes a discount for the whole table. */
export function putLine(receipt: Receipt, line: BillLine): Receipt {
  const { id, label, total } = line;
  if (total >= 0) return putRow(receipt, 'lines', line);
  return putRow(dropRow(receipt, 'lines', id), 'discounts', {
    id: `less-${id}`,
    label,
    figure: { amount: -total },
    personal: false,
    for: [],
  });
}

/** One person's edits: the receipt as they found it, and as they left it. */
export type Edits = { base: Receipt; mine: Receipt };

/** The same edits without the rows that they leave alone, so that any bill's fit one request. */
export function trimEdits({ base, mine }: Edits): Edits {
  const notIn = <T>(rows: T[], others: T[]) =>
    rows.filter((row) => !others.some((other) => isEqual(row, other)));
  const trim = (receipt: Receipt, other: Receipt) => ({
    ...receipt,
    lines: notIn(receipt.lines, other.lines),
    fees: notIn(receipt.fees, other.fees),
    discounts: notIn(receipt.discounts, other.discounts),
  });
  return { base: trim(base, mine), mine: trim(mine, base) };
}

const describeFigure = (figure: Figure) =>
  'rate' in figure ? formatRate(figure.rate) : formatPesos(figure.amount);

const describePrinted = (name: string) => (amount: Centavos | null) =>
  `The ${name} ${amount === null ? 'was cleared' : `is now ${formatPesos(amount)}`}`;

/**
 * Lays my edits over what others have saved since. Where we both changed the
 * same thing mine is shown, and `conflicts` says what they made of it.
 */
export function mergeEdits({ base, mine }: Edits, theirs: Receipt) {
  const conflicts: string[] = [];

  function pick<T>(
    read: (receipt: Receipt) => T,
    describe: (their: T) => string,
  ): T {
    const [was, my, their] = [read(base), read(mine), read(theirs)];
    if (isEqual(my, was)) return their;
    if (!isEqual(their, was) && !isEqual(their, my))
      conflicts.push(describe(their));
    return my;
  }

  function pickEach<T extends { id: string; label: string }>(
    read: (receipt: Receipt) => T[],
    describe: (their: T) => string,
  ): T[] {
    const saved = read(theirs);
    const added = read(mine).filter(
      ({ id }) => !saved.some((row) => row.id === id),
    );
    return [...saved, ...added].flatMap(
      ({ id, label }) =>
        pick(
          (receipt) => read(receipt).find((row) => row.id === id),
          (their) =>
            `${label} ${their ? `is now ${describe(their)}` : 'was deleted'}`,
        ) ?? [],
    );
  }

  const pickCharge = (name: ChargeName) =>
    pick(
      (receipt) => receipt[name],
      (figure) => `${CHARGE_LABELS[name]} is now ${describeFigure(figure)}`,
    );

  const pickSwitch = (name: 'taxIncluded' | 'serviceBeforeVat') =>
    (mine[name] === base[name] ? theirs : mine)[name];

  const merged: Receipt = {
    lines: pickEach(
      ({ lines }) => lines,
      (line) => describeUnits(line),
    ),
    printedSubtotal: pick(
      (each) => each.printedSubtotal,
      describePrinted('subtotal'),
    ),
    serviceCharge: pickCharge('serviceCharge'),
    serviceBeforeVat: pickSwitch('serviceBeforeVat'),
    fees: pickEach(
      ({ fees }) => fees,
      ({ amount }) => formatPesos(amount),
    ),
    tax: pickCharge('tax'),
    taxIncluded: pickSwitch('taxIncluded'),
    rounding: pick((each) => each.rounding, describePrinted('rounding')),
    tip: pickCharge('tip'),
    discounts: pickEach(
      ({ discounts }) => discounts,
      ({ figure }) => describeFigure(figure),
    ),
    deposit: pick((each) => each.deposit, describePrinted('deposit')),
    amountDue: pick((each) => each.amountDue, describePrinted('amount due')),
  };
  return { merged, conflicts };
}
