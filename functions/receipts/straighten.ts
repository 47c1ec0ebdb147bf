import type { Page } from './page';
import type { Region } from './regions';

const blend = (from: number, to: number, share: number) =>
  from + (to - from) * share;

/** Bilinear interpolation. Sharper kernels make small print harder for the recognizer. */
function toneAt({ pixels, width, height }: Page, x: number, y: number) {
  const across = Math.max(0, Math.min(x - 0.5, width - 2));
  const down = Math.max(0, Math.min(y - 0.5, height - 2));
  const left = Math.floor(across);
  const top = Math.floor(down);
  const at = top * width + left;
  return blend(
    blend(pixels[at]!, pixels[at + 1]!, across - left),
    blend(pixels[at + width]!, pixels[at + width + 1]!, across - left),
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
