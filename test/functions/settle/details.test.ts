import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forgetPayments } from '@/functions/settle/forgetPayments';
import { refreshPaymentCopies } from '@/functions/settle/paymentCopies';
import { site } from '@/functions/web/site';
import { userDoc } from '@/lib/account/refs';
import { billDoc } from '@/lib/bills/refs';
import { photoDoc } from '@/lib/photos';
import { qrUnder } from '@/lib/settle/payment';
import { paymentCopyDoc } from '@/lib/settle/refs';
import { finalize } from '../../support/bills';
import { drawPlate } from '../../support/pictures';
import { noticesTo } from '../../support/plans';
import { reopen } from '../../support/settle';
import { setUpTable } from './table';

const GUEST = { uid: 'guest-0' };

async function setUp(t, total, options) {
  const table = await setUpTable(t, total, options);
  const { server, ana, billId } = table;
  const { store } = server;
  return {
    ...table,
    /** Saves Ana's details, then does what the trigger would. */
    async saveDetails(payment) {
      await ana.write(userDoc(ana.uid), { payment });
      await refreshPaymentCopies(store, ana.uid);
    },
    addQr: async () =>
      ana.send('setPaymentQr', {
        photo: (await drawPlate()).toString('base64'),
      }),
    /** The GCash number on the bill, and whether a QR image is there. */
    onBill: async () => [
      (await store.get(paymentCopyDoc(billId, ana.uid)))?.details.gcash,
      Boolean(await store.get(photoDoc(qrUnder(billDoc(billId)), 'full'))),
    ],
    linkFor: (actor, diner = GUEST) =>
      actor.send('getGuestLink', { billId, dinerId: diner.uid }),
    async visit(url, method = 'GET') {
      const response = await site.request(url, { method }, server);
      return { status: response.status, text: await response.text() };
    },
  };
}

test('details added, changed or removed after finalizing reach an open bill', async (t) => {
  const { ana, saveDetails, addQr, onBill } = await setUp(t);
  assert.deepEqual(await onBill(), [undefined, false]);
  await saveDetails({ gcash: '09171234567' });
  await addQr();
  assert.deepEqual(await onBill(), ['09171234567', true]);
  await assert.rejects(
    ana.send('setPaymentQr', { photo: btoa('not a photo') }),
    /damaged/,
  );
  await saveDetails({ gcash: '09998887777' });
  assert.deepEqual(await onBill(), ['09998887777', true]);
  await ana.send('setPaymentQr', { photo: null });
  assert.deepEqual(await onBill(), ['09998887777', false]);
});

test('a settled bill keeps no old number, and gets the new one if it opens again', async (t) => {
  const { ana, ben, cai, step, saveDetails, addQr, onBill } = await setUp(t);
  await saveDetails({ gcash: '09171234567' });
  await addQr();
  for (const diner of [ben, cai]) await step(ana, 'markReceived', diner);
  await saveDetails({ gcash: '09998887777' });
  assert.deepEqual(await onBill(), [undefined, false]);
  await step(ana, 'undoReceived', ben);
  assert.deepEqual(await onBill(), ['09998887777', true]);
});

test('details leave a bill with its payer, or with their account', async (t) => {
  const { server, ana, ben, correct, saveDetails, addQr, onBill, share } =
    await setUp(t);
  const payer = ({ uid }) => correct({ changes: [{ kind: 'payer', uid }] });
  await saveDetails({ gcash: '09171234567' });
  await addQr();
  await payer(ben);
  assert.deepEqual(await onBill(), [undefined, false]);
  await payer(ana);
  assert.deepEqual(await onBill(), ['09171234567', true]);
  await forgetPayments(server, ana.uid);
  assert.deepEqual(await onBill(), [undefined, false]);
  assert.equal((await share(ana)).name, 'former member');
});

