import assert from 'node:assert/strict';
import { test } from 'node:test';
import { docRef } from '@/lib/refs';
import { Refusal } from '@/lib/refusal';
import { backoffMs } from '@/services/data/ports';
import { beginLaunch } from '@/services/launch';
import { BALLOTS, CLOSED, DENIED, scriptedDevice } from './scriptedPhone';

const BILL = docRef('bills/b');

test('reads and queued changes survive a restart with no connection', async (t) => {
  const { open, launch, pass, storage } = scriptedDevice(t);
  const before = await open();
  await before.vote({ a: true, b: true });
  await before.vote({ b: false });
  before.close();

  const after = launch();
  await pass();
  assert.equal(after.reads.state(BALLOTS).fresh, false);
  assert.equal(after.reads.state(BALLOTS).data[0].id, 'ben');
  assert.deepEqual(after.myVotes(), { a: true, b: false });

  for (const votes of [{ a: true, b: true }, { b: false }]) {
    assert.deepEqual(
      after.sent.map(({ fields }) => fields.votes),
      [votes],
      'one at a time, in order',
    );
    after.sent.pop().accept();
    await pass();
  }
  assert.deepEqual(after.queue.state.get().waiting, []);
  assert.deepEqual(
    after.myVotes(),
    { a: true, b: false },
    'no flicker before the listener catches up',
  );
  assert.doesNotMatch([...storage.items.keys()].join(), /queue/);
});

test('nothing is sent offline, and everything as soon as the connection is back', async (t) => {
  const phone = await scriptedDevice(t).open();
  phone.online.set(false);
  await phone.vote({ a: true });
  assert.equal(phone.sent.length, 0);
  phone.online.set(true);
  assert.equal(phone.sent.length, 1);
});

test('a change made right after a restart goes after the last launch’s, even on a clock set back', async (t) => {
  const { open, launch, pass } = scriptedDevice(t);
  const before = await open();
  await before.vote({ a: true });
  before.close();

  const after = launch({ now: () => 5 });
  await after.ready;
  await after.vote({ b: true });
  after.sent[0].accept();
  await pass();
  const [first, second] = after.sent.map(({ fields }) => fields);
  assert.deepEqual([first.votes, second.votes], [{ a: true }, { b: true }]);
  assert.ok(first.at < second.at);
});

test('a change is stamped after one from a device whose clock runs ahead', async (t) => {
  const phone = await scriptedDevice(t).open();
  const ahead = Date.now() + 3_600_000;
  phone.listeners[0].send([{ id: 'ana', votes: {}, at: ahead }]);
  await phone.vote({ a: true });
  assert.equal(phone.sent[0].fields.at, ahead + 1);
});

test('another account on the device sees and sends none of it', async (t) => {
  const { open, launch, pass } = scriptedDevice(t);
  await (await open()).vote({ a: true });
  const other = launch({ uid: 'cai' });
  await pass();
  assert.equal(other.reads.state(BALLOTS).status, 'loading');
  assert.deepEqual(other.sent, []);
});

for (const [when, held, expected] of [
  ['says why', null, [CLOSED]],
  ['is silent when the server holds it', { votes: { a: true }, at: 5 }, []],
  [
    'names a later change from another device',
    { votes: { a: false }, at: Infinity },
    ['You changed this later on another device, so that change was kept.'],
  ],
]) {
  test(`a refused change ${when}`, async (t) => {
    const { open, pass } = scriptedDevice(t);
    const phone = await open({ held });
    await phone.vote({ a: true });
    phone.sent[0].reject(DENIED);
    await pass();
    assert.deepEqual(phone.problems(), expected);
    assert.equal(phone.myVotes(), undefined);
  });
}

for (const code of ['invalid-argument', 'failed-precondition', 'not-found']) {
  test(`${code} ends a change, lets the next one go, and is kept until dismissed`, async (t) => {
    const { open, launch, pass } = scriptedDevice(t);
    const phone = await open();
    await phone.vote({ a: true });
    await phone.vote({ b: true });
    phone.sent[0].reject({ code });
    await pass();
    assert.deepEqual(phone.myVotes(), { b: true });
    phone.sent[1].accept();
    await pass();
    phone.close();

    const later = launch();
    await pass();
    assert.deepEqual(later.sent, []);
    const [failure] = later.queue.state.get().failed;
    assert.match(failure.problem, /could not accept/);
    assert.deepEqual(failure.fields, { votes: { a: true } });
    later.queue.dismiss(failure.id);
    await pass();
    later.close();
    assert.deepEqual((await open()).problems(), []);
  });
}

