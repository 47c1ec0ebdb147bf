import type { Fields } from '@/lib/patch';
import type { QueuedCommand } from '@/lib/queuedChange';
import type { Ref } from '@/lib/refs';
import type { ReadData } from './overlay';

/** The part of AsyncStorage that the data layer uses. */
export type DeviceStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type Database = {
  /** Reports only what the server has confirmed, never the SDK's own cache, and only what passes its schema. */
  listen(
    ref: Ref,
    onData: (data: ReadData) => void,
    onError: (error: unknown) => void,
  ): () => void;
  read(path: string): Promise<Fields | undefined>;
  /** Settles only once the server has answered. */
  merge(path: string, fields: Fields): Promise<void>;
  /** Opens a new connection for the listeners, which carry on from where they were. */
  reconnect(): void;
  close(): void;
};

/** `revision` is the first of its document's to hold the change. */
export type SendCommand = (
  command: QueuedCommand,
) => Promise<{ revision: number }>;

/** One run of the app: a launch on a phone, or a tab in a browser. */
export type Launch = {
  id: string;
  /** Runs `takeOver` once the other launch has ended. It waits for that only if it has ended already. */
  afterEndOf(otherId: string, takeOver: () => Promise<void>): Promise<void>;
  end(): void;
};

export const isDenial = (error: unknown) =>
  (error as { code?: string }).code === 'permission-denied';

/** Doubles from about a second, and is random, so that a table of phones does not retry as one. */
export const backoffMs = (failures: number, longest = 30_000) =>
  Math.min(1000 * 2 ** failures, longest) * (0.5 + Math.random() / 2);
