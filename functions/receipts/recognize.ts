import type { OcrText } from '@/lib/receipts/ocrText';
import { rankBy } from '@/lib/receipts/ranking';
import { decodeStrip } from './decode';
import { runRecognizer } from './models';
import { toneBelow, type Page } from './page';
import type { Region } from './regions';
import { straighten } from './straighten';

/** How a region is shown to the recognizer: its height with margins, and how far it is widened. */
export type Framing = { tall: number; wide: number };

/** Print that is a little small and narrow is read both better and sooner. */
const USUAL_FRAMING: Framing = { tall: 1.22, wide: 0.88 };

/** Two slices to a letter. Print that is any wider takes longer to read, and reads no better. */
const AMPLE_PITCH = 16;
const NARROWEST = 0.68;

const STRIP = { height: 48, slice: 8, mostSlices: 200 };
const WIDTH_STEP = 1.15;
const BATCH_WIDTH = 300;
const CONTRAST = 0.5;

/** The framing for print whose letters are this share of its height wide. */
export function framingFor(letterWidth: number): Framing {
  const { tall, wide } = USUAL_FRAMING;
  const ample = (AMPLE_PITCH * tall) / (STRIP.height * letterWidth);
  return { tall, wide: Math.max(NARROWEST, Math.min(wide, ample)) };
}

/** The same tones for ink and for paper, however dim or faded the print. */
function evenTones({ pixels }: Page): Float32Array {
  const [ink, paper] = [toneBelow(pixels, 0.01), toneBelow(pixels, 0.95)];
  const range = Math.max(paper - ink, 16);
  const tones = new Float32Array(pixels.length);
  for (let at = 0; at < tones.length; at++) {
    const tone = CONTRAST * (1 - (2 * (paper - pixels[at]!)) / range);
    tones[at] = Math.max(-1, Math.min(1, tone));
  }
  return tones;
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
  { tall, wide }: Framing,
): Promise<OcrText[]> {
  const strips = regions.map((region, index) => {
    const frame = {
      ...region,
      width: Math.max(region.width, region.height) + 0.15 * region.height,
      height: region.height * tall,
    };
    return { index, frame, width: stripWidth(frame, wide) };
  });

  const prints: OcrText[] = [];
  async function readBatch(batch: typeof strips, width: number) {
    const pictures = batch.map(({ frame }) =>
      evenTones(straighten(page, frame, width, STRIP.height)),
    );
    const scores = await runRecognizer(pictures, width);
    batch.forEach(
      ({ index }, at) => (prints[index] = decodeStrip(scores[at]!)),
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
