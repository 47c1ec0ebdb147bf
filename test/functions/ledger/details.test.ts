import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { findPayload } from '@/functions/payqr/findPayload';
import { site } from '@/functions/web/site';
import { userDoc } from '@/lib/account/refs';
import { addMembers } from '@/lib/bills/start';
import { withAmount } from '@/lib/payqr/payload';
import { seatOn } from '../../support/bills';
import { lineOn, reopen } from '../../support/ledger';
import { ANAS_CODE } from '../../support/payqr';
import { GUEST, setUpTable } from './table';

const DENIED = { code: 'permission-denied' };

async function setUp(t, options) {
  const table = await setUpTable(t, 2000_00, (people) => ({
    guests: [{ name: 'Tito' }],
    ...options?.(people),
  }));
  const { server, billId } = table;
  return {
    ...table,
    save: (owner, payment) => owner.write(userDoc(owner.uid), { payment }),
    async addQr(owner) {
      const create = { width: 64, height: 64, channels: 3, background: 'blue' };
      await owner.send('setPaymentQr', {
        photo: (await sharp({ create }).png().toBuffer()).toString('base64'),
      });
    },
    async read(reader, diner = reader, withPicture = false) {
      const { debts } = await lineOn(server, billId, diner.uid);
      return reader.send('readPaymentDetails', {
        debtId: debts[0].id,
        withPicture,
      });
    },
    linkFor: (actor, diner = GUEST) =>
      actor.send('getGuestLink', { billId, seatId: seatOn(billId, diner.uid) }),
    async visit(url, method = 'GET') {
      const response = await site.request(url, { method }, server);
      return { status: response.status, text: await response.text() };
    },
  };
}

test('payment details show as they are now, and only to whoever owes their owner', async (t) => {
  const { ana, ben, cai, stranger, step, save, addQr, read } = await setUp(t);
  await save(ana, { gcash: '09171234567' });
  await save(ben, { gcash: '09175550000' });
  assert.deepEqual(await read(ben), {
    details: { gcash: '09171234567' },
    hasPicture: false,
    picture: null,
  });

  await save(ana, { gcash: '09990000000' });
  await addQr(ana);
  const { details, hasPicture, picture } = await read(ben);
  assert.deepEqual(
    [details.gcash, hasPicture, picture],
    ['09990000000', true, null],
  );
  assert.equal((await read(ben, ben, true)).picture.width, 64);

  for (const other of [ana, cai, stranger])
    await assert.rejects(read(other, ben), DENIED);
  await step(ana, 'markReceived', cai);
  await assert.rejects(read(cai), DENIED);
  // Saying that he overpaid does not get her his number.
  await step(ana, 'markReceived', ben, 600_00);
  await assert.rejects(read(ana, ben), DENIED);
});

test('being named as payer shows nothing until the payer agrees, which then holds through corrections', async (t) => {
  const { ana, ben, cai, save, read, correct, ledger, linkFor, visit, told } =
    await setUp(t, ({ ana, ben }) => ({
      payerId: ben.uid,
      dinerIds: [ana.uid, ben.uid],
    }));
  await save(ben, { gcash: '09175550000' });
  const guestSees = async () =>
    (await visit((await linkFor(ana)).url)).text.includes('09175550000');
  const debtIds = (await ledger()).map(({ id }) => id);
  assert.match(await told(ben), /Ana says that you paid ₱2,000\.00/);

  await ana.send('agreeToBeOwed', {
    debtIds: (await ledger())
      .filter(({ debtor }) => debtor.uid)
      .map(({ id }) => id),
  });
  await assert.rejects(read(ana), DENIED);
  assert.equal(await guestSees(), false);

  await ben.send('agreeToBeOwed', { debtIds });
  await correct({ total: 4000_00, changes: addMembers([cai.uid]) });
  assert.equal((await read(cai)).details.gcash, '09175550000');
  assert.equal(await guestSees(), true);
});

test('a guest’s link shows their share alone, as text, until it is received', async (t) => {
  const { server, ana, billId, step, save, addQr, linkFor, visit } =
    await setUp(t, () => ({
      title: '<b>Dinner</b>',
      guests: [{ name: '<img src=x>' }],
    }));
  await save(ana, {
    gcash: '09171234567',
    bankName: '"><i>',
    bankAccount: '"><i>',
  });
  await addQr(ana);
  const { url } = await linkFor(ana);
  assert.deepEqual(await linkFor(ana), { url });

  const { status, text } = await visit(url);
  assert.equal(status, 200);
  for (const shown of [
    'You owe Ana',
    'data-copy="500.00"',
    'data-copy="09171234567"',
    'QR code',
    '&lt;img src=x&gt;',
  ])
    assert.ok(text.includes(shown), shown);
  assert.doesNotMatch(
    text.replace(/base64,[^"]+/g, ''),
    /<img src=x|<b>|<i>|\b(Ben|Cai)\b|<form/,
  );
  assert.equal((await visit(url, 'POST')).status, 404);

  await reopen(server, ana, billId);
  await step(ana, 'markReceived', GUEST, 200_00);
  assert.match(
    (await visit(url)).text,
    /being corrected.*data-copy="300\.00"/s,
  );

  await step(ana, 'markReceived', GUEST);
  const closed = await visit(url);
  assert.equal(closed.status, 404);
  assert.doesNotMatch(closed.text, /₱|0917|Dinner/);
  await assert.rejects(linkFor(ana), /open share/);
});

test('a wrong link shows nothing, and only those who answer for a guest get the right one', async (t) => {
  const { ana, ben, cai, stranger, billId, correct, linkFor, visit } =
    await setUp(t, ({ ben }) => ({
      guests: [{ name: 'Tito', hostId: ben.uid }],
    }));
  await correct({
    changes: [{ kind: 'cover', dinerId: seatOn(billId, GUEST.uid), by: null }],
  });
  const { url } = await linkFor(ben);
  for (const outsider of [cai, stranger])
    await assert.rejects(linkFor(outsider), DENIED);
  await assert.rejects(linkFor(ana, ben), /Only a guest’s/);
  for (const wrong of [
    url.slice(0, -1),
    url.replace(billId, 'other'),
    `/share/${billId}/${seatOn(billId, GUEST.uid)}`,
    '/share/a%2Fb/__x__',
  ])
    assert.equal((await visit(wrong)).status, 404, wrong);
});

test('a guest’s page draws the payer’s code with what is left to pay in it', async (t) => {
  const { ana, step, save, addQr, linkFor, visit } = await setUp(t);
  await addQr(ana);
  await save(ana, { qr: ANAS_CODE });
  await step(ana, 'markReceived', GUEST, 10_73);
  const { text } = await visit((await linkFor(ana)).url);
  const [, png] = text.match(/image\/png;base64,([^"]+)/);
  assert.deepEqual(
    await findPayload(Buffer.from(png, 'base64')),
    withAmount(ANAS_CODE, 489_27),
  );
});
