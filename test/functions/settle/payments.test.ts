import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billDoc } from '@/lib/bills/refs';
import { finalBillsOf, openSharesOf, sharesOf } from '@/lib/settle/refs';
import { seatShares } from '@/lib/settle/summary';
import { HOUR } from '@/lib/time';
import { finalize, previewOf, setUpBill } from '../../support/bills';
import { noticesTo } from '../../support/plans';
import { reopen, takeStep } from '../../support/settle';
import { setUpPeople, setUpTable } from './table';

async function rowsOf({ store }, billId) {
  const shares = seatShares(
    await store.get(billDoc(billId)),
    await store.list(sharesOf(billId)),
  );
  return shares.map(({ name, amount, state }) => [name, amount, state]);
}

test('a double tap on Finalize, and a late copy of it, make one set of shares', async (t) => {
  const { server, ana, ben, cai, groupId, totals } = await setUpPeople(t);
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'equal',
    dinerIds: [ana.uid, ben.uid, cai.uid],
    total: 1500_00,
  });
  const preview = await previewOf(server, billId);
  await Promise.all([
    ana.send('finalizeBill', preview, 'first'),
    ana.send('finalizeBill', preview, 'second'),
  ]);
  assert.deepEqual(await totals(ana), [0, 1000_00]);

  await takeStep(server, ben, 'markPaid', billId);
  for (const requestId of ['first', 'late'])
    await ana.send('finalizeBill', preview, requestId);
  assert.deepEqual(await rowsOf(server, billId), [
    ['Ana', 500_00, 'received'],
    ['Ben', 500_00, 'marked_paid'],
    ['Cai', 500_00, 'owed'],
  ]);
  assert.deepEqual(await noticesTo(server, cai, 'You owe'), [
    'You owe ₱500.00',
  ]);
  assert.deepEqual(await noticesTo(server, ana, 'You owe'), []);
});

test("after the payer deletes their account, the shares stay and 'I paid' works", async (t) => {
  const { server, ana, ben, cai, billId, step, totals } = await setUpTable(
    t,
    1800_00,
  );
  await ana.send('deleteAccount', { confirmed: true });
  await step(ben, 'markPaid');
  assert.deepEqual(await rowsOf(server, billId), [
    ['former member', 600_00, 'received'],
    ['Ben', 600_00, 'marked_paid'],
    ['Cai', 600_00, 'owed'],
  ]);
  assert.equal((await server.store.get(billDoc(billId))).payerId, ana.uid);
  assert.deepEqual(await totals(cai), [600_00, 0]);
  assert.deepEqual(await server.store.list(openSharesOf(ben.uid)), []);
  assert.deepEqual(await noticesTo(server, ana), []);
});

test('paying, confirming and undoing move the totals and tell the other party', async (t) => {
  const { server, ana, ben, cai, step, share, totals } = await setUpTable(t);
  await step(ben, 'markPaid');
  assert.deepEqual(
    [await totals(ana), await totals(ben)],
    [
      [0, 1000_00],
      [0, 0],
    ],
  );
  assert.deepEqual(await noticesTo(server, ana, '₱'), [
    '₱500.00 was marked as paid to you',
  ]);
  await step(ana, 'markReceived', ben);
  await step(ana, 'markReceived', cai);
  assert.deepEqual(await totals(ana), [0, 0]);
  assert.deepEqual(await noticesTo(server, cai, '₱'), ['₱500.00 was received']);

  await step(ana, 'undoReceived', ben);
  await step(ana, 'undoReceived', cai);
  assert.deepEqual(
    [(await share(ben)).state, (await share(cai)).state],
    ['marked_paid', 'owed'],
  );
  await step(ben, 'undoPaid');
  assert.deepEqual(await totals(ben), [500_00, 0]);
});

