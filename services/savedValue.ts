import { createSignal, type Signal } from '@/lib/signal';
import { readStored, writeStored, type Schema } from './data/storedJson';
import { storage } from './storage';

/** Undefined while it loads, and null when there is none. */
export type SavedValue<T> = Signal<T | null | undefined>;

/**
 * A JSON value that survives a restart. One that fails its schema reads as none.
 * A key that starts with `uid:` is erased with that account.
 */
export function savedValue<T>(key: string, schema: Schema<T>): SavedValue<T> {
  const signal = createSignal<T | null | undefined>(undefined);
  void readStored(storage, key, schema).then((value) => {
    if (signal.get() === undefined) signal.set(value);
  });
  return {
    ...signal,
    set(value = null) {
      signal.set(value);
      void writeStored(storage, key, value);
    },
  };
}