test('any other failure is tried again, ever more slowly, and at once on reconnecting', async (t) => {
  t.mock.method(Math, 'random', () => 1);
  const { open, pass } = scriptedDevice(t);
  const phone = await open();
  await phone.vote({ a: true });
  for (const [error, wait] of [
    [{ code: 'unavailable' }, 1000],
    [{ code: 'resource-exhausted' }, 2000],
    [{ code: 'unauthenticated' }, 4000],
    [new TypeError('Failed to fetch'), 8000],
  ]) {
    phone.sent.pop().reject(error);
    await pass(wait - 1);
    assert.equal(phone.sent.length, 0);
    await pass(1);
  }
  phone.sent.pop().reject({ code: 'internal' });
  await pass();
  phone.online.set(false);
  phone.online.set(true);
  assert.equal(phone.sent.length, 1);
  assert.deepEqual(phone.myVotes(), { a: true });
});

test('waits are spread out, and never pass half a minute', () => {
  const waits = Array.from({ length: 50 }, () => backoffMs(5000));
  assert.ok(waits.every((wait) => wait >= 15_000 && wait <= 30_000));
  assert.ok(new Set(waits).size > 1);
});

test('a command keeps its order and request id through a restart, and holds up no other document', async (t) => {
  const { open, launch, pass } = scriptedDevice(t);
  const before = await open();
  await before.send(BILL, 'changeBill', { changes: ['first'] });
  await before.send(BILL, 'changeBill', { changes: ['second'] });
  await before.vote({ a: true });
  assert.equal(before.sent.length, 2);
  before.sent[1].accept();
  await pass();
  before.close();

  const after = launch();
  await pass();
  after.sent[0].reject(new Refusal('unavailable', 'Needs connection.'));
  await pass(1000);
  assert.deepEqual(
    after.sent.map(({ id }) => id),
    [before.sent[0].id, before.sent[0].id],
  );
  after.sent[1].accept({ revision: 7 });
  await pass();
  after.sent[2].reject(new Refusal('failed-precondition', 'It is final.'));
  await pass();
  const { waiting, delivered, failed } = after.queue.state.get();
  assert.deepEqual(waiting, []);
  assert.deepEqual(
    [...delivered, ...failed].map((each) => [
      each.input.changes[0],
      each.revision ?? each.problem,
    ]),
    [
      ['first', 7],
      ['second', 'It is final.'],
    ],
  );
});

test('a command that keeps crashing the server ends, but one with no answer does not', async (t) => {
  const { open, pass } = scriptedDevice(t);
  const phone = await open();
  await phone.send(BILL, 'changeBill', { changes: [] });
  const messages = [
    'INTERNAL [500]',
    ...Array(20).fill('internal [0]'),
    'INTERNAL [500]',
  ];
  for (const message of messages) {
    assert.deepEqual(phone.problems(), []);
    phone.sent.pop().reject({ code: 'functions/internal', message });
    await pass(30_000);
  }
  assert.match(phone.problems()[0], /could not accept/);
});

test('a second tab sends the first one’s changes only once that has gone', async (t) => {
  const { open, launch, pass } = scriptedDevice(t);
  await (await open()).vote({ a: true });
  let takeOver;
  const second = launch({
    launch: { ...beginLaunch(), afterEndOf: (_id, work) => (takeOver = work) },
  });
  await pass();
  assert.equal(second.sent.length, 0);
  await takeOver();
  assert.equal(second.sent.length, 1);
});

test('a tab that closes in the middle of a takeover loses nothing', async (t) => {
  const { open, launch, pass } = scriptedDevice(t);
  await (await open()).vote({ a: true });
  const second = launch();
  second.queue.state.subscribe(second.close);
  await pass();
  assert.equal((await open()).sent.length, 1);
});

test('a malformed change, a truncated queue or a second copy costs only itself', async (t) => {
  const { open, launch, pass, storage } = scriptedDevice(t);
  const before = await open();
  await before.vote({ a: true });
  before.close();
  const [key, text] = [...storage.items].find(([each]) => /queue/.test(each));
  storage.items.set(key, text.replace('[', '[null,{"kind":"write"},'));
  storage.items.set('ana:queue:copy', text);
  storage.items.set('ana:queue:cut', text.slice(0, 30));

  const after = launch();
  await pass();
  assert.equal(after.queue.state.get().waiting.length, 1);
  after.sent[0].accept();
  await pass();
  assert.doesNotMatch([...storage.items.keys()].join(), /queue/);
});

test('with storage blocked, changes are still sent', async (t) => {
  const refuse = () => Promise.reject(new Error('Access is denied.'));
  const blocked = new Proxy({}, { get: () => refuse });
  const phone = await scriptedDevice(t, blocked).open();
  await phone.vote({ a: true });
  assert.equal(phone.sent.length, 1);
  assert.equal(phone.queue.state.get().inMemoryOnly, true);
});

test('a write sends no empty map, which would erase the stored one', async (t) => {
  const phone = await scriptedDevice(t).open();
  await phone.vote({});
  assert.deepEqual(Object.keys(phone.sent[0].fields), ['at', 'v', 'ownerId']);
});
