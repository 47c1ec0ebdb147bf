import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '@/functions/sweep';
import { addMembers } from '@/lib/bills/start';
import { hasPayments } from '@/lib/ledger/debt';
import { historyOf } from '@/lib/ledger/statement';
import { DAY } from '@/lib/time';
import { editReceipt, finalize, paidBy } from '../../support/bills';
import {
  correctBill,
  reopen,
  takeStep,
  takeStepWith,
} from '../../support/ledger';
import { setUpPeople, setUpTable } from './table';

test('a correction posts the difference, keeps the payments, and goes into the history', async (t) => {
  const { ana, ben, cai, bill, step, correct, home, ledger, told } =
    await setUpTable(t);
  await step(ana, 'markReceived', ben);
  for (const [how, expected, notice] of [
    [
      { total: 1650_00 },
      { Ben: 50_00, Cai: 550_00 },
      /You owe Ana ₱50\.00 more/,
    ],
    [
      { total: 1200_00 },
      { Ben: -100_00, Cai: 400_00 },
      /You get ₱100\.00 back/,
    ],
    [
      { changes: [{ kind: 'cover', dinerId: ben.uid, by: cai.uid }] },
      { Ben: -500_00, Cai: 800_00 },
      /You get ₱500\.00 back/,
    ],
    [
      { changes: [{ kind: 'removeDiner', dinerId: ben.uid }] },
      { Ben: -500_00, Cai: 600_00 },
      /nothing has changed for you/,
    ],
  ]) {
    await correct(how);
    assert.deepEqual(await home(ana), expected);
    assert.match(await told(ben), notice);
  }
  const { entries } = (await ledger()).find(
    ({ debtor }) => debtor.id === ben.uid,
  );
  assert.deepEqual(
    entries.map(({ amount }) => amount),
    [500_00, -500_00, 50_00, -150_00, -400_00],
  );

  const history = historyOf(await bill());
  assert.deepEqual(
    history
      .slice(0, 3)
      .map(({ by, totalBefore, total }) => [by, totalBefore, total]),
    [
      [ana.uid, null, 1500_00],
      [ana.uid, 1500_00, 1650_00],
      [ana.uid, 1650_00, 1200_00],
    ],
  );
  assert.deepEqual(
    history[3].shares.map(({ seat, from, to }) => [seat.name, from, to]),
    [
      ['Ben', 400_00, 0],
      ['Cai', 400_00, 800_00],
    ],
  );
});

test('a bill that is being corrected stays in the balances and can be paid, and deleting it owes that back', async (t) => {
  const { server, ana, ben, billId, bill, step, home, told } =
    await setUpTable(t);
  await reopen(server, ana, billId);
  assert.deepEqual(await home(ana), { Ben: 500_00, Cai: 500_00 });
  await step(ben, 'markPaid');
  await step(ana, 'markReceived', ben);

  assert.deepEqual(await ana.send('deleteBill', { billId }), { deleted: true });
  assert.deepEqual([await bill(), await home(ana)], [null, { Ben: -500_00 }]);
  assert.match(await told(ben), /Ana deleted a bill .* You get ₱500\.00 back/);
  await takeStepWith(server, ben, 'markReceived', ana);
  assert.deepEqual(await home(ana), {});
});

test('sending a deleted bill’s form again cannot overwrite what is owed back', async (t) => {
  const { server, ana, ben, groupId, refused } = await setUpPeople(t);
  const form = {
    formId: 'form',
    groupId,
    planId: null,
    title: 'Lunch',
    mode: 'equal',
    total: 200_00,
    final: true,
    changes: addMembers([ben.uid]),
  };
  const { billId } = await ana.send('createBill', form);
  await takeStep(server, ana, 'markReceived', billId, ben.uid);
  await reopen(server, ana, billId);
  await ana.send('deleteBill', { billId });
  await refused(ana.send('createBill', form), /was deleted/);
});

