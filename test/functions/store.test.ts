import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFirestore } from 'firebase-admin/firestore';
import { claimsDoc, claimsOf } from '@/lib/bills/refs';
import { ballotDoc, ballotsOf } from '@/lib/plans/refs';
import { FORMAT_VERSION } from '@/lib/refs';
import { createTestServer } from '../support/testServer';

const PLAN = { groupId: 'g', planId: 'p' };
const UNREADABLE = /could not be read/;

test('a damaged document costs only itself, unless money or an overwrite depends on it', async (t) => {
  const { store } = createTestServer(t);
  const logged = t.mock.method(console, 'error', () => {});
  await store.transact(async (tx) => {
    for (const [uid, at] of [
      ['ana', 1],
      ['ben', 'a private word'],
    ]) {
      tx.set(ballotDoc(PLAN, uid), { at });
      tx.set(claimsDoc('b', uid), { at });
    }
  });
  const sound = [{ id: 'ana', at: 1 }];

  assert.deepEqual(await store.list(claimsOf('b')), sound);
  assert.deepEqual(JSON.parse(logged.mock.calls[0].arguments[0]), {
    severity: 'ERROR',
    message: 'A stored document is damaged',
    path: 'bills/b/claims/ben',
    problem: 'at: invalid_type',
  });
  assert.deepEqual(
    await store.transact((tx) => tx.list(ballotsOf(PLAN))),
    sound,
  );
  await assert.rejects(
    store.transact((tx) => tx.list(claimsOf('b'))),
    UNREADABLE,
  );
  await assert.rejects(store.get(ballotDoc(PLAN, 'ben')), UNREADABLE);
});

test('a server that is already running refuses a document from a newer release', async (t) => {
  const { store, app } = createTestServer(t);
  assert.deepEqual(await store.list(ballotsOf(PLAN)), []);
  await getFirestore(app)
    .doc(ballotDoc(PLAN, 'ana').path)
    .set({ at: 1, v: FORMAT_VERSION + 1 });
  await assert.rejects(store.list(ballotsOf(PLAN)), /older than its data/);
});
