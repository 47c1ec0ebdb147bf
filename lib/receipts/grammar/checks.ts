import { sum, type Centavos } from '../../money';
import { chanceOf, likeliest, netOfVat, vatIn } from './amounts';
import type { PricedRow } from './parseRows';
import type { RoleChoice, Combination } from './roles';
import { WEIGHTS } from './weights';

/** `base` is what the lines should come to, and `charges` covers every row under them. */
export type Sums = {
  lines: Combination;
  charges: Combination;
  base: Centavos;
  total: Centavos;
};

/** A printed figure that agrees with the sums. `weight` is in log odds. */
export type SumCheck = {
  row: PricedRow;
  amount: Centavos;
  weight: number;
  of: 'total' | 'part' | 'vat';
};

/** What a row should say if it stands for `of`, and how much its agreeing counts. */
type Expectation = [of: SumCheck['of'], amounts: Centavos[], share: number];

const { checks: SHARES, print } = WEIGHTS;
const LEAST_WEIGHT = 1;

export const totalOf = (choices: RoleChoice[]) =>
  sum(choices.map(({ amount }) => amount));

export const percentageIn = (label: string) =>
  Number(/([\d.]+) ?%/.exec(label)?.[1]) / 100;

/** Tills round VAT line by line, so it can be a step off. */
const roughly = ({ precision }: PricedRow, amounts: Centavos[]) =>
  amounts.flatMap((amount) =>
    [0, -1, 1].map(
      (step) => (Math.round(amount / precision) + step) * precision,
    ),
  );

/** Checks the sums against every figure under the lines. A receipt says most things twice. */
export function checksOf({ lines, charges, base, total }: Sums): SumCheck[] {
  const { choices } = charges;
  const counted = [...lines.choices, ...choices].filter(
    ({ role }) => role === 'charge',
  );
  const sumOf = (fits: (choice: RoleChoice) => boolean) =>
    totalOf(counted.filter(fits));
  const deposit = -sumOf(({ row }) => row.kind === 'deposit');
  const deducted = -sumOf(({ amount }) => amount < 0) - deposit;
  const taxes = sumOf(({ row }) => row.kind === 'tax');
  const fees = sumOf(({ amount }) => amount > 0) - taxes;
  const relief =
    sum(counted.map((choice) => choice.unprintedRelief ?? 0)) -
    sumOf(({ row }) => row.kind === 'vatRelief');
  const gross =
    base - totalOf(lines.choices.filter(({ role }) => role === 'charge'));
  /** The amounts on which a till may have worked out its VAT. */
  const taxed = [...new Set([base, total + deposit, total + deposit - fees])];

  const taxRow = choices.find(({ row }) => row.kind === 'tax')?.row;
  const printedTax = taxRow ? likeliest(taxRow) : 0;
  const changeAt = choices.findIndex(({ row }) => row.kind === 'change');
  const lastTotal = choices
    .slice(0, changeAt < 0 ? undefined : changeAt)
    .findLast(({ row }) => row.kind === 'total' && likeliest(row) > 0)?.row;
  let running = base;
  let tenders: PricedRow[] = [];

  function expectationsOf({ row, role, amount }: RoleChoice): Expectation[] {
    const net = () => [
      ...roughly(row, taxed.map(netOfVat)),
      total - printedTax,
    ];
    const vat = () =>
      roughly(row, [...taxed.map(vatIn), vatIn(gross) - relief]);
    const change = () =>
      [
        ...[...(tenders.at(-1)?.amounts.keys() ?? [])].slice(0, 3),
        sum(tenders.map(likeliest)),
      ].map((paid) => paid - total);
    if (role !== 'none') {
      const rate = percentageIn(row.label);
      const rated = roughly(
        row,
        [base, netOfVat(base), running].map((size) => size * rate),
      );
      return [
        [
          'part',
          rated.filter((size) => size === Math.abs(amount)),
          SHARES.percentage,
        ],
      ];
    }
    switch (row.kind) {
      case 'subtotal':
        return [
          ['part', [base, running, gross], SHARES.subtotal],
          ['part', net(), SHARES.netSubtotal],
        ];
      case 'total':
        return [
          row === lastTotal
            ? [
                'total',
                running === total + deposit ? [total, running] : [total],
                SHARES.lastTotal,
              ]
            : ['total', [total], SHARES.earlierTotal],
          [
            'part',
            row === lastTotal ? [running] : [base, running],
            SHARES.runningTotal,
          ],
          ['part', [...net(), base + printedTax], SHARES.vat],
        ];
      case 'payment':
        return [
          [
            'total',
            [total, total - sum(tenders.map(likeliest))],
            SHARES.payment,
          ],
        ];
      case 'change':
        return [['total', change(), SHARES.change]];
      case 'net':
        return [['part', [...net(), running], SHARES.net]];
      case 'tax':
        return [
          ['vat', vat(), SHARES.vat],
          ['part', [taxes], SHARES.sumOfCharges],
        ];
      case 'discount':
        return [['part', [deducted, deducted - relief], SHARES.sumOfCharges]];
      case 'item':
      case 'section':
        return row.regular
          ? [
              ['total', [total, ...change()], SHARES.unnamed],
              ['part', [running, ...net()], SHARES.unnamed],
              ['vat', vat(), SHARES.unnamed],
            ]
          : [];
      default:
        return [];
    }
  }

  return choices.flatMap((choice) => {
    const { row } = choice;
    let best: SumCheck | undefined;
    for (const [of, amounts, share] of expectationsOf(choice)) {
      for (const amount of amounts) {
        const weight =
          amount > 0
            ? share * Math.log1p(chanceOf(row, amount) / print.coincidence)
            : 0;
        if (weight > (best?.weight ?? LEAST_WEIGHT))
          best = { row, amount, weight, of };
      }
    }
    if (row.kind === 'total') tenders = [];
    else if (
      choice.role === 'none' &&
      ['payment', 'item', 'discount'].includes(row.kind)
    )
      tenders.push(row);
    running += choice.amount;
    return best ?? [];
  });
}