test('an organizer who owes the payer cannot delete the bill, or shed the debt, without the payer', async (t) => {
  const {
    server,
    ana,
    ben,
    cai,
    billId,
    bill,
    correct,
    home,
    ledger,
    told,
    refused,
  } = await setUpTable(t, 1500_00, ({ ben }) => ({ payerId: ben.uid }));
  await correct({ total: 1200_00 });
  assert.equal(
    (await bill()).state,
    'final',
    'he has not yet said that he paid',
  );
  await ben.send('agreeToBeOwed', {
    debtIds: (await ledger()).map(({ id }) => id),
  });
  await correct({ total: 1500_00 });
  assert.equal((await bill()).state, 'final', 'more is owed, not less');

  async function waits(action) {
    const { state, consent } = await bill();
    assert.deepEqual(
      [state, consent.action, consent.waitingFor],
      ['draft', action, [ben.uid]],
    );
    assert.deepEqual(await home(ben), { Ana: 500_00, Cai: 500_00 });
  }
  await reopen(server, ana, billId);
  for (let tap = 0; tap < 2; tap++)
    assert.deepEqual(await ana.send('deleteBill', { billId }), {
      deleted: false,
    });
  await waits('delete');
  assert.equal(
    (await told(ben)).match(/Ana wants to delete a bill that you paid/g).length,
    1,
  );
  await refused(cai.send('declineCorrection', { billId }), /waiting for you/);
  await ben.send('declineCorrection', { billId });
  assert.match(await told(ana), /Ben did not agree to the deletion/);

  for (const change of [
    { kind: 'cover', dinerId: ana.uid, by: cai.uid },
    paidBy(ana.uid),
  ]) {
    await ana.send('changeBill', { billId, changes: [change] });
    await finalize(server, ana, billId);
    await waits('correct');
  }
  await finalize(server, ben, billId);
  assert.deepEqual(await home(ana), { Cai: 1000_00, Ben: 500_00 });
  assert.match(await told(cai), /You owe Ana ₱1,000\.00 .* Ana corrected/);
  await assert.rejects(reopen(server, ben, billId), {
    code: 'permission-denied',
  });
});

test('two payers must both agree, and to the same amounts', async (t) => {
  const { server, ana, ben, cai, billId, bill, step, correct, home } =
    await setUpTable(t, 1500_00, ({ ben, cai }) => ({
      payerId: ben.uid,
      alsoPaid: { [cai.uid]: 750_00 },
    }));
  // Being paid commits a payer as much as saying so does.
  for (const payer of [ben, cai]) await step(payer, 'markReceived', ana, 1_00);
  await correct({ changes: [{ kind: 'removeDiner', dinerId: ana.uid }] });
  await finalize(server, ben, billId);
  assert.deepEqual((await bill()).consent.waitingFor, [cai.uid]);

  await editReceipt(server, ana, billId, {
    printedSubtotal: 1400_00,
    amountDue: null,
  });
  await finalize(server, cai, billId);
  assert.deepEqual((await bill()).consent.waitingFor, [ben.uid]);
  await finalize(server, ben, billId);
  assert.deepEqual(await home(cai), { Ana: -1_00, Ben: 50_00 });
});

test('someone who bills another over and over causes 10 mails, and can be disputed', async (t) => {
  const { server, ana, ben, cai, groupId, lunch, home } = await setUpPeople(t);
  const billId = await lunch([ben], 10_000_000_00, { dinerIds: [cai.uid] });
  await ana.send('removeMember', { groupId, memberId: ben.uid });
  for (let count = 1; count <= 30; count++)
    await correctBill(server, ben, billId, { total: 10_000_000_00 - count });
  await assert.rejects(
    correctBill(server, ben, billId, { total: 1 }),
    /at most 30 times/,
  );
  await sweep(server);
  assert.equal(server.mails.filter(({ to }) => to === cai.email).length, 10);

  await takeStep(server, cai, 'disputeDebt', billId);
  assert.deepEqual(await home(cai), { Ben: 0 });
});

test('a bill’s own date decides which is paid first', async (t) => {
  const { server, ana, ben, lunch, ledger } = await setUpTable(t);
  const billId = await lunch([ana, ben], 200_00);
  const date = server.clock.now() - 7 * DAY;
  await reopen(server, ana, billId);
  await ana.send('changeBill', { billId, changes: [{ kind: 'date', date }] });
  await finalize(server, ana, billId);

  await takeStepWith(server, ben, 'markPaid', ana, 100_00);
  assert.deepEqual(
    (await ledger())
      .filter(hasPayments)
      .map((debt) => [debt.billId, debt.date]),
    [[billId, date]],
  );
});
