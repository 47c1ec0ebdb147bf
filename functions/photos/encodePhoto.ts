import type { Sharp } from 'sharp';
import { LIMITS } from '@/lib/limits';
import type { Photo } from '@/lib/photos';
import { refuse } from '@/lib/refusal';
import { inTurn } from '../core/inTurn';
import type { EncodedPhoto } from './photoStore';

const STORED_BYTES = 300_000;
const FORMATS = ['jpeg', 'png', 'webp'];

export const refuseDamagedPhoto = () =>
  refuse(
    'invalid-argument',
    'That file is damaged, or is not a JPEG, PNG or WebP photo.',
  );

/** Checks an upload's header against the limits, before any pixel is decoded. */
export async function openPhoto(bytes: Buffer): Promise<Sharp> {
  if (bytes.length === 0) refuseDamagedPhoto();
  if (bytes.length > LIMITS.photoBytes)
    refuse('resource-exhausted', 'A photo can be at most 8 MB.');
  // A native module: loaded on first use, so that cold starts do not pay for it.
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, {
    autoOrient: true,
    limitInputPixels: false,
    failOn: 'truncated',
  });
  const { format, width, height, isProgressive } = await image
    .metadata()
    .catch(refuseDamagedPhoto);
  if (!FORMATS.includes(format)) refuseDamagedPhoto();
  if (width * height > LIMITS.photoPixels)
    refuse('resource-exhausted', 'A photo can be at most 50 megapixels.');
  if (
    (format !== 'jpeg' || isProgressive) &&
    width * height > LIMITS.wholePhotoPixels
  )
    refuse(
      'resource-exhausted',
      'A PNG, WebP or progressive JPEG can be at most 16 megapixels.',
    );
  // A small file can still ask for thousands of passes.
  return image.timeout({ seconds: 30 }).flatten({ background: 'white' });
}

/** An instance serves 80 calls at once, and has the memory to decode one photo. */
export const decodeInTurn = <Result>(decode: () => Promise<Result>) =>
  inTurn('decode a photo', decode).catch(refuseDamagedPhoto);

async function fitWithin(image: Sharp, side: number): Promise<Photo> {
  const { data, info } = await image
    .clone()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer({ resolveWithObject: true });
  if (data.length > STORED_BYTES)
    return fitWithin(
      image,
      Math.round(
        Math.max(info.width, info.height) *
          Math.min(0.9, Math.sqrt(STORED_BYTES / data.length)),
      ),
    );
  return {
    jpeg: data.toString('base64'),
    width: info.width,
    height: info.height,
  };
}

/** Re-encodes an upload, which also drops its metadata, such as where it was taken. */
export async function encodePhoto(
  bytes: Buffer,
  { longestSide = 1600, quarterTurns = 0 } = {},
): Promise<EncodedPhoto> {
  const image = (await openPhoto(bytes)).rotate(90 * quarterTurns);
  return decodeInTurn(async () => ({
    full: await fitWithin(image, longestSide),
    thumb: await fitWithin(image, 480),
  }));
}
