import {
  disableNetwork,
  enableNetwork,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import type { Signal } from '@/lib/signal';
import { listen } from './listen';
import type { Database } from './ports';
import { shareListeners } from './shareListeners';

// On a weak signal a request can hang for minutes. Sending it again is harmless.
const PATIENCE = { milliseconds: 15_000 };
// Listeners tend to fail together, and one new connection serves them all.
const GATHER_MS = 250;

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
