import sharp, { type Sharp } from 'sharp';
import { readingSide } from '@/lib/receipts/reading';
import { refuse } from '@/lib/refusal';
import { openPhoto, refuseDamagedPhoto } from '../photos/encodePhoto';

/** A grey picture, one byte a pixel. */
export type Page = {
  pixels: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
};

const edit = ({ pixels, width, height }: Page) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

async function render(image: Sharp): Promise<Page> {
  const { data, info } = await image
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function openPage(file: Buffer): Promise<Page> {
  if (file.toString('latin1', 0, 5) === '%PDF-')
    refuse(
      'invalid-argument',
      'That file is a PDF. Take a screenshot of it, and choose that.',
    );
  const image = await openPhoto(file);
  const side = readingSide(await image.metadata());
  return render(
    image.resize(side, side, { fit: 'inside', withoutEnlargement: true }),
  ).catch(refuseDamagedPhoto);
}

export const shrinkPage = (page: Page, scale: number) =>
  render(
    edit(page).resize(
      Math.ceil(page.width * scale),
      Math.ceil(page.height * scale),
      { fit: 'fill' },
    ),
  );

/** The tone that a share of the pixels are darker than. */
export function toneBelow(pixels: Page['pixels'], share: number): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) counts[pixels[at]!]!++;
  let darker = 0;
  return counts.findIndex((count) => (darker += count) > share * pixels.length);
}

const PAPER = 225;
const INK = 40;

/** Lifts shadows and darkens faded print, by comparing each pixel with those within `reach`. */
export async function evenLighting(page: Page, reach: number): Promise<Page> {
  const around = await render(edit(page).blur(reach));
  const relative = new Uint8ClampedArray(page.pixels.length);
  for (let at = 0; at < relative.length; at++)
    relative[at] = (PAPER * (page.pixels[at]! + 8)) / (around.pixels[at]! + 8);
  const darkest = toneBelow(relative, 0.01);
  const gain = Math.min((PAPER - INK) / Math.max(PAPER - darkest, 1), 4);
  return {
    ...page,
    pixels: relative.map((tone) => PAPER - (PAPER - tone) * gain),
  };
}
