import {
  endsInPrice,
  isFigures,
  trailingAmountOf,
} from '@/lib/receipts/grammar/amounts';
import { dateIn, SHOP_ROWS } from '@/lib/receipts/grammar/header';
import {
  isLong,
  leftOf,
  rightOf,
  usualHeight,
} from '@/lib/receipts/layout/boxes';
import { flatten } from '@/lib/receipts/layout/flatten';
import { quantile, rankBy } from '@/lib/receipts/ranking';
import { THREADS } from './models';
import type { PageReader } from './pageReader';
import type { Region } from './regions';

/** How far to read past the prices, in heights of print. */
type Margin = { above: number; below: number };

/** Phrases that are read in search of a date, before giving up. */
const MOST_DATE_TRIES = 10;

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
  reader: PageReader,
  { above, below }: Margin,
): Promise<Region[]> {
  const boxes = onFlatPaper(regions);
  const height = usualHeight(boxes);
  const priceLevels = () =>
    boxes.flatMap(({ region, y }) => {
      const { text } = reader.boxOf(region);
      return endsInPrice(text) && /[1-9]/.test(text) ? [y] : [];
    });

  const figures = (await reader.read(likelyPrices(regions))).filter(
    ({ text }) => isFigures(text),
  );
  // Whole pesos look like any other number, so such a receipt is read from end to end.
  const whole = figures.filter(
    ({ text }) => trailingAmountOf(text)?.form === 'bare',
  );
  const fewestPrices = Math.max(2, figures.length / 5, whole.length / 2);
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

/** Reads the top rows for the shop's name, and on from the priced part until a date turns up. */
export async function readShopAndDate(
  regions: Region[],
  priced: Region[],
  reader: PageReader,
): Promise<void> {
  const boxes = onFlatPaper(regions).filter(
    (box) => box.width > 1.5 * box.height,
  );
  const levels = boxes.flatMap(({ region, y }) =>
    priced.includes(region) ? y : [],
  );
  const [top, bottom] = [Math.min(...levels), Math.max(...levels)];
  // A date is more often above the lines than below the total.
  const untried = rankBy(
    boxes.filter(
      (box) => box.width > 3.5 * box.height && !reader.boxOf(box.region).text,
    ),
    ({ y }) => Math.min(y - top, 2 * (bottom - y)),
  )
    .slice(0, MOST_DATE_TRIES)
    .map(({ region }) => region);

  await reader.read(
    rankBy(boxes, ({ y }) => -y)
      .slice(0, SHOP_ROWS)
      .map(({ region }) => region),
  );
  while (
    untried.length > 0 &&
    !regions.some((region) => dateIn(reader.boxOf(region).text))
  )
    await reader.read(untried.splice(0, THREADS));
}
