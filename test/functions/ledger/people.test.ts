import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountTriggers } from '@/functions/account';
import { meterStore } from '@/dev/stack/meter';
import { spreadName } from '@/functions/account/spreadName';
import { everyDebtOf } from '@/functions/ledger/refs';
import { sweep } from '@/functions/sweep';
import { userDoc } from '@/lib/account/refs';
import { billDoc, everyBillOf } from '@/lib/bills/refs';
import { debtDoc } from '@/lib/ledger/refs';
import { MINUTE } from '@/lib/time';
import { senderFor } from '../../support/actors';
import { seatOn, setUpBill } from '../../support/bills';
import {
  homeOf,
  reopen,
  takeStep,
  takeStepWith,
  prepareSeatMove,
} from '../../support/ledger';
import { GUEST, setUpPeople, setUpTable } from './table';

const WITH_TITO = () => ({ guests: [{ name: 'Tito' }] });

test('someone who is removed keeps their debts, runs only what they paid, and their drafts pass on', async (t) => {
  const { server, ana, ben, cai, groupId, lunch, home } = await setUpPeople(t);
  const paid = await lunch([ben, ana], 200_00);
  const organized = await lunch([ben, cai], 900_00, {
    payerId: cai.uid,
    ...WITH_TITO(),
  });
  const draft = await setUpBill(server, ben, groupId, {
    mode: 'equal',
    total: 1_00,
    dinerIds: [ben.uid, ana.uid],
  });
  await ana.send('removeMember', { groupId, memberId: ben.uid });

  assert.deepEqual(await home(ben), { Cai: -300_00, Ana: 100_00 });
  await reopen(server, ben, paid);
  await assert.rejects(reopen(server, ben, organized), {
    code: 'permission-denied',
  });
  await assert.rejects(
    takeStep(server, ben, 'markPaid', organized, GUEST.uid),
    /not on offer/,
  );
  await assert.rejects(ben.send('deleteBill', draft), {
    code: 'permission-denied',
  });
  await ana.send('deleteBill', draft);
  await takeStepWith(server, ben, 'markPaid', cai);
  await takeStepWith(server, ben, 'markReceived', ana);
  assert.deepEqual(await home(ben), { Cai: 0 });
});

test('after the payer deletes their account, every share can be closed, a guest’s too', async (t) => {
  const { ana, ben, cai, step, settle, home } = await setUpTable(
    t,
    2000_00,
    WITH_TITO,
  );
  await step(cai, 'markPaid');
  await ana.send('deleteAccount', { confirmed: true });
  assert.deepEqual(
    [await home(ben), await home(cai)],
    [{ 'former member': -500_00 }, {}],
  );
  await step(ben, 'markPaid');
  await step(ben, 'undoPaid');
  await step(ben, 'markPaid');
  await step(ben, 'markPaid', GUEST);
  assert.deepEqual(await settle(), [
    'former member: paid the bill',
    'Ben: settled',
    'Cai: settled',
    'Tito: settled',
  ]);
});

test('two of one name, and two deleted accounts, can be told apart', async (t) => {
  const { server, ana, ben, cai, settle, home } = await setUpTable(t);
  const shown = async () => [
    Object.keys(await home(ana)).sort(),
    new Set(await settle()).size,
  ];
  await ben.write(userDoc(ben.uid), { displayName: 'Cai' });
  await spreadName(server, ben.uid);
  assert.deepEqual(await shown(), [['Cai', 'Cai (2)'], 3]);
  for (const { send } of [ben, cai])
    await send('deleteAccount', { confirmed: true });
  assert.deepEqual(await shown(), [['former member', 'former member (2)'], 3]);
});

test('a guest’s seat changes holder or is merged with no amount rewritten, and an account’s never moves', async (t) => {
  const { server, ana, ben, cai, stranger, billId, step, home, ledger } =
    await setUpTable(t, 2000_00, WITH_TITO);
  const move = (to, seatId = seatOn(billId, GUEST.uid)) =>
    server.store.transact(async (tx) =>
      (await prepareSeatMove(tx, seatId, to))(),
    );
  const entries = async () => (await ledger()).map((debt) => debt.entries);
  const before = await entries();

  await move({ uid: stranger.uid, name: 'Zed' });
  assert.deepEqual(await home(stranger), { Ana: -500_00 });
  await move({ uid: null, name: 'Tito' });
  assert.deepEqual(await server.store.list(everyDebtOf(stranger.uid)), []);
  await move({ uid: ana.uid, name: 'Ana' });
  assert.deepEqual(await home(ana), { Ben: 500_00, Cai: 500_00 });
  await move({ uid: cai.uid, name: 'Cai' });
  assert.deepEqual(await entries(), before);

  await takeStepWith(server, cai, 'markPaid', ana);
  await assert.rejects(move({ uid: null, name: 'Tito' }), /is waiting/);
  await takeStepWith(server, cai, 'undoPaid', ana);
  await move({ uid: ben.uid, name: 'Ben', mergedInto: ben.uid });
  assert.deepEqual(await home(ana), { Ben: 1000_00, Cai: 500_00 });
  await assert.rejects(
    move({ uid: ben.uid, name: 'Ben' }, cai.uid),
    /never moves/,
  );
  await step(ben, 'markPaid', GUEST);
  assert.deepEqual(await home(ben), { Ana: -500_00 });
});

test('Home, a new GCash number, leaving and deleting an account cost no more with more settled bills', async (t) => {
  async function readsWith(settledBills) {
    const { server, ana, ben, cai, groupId, bill, step, ledger, lunch } =
      await setUpTable(t);
    for (const diner of [ben, cai]) await step(ana, 'markReceived', diner);
    const [settled, debts] = [await bill(), await ledger()];
    await server.store.transact(async (tx) => {
      for (let copy = 0; copy < settledBills; copy++) {
        tx.set(billDoc(`copy${copy}`), settled);
        debts.forEach((debt, index) =>
          tx.set(debtDoc(`copy${copy}-${index}`), {
            ...debt,
            billId: `copy${copy}`,
          }),
        );
      }
    });
    await lunch([ben, ana], 200_00);

    const usage = { reads: 0, writes: 0 };
    const metered = { ...server, store: meterStore(server.store, usage) };
    await homeOf(metered, ana);
    const [before, after] = ['09170000000', '09171234567'].map(
      (gcash) =>
        new Map(Object.entries({ displayName: 'Ana', payment: { gcash } })),
    );
    await accountTriggers(() => metered).rename.run({
      data: { before, after },
      params: { uid: ana.uid },
    });
    await senderFor(metered, ana.uid)('leaveGroup', { groupId });
    await senderFor(metered, ana.uid)('deleteAccount', { confirmed: true });
    await assert.rejects(server.auth.getUser(ana.uid));

    server.advance(2 * MINUTE);
    await sweep(server);
    assert.deepEqual(await server.store.list(everyBillOf(ana.uid)), []);
    assert.deepEqual(await server.store.list(everyDebtOf(ana.uid)), []);
    assert.doesNotMatch(
      JSON.stringify([await bill(), await ledger()]),
      /"Ana"/,
    );
    return usage;
  }
  assert.deepEqual(await readsWith(60), await readsWith(30));
});
