import type { Centavos } from '../../money';
import { median } from '../ranking';
import {
  COLUMN_GAP,
  isFigure,
  isMeasure,
  quantityIn,
  wordsOf,
  type Cells,
  type PlacedWord,
} from './cells';
import type { PricedRow } from './parseRows';
import { amountEndOf } from './pricedRows';

/** In columns of the paper. */
const TOLERANCE = 1.3;
/** A unit such as "PC" or "BILAO", or a currency. */
const LONGEST_CODE = 7;

/** A unit price that would make more units than this is some other figure. */
const MOST_IMPLIED = 50;

const near = (a: number, b: number) => Math.abs(a - b) < TOLERANCE;

/**
 * Finds the columns between the names and the amounts, from the lines that
 * leave a gap before them. A long name may run right up to one.
 */
export function columnTestFor(lines: PricedRow[]) {
  // Measured from the amount, which leans with the paper as they do.
  const placeOf = (word: PlacedWord, row: PricedRow) => ({
    from: word.from - amountEndOf(row),
    to: word.to - amountEndOf(row),
    figure: isFigure(word),
  });
  type Place = ReturnType<typeof placeOf>;
  const agree = (a: Place, b: Place) =>
    a.figure === b.figure && (near(a.from, b.from) || near(a.to, b.to));
  const isCell = (word: PlacedWord) =>
    isFigure(word) || word.text.length <= LONGEST_CODE;

  const named = lines.filter(({ name }) => name.length > 0);
  const apart = named.flatMap((row) => {
    const first =
      row.name.find((word) => !/\d/.test(word.text) && !isMeasure(word)) ??
      row.name[0]!;
    const words = wordsOf(row, row.tail.start).filter(
      ({ at }) => at > first.at,
    );
    return words
      .slice(words.findLastIndex((word) => !isCell(word)) + 1)
      .filter(({ gap }) => gap >= COLUMN_GAP)
      .map((word) => placeOf(word, row));
  });
  const columns = apart.filter(
    (place) =>
      apart.filter((other) => agree(place, other)).length >=
      Math.max(place.figure ? 1 : 2, 0.3 * named.length),
  );
  // "Wings (6)" is a name, unless every line ends so, and some in "(1)".
  const isBracketed = ({ text }: PlacedWord) => /^\(\d+\)$/.test(text);
  const bracketsCount =
    named.some(({ name }) => name.at(-1)!.text === '(1)') &&
    named.every(({ name }) => isBracketed(name.at(-1)!));
  return (row: PricedRow) => (word: PlacedWord) =>
    (bracketsCount && isBracketed(word)) ||
    (isCell(word) &&
      columns.some((column) => agree(column, placeOf(word, row))));
}

/** One line's cells, gathered from all its rows. */
export type LineCells = Cells & { amount: Centavos };

export type LineCount = {
  qty: number;
  /** The number in front is no count and no serial number. */
  leadIsName: boolean;
  sure: boolean;
  /** Where the till prints a count, none was read. */
  missing?: boolean;
};

/** What the numbers in front of the names are on this receipt. */
export function leadColumnOf(lines: LineCells[]) {
  const leading = lines.filter(({ lead }) => lead);
  const counts = new Map(
    lines.map((line) => [line, quantityIn(line, line.amount).count]),
  );
  const contradicted = leading.filter(
    (line) => (counts.get(line) ?? line.lead!.count) !== line.lead!.count,
  );
  const countedElsewhere = lines.filter(
    (line) => counts.get(line) && !line.lead,
  );
  const hasOnes = leading.some(
    ({ lead, name }) => lead!.count === 1 && !isMeasure(name[0]),
  );
  const isColumn = leading.length > lines.length / 2;

  if (
    isColumn &&
    contradicted.length > 0 &&
    leading.every(
      ({ lead }, at) =>
        lead!.count > (leading[at - 1]?.lead!.count ?? 0) &&
        lead!.count <= lines.length + 2,
    )
  )
    return 'serials';
  if (
    contradicted.length > leading.length / 3 ||
    countedElsewhere.length > leading.length
  )
    return 'names';
  if (isColumn || hasOnes) return 'counts';
  return countedElsewhere.length > 0 ? 'names' : 'unknown';
}

/** Each line's quantity, by the columns of the whole receipt and by arithmetic. */
export function countsOf(lines: LineCells[], inPesos: boolean): LineCount[] {
  const leads = leadColumnOf(lines);
  const leading = lines.flatMap(({ lead }) => lead ?? []);
  const nameColumn = median(
    lines.flatMap(({ lead, name }) => (lead && name[0]?.from) ?? []),
  );
  const [from, to] = [
    median(leading.map((lead) => lead.from)),
    median(leading.map((lead) => lead.to)),
  ];
  const quantities = lines.map((line) => quantityIn(line, line.amount));
  const countsFollow =
    quantities.filter(({ count }) => count).length > lines.length / 2 &&
    quantities.some(({ count }) => count === 1);
  // Where every amount is whole, a count that leaves odd centavos was misread.
  const coin = lines.every(({ amount }) => amount % 1_00 === 0) ? 25 : 1;

  return lines.map(({ lead, name, amount }, at): LineCount => {
    const { count, unitPrice, proven } = quantities[at]!;
    const divides = (qty: number) => amount % (qty * coin) === 0;
    const units = amount / (unitPrice ?? NaN);
    const leadIsName = (qty: number) =>
      !!lead &&
      leads !== 'serials' &&
      (leads === 'names' || (leads === 'unknown' && lead.count !== qty));

    if (proven)
      return { qty: count!, leadIsName: leadIsName(count!), sure: true };
    if (Number.isInteger(units) && units <= MOST_IMPLIED) {
      const printed = count ?? (leads === 'counts' ? lead?.count : null);
      // "2 @" is often read as one number, such as 28.
      const sure =
        units === 1 || !printed || String(printed).startsWith(String(units));
      return { qty: units, leadIsName: leadIsName(units), sure };
    }
    if (count && !(lead && leads === 'counts'))
      return {
        qty: count,
        leadIsName: leadIsName(count),
        sure: divides(count),
      };

    if (!lead || leads === 'serials' || leads === 'names') {
      const isAddOn =
        leads === 'counts' && (name[0]?.from ?? 0) > nameColumn + 0.8;
      const missing = (countsFollow || leads === 'counts') && !isAddOn;
      return { qty: 1, leadIsName: leadIsName(1), sure: !missing, missing };
    }
    const asCount = { qty: lead.count, leadIsName: false };
    const asName = { qty: 1, leadIsName: true };
    if (leads === 'counts') {
      if (lead.count === 1 || near(lead.from, from) || near(lead.to, to))
        return { ...asCount, sure: divides(lead.count) };
      return {
        ...(divides(lead.count) && !near(lead.from, nameColumn)
          ? asCount
          : asName),
        sure: false,
      };
    }
    if (isMeasure(name[0]) || !divides(lead.count))
      return { ...asName, sure: true };
    // Tills in the US print a count only above one. Here, "4 Cheese Pizza" among uncounted lines is likelier a name.
    if (!inPesos) return { ...asCount, sure: true };
    return { ...(leading.length > 2 ? asCount : asName), sure: false };
  });
}