test('naming someone as payer shows their details only once they agree', async (t) => {
  const { server, ana, ben, cai, billId, correct, step, linkFor, visit } =
    await setUp(t, 2000_00, { guests: [{ name: 'Tito' }] });
  await ben.write(userDoc(ben.uid), { payment: { gcash: '09175550000' } });
  await ben.send('setPaymentQr', {
    photo: (await drawPlate()).toString('base64'),
  });
  const shown = async () => [
    Boolean(await server.store.get(paymentCopyDoc(billId, ben.uid))),
    Boolean(await server.store.get(photoDoc(qrUnder(billDoc(billId)), 'full'))),
    (await visit((await linkFor(ana)).url)).text.includes('09175550000'),
  ];
  const confirm = (actor) => actor.send('confirmPayer', { billId });

  await correct({ changes: [{ kind: 'payer', uid: ben.uid }] });
  await assert.rejects(confirm(ana), /not the payer/);
  await step(ben, 'markReceived', cai);
  await step(ben, 'undoReceived', cai);
  assert.deepEqual(await shown(), [false, false, false]);

  await confirm(ben);
  assert.deepEqual(await shown(), [true, true, true]);
  await reopen(server, ana, billId);
  await assert.rejects(confirm(ben), /until it is final/);
  await finalize(server, ana, billId);
  assert.deepEqual(await shown(), [true, true, true]);
  assert.deepEqual(await noticesTo(server, ben, 'You are'), [
    'You are named as the payer',
  ]);
});

test("a guest's link shows their share alone, as text, until it is received", async (t) => {
  const { server, ana, billId, step, saveDetails, addQr, linkFor, visit } =
    await setUp(t, 2000_00, {
      title: '<b>Dinner</b>',
      guests: [{ name: '<img src=x>' }],
    });
  await saveDetails({
    gcash: '09171234567',
    bankName: '"><i>',
    bankAccount: '"><i>',
  });
  await addQr();
  const { url } = await linkFor(ana);
  assert.deepEqual(await linkFor(ana), { url });

  const { status, text } = await visit(url);
  assert.equal(status, 200);
  for (const shown of [
    'You owe Ana',
    '₱500.00',
    'data-copy="500.00"',
    'data-copy="09171234567"',
    'Payment QR code',
    '&lt;img src=x&gt;',
  ])
    assert.ok(text.includes(shown), shown);
  assert.doesNotMatch(
    text.replace(/base64,[^"]+/, ''),
    /<img src=x|<b>|<i>|Ben|Cai|<form/,
  );
  assert.equal((await visit(url, 'POST')).status, 404);

  await reopen(server, ana, billId);
  assert.doesNotMatch((await visit(url)).text, /₱|0917/);
  await finalize(server, ana, billId);
  assert.match((await visit(url)).text, /₱500\.00/);

  await step(ana, 'markReceived', GUEST);
  const closed = await visit(url);
  assert.equal(closed.status, 404);
  assert.doesNotMatch(closed.text, /₱|0917|Dinner/);
  await assert.rejects(linkFor(ana), /open share/);
});

test('a wrong link shows nothing, and only those who answer for a guest get the right one', async (t) => {
  const { ana, ben, cai, stranger, billId, correct, linkFor, visit } =
    await setUp(t);
  await correct({
    changes: [
      { kind: 'addGuest', dinerId: GUEST.uid, name: 'Tito', hostId: ben.uid },
      { kind: 'cover', dinerId: GUEST.uid, by: null },
    ],
  });
  const { url } = await linkFor(ben);
  for (const outsider of [cai, stranger])
    await assert.rejects(linkFor(outsider), { code: 'permission-denied' });
  await assert.rejects(linkFor(ana, ben), /Only a guest’s/);
  for (const wrong of [
    url.slice(0, -1),
    url.replace(billId, 'other'),
    `/share/${billId}/${GUEST.uid}`,
    '/share/a%2Fb/__x__',
  ])
    assert.equal((await visit(wrong)).status, 404, wrong);

  await correct({ changes: [{ kind: 'removeDiner', dinerId: ben.uid }] });
  await assert.rejects(linkFor(ben), { code: 'permission-denied' });
});
