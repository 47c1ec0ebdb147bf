import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { jwtVerify } from 'jose';
import { localGateways } from '@/dev/stack/localServer';
import { LOOPBACK } from '@/dev/stack/place';
import { appleTokenDoc } from '@/functions/account/refs';
import { sweep } from '@/functions/sweep';
import { userDoc } from '@/lib/account/refs';
import { MINUTE } from '@/lib/time';
import { createActor } from '../../support/actors';
import { createTestServer } from '../../support/testServer';

const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A stand-in for Apple's two endpoints, from their documentation. It shows our side only. */
async function startApple(t) {
  const apple = { codes: new Set(['good']), revoked: [], down: false };

  async function answer(path, form) {
    if (apple.down) return [503];
    const { protectedHeader } = await jwtVerify(
      form.get('client_secret'),
      keys.publicKey,
      { issuer: 'TEAM', subject: 'example.salusalo', audience: apple.origin },
    );
    assert.deepEqual(protectedHeader, { alg: 'ES256', kid: 'KEY' });
    assert.equal(form.get('client_id'), 'example.salusalo');
    if (path === '/auth/revoke') {
      apple.revoked.push([form.get('token_type_hint'), form.get('token')]);
      return [200];
    }
    assert.equal(path, '/auth/token');
    assert.equal(form.get('grant_type'), 'authorization_code');
    return apple.codes.delete(form.get('code'))
      ? [200, { refresh_token: 'long-lived' }]
      : [400, { error: 'invalid_grant' }];
  }

  const listener = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    const [status, body] = await answer(request.url, form).catch(() => [
      400,
      { error: 'invalid_client' },
    ]);
    response.writeHead(status).end(JSON.stringify(body));
  }).listen(0, LOOPBACK);
  await once(listener, 'listening');
  t.after(() => listener.close());
  apple.origin = `http://${LOOPBACK}:${listener.address().port}`;
  return apple;
}

async function setUp(t) {
  const apple = await startApple(t);
  const privateKey = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const server = createTestServer(t, {
    settings: {
      ...localGateways.settings,
      apple: { teamId: 'TEAM', keyId: 'KEY', privateKey, origin: apple.origin },
    },
  });
  const ana = await createActor(server, 'Ana');
  return {
    apple,
    server,
    ana,
    keep: (authorizationCode) =>
      ana.send('keepAppleToken', { authorizationCode }),
    kept: () => server.store.get(appleTokenDoc(ana.uid)),
  };
}

test('deleting an account revokes the token that Apple gave at sign-in', async (t) => {
  const { apple, ana, keep, kept } = await setUp(t);
  await keep('good');
  await keep('good');
  await ana.send('deleteAccount', { confirmed: true });
  assert.deepEqual(apple.revoked, [['refresh_token', 'long-lived']]);
  assert.equal(await kept(), null);
});

test('a code that Apple refuses stores nothing', async (t) => {
  const { keep, kept } = await setUp(t);
  await assert.rejects(keep('made-up'), /Apple did not accept/);
  assert.equal(await kept(), null);
});

test('while Apple is down the data still goes, and the sweep revokes later', async (t) => {
  const { apple, server, ana, keep, kept } = await setUp(t);
  await keep('good');
  apple.down = true;
  await ana.send('deleteAccount', { confirmed: true });
  assert.equal(await server.store.get(userDoc(ana.uid)), null);
  assert.deepEqual(apple.revoked, []);

  apple.down = false;
  server.advance(5 * MINUTE);
  await sweep(server);
  assert.equal(apple.revoked.length, 1);
  assert.equal(await kept(), null);
});

test('with no Apple key set, the code is refused plainly', async (t) => {
  const ana = await createActor(createTestServer(t), 'Ana');
  await assert.rejects(
    ana.send('keepAppleToken', { authorizationCode: 'good' }),
    /not set up/,
  );
});
