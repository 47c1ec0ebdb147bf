import { turnBox, type Box } from '@/lib/receipts/layout/boxes';
import type { HeatMap } from './blobs';
import { runDetector, THREADS } from './models';
import { evenLighting, shrinkPage, type Page } from './page';
import { findRegions, type Region } from './regions';
import { straighten } from './straighten';

/** The part of a page to search, and how to show it to the detector. */
export type DetectorView = {
  frame: Box;
  zoom: number;
  /** Extra height, which parts tightly spaced rows. */
  stretch?: number;
  evenLight?: boolean;
};

const GRID = 32;
const MOST_PIXELS = 2_500_000;
const LONGEST_SIDE = { across: 2048, down: 8192 };
/** The detector's memory grows with its input, so a view goes through in overlapping bands. */
const BAND_PIXELS = 500_000;
/** Those of the pictures that the detector learned on. */
const TONES = { mean: 115, spread: 58 };

const toGrid = (length: number) =>
  Math.max(1, Math.round(length / GRID)) * GRID;

async function heatMapOf({ pixels, width, height }: Page): Promise<HeatMap> {
  const bands = THREADS * Math.ceil(pixels.length / BAND_PIXELS / THREADS);
  const rows = Math.ceil(height / bands / GRID) * GRID;
  const chances = new Float32Array(pixels.length);

  async function fillBand(top: number) {
    const from = Math.max(0, top - GRID) * width;
    const tones = new Float32Array(
      pixels.subarray(from, (top + rows + GRID) * width),
    );
    for (let at = 0; at < tones.length; at++)
      tones[at] = (tones[at]! - TONES.mean) / TONES.spread;
    const band = await runDetector(tones, width);
    chances.set(
      band.subarray(top * width - from, (top + rows) * width - from),
      top * width,
    );
  }

  await Promise.all(
    Array.from({ length: Math.ceil(height / rows) }, (_, band) =>
      fillBand(band * rows),
    ),
  );
  return { chances, width };
}

async function pictureOf(
  page: Page,
  { frame, zoom: wanted, stretch = 1, evenLight }: DetectorView,
) {
  const zoom = Math.min(
    wanted,
    Math.sqrt(MOST_PIXELS / (frame.width * frame.height * stretch)),
    LONGEST_SIDE.across / frame.width,
    LONGEST_SIDE.down / frame.height,
  );
  // Sampling skips pixels, so a page is first shrunk properly.
  const source = zoom < 0.7 ? await shrinkPage(page, zoom * stretch) : page;
  const scale = source.height / page.height;
  const picture = straighten(
    source,
    {
      x: (frame.x * source.width) / page.width,
      y: frame.y * scale,
      width: frame.width * scale,
      height: frame.height * scale,
      angle: frame.angle,
      sag: 0,
    },
    toGrid(frame.width * zoom),
    toGrid(frame.height * zoom * stretch),
  );
  return evenLight ? evenLighting(picture, GRID / 2) : picture;
}

/** Finds the phrases of print in a view, placed on the page. */
export async function detectPrint(
  page: Page,
  view: DetectorView,
): Promise<Region[]> {
  const { frame } = view;
  const picture = await pictureOf(page, view);
  return findRegions(await heatMapOf(picture), ({ x, y }) => ({
    x: ((x + 0.5) / picture.width - 0.5) * frame.width,
    y: ((y + 0.5) / picture.height - 0.5) * frame.height,
  }))
    .map((region) => turnBox(region, frame.angle))
    .map((region) => ({
      ...region,
      x: region.x + frame.x,
      y: region.y + frame.y,
    }));
}
