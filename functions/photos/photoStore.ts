import {
  photoDoc,
  type Photo,
  type PhotoKey,
  type PhotoSize,
} from '@/lib/photos';
import type { Tx } from '../core/store';

export type EncodedPhoto = Record<PhotoSize, Photo>;

const SIZES = ['full', 'thumb'] as const;

export function savePhoto(tx: Tx, key: PhotoKey, photo: EncodedPhoto): void {
  for (const size of SIZES) tx.set(photoDoc(key, size), photo[size]);
}

export function deletePhoto(tx: Tx, key: PhotoKey): void {
  for (const size of SIZES) tx.delete(photoDoc(key, size));
}
