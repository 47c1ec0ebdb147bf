import type { Print } from '../print';
import { median } from '../ranking';
import { similarity } from '../similarity';
import { amountsOf, type Tail } from './amounts';
import type { Entry } from './entry';
import { fieldsOf, hasWords, splitSums, type Fields } from './fields';
import { readIdioms } from './idioms';
import { joinRows } from './joinRows';
import { isPersonal, type Kind } from './kinds';

type Priced = Fields & { tail: Tail };

const MOST_ROWS = 800;
const SUMS: Kind[] = ['subtotal', 'total', 'payment', 'change'];

function kindInContext(row: Priced, earlier: Priced[], next?: Priced): Kind {
  if (next?.kind === 'total' && similarity(row.label, 'tax') > 0.6)
    return 'tax';
  if (
    /^\W*\d\d(\.\d+)? ?%[^a-z]*(tip|total|$)/i.test(row.print.text) &&
    !/-/.test(row.print.text)
  )
    return earlier.some(({ kind }) => kind === 'total') ? 'aside' : 'fee';
  if (
    row.kind === 'service' &&
    isPersonal(row.label) &&
    (row.tail.negative || /20 ?%/.test(row.label))
  )
    return 'discount';
  if (row.kind === 'tax' && row.tail.negative && isPersonal(row.label))
    return 'vatRelief';
  if (!row.tail.negative || !['item', 'section', 'aside'].includes(row.kind))
    return row.kind;
  const undoes = earlier.some(
    ({ label }) => similarity(label, row.label) >= 0.65,
  );
  return undoes ? 'void' : 'discount';
}

/** The rows that carry an amount, each with its whole label. */
export function entriesOf(prints: Print[]): Entry[] {
  const rows = joinRows(
    prints.slice(0, MOST_ROWS).flatMap(splitSums).map(fieldsOf),
  );
  const firstPrice = rows.findIndex(
    (row) => row.kind === 'item' && row.tail?.form === 'decimal',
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
  const priced = rows
    .slice(heading + 1, tipGuide < 0 ? undefined : tipGuide)
    .filter(
      (row): row is Priced =>
        !!row.tail &&
        (row.tail.form === 'decimal' ||
          !['detail', 'heading'].includes(row.kind)),
    );

  const decimals = priced.filter((row) => row.tail.form === 'decimal');
  const isSum = (row: Priced) => SUMS.includes(row.kind);
  const most = Math.max(...decimals.map(({ tail }) => Number(tail.digits)));
  const wholeSums =
    decimals.filter(isSum).length < priced.filter(isSum).length / 3;
  const wholeItems =
    decimals.filter((row) => row.kind === 'item').length <= (wholeSums ? 1 : 0);

  const entries = priced.map((row, index): Entry => {
    const figure = Number(row.tail.digits);
    const wholeUnits = wholeSums
      ? row.kind !== 'item' || wholeItems
      : wholeItems && row.kind === 'item' && figure * 100 <= most;
    const near = priced
      .slice(Math.max(0, index - 3), index + 4)
      .filter((other) => wholeUnits || other.tail.form === 'decimal');
    const inColumn =
      row.tail.end >= median(near.map(({ tail }) => tail.end)) - 5;
    const lostItsPoint =
      figure >= 100 &&
      figure <= most &&
      (hasWords(row.label) || priced[index - 1]?.tail.form === 'decimal');
    return {
      label: row.label,
      qty: row.qty,
      unit: row.unit,
      kind: kindInContext(row, priced.slice(0, index), priced[index + 1]),
      amounts: amountsOf(row.print, wholeUnits),
      negative: row.tail.negative,
      clarity: row.print.clarity,
      regular:
        inColumn && (row.tail.form === 'decimal' || wholeUnits || lostItsPoint),
      slight:
        row.tail.form !== 'decimal' ||
        !hasWords(row.label) ||
        row.labelStart > (priced[index - 1]?.labelStart ?? Infinity),
      precision: wholeUnits && row.tail.form === 'bare' ? 100 : 1,
    };
  });
  return readIdioms(entries);
}
