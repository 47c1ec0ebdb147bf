import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  terminate,
} from 'firebase/firestore';
import { backend } from './backend';
import { online } from './connection';
import { openAccountData } from './data/accountData';
import { createDatabase } from './data/database';
import { beginLaunch } from './launch';
import type { Identity, Session } from './session';
import { storage } from './storage';

export function openSession(identity: Identity): Session {
  const { auth, config } = backend();
  const db = initializeFirestore(auth.app, {
    ignoreUndefinedProperties: true,
    ...config.firestore,
  });
  // Told of each change, Firestore reconnects at once instead of after a back-off.
  const stopFollowing = online.subscribe(
    () => void (online.get() ? enableNetwork(db) : disableNetwork(db)),
  );
  if (!online.get()) void disableNetwork(db);

  const launch = beginLaunch();
  const data = openAccountData({
    uid: identity.uid,
    database: createDatabase(db),
    storage,
    launch,
  });
  return {
    ...data,
    ...identity,
    close() {
      data.close();
      launch.end();
      stopFollowing();
      // Otherwise the SDK would keep this account's reads and unsent writes in memory.
      void terminate(db);
    },
  };
}
