import assert from 'node:assert/strict';
import { test } from 'node:test';
import pRetry from 'p-retry';
import { createAccount } from '@/dev/actors';
import { sha256 } from '@/functions/core/sha256';
import { docRef } from '@/lib/refs';
import { Refusal } from '@/lib/refusal';
import { HOUR, MINUTE } from '@/lib/time';
import {
  backupCodeIn,
  codeIn,
  everyDocument,
  lockOut,
  otherThan,
} from '../../support/account';
import { senderFor } from '../../support/actors';
import { createTestServer } from '../../support/testServer';

const email = 'ana@example.com';

function setUp(t) {
  const server = createTestServer(t);
  const send = senderFor(server, null);
  return {
    server,
    request: (address = email, requestId = undefined) =>
      send('sendSignInCode', { email: address }, requestId),
    async ask(address = email, requestId = undefined) {
      await send('sendSignInCode', { email: address }, requestId);
      return codeIn(server.mails.at(-1));
    },
    check: (code, requestId = undefined, address = email) =>
      send('checkSignInCode', { email: address, code }, requestId),
  };
}

const mailIsDown = () => Promise.reject(new Error('The mail server is down.'));

/** Like a phone, each racer repeats its request if Firestore gives up on it. */
const race = (count, attempt) =>
  Promise.allSettled(
    Array.from({ length: count }, (_, index) =>
      pRetry(() => attempt(`racer-${index}`, index), {
        shouldRetry: ({ error }) => !(error instanceof Refusal),
        retries: 2,
      }),
    ),
  );

const winners = (results) =>
  results.filter(({ status }) => status === 'fulfilled');

test('a code works once, and only for its own address', async (t) => {
  const { ask, check } = setUp(t);
  const code = await ask(' Ana@Example.com');
  await assert.rejects(check(code, undefined, 'ben@example.com'), /expired/);
  assert.match((await check(code)).link, /mode=signIn/);
  await assert.rejects(check(code), /has been used/);
});

test('neither the code nor the address is stored', async (t) => {
  const { server, ask } = setUp(t);
  const code = await ask();
  const stored = JSON.stringify(await everyDocument(server));
  assert.match(stored, /signInCodes/);
  assert.doesNotMatch(stored, new RegExp(`\\b${code}\\b|${email}|127\\.0`));
});

test('a code lasts 10 minutes', async (t) => {
  const { server, ask, check } = setUp(t);
  const late = await ask();
  server.advance(10 * MINUTE);
  await assert.rejects(check(late), /expired: each lasts 10 minutes/);

  const timely = await ask();
  server.advance(10 * MINUTE - 1);
  assert.ok((await check(timely)).link);
});

test('the fifth try can succeed, and the sixth cannot', async (t) => {
  const { ask, check } = setUp(t);
  const miss = async (code) => {
    for (const left of ['4 tries', '3 tries', '2 tries', '1 try'])
      await assert.rejects(check(otherThan(code)), new RegExp(`${left} left`));
  };
  const first = await ask();
  await miss(first);
  assert.ok((await check(first)).link);

  const second = await ask();
  await miss(second);
  await assert.rejects(check(otherThan(second)), /5 wrong tries/);
  await assert.rejects(check(second), /5 wrong tries/);
});

test('tries made at once are all counted', async (t) => {
  const { ask, check } = setUp(t);
  const code = await ask();
  const results = await race(8, (id) => check(otherThan(code), id));
  const left = results.flatMap(
    ({ reason }) => /have (\d) tr/.exec(reason.message)?.[1] ?? [],
  );
  assert.deepEqual(left.sort(), ['1', '2', '3', '4']);
  await assert.rejects(check(code), /5 wrong tries/);
});

test('of several who send the right code at once, one gets in', async (t) => {
  const { ask, check } = setUp(t);
  const code = await ask();
  assert.equal(winners(await race(4, (id) => check(code, id))).length, 1);
});

test('an address gets 5 short codes an hour, even if asked at once and in any case', async (t) => {
  const { server, request } = setUp(t);
  const results = await race(7, (id, index) =>
    request(index % 2 ? email : email.toUpperCase(), id),
  );
  assert.equal(results.filter(({ value }) => value.mailed).length, 5);
  assert.equal(server.mails.length, 5);

  server.advance(20 * MINUTE);
  assert.deepEqual(await request(), { mailed: true, backup: true });
  assert.doesNotMatch(JSON.stringify(server.mails[5]), /\d{6}/);
  server.advance(40 * MINUTE);
  assert.deepEqual(await request(), { mailed: true, backup: false });
});

