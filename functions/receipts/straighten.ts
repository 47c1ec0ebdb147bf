import type { Page } from './page';
import type { Region } from './regions';

/** Catmull-Rom interpolation between `b` and `c`. It keeps small print sharper than a straight line would. */
const cubic = (a: number, b: number, c: number, d: number, t: number) =>
  b +
  (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) /
    2;

const alongRow = (pixels: Page['pixels'], at: number, t: number) =>
  cubic(pixels[at - 1]!, pixels[at]!, pixels[at + 1]!, pixels[at + 2]!, t);

function toneAt({ pixels, width, height }: Page, x: number, y: number) {
  const across = Math.max(1, Math.min(x - 0.5, width - 3));
  const down = Math.max(1, Math.min(y - 0.5, height - 3));
  const left = Math.floor(across);
  const top = Math.floor(down);
  const at = top * width + left;
  return cubic(
    alongRow(pixels, at - width, across - left),
    alongRow(pixels, at, across - left),
    alongRow(pixels, at + width, across - left),
    alongRow(pixels, at + 2 * width, across - left),
    down - top,
  );
}

/** Copies a tilted or bent region into an upright picture of the given size. */
export function straighten(
  page: Page,
  region: Region,
  width: number,
  height: number,
): Page {
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const pixels = new Uint8ClampedArray(width * height);
  for (let row = 0; row < height; row++) {
    const down = ((row + 0.5) / height - 0.5) * region.height;
    for (let column = 0; column < width; column++) {
      const progress = (column + 0.5) / width - 0.5;
      const along = progress * region.width;
      const across = down + region.sag * (1 / 3 - 4 * progress * progress);
      pixels[row * width + column] = toneAt(
        page,
        region.x + along * cos - across * sin,
        region.y + along * sin + across * cos,
      );
    }
  }
  return { pixels, width, height };
}
