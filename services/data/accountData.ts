import type { Patch } from '@/lib/patch';
import { FORMAT_VERSION, type DocRef } from '@/lib/refs';
import { createLiveReads } from './liveReads';
import { createOutbox, type OutboxParts } from './outbox';
import type { DeviceStorage } from './ports';
import { createSavedReads } from './savedReads';

// Housekeeping waits until the first screen is up.
const TRIM_AFTER_MS = 20_000;

export type AccountData = ReturnType<typeof openAccountData>;

/** One account's reads and queued writes on this device. */
export function openAccountData(parts: OutboxParts) {
  const { uid, database, storage, launch } = parts;
  const saved = createSavedReads(storage, uid);
  const outbox = createOutbox(parts);
  const reads = createLiveReads(database, saved, outbox);
  const trimming = setTimeout(saved.trim, TRIM_AFTER_MS);
  let lastAt = 0;

  function close() {
    clearTimeout(trimming);
    outbox.close();
    reads.close();
    saved.close();
    database.close();
    launch.end();
  }

  return {
    uid,
    reads,
    outbox,
    close,

    /** Shows a change to one's own document at once, and sends it when it can. */
    queue<T extends { at: number }>(
      ref: DocRef<T>,
      patch: Patch<Omit<T, 'at'>>,
      ifRefused: string,
    ) {
      // Later than anything seen, even if this device's clock runs behind another's.
      lastAt = Math.max(Date.now(), lastAt + 1, reads.lastStamp(ref.path) + 1);
      return outbox.add({
        path: ref.path,
        fields: { ...patch, at: lastAt, v: FORMAT_VERSION },
        ifRefused,
      });
    },
  };
}

/** Removes a closed account from the device: all its keys start with its uid. */
export async function eraseAccountData(storage: DeviceStorage, uid: string) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(`${uid}:`)));
}
