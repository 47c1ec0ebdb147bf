import type { Centavos } from '../../money';
import { bestBy } from '../ranking';
import { isPrice } from './amounts';
import {
  cellsOf,
  COLUMN_GAP,
  columnOf,
  hasWords,
  quantityIn,
  textOf,
  wordsOf,
  type Cells,
} from './cells';
import { columnTestFor } from './columns';
import { isOneOf } from './kinds';
import type { ParsedRow } from './parseRows';
import type { RoleChoice } from './roles';
import { tillWordsIn } from './tillWords';
import { FLUSH, type NamePart } from './wrapping';

/** A row in the table of lines, parted by the table's columns. */
export type TableRow = NamePart &
  Cells & { row: ParsedRow; hasAmount?: boolean };

/** A line's priced row, and the rows up to the lines above and below it. */
export type LineRows = {
  amount: Centavos;
  priced: TableRow;
  above: TableRow[];
  below: TableRow[];
};

/** How far a name may run beyond the first and last prices. */
const MOST_PARTS = 3;
/** Below this, a row is specks or another script. */
const LEAST_CLARITY = 0.6;

function tableRow(row: ParsedRow, cells: Cells): TableRow {
  const { lead, name, figures } = cells;
  const start = name[0]?.from ?? 0;
  return {
    ...cells,
    row,
    text: textOf(name),
    margin: lead?.from ?? start,
    start,
    end: name.at(-1)?.to ?? 0,
    apart: row.apart,
    counted: !!lead || figures.length > 0,
  };
}

/** The row with the number in front of it taken as part of its name. */
export const uncounted = ({ row, lead, name, figures }: TableRow) =>
  tableRow(row, { lead: null, name: lead ? [lead, ...name] : name, figures });

const isWording = ({ text, row, hasAmount }: TableRow) =>
  /[a-z]/i.test(text) &&
  row.clarity > LEAST_CLARITY &&
  !hasAmount &&
  !(
    isOneOf(row, 'heading', 'detail', 'subtotal', 'total') &&
    (row.kind === 'heading' ||
      /[:#\d]/.test(row.text) ||
      (row.kind !== 'detail' && tillWordsIn(text).exactly))
  );

const isFiguresOnly = ({ text, figures }: TableRow) =>
  !hasWords(text) && figures.length > 0;

/** The wording next to a line, nearest first, as far as it runs unbroken. */
export function wordingIn(rows: TableRow[]): TableRow[] {
  const rest = rows.filter((row) => !isFiguresOnly(row));
  const end = rest.findIndex((row) => !isWording(row));
  return end < 0 ? rest : rest.slice(0, end);
}

export const wordingAbove = ({ above }: LineRows) =>
  wordingIn([...above].reverse()).reverse();

export function slotsOf(chosen: RoleChoice[], rows: ParsedRow[]): LineRows[] {
  const inColumn = columnTestFor(chosen.map(({ row }) => row));
  const indexes = chosen.map(({ row }) => row.index);
  const bounds = [
    indexes[0]! - MOST_PARTS - 1,
    ...indexes,
    indexes.at(-1)! + MOST_PARTS + 1,
  ];
  // A figure that ends a name, as in "Beer 0.33", stops short of the amounts.
  const amountsStart = Math.min(
    ...chosen.map(({ row }) => columnOf(row, row.tail.start)),
  );
  const hasAmount = (row: ParsedRow) =>
    isPrice(row.tail) &&
    (row.kind !== 'item' || columnOf(row, row.tail!.end) > amountsStart);
  const gaps = bounds.slice(1).map((end, at) =>
    rows.slice(Math.max(0, bounds[at]! + 1), end).map((row) => ({
      ...tableRow(row, cellsOf(wordsOf(row))),
      hasAmount: hasAmount(row),
    })),
  );
  const slots = chosen.map(({ row, amount }, at) => ({
    amount: Math.abs(amount),
    priced: tableRow(row, cellsOf(wordsOf(row, row.tail.start), inColumn(row))),
    above: gaps[at]!,
    below: gaps[at + 1]!,
  }));

  // Where each priced row is indented under a name, its one word is a unit: "4 TALL X @150.00".
  const hasUnitForName = (slot: LineRows) => {
    const { lead, name, figures, margin } = slot.priced;
    return (
      !!lead &&
      name.length === 1 &&
      figures.length > 0 &&
      wordingAbove(slot).some((row) => row.margin < margin - FLUSH)
    );
  };
  const hasCodeForName = ({ priced: { name }, above, below }: LineRows) =>
    name.length === 1 &&
    /\d{3}|^[A-Z]{1,2}\d\d$/.test(name[0]!.text) &&
    [...above, ...below].some(isWording);
  const twoRows = slots.filter(
    (slot) =>
      !hasWords(slot.priced.text) ||
      hasUnitForName(slot) ||
      hasCodeForName(slot),
  );
  if (twoRows.length < 0.6 * slots.length) return slots;
  return slots.map((slot) => {
    const { row, lead, figures } = slot.priced;
    return hasUnitForName(slot) || hasCodeForName(slot)
      ? {
          ...slot,
          priced: tableRow(row, {
            lead: null,
            name: [],
            figures: lead ? [lead, ...figures] : figures,
          }),
        }
      : slot;
  });
}

/** Gives each row such as "4 @ 150.00" to the line above or below whose amount it explains. */
export function unitRowsOf(slots: LineRows[]): (TableRow | undefined)[] {
  const explaining = (rows: TableRow[], { amount }: LineRows) =>
    rows.find((row) => {
      const { proven, unitPrice } = quantityIn(
        { lead: null, figures: wordsOf(row.row) },
        amount,
      );
      return (
        (!hasWords(row.text) || (!!row.lead && row.name.length === 1)) &&
        (proven ||
          (!hasWords(row.text) &&
            !!unitPrice &&
            unitPrice > amount / 100 &&
            amount % unitPrice === 0 &&
            /\d[.,]\d|@/.test(row.row.text)))
      );
    });
  return bestBy(
    (['below', 'above'] as const).map((side) =>
      slots.map((slot) => explaining(slot[side], slot)),
    ),
    (found) => found.filter(Boolean).length,
  )!;
}

/** The column at which the names must stop. */
export const figuresEdgeOf = (slots: LineRows[]) =>
  Math.min(
    ...slots.map(({ priced: { name, figures, row } }) =>
      name[0] && figures[0] && figures[0].gap >= COLUMN_GAP
        ? figures[0].from
        : columnOf(row, row.tail!.start),
    ),
  );
