import type { Fields } from '@/lib/patch';
import type { Ref } from '@/lib/refs';
import { covers, overlay, splitPath } from './overlay';
import { isDenial, type Database } from './ports';
import type { Queue } from './queue';
import { refKey, type SavedReads } from './savedReads';

// Going back to a screen within this time costs no new reads.
const LINGER_MS = 5 * 60_000;

export type LiveState<T> =
  | {
      status: 'loading' | 'denied' | 'failed';
      data?: undefined;
      fresh?: undefined;
    }
  | {
      status: 'ready';
      data: T;
      /** From the server, and not only from the device's saved copy. */
      fresh: boolean;
    };

type Entry = {
  ref: Ref;
  known: LiveState<unknown>;
  /** `known`, with the queue's writes laid over it. */
  shown: LiveState<unknown>;
  watchers: Set<() => void>;
  stopListening?: () => void;
  linger?: ReturnType<typeof setTimeout>;
};

export const LOADING = { status: 'loading' } as const;

/** One listener per ref, shared by all who watch it and backed by the saved copy. */
export function createLiveReads(
  database: Database,
  saved: SavedReads,
  queue: Queue,
) {
  const entries = new Map<string, Entry>();

  function show(entry: Entry, known: LiveState<unknown>) {
    const queued = queue.state
      .get()
      .waiting.filter((change) => change.kind === 'write')
      .filter(({ path }) => covers(entry.ref, path));
    entry.known = known;
    entry.shown =
      known.status === 'ready'
        ? { ...known, data: queued.reduce(overlay, known.data) }
        : known;
    entry.watchers.forEach((notify) => notify());
  }

  function keep(entry: Entry, data: unknown, fresh: boolean) {
    saved.save(entry.ref, data);
    show(entry, { status: 'ready', data, fresh });
  }

  function listen(entry: Entry) {
    const { ref } = entry;
    entry.stopListening = database.listen(
      ref,
      (data) =>
        ref.transient
          ? show(entry, { status: 'ready', data, fresh: true })
          : keep(entry, data, true),
      (error) => {
        entry.stopListening = undefined;
        if (isDenial(error))
          void saved.forget((each) => refKey(each) === refKey(ref));
        show(entry, { status: isDenial(error) ? 'denied' : 'failed' });
      },
    );
    show(entry, LOADING);
    void saved.load(ref).then((data) => {
      if (data !== undefined && entry.known.status === 'loading')
        show(entry, { status: 'ready', data, fresh: false });
    });
  }

  function stop(entry: Entry) {
    clearTimeout(entry.linger);
    entry.stopListening?.();
    entry.stopListening = undefined;
    if (entry.watchers.size === 0) entries.delete(refKey(entry.ref));
  }

  const entriesOver = (path: string) =>
    [...entries.values()].filter(({ ref }) => covers(ref, path));

  queue.subscribe(({ change, outcome }) => {
    if (change.kind !== 'write') return;
    for (const entry of entriesOver(change.path)) {
      const { known } = entry;
      // After a reconnect the answer to a write can outrun the listener.
      if (
        outcome === 'written' &&
        known.status === 'ready' &&
        stampIn(known.data, change.path) < change.at
      ) {
        keep(entry, overlay(known.data, change), known.fresh);
      } else show(entry, known);
    }
  });

  return {
    state: (ref: Ref): LiveState<unknown> =>
      entries.get(refKey(ref))?.shown ?? LOADING,

    watch(ref: Ref, notify: () => void): () => void {
      const entry: Entry = entries.get(refKey(ref)) ?? {
        ref,
        known: LOADING,
        shown: LOADING,
        watchers: new Set(),
      };
      entries.set(refKey(ref), entry);
      entry.watchers.add(notify);
      clearTimeout(entry.linger);
      if (!entry.stopListening) listen(entry);
      return () => {
        entry.watchers.delete(notify);
        if (entry.watchers.size > 0) return;
        if (entry.stopListening)
          entry.linger = setTimeout(() => stop(entry), LINGER_MS);
        else stop(entry);
      };
    },

    /** Listens again to a read that failed or was denied. */
    retry(ref: Ref) {
      const entry = entries.get(refKey(ref));
      if (entry && !entry.stopListening) listen(entry);
    },

    /** The `at` of the newest version of a document that this device has seen. */
    lastStamp: (path: string) =>
      Math.max(
        0,
        ...entriesOver(path).map(({ shown }) => stampIn(shown.data, path)),
      ),

    /** Every read that this device holds a copy of. */
    copies: saved.all,

    /** Ends the matching reads and erases their saved copies. */
    forget(matches: (ref: Ref) => boolean): Promise<void> {
      for (const entry of [...entries.values()].filter(({ ref }) =>
        matches(ref),
      )) {
        stop(entry);
        show(entry, { status: 'denied' });
      }
      return saved.forget(matches);
    },

    close: () => entries.forEach(stop),
  };
}

function stampIn(data: unknown, path: string): number {
  const { id } = splitPath(path);
  const document = ([data].flat() as (Fields | null | undefined)[]).find(
    (each) => each?.id === id,
  );
  return Number(document?.at ?? 0);
}
