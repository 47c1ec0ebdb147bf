import { sum } from '@/lib/money';
import { similarity } from '@/lib/receipts/ocrText';

/** A line is right when its amount is exact and its label at least this alike. */
const SAME_LABEL = 0.6;
const CHARGES =
  'serviceCharge fees tax taxIncluded discount deposit rounding'.split(' ');

/** Compares what was read from one photo with its `truth.json` record. */
export function judge(read, truth) {
  const unmatched = [...truth.items];
  let quantities = 0;
  for (const item of read.items) {
    const at = unmatched.findIndex(
      ({ label, total }) =>
        total === item.total && similarity(label, item.label) >= SAME_LABEL,
    );
    if (at >= 0 && unmatched.splice(at, 1)[0].qty === item.qty) quantities++;
  }
  const matched = truth.items.length - unmatched.length;
  const total = read.total === truth.total;
  const whole =
    total && unmatched.length === 0 && matched === read.items.length;
  const charges = CHARGES.every(
    (field) => (read[field] || 0) === (truth[field] || 0),
  );
  return {
    matched,
    quantities,
    lines: read.items.length + truth.items.length,
    total,
    whole,
    charges,
    exact: whole && charges && quantities === matched,
    confident: read.confident,
  };
}

/** Shares from 0 to 1, over the verdicts of `judge`. */
export function scoresOf(verdicts) {
  const count = (pick) => sum(verdicts.map((verdict) => Number(pick(verdict))));
  const right = count(({ whole }) => whole);
  const matched = count((verdict) => verdict.matched);
  return {
    wholeRight: right / verdicts.length,
    exactRight: count(({ exact }) => exact) / verdicts.length,
    lineF1: (2 * matched) / count(({ lines }) => lines) || 0,
    totalRight: count(({ total }) => total) / verdicts.length,
    quantityRight: count(({ quantities }) => quantities) / matched || 0,
    chargesRight: count(({ charges }) => charges) / verdicts.length,
    wrongYetConfident:
      count(({ exact, confident }) => confident && !exact) / verdicts.length,
    rightAndConfident:
      count(({ whole, confident }) => confident && whole) / right || 0,
  };
}
