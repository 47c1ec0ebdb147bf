import { sum } from '../../money';
import { chanceOf, likeliest } from './amounts';
import { isOneOf, standsAmongLines } from './kinds';
import { isSum, type PricedRow } from './parseRows';
import { tillWordsIn } from './tillWords';

/** What some rows come to if each is as it looks. */
export const printedSumOf = (rows: PricedRow[]) =>
  sum(
    rows.map(
      (row) => likeliest(row) * (row.tail.negative ? -1 : Number(row.regular)),
    ),
  );

export const isDish = (row: PricedRow) =>
  row.kind === 'item' && row.regular && !row.recap && !row.tail.negative;

const MOST_CATEGORIES = 6;

/**
 * Marks the sums of a seat, a course or the whole table, and rows such as
 * "Kitchen" and "Wine" that split one. Whatever a subtotal adds up is a dish.
 */
export function markRecaps(rows: PricedRow[]): PricedRow[] {
  const [recaps, summed] = [new Set<PricedRow>(), new Set<PricedRow>()];
  const sections: PricedRow[] = [];
  let group: PricedRow[] = [];
  for (const row of rows) {
    const sums = (some: PricedRow[]) =>
      printedSumOf(some) > 0 && chanceOf(row, printedSumOf(some)) > 0.1;
    const unlikeDish =
      row.kind !== 'item' ||
      (!row.count && (group.length > 1 || !!group[0]?.count));
    const isCharge =
      isOneOf(row, 'subtotal', 'total', 'net', 'tax', 'service') &&
      tillWordsIn(row.label).mostly;
    if (
      unlikeDish &&
      !row.tail.negative &&
      (sums(group) || sums(group.filter(standsAmongLines)))
    ) {
      if (isOneOf(row, 'subtotal', 'net') && sums(group))
        group.forEach((each) => summed.add(each));
      if (
        isOneOf(row, 'subtotal', 'total') &&
        group.some((each) => isDish(each) && (each.count || summed.has(each)))
      ) {
        sections.push(row);
        group.filter(isDish).forEach((each) => summed.add(each));
      }
      recaps.add(row);
      group = [];
    } else if (!isCharge) group.push(row);
    else if (group.length === 0 && recaps.size > 0) recaps.add(row);
  }

  const end = rows.findIndex((row) => !standsAmongLines(row));
  for (let start = Math.max(1, end - MOST_CATEGORIES); start < end; start++) {
    const categories = rows.slice(start, end);
    if (printedSumOf(categories) === printedSumOf(rows.slice(0, start)))
      for (const row of categories)
        if (!row.count && !summed.has(row)) recaps.add(row);
  }
  // On a bill in sections, a section's own sums say nothing about the whole.
  const lastSection = sections.length > 1 ? sections.at(-1)!.index : -1;
  return rows.map((row) => ({
    ...row,
    kind:
      row.index <= lastSection && recaps.has(row) && isSum(row)
        ? 'aside'
        : row.kind,
    recap: recaps.has(row),
    amongDishes: summed.has(row) && row.regular,
  }));
}

/** Where the till starts to sum up the whole table. */
export function firstSumIn(rows: PricedRow[]): number {
  const dish = Math.max(
    rows.findIndex(isDish),
    rows.findLastIndex((row) => row.amongDishes),
  );
  const found = rows.findIndex(
    (row, index) =>
      index > dish &&
      isOneOf(row, 'subtotal', 'total', 'net', 'tax') &&
      (row.recap || (!row.proven && tillWordsIn(row.label).mostly)),
  );
  return found < 0 ? rows.length : found;
}
