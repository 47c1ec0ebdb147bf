import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrate } from '@/functions/migrations/migrate';
import { encodePhoto } from '@/functions/photos/encodePhoto';
import { userDoc } from '@/lib/account/refs';
import { paymentQrOf } from '@/lib/payqr/refs';
import { photoDoc } from '@/lib/photos';
import { createActor } from '../support/actors';
import { documents, loadFormat1 } from '../support/format1';
import { ANAS_CODE, drawWalletScreen } from '../support/payqr';
import { drawPlate } from '../support/pictures';
import { createTestServer } from '../support/testServer';

test('the payload is kept for exactly as long as its picture', async (t) => {
  const server = createTestServer(t);
  const { uid, send, write } = await createActor(server, 'Ana');
  const gcash = '09171234567';
  await write(userDoc(uid), { payment: { gcash } });
  async function upload(file) {
    await send('setPaymentQr', { photo: file?.toString('base64') ?? null });
    const [user, picture] = await server.store.getAll([
      userDoc(uid),
      photoDoc(paymentQrOf(uid), 'full'),
    ]);
    return [user.payment, picture !== null];
  }
  const screenshot = await drawWalletScreen([ANAS_CODE]);
  assert.deepEqual(await upload(screenshot), [{ gcash, qr: ANAS_CODE }, true]);
  assert.deepEqual(await upload(await drawPlate()), [
    { gcash, qr: null },
    true,
  ]);
  await upload(screenshot);
  assert.deepEqual(await upload(null), [{ gcash, qr: null }, false]);
});

test('the migration reads format 1 pictures, fixes each account’s address and ends a password’s sessions', async (t) => {
  const { server, db, people } = await loadFormat1(t);
  const { auth, store } = server;
  const screenshot = await drawWalletScreen([ANAS_CODE], {
    side: 300,
    logo: true,
  });
  const { full } = await encodePhoto(screenshot);
  await db.doc('users/ana/photos/payment-qr-full').update(full);
  await db
    .doc('users/ben/photos/payment-qr-full')
    .set({ ...full, v: 1, jpeg: 'AAAA' });
  await auth.updateUser('ben', { password: 'hunter22' });
  const revoke = t.mock.method(auth, 'revokeRefreshTokens');

  await migrate(server.app);
  const [ana, ben] = await store.getAll(['ana', 'ben'].map(userDoc));
  assert.deepEqual(ana.payment, {
    ...documents['users/ana'].payment,
    qr: ANAS_CODE,
  });
  assert.deepEqual(ben.payment, documents['users/ben'].payment);
  assert.deepEqual((await auth.getUser('ana')).customClaims, {
    ownerEmail: people.ana.email,
  });
  assert.deepEqual(
    new Set(revoke.mock.calls.map((call) => call.arguments[0])),
    new Set(['ben']),
  );
});
