import { photoDoc, type Photo, type PhotoKey } from '@/lib/photos';
import type { Reader } from '../core/store';
import type { EncodedPhoto } from './photoStore';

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
