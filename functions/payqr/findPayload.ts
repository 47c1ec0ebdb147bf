import { readFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';
import { readPayload } from '@/lib/payqr/payload';
import { decodeInTurn, openPhoto } from '../photos/encodePhoto';

// As it is, then enlarged, for a code whose squares are only two or three pixels wide.
const ZOOMS = [1, 2];
const MOST_PIXELS = 16_000_000;

async function loadDecoder() {
  const { prepareZXingModule, readBarcodes } =
    await import('zxing-wasm/reader');
  // Left to itself, it would fetch this from a CDN.
  const wasm = await readFile(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
  });
  return readBarcodes;
}

let decoder: ReturnType<typeof loadDecoder> | undefined;

async function codesIn(image: Sharp): Promise<string[]> {
  const readBarcodes = await (decoder ??= loadDecoder());
  const { data, info } = await decodeInTurn(() =>
    image
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
  const codes = await readBarcodes(
    { ...info, data: new Uint8ClampedArray(data), colorSpace: 'srgb' },
    { formats: ['QRCode'], tryHarder: true, tryInvert: true },
  );
  // Not its `text`: a guessed encoding would not be drawn again byte for byte.
  const texts = codes
    .filter(({ isValid }) => isValid)
    .map(({ bytes }) => Buffer.from(bytes).toString());
  return [...new Set(texts)];
}

/** The one QR Ph code in a picture, such as a wallet app's whole screen. */
export async function findPayload(
  picture: Buffer,
): Promise<{ payload: string } | { problem: string }> {
  const image = await openPhoto(picture);
  const { width, height } = (await image.metadata()).autoOrient;
  const mostZoom = Math.sqrt(MOST_PIXELS / (width * height));
  let problem = 'There is no QR code in that picture.';

  for (const zoom of new Set(ZOOMS.map((each) => Math.min(each, mostZoom)))) {
    const codes = await codesIn(image.clone().resize(Math.ceil(width * zoom)));
    const [payload, another] = codes.filter((code) => {
      const read = readPayload(code);
      if ('problem' in read) problem = read.problem;
      return 'fields' in read;
    });
    if (another)
      return { problem: 'That picture has more than one QR Ph code.' };
    if (payload) return { payload };
  }
  return { problem };
}
