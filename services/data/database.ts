import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  terminate,
  where,
  type Firestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import type { QueryRef } from '@/lib/refs';
import type { Signal } from '@/lib/signal';
import type { ReadDocument } from './overlay';
import type { Database } from './ports';
import { readDocument } from './readDocument';
import { shareListeners } from './shareListeners';

// On a weak signal a request can hang for minutes. Sending it again is harmless.
const PATIENCE = { milliseconds: 15_000 };
// Listeners tend to fail together, and one new connection serves them all.
const GATHER_MS = 250;

// Without these, nothing tells us when a cached answer is confirmed unchanged.
const WITH_METADATA = { includeMetadataChanges: true };

function toQuery(db: Firestore, ref: QueryRef<unknown>) {
  return query(
    ref.anyParent ? collectionGroup(db, ref.path) : collection(db, ref.path),
    ...(ref.where ?? []).map(([field, op, value]) => where(field, op, value)),
    ...(ref.orderBy ? [orderBy(...ref.orderBy)] : []),
    ...(ref.limit ? [limit(ref.limit)] : []),
  );
}

function listen(
  db: Firestore,
  ...[ref, onData, onError]: Parameters<Database['listen']>
) {
  if (ref.kind === 'doc') {
    return onSnapshot(
      doc(db, ref.path),
      WITH_METADATA,
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const data = snapshot.exists()
          ? readDocument(ref, ref.path, snapshot.data())
          : null;
        if (data === undefined) onError({ code: 'data-loss' });
        else onData(data);
      },
      onError,
    );
  }
  // Only changed documents are decoded again, and the rest keep their identity.
  const decoded = new Map<string, ReadDocument | undefined>();
  let unreported = true;
  return onSnapshot(
    toQuery(db, ref),
    WITH_METADATA,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        const { path } = change.doc.ref;
        if (change.type === 'removed') decoded.delete(path);
        else decoded.set(path, readDocument(ref, path, change.doc.data()));
        unreported = true;
      }
      // A new connection's first answer counts, even if nothing has changed.
      unreported ||= snapshot.metadata.fromCache;
      if (snapshot.metadata.fromCache || !unreported) return;
      unreported = false;
      onData(snapshot.docs.flatMap((each) => decoded.get(each.ref.path) ?? []));
    },
    onError,
  );
}

/**
 * The full SDK listens, and the lite one writes. That has no queue and no cache,
 * so ours is the only queue, and a listener only ever sees the server's word.
 */
export function createDatabase(
  listener: Firestore,
  writer: lite.Firestore,
  online: Signal<boolean>,
): Database {
  // Told of each change, Firestore reconnects at once instead of after a back-off.
  // Only changes: enabling it twice opens a second stream, which breaks the SDK for good.
  const stopFollowing = online.subscribe(
    () =>
      void (online.get() ? enableNetwork(listener) : disableNetwork(listener)),
  );
  if (!online.get()) void disableNetwork(listener);

  let reconnecting: ReturnType<typeof setTimeout> | undefined;
  function reconnect() {
    reconnecting = undefined;
    if (!online.get()) return;
    // The SDK does these in the order asked.
    void disableNetwork(listener);
    void enableNetwork(listener);
  }

  return {
    reconnect: () => void (reconnecting ??= setTimeout(reconnect, GATHER_MS)),
    listen: shareListeners((...request) => listen(listener, ...request)),
    read: async (path) =>
      (await pTimeout(lite.getDoc(lite.doc(writer, path)), PATIENCE)).data(),
    merge: (path, fields) =>
      pTimeout(
        lite.setDoc(lite.doc(writer, path), fields, { merge: true }),
        PATIENCE,
      ),
    close() {
      stopFollowing();
      clearTimeout(reconnecting);
      // Otherwise the SDK would keep this account's reads in memory.
      void terminate(listener);
    },
  };
}
