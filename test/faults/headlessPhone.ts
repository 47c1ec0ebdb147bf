import { deleteApp, initializeApp } from 'firebase/app';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { firestoreAs } from '@/dev/firestoreAs';
import { claimsOf } from '@/dev/logins';
import { createSignal } from '@/lib/signal';
import { openAccountData } from '@/services/data/accountData';
import { createCommandSender } from '@/services/data/commandSender';
import { createDatabase } from '@/services/data/database';
import { refKey } from '@/services/data/savedReads';
import { beginLaunch } from '@/services/launch';
import { createMemoryStorage } from '../support/memoryStorage';

for (const sdk of [full, lite]) sdk.setLogLevel('silent');

/** The app's data layer on the real SDK, with no screens. Only its storage survives a restart. */
export function createHeadlessPhone(uid, { server, api }) {
  const storage = createMemoryStorage();
  const watched = new Map();
  // By stamp: the last thing that the queue said of each change.
  const verdicts = new Map();
  const replies = [];
  let app, data;
  const online = createSignal(true);

  function launch() {
    app = initializeApp({ projectId: server.projectId }, crypto.randomUUID());
    const { listener, writer } = firestoreAs(app, claimsOf(uid));
    const database = createDatabase(listener, writer, online);
    async function merge(path, fields) {
      await database.merge(path, fields);
      if (api.losesReply()) throw new Error('The reply was lost.');
    }
    data = openAccountData({
      uid,
      database: { ...database, merge },
      online,
      storage,
      launch: beginLaunch(),
      now: Date.now,
    });
    data.queue.subscribe((event) => verdicts.set(event.change.at, event));
    for (const ref of watched.values()) data.reads.watch(ref, () => {});
  }

  async function quit() {
    data.close();
    await deleteApp(app);
  }

  launch();
  return {
    uid,
    watched,
    verdicts,
    replies,
    quit,
    restart: () => quit().then(launch),
    online,
    /** What a screen would show now. The first look starts the read. */
    look(ref) {
      if (!watched.has(refKey(ref))) data.reads.watch(ref, () => {});
      watched.set(refKey(ref), ref);
      return data.reads.state(ref).data;
    },
    queue: (ref, patch) => data.write(ref, patch, 'Too late.'),
    pending: () => data.queue.state.get().waiting.length,
    async send(name, input, requestId = crypto.randomUUID()) {
      if (!online.get()) return;
      const send = createCommandSender(getFunctions(app, `${api.url}/${uid}`));
      // A command that is refused or never answered promises nothing.
      await send(name, input, requestId).then(
        (reply) => replies.push({ name, input, reply }),
        () => {},
      );
    },
  };
}
