import uuid from 'react-native-uuid';
import type { CommandInput, CommandName, CommandOutput } from '@/lib/commands';
import type { Patch } from '@/lib/patch';
import type { DocRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';
import { createLiveReads } from './liveReads';
import { createQueue, type QueueParts } from './queue';
import { createSavedReads } from './savedReads';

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
    /** Settles once the saved reads and unsent changes are at hand. */
    ready: Promise.all([saved.ready, queue.ready]),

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
      queue.close();
      reads.close();
      saved.close();
      database.close();
      launch.end();
    },
  };
}
