import type { Print } from '@/lib/receipts/print';
import { rankBy } from '@/lib/receipts/ranking';
import { decodeStrip } from './decode';
import { loadModels, runModel } from './models';
import type { Page } from './page';
import type { Region } from './regions';
import { straighten } from './straighten';

/** How a region is shown to the recognizer: its height with margins, and how far it is widened. */
export type Framing = { tall: number; wide: number };

/** Print that is a little small and narrow is read both better and sooner. */
const USUAL_FRAMING: Framing = { tall: 1.22, wide: 0.88 };

const STRIP = { height: 48, slice: 8, mostSlices: 200 };
const WIDTH_STEP = 1.15;
const BATCH_WIDTH = 300;
const CONTRAST = 0.5;

/** The same tones for ink and for paper, however dim or faded the print. */
function evenTones({ pixels }: Page): Float32Array {
  const sorted = pixels.slice().sort();
  const ink = sorted[Math.floor(sorted.length * 0.01)]!;
  const paper = sorted[Math.floor(sorted.length * 0.95)]!;
  const range = Math.max(paper - ink, 16);
  return new Float32Array(pixels).map((tone) =>
    Math.max(-1, Math.min(1, CONTRAST * (1 - (2 * (paper - tone)) / range))),
  );
}

/** Widths come in steps, so that strips can share a batch with no padding. */
function stripWidth({ width, height }: Region, wide: number) {
  const slices = (wide * STRIP.height * width) / height / STRIP.slice;
  const step = Math.round(
    Math.log(Math.min(Math.max(slices, 5), STRIP.mostSlices)) /
      Math.log(WIDTH_STEP),
  );
  return Math.round(WIDTH_STEP ** step) * STRIP.slice;
}

export async function recognize(
  page: Page,
  regions: Region[],
  { tall, wide } = USUAL_FRAMING,
): Promise<Print[]> {
  const { alphabet } = await loadModels();
  const strips = regions.map((region, index) => {
    const frame = {
      ...region,
      width: Math.max(region.width, region.height) + 0.15 * region.height,
      height: region.height * tall,
    };
    return { index, frame, width: stripWidth(frame, wide) };
  });

  const prints: Print[] = [];
  async function readBatch(batch: typeof strips, width: number) {
    const pictures = batch.map(({ frame }) =>
      evenTones(straighten(page, frame, width, STRIP.height)),
    );
    const scores = await runModel({ model: 'recognizer', pictures, width });
    batch.forEach(
      ({ index }, at) => (prints[index] = decodeStrip(scores[at]!, alphabet)),
    );
  }

  // The widest go first, so that the threads finish together.
  const reading = [];
  for (const width of rankBy(
    new Set(strips.map((strip) => strip.width)),
    Number,
  )) {
    const alike = strips.filter((strip) => strip.width === width);
    while (alike.length > 0)
      reading.push(
        readBatch(alike.splice(0, Math.ceil(BATCH_WIDTH / width)), width),
      );
  }
  await Promise.all(reading);
  return prints;
}
