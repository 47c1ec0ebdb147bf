import type { Print } from '@/lib/receipts/print';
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

export async function recognize(
  page: Page,
  region: Region,
  { tall, wide } = USUAL_FRAMING,
): Promise<Print> {
  const { recognizer, alphabet } = await loadModels();
  const framed = {
    ...region,
    width: Math.max(region.width + 0.15 * region.height, 1.2 * region.height),
    height: region.height * tall,
  };
  const slices = Math.round(
    (wide * STRIP.height * framed.width) / framed.height / STRIP.slice,
  );
  const width = Math.min(Math.max(slices, 4), STRIP.mostSlices) * STRIP.slice;
  const tones = evenTones(straighten(page, framed, width, STRIP.height));
  return decodeStrip(await runModel(recognizer, tones, width), alphabet);
}
