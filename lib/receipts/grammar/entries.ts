import type { Print } from '../print';
import { median } from '../ranking';
import { similarity } from '../similarity';
import { amountsOf, type Tail } from './amounts';
import type { Entry } from './entry';
import {
  fieldsOf,
  hasDecimals,
  hasWords,
  splitSums,
  type Fields,
} from './fields';
import { readIdioms } from './idioms';
import { joinRows } from './joinRows';
import { isPersonal, type Kind } from './kinds';

type Priced = Fields & { tail: Tail };

const MOST_ROWS = 800;
const COLUMN_PLAY = 5;
const SUMS: Kind[] = ['subtotal', 'total', 'payment', 'change'];

/** "18% 7.20": a suggested tip under the total, and a charge above it. */
const BARE_PERCENTAGE = /^[^\w-]*\d\d(\.\d+)? ?%[^a-z-]*(tip|total|$)/i;

function kindInContext(row: Priced, earlier: Priced[], next?: Priced): Kind {
  const { kind, label, tail } = row;
  if (next?.kind === 'total' && similarity(label, 'tax') > 0.6) return 'tax';
  if (BARE_PERCENTAGE.test(row.print.text))
    return earlier.some((each) => each.kind === 'total') ? 'aside' : 'fee';
  // "SC" is a senior citizen as often as a service charge.
  if (
    kind === 'service' &&
    isPersonal(label) &&
    (tail.negative || /20 ?%/.test(label))
  )
    return 'discount';
  // With no rate, between two plain totals, it is the blank that a guest fills in by hand.
  if (
    /gratuity$/i.test(label) &&
    !/\d|auto/i.test(label) &&
    earlier.at(-1)?.kind === 'total' &&
    !/due|bal/i.test(next?.label ?? '')
  )
    return 'tip';
  if (!tail.negative) return kind;
  if (kind === 'tax' && isPersonal(label)) return 'vatRelief';
  if (!['item', 'section', 'aside'].includes(kind)) return kind;
  return earlier.some((each) => similarity(each.label, label) >= 0.65)
    ? 'void'
    : 'discount';
}

/** The rows with amounts, from the column headings to any table of suggested tips. */
function pricedRowsOf(rows: Fields[]): Priced[] {
  const firstPrice = rows.findIndex(
    (row) => row.kind === 'item' && hasDecimals(row),
  );
  const heading = rows.findIndex(
    (row, index) =>
      row.kind === 'heading' && (firstPrice < 0 || index < firstPrice),
  );
  const firstTotal = rows.findIndex(
    (row, index) => row.kind === 'total' && row.tail && index > firstPrice,
  );
  const tipGuide = rows.findIndex(
    (row, index) =>
      firstTotal >= 0 &&
      index > firstTotal &&
      row.kind === 'aside' &&
      /tip|grat/i.test(row.label),
  );
  return rows
    .slice(heading + 1, tipGuide < 0 ? undefined : tipGuide)
    .filter((row): row is Priced => !!row.tail)
    .filter(
      (row) => hasDecimals(row) || !['detail', 'heading'].includes(row.kind),
    );
}

/** How this till prints amounts, which says what a figure with no decimal point means. */
function habitsOf(priced: Priced[]) {
  const decimals = priced.filter(hasDecimals);
  const isSum = (row: Priced) => SUMS.includes(row.kind);
  const largest = Math.max(...decimals.map(({ tail }) => Number(tail.digits)));
  const wholeSums =
    decimals.filter(isSum).length < priced.filter(isSum).length / 3;
  const wholeItems =
    decimals.filter((row) => row.kind === 'item').length <= (wholeSums ? 1 : 0);
  return {
    isInWholeUnits: ({ kind, tail }: Priced) =>
      kind === 'item'
        ? wholeItems && (wholeSums || Number(tail.digits) * 100 <= largest)
        : wholeSums,
    mayHaveLostItsPoint: ({ tail }: Priced) =>
      Number(tail.digits) >= 100 && Number(tail.digits) <= largest,
  };
}

/** The rows that carry an amount, each with its whole label. */
export function entriesOf(prints: Print[]): Entry[] {
  const priced = pricedRowsOf(
    joinRows(prints.slice(0, MOST_ROWS).flatMap(splitSums).map(fieldsOf)),
  );
  const { isInWholeUnits, mayHaveLostItsPoint } = habitsOf(priced);

  const entries = priced.map((row, index): Entry => {
    const above = priced[index - 1];
    const wholeUnits = isInWholeUnits(row);
    const near = priced
      .slice(Math.max(0, index - 3), index + 4)
      .filter((other) => wholeUnits || hasDecimals(other));
    const inColumn =
      row.tail.end >= median(near.map(({ tail }) => tail.end)) - COLUMN_PLAY;
    const lostItsPoint =
      mayHaveLostItsPoint(row) &&
      (hasWords(row.label) || (!!above && hasDecimals(above)));
    return {
      label: row.label,
      qty: row.qty,
      unit: row.unit,
      kind: kindInContext(row, priced.slice(0, index), priced[index + 1]),
      amounts: amountsOf(row.print, wholeUnits),
      negative: row.tail.negative,
      clarity: row.print.clarity,
      regular: inColumn && (hasDecimals(row) || wholeUnits || lostItsPoint),
      slight:
        !hasDecimals(row) ||
        !hasWords(row.label) ||
        row.labelStart > (above?.labelStart ?? Infinity),
      precision: wholeUnits && row.tail.form === 'bare' ? 100 : 1,
    };
  });
  return readIdioms(entries);
}
