import { sum, type Centavos } from '../../money';
import { likeliest } from './amounts';
import type { Choice } from './choices';
import { chanceOf, type Entry } from './entry';
import type { Tally } from './tallies';
import { grossWithVatOf, netOfVat, vatIn } from './vat';

/** `base` is what the lines should come to, and `charges` covers every row under them. */
export type Sums = {
  lines: Tally;
  charges: Tally;
  base: Centavos;
  total: Centavos;
};

/** A printed figure that agrees with the sums. `weight` is in log odds. */
export type Witness = {
  entry: Entry;
  amount: Centavos;
  weight: number;
  of: 'total' | 'part' | 'vat';
};

/** What a row should say if it stands for `of`, and how much its agreeing counts. */
type Expectation = [of: Witness['of'], amounts: Centavos[], share: number];

/** How often a figure matches wrong sums by luck. */
const COINCIDENCE = 0.001;
const LEAST_WEIGHT = 1;

/** Tills round VAT line by line, so it can be a step off. */
const roughly = ({ precision }: Entry, amounts: Centavos[]) =>
  amounts.flatMap((amount) =>
    [0, -1, 1].map(
      (step) => (Math.round(amount / precision) + step) * precision,
    ),
  );

/** The amounts on which a till may have worked out its VAT. */
function taxedAmounts({ lines, charges, base, total }: Sums): Centavos[] {
  const counted = [...lines.choices, ...charges.choices];
  const sumOf = (fits: (choice: Choice) => boolean) =>
    sum(counted.filter(fits).map(({ amount }) => amount));
  const service = sumOf(({ role }) => role === 'service');
  const relief = sumOf(({ entry }) => entry.kind === 'vatRelief');
  const notExempt = relief
    ? sumOf(({ role }) => role === 'line') + grossWithVatOf(relief)
    : base;
  return [...new Set([base, total, total - service, notExempt])];
}

/** Checks the sums against every figure under the lines. A receipt says most things twice. */
export function witnessesOf(sums: Sums): Witness[] {
  const { base, total } = sums;
  const { choices } = sums.charges;
  const taxed = taxedAmounts(sums);
  const printedTax = likeliest(
    choices.find(({ entry }) => entry.kind === 'tax')?.entry.amounts ??
      new Map(),
  );
  const settled = choices.findIndex(({ entry }) => entry.kind === 'change');
  const lastTotal = choices
    .slice(0, settled < 0 ? undefined : settled)
    .findLast(({ entry }) => entry.kind === 'total')?.entry;
  let running = base;
  let tendered: Entry | undefined;

  function expectationsOf({ entry, role, amount }: Choice): Expectation[] {
    const net = () => [
      ...roughly(entry, taxed.map(netOfVat)),
      total - printedTax,
    ];
    const vat = () => roughly(entry, taxed.map(vatIn));
    const change = () =>
      [...(tendered?.amounts.keys() ?? [])]
        .slice(0, 3)
        .map((paid) => paid - total);
    if (role !== 'none') {
      const rate = Number(/([\d.]+) ?%/.exec(entry.label)?.[1]) / 100;
      const rated = roughly(entry, [
        base * rate,
        netOfVat(base) * rate,
        running * rate,
      ]);
      return [['part', rated.filter((size) => size === Math.abs(amount)), 0.2]];
    }
    if (entry.kind === 'item' && !entry.regular) return [];
    switch (entry.kind) {
      case 'subtotal':
        return [
          ['part', [base, running], 1],
          ['part', net(), 0.8],
        ];
      case 'total':
        return [
          ['total', [total], entry === lastTotal ? 1.2 : 0.9],
          ['part', [base, running], 0.85],
          ['part', [...net(), base + printedTax], 0.6],
        ];
      case 'payment':
        return [['total', [total], 0.8]];
      case 'change':
        return [['total', change(), 0.9]];
      case 'net':
        return [['part', [...net(), running], 0.7]];
      case 'tax':
        return [['vat', vat(), 0.6]];
      case 'item':
      case 'section':
        return [
          ['total', [total, ...change()], 0.5],
          ['part', [running, ...net()], 0.5],
          ['vat', vat(), 0.4],
        ];
      default:
        return [];
    }
  }

  return choices.flatMap((choice) => {
    const { entry } = choice;
    let best: Witness | undefined;
    for (const [of, amounts, share] of expectationsOf(choice)) {
      for (const amount of amounts) {
        const weight =
          amount > 0
            ? share * Math.log1p(chanceOf(entry, amount) / COINCIDENCE)
            : 0;
        if (weight > (best?.weight ?? LEAST_WEIGHT))
          best = { entry, amount, weight, of };
      }
    }
    if (entry.kind === 'payment' || entry.kind === 'item') tendered = entry;
    running += choice.amount;
    return best ?? [];
  });
}
