import isEqual from 'fast-deep-equal';
import { formatPesos, type Centavos } from '../money';
import { formatRate } from './amount';
import { CHARGE_LABELS, type ChargeName } from './bill';
import type { Figure, Receipt } from './fields';
import { describeUnits } from './wording';

/** One person's edits: the receipt as they found it, and as they left it. */
export type Edits = { base: Receipt; mine: Receipt };

const describeFigure = (figure: Figure) =>
  'rate' in figure ? formatRate(figure.rate) : formatPesos(figure.amount);

const describePrinted = (name: string) => (amount: Centavos | null) =>
  `The ${name} ${amount === null ? 'was cleared' : `is now ${formatPesos(amount)}`}`;

/**
 * Lays my edits over what others have saved since. Where we both changed the
 * same thing mine is shown, and `clashes` says what they made of it.
 */
export function mergeEdits({ base, mine }: Edits, theirs: Receipt) {
  const clashes: string[] = [];

  function pick<T>(
    read: (receipt: Receipt) => T,
    describe: (their: T) => string,
  ): T {
    const [was, my, their] = [read(base), read(mine), read(theirs)];
    if (isEqual(my, was)) return their;
    if (!isEqual(their, was) && !isEqual(their, my))
      clashes.push(describe(their));
    return my;
  }

  function pickEach<T extends { id: string; label: string }>(
    read: (receipt: Receipt) => T[],
    describe: (their: T) => string,
  ): T[] {
    const labels = new Map(
      [...read(mine), ...read(theirs)].map(({ id, label }) => [id, label]),
    );
    return [...labels].flatMap(
      ([id, label]) =>
        pick(
          (receipt) => read(receipt).find((entry) => entry.id === id),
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
  return { merged, clashes };
}
