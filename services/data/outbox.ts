import { holdsPatch } from '@/lib/patch';
import type { Change } from './overlay';
import { isDenial, type Database, type DeviceStorage } from './ports';

const RETRY_MS = 3000;

/** `ifRefused` is the sentence to show should the server say no. */
type QueuedChange = Change & { ifRefused: string };

export type OutboxEvent = {
  change: Change;
  accepted?: boolean;
  problem?: string;
};

/** One run of the app: a launch on a phone, or a tab in a browser. */
export type Launch = {
  id: string;
  /** Runs `takeOver` once the other launch has ended, in one launch at a time. */
  afterEndOf(otherId: string, takeOver: () => Promise<void>): Promise<void>;
};

type OutboxParts = {
  database: Database;
  storage: DeviceStorage;
  uid: string;
  launch: Launch;
};

export type Outbox = ReturnType<typeof createOutbox>;

/** Changes to one's own documents, kept on the device until the server has answered. */
export function createOutbox({ database, storage, uid, launch }: OutboxParts) {
  const prefix = `${uid}:outbox:`;
  const ownKey = prefix + launch.id;
  const listeners = new Set<(event: OutboxEvent) => void>();
  let queue: QueuedChange[] = [];
  let closed = false;

  const announce = (event: OutboxEvent) =>
    listeners.forEach((listener) => listener(event));

  const save = () =>
    queue.length > 0
      ? storage.setItem(ownKey, JSON.stringify(queue))
      : storage.multiRemove([ownKey]);

  /** Null when the server holds the change anyway, as when its first answer was lost. */
  async function whyRefused(change: QueuedChange): Promise<string | null> {
    const { at, ...fields } = change.fields;
    try {
      const held = await database.read(change.path);
      if (holdsPatch(held, fields)) return null;
      const heldAt = Number(held?.at ?? 0);
      if (heldAt <= at) return change.ifRefused;
      const ours = queue.some(
        (later) => later.path === change.path && later.fields.at === heldAt,
      );
      return ours
        ? null
        : 'You changed this later on another device, so that change was kept.';
    } catch (error) {
      if (isDenial(error))
        return 'You are no longer in that group, so your change was not saved.';
      throw error;
    }
  }

  async function deliver(change: QueuedChange): Promise<string | null> {
    try {
      await database.merge(change.path, change.fields);
      return null;
    } catch (error) {
      if (isDenial(error)) return whyRefused(change);
      throw error;
    }
  }

  function send(change: QueuedChange) {
    if (closed) return;
    deliver(change).then(
      (problem) => {
        if (closed) return;
        queue = queue.filter((each) => each !== change);
        announce(problem ? { change, problem } : { change, accepted: true });
        return save();
      },
      () => closed || setTimeout(() => send(change), RETRY_MS),
    );
  }

  function enqueue(changes: QueuedChange[]): Promise<void> {
    queue = [...queue, ...changes].sort((a, b) => a.fields.at - b.fields.at);
    for (const change of changes) {
      send(change);
      announce({ change });
    }
    return save();
  }

  async function takeOver(key: string) {
    const left = await storage.getItem(key);
    if (!left || closed) return;
    await enqueue(JSON.parse(left));
    await storage.multiRemove([key]);
  }

  // A launch that is still running sends its own changes: two tabs never both do.
  void storage.getAllKeys().then((keys) => {
    for (const key of keys.filter(
      (each) => each.startsWith(prefix) && each !== ownKey,
    )) {
      void launch.afterEndOf(key.slice(prefix.length), () => takeOver(key));
    }
  });

  return {
    changes: (): readonly Change[] => queue,
    add: (change: QueuedChange) => enqueue([change]),
    subscribe(listener: (event: OutboxEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close() {
      closed = true;
    },
  };
}