test('nobody takes a step that is not theirs', async (t) => {
  const { ana, ben, cai, stranger, billId, step, refused } =
    await setUpTable(t);
  await refused(() => step(ana, 'markPaid', ben), /nothing to pay/);
  await step(ben, 'markPaid');
  for (const name of [
    'markPaid',
    'undoPaid',
    'markReceived',
    'undoReceived',
    'markNotReceived',
  ])
    for (const outsider of [cai, stranger])
      await refused(
        () => step(outsider, name, ben),
        /Only the diner and the payer/,
      );
  await refused(() => step(ben, 'markReceived'), /Nothing is owed to you/);
  await refused(() => step(ben, 'markNotReceived'), /waiting for you/);
  await step(ana, 'markReceived', ben);
  await refused(() => step(ben, 'undoPaid'), /no unconfirmed payment/);
  await refused(() => step(ben, 'undoReceived'), /nothing as received/);
  for (const outsider of [ben, stranger]) {
    await refused(
      () => outsider.send('reopenBill', { billId, revision: 1 }),
      /organizer or payer/,
    );
    await refused(
      () => outsider.send('remindDebts', { billId }),
      /organizer or payer/,
    );
  }
});

test('racing, repeated and late steps count a payment once', async (t) => {
  const { ana, ben, cai, billId, step, share, refused } = await setUpTable(t);
  const bens = { billId, dinerId: ben.uid, revision: 0 };
  await Promise.allSettled([
    ben.send('markPaid', bens),
    ben.send('markPaid', bens),
    ana.send('markReceived', bens),
  ]);
  assert.equal((await share(ben)).payments.length, 1);

  const cais = { ...bens, dinerId: cai.uid };
  await cai.send('markPaid', cais, 'tap');
  await step(cai, 'undoPaid');
  await cai.send('markPaid', cais, 'tap');
  await refused(() => cai.send('markPaid', cais), /has changed/);
  assert.equal((await share(cai)).state, 'owed');
});

test('a reminder reaches only those who have yet to pay, once an hour', async (t) => {
  const { server, ana, ben, cai, billId, step, refused } = await setUpTable(
    t,
    2000_00,
    { guests: [{ name: 'Tito' }] },
  );
  const remind = () => ana.send('remindDebts', { billId });
  await step(ben, 'markPaid');
  assert.deepEqual(await remind(), { reminded: 1 });
  await refused(remind, /less than an hour ago/);
  server.advance(HOUR);
  await remind();
  assert.equal((await noticesTo(server, cai, 'Your share')).length, 2);
  assert.deepEqual(await noticesTo(server, ben, 'Your share'), []);
});

test('a debt outlasts leaving the group', async (t) => {
  const { server, ben, groupId, billId, step, share, totals } =
    await setUpTable(t);
  await ben.send('leaveGroup', { groupId });
  assert.equal(
    (await server.store.list(finalBillsOf(ben.uid, 5)))[0].id,
    billId,
  );
  assert.deepEqual(await totals(ben), [500_00, 0]);
  await step(ben, 'markPaid');
  assert.equal((await share(ben)).state, 'marked_paid');
});

test('a reopened bill takes no payments, and keeps its payer once money has moved', async (t) => {
  const { server, ana, ben, cai, billId, step, totals, refused } =
    await setUpTable(t);
  const { revision } = await server.store.get(billDoc(billId));
  await step(ben, 'markPaid');
  await ana.send('reopenBill', { billId, revision }, 'tap');
  assert.deepEqual(await totals(cai), [0, 0]);
  await refused(() => step(cai, 'markPaid'), /Wait until it is final/);
  await refused(() => ana.send('deleteBill', { billId }), /cannot be deleted/);
  await refused(
    () =>
      ana.send('changeBill', {
        billId,
        changes: [{ kind: 'payer', uid: cai.uid }],
      }),
    /payer cannot change/,
  );

  await finalize(server, ana, billId);
  await ana.send('reopenBill', { billId, revision }, 'tap');
  await refused(
    () => ana.send('reopenBill', { billId, revision }),
    /has changed/,
  );
  await refused(
    () => cai.send('markPaid', { billId, dinerId: cai.uid, revision: 0 }),
    /has changed/,
  );
  assert.deepEqual(
    (await rowsOf(server, billId)).map((row) => row[2]),
    ['received', 'marked_paid', 'owed'],
  );
});

