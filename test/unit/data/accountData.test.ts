import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  setImmediate as settle,
  setTimeout as sleep,
} from 'node:timers/promises';
import { docRef, queryRef } from '@/lib/refs';
import { createSignal } from '@/lib/signal';
import { eraseAccountData, openAccountData } from '@/services/data/accountData';
import { beginLaunch } from '@/services/launch';
import { createMemoryStorage } from '../../support/memoryStorage';

const BALLOTS = queryRef('plans/p/ballots');
const MINE = docRef('plans/p/ballots/ana');
const DENIED = { code: 'permission-denied' };
const CLOSED = 'Voting closed.';

/** The data layer over a database whose every answer the test gives by hand. */
function open(
  t,
  storage,
  { uid = 'ana', launch = beginLaunch(), held = null } = {},
) {
  const listeners = [];
  const writes = [];
  const problems = [];
  const online = createSignal(true);
  const database = {
    listen: (_ref, send, fail) => {
      listeners.push({ send, fail });
      return () => {};
    },
    merge: (_path, fields) =>
      new Promise((accept, reject) => writes.push({ fields, accept, reject })),
    read: async () => held,
    close() {},
  };
  const data = openAccountData({
    uid,
    database,
    storage,
    launch,
    online,
    now: Date.now,
  });
  t.after(data.close);
  data.queue.subscribe(({ problem }) => problem && problems.push(problem));
  data.reads.watch(BALLOTS, () => {});
  const myVotes = () =>
    data.reads.state(BALLOTS).data?.find(({ id }) => id === 'ana')?.votes;
  return { ...data, listeners, writes, problems, myVotes, online };
}

async function openWithSavedBallots(t, storage, options) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const phone = open(t, storage, options);
  phone.listeners[0].send([{ id: 'ben', votes: { a: true }, at: 1 }]);
  t.mock.timers.tick(1000);
  await settle();
  return phone;
}

test('reads and queued changes survive a restart with no connection', async (t) => {
  const storage = createMemoryStorage();
  const before = await openWithSavedBallots(t, storage);
  await before.write(MINE, { votes: { a: true, b: true } }, CLOSED);
  await before.write(MINE, { votes: { b: false } }, CLOSED);
  before.close();

  const after = open(t, storage);
  await settle();
  assert.equal(after.reads.state(BALLOTS).fresh, false);
  assert.equal(after.reads.state(BALLOTS).data[0].id, 'ben');
  assert.deepEqual(after.myVotes(), { a: true, b: false });

  for (const votes of [{ a: true, b: true }, { b: false }]) {
    assert.deepEqual(
      after.writes.map(({ fields }) => fields.votes),
      [votes],
      'one at a time, in order',
    );
    after.writes.pop().accept();
    await settle();
  }
  assert.deepEqual(after.queue.state.get().waiting, []);
  assert.deepEqual(
    after.myVotes(),
    { a: true, b: false },
    'no flicker before the listener catches up',
  );
  assert.deepEqual(
    [...storage.items.keys()].filter((key) => key.includes('queue')),
    [],
  );
});

test('a document seen only in a list opens with no connection', async (t) => {
  const phone = await openWithSavedBallots(t, createMemoryStorage());
  const bens = docRef('plans/p/ballots/ben');
  for (const ref of [bens, MINE]) phone.reads.watch(ref, () => {});
  await settle();
  assert.deepEqual(phone.reads.state(bens).data.votes, { a: true });
  assert.equal(phone.reads.state(MINE).status, 'loading');
});

test('nothing is sent offline, and everything as soon as the connection is back', async (t) => {
  const phone = open(t, createMemoryStorage());
  await settle();
  phone.online.set(false);
  await phone.write(MINE, { votes: { a: true } }, CLOSED);
  assert.equal(phone.writes.length, 0);
  phone.online.set(true);
  assert.equal(phone.writes.length, 1);
});

