import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { createAccount } from '@/dev/actors';
import { askEmulator } from '@/dev/stack/emulators';
import { meterStore } from '@/dev/stack/meter';
import { firestoreUrl, functionUrl } from '@/dev/stack/place';
import { deletionDoc } from '@/functions/account/refs';
import { dispatch } from '@/functions/dispatch';
import { COMMANDS } from '@/lib/commands';
import { isPass } from '@/lib/guests/pass';
import { Refusal } from '@/lib/refusal';
import { createActors, senderFor } from '../support/actors';
import { sendEveryCommand } from '../support/everyCommand';
import { COMBINING_MARKS, fuzzCommand, nested } from '../support/fuzzCommand';
import { setUpOutsiders } from '../support/guests';
import { createTestServer } from '../support/testServer';

const TOO_LONG = 'x'.repeat(12_000_000);
const OPEN_TO_DELETED = [
  'deleteAccount',
  'discardSignIn',
  'erasePass',
  'searchPlaces',
];
const JUNK = {
  string: [7, TOO_LONG, COMBINING_MARKS],
  number: ['7', 1e18],
  boolean: ['yes'],
  object: [true],
};

function malformed(input) {
  const withJunk = Object.entries(input).flatMap(([field, value]) =>
    [
      ...JUNK[typeof value],
      ...(field.endsWith('Id') ? ['a/b', '', '__proto__', 'constructor'] : []),
    ].map((junk) => ({ ...input, [field]: junk })),
  );
  return [undefined, null, 'text', [], ...withJunk];
}

/** Each document's name, and the time of its last change. */
async function everyVersion({ projectId }) {
  const found = await askEmulator(
    'POST',
    `${firestoreUrl}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      structuredQuery: {
        from: [{ allDescendants: true }],
        select: { fields: [{ fieldPath: '__name__' }] },
      },
    },
  );
  return JSON.parse(found).map(({ document }) => document);
}

test('every command refuses the wrong sender and malformed input, and is safe to repeat', async (t) => {
  const usage = { reads: 0, writes: 0 };
  const unmetered = createTestServer(t);
  const server = { ...unmetered, store: meterStore(unmetered.store, usage) };
  const [stranger, ...people] = await createActors(
    server,
    'Stranger',
    'Ana',
    'Ben',
    'Cai',
    'Dan',
  );
  const tried = new Set();
  let outsiders = {};

  async function assertRefused(why, sending, code) {
    const before = usage.writes;
    const refusal = await sending.then(
      () => assert.fail(`${why}: not refused`),
      (error) => error,
    );
    assert.ok(refusal instanceof Refusal, `${why}: ${refusal}`);
    assert.match(refusal.message, /^[A-Z].{8,200}$/, why);
    assert.match(refusal.code, code, why);
    assert.equal(usage.writes, before, `${why}: something changed`);
  }

  async function guard(
    sender,
    name,
    input,
    { not, forAnyone, also = [] } = {},
  ) {
    tried.add(name);
    await t.test(`${name} is guarded`, async () => {
      if (!COMMANDS[name].open)
        await assertRefused(
          'signed out',
          senderFor(server, null)(name, input),
          /unauthenticated/,
        );
      if (!forAnyone)
        await assertRefused(
          'a stranger',
          stranger.send(name, input),
          /permission-denied/,
        );
      const { open, pass } = COMMANDS[name];
      await Promise.all(
        Object.entries(outsiders).map(async ([who, { uid, send }]) => {
          const needsAccount = isPass(uid) && !open && !pass;
          if (needsAccount || !(forAnyone || also.includes(who)))
            await assertRefused(who, send(name, input), /permission-denied/);
        }),
      );
      if (not)
        await assertRefused(
          'the wrong role',
          not.send(name, input),
          /permission-denied/,
        );
      for (const bad of malformed(input)) {
        await assertRefused(
          `input ${inspect(bad, { maxStringLength: 40 })}`,
          sender.send(name, bad),
          /invalid-argument/,
        );
      }
    });
    await t.test(`${name} survives fuzzing`, () =>
      fuzzCommand(unmetered, sender, name, input),
    );
  }

  async function guardAgainstDeleted(sender, name, input) {
    if (COMMANDS[name].open || OPEN_TO_DELETED.includes(name)) return;
    await t.test(`${name} refuses a deleted account's token`, async (t) => {
      const { transact } = server.store;
      const deletion = deletionDoc(sender.uid);
      await transact(async (tx) =>
        tx.set(deletion, { dueAt: null, expiresAt: new Date() }),
      );
      t.after(() => transact(async (tx) => tx.delete(deletion)));
      await assertRefused(
        'deleted',
        sender.send(name, input),
        /unauthenticated/,
      );
    });
  }

  async function step(sender, name, input, roles) {
    await guard(sender, name, input, roles);
    await guardAgainstDeleted(sender, name, input);
    const requestId = crypto.randomUUID();
    const reply = await sender.send(name, input, requestId);
    await t.test(`${name} has one effect when repeated`, async () => {
      const before = await everyVersion(server);
      const again = await sender.send(name, input, requestId);
      // A pass's token bears the time.
      assert.deepEqual(
        name === 'joinAsGuest' ? { ...again, token: reply.token } : again,
        reply,
      );
      assert.deepEqual(await everyVersion(server), before);
    });
    if (name === 'createGroup')
      outsiders = await setUpOutsiders(server, sender, reply.groupId);
    return reply;
  }

  const { email } = stranger;
  await step(stranger, 'sendSignInCode', { email }, { forAnyone: true });
  await step(
    stranger,
    'checkSignInCode',
    { email, code: server.mails[0].text.match(/\d{6}/)[0] },
    { forAnyone: true },
  );
  // Sent for real, this one calls Apple.
  await guard(
    stranger,
    'keepAppleToken',
    { authorizationCode: 'abc' },
    { forAnyone: true },
  );
  await assert.rejects(
    stranger.send('discardSignIn', { confirmed: true }),
    /does have an account/,
  );
  const nameless = await createAccount(server);
  await step(
    { uid: nameless.uid, send: senderFor(server, nameless.uid) },
    'discardSignIn',
    { confirmed: true },
    { forAnyone: true },
  );
  await sendEveryCommand(server, people, 3, step);
  assert.deepEqual(
    Object.keys(COMMANDS).filter((name) => !tried.has(name)),
    [],
  );
});

test('an envelope that names no command of this callable is refused', async (t) => {
  const server = createTestServer(t);
  const named = (name) => ({ name, requestId: 'a', input: { text: 'ramen' } });
  for (const envelope of [
    null,
    'text',
    {},
    named('constructor'),
    named('searchPlaces'),
  ]) {
    await assert.rejects(
      dispatch(server, 'api', { uid: 'ana', address: '' }, envelope),
      { code: 'invalid-argument' },
    );
  }
});

test('the callable refuses JSON 5,000 deep with a sentence', async () => {
  const response = await fetch(functionUrl('api'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: `{"data":{"name":"sendSignInCode","requestId":"a","input":${nested(5000)}}}`,
  });
  const { error } = await response.json();
  assert.equal(error.status, 'INVALID_ARGUMENT');
  assert.match(error.details.sentence, /at most 12 deep/);
});
