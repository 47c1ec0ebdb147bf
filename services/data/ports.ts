import type { Fields } from '@/lib/patch';
import type { Ref } from '@/lib/refs';

/** The part of AsyncStorage that the data layer uses. */
export type DeviceStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type Database = {
  /** Reports only what the server has confirmed, never the SDK's own cache. */
  listen(
    ref: Ref,
    onData: (data: unknown) => void,
    onError: (error: unknown) => void,
  ): () => void;
  read(path: string): Promise<Fields | null>;
  /** Settles only once the server has answered. */
  merge(path: string, fields: Fields): Promise<void>;
};

export const isDenial = (error: unknown) =>
  (error as { code?: string }).code === 'permission-denied';
