import { createSignal, type Signal } from '@/lib/signal';
import { storage } from './storage';

/**
 * A JSON value that survives a restart: undefined while it loads, null when there
 * is none. A key that starts with `uid:` is erased when that account signs out.
 */
export function savedValue<T>(key: string): Signal<T | null | undefined> {
  const signal = createSignal<T | null | undefined>(undefined);
  void storage.getItem(key).then((text) => {
    if (signal.get() === undefined) signal.set(JSON.parse(text ?? 'null'));
  });
  return {
    ...signal,
    set(value = null) {
      signal.set(value);
      void (value === null
        ? storage.removeItem(key)
        : storage.setItem(key, JSON.stringify(value)));
    },
  };
}
