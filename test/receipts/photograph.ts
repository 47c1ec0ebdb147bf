import sharp from 'sharp';
import { printRows } from './print';

const CARD = ['HAPPY HOUR', 'Beer 99.00', 'Wings 249.00', 'Until 8 PM'];

async function rasterOf(image) {
  const { data, info } = await image
    .blur(0.6)
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  /** How much ink there is, from 0 to 1, at a point measured from the centre. Null is off the paper. */
  function inkAt(across, down) {
    const x = across + width / 2;
    const y = down + height / 2;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return null;
    const left = Math.floor(x);
    const top = Math.floor(y);
    const at = top * width + left;
    const upper = data[at] + (data[at + 1] - data[at]) * (x - left);
    const lower =
      data[at + width] + (data[at + width + 1] - data[at + width]) * (x - left);
    return 1 - (upper + (lower - upper) * (y - top)) / 255;
  }
  return { width, height, inkAt };
}

/**
 * A phone's JPEG of printed paper on a table. `fill` is the share of the frame's
 * height that the paper takes, `tilt` is in radians, `curl` is the pixels of the
 * print by which its edges droop, and `shadow` and `fade` run from 0 to 1.
 */
export async function photograph(printed, random, conditions) {
  const {
    fill = 0.92,
    tilt = 0,
    lean = 0,
    curl = 0,
    shadow = 0,
    fade = 0,
    busy,
    quarterTurns = 0,
    exif,
  } = conditions;
  const [width, height] = [1500, 2000];
  const paper = await rasterOf(printed);
  const card = busy && (await rasterOf(printRows(CARD, 'proportional')));
  const scale = fill * Math.min(height / paper.height, width / paper.width);
  const [cos, sin] = [Math.cos(tilt) / scale, Math.sin(tilt) / scale];
  const phase = random.next() * 2 * Math.PI;
  const shadowAt = 200 * Math.sin(phase);
  const grain = Array.from({ length: 4099 }, () => random.between(-6, 6));

  const pixels = new Uint8ClampedArray(width * height);
  for (let at = 0; at < pixels.length; at++) {
    const x = (at % width) - width / 2;
    const y = Math.floor(at / width) - height / 2;
    const nearness = 1 + (lean * y) / height;
    const across = (x * cos + y * sin) / nearness;
    const flat = (y * cos - x * sin) / nearness;
    const down =
      flat +
      (curl &&
        curl *
          (across / paper.width + 0.3) ** 2 *
          Math.cos(flat / 500 + phase));
    const ink =
      paper.inkAt(across, down) ??
      (card
        ? card.inkAt(
            (across - paper.width / 2) / 1.3 - card.width / 2 - 10,
            flat / 1.3,
          )
        : null);
    const worn =
      1 - (fade && fade * (0.8 + 0.2 * Math.sin(across / 23 + phase)));
    const tone =
      ink === null
        ? 80 + 25 * Math.sin(x / 9 + 3 * Math.sin(y / 170))
        : 232 - 200 * ink * worn;
    const shade =
      1 - (shadow && shadow / (1 + Math.exp((x * 0.6 - y + shadowAt) / 25)));
    pixels[at] = tone * shade + grain[at % grain.length];
  }

  const photo = sharp(pixels, { raw: { width, height, channels: 1 } })
    .blur(0.7)
    .rotate(90 * quarterTurns);
  return (
    exif
      ? photo.withMetadata({ orientation: [1, 8, 3, 6][quarterTurns] })
      : photo
  )
    .jpeg({ quality: 75 })
    .toBuffer();
}
