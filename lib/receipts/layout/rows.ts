import { sum } from '../../money';
import { isFigures, trailingAmountOf } from '../grammar/amounts';
import { ocrTextOf } from '../ocrText';
import { median, quantile } from '../ranking';
import {
  boxAround,
  gapBetween,
  isSpeck,
  leftOf,
  rightOf,
  usualHeight,
  type TextRow,
  type TextBox,
} from './boxes';
import { withoutClutter } from './clutter';
import { flatten } from './flatten';
import { pairPrices, type BoxRun } from './pairPrices';

/** The blank at each end of a box, in heights of it. */
const PADDING = 0.25;
const WIDEST_ROW = 200;
const STEEPEST_LEAN = 0.15;
/** Rows that are this many times the usual spacing apart have a blank or a rule between them. */
const APART = 1.45;

function runOf(boxes: TextBox[]): BoxRun {
  const y =
    sum(boxes.map((box) => box.y * box.width)) /
    sum(boxes.map((box) => box.width));
  return {
    ...boxAround(boxes),
    y,
    boxes: [...boxes].sort((a, b) => a.x - b.x),
  };
}

const topFirst = (runs: BoxRun[]) => [...runs].sort((a, b) => a.y - b.y);

/** Joins level boxes up to `reach` apart, the nearest first, and never one above another. */
function joinLevel(boxes: TextBox[], height: number, reach: number): BoxRun[] {
  const links = boxes
    .flatMap((a, index) =>
      boxes
        .slice(index + 1)
        .filter(
          (b) => Math.abs(a.y - b.y) < 0.5 * height && gapBetween(a, b) < reach,
        )
        .map((b) => ({
          a,
          b,
          distance: Math.abs(a.y - b.y) + 0.02 * gapBetween(a, b),
        })),
    )
    .sort((one, other) => one.distance - other.distance);
  const groups = new Map(boxes.map((box) => [box, [box]]));
  const stacked = (a: TextBox, b: TextBox) =>
    !!a.text === !!b.text &&
    -gapBetween(a, b) > Math.min(height, 0.6 * a.width, 0.6 * b.width);
  for (const link of links) {
    const [ours, theirs] = [groups.get(link.a)!, groups.get(link.b)!];
    if (ours.some((a) => theirs.some((b) => a === b || stacked(a, b))))
      continue;
    const joined = [...ours, ...theirs];
    for (const box of joined) groups.set(box, joined);
  }
  return topFirst([...new Set(groups.values())].map(runOf));
}

/** Sets a row as a till would, with spaces that keep its indent and its columns. */
function typeset(read: TextBox[], margin: number, pitch: number) {
  const columnsOf = (box: TextBox) => ({
    from: (leftOf(box) + PADDING * box.height - margin) / pitch,
    to: (rightOf(box) - PADDING * box.height - margin) / pitch,
  });
  const columns: number[] = [];
  const pieces = read.map((box) => {
    const { from, to } = columnsOf(box);
    const { length } = box.text;
    const start = Math.round(isFigures(box.text) ? to - length : from);
    const last = columns.pop();
    const spaces = Math.max(
      last === undefined ? 0 : 2,
      Math.min(start, WIDEST_ROW) - columns.length,
    );
    for (let at = 0; at < spaces; at++) columns.push(last ?? 0);
    for (let at = 0; at <= length; at++)
      columns.push(from + ((to - from) * at) / length);
    return { box, indent: ' '.repeat(spaces) };
  });

  const figures = read.findLast((box) => /\d/.test(box.text));
  const set = (spelling: string) =>
    pieces
      .map(
        ({ box, indent }) => indent + (box === figures ? spelling : box.text),
      )
      .join('');
  const words = read.filter((box) => !isFigures(box.text));
  const judged = words.length > 0 ? words : read;
  const print = ocrTextOf(
    (figures?.spellings ?? [{ text: '', chance: 1 }]).map(
      ({ text, chance }) => ({ text: set(text), chance }),
    ),
    sum(judged.map((box) => box.clarity * box.text.length)) /
      sum(judged.map((box) => box.text.length)) || 0,
  );
  return { ...print, columns };
}

