import { similarity } from '../print';
import { bestBy, median, quantile } from '../ranking';
import type { ReceiptLine } from '../reading';
import { chanceOf, isPrice } from './amounts';
import {
  cellsOf,
  COLUMN_GAP,
  columnOf,
  hasWords,
  isMeasure,
  quantityIn,
  textOf,
  tidyLabel,
  wordsOf,
  type Cells,
} from './cells';
import { columnTestFor, countsOf, leadColumnOf, type Counted } from './columns';
import { isOneOf } from './kinds';
import type { ParsedRow } from './parseRows';
import type { Choice } from './roles';
import { tillWordsIn } from './tillWords';
import { WEIGHTS } from './weights';
import {
  FLUSH,
  joinParts,
  NARROW,
  wrappingsOf,
  type Name,
  type Part,
} from './wrapping';

/** A row in the table of lines, parted by the table's columns. */
type TableRow = Part & Cells & { row: ParsedRow };

/** A line's priced row, and the rows up to the lines above and below it. */
type Slot = {
  amount: number;
  priced: TableRow;
  above: TableRow[];
  below: TableRow[];
};

export type ParsedLine = ReceiptLine & {
  rows: ParsedRow[];
  /** A closer look at the photo might settle it. */
  unclear: boolean;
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
const uncounted = ({ row, lead, name, figures }: TableRow) =>
  tableRow(row, { lead: null, name: lead ? [lead, ...name] : name, figures });

/** The same for measuring it, with what the number is left open. */
const unnumbered = (row: TableRow) => ({
  ...uncounted(row),
  lead: row.lead,
  name: row.name,
});

/** The part of a name that holds the line's count, if any does. */
const openingOf = (parts: TableRow[]) =>
  parts.findLast(
    ({ margin, start }) => margin < start && margin <= parts[0]!.margin,
  ) ?? parts[0];

const isWording = ({ text, row }: TableRow) =>
  /[a-z]/i.test(text) &&
  row.clarity > LEAST_CLARITY &&
  !isPrice(row.tail) &&
  !(
    isOneOf(row, 'heading', 'detail', 'subtotal', 'total') &&
    (row.kind === 'heading' || /[:#\d]/.test(text) || tillWordsIn(text).exactly)
  );

const isFiguresOnly = ({ text, figures }: TableRow) =>
  !hasWords(text) && figures.length > 0;

/** The wording next to a line, nearest first, as far as it runs unbroken. */
function wordingIn(rows: TableRow[]): TableRow[] {
  const rest = rows.filter((row) => !isFiguresOnly(row));
  const end = rest.findIndex((row) => !isWording(row));
  return end < 0 ? rest : rest.slice(0, end);
}

const wordingAbove = ({ above }: Slot) =>
  wordingIn([...above].reverse()).reverse();

function slotsOf(chosen: Choice[], rows: ParsedRow[]): Slot[] {
  const inColumn = columnTestFor(chosen.map(({ row }) => row));
  const indexes = chosen.map(({ row }) => row.index);
  const bounds = [
    indexes[0]! - MOST_PARTS - 1,
    ...indexes,
    indexes.at(-1)! + MOST_PARTS + 1,
  ];
  const gaps = bounds
    .slice(1)
    .map((end, at) =>
      rows
        .slice(Math.max(0, bounds[at]! + 1), end)
        .map((row) => tableRow(row, cellsOf(wordsOf(row)))),
    );
  const slots = chosen.map(({ row, amount }, at) => ({
    amount: Math.abs(amount),
    priced: tableRow(row, cellsOf(wordsOf(row, row.tail.start), inColumn(row))),
    above: gaps[at]!,
    below: gaps[at + 1]!,
  }));

  // Where each priced row is indented under a name, its one word is a unit: "4 TALL X @150.00".
  const hasUnitForName = (slot: Slot) => {
    const { lead, name, figures, margin } = slot.priced;
    return (
      !!lead &&
      name.length === 1 &&
      figures.length > 0 &&
      wordingAbove(slot).some((row) => row.margin < margin - FLUSH)
    );
  };
  const hasCodeForName = ({ priced: { name }, above, below }: Slot) =>
    name.length === 1 &&
    /\d{3}/.test(name[0]!.text) &&
    [...above, ...below].some(isWording);
  const twoRows = slots.filter(
    (slot) =>
      !hasWords(slot.priced.text) ||
      hasUnitForName(slot) ||
      hasCodeForName(slot),
  );
  if (twoRows.length < 0.8 * slots.length) return slots;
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
function unitRowsOf(slots: Slot[]): (TableRow | undefined)[] {
  const explaining = (rows: TableRow[], { amount }: Slot) =>
    rows.find((row) => {
      const { proven, unitPrice } = quantityIn(wordsOf(row.row), amount);
      return (
        row.name.length <= 1 &&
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

/** What position alone says of each name, before asking how this till wraps. */
function namesOf(slots: Slot[]): Name<TableRow>[] {
  const opening = (slot: Slot) =>
    slot.priced.lead
      ? slot.priced
      : (wordingAbove(slot).findLast(({ lead }) => lead) ?? slot.priced);
  const leads = leadColumnOf(
    slots.map((slot) => ({
      ...opening(slot),
      figures: slot.priced.figures,
      amount: slot.amount,
    })),
  );
  const numbered = leads === 'counts' || leads === 'serials';
  const margin = median(
    slots.map(opening).flatMap(({ lead }) => lead?.to ?? []),
  );
  const opensLine = ({ lead }: TableRow) =>
    numbered && !!lead && lead.from < margin;
  const asPart = new Map(
    slots
      .flatMap(({ above, below }) => [...above, ...below])
      .map((row) => [
        row,
        opensLine(row) || (numbered && !isMeasure(row.name[0]))
          ? row
          : unnumbered(row),
      ]),
  );
  const parts = (rows: TableRow[]) => rows.map((row) => asPart.get(row)!);

  const nameless = slots.filter(({ priced }) => !hasWords(priced.text));
  const isName = ({ row }: TableRow) => row.kind !== 'section';
  const namesFollow =
    nameless.length > slots.length / 2 &&
    nameless.filter(({ below }) => wordingIn(below).some(isName)).length >
      nameless.filter(
        (slot) => !slot.priced.apart && wordingAbove(slot).some(isName),
      ).length;

  const longest = Math.max(
    ...slots.map(opening).map(({ text }) => text.length),
  );
  const nameColumn = quantile(
    slots
      .map(opening)
      .flatMap((row) => (row.text ? (numbered ? row.start : row.margin) : [])),
    0.4,
  );
  const isIndented = (row: TableRow) =>
    !opensLine(row) && row.start > nameColumn + 1.5;

  const names = slots.map((slot) => {
    const { priced } = slot;
    const [above, below] = [
      parts(wordingAbove(slot)),
      parts(wordingIn(slot.below)),
    ];
    const opened =
      priced.lead && opensLine(priced) ? -1 : above.findLastIndex(opensLine);
    if (hasWords(priced.text)) {
      const [first, second = priced] = opened < 0 ? [] : above.slice(opened);
      const isPart = !!first && priced.start > first.start + FLUSH;
      const isFull =
        !!first &&
        first.text.length + second.name[0]!.text.length + 3 >
          Math.max(longest, isPart ? NARROW : 0);
      if (isFull || (isPart && second === priced))
        return {
          above: [],
          own: [...above.slice(opened), uncounted(priced)],
          below,
        };
      // A set meal may carry its price on the last of its indented parts.
      if (isPart) return { above: [], own: [first], below: [] };
      // An add-on stands among notes, and no name starts on an indented row.
      const own = numbered ? priced : unnumbered(priced);
      return {
        above: above.every(isIndented) ? [] : above,
        own: [own],
        below: isIndented(own) ? [] : below,
      };
    }
    if (namesFollow || above.length === 0)
      return {
        above: [],
        own: below.slice(0, Number(namesFollow)),
        below: below.slice(1),
      };
    const flush = Math.min(...above.map((row) => row.margin)) + FLUSH;
    const at =
      opened < 0
        ? above.findLastIndex((row) => row.margin < flush || row.apart)
        : opened;
    return {
      above: above.slice(0, at),
      own: [above[at]!],
      below: above.slice(at + 1),
    };
  });
  const owned = new Set(names.flatMap(({ own }) => own));
  const upToOwned = (rows: TableRow[]) =>
    rows.slice(
      0,
      [...rows, null].findIndex((row) => !row || owned.has(row)),
    );
  return names.map(({ above, own, below }) => ({
    above: upToOwned([...above].reverse()).reverse(),
    own,
    below: upToOwned(below),
  }));
}

/**
 * The lines, each with its whole name and its quantity. Arithmetic has chosen
 * their priced rows, and if `proven` it vouches for their amounts.
 */
export function linesOf(
  chosen: Choice[],
  rows: ParsedRow[],
  { proven, inPesos }: { proven: boolean; inPesos: boolean },
): ParsedLine[] {
  if (chosen.length === 0) return [];
  const slots = slotsOf(chosen, rows);
  const unitRows = unitRowsOf(slots);
  const isFree = (row: TableRow) => !unitRows.includes(row);
  const names = namesOf(
    slots.map((slot) => ({
      ...slot,
      above: slot.above.filter(isFree),
      below: slot.below.filter(isFree),
    })),
  );

  const edge = Math.min(
    ...slots.map(({ priced: { name, figures, row } }) =>
      name[0] && figures[0] && figures[0].gap >= COLUMN_GAP
        ? figures[0].from
        : columnOf(row, row.tail!.start),
    ),
  );
  // Above the first line, only what a rule or the headings part from the header is in the table.
  const [{ above }] = names as [Name<TableRow>];
  const top = above.findLastIndex(
    ({ apart, row }) =>
      (apart && row.index > 0) || rows[row.index - 1]?.kind === 'heading',
  );
  const sections = names
    .flatMap((name) => name.above)
    .filter(({ row }) => row.kind === 'section');
  const [wrapped = [], ...rivals] = wrappingsOf(names, edge, [
    ...above.slice(0, top < 0 ? undefined : top),
    ...sections,
  ]);

  const gathered = slots.map(({ amount, priced }, at): Counted => {
    const parts = wrapped[at]!;
    const first = openingOf(parts);
    const others = parts.filter(({ row }) => row !== priced.row);
    return {
      amount,
      lead: first?.lead ?? null,
      name: first?.name ?? [],
      figures: [
        ...(unitRows[at] ? wordsOf(unitRows[at].row) : []),
        ...others.flatMap(({ figures }) => figures),
        ...priced.figures,
      ],
    };
  });
  const counts = countsOf(gathered, inPesos);
  // "2 PC Sisig", "1 BTL Wine": a unit after every count is a column.
  const unitsLead =
    slots.length > 1 &&
    gathered.every(
      ({ lead, name }) => lead && isMeasure(name[0]) && name.length > 1,
    );

  return chosen.map(({ row, amount }, at) => {
    const { qty, leadIsName, sure, missing } = counts[at]!;
    const labelOf = (parts: TableRow[]) =>
      tidyLabel(
        joinParts(
          parts.map((part) =>
            part === openingOf(parts) && !leadIsName
              ? textOf(part.name.slice(Number(unitsLead)))
              : uncounted(part).text,
          ),
        ),
      );
    const parts = wrapped[at]!;
    const label = labelOf(parts);
    const unclear =
      !!missing ||
      !hasWords(label) ||
      parts.some((part) => part.row.clarity < WEIGHTS.confidence.legible) ||
      // A void cancels its line whatever the two say, so the sums cannot vouch for it.
      ((!proven || amount < 0) &&
        (!row.regular || chanceOf(row, Math.abs(amount)) < 0.9));
    return {
      label: label || 'Unreadable item',
      qty,
      total: amount,
      doubtful:
        unclear ||
        !sure ||
        rivals.some(
          (rival) =>
            similarity(labelOf(rival[at]!), label) <
            WEIGHTS.confidence.sameName,
        ),
      unclear,
      rows: [
        row,
        ...parts.map((part) => part.row),
        ...(unitRows[at] ? [unitRows[at].row] : []),
      ],
    };
  });
}