test('with no payments, a reopened bill can change its payer', async (t) => {
  const { ana, cai, correct, totals } = await setUpTable(t);
  await correct({ changes: [{ kind: 'payer', uid: cai.uid }] });
  assert.deepEqual(
    [await totals(ana), await totals(cai)],
    [
      [500_00, 0],
      [0, 1000_00],
    ],
  );
});

test('after a correction each person owes, or gets back, only the difference', async (t) => {
  const { server, ana, ben, cai, step, correct, share, totals } =
    await setUpTable(t);
  await step(ana, 'markReceived', ben);
  await correct({ total: 1650_00 });
  assert.deepEqual(await Promise.all([ana, ben, cai].map(totals)), [
    [0, 600_00],
    [50_00, 0],
    [550_00, 0],
  ]);
  assert.deepEqual(await noticesTo(server, ben, 'You owe ₱50.'), [
    'You owe ₱50.00 more',
  ]);

  await correct({ total: 1200_00 });
  assert.deepEqual(await Promise.all([ana, ben, cai].map(totals)), [
    [100_00, 400_00],
    [0, 100_00],
    [400_00, 0],
  ]);
  assert.deepEqual(await noticesTo(server, ben, 'You get'), [
    'You get ₱100.00 back',
  ]);
  await step(ana, 'markPaid', ben);
  await step(ben, 'markReceived');
  assert.equal((await share(ben)).state, 'received');
});

test('a diner who paid and was then removed or covered gets it all back', async (t) => {
  const { server, ana, ben, cai, groupId, billId, step, correct, totals } =
    await setUpTable(t);
  for (const diner of [ben, cai]) await step(ana, 'markReceived', diner);
  await ben.send('leaveGroup', { groupId });
  await correct({
    changes: [
      { kind: 'removeDiner', dinerId: ben.uid },
      { kind: 'cover', dinerId: cai.uid, by: ana.uid },
    ],
  });
  assert.deepEqual(await rowsOf(server, billId), [
    ['Ana', 1500_00, 'received'],
    ['Cai', 0, 'owed'],
    ['Ben', 0, 'owed'],
  ]);
  assert.deepEqual(await Promise.all([ana, ben, cai].map(totals)), [
    [1000_00, 0],
    [0, 500_00],
    [0, 500_00],
  ]);
  assert.equal((await server.store.list(finalBillsOf(ben.uid, 5))).length, 1);

  await reopen(server, ana, billId);
  await ben.send('deleteAccount', { confirmed: true });
  await finalize(server, ana, billId);
  await step(ana, 'markPaid', ben);
  assert.deepEqual((await rowsOf(server, billId))[2], [
    'former member',
    0,
    'received',
  ]);
});

test('a diner who is removed before paying loses their share, and is told', async (t) => {
  const { server, ben, correct, share } = await setUpTable(t);
  await correct({ changes: [{ kind: 'removeDiner', dinerId: ben.uid }] });
  assert.equal(await share(ben), null);
  assert.deepEqual(await noticesTo(server, ben, 'Nothing'), ['Nothing to pay']);
});

test('whoever was told to wait for a correction hears if the bill is deleted instead', async (t) => {
  const { server, ana, ben, billId, totals } = await setUpTable(t);
  await reopen(server, ana, billId);
  await ana.send('deleteBill', { billId });
  assert.deepEqual(await noticesTo(server, ben, 'A bill was'), [
    'A bill was deleted',
  ]);
  assert.deepEqual(await noticesTo(server, ana, 'A bill was'), []);
  assert.deepEqual(await totals(ben), [0, 0]);
});
