import { seededRandom } from '../support/random';
import { photograph } from './photograph';
import { FONTS, printRows } from './print';
import { tableBill } from './tableBill';

/** Eleven of these against five fonts, so that 55 seeds in a row meet every pairing. */
export const SCENES = [
  { name: 'flat' },
  { name: 'tilted', tilt: 0.4, lean: 0.2, fill: 0.75 },
  { name: 'sideways', quarterTurns: 1, tilt: -0.05 },
  { name: 'sideways with EXIF', quarterTurns: 3, exif: true, shadow: 0.3 },
  { name: 'upside down', quarterTurns: 2, tilt: 0.08, fill: 0.85 },
  { name: 'curled', curl: 55, tilt: -0.06, lean: 0.15, fill: 0.85 },
  { name: 'faded and shadowed', fade: 0.7, shadow: 0.55 },
  { name: 'small in the frame', fill: 0.36, tilt: -0.15, lines: 8 },
  { name: 'on a busy table', busy: true, fill: 0.6, tilt: 0.04, lines: 12 },
  { name: 'screenshot', screenshot: true },
  { name: 'banquet', lines: 60, fill: 0.98 },
];

/** The same seed always gives the same bill, font and photo. `chosen` may fix the `scene`, and what `tableBill` takes. */
export async function generateReceipt(seed, chosen = {}) {
  const random = seededRandom(seed);
  const { scene = SCENES[seed % SCENES.length] } = chosen;
  const font = Object.keys(FONTS)[seed % Object.keys(FONTS).length];
  const { name, rows, truth } = tableBill(
    random,
    scene.lines ?? random.between(8, 24),
    chosen,
  );
  const printed = printRows(rows, font);
  const photo = await (scene.screenshot
    ? printed.png().toBuffer()
    : photograph(printed, random, scene));
  return {
    name: `${seed}: ${scene.name}, ${font}; ${name}`,
    photo,
    rows,
    truth,
  };
}
