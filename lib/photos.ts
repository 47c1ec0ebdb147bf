import { z } from 'zod/v3';
import { LIMITS } from './limits';
import { docRef } from './refs';
import { expiry } from './stored';

/** A JPEG in base64, small enough for one Firestore document. */
export const photoSchema = z.object({
  jpeg: z.string(),
  width: z.number(),
  height: z.number(),
  /** Set while it waits for its review to be posted. */
  expiresAt: expiry.optional(),
});
export type Photo = z.infer<typeof photoSchema>;

export type PhotoSize = 'full' | 'thumb';

/** A photo lives under the document that it belongs to, which decides who may read it. */
export type PhotoKey = { parentPath: string; photoId: string };

export const photoDoc = ({ parentPath, photoId }: PhotoKey, size: PhotoSize) =>
  docRef<Photo>(`${parentPath}/photos/${photoId}-${size}`, { transient: true });

export const photoUri = (photo: Pick<Photo, 'jpeg'>) =>
  `data:image/jpeg;base64,${photo.jpeg}`;

/** An upload, in base64. */
export const photoField = z
  .string()
  .max(Math.ceil(LIMITS.photoBytes / 3) * 4, 'A photo can be at most 8 MB.');
