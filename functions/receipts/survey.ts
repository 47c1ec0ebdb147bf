import { sum } from '@/lib/money';
import { endsInPrice } from '@/lib/receipts/grammar/amounts';
import {
  boxAround,
  isLong,
  slantOf,
  usualHeight,
  type Box,
} from '@/lib/receipts/layout/boxes';
import { rankBy } from '@/lib/receipts/ranking';
import { detectPrint, type DetectorView } from './detect';
import type { Page } from './page';
import type { PageReader } from './pageReader';
import { likelyPrices } from './pricedPart';
import type { Region } from './regions';

const QUICK_PIXELS = 450_000;
/** Heights of print, in the detector's pixels. */
const PRINT_HEIGHT = { least: 14, ample: 22 };
const STEEPEST = 0.3;
const LEGIBLE = 0.7;
const SAMPLES = 5;
const FEWEST_PHRASES = 10;

/** A box around some print, with a margin of so many heights of it. */
export function frameAround(regions: Box[], margin: number): Box {
  const frame = boxAround(regions, slantOf(regions));
  const extra = 2 * margin * usualHeight(regions);
  return { ...frame, width: frame.width + extra, height: frame.height + extra };
}

/** Print that proves small or steep is found again, in a view that suits it. */
async function locatePrint(page: Page, view: DetectorView): Promise<Region[]> {
  const regions = await detectPrint(page, view);
  const slant = slantOf(regions);
  const lines = regions.filter(
    (region) => isLong(region) && Math.cos(2 * (region.angle - slant)) > 0.7,
  );
  const size = usualHeight(lines);
  const suits =
    Math.abs(slant) < STEEPEST && size * view.zoom >= PRINT_HEIGHT.least;
  if (suits || lines.length === 0) return regions;
  return detectPrint(page, {
    ...view,
    frame: frameAround(regions, 5),
    zoom: PRINT_HEIGHT.ample / size,
  });
}

const upsideDown = (region: Region): Region => ({
  ...region,
  angle: region.angle + Math.PI,
  sag: -region.sag,
});

/** Shapes cannot tell up from down. Prices on the right can, or else a few words read both ways. */
async function turnUpright(regions: Region[], reader: PageReader) {
  const prices = (await reader.read(likelyPrices(regions))).filter(
    ({ text }) => endsInPrice(text) && !text.startsWith('0'),
  );
  if (prices.length >= 3) return { regions, clarity: 1 };

  const samples = rankBy(
    regions,
    ({ width, height }) => -Math.abs(width / height - 6),
  ).slice(0, SAMPLES);
  const clarityOf = async (some: Region[]) =>
    sum((await reader.read(some)).map(({ clarity }) => clarity)) / SAMPLES;
  const [asFound, turned] = [
    await clarityOf(samples),
    await clarityOf(samples.map(upsideDown)),
  ];
  return turned > asFound
    ? { regions: regions.map(upsideDown), clarity: turned }
    : { regions, clarity: asFound };
}

/** Finds the print on a page, however small or faint it is and whichever way it is turned. */
export async function surveyPage(
  page: Page,
  reader: PageReader,
): Promise<Region[]> {
  const { width, height } = page;
  const frame = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const zoom = Math.min(2, Math.sqrt(QUICK_PIXELS / (width * height)));
  const survey = async (view: DetectorView) =>
    turnUpright(await locatePrint(page, view), reader);

  const quick = await survey({ frame, zoom });
  if (quick.clarity >= LEGIBLE && quick.regions.length >= FEWEST_PHRASES)
    return quick.regions;
  const thorough = await survey({
    frame,
    zoom: Math.max(zoom, 1),
    evenLight: true,
  });
  return (
    thorough.clarity >= Math.min(quick.clarity, LEGIBLE) ? thorough : quick
  ).regions;
}
