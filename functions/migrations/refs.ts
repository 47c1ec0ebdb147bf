import { z } from 'zod/v3';
import { docRef } from '@/lib/refs';

export const formatSchema = z.object({
  /** The last format that the data has wholly reached. */
  version: z.number(),
  /** On the way to the next: the last path that each job has done, or null once it has finished. */
  cursors: z.record(z.string().nullable()).default({}),
});
export type Format = z.infer<typeof formatSchema>;

export const formatDoc = () => docRef<Format>('format/state');
