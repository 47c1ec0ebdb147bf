import type { z } from 'zod/v3';
import { logError } from '@/lib/log';
import type { DeviceStorage } from './ports';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** Null if the text is cut short or of another shape. */
export function parseStored<T>(text: string, schema: Schema<T>): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    logError('Dropped a malformed saved value', error);
    return null;
  }
}

/** Null if nothing is stored, or it is malformed or out of reach. */
export async function readStored<T>(
  storage: DeviceStorage,
  key: string,
  schema: Schema<T>,
): Promise<T | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : parseStored(text, schema);
  } catch (error) {
    logError('Could not read a saved value', error);
    return null;
  }
}

/** Null removes. A device that cannot save, as when a browser blocks cookies, carries on from memory. */
export const writeStored = (
  storage: DeviceStorage,
  key: string,
  value: unknown,
) =>
  (value === null
    ? storage.multiRemove([key])
    : storage.setItem(key, JSON.stringify(value))
  ).catch((error) => logError('Could not save a value', error));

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