test("a change made right after a restart goes after the last launch's", async (t) => {
  const storage = createMemoryStorage();
  const before = open(t, storage);
  await before.write(MINE, { votes: { a: true } }, CLOSED);
  before.close();
  await sleep(2);

  const after = open(t, storage);
  await after.write(MINE, { votes: { b: true } }, CLOSED);
  await settle();
  assert.deepEqual(
    after.writes.map(({ fields }) => fields.votes),
    [{ a: true }],
  );
});

test('another account on the device sees and sends none of it', async (t) => {
  const storage = createMemoryStorage();
  await (
    await openWithSavedBallots(t, storage)
  ).write(MINE, { votes: { a: true } }, CLOSED);
  const other = open(t, storage, { uid: 'cai' });
  await settle();
  assert.equal(other.reads.state(BALLOTS).status, 'loading');
  assert.deepEqual(other.writes, []);
});

for (const [when, held, expected] of [
  ['says why', null, [CLOSED]],
  [
    'is silent when the server already holds it',
    { votes: { a: true }, at: 5, v: 2 },
    [],
  ],
  [
    'names a later change from another device',
    { votes: { a: false }, at: Infinity },
    ['You changed this later on another device, so that change was kept.'],
  ],
]) {
  test(`a refused change ${when}`, async (t) => {
    const phone = await openWithSavedBallots(t, createMemoryStorage(), {
      held,
    });
    await phone.write(MINE, { votes: { a: true } }, CLOSED);
    phone.writes[0].reject(DENIED);
    await settle();
    assert.deepEqual(phone.problems, expected);
    assert.equal(
      phone.myVotes(),
      undefined,
      'only the server has the last word',
    );
  });
}

test('a write that fails for any other reason is kept and sent again', async (t) => {
  const phone = await openWithSavedBallots(t, createMemoryStorage());
  await phone.write(MINE, { votes: { a: true } }, CLOSED);
  phone.writes[0].reject({ code: 'unavailable' });
  await settle();
  t.mock.timers.tick(5000);
  await settle();
  assert.equal(phone.writes.length, 2);
  assert.deepEqual(phone.myVotes(), { a: true });
});

test("a second tab sends the first one's changes only once that has gone", async (t) => {
  const storage = createMemoryStorage();
  const first = await openWithSavedBallots(t, storage);
  await first.write(MINE, { votes: { a: true } }, CLOSED);
  let takeOver;
  const second = open(t, storage, {
    launch: { ...beginLaunch(), afterEndOf: (_id, work) => (takeOver = work) },
  });
  await settle();
  assert.equal(second.writes.length, 0);
  await takeOver();
  assert.equal(second.writes.length, 1);
});

test('a change is stamped after one from a device whose clock runs ahead', async (t) => {
  const phone = open(t, createMemoryStorage());
  await settle();
  const ahead = Date.now() + 3_600_000;
  phone.listeners[0].send([{ id: 'ana', votes: {}, at: ahead }]);
  await phone.write(MINE, { votes: { a: true } }, CLOSED);
  assert.equal(phone.writes[0].fields.at, ahead + 1);
});

test('a denied read loses its saved copy, and photos never have one', async (t) => {
  const storage = createMemoryStorage();
  const phone = await openWithSavedBallots(t, storage);
  phone.reads.watch(docRef('bills/b/photos/p', { transient: true }), () => {});
  phone.listeners[1].send({ id: 'p', jpeg: 'abc' });
  assert.equal(storage.items.size, 1);
  phone.listeners[0].fail(DENIED);
  t.mock.timers.tick(1000);
  await settle();
  assert.equal(phone.reads.state(BALLOTS).status, 'denied');
  assert.equal(storage.items.size, 0);
});

test('erasing an account leaves nothing, not even a save that was waiting', async (t) => {
  const storage = createMemoryStorage();
  const phone = await openWithSavedBallots(t, storage);
  await phone.write(MINE, { votes: { a: true } }, CLOSED);
  phone.listeners[0].send([]);
  phone.close();
  await eraseAccountData(storage, 'ana');
  t.mock.timers.tick(1000);
  await settle();
  assert.deepEqual([...storage.items.keys()], []);
});
