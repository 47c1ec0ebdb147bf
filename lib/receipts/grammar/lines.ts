import { similarity } from '../ocrText';
import type { ReceiptLine } from '../reading';
import { chanceOf } from './amounts';
import { hasWords, isMeasure, textOf, tidyLabel, wordsOf } from './cells';
import { countsOf, type LineCells } from './columns';
import { nameRowsOf } from './names';
import type { ParsedRow } from './parseRows';
import type { RoleChoice } from './roles';
import { slotsOf, uncounted, unitRowsOf, type TableRow } from './table';
import { WEIGHTS } from './weights';
import { joinParts } from './wrapping';

type ParsedLine = ReceiptLine & {
  rows: ParsedRow[];
  /** A closer look at the photo might settle it. */
  unclear: boolean;
};

/** The part of a name that holds the line's count, if any does. */
const openingOf = (parts: TableRow[]) =>
  parts.findLast(
    ({ margin, start }) => margin < start && margin <= parts[0]!.margin,
  ) ?? parts[0];

/**
 * The lines, each with its whole name and its quantity. Arithmetic has chosen
 * their priced rows, and if `proven` it vouches for their amounts.
 */
export function linesOf(
  chosen: RoleChoice[],
  rows: ParsedRow[],
  { proven, inPesos }: { proven: boolean; inPesos: boolean },
): ParsedLine[] {
  if (chosen.length === 0) return [];
  const slots = slotsOf(chosen, rows);
  const unitRows = unitRowsOf(slots);
  const isFree = (row: TableRow) => !unitRows.includes(row);
  const [wrapped = [], ...rivals] = nameRowsOf(
    slots.map((slot) => ({
      ...slot,
      above: slot.above.filter(isFree),
      below: slot.below.filter(isFree),
    })),
    rows,
  );

  const gathered = slots.map(({ amount, priced }, at): LineCells => {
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
      parts.every(({ name }) => name.every(isMeasure)) ||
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