test('a stranger who asks and guesses all hour cannot lock the owner out, or flood her', async (t) => {
  const { server, request, check } = setUp(t);
  for (let minute = 0; minute < 60; minute += 6) {
    await lockOut(server, email);
    if (minute % 18 === 0) {
      assert.equal((await request()).backup, true);
      await assert.rejects(check('0'.repeat(16)), /Check all 16 digits/);
      const backup = backupCodeIn(server.mails.at(-1));
      assert.ok((await check(backup)).link);
      await assert.rejects(check(backup), /has been used/);
    }
    server.advance(6 * MINUTE);
  }
  assert.equal(server.mails.length, 5 + 9);
});

test('the overall cap on sign-in mail stops new addresses, and nobody who has an account', async (t) => {
  const { server, ask } = setUp(t);
  await createAccount(server, email);
  const full = {
    uses: Array(300).fill(server.clock.now()),
    expiresAt: new Date(),
  };
  await server.store.transact(async (tx) => {
    for (let counter = 0; counter < 16; counter++)
      tx.set(docRef(`counters/${sha256(`sign-in-mail:${counter}`)}`), full);
  });
  await assert.rejects(ask('ben@example.com'), /as many codes as we can/);
  await ask();
  assert.equal(server.mails.length, 1);
});

test('a code from an older email is named as such, and costs no try', async (t) => {
  const { server, ask, check } = setUp(t);
  const old = await ask();
  server.advance(11 * MINUTE);
  const code = await ask();
  await assert.rejects(check(old), /from an older email/);
  await assert.rejects(check(otherThan(code)), /4 tries left/);
});

test('a network gets 600 codes an hour', async (t) => {
  const { server, ask } = setUp(t);
  const counter = docRef(`counters/${sha256('sign-in-from:127.0.0.1')}`);
  const uses = Array(599).fill(server.clock.now());
  await server.store.transact(async (tx) =>
    tx.set(counter, { uses, expiresAt: new Date() }),
  );
  await ask();
  await assert.rejects(ask('ben@example.com'), /600 codes an hour/);
  server.advance(HOUR);
  await ask('ben@example.com');
  assert.equal(server.mails.length, 2);
});

test('a slow first email still works after a second is sent, and using one ends both', async (t) => {
  const { ask, check } = setUp(t);
  const [first, second] = [await ask(), await ask()];
  assert.ok((await check(first)).link);
  await assert.rejects(check(second), /has been used/);
});

test('a request repeated after a lost reply has one effect', async (t) => {
  const { server, ask, check } = setUp(t);
  const code = await ask(email, 'send');
  await ask(email, 'send');
  assert.equal(server.mails.length, 1);

  await assert.rejects(check(otherThan(code), 'miss'), /4 tries left/);
  await assert.rejects(check(otherThan(code), 'miss'), /4 tries left/);
  const another = otherThan(otherThan(code));
  await assert.rejects(check(another, 'miss'), /3 tries left/);
  assert.deepEqual(await check(code, 'hit'), await check(code, 'hit'));

  server.advance(10 * MINUTE);
  await assert.rejects(check(code, 'hit'), /expired/);
  await ask(email, 'send');
  assert.equal(server.mails.length, 2);
});

test('mail being down is said plainly, and costs neither the allowance nor an earlier code', async (t) => {
  const { server, ask, check } = setUp(t);
  const earlier = await ask();
  const outage = t.mock.method(server.mail, 'send', mailIsDown);
  // At once, as when a phone repeats a request that the server is still working on.
  await Promise.all(
    Array.from({ length: 6 }, () =>
      assert.rejects(ask(email, 'again'), /could not send the email/),
    ),
  );
  outage.mock.restore();

  await ask(email, 'again');
  assert.equal(server.mails.length, 2);
  assert.ok((await check(earlier)).link);
});

test('mail being down gives a guesser no extra codes', async (t) => {
  const { server, ask, request, check } = setUp(t);
  const outage = t.mock.method(server.mail, 'send', (mail) =>
    check(otherThan(codeIn(mail))).catch(mailIsDown),
  );
  for (let attempt = 0; attempt < 5; attempt++)
    await assert.rejects(ask(), /could not send the email/);
  outage.mock.restore();
  assert.deepEqual(await request(), { mailed: true, backup: true });
});

test('Auth being down does not use up a right code', async (t) => {
  const { server, ask, check } = setUp(t);
  const code = await ask();
  const down = () => Promise.reject(new Error('Auth is down.'));
  t.mock.method(server.auth, 'generateSignInWithEmailLink', down, { times: 1 });
  await assert.rejects(check(code), /Auth is down/);
  assert.ok((await check(code)).link);
});
