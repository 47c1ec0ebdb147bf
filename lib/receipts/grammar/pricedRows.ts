import { sum, type Centavos } from '../../money';
import { similarity } from '../ocrText';
import { bestBy, median } from '../ranking';
import {
  amountsOf,
  chanceOf,
  isPrice,
  likeliest,
  netOfVat,
  priorOfPrice,
  type AmountChances,
  type Notation,
} from './amounts';
import { columnOf, hasWords, quantityIn } from './cells';
import { inContext } from './context';
import { isOneOf, mentions } from './kinds';
import {
  isSum,
  type ParsedRow,
  type PricedRow,
  type RowWithAmount,
} from './parseRows';
import { WEIGHTS } from './weights';

const COLUMN_TOLERANCE = 5;

/** The rows with amounts, from the column headings to any table of suggested tips. */
function withAmounts(rows: ParsedRow[]): RowWithAmount[] {
  const firstPrice = rows.findIndex(
    (row) => row.kind === 'item' && isPrice(row.tail),
  );
  const heading = rows.findIndex(
    ({ kind, index, tail }) =>
      kind === 'heading' &&
      !isPrice(tail) &&
      rows
        .slice(0, index)
        .every(
          (row) =>
            row.index !== firstPrice &&
            !(row.tail && isOneOf(row, 'subtotal', 'total')),
        ),
  );
  const firstTotal = rows.findIndex(
    ({ kind, index, tail }) => kind === 'total' && tail && index > firstPrice,
  );
  const tipGuide = rows.findIndex(
    ({ kind, index, label }) =>
      firstTotal >= 0 &&
      index > firstTotal &&
      kind === 'aside' &&
      mentions(label, 'tip', 'gratuity'),
  );
  return rows
    .slice(heading + 1, tipGuide < 0 ? undefined : tipGuide)
    .filter((row): row is RowWithAmount => !!row.tail)
    .filter((row) => isPrice(row.tail) || !isOneOf(row, 'detail', 'heading'));
}

/** How this till prints each kind of amount, which says what a figure with no decimal point means. */
function notationsOf(rows: RowWithAmount[], thousands: boolean) {
  const decimals = rows.filter(({ tail }) => tail.form === 'decimal');
  const largest = Math.max(...decimals.map(({ tail }) => Number(tail.digits)));
  const wholeSums =
    decimals.filter(isSum).length < rows.filter(isSum).length / 3;
  const wholeItems =
    decimals.filter((row) => row.kind === 'item').length <= (wholeSums ? 1 : 0);
  return {
    notationOf({ kind, tail }: RowWithAmount): Notation {
      if (thousands) return 'thousands';
      const whole =
        kind === 'item'
          ? wholeItems && (wholeSums || Number(tail.digits) * 100 <= largest)
          : wholeSums;
      return whole ? 'whole' : 'decimals';
    },
    mayHaveLostItsPoint: ({ tail }: RowWithAmount) =>
      Number(tail.digits) >= 100 && Number(tail.digits) <= largest,
  };
}

export const amountEndOf = (row: RowWithAmount) => columnOf(row, row.tail.end);

/** "2 @ 125.00" with its signs misread: left of the amount above, and a whole part of it. */
function isUnitPriceOf(row: RowWithAmount, above?: RowWithAmount): boolean {
  const units = Number(above?.tail.digits) / Number(row.tail.digits);
  return (
    !hasWords(row.label) &&
    Number.isInteger(units) &&
    amountEndOf(row) < amountEndOf(above!) - COLUMN_TOLERANCE
  );
}

