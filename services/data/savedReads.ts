import type { Ref } from '@/lib/refs';
import type { DeviceStorage } from './ports';

// Android gives AsyncStorage 6 MB in all, and the outbox must always fit.
const BUDGET_CHARACTERS = 2_000_000;
const SAVE_DELAY_MS = 100;

export const refKey = (ref: Ref) => JSON.stringify(ref);

export type SavedReads = ReturnType<typeof createSavedReads>;

/** The device's copy of what one account has read. */
export function createSavedReads(storage: DeviceStorage, uid: string) {
  const prefix = `${uid}:read:`;
  const unsaved = new Map<string, unknown>();

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  const refIn = (key: string): Ref => JSON.parse(key.slice(prefix.length));

  async function loadKey(key: string): Promise<unknown> {
    if (unsaved.has(key)) return unsaved.get(key);
    return JSON.parse((await storage.getItem(key)) ?? '{}').data;
  }

  /** Drops the copies saved longest ago until the rest fit the budget. */
  async function trim() {
    const copies = await Promise.all(
      (await storedKeys()).map(async (key) => {
        const text = (await storage.getItem(key)) ?? '{}';
        return {
          key,
          size: text.length,
          savedAt: JSON.parse(text).savedAt as number,
        };
      }),
    );
    let used = 0;
    const excess = copies
      .sort((a, b) => b.savedAt - a.savedAt)
      .filter(({ size }) => (used += size) > BUDGET_CHARACTERS);
    await storage.multiRemove(excess.map(({ key }) => key));
  }

  function flush() {
    for (const [key, data] of unsaved) {
      storage
        .setItem(key, JSON.stringify({ savedAt: Date.now(), data }))
        .catch(trim);
    }
    unsaved.clear();
  }

  return {
    trim,
    load: (ref: Ref) => loadKey(prefix + refKey(ref)),
    async all() {
      const keys = new Set([...unsaved.keys(), ...(await storedKeys())]);
      return Promise.all(
        [...keys].map(async (key) => ({
          ref: refIn(key),
          data: await loadKey(key),
        })),
      );
    },
    close: () => unsaved.clear(),
    save(ref: Ref, data: unknown) {
      // Later, so that a burst of votes is painted first and saved once.
      if (unsaved.size === 0) setTimeout(flush, SAVE_DELAY_MS);
      unsaved.set(prefix + refKey(ref), data);
    },
    async forget(matches: (ref: Ref) => boolean) {
      const isMatch = (key: string) => matches(refIn(key));
      for (const key of [...unsaved.keys()].filter(isMatch))
        unsaved.delete(key);
      await storage.multiRemove((await storedKeys()).filter(isMatch));
    },
  };
}
