import { median, quantile } from '../ranking';
import { hasWords, isMeasure } from './cells';
import { leadColumnOf } from './columns';
import type { ParsedRow } from './parseRows';
import {
  figuresEdgeOf,
  uncounted,
  wordingAbove,
  wordingIn,
  type LineRows,
  type TableRow,
} from './table';
import { FLUSH, NARROW, wrappingsOf, type NameRows } from './wrapping';

/** In columns. */
const INDENT = 1.5;

/** A row measured as if the number in front of it were part of its name, which is decided later. */
const unnumbered = (row: TableRow) => ({
  ...uncounted(row),
  lead: row.lead,
  name: row.name,
});

/** Where this receipt's lines start, and how long their names get. */
function marginsOf(slots: LineRows[]) {
  const openings = slots.map((slot) =>
    slot.priced.lead
      ? slot.priced
      : (wordingAbove(slot).findLast(({ lead }) => lead) ?? slot.priced),
  );
  const leads = leadColumnOf(
    slots.map(({ priced, amount }, at) => ({
      ...openings[at]!,
      figures: priced.figures,
      amount,
    })),
  );
  const numbered = leads === 'counts' || leads === 'serials';
  const leadEnd = median(openings.flatMap(({ lead }) => lead?.to ?? []));
  const nameStart = quantile(
    openings
      .filter(({ text }) => text)
      .map((row) => (numbered ? row.start : row.margin)),
    0.4,
  );
  const opensLine = ({ lead }: TableRow) =>
    numbered && !!lead && lead.from < leadEnd;
  return {
    opensLine,
    longest: Math.max(...openings.map(({ text }) => text.length)),
    isIndented: (row: TableRow) =>
      !opensLine(row) && row.start > nameStart + INDENT,
    asPart: (row: TableRow) =>
      opensLine(row) || (numbered && !isMeasure(row.name[0]))
        ? row
        : unnumbered(row),
  };
}

type Margins = ReturnType<typeof marginsOf>;

/** For a line with words beside its price. A count on a row above shows where they began. */
function nameBeside(
  { priced, above, below }: LineRows,
  { opensLine, longest, isIndented }: Margins,
): NameRows<TableRow> {
  const opened = opensLine(priced) ? -1 : above.findLastIndex(opensLine);
  const [first, second = priced] = opened < 0 ? [] : above.slice(opened);
  if (first) {
    const isPart = priced.start > first.start + FLUSH;
    const reach = first.text.length + 1 + second.name[0]!.text.length;
    if (
      reach + 2 > Math.max(longest, isPart ? NARROW : 0) ||
      (isPart && second === priced)
    )
      return {
        above: [],
        own: [...above.slice(opened), uncounted(priced)],
        below,
      };
    // A set meal may carry its price on the last of its indented parts.
    if (isPart) return { above: [], own: [first], below: [] };
  }
  // An add-on stands among notes, and no name starts on an indented row.
  return {
    above: above.every(isIndented) ? [] : above,
    own: [priced],
    below: isIndented(priced) ? [] : below,
  };
}

/** For a line whose figures have a row of their own. */
function nameAbove(
  { above }: LineRows,
  { opensLine }: Margins,
): NameRows<TableRow> {
  const flush = Math.min(...above.map(({ margin }) => margin)) + FLUSH;
  const at = above.findLastIndex(
    above.some(opensLine)
      ? opensLine
      : (row) => row.margin < flush || row.apart,
  );
  return {
    above: above.slice(0, at),
    own: above.slice(at, at + 1),
    below: above.slice(at + 1),
  };
}

/** What position alone says of each name, before asking how this till wraps. */
function namesOf(printed: LineRows[]): NameRows<TableRow>[] {
  const margins = marginsOf(printed);
  const parts = new Map(
    printed
      .flatMap(({ above, below }) => [...above, ...below])
      .map((row) => [row, margins.asPart(row)]),
  );
  const slots = printed.map((slot) => ({
    ...slot,
    priced: margins.asPart(slot.priced),
    above: wordingAbove(slot).map((row) => parts.get(row)!),
    below: wordingIn(slot.below).map((row) => parts.get(row)!),
  }));

  const nameless = slots.filter((_, at) => !hasWords(printed[at]!.priced.text));
  const named = (side: 'above' | 'below') =>
    nameless.filter((slot) =>
      slot[side].some(({ row }) => row.kind !== 'section'),
    );
  const namesFollow =
    nameless.length > slots.length / 2 &&
    named('below').length >
      named('above').filter(({ priced }) => !priced.apart).length;
  const names = slots.map((slot) => {
    if (!nameless.includes(slot)) return nameBeside(slot, margins);
    // Where names stand beside prices, this one was lost, and the note above is no stand-in.
    if (
      nameless.length < slots.length / 2 &&
      slot.above.every(margins.isIndented)
    )
      return { ...slot, own: [] };
    return namesFollow
      ? { above: [], own: slot.below.slice(0, 1), below: slot.below.slice(1) }
      : nameAbove(slot, margins);
  });

  const owned = new Set(names.flatMap(({ own }) => own));
  const isOwned = (row: TableRow) => owned.has(row);
  return names.map(({ above, own, below }) => ({
    above: above.slice(above.findLastIndex(isOwned) + 1),
    own,
    below: below.some(isOwned)
      ? below.slice(0, below.findIndex(isOwned))
      : below,
  }));
}

/** The rows of each line's name: the likeliest way first, then any that is nearly as likely. */
export function nameRowsOf(
  slots: LineRows[],
  rows: ParsedRow[],
): TableRow[][][] {
  const names = namesOf(slots);
  // Above the first line, only what a rule or the headings part from the header is in the table.
  const { above } = names[0]!;
  const top = above.findLastIndex(
    ({ apart, row }) =>
      (apart && row.index > 0) || rows[row.index - 1]?.kind === 'heading',
  );
  const sections = names
    .flatMap((name) => name.above)
    .filter(({ row }) => row.kind === 'section');
  return wrappingsOf(names, figuresEdgeOf(slots), [
    ...(top < 0 ? above : above.slice(0, top)),
    ...sections,
  ]);
}
