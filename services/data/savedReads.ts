import type { Ref, WithId } from '@/lib/refs';
import { covers, splitPath } from './overlay';
import type { DeviceStorage } from './ports';

// Android gives AsyncStorage 6 MB in all, and the queue must always fit.
const BUDGET_CHARACTERS = 2_000_000;
const SAVE_DELAY_MS = 100;

type Copy = { savedAt: number; data: unknown };

export const refKey = (ref: Ref) => JSON.stringify(ref);

export type SavedReads = ReturnType<typeof createSavedReads>;

/** The device's copy of what one account has read. */
export function createSavedReads(storage: DeviceStorage, uid: string) {
  const prefix = `${uid}:read:`;
  const unsaved = new Map<string, Copy>();

  const refIn = (key: string): Ref => JSON.parse(key.slice(prefix.length));

  async function keysOf(matches: (ref: Ref) => boolean) {
    const keys = new Set([...(await storage.getAllKeys()), ...unsaved.keys()]);
    return [...keys].filter(
      (key) => key.startsWith(prefix) && matches(refIn(key)),
    );
  }

  async function newestFirst(keys: string[]) {
    const copies = await Promise.all(
      keys.map(async (key) => {
        const text = (await storage.getItem(key)) ?? '{}';
        const copy: Copy = unsaved.get(key) ?? JSON.parse(text);
        return { ...copy, key, ref: refIn(key), size: text.length };
      }),
    );
    return copies.sort((a, b) => b.savedAt - a.savedAt);
  }

  const all = async () => newestFirst(await keysOf(() => true));

  /** Drops the copies saved longest ago until the rest fit the budget. */
  async function trim() {
    let used = 0;
    const excess = (await all()).filter(
      ({ size }) => (used += size) > BUDGET_CHARACTERS,
    );
    await storage.multiRemove(excess.map(({ key }) => key));
  }

  function flush() {
    for (const [key, copy] of unsaved)
      storage.setItem(key, JSON.stringify(copy)).catch(trim);
    unsaved.clear();
  }

  return {
    all,
    trim,
    close: () => unsaved.clear(),

    async load(ref: Ref): Promise<unknown> {
      if (ref.kind === 'query')
        return (await newestFirst([prefix + refKey(ref)]))[0]?.data;
      // A plan seen only in Home's list still opens offline.
      const { id } = splitPath(ref.path);
      const copies = await newestFirst(
        await keysOf((each) => covers(each, ref.path)),
      );
      return copies
        .map(({ data }) =>
          Array.isArray(data)
            ? data.find((each: WithId<object>) => each.id === id)
            : data,
        )
        .find((data) => data !== undefined);
    },

    save(ref: Ref, data: unknown) {
      // Later, so that a burst of votes is painted first and saved once.
      if (unsaved.size === 0) setTimeout(flush, SAVE_DELAY_MS);
      unsaved.set(prefix + refKey(ref), { savedAt: Date.now(), data });
    },

    async forget(matches: (ref: Ref) => boolean) {
      const keys = await keysOf(matches);
      for (const key of keys) unsaved.delete(key);
      await storage.multiRemove(keys);
    },
  };
}
