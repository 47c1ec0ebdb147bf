import { initializeFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { backend } from './backend';
import { sendCommand } from './commands';
import { online } from './connection';
import { openAccountData, type QueueableCommand } from './data/accountData';
import { createDatabase } from './data/database';
import { beginLaunch } from './launch';
import { serverNow, watchServerClock } from './serverClock';
import type { Identity, Session } from './session';
import { storage } from './storage';

// It holds nothing of an account, and can be made only once.
let writer: lite.Firestore | undefined;

export async function openSession({ uid, email }: Identity): Promise<Session> {
  const { auth, config } = backend();
  const settings = { ignoreUndefinedProperties: true, ...config.firestore };
  const database = createDatabase(
    initializeFirestore(auth.app, settings),
    (writer ??= lite.initializeFirestore(auth.app, settings)),
    online,
  );
  const data = openAccountData({
    uid,
    database,
    storage,
    launch: beginLaunch(),
    online,
    now: serverNow,
    // The server checks the name and the input again.
    sendCommand: ({ name, input, id }) =>
      sendCommand(name as QueueableCommand, input as never, id),
  });
  await data.ready;
  const stopClock = watchServerClock();
  return {
    ...data,
    email,
    close() {
      stopClock();
      data.close();
    },
  };
}
