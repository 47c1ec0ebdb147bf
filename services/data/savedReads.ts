import { z } from 'zod/v3';
import { logError } from '@/lib/log';
import type { Ref } from '@/lib/refs';
import { covers, findIn, type ReadData } from './overlay';
import type { DeviceStorage } from './ports';
import { readSavedData } from './readDocument';
import { parseStored, storedKeys } from './storedJson';

// Android gives AsyncStorage 6 MB in all, and the queue must always fit.
const BUDGET_CHARACTERS = 2_000_000;
// So that no one read pushes out all the others.
const LONGEST_COPY = BUDGET_CHARACTERS / 4;
const SAVE_DELAY_MS = 100;

export const refKey = (ref: Ref) => JSON.stringify(ref);

export const savedRefSchema = z
  .object({
    kind: z.enum(['doc', 'query']),
    path: z.string(),
    where: z.array(z.array(z.unknown())).optional(),
  })
  .passthrough()
  .transform((ref) => ref as Ref);

export const copySchema = z.object({ savedAt: z.number(), data: z.unknown() });

export type SavedReads = ReturnType<typeof createSavedReads>;

/**
 * The device's copy of what one account has read. It is held in memory as text,
 * so that a screen's first frame has its data, and parsed only when asked for.
 */
export function createSavedReads(storage: DeviceStorage, uid: string) {
  const prefix = `${uid}:read:`;
  const copies = new Map<string, { ref: Ref; text: string }>();
  const unsaved = new Map<string, { ref: Ref; data: ReadData }>();
  let closed = false;

  const refIn = (key: string) =>
    parseStored(key.slice(prefix.length), savedRefSchema);

  async function remove(keys: string[]) {
    for (const key of keys) {
      copies.delete(key);
      unsaved.delete(key);
    }
    if (keys.length === 0) return;
    await storage
      .multiRemove(keys)
      .catch((error) => logError('Could not remove a saved read', error));
  }

  async function loadAll() {
    const stored = await storage.multiGet(await storedKeys(storage, prefix));
    for (const [key, text] of stored) {
      const ref = refIn(key);
      if (!ref || !text) void remove([key]);
      else if (!copies.has(key)) copies.set(key, { ref, text });
    }
  }

  const newestFirst = (matches: (ref: Ref, key: string) => boolean) =>
    [...copies]
      .filter(([key, { ref }]) => matches(ref, key))
      .flatMap(([key, { ref, text }]) => {
        const copy = parseStored(text, copySchema);
        if (!copy) void remove([key]);
        return copy ? [{ ...copy, key, ref, size: text.length }] : [];
      })
      .sort((a, b) => b.savedAt - a.savedAt);

  /** Drops the copies saved longest ago until the rest fit the budget. */
  function trim() {
    let used = 0;
    const excess = newestFirst(() => true).filter(
      ({ size }) => size > LONGEST_COPY || (used += size) > BUDGET_CHARACTERS,
    );
    return remove(excess.map(({ key }) => key));
  }

  function flush() {
    for (const [key, { ref, data }] of unsaved) {
      const text = JSON.stringify({ savedAt: Date.now(), data });
      copies.set(key, { ref, text });
      if (text.length > LONGEST_COPY) void remove([key]);
      else
        storage
          .setItem(key, text)
          .catch((error) => logError('Could not save a read', error));
    }
    unsaved.clear();
    let used = 0;
    for (const { text } of copies.values()) used += text.length;
    if (used > BUDGET_CHARACTERS) void trim();
  }

  return {
    ready: loadAll().catch((error) =>
      logError('Could not load the saved reads', error),
    ),

    load(ref: Ref): ReadData | undefined {
      if (unsaved.size > 0) flush();
      const ownKey = prefix + refKey(ref);
      // A plan seen only in Home's list still opens offline.
      const sources = newestFirst((each, key) =>
        ref.kind === 'doc' ? covers(each, ref.path) : key === ownKey,
      );
      for (const source of sources) {
        const data = readSavedData(source.ref, source.data);
        const found =
          ref.kind === 'doc' ? findIn(source.ref, data, ref.path) : data;
        if (found !== undefined) return found;
      }
    },

    all() {
      flush();
      return newestFirst(() => true).map(({ ref, data }) => ({
        ref,
        data: readSavedData(ref, data),
      }));
    },

    save(ref: Ref, data: ReadData) {
      if (closed) return;
      // Later, so that a burst of votes is painted first and saved once.
      if (unsaved.size === 0) setTimeout(flush, SAVE_DELAY_MS);
      unsaved.set(prefix + refKey(ref), { ref, data });
    },

    async forget(matches: (ref: Ref) => boolean) {
      const isMatch = (key: string) => {
        const ref = refIn(key);
        return !ref || matches(ref);
      };
      await remove([...copies.keys(), ...unsaved.keys()].filter(isMatch));
      // Another tab may have saved more.
      await remove((await storedKeys(storage, prefix)).filter(isMatch));
    },

    close() {
      closed = true;
      unsaved.clear();
    },
  };
}
