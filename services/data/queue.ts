import { z } from 'zod/v3';
import { logError } from '@/lib/log';
import { queuedChangeSchema, type QueuedChange } from '@/lib/queuedChange';
import { createSignal, type Signal } from '@/lib/signal';
import {
  deliverChange,
  type SendResult,
  type Destinations,
} from './deliverChange';
import { backoffMs, type DeviceStorage, type Launch } from './ports';
import { parseStored, storedKeys, validEntries } from './storedJson';

const MOST_REMEMBERED = 200;

export type QueueState = {
  /** Oldest first. */
  waiting: QueuedChange[];
  failed: (QueuedChange & { problem: string })[];
  /** Commands that the server took, each with the first revision that holds it. */
  delivered: (QueuedChange & { revision: number })[];
  /** The device refused the last save, so what is waiting would not survive a restart. */
  inMemoryOnly: boolean;
};

export type QueueEvent = { change: QueuedChange } & (
  SendResult | { outcome: 'queued'; revision?: undefined; problem?: undefined }
);

export type QueueParts = Destinations & {
  uid: string;
  storage: DeviceStorage;
  launch: Launch;
  online: Signal<boolean>;
};

export type Queue = ReturnType<typeof createQueue>;

const hasFailed = (change: QueuedChange): change is QueueState['failed'][0] =>
  change.problem !== undefined;

const remember = <T>(list: T[], item: T) =>
  [...list, item].slice(-MOST_REMEMBERED);

/**
 * The SDK reaches `fetch` through a chain of promises, which drawing a tap would hold up.
 * Unlike a timer, this wait ends before the next frame or tap.
 */
async function letRequestsLeave() {
  for (let turn = 0; turn < 64; turn++) await Promise.resolve();
}

/** All that one account changes from this device, kept on it until the server has answered. */
export function createQueue(parts: QueueParts) {
  const { uid, storage, launch, online } = parts;
  const prefix = `${uid}:queue:`;
  const ownKey = prefix + launch.id;
  let current: QueueState = {
    waiting: [],
    failed: [],
    delivered: [],
    inMemoryOnly: false,
  };
  const state = createSignal(current);
  const listeners = new Set<(event: QueueEvent) => void>();
  const sendingTo = new Set<string>();
  const pauses = new Map<string, ReturnType<typeof setTimeout>>();
  const attempts = new WeakMap<QueuedChange, number>();
  // A new change must wait for the last launch's, or the rules would refuse those as late.
  let recovered = false;
  let closed = false;

  function update(changed: Partial<QueueState>) {
    current = { ...current, ...changed };
    state.set(current);
  }

  const announce = (event: QueueEvent) =>
    listeners.forEach((listener) => listener(event));

  async function save() {
    if (closed) return;
    const kept = [...current.failed, ...current.waiting];
    let inMemoryOnly = false;
    try {
      if (kept.length > 0) await storage.setItem(ownKey, JSON.stringify(kept));
      else await storage.multiRemove([ownKey]);
    } catch (error) {
      logError('Could not save the queue', error);
      inMemoryOnly = true;
    }
    if (inMemoryOnly !== current.inMemoryOnly) update({ inMemoryOnly });
  }

  function finish(change: QueuedChange, result: SendResult) {
    const { problem, revision } = result;
    const { waiting, failed, delivered } = current;
    update({
      waiting: waiting.filter((each) => each !== change),
      failed:
        problem === undefined
          ? failed
          : remember(failed, { ...change, problem }),
      delivered:
        revision === undefined
          ? delivered
          : remember(delivered, { ...change, revision }),
    });
    announce({ change, ...result });
    void save();
  }

  function pause(change: QueuedChange, failures: number) {
    attempts.set(change, failures + 1);
    const resume = () => pauses.delete(change.path) && sendNext();
    pauses.set(change.path, setTimeout(resume, backoffMs(failures)));
  }

  function endPauses() {
    pauses.forEach((timer) => clearTimeout(timer));
    pauses.clear();
  }

  async function send(change: QueuedChange) {
    sendingTo.add(change.path);
    const failures = attempts.get(change) ?? 0;
    const result = await deliverChange(parts, change, failures).catch(
      () => null,
    );
    sendingTo.delete(change.path);
    if (closed) return;
    if (result) finish(change, result);
    else pause(change, failures);
    sendNext();
  }

  /** One change at a time for each document, so that they arrive in order. */
  function sendNext() {
    if (!recovered || closed || !online.get()) return;
    for (const change of current.waiting)
      if (!sendingTo.has(change.path) && !pauses.has(change.path))
        void send(change);
  }

  async function add(changes: QueuedChange[]): Promise<void> {
    const unsent = changes.filter((change) => !hasFailed(change));
    current = {
      ...current,
      waiting: [...current.waiting, ...unsent].sort((a, b) => a.at - b.at),
      failed: [...current.failed, ...changes.filter(hasFailed)],
    };
    sendNext();
    await letRequestsLeave();
    state.set(current);
    for (const change of unsent)
      if (current.waiting.includes(change))
        announce({ change, outcome: 'queued' });
    await save();
  }

  async function takeOver(key: string) {
    const text = await storage.getItem(key);
    if (text === null || closed) return;
    const left = parseStored(text, z.array(z.unknown())) ?? [];
    // A takeover that was cut short leaves the same changes under two keys.
    const { waiting, failed } = current;
    const held = new Set([...waiting, ...failed].map(({ id }) => id));
    await add(
      validEntries(left, queuedChangeSchema).filter(({ id }) => !held.has(id)),
    );
    if (!closed && !current.inMemoryOnly) await storage.multiRemove([key]);
  }

  // A launch that is still running sends its own changes: two tabs never both do.
  async function recover() {
    const keys = await storedKeys(storage, prefix);
    await Promise.allSettled(
      keys
        .filter((key) => key !== ownKey)
        .map((key) =>
          launch.afterEndOf(key.slice(prefix.length), () => takeOver(key)),
        ),
    );
    recovered = true;
    sendNext();
  }

  const stopFollowing = online.subscribe(() => {
    endPauses();
    sendNext();
  });

  return {
    state,
    ready: recover(),
    add: (change: QueuedChange) => add([change]),
    dismiss(id: string) {
      update({ failed: current.failed.filter((each) => each.id !== id) });
      void save();
    },
    subscribe(listener: (event: QueueEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close() {
      closed = true;
      endPauses();
      stopFollowing();
    },
  };
}
