import type { z } from 'zod/v3';
import { logError } from '@/lib/log';
import type { DeviceStorage } from './ports';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** Null if nothing is stored, or it is cut short, of another shape or out of reach. */
export async function readStored<T>(
  storage: DeviceStorage,
  key: string,
  schema: Schema<T>,
): Promise<T | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    logError('Could not read a saved value', error);
    return null;
  }
}

export async function storedKeys(storage: DeviceStorage, prefix: string) {
  try {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  } catch (error) {
    logError('Could not list the saved values', error);
    return [];
  }
}

/** Those that pass, so that a bad entry costs only itself. */
export const validEntries = <T>(entries: unknown[], schema: Schema<T>): T[] =>
  entries.flatMap((entry) => {
    const { success, data, error } = schema.safeParse(entry);
    if (!success) logError('Dropped a malformed entry', error);
    return success ? [data] : [];
  });
