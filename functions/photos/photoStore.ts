import {
  photoDoc,
  type Photo,
  type PhotoKey,
  type PhotoSize,
} from '@/lib/photos';
import type { Reader, Tx } from '../core/store';

export type EncodedPhoto = Record<PhotoSize, Photo>;

const SIZES = ['full', 'thumb'] as const;

export function savePhoto(tx: Tx, key: PhotoKey, photo: EncodedPhoto): void {
  for (const size of SIZES) tx.set(photoDoc(key, size), photo[size]);
}

export function deletePhoto(tx: Tx, key: PhotoKey): void {
  for (const size of SIZES) tx.delete(photoDoc(key, size));
}

const pictureOf = ({ jpeg, width, height }: Photo) => ({ jpeg, width, height });

/** A stored photo, ready to be saved under another document. */
export async function readPhoto(
  reader: Reader,
  key: PhotoKey,
): Promise<EncodedPhoto | null> {
  const [full, thumb] = await reader.getAll([
    photoDoc(key, 'full'),
    photoDoc(key, 'thumb'),
  ]);
  return full && thumb
    ? { full: pictureOf(full), thumb: pictureOf(thumb) }
    : null;
}
