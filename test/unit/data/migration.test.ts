import assert from 'node:assert/strict';
import { test } from 'node:test';
import { userDoc } from '@/lib/account/refs';
import { changesField, receiptField } from '@/lib/bills/fields';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { groupsOf } from '@/lib/groups/refs';
import { answersTo } from '@/lib/outings/agenda';
import { isUpcoming } from '@/lib/outings/outing';
import { openPlansFor } from '@/lib/plans/refs';
import { FORMAT_VERSION } from '@/lib/refs';
import { migrateDevice } from '@/services/migrations/migrateDevice';
import { DEVICE_STEPS } from '@/services/migrations/steps';
import phones from '../../fixtures/format-1/phones.json';
import { createMemoryStorage } from '../../support/memoryStorage';
import { scriptedDevice } from './scriptedPhone';

const storageOf = (items) =>
  createMemoryStorage(new Map(Object.entries(items)));

const migrate = (storage) => migrateDevice(storage, async () => DEVICE_STEPS);

async function migrated(items = phones.ana) {
  const storage = storageOf(items);
  await migrate(storage);
  return storage;
}

const oldValue = (pattern) =>
  Object.entries(phones.ana)
    .filter(([key]) => pattern.test(key))
    .map(([, text]) => JSON.parse(text));

test('a format 1 phone keeps what it had read, and sends what it had not', async (t) => {
  const { launch, pass, logged } = scriptedDevice(t, await migrated());
  const { reads, ready, sent } = launch();
  await ready;
  const shown = (ref) => reads.state(ref).data;
  const ids = (documents) => documents.map(({ id }) => id).sort();

  assert.deepEqual(ids(shown(groupsOf('ana'))), ['barkada', 'office']);
  const plans = shown(openPlansFor('ana'));
  assert.deepEqual(
    ids(plans),
    ids(oldValue(/"open","==",true/).flatMap(({ data }) => data)),
  );
  assert.deepEqual(
    shown(answersTo(plans.filter(isUpcoming), 'ana')).map(
      ({ docPath, status }) => [docPath.split('/')[3], status],
    ),
    [
      ['decided', 'yes'],
      ['underWay', 'yes'],
    ],
  );
  assert.equal(shown(userDoc('ana')).displayName, 'Ana R. Santos');
  assert.equal(shown(billDoc('feast')).title, 'Payday dinner');
  assert.deepEqual(
    ids(shown(claimsOf('feast'))),
    ids(oldValue(/feast\/claims/)[0].data),
  );

  const [outbox] = oldValue(/:outbox:/);
  for (const index of outbox.keys()) {
    sent[index].accept();
    await pass();
  }
  sent.sort((a, b) => a.fields.at - b.fields.at);
  assert.deepEqual(
    sent.map(({ path, fields }) => [path, fields.at, fields.v]),
    outbox.map(({ path, fields }) => [path, fields.at, FORMAT_VERSION]),
  );
  assert.deepEqual(sent[0].fields.votes, { id36_id38: true });
  assert.deepEqual(sent[3].fields.lines, { 'line-0': 'share@4' });
  assert.doesNotMatch(logged(), /ERROR/);
});

test('its drafts keep what was changed, and its account waits to sign in again', async () => {
  const { items } = await migrated();
  const value = (key) => JSON.parse(items.get(key));
  const changes = (name) =>
    Object.entries(value(`ana:draft:${name}`)).map(([field, { to }]) => [
      field,
      to,
    ]);
  assert.deepEqual(
    [
      'new-plan:barkada',
      'payment-details',
      'review:anaReview',
      'review:underWay',
    ].flatMap(changes),
    [
      ['title', 'Noche Buena'],
      ['maya', '0918 000'],
      ['text', 'Medyo maalat, pero sulit.'],
      ['text', 'Ang sarap ng'],
    ],
  );
  const { total, changes: seating } = value('ana:newBill:barkada');
  assert.equal(total, '2,480.50');
  assert.deepEqual(changesField.parse(seating).at(-1).payers, [
    { seatId: 'ana', amount: null },
  ]);
  const { mine } = value('ana:billEdits:scannedDraft');
  assert.equal(receiptField.parse(mine).lines[0].total, 370_00);
  for (const key of ['ana:bookingNote:decided', 'ana:calendar', 'ana:lock'])
    assert.equal(items.get(key), phones.ana[key]);
  assert.deepEqual(value('account'), {
    uid: 'ana',
    email: 'ana@example.com',
    signedIn: false,
  });
});

test('a phone that was signing in needs no step', async () => {
  const storage = storageOf(phones.signingIn);
  await migrateDevice(storage, assert.fail);
  assert.deepEqual(Object.fromEntries(storage.items), {
    ...phones.signingIn,
    format: `${FORMAT_VERSION}`,
  });
});

test('stopped after any write, or run again, the migration ends the same', async (t) => {
  t.mock.method(console, 'error', () => {});
  t.mock.method(Math, 'random', () => 0);
  const { items: expected } = await migrated();
  for (let allowed = 0, left = -1; left < 0; allowed += 3) {
    const storage = storageOf(phones.ana);
    left = allowed;
    const dying =
      (write) =>
      async (...request) =>
        left-- > 0 ? write(...request) : assert.fail('The app was stopped.');
    await migrate({
      ...storage,
      setItem: dying(storage.setItem),
      multiRemove: dying(storage.multiRemove),
    });
    await migrate(storage);
    assert.deepEqual(storage.items, expected, `after ${allowed} writes`);
  }
});

test('a truncated value costs only itself', async (t) => {
  t.mock.method(console, 'error', () => {});
  t.mock.method(Math, 'random', () => 0);
  const cut = [
    'ana:payment-details',
    'ana:read:{"kind":"doc","path":"bills/claiming"}',
  ];
  const { items: expected } = await migrated();
  const { items } = await migrated({
    ...phones.ana,
    ...Object.fromEntries(cut.map((key) => [key, phones.ana[key].slice(0, 9)])),
  });
  assert.ok(expected.delete('ana:draft:payment-details'));
  assert.ok(expected.delete(cut[1]));
  assert.deepEqual(items, expected);
});
