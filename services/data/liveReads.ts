import { replaceEqualDeep } from '@tanstack/query-core';
import isEqual from 'fast-deep-equal';
import { logError } from '@/lib/log';
import type { QueuedWrite } from '@/lib/queuedChange';
import type { Ref } from '@/lib/refs';
import { covers, findIn, overlay, type ReadData } from './overlay';
import { backoffMs, isDenial, type Database } from './ports';
import type { Queue, QueueEvent } from './queue';
import { refKey, type SavedReads } from './savedReads';
import { createWatchdog } from './watchdog';

// Going back to a screen within this time costs no new reads.
const LINGER_MS = 5 * 60_000;
// Even a refused try is billed.
const LONGEST_RETRY_MS = 5 * 60_000;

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

type LiveRead = {
  ref: Ref;
  known: LiveState<ReadData>;
  /** `known`, with the queue's writes laid over it. */
  shown: LiveState<ReadData>;
  /** Writes that the server has taken, and the listener has yet to report. */
  unechoed: QueuedWrite[];
  watchers: Set<() => void>;
  failures: number;
  stopListening?: () => void;
  /** To end a read that nobody watches, or to retry one that somebody does. */
  timer?: ReturnType<typeof setTimeout>;
};

export const LOADING = { status: 'loading' } as const;

/** One listener per ref, shared by all who watch it, backed by the saved copy and restarted when it fails. */
export function createLiveReads(
  database: Database,
  saved: SavedReads,
  queue: Queue,
) {
  const reads = new Map<string, LiveRead>();
  const watchdog = createWatchdog<LiveRead>(() => {
    // No echo comes of a document that was deleted at once. The new connection has the last word.
    for (const read of reads.values()) if (read.known.fresh) read.unechoed = [];
    database.reconnect();
  });
  let closed = false;

  function show(read: LiveRead, known: LiveState<ReadData>) {
    const { ref, shown } = read;
    let next = (read.known = known);
    if (known.status === 'ready') {
      let { data } = known;
      for (const change of queue.state.get().waiting)
        if (change.kind === 'write' && covers(ref, change.path))
          data = overlay(ref, data, change);
      next = { ...known, data };
    }
    // What is unchanged keeps its identity, so the echo of one's own write draws nothing.
    read.shown = replaceEqualDeep(shown, next);
    if (read.shown !== shown) read.watchers.forEach((notify) => notify());
  }

  function keep(read: LiveRead, data: ReadData, fresh: boolean) {
    if (!read.ref.transient) saved.save(read.ref, data);
    show(read, { status: 'ready', data, fresh });
  }

  function showSaved(read: LiveRead) {
    if (read.known.status !== 'loading') return;
    const data = saved.load(read.ref);
    if (data !== undefined) show(read, { status: 'ready', data, fresh: false });
  }

  function stop(read: LiveRead) {
    clearTimeout(read.timer);
    watchdog.settle(read);
    read.stopListening?.();
    read.stopListening = undefined;
    if (read.watchers.size === 0) reads.delete(refKey(read.ref));
  }

  function retryLater(read: LiveRead) {
    stop(read);
    if (read.watchers.size === 0) return;
    const wait = backoffMs(read.failures++, LONGEST_RETRY_MS);
    read.timer = setTimeout(() => listen(read), wait);
  }

  /** Writes go by another connection, so an answer may be older than one that the server has taken. */
  function onData(read: LiveRead, data: ReadData) {
    const { ref } = read;
    read.failures = 0;
    read.unechoed = read.unechoed.filter(
      ({ path, at }) => (findIn(ref, data, path)?.at ?? 0) < at,
    );
    if (read.unechoed.length === 0) watchdog.settle(read);
    for (const write of read.unechoed) data = overlay(ref, data, write);
    keep(read, data, true);
  }

  function onError(read: LiveRead, error: unknown) {
    const { known, ref } = read;
    retryLater(read);
    if (isDenial(error)) {
      // Access has changed, so the other reads may be out of date too.
      if (known.status === 'ready') database.reconnect();
      void saved.forget((each) => isEqual(each, ref));
      if (known.status !== 'denied') show(read, { status: 'denied' });
      return;
    }
    logError('A listener failed', error);
    show(
      read,
      known.status === 'ready'
        ? { ...known, fresh: false }
        : { status: 'failed' },
    );
  }

  function listen(read: LiveRead) {
    if (closed || read.stopListening) return;
    clearTimeout(read.timer);
    read.unechoed = [];
    watchdog.expect(read);
    read.stopListening = database.listen(
      read.ref,
      (data) => onData(read, data),
      (error) => onError(read, error),
    );
  }

  function retryNow(read: LiveRead) {
    if (read.stopListening) return;
    listen(read);
    if (read.known.status === 'denied' || read.known.status === 'failed')
      show(read, LOADING);
  }

  function readOf(ref: Ref): LiveRead {
    const key = refKey(ref);
    let read = reads.get(key);
    if (!read) {
      read = {
        ref,
        known: LOADING,
        shown: LOADING,
        unechoed: [],
        watchers: new Set(),
        failures: 0,
      };
      reads.set(key, read);
      showSaved(read);
    }
    return read;
  }

  const readsOver = (path: string) =>
    [...reads.values()].filter(({ ref }) => covers(ref, path));

  function followQueue(read: LiveRead, event: QueueEvent) {
    const { ref, known } = read;
    if (known.status !== 'ready') return;
    const { change, outcome, revision = 0 } = event;
    const held = findIn(ref, known.data, change.path);
    if (change.kind === 'command') {
      if (read.stopListening && Number(held?.revision) < revision)
        watchdog.expect(read);
    } else if (outcome === 'written' && (held?.at ?? 0) < change.at) {
      // The answer to a write can outrun the listener, which must then soon follow, unless it filters.
      if (read.stopListening && !('where' in ref)) {
        read.unechoed.push(change);
        watchdog.expect(read);
      }
      keep(read, overlay(ref, known.data, change), known.fresh);
    } else show(read, known);
  }

  queue.subscribe((event) =>
    readsOver(event.change.path).forEach((read) => followQueue(read, event)),
  );
  void saved.ready.then(() => reads.forEach(showSaved));

  return {
    state: (ref: Ref): LiveState<unknown> => readOf(ref).shown,

    watch(ref: Ref, notify: () => void): () => void {
      const read = readOf(ref);
      read.watchers.add(notify);
      clearTimeout(read.timer);
      retryNow(read);
      return () => {
        read.watchers.delete(notify);
        if (read.watchers.size > 0) return;
        if (read.stopListening)
          read.timer = setTimeout(() => stop(read), LINGER_MS);
        else stop(read);
      };
    },

    /** Listens again, without waiting, to a read that failed or was denied. */
    retry: (ref: Ref) => retryNow(readOf(ref)),

    /** The `at` of the newest version of a document that this device has seen. */
    lastStamp: (path: string) =>
      Math.max(
        0,
        ...readsOver(path).map(
          ({ ref, shown }) => findIn(ref, shown.data, path)?.at ?? 0,
        ),
      ),

    /** Every read that this device holds a copy of. */
    copies: saved.all,

    /** Ends the matching reads and erases their saved copies. */
    forget(matches: (ref: Ref) => boolean): Promise<void> {
      for (const read of [...reads.values()].filter(({ ref }) =>
        matches(ref),
      )) {
        retryLater(read);
        show(read, { status: 'denied' });
      }
      return saved.forget(matches);
    },

    close() {
      closed = true;
      reads.forEach(stop);
    },
  };
}
