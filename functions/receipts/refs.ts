import { z } from 'zod/v3';
import { photoSchema } from '@/lib/photos';
import { readingSchema } from '@/lib/receipts/reading';
import { docRef } from '@/lib/refs';
import { expiry } from '@/lib/stored';

/** A receipt that has been read, and waits for its bill. */
export const scanSchema = z.object({
  reading: readingSchema,
  photos: z.array(photoSchema),
  expiresAt: expiry,
});
export type Scan = z.infer<typeof scanSchema>;

export const scanDoc = (uid: string, scanId: string) =>
  docRef<Scan>(`users/${uid}/scans/${scanId}`);
