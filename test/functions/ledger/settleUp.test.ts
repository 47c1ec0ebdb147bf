import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transfersDue } from '@/lib/ledger/balances';
import { awaitsSettleUp } from '@/lib/ledger/debt';
import { openDebtsOfGroup } from '@/lib/ledger/refs';
import { describeProgress } from '@/lib/ledger/statement';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import {
  correctBill,
  lineOn,
  linesOn,
  reopen,
  settleGroupInput,
  takeStep,
  takeStepWith,
} from '../../support/ledger';
import { netsIn } from '../../support/ledgerMoves';
import { setUpPeople } from './table';

test('12 lunches among five are settled in at most 4 transfers, which can be undone until one is paid', async (t) => {
  const { server, ana, ben, cai, lunch, told } = await setUpPeople(t);
  const crew = [ana, ben, cai, ...(await createActors(server, 'Dan', 'Eli'))];
  const { groupId } = await setUpGroup(server, crew, 'Crew');
  for (let day = 0; day < 12; day++)
    await lunch(
      [...crew.slice(day % 5), ...crew.slice(0, day % 5)],
      900_00 + day * day * 13_37,
      { groupId },
    );
  const open = () => server.store.list(openDebtsOfGroup(groupId));
  const before = await open();
  assert.equal(before.length, 48);

  const first = await ana.send(
    'settleGroup',
    await settleGroupInput(server, groupId),
  );
  assert.deepEqual(netsIn(await open()), netsIn(before));
  for (const member of crew.slice(1))
    assert.match(await told(member), /Ana replaced the debts in Crew/);
  await cai.send('undoSettleGroup', first);
  await assert.rejects(ben.send('undoSettleGroup', first), /already undone/);
  assert.deepEqual(transfersDue(await open()), transfersDue(before));

  const second = await ben.send(
    'settleGroup',
    await settleGroupInput(server, groupId),
  );
  const transfers = transfersDue(await open());
  assert.ok(transfers.length <= 4);
  for (const transfer of transfers) {
    const [from, to] = [transfer.from, transfer.to].map((id) =>
      crew.find(({ uid }) => uid === id),
    );
    await takeStepWith(server, from, 'markPaid', to);
    await assert.rejects(
      ana.send('undoSettleGroup', second),
      /cannot be undone/,
    );
    await takeStepWith(server, to, 'markReceived', from);
  }
  assert.deepEqual(await open(), []);
});

test('a settle-up leaves out what is disputed, being paid or corrected, or a guest’s, and a correction posts on its own bill', async (t) => {
  const { server, ana, ben, cai, groupId, lunch, home, refused } =
    await setUpPeople(t);
  const bens = await lunch([ben, ana], 600_00);
  await lunch([cai, ben], 900_00, { guests: [{ name: 'Tito' }] });
  const [disputed, paid, reopened] = [
    await lunch([ana, ben], 2_00),
    await lunch([ana, ben], 4_00),
    await lunch([ana, ben], 8_00),
  ];
  const stale = await settleGroupInput(server, groupId);
  await reopen(server, ana, reopened);
  await refused(ana.send('settleGroup', stale), /have changed/);
  await takeStep(server, ben, 'disputeDebt', disputed);
  await takeStep(server, ben, 'markPaid', paid);

  const input = await settleGroupInput(server, groupId);
  assert.equal(Object.keys(input.debts).length, 2);
  await ana.send('settleGroup', input);
  assert.deepEqual(await home(cai), { Ana: 300_00, Tito: 300_00 });
  assert.equal((await lineOn(server, bens, ana.uid)).status, 'moved');

  await correctBill(server, ben, bens, { total: 400_00 });
  assert.equal((await lineOn(server, bens, ana.uid)).toGet, 100_00);
  assert.equal((await home(cai)).Ana, 300_00);
});

test('a replaced bill is not settled until its transfers are, also after a second settle-up', async (t) => {
  const { server, ana, ben, cai, groupId, lunch } = await setUpPeople(t);
  const settleGroup = async () =>
    ana.send('settleGroup', await settleGroupInput(server, groupId));
  const paid = await lunch([ana, ben], 200_00);
  await takeStepWith(server, ana, 'markReceived', ben);
  const replaced = await lunch([ana, ben], 200_00);
  await lunch([ben, cai], 200_00);
  async function waiting() {
    const open = await server.store.list(openDebtsOfGroup(groupId));
    return [paid, replaced].filter((billId) => awaitsSettleUp(billId, open));
  }

  await settleGroup();
  assert.deepEqual(await waiting(), [replaced]);
  assert.equal(describeProgress(await linesOn(server, paid)), '2 of 2 settled');
  assert.equal(
    describeProgress(await linesOn(server, replaced)),
    '1 of 2 in the settle-up',
  );
  await lunch([ana, cai], 200_00);
  await settleGroup();
  assert.deepEqual(await waiting(), [replaced]);
  await takeStepWith(server, ana, 'markReceived', cai);
  assert.deepEqual(await waiting(), []);
});

test('a payer who was repaid only through a settle-up is asked before the bill is deleted', async (t) => {
  const { server, ana, ben, groupId, lunch, home } = await setUpPeople(t);
  const billId = await lunch([ana, ben], 600_00, { payerId: ben.uid });
  await lunch([ana, ben], 200_00);
  await ana.send('settleGroup', await settleGroupInput(server, groupId));
  await takeStepWith(server, ben, 'markReceived', ana);

  await reopen(server, ana, billId);
  assert.deepEqual(await ana.send('deleteBill', { billId }), {
    deleted: false,
  });
  assert.deepEqual(await home(ben), {});
});
