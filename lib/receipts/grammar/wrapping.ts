import { median } from '../ranking';
import { hasWords, type Fields } from './fields';

const NOTE = /^\s*(?:[-+*>#]|(?:no|add|extra|sub|side|less)\b)/i;
const UNFINISHED = /(?:&|\b(?:with|and|w\/|na|sa))$/i;
/** The columns that a till may keep clear in front of its figures. */
const GUTTER = { usual: 7, least: 2 };

/** A till with less room than this for a label cuts it short instead. */
const NARROWEST_WRAP = 16;

const isDish = ({ kind }: Fields) => kind === 'item' || kind === 'void';

const standsUnder = (row: Fields, next: Fields) =>
  isDish(row) &&
  isDish(next) &&
  next.qty === null &&
  !`${row.label}${next.label}`.includes(':') &&
  !NOTE.test(next.print.text) &&
  Math.abs(next.labelStart - row.labelStart) <=
    (row.labelStart > row.indent ? 2 : 0);

/** Where `row` would end if the first word of `next` were on it too. */
const reachOf = (row: Fields, next: Fields) =>
  row.labelEnd + 1 + next.label.split(' ')[0]!.length;

/** Tells, for this receipt, a label that runs on to the next row from a note under it. */
export function wrapTestFor(rows: Fields[]) {
  const priced = rows.filter(
    (row) => isDish(row) && row.tail?.form === 'decimal',
  );
  const labelled = priced.filter((row) => hasWords(row.label));
  const edge =
    labelled.length > priced.length / 2
      ? Math.min(...labelled.map((row) => row.figuresStart))
      : median(priced.map((row) => row.tail!.end));
  const longest = Math.max(...labelled.map((row) => row.labelEnd));
  const widthWith = (gutter: number) => Math.max(edge - gutter, longest);

  const hasFlushNotes = rows.some((row, index) => {
    const next = rows[index + 1];
    return (
      labelled.includes(row) &&
      next &&
      !next.tail &&
      standsUnder(row, next) &&
      reachOf(row, next) < widthWith(GUTTER.usual) - 2
    );
  });
  // One label that plainly runs on shows that the longest ones fill their column.
  const width =
    labelled.length > 0 &&
    rows
      .slice(rows.indexOf(priced[0]!), rows.indexOf(priced.at(-1)!) + 2)
      .some((row) => UNFINISHED.test(row.label))
      ? longest
      : widthWith(hasFlushNotes ? GUTTER.least : GUTTER.usual);
  return (row: Fields, next: Fields) =>
    priced.length > 0 &&
    width - row.labelStart >= NARROWEST_WRAP &&
    standsUnder(row, next) &&
    (reachOf(row, next) >= width || UNFINISHED.test(row.label));
}
