import { endsInPrice, isFigures } from '../grammar/amounts';
import { kindOf } from '../grammar/kinds';
import { bestBy, median } from '../ranking';
import {
  gapBetween,
  leftOf,
  usualHeight,
  type Box,
  type TextBox,
} from './boxes';

/** Boxes that are known to share a row, and the box around them. */
export type BoxRun = Box & { boxes: TextBox[] };

// Drift is how far a price sits below its label, in rows. Costs are negative log odds.
const MOST_DRIFT = 1.4;
const USUAL_DRIFT = 0.42;
const JITTER = 0.11;
/** The share of one row's drift that the next row keeps. */
const PERSISTENCE = 0.95;
const COST = {
  crease: 5,
  /** Without it, a long column would slip a whole row for a slight gain on each. */
  wholeRow: 0.8,
  unpaired: 3.5,
  ofDetail: 1.5,
  ofNote: 0.7,
  ofSum: -1,
};

type Pairing = {
  cost: number;
  pairs: [label: BoxRun, price: BoxRun][];
  last?: { index: number; drift: number; y: number };
};

/** The till's own words expect a price. A date does not, and nor does a note indented under a dish. */
function costOfHolding(label: BoxRun, neighbours: BoxRun[], height: number) {
  const text = label.boxes.map((box) => box.text).join(' ');
  const kind = kindOf(text);
  if (kind === 'detail' || kind === 'heading' || !/[a-z]{2}|\d/i.test(text))
    return COST.ofDetail;
  if (isFigures(text)) return 0;
  if (endsInPrice(text) || (kind !== 'item' && kind !== 'section'))
    return COST.ofSum;
  const indent = leftOf(label) - Math.min(...neighbours.map(leftOf));
  return indent > 0.5 * height ? COST.ofNote : 0;
}

/**
 * Gives each price its label, both listed top to bottom. On curled paper the
 * nearest label is often the wrong one, but the drift changes little from row
 * to row. So the column is matched as a whole, for the smoothest drift.
 */
export function pairPrices(
  labels: BoxRun[],
  prices: BoxRun[],
): Map<BoxRun, BoxRun> {
  const height = usualHeight(labels.flatMap((label) => label.boxes));
  const spacing = median(
    labels.slice(1).map((label, above) => label.y - labels[above]!.y),
  );
  const pitch = Math.min(Math.max(spacing, 0.7 * height), 1.5 * height);

  function costOfDrift(drift: number, y: number, { last }: Pairing) {
    const kept = last ? PERSISTENCE ** (Math.abs(y - last.y) / pitch) : 0;
    const variance = USUAL_DRIFT ** 2 * (1 - kept ** 2) + JITTER ** 2;
    const surprise = (drift - kept * (last?.drift ?? 0)) ** 2 / (2 * variance);
    return (
      Math.min(surprise, COST.crease + Math.abs(drift)) +
      COST.wholeRow * drift ** 4
    );
  }

  const holdingCosts = labels.map((label, index) =>
    costOfHolding(
      label,
      labels.slice(Math.max(0, index - 2), index + 2),
      height,
    ),
  );
  let pairings: Pairing[] = [{ cost: 0, pairs: [] }];
  for (const price of prices) {
    const paired = labels.flatMap((label, index): Pairing[] => {
      const drift = (price.y - label.y) / pitch;
      if (Math.abs(drift) > MOST_DRIFT || label.boxes[0]!.x > price.x)
        return [];
      if (label.boxes.some((box) => gapBetween(box, price) < -height))
        return [];
      const costAfter = (earlier: Pairing) =>
        earlier.cost + costOfDrift(drift, price.y, earlier);
      const earlier = bestBy(
        pairings.filter(({ last }) => !last || last.index < index),
        (pairing) => -costAfter(pairing),
      );
      if (!earlier) return [];
      return [
        {
          cost: costAfter(earlier) + holdingCosts[index]!,
          pairs: [...earlier.pairs, [label, price]],
          last: { index, drift, y: price.y },
        },
      ];
    });
    const unpaired = pairings.map((pairing) => ({
      ...pairing,
      cost: pairing.cost + COST.unpaired,
    }));
    pairings = [...paired, ...unpaired]
      .sort((a, b) => a.cost - b.cost)
      .slice(0, 12);
  }
  return new Map(pairings[0]!.pairs);
}
