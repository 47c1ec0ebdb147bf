import uuid from 'react-native-uuid';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import type { Patch } from '@/lib/patch';
import type { DocRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';
import { createLiveReads } from './liveReads';
import type { DeviceStorage } from './ports';
import { createQueue, type QueueParts } from './queue';
import { createSavedReads } from './savedReads';
import { storedKeys } from './storedJson';

// Housekeeping waits until the first screen is up.
const TRIM_AFTER_MS = 20_000;

/** Its reply says which revision holds it, and so when to stop previewing it. */
export type QueueableCommand = {
  [N in CommandName]: CommandOutput<N> extends { revision: number } ? N : never;
}[CommandName];

export type AccountData = ReturnType<typeof openAccountData>;

/** One account's reads and queued changes on this device. */
export function openAccountData(parts: QueueParts & { now(): Instant }) {
  const { uid, database, storage, launch, now } = parts;
  const saved = createSavedReads(storage, uid);
  const queue = createQueue(parts);
  const reads = createLiveReads(database, saved, queue);
  const trimming = setTimeout(saved.trim, TRIM_AFTER_MS);
  let lastAt = 0;

  function stamp({ path }: DocRef<unknown>) {
    // Later than anything seen or queued, even if the clock has since been set back.
    const latest = Math.max(
      lastAt,
      reads.lastStamp(path),
      queue.state.get().waiting.at(-1)?.at ?? 0,
    );
    lastAt = Math.max(now(), latest + 1);
    return { id: uuid.v4(), path, at: lastAt };
  }

  return {
    uid,
    reads,
    queue,

    /** Shows a change to one's own document at once, and sends it when it can. */
    write: <T extends { at: number }>(
      ref: DocRef<T>,
      fields: Patch<Omit<T, 'at'>>,
      ifRefused: string,
    ) => queue.add({ ...stamp(ref), kind: 'write', fields, ifRefused }),

    /** Sends a command when it can, after earlier ones that change the same document. */
    send: <N extends QueueableCommand>(
      ref: DocRef<unknown>,
      name: N,
      input: CommandInput<N>,
    ) => queue.add({ ...stamp(ref), kind: 'command', name, input }),

    close() {
      clearTimeout(trimming);
      queue.close();
      reads.close();
      saved.close();
      database.close();
      launch.end();
    },
  };
}

/** Removes a closed account from the device: all its keys start with its uid. */
export async function eraseAccountData(storage: DeviceStorage, uid: string) {
  await storage.multiRemove(await storedKeys(storage, `${uid}:`));
}
