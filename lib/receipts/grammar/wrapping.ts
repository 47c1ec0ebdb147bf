import { median } from '../ranking';
import { hasDecimals, hasWords, type Fields } from './fields';

const NOTE = /^\s*(?:[-+*>#]|(?:no|add|extra|sub|side|less)\b)/i;
const UNFINISHED = /(?:&|\b(?:with|and|w\/|na|sa))$/i;
/** The columns that a till may keep clear in front of its figures. */
const GUTTER = 4;
/** A till with less room than this for a label cuts it short instead. */
const NARROWEST_WRAP = 16;

const isDish = ({ kind }: Fields) => kind === 'item' || kind === 'void';

const mayContinue = (row: Fields, next: Fields) =>
  isDish(row) &&
  isDish(next) &&
  next.qty === null &&
  !`${row.label}${next.label}`.includes(':') &&
  !NOTE.test(next.print.text);

/** Where `row` would end if the first word of `next` were on it too. */
const reachOf = (row: Fields, next: Fields) =>
  row.labelEnd + 1 + next.label.split(' ')[0]!.length;

/** Tells, for this receipt, a label that runs on to the next row from a note under it. */
export function wrapTestFor(rows: Fields[]) {
  const priced = rows.filter((row) => isDish(row) && hasDecimals(row));
  const labelled = priced.filter((row) => hasWords(row.label));
  const sharesRows = labelled.length > priced.length / 2;
  const edge = sharesRows
    ? Math.min(...labelled.map((row) => row.figuresStart))
    : median(priced.map((row) => row.tail!.end));
  const longest = Math.max(...labelled.map((row) => row.labelEnd));

  // One label that plainly runs on shows that this till wraps, and where.
  const tillWraps = rows
    .slice(rows.indexOf(priced[0]!), rows.indexOf(priced.at(-1)!) + 2)
    .some(({ label }) => UNFINISHED.test(label) || /^(?:and|&) /i.test(label));
  const width =
    tillWraps && sharesRows ? longest : Math.max(edge - GUTTER, longest);
  const playOf = (row: Fields) =>
    Number(tillWraps) + Number(row.labelStart > row.indent);

  const standsUnder = (row: Fields, next: Fields) =>
    mayContinue(row, next) &&
    Math.abs(next.labelStart - row.labelStart) <= playOf(row);
  // Where notes are set flush under short labels, a row under a long one is a note too.
  const hasFlushNotes = labelled.some((row) => {
    const next = rows[rows.indexOf(row) + 1];
    return (
      !tillWraps &&
      next &&
      !next.tail &&
      standsUnder(row, next) &&
      reachOf(row, next) < width - GUTTER
    );
  });

  return (row: Fields, next: Fields) =>
    !hasFlushNotes &&
    width - row.labelStart >= NARROWEST_WRAP &&
    standsUnder(row, next) &&
    (reachOf(row, next) >= width || UNFINISHED.test(row.label));
}
