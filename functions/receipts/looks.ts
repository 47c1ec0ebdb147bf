import { endsInPrice } from '@/lib/receipts/grammar/amounts';
import {
  isLong,
  leftOf,
  rightOf,
  usualHeight,
  type TextBox,
} from '@/lib/receipts/layout/boxes';
import { flatten } from '@/lib/receipts/layout/flatten';
import { quantile } from '@/lib/receipts/ranking';
import { findCounts } from './counts';
import { detectPrint } from './detect';
import type { Page } from './page';
import { createReader, type Reader } from './reader';
import type { Region } from './regions';
import { frameAround, surveyPage } from './survey';

const MOST_REGIONS = 900;
const CLOSER_LOOKS = [
  {
    margin: 4,
    printHeight: 22,
    stretch: 1.35,
    evenLight: true,
    framing: { tall: 1.4, wide: 1.1 },
  },
  {
    margin: 20,
    printHeight: 28,
    stretch: 1,
    evenLight: false,
    framing: { tall: 1.15, wide: 0.75 },
  },
];

/**
 * Reads the prices, then the rows around them until there are no more prices.
 * That leaves out the header and the footer, which are most of the print.
 */
async function readPricedPart(
  regions: Region[],
  reader: Reader,
  margin: number,
): Promise<Region[]> {
  const placed = flatten(
    regions.slice(0, MOST_REGIONS).map((region) => ({ ...region, region })),
  );
  const height = usualHeight(placed);
  const lines = placed.filter(isLong);
  const [left, right] = [
    quantile(lines.map(leftOf), 0.15),
    quantile(lines.map(rightOf), 0.85),
  ];
  const read = (some: typeof placed) =>
    reader.read(some.map(({ region }) => region));
  const priceLevels = () =>
    placed
      .filter(({ region }) => endsInPrice(reader.boxOf(region).text))
      .map(({ y }) => y);

  await read(
    placed.filter(
      (box) => leftOf(box) > (left + right) / 2 && box.width < 8 * box.height,
    ),
  );
  let part = placed;
  for (
    let levels: number[] | undefined;
    levels?.length !== priceLevels().length;
    await read(part)
  ) {
    levels = priceLevels();
    const [top, bottom] = [
      Math.min(...levels) - (margin + 0.7) * height,
      Math.max(...levels) + Math.min(margin, 8) * height,
    ];
    if (levels.length >= 2)
      part = placed.filter(({ y }) => y > top && y < bottom);
  }
  return part.map(({ region }) => region);
}

const isSure = ({ clarity, spellings }: TextBox) =>
  clarity > 0.95 && (spellings[0]?.chance ?? 0) > 0.95;

const coincide = (a: Region, b: Region) =>
  Math.hypot(a.x - b.x, a.y - b.y) < 0.4 * a.height &&
  Math.abs(a.width - b.width) < 0.7 * a.height;

/** The print on a page, first at a glance and then ever more closely, for as long as it is asked for. */
export async function* looksAt(page: Page): AsyncGenerator<TextBox[], void> {
  const reader = createReader(page);
  let regions = await surveyPage(page, reader);
  regions.push(
    ...(await findCounts(await readPricedPart(regions, reader, 2), reader)),
  );
  yield regions.map(reader.boxOf);

  const surveyed = regions;
  const priced = await readPricedPart(regions, reader, 20);
  if (!priced.some((region) => /\d\d/.test(reader.boxOf(region).text))) return;
  yield regions.map(reader.boxOf);

  for (const { margin, printHeight, framing, ...view } of CLOSER_LOOKS) {
    const earlier = regions;
    regions = await detectPrint(page, {
      ...view,
      frame: frameAround(await readPricedPart(surveyed, reader, margin), 2),
      zoom: printHeight / usualHeight(priced),
    });
    for (const region of regions.slice(0, MOST_REGIONS)) {
      const twin = earlier.find((other) => coincide(region, other));
      if (twin && isSure(reader.boxOf(twin)))
        regions[regions.indexOf(region)] = twin;
      else await reader.lookAgain(region, framing, twin);
    }
    regions.push(...(await findCounts(regions, reader)));
    yield regions.map(reader.boxOf);
  }
}
