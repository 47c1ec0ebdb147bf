import { sum } from '@/lib/money';
import {
  boxAround,
  isLong,
  slantOf,
  usualHeight,
  type Box,
} from '@/lib/receipts/layout/boxes';
import { rankBy } from '@/lib/receipts/ranking';
import { detectPrint } from './detect';
import type { Page } from './page';
import type { Reader } from './reader';
import type { Region } from './regions';

const SURVEY_PIXELS = 450_000;
/** Heights of print, in the detector's pixels. */
const PRINT_HEIGHT = { least: 14, ample: 22 };
const STEEPEST = 0.3;
const FEWEST_LINES = 4;

/** A box around some print, with a margin of so many heights of it. */
export function frameAround(regions: Box[], margin: number): Box {
  const frame = boxAround(regions, slantOf(regions));
  const extra = 2 * margin * usualHeight(regions);
  return { ...frame, width: frame.width + extra, height: frame.height + extra };
}

async function locatePrint(page: Page): Promise<Region[]> {
  const { width, height } = page;
  const frame = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const zoom = Math.min(2, Math.sqrt(SURVEY_PIXELS / (width * height)));
  let regions = await detectPrint(page, { frame, zoom });
  if (regions.filter(isLong).length < FEWEST_LINES)
    regions = await detectPrint(page, {
      frame,
      zoom: Math.min(2 * zoom, 1.2),
      evenLight: true,
    });

  const slant = slantOf(regions);
  const lines = regions.filter(
    (region) => isLong(region) && Math.cos(2 * (region.angle - slant)) > 0.7,
  );
  const size = usualHeight(lines);
  if (
    lines.length === 0 ||
    (Math.abs(slant) < STEEPEST && size * zoom >= PRINT_HEIGHT.least)
  )
    return regions;
  return detectPrint(page, {
    frame: frameAround(regions, 3),
    zoom: PRINT_HEIGHT.ample / size,
  });
}

const upsideDown = (region: Region): Region => ({
  ...region,
  angle: region.angle + Math.PI,
  sag: -region.sag,
});

/** Finds the print on a page, however small it is and whichever way it is turned. */
export async function surveyPage(
  page: Page,
  reader: Reader,
): Promise<Region[]> {
  const regions = await locatePrint(page);
  // Shapes cannot tell up from down, so a few words are read both ways.
  const samples = rankBy(
    regions,
    ({ width, height }) => -Math.abs(width / height - 5),
  ).slice(0, 4);
  const clarityOf = async (some: Region[]) =>
    sum((await reader.read(some)).map(({ clarity }) => clarity)) / some.length;
  const upright = await clarityOf(samples);
  return upright < 0.92 && (await clarityOf(samples.map(upsideDown))) > upright
    ? regions.map(upsideDown)
    : regions;
}
