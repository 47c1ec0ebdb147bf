import { applyPatch, holdsPatch } from '@/lib/patch';
import type { Change } from './overlay';
import { isDenial, type Database, type DeviceStorage } from './ports';

const RETRY_MS = 3000;

/** `ifRefused` is the sentence to show should the server say no. */
type QueuedChange = Change & { ifRefused: string };

/** `held` is a refused copy of a change that the server already has. */
type Verdict =
  | { outcome: 'queued' | 'written' | 'held'; problem?: undefined }
  | { outcome: 'refused'; problem: string };

type OutboxEvent = Verdict & { change: Change };

const refused = (problem: string): Verdict => ({ outcome: 'refused', problem });

const inOrder = (changes: QueuedChange[]) =>
  changes.sort((a, b) => a.fields.at - b.fields.at);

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
  let history: QueuedChange[] = [];
  let closed = false;

  const announce = (event: OutboxEvent) =>
    listeners.forEach((listener) => listener(event));

  const save = () =>
    queue.length > 0
      ? storage.setItem(ownKey, JSON.stringify(queue))
      : storage.multiRemove([ownKey]);

  async function explainRefusal(change: QueuedChange): Promise<Verdict> {
    const { at, ...fields } = change.fields;
    const held = await database.read(change.path);
    const heldAt = Number(held?.at ?? 0);
    // An answer can be lost, so the server may hold this change under our later ones.
    const later = history.filter(
      (each) =>
        each.path === change.path &&
        each.fields.at > at &&
        each.fields.at <= heldAt,
    );
    const expected = later
      .map((each) => each.fields)
      .reduce(applyPatch, fields);
    if (
      holdsPatch(held, fields) ||
      holdsPatch(held, { ...expected, at: heldAt })
    )
      return { outcome: 'held' };
    return refused(
      heldAt > at
        ? 'You changed this later on another device, so that change was kept.'
        : change.ifRefused,
    );
  }

  async function deliver(change: QueuedChange): Promise<Verdict> {
    try {
      await database.merge(change.path, change.fields);
      return { outcome: 'written' };
    } catch (error) {
      if (!isDenial(error)) throw error;
    }
    return explainRefusal(change).catch((error) => {
      if (!isDenial(error)) throw error;
      return refused(
        'Your change was not saved: that was deleted, or you are no longer in its group.',
      );
    });
  }

  function send(change: QueuedChange) {
    if (closed) return;
    deliver(change).then(
      (verdict) => {
        if (closed) return;
        queue = queue.filter((each) => each !== change);
        announce({ change, ...verdict });
        return save();
      },
      () => closed || setTimeout(() => send(change), RETRY_MS),
    );
  }

  function enqueue(changes: QueuedChange[]): Promise<void> {
    queue = inOrder([...queue, ...changes]);
    history = inOrder([...history, ...changes]);
    for (const change of changes) {
      send(change);
      announce({ change, outcome: 'queued' });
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
