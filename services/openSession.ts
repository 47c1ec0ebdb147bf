import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  type Firestore,
} from 'firebase/firestore';
import { backend } from './backend';
import { online } from './connection';
import { openAccountData } from './data/accountData';
import { createDatabase } from './data/database';
import { beginLaunch } from './launch';
import type { Identity, Session } from './session';
import { storage } from './storage';

let firestore: Firestore | undefined;

function connectFirestore(): Firestore {
  const { auth, config } = backend();
  const db = initializeFirestore(auth.app, {
    ignoreUndefinedProperties: true,
    ...config.firestore,
  });
  // Told of each change, Firestore reconnects at once instead of after a back-off.
  online.subscribe(
    () => void (online.get() ? enableNetwork(db) : disableNetwork(db)),
  );
  if (!online.get()) void disableNetwork(db);
  return db;
}

export function openSession(identity: Identity): Session {
  const launch = beginLaunch();
  const database = createDatabase((firestore ??= connectFirestore()));
  const data = openAccountData({
    uid: identity.uid,
    database,
    storage,
    launch,
  });
  return {
    ...data,
    ...identity,
    close() {
      data.close();
      launch.end();
    },
  };
}
