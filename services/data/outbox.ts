import type { Signal } from '@/lib/signal';
import {
  deliverChange,
  type QueuedChange,
  type Verdict,
} from './deliverChange';
import type { Change } from './overlay';
import type { Database, DeviceStorage, Launch } from './ports';

const RETRY_MS = 2000;

type OutboxEvent = (Verdict | { outcome: 'queued'; problem?: undefined }) & {
  change: Change;
};

export type OutboxParts = {
  uid: string;
  database: Database;
  storage: DeviceStorage;
  launch: Launch;
  online: Signal<boolean>;
};

export type Outbox = ReturnType<typeof createOutbox>;

/** Changes to one's own documents, kept on the device until the server has answered. */
export function createOutbox({
  uid,
  database,
  storage,
  launch,
  online,
}: OutboxParts) {
  const prefix = `${uid}:outbox:`;
  const ownKey = prefix + launch.id;
  const listeners = new Set<(event: OutboxEvent) => void>();
  const busyPaths = new Set<string>();
  let queue: QueuedChange[] = [];
  // A new change must wait for the last launch's, or the rules would refuse those as late.
  let recovered = false;
  let closed = false;

  const announce = (event: OutboxEvent) =>
    listeners.forEach((listener) => listener(event));

  const save = () =>
    queue.length > 0
      ? storage.setItem(ownKey, JSON.stringify(queue))
      : storage.multiRemove([ownKey]);

  async function send(change: QueuedChange) {
    const verdict = await deliverChange(database, change);
    if (closed) return;
    queue = queue.filter((each) => each !== change);
    announce({ change, ...verdict });
    await save();
  }

  /** One change at a time for each document, so that they arrive in order. */
  function sendNext() {
    if (!recovered || closed || !online.get()) return;
    for (const change of queue) {
      if (busyPaths.has(change.path)) continue;
      busyPaths.add(change.path);
      void send(change)
        .catch(() => new Promise((retry) => setTimeout(retry, RETRY_MS)))
        .then(() => {
          busyPaths.delete(change.path);
          sendNext();
        });
    }
  }

  function enqueue(changes: QueuedChange[]): Promise<void> {
    queue = [...queue, ...changes].sort((a, b) => a.fields.at - b.fields.at);
    sendNext();
    for (const change of changes) announce({ change, outcome: 'queued' });
    return save();
  }

  async function takeOver(key: string) {
    const left = await storage.getItem(key);
    if (!left || closed) return;
    await enqueue(JSON.parse(left));
    await storage.multiRemove([key]);
  }

  // A launch that is still running sends its own changes: two tabs never both do.
  async function recover() {
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(prefix) && key !== ownKey,
    );
    await Promise.allSettled(
      keys.map((key) =>
        launch.afterEndOf(key.slice(prefix.length), () => takeOver(key)),
      ),
    );
    recovered = true;
    sendNext();
  }

  void recover();
  const stopFollowing = online.subscribe(sendNext);

  return {
    changes: (): readonly Change[] => queue,
    add: (change: QueuedChange) => enqueue([change]),
    subscribe(listener: (event: OutboxEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close() {
      closed = true;
      stopFollowing();
    },
  };
}
