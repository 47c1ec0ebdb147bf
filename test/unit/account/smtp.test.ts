import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMail } from '@/functions/gateways/smtp';

const MAIL = { to: 'ana@example.com', subject: 'Lunch', text: 'At noon.' };

const never = () => {};

/** A mail server with no TLS. `answer` ends, or does not end, each message's reception. */
async function mailServer(t, { answer = (done) => done(), ...hooks } = {}) {
  const received = [];
  let onClose;
  const hungUp = new Promise((resolve) => (onClose = resolve));
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    async onData(stream, _session, done) {
      received.push(await simpleParser(stream));
      answer(done);
    },
    onClose,
    ...hooks,
  }).on('error', never);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());

  // The test says when patience runs out.
  const patience = new AbortController();
  t.mock.method(AbortSignal, 'timeout', () => patience.signal);
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return {
    received,
    hungUp,
    giveUp: () => patience.abort(),
    send: (mail = MAIL, options = '?requireTLS=false') =>
      createSmtpMail(url + options, 'hello@salusalo.example').send(mail),
  };
}

test('nothing is sent without TLS, unless the URL says so', async (t) => {
  const { send, received } = await mailServer(t);
  await assert.rejects(send(MAIL, ''), /STARTTLS/);
  assert.equal(received.length, 0);
  await send();
  assert.equal(received[0].headers.has('list'), false);
});

test('a mail that can be stopped says how, for one click', async (t) => {
  const { send, received } = await mailServer(t);
  const unsubscribeUrl = `https://salusalo.example/unsubscribe/${'a'.repeat(72)}`;
  await send({ ...MAIL, unsubscribeUrl });
  const list = received[0].headers.get('list');
  assert.equal(list.unsubscribe.url, unsubscribeUrl);
  assert.equal(list['unsubscribe-post'].name, 'List-Unsubscribe=One-Click');
});

for (const stage of ['onConnect', 'onMailFrom', 'onRcptTo']) {
  test(`a server that says no at ${stage} is a failure`, async (t) => {
    const no = Object.assign(new Error('Not here'), { responseCode: 550 });
    const { send } = await mailServer(t, {
      [stage]: (...hook) => hook.at(-1)(no),
    });
    await assert.rejects(send(), /Not here/);
  });

  test(`a server that hangs at ${stage} is a failure, and is hung up on`, async (t) => {
    const server = await mailServer(t, { [stage]: () => server.giveUp() });
    await assert.rejects(server.send(), { name: 'AbortError' });
    await server.hungUp;
    assert.equal(server.received.length, 0);
  });
}

test('a server that has the whole mail and is slow to say so counts as sent', async (t) => {
  const server = await mailServer(t, { answer: () => server.giveUp() });
  await server.send();
  assert.equal(server.received.length, 1);
});

test('a server that has the whole mail and says no does not', async (t) => {
  const full = Object.assign(new Error('Try later'), { responseCode: 452 });
  const { send } = await mailServer(t, { answer: (done) => done(full) });
  await assert.rejects(send(), /Try later/);
});