/** Some tills take a senior's meal off the bill, then put it back without its VAT. */
function mergeVatRelief(rows: PricedRow[]): PricedRow[] {
  const putsBack = (off?: PricedRow, back?: PricedRow) =>
    !!off?.tail.negative &&
    !!back &&
    !back.tail.negative &&
    Math.abs(netOfVat(likeliest(off)) - likeliest(back)) <= 1 &&
    mentions(off.label, 'senior', 'pwd', 'sc', 'vat');
  return rows.flatMap((row, index) => {
    if (putsBack(rows[index - 1], row)) return [];
    const next = rows[index + 1];
    if (!putsBack(row, next)) return row;
    const amounts = new Map([[likeliest(row) - likeliest(next!), 1]]);
    return { ...row, kind: 'vatRelief', label: 'VAT exemption', amounts };
  });
}

/** A void and its line cancel whatever they say, so the sums cannot judge them. They judge each other. */
function agreeOnVoids(rows: PricedRow[]): PricedRow[] {
  const agreed = new Map<PricedRow, AmountChances>();
  rows.forEach((row, index) => {
    if (row.kind !== 'void') return;
    const line = rows
      .slice(0, index)
      .findLast(
        (each) =>
          each.kind === 'item' &&
          similarity(each.label, row.label) >= 0.5 &&
          row.amounts.has(likeliest(each)),
      );
    if (!line) return;
    const odds = (amount: Centavos) =>
      Math.sqrt(chanceOf(line, amount) * chanceOf(row, amount)) *
      priorOfPrice(amount);
    const sizes = [...line.amounts.keys()];
    const amount = bestBy(sizes, odds)!;
    const amounts = new Map([[amount, odds(amount) / sum(sizes.map(odds))]]);
    agreed.set(line, amounts).set(row, amounts);
  });
  return rows.map((row) => ({
    ...row,
    amounts: agreed.get(row) ?? row.amounts,
  }));
}

/** The rows that end in an amount, each with every size that it may have. */
export function pricedRowsOf(
  all: ParsedRow[],
  thousands: boolean,
): PricedRow[] {
  const rows = withAmounts(all);
  const { notationOf, mayHaveLostItsPoint } = notationsOf(rows, thousands);

  const priced = rows.map((row, index): PricedRow => {
    const above = rows[index - 1];
    const notation = notationOf(row);
    const amounts = amountsOf(row.spellings, notation);
    // The currency sign before a sum may have been read as its first digit.
    const unsigned = Number(String(likeliest({ amounts })).slice(1));
    if (
      isSum(row) &&
      /^[23789][1-9]/.test(row.text.slice(row.tail.start)) &&
      !amounts.has(unsigned)
    )
      amounts.set(unsigned, WEIGHTS.print.signAsDigit);
    const near = rows
      .slice(Math.max(0, index - 3), index + 4)
      .filter(({ tail }) => notation === 'whole' || isPrice(tail));
    const inColumn =
      amountEndOf(row) >= median(near.map(amountEndOf)) - COLUMN_TOLERANCE &&
      !isUnitPriceOf(row, above);
    const asMoney = {
      decimals:
        row.kind === 'total' ||
        (mayHaveLostItsPoint(row) &&
          rows
            .slice(Math.max(0, index - 2), index)
            .some(({ tail }) => isPrice(tail))),
      whole:
        row.kind !== 'item' ||
        row.tail.digits.length >
          median(near.map(({ tail }) => tail.digits.length)) - 3,
      thousands: row.kind !== 'item' || row.tail.digits.endsWith('00'),
    };
    const quantity = quantityIn(row, likeliest({ amounts }));
    return {
      ...row,
      ...quantity,
      count: quantity.count ?? row.lead?.count ?? null,
      amounts,
      regular: inColumn && (isPrice(row.tail) || asMoney[notation]),
      slight:
        (!quantity.proven && !(isPrice(row.tail) && hasWords(row.label))) ||
        (row.name[0]?.from ?? 0) > (above?.name[0]?.from ?? Infinity) + 0.6,
      precision:
        notation !== 'decimals' && row.tail.form !== 'decimal' ? 100 : 1,
    };
  });
  return agreeOnVoids(inContext(mergeVatRelief(priced), all));
}
