import { z } from 'zod/v3';
import { docRef, queryRef } from '@/lib/refs';
import { expiry, instant } from '@/lib/stored';
import { sha256 } from '../core/sha256';

export const downloadSchema = z.object({
  uid: z.string(),
  name: z.string(),
  /** In base64. */
  file: z.string(),
  createdAt: instant,
  expiresAt: expiry,
});
type Download = z.infer<typeof downloadSchema>;

export const downloadDoc = (id: string) => docRef<Download>(`downloads/${id}`);

export const downloadAt = (token: string) => downloadDoc(sha256(token));

export const downloadsBy = (uid: string) =>
  queryRef<Download>('downloads', { where: [['uid', '==', uid]] });