/** Paper that is seen at an angle has leaning columns. This stands them upright. */
function withoutLean<B extends TextBox>(boxes: B[], height: number): B[] {
  const labels = boxes.filter(({ text }) => text && !isFigures(text));
  const lean = median(
    labels.flatMap((box) =>
      labels
        .filter(({ y }) => y > box.y + height / 2 && y < box.y + 6 * height)
        .map((below) => (leftOf(below) - leftOf(box)) / (below.y - box.y))
        .filter((slope) => Math.abs(slope) < STEEPEST_LEAN),
    ),
  );
  return boxes.map((box) => ({ ...box, x: box.x - lean * box.y }));
}

/** The prices that stand alone at the right, without the unit prices before them. */
function priceColumnOf(boxes: TextBox[], height: number): BoxRun[] {
  const isPrice = ({ boxes: run }: BoxRun) => {
    const text = run.map((box) => box.text).join(' ');
    const wordsFollow = boxes.some(
      (box) =>
        Math.abs(box.y - run[0]!.y) < height / 2 &&
        box.x > run[0]!.x &&
        /[a-z]{4}/i.test(box.text),
    );
    return (
      isFigures(text) &&
      (trailingAmountOf(text)?.form ?? 'bare') !== 'bare' &&
      !wordsFollow
    );
  };
  const priced = joinLevel(boxes, height, 3 * height).filter(isPrice);
  return priced.filter(
    (run) =>
      !priced.some(
        (other) =>
          leftOf(other) > rightOf(run) &&
          Math.abs(other.y - run.y) < 1.5 * height,
      ),
  );
}

/** Turns the print found on a photo into the receipt's rows, top to bottom. */
export function groupRows(found: TextBox[]): TextRow[] {
  const usual = usualHeight(found);
  const onPaper = withoutClutter(
    flatten(found.map((box) => ({ ...box, found: box }))).map((box) =>
      isSpeck(box, usual) ? { ...box, text: '' } : box,
    ),
  );
  const height = usualHeight(onPaper);
  const boxes = withoutLean(onPaper, height);
  const prices = priceColumnOf(boxes, height);
  const inPrices = new Set(prices.flatMap((price) => price.boxes));
  const labels = joinLevel(
    boxes.filter((box) => !inPrices.has(box)),
    height,
    Infinity,
  );

  const priceOf = pairPrices(labels, prices);
  const paired = new Set(priceOf.values());
  const rows = topFirst([
    ...labels.map((label) => ({
      ...runOf([...label.boxes, ...(priceOf.get(label)?.boxes ?? [])]),
      y: label.y,
    })),
    ...prices.filter((price) => !paired.has(price)),
  ]);
  const margin = Math.min(...boxes.map(leftOf)) + PADDING * height;
  const pitch =
    median(
      boxes
        .filter((box) => box.text.length > 3)
        .map(
          (box) =>
            Math.max(1, box.width - 2 * PADDING * box.height) / box.text.length,
        ),
    ) || height / 2;
  const printed = rows
    .map(({ y, boxes: all }) => ({ y, read: all.filter(({ text }) => text) }))
    .filter(({ read }) => read.some(({ text }) => /[a-z\d]/i.test(text)));
  const gaps = printed.map(
    ({ y }, at) => y - (printed[at - 1]?.y ?? -Infinity),
  );
  const spacing = Math.max(quantile(gaps, 0.3), 0.8 * height);
  return printed.map(({ read }, at) => ({
    ...typeset(read, margin, pitch),
    apart: gaps[at]! > APART * spacing,
    boxes: read.map((box) => box.found ?? box),
  }));
}
