import { sum } from '../money';
import { parseReceipt, type ParsedReceipt } from './grammar/parseReceipt';
import type { TextRow } from './layout/boxes';
import { similarity } from './ocrText';
import { bestBy, rankBy } from './ranking';

const SAME_ROW = 0.8;
/** Rows at a photo's edge may be cut through, and so match nothing. */
const RAGGED_ROWS = 2;
const MOST_OVERLAPS = 3;

/** The ways in which the end of `top` may be the start of `bottom`, each joined once. */
function overlapsOf(top: TextRow[], bottom: TextRow[]) {
  return top.flatMap((_, start) => {
    const likeness = top
      .slice(start, start + bottom.length)
      .map((row, index) => similarity(row.text, bottom[index]!.text));
    const shared = likeness.flatMap((alike, index) =>
      alike >= SAME_ROW ? [index] : [],
    );
    const unshared = top.length - start - shared.length;
    if (shared.length === 0 || unshared > shared.length + 2 * RAGGED_ROWS)
      return [];
    const cut = shared[shared.length >> 1]!;
    return {
      rows: [...top.slice(0, start + cut), ...bottom.slice(cut)],
      fit: sum(shared.map((index) => likeness[index]!)),
    };
  });
}

/**
 * Reads a receipt from two photos, in either order. Rounds of the same order
 * can look like an overlap, so the sums decide between the likely overlaps.
 */
export function parseHalves(one: TextRow[], other: TextRow[]): ParsedReceipt {
  const overlaps = rankBy(
    [...overlapsOf(one, other), ...overlapsOf(other, one)],
    ({ fit }) => fit,
  ).slice(0, MOST_OVERLAPS);
  const readings = [
    ...overlaps,
    { rows: [...one, ...other], fit: 0.1 },
    { rows: [...other, ...one], fit: 0 },
  ].map(({ rows, fit }) => ({ parsed: parseReceipt(rows), fit }));
  return bestBy(readings, ({ parsed, fit }) => parsed.score + Math.min(fit, 5))!
    .parsed;
}
