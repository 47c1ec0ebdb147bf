import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ballotsBy } from '@/lib/plans/refs';
import { docRef, queryRef } from '@/lib/refs';
import { BALLOTS, BENS, DENIED, MINE, scriptedDevice } from './scriptedPhone';

test('a saved read is there at the first look, and a document seen only in a list too', async (t) => {
  const { open, launch } = scriptedDevice(t);
  (await open()).close();
  const { reads, ready } = launch();
  await ready;
  assert.deepEqual(reads.state(docRef('plans/p/ballots/ben')).data, BENS);
  assert.equal(reads.state(MINE).status, 'loading');
});

test('a list under any parent tells documents of one id apart', async (t) => {
  const phone = await scriptedDevice(t).open();
  const all = ballotsBy('ana', 0);
  const other = {
    id: 'ana',
    docPath: 'plans/q/ballots/ana',
    none: true,
    at: 1,
  };
  phone.read(all, [other]);
  await phone.vote({ a: true });
  const [first, second] = phone.reads.state(all).data;
  assert.equal(first, other);
  assert.deepEqual([second.docPath, second.votes], [MINE.path, { a: true }]);
  assert.equal(phone.reads.state(docRef(other.docPath)).data.none, true);
});

test('one’s own write is drawn once, not again for its answer and its echo', async (t) => {
  const { open, pass } = scriptedDevice(t);
  const phone = await open();
  const draw = t.mock.fn();
  phone.reads.watch(BALLOTS, draw);
  await phone.vote({ a: true });
  phone.sent[0].accept();
  await pass();
  const { at } = phone.sent[0].fields;
  phone.listeners[0].send([BENS, { id: 'ana', votes: { a: true }, at }]);
  assert.equal(draw.mock.callCount(), 1);
});

test('an answer from before a write that the server has taken does not undo it', async (t) => {
  const { open, pass } = scriptedDevice(t);
  const profile = docRef('users/ana');
  const before = await open();
  before.read(profile, null);
  await pass(200);
  before.close();

  const phone = await open();
  phone.reads.watch(profile, () => {});
  await phone.write(profile, { displayName: 'Ana' }, '');
  await phone.vote({ a: true });
  phone.sent.forEach(({ accept }) => accept());
  await pass();
  phone.listeners[0].send([{ ...BENS, at: 2 }]);
  assert.deepEqual(phone.myVotes(), { a: true });
  // However late the first answer is. A profile that goes means that the account was deleted.
  await pass(8000);
  phone.listeners[1].send(null);
  assert.equal(phone.reads.state(profile).data?.displayName, 'Ana');

  await pass(16_000);
  assert.equal(phone.reconnects(), 2);
  phone.listeners[1].send(null);
  assert.equal(phone.reads.state(profile).data, null, 'it really has gone');
});

test('a denied read loses its saved copy, and photos never have one', async (t) => {
  const { open, pass, storage } = scriptedDevice(t);
  const phone = await open();
  phone.read(docRef('bills/b/photos/p', { transient: true }), { jpeg: 'abc' });
  await pass(200);
  assert.equal(storage.items.size, 1);
  phone.listeners[0].fail(DENIED);
  await pass(200);
  assert.equal(phone.reads.state(BALLOTS).status, 'denied');
  assert.equal(storage.items.size, 0);
});

test('a refused listener renews the connection, and comes back by itself', async (t) => {
  const { open, pass } = scriptedDevice(t);
  const phone = await open();
  phone.listeners[0].fail(DENIED);
  await pass(1000);
  phone.listeners[1].fail(DENIED);
  await pass(2000);
  assert.equal(phone.reads.state(BALLOTS).status, 'denied', 'no flicker');
  assert.equal(phone.reconnects(), 1);
  phone.listeners[2].send([BENS]);
  assert.deepEqual(phone.reads.state(BALLOTS).data, [BENS]);
});

test('a failed listener keeps what it showed, and comes back by itself', async (t) => {
  const { open, pass } = scriptedDevice(t);
  const phone = await open();
  phone.listeners[0].fail({ code: 'resource-exhausted' });
  assert.deepEqual(phone.reads.state(BALLOTS), {
    status: 'ready',
    data: [BENS],
    fresh: false,
  });
  await pass(1000);
  phone.listeners[1].send([]);
  assert.equal(phone.reads.state(BALLOTS).fresh, true);
});

test('a listener that gives no first answer, or misses a write, gets a new connection', async (t) => {
  const { launch, pass } = scriptedDevice(t);
  const phone = launch();
  for (const [ms, reconnects] of [
    [8000, 1],
    [8000, 1],
    [8000, 2],
  ]) {
    await pass(ms);
    assert.equal(phone.reconnects(), reconnects);
  }
  phone.listeners[0].send([]);
  await pass(600_000);
  assert.equal(phone.reconnects(), 2);

  await phone.vote({ a: true });
  phone.sent[0].accept();
  await pass(8000);
  assert.equal(phone.reconnects(), 3);
});

test('a huge read costs only its own copy, and the oldest go when the rest are too many', async (t) => {
  const { open, pass, storage } = scriptedDevice(t);
  const phone = await open();
  async function read(name, size) {
    const junk = [{ id: 'x', lines: { a: 'x'.repeat(size) } }];
    phone.read(queryRef(`bills/${name}/claims`), junk);
    await pass(200);
  }
  const saved = () => [...storage.items.keys()].map((key) => key.split('/')[1]);
  await read('junk', 2_100_000);
  await read('more', 1_000_000);
  assert.deepEqual(saved(), ['p']);
  for (const name of 'abcde') await read(name, 450_000);
  assert.deepEqual(saved(), [...'bcde']);
});

test('a malformed key, copy or document costs only itself, and stops no erasure', async (t) => {
  const { open, launch, storage, logged } = scriptedDevice(t);
  (await open()).close();
  const [[key, text]] = storage.items;
  storage.items.set(key, text.replace('[', '[7,{"id":"x","at":"secret"},'));
  storage.items.set(key.replace('/p/', '/cut/'), text.slice(0, 20));
  storage.items.set('ana:read:{"kind', text);

  const { reads, ready } = launch();
  await ready;
  assert.deepEqual(reads.state(BALLOTS).data, [BENS]);
  assert.equal(reads.copies().length, 1);
  await reads.forget(({ path }) => path === BALLOTS.path);
  assert.equal(storage.items.size, 0);
  assert.match(logged(), /malformed/);
  assert.doesNotMatch(logged(), /secret/);
});

test('a closed account saves nothing more', async (t) => {
  const { launch, pass, storage } = scriptedDevice(t);
  const phone = launch();
  phone.listeners[0].send([]);
  phone.close();
  await pass(1000);
  assert.equal(storage.items.size, 0);
});
