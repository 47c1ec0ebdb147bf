import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { getFirestore as adminFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  setLogLevel,
} from 'firebase/firestore';
import { ADMIN_TOKEN, firestoreAs } from '@/dev/firestoreAs';
import { reimportAccount, signedInState } from '@/dev/logins';
import { localServer } from '@/dev/stack/localServer';
import { sweepAndLookAhead } from '@/dev/stack/nextDue';
import { authUrl } from '@/dev/stack/place';
import { restoreSessions } from '@/dev/stack/savedData';
import { createActor } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpVote } from '../support/plans';
import { createTestServer } from '../support/testServer';

setLogLevel('silent');

function connectPhone(t, projectId) {
  const phone = initializeApp({ projectId }, crypto.randomUUID());
  t.after(() => deleteApp(phone));
  return firestoreAs(phone, ADMIN_TOKEN).listener;
}

test('a transaction that lost a race runs again, and any other failure does not', async (t) => {
  const { store } = createTestServer(t);
  const failingOnce = (message) => {
    let attempts = 0;
    return store.transact(async () => {
      if (++attempts === 1)
        throw Object.assign(new Error(message), { code: 3 });
      return attempts;
    });
  };
  assert.equal(
    await failingOnce('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
    2,
  );
  await assert.rejects(failingOnce('3 INVALID_ARGUMENT: Too big.'), /Too big/);
});

test('listeners that start and end during commits miss none, and fail none', async (t) => {
  const { projectId, app } = createTestServer(t);
  const counter = adminFirestore(app).doc('rounds/last');
  const [leaver, ...joiners] = Array.from({ length: 6 }, () =>
    connectPhone(t, projectId),
  );
  onSnapshot(
    collection(leaver, 'rounds'),
    () => {},
    () => {},
  );

  async function hear(db, round) {
    const news = new EventEmitter();
    const stop = onSnapshot(collection(db, 'rounds'), ({ docs }) =>
      news.emit(docs[0]?.get('round')),
    );
    await once(news, round, { signal: AbortSignal.timeout(30_000) });
    stop();
  }

  for (let count = 0; count < 50; count++) {
    const round = `round ${count}`;
    await Promise.all([
      counter.set({ round }),
      sleep(count % 8).then(() => disableNetwork(leaver)),
      ...joiners.map((db, index) =>
        sleep(2 * index).then(() => hear(db, round)),
      ),
    ]);
    await enableNetwork(leaver);
    await hear(leaver, round);
  }
});

test('a listener that awaits a document hears of it, and of its deletion, among overlapping commits', async (t) => {
  const { projectId, app } = createTestServer(t);
  const db = connectPhone(t, projectId);

  for (let round = 0; round < 20; round++) {
    const paths = [...'abcdef'].map((id) => `round${round}/${id}`);
    const stops = paths.map((path) => onSnapshot(doc(db, path), () => {}));
    const news = new EventEmitter();
    stops.push(
      onSnapshot(collection(db, `round${round}`), ({ size }) =>
        news.emit(`size ${size}`),
      ),
    );
    const reaches = (size) =>
      once(news, `size ${size}`, { signal: AbortSignal.timeout(30_000) });
    const documents = paths.map((path) => adminFirestore(app).doc(path));

    await reaches(0);
    await Promise.all([reaches(6), ...documents.map((each) => each.set({}))]);
    await Promise.all([reaches(0), ...documents.map((each) => each.delete())]);
    stops.forEach((stop) => stop());
  }
});

test('a sweep tells how long it is until something is due', async (t) => {
  const server = createTestServer(t);
  assert.equal(await sweepAndLookAhead(server), Infinity);

  const ana = await createActor(server, 'Ana');
  const { groupId } = await setUpGroup(server, [ana]);
  const { dueAt } = await (await setUpVote(server, ana, groupId, {})).read();
  assert.equal(await sweepAndLookAhead(server), dueAt - server.clock.now());
});

test('an account that a restart imports is still signed in', async (t) => {
  const ana = await createActor(localServer(), 'Ana');
  const { origins } = await signedInState(ana);
  const { stsTokenManager } = JSON.parse(origins[0].localStorage[0].value);
  const isSignedIn = async () =>
    (
      await fetch(
        `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:lookup?key=local`,
        {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ idToken: stsTokenManager.accessToken }),
        },
      )
    ).ok;
  const save = mkdtempSync(join(tmpdir(), 'salusalo-'));
  t.after(() => rmSync(save, { recursive: true }));
  mkdirSync(join(save, 'auth_export'));
  writeFileSync(
    join(save, 'auth_export/accounts.json'),
    JSON.stringify({ users: [{ localId: ana.uid }] }),
  );

  // Tokens are dated to the second.
  await sleep(1000);
  await reimportAccount(ana);
  assert.equal(await isSignedIn(), false);
  await restoreSessions(save);
  assert.equal(await isSignedIn(), true);
});
