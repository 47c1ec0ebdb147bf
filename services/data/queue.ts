import { z } from 'zod/v3';
import { logError } from '@/lib/log';
import { queuedChangeSchema, type QueuedChange } from '@/lib/queuedChange';
import { createSignal, type Signal } from '@/lib/signal';
import {
  deliverChange,
  type Delivery,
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
  Delivery | { outcome: 'queued'; revision?: undefined; problem?: undefined }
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

/** All that one account changes from this device, kept on it until the server has answered. */
export function createQueue(parts: QueueParts) {
  const { uid, storage, launch, online } = parts;
  const prefix = `${uid}:queue:`;
  const ownKey = prefix + launch.id;
  const state = createSignal<QueueState>({
    waiting: [],
    failed: [],
    delivered: [],
    inMemoryOnly: false,
  });
  const listeners = new Set<(event: QueueEvent) => void>();
  const sendingTo = new Set<string>();
  const pauses = new Map<string, ReturnType<typeof setTimeout>>();
  const attempts = new WeakMap<QueuedChange, number>();
  // A new change must wait for the last launch's, or the rules would refuse those as late.
  let recovered = false;
  let closed = false;

  const update = (next: (now: QueueState) => Partial<QueueState>) =>
    state.set({ ...state.get(), ...next(state.get()) });

  const announce = (event: QueueEvent) =>
    listeners.forEach((listener) => listener(event));

  async function save() {
    if (closed) return;
    const kept = [...state.get().failed, ...state.get().waiting];
    let inMemoryOnly = false;
    try {
      if (kept.length > 0) await storage.setItem(ownKey, JSON.stringify(kept));
      else await storage.multiRemove([ownKey]);
    } catch (error) {
      logError('Could not save the queue', error);
      inMemoryOnly = true;
    }
    if (inMemoryOnly !== state.get().inMemoryOnly)
      update(() => ({ inMemoryOnly }));
  }

  function finish(change: QueuedChange, delivery: Delivery) {
    const { problem, revision } = delivery;
    update(({ waiting, failed, delivered }) => ({
      waiting: waiting.filter((each) => each !== change),
      ...(problem !== undefined && {
        failed: [...failed, { ...change, problem }].slice(-MOST_REMEMBERED),
      }),
      ...(revision !== undefined && {
        delivered: [...delivered, { ...change, revision }].slice(
          -MOST_REMEMBERED,
        ),
      }),
    }));
    announce({ change, ...delivery });
    void save();
  }

  function pause(change: QueuedChange) {
    const failures = attempts.get(change) ?? 0;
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
    const delivery = await deliverChange(parts, change).catch(() => null);
    sendingTo.delete(change.path);
    if (closed) return;
    if (delivery) finish(change, delivery);
    else pause(change);
    sendNext();
  }

  /** One change at a time for each document, so that they arrive in order. */
  function sendNext() {
    if (!recovered || closed || !online.get()) return;
    for (const change of state.get().waiting)
      if (!sendingTo.has(change.path) && !pauses.has(change.path))
        void send(change);
  }

  function add(changes: QueuedChange[]): Promise<void> {
    const unsent = changes.filter((change) => !hasFailed(change));
    update(({ waiting, failed }) => ({
      waiting: [...waiting, ...unsent].sort((a, b) => a.at - b.at),
      failed: [...failed, ...changes.filter(hasFailed)],
    }));
    sendNext();
    for (const change of unsent) announce({ change, outcome: 'queued' });
    return save();
  }

  async function takeOver(key: string) {
    const text = await storage.getItem(key);
    if (text === null || closed) return;
    const left = parseStored(text, z.array(z.unknown())) ?? [];
    // A takeover that was cut short leaves the same changes under two keys.
    const { waiting, failed } = state.get();
    const held = new Set([...waiting, ...failed].map(({ id }) => id));
    await add(
      validEntries(left, queuedChangeSchema).filter(({ id }) => !held.has(id)),
    );
    if (!state.get().inMemoryOnly) await storage.multiRemove([key]);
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
      update(({ failed }) => ({
        failed: failed.filter((each) => each.id !== id),
      }));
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
