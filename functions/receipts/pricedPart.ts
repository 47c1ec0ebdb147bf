import { endsInPrice, isFigures } from '@/lib/receipts/grammar/amounts';
import {
  isLong,
  leftOf,
  rightOf,
  usualHeight,
} from '@/lib/receipts/layout/boxes';
import { flatten } from '@/lib/receipts/layout/flatten';
import { quantile } from '@/lib/receipts/ranking';
import type { Reader } from './reader';
import type { Region } from './regions';

/** How far to read past the prices, in heights of print. */
type Margin = { above: number; below: number };

const onFlatPaper = (regions: Region[]) =>
  flatten(regions.map((region) => ({ ...region, region })));

/** The short phrases on the right half of the paper. */
export function likelyPrices(regions: Region[]): Region[] {
  const boxes = onFlatPaper(regions);
  const lines = boxes.filter(isLong);
  const middle =
    (quantile(lines.map(leftOf), 0.15) + quantile(lines.map(rightOf), 0.85)) /
    2;
  return boxes
    .filter((box) => leftOf(box) > middle && box.width < 8 * box.height)
    .map(({ region }) => region);
}

/**
 * Reads outwards from the prices until no more turn up. That leaves out the
 * header and the footer, which are most of the print.
 */
export async function readPricedPart(
  regions: Region[],
  reader: Reader,
  { above, below }: Margin,
): Promise<Region[]> {
  const boxes = onFlatPaper(regions);
  const height = usualHeight(boxes);
  const priceLevels = () =>
    boxes.flatMap(({ region, y }) => {
      const { text } = reader.boxOf(region);
      return endsInPrice(text) && /[1-9]/.test(text) ? [y] : [];
    });

  // Whole pesos look like any other number, so such a receipt is read from end to end.
  const figures = (await reader.read(likelyPrices(regions))).filter(
    ({ text }) => isFigures(text),
  );
  const fewestPrices = Math.max(2, figures.length / 5);
  for (;;) {
    const levels = priceLevels();
    const top = Math.min(...levels) - above * height;
    const bottom = Math.max(...levels) + below * height;
    const part = boxes
      .filter(
        ({ y }) => levels.length < fewestPrices || (y > top && y < bottom),
      )
      .map(({ region }) => region);
    await reader.read(part);
    if (priceLevels().length === levels.length) return part;
  }
}
