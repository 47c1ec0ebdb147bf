import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billDoc, billsOfGroup, draftsOf } from '@/lib/bills/refs';
import { openPlansFor, planDoc } from '@/lib/plans/refs';
import { shareListeners } from '@/services/data/shareListeners';

const bill = (revision) => ({ id: 'b', revision });

function scriptedServer() {
  const open = new Map();
  const listen = shareListeners((ref, send, fail) => {
    open.set(ref, { send, fail });
    return () => open.delete(ref);
  });
  return (ref) => {
    const heard = [];
    const hear = (answer) => heard.push(answer);
    return { heard, stop: listen(ref, hear, hear), own: () => open.get(ref) };
  };
}

test('a document that a list holds follows the list, with no listener of its own', () => {
  const follow = scriptedServer();
  const drafts = follow(draftsOf('ana', 3));
  drafts.own().send([bill(1)]);
  const one = follow(billDoc('b'));
  drafts.own().send([{ id: 'other' }, bill(2)]);
  assert.equal(one.own(), undefined);
  one.stop();
  drafts.own().send([bill(3)]);
  assert.deepEqual(one.heard, [bill(1), bill(2)]);
});

test('a document gives up its listener once a list has it', () => {
  const follow = scriptedServer();
  const drafts = follow(draftsOf('ana', 3));
  const one = follow(billDoc('b'));
  one.own().send(bill(1));
  drafts.own().send([bill(2)]);
  assert.equal(one.own(), undefined);
  assert.deepEqual(one.heard, [bill(1), bill(2)]);
});

for (const [how, lose] of Object.entries({
  'drops it': (list) => list.own().send([]),
  'is refused': (list) => list.own().fail({ code: 'permission-denied' }),
  ends: (list) => list.stop(),
}))
  test(`a document listens for itself when its list ${how}`, () => {
    const follow = scriptedServer();
    const drafts = follow(draftsOf('ana', 3));
    drafts.own().send([bill(1)]);
    const one = follow(billDoc('b'));
    lose(drafts);
    one.own().send(bill(2));
    assert.deepEqual(one.heard, [bill(1), bill(2)]);
    one.stop();
    assert.equal(one.own(), undefined);
  });

test('of two lists, the last to answer is believed', () => {
  const follow = scriptedServer();
  const lists = [draftsOf('ana', 3), billsOfGroup('g', 5)].map(follow);
  for (const list of lists) list.own().send([bill(1)]);
  const one = follow(billDoc('b'));
  lists[0].own().send([bill(2)]);
  lists[1].own().send([bill(3)]);
  lists[0].own().send([]);
  assert.deepEqual(one.heard, [1, 2, 3, 3].map(bill));
  assert.equal(one.own(), undefined);
});

test('a list under any parent supplies only the document at that path', () => {
  const follow = scriptedServer();
  const [mine, other] = ['g', 'h'].map((groupId) =>
    planDoc({ groupId, planId: 'p' }),
  );
  const plan = { id: 'p', docPath: mine.path };
  follow(openPlansFor('ana')).own().send([plan]);
  assert.deepEqual(follow(mine).heard, [plan]);
  assert.deepEqual(follow(other).heard, []);
});
