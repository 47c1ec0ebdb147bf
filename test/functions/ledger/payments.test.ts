import assert from 'node:assert/strict';
import { test } from 'node:test';
import { balancesOf, totalsOf } from '@/lib/ledger/balances';
import { actionsOnBalance } from '@/lib/ledger/actions';
import { paymentsIn } from '@/lib/ledger/payments';
import { openDebtsOf, openDebtsOfGroup } from '@/lib/ledger/refs';
import { statementOf } from '@/lib/ledger/statement';
import { setUpGroup } from '../../support/groups';
import { lineOn, stepInput, takeStepWith } from '../../support/ledger';
import { GUEST, setUpPeople, setUpTable } from './table';

test('the five steps on a bill, each told with who, how much and which group', async (t) => {
  const { server, ana, ben, cai, groupId, step, settle, told } =
    await setUpTable(t);
  const totals = async ({ uid }) =>
    totalsOf(balancesOf(await server.store.list(openDebtsOf(uid)), uid), uid);
  assert.match(
    await told(ben),
    /You owe Ana ₱500\.00 \| Team dinner in Office: Ana finalized/,
  );

  for (const [actor, name, status, benOwes, anaIsOwed, notice] of [
    [ben, 'markPaid', 'marked paid', 0, 1000_00, 'Ben paid ₱500.00'],
    [
      ben,
      'undoPaid',
      'to pay',
      500_00,
      1000_00,
      'Ben has not paid ₱500.00 after all',
    ],
    [ben, 'markPaid', 'marked paid', 0, 1000_00],
    [
      ana,
      'markNotReceived',
      'to pay',
      500_00,
      1000_00,
      'Ana has not received ₱500.00',
    ],
    [ana, 'markReceived', 'settled', 0, 500_00, 'Ana received ₱500.00'],
    [ana, 'undoReceived', 'to pay', 500_00, 1000_00],
    [ben, 'markPaid', 'marked paid', 0, 1000_00],
    [ana, 'markReceived', 'settled', 0, 500_00],
    [ana, 'undoReceived', 'marked paid', 0, 1000_00],
  ]) {
    await step(actor, name, ben);
    assert.deepEqual(
      [
        (await settle())[1],
        (await totals(ben)).youOwe,
        (await totals(ana)).owedToYou,
      ],
      [`Ben: ${status}`, benOwes, anaIsOwed],
      name,
    );
    if (notice)
      assert.ok(
        (await told(actor === ana ? ben : ana)).includes(
          `${notice} | Team dinner in Office`,
        ),
        notice,
      );
  }
  await ana.send('editGroup', { groupId, name: 'Crew', type: 'office' });
  await step(cai, 'markPaid');
  assert.match(await told(ana), /Cai paid ₱500\.00 \| Team dinner in Crew/);
});

test('nobody speaks for another, and a step on amounts that have since changed is refused', async (t) => {
  const { server, ana, ben, cai, billId, step, refused, home } =
    await setUpTable(t);
  const paid = await stepInput(server, ben, 'markPaid', billId);
  const cash = await stepInput(server, ana, 'markReceived', billId, ben.uid);
  await refused(cai.send('markPaid', paid), /not yours/);
  await refused(ben.send('markReceived', cash), /Only the two people/);
  await refused(ben.send('markReceived', paid), /Nothing is owed to you/);
  await refused(ben.send('forgiveDebt', paid), /Only someone who is owed/);
  await refused(
    ana.send('forgiveDebt', { ...cash, amount: 500_01 }),
    /and no more/,
  );
  await refused(
    ben.send('markPaid', { ...paid, amount: 0 }),
    /nothing to settle/,
  );

  // Both record the same cash, and Ben does so from two phones.
  const outcomes = await Promise.allSettled([
    ben.send('markPaid', paid),
    ben.send('markPaid', paid),
    ana.send('markReceived', cash),
  ]);
  assert.equal(
    outcomes.filter(({ status }) => status === 'fulfilled').length,
    1,
  );
  assert.equal((await home(ben)).Ana ?? 0, 0);

  await step(cai, 'markPaid');
  const confirmation = await stepInput(
    server,
    ana,
    'markReceived',
    billId,
    cai.uid,
  );
  await refused(
    cai.send('markReceived', { ...confirmation, personId: cai.uid }),
    /cannot do that/,
  );
});

test('a deposit and two cards are all repaid', async (t) => {
  const { server, ana, ben, cai, groupId, lunch, home } = await setUpPeople(t);
  await lunch([ana, ben, cai], 6000_00, {
    alsoPaid: { [ben.uid]: 500_00 },
    deposit: { by: cai.uid, amount: 3000_00 },
  });
  assert.deepEqual(await home(ben), { Cai: -1000_00, Ana: -500_00 });
  for (const payer of [ana, cai])
    await takeStepWith(server, payer, 'markReceived', ben);
  assert.deepEqual(await server.store.list(openDebtsOfGroup(groupId)), []);
});

test('a part payment leaves the rest, and too much is owed back', async (t) => {
  const {
    server,
    ana,
    ben,
    cai,
    billId,
    step,
    settle,
    correct,
    home,
    refused,
  } = await setUpTable(t, 4500_00);
  await step(ben, 'markPaid', ben, 1000_00);
  await step(ana, 'markReceived', ben);
  assert.equal((await settle())[1], 'Ben: ₱500.00 left to pay');

  await correct({ total: 1200_00 });
  await step(cai, 'markPaid', cai, 500_00);
  assert.equal(
    (await home(ana)).Cai,
    400_00,
    'nothing is owed back on her word alone',
  );
  const early = await stepInput(server, ana, 'markReceived', billId, cai.uid);
  await refused(
    ana.send('markPaid', { ...early, amount: 100_00 }),
    /whether their payment arrived/,
  );

  await step(ana, 'markReceived', cai);
  const line = await lineOn(server, billId, cai.uid);
  assert.equal(
    actionsOnBalance(balancesOf(line.debts, cai.uid)[0], cai.uid).next.label,
    'Received ₱100.00 back',
  );
  assert.deepEqual(
    statementOf(line).map(({ label, amount }) => [label, amount]),
    [
      ['Share', 400_00],
      ['Cai paid Ana', -500_00],
      ['To get back', 100_00],
    ],
  );
  await step(ana, 'markPaid', cai);
  await step(cai, 'markReceived');
  assert.deepEqual(await settle(), [
    'Ana: paid the bill',
    'Ben: gets ₱600.00 back',
    'Cai: settled',
  ]);
});

test('a guest can be the payer, and their host or the organizer speaks for them', async (t) => {
  const { server, ana, ben, cai, billId, step, settle, told, refused } =
    await setUpTable(t, 2000_00, () => ({
      guests: [{ name: 'Tito' }],
      payerId: GUEST.uid,
    }));
  await step(ben, 'markPaid');
  assert.match(await told(ana), /For Tito: Ben paid ₱500\.00/);
  await step(ana, 'markReceived', ben);
  await step(ana, 'forgiveDebt', cai);

  const own = await stepInput(server, ana, 'markPaid', billId);
  await refused(
    ana.send('forgiveDebt', { ...own, personId: `${billId}_${GUEST.uid}` }),
    /Only someone who is owed/,
  );
  await ana.send('markPaid', own);
  assert.deepEqual(await settle(), [
    'Ana: settled',
    'Ben: settled',
    'Cai: forgiven',
    'Tito: paid the bill',
  ]);
});

test('a payment to a person nets their bills both ways, oldest first, across groups', async (t) => {
  const { server, ana, ben, lunch, home, ledger, told } = await setUpPeople(t);
  const { groupId } = await setUpGroup(server, [ana, ben], 'Barkada');
  const bills = [
    await lunch([ana, ben], 1000_00),
    await lunch([ben, ana], 700_00, { groupId }),
    await lunch([ana, ben], 400_00, { groupId }),
  ];
  const states = () =>
    Promise.all(
      bills.map(async (billId, index) => {
        const { status, toPay } = await lineOn(
          server,
          billId,
          [ben, ana, ben][index].uid,
        );
        return toPay || status;
      }),
    );
  assert.deepEqual(await home(ben), { Ana: -350_00 });

  await takeStepWith(server, ben, 'markPaid', ana, 200_00);
  assert.deepEqual(await states(), ['marked', 'marked', 150_00]);
  assert.deepEqual(
    [await home(ben), await home(ana)],
    [{ Ana: -150_00 }, { Ben: 350_00 }],
  );
  assert.match(
    await told(ana),
    /Ben paid ₱200\.00 \| 3 bills in Office and Barkada/,
  );
  const [part] = paymentsIn(await ledger());
  assert.deepEqual([part.amount, part.whole], [500_00, false]);
  assert.doesNotMatch(
    JSON.stringify(await ledger()),
    /\b(20000|35000)\b|Barkada/,
  );

  await takeStepWith(server, ana, 'markReceived', ben);
  assert.deepEqual(await states(), ['settled', 'settled', 150_00]);
  await takeStepWith(server, ana, 'undoReceived', ben);
  await takeStepWith(server, ben, 'undoPaid', ana);
  assert.deepEqual(await states(), [500_00, 350_00, 200_00]);

  // Her own word closes none of what she owes him.
  await takeStepWith(server, ana, 'markReceived', ben);
  assert.deepEqual(await states(), [150_00, 350_00, 200_00]);
  await takeStepWith(server, ana, 'markPaid', ben);
  assert.match(await told(ben), /Ana wants to call it even/);
  await takeStepWith(server, ben, 'markReceived', ana);
  assert.deepEqual(await states(), ['settled', 'settled', 'settled']);
  assert.deepEqual(await home(ana), {});
});

test('“This isn’t mine” holds the unpaid rest apart until it is withdrawn, corrected or forgiven', async (t) => {
  const { ana, ben, billId, step, settle, correct, home, told } =
    await setUpTable(t);
  const standing = async () => [(await settle())[1], (await home(ana)).Ben];
  await step(ana, 'markReceived', ben, 200_00);
  await step(ben, 'disputeDebt');
  assert.deepEqual(await standing(), ['Ben: disputed', 0]);
  assert.match(await told(ana), /Ben says that ₱300\.00 isn’t theirs/);
  assert.deepEqual(await ana.send('remindDebts', { billId }), { reminded: 1 });

  await step(ben, 'withdrawDispute');
  assert.deepEqual(await standing(), ['Ben: ₱300.00 left to pay', 300_00]);
  await step(ben, 'disputeDebt');
  await correct({});
  assert.deepEqual(await standing(), ['Ben: disputed', 0]);
  await correct({ total: 900_00 });
  assert.deepEqual(await standing(), ['Ben: ₱100.00 left to pay', 100_00]);
  await step(ben, 'disputeDebt');
  await step(ana, 'forgiveDebt', ben);
  assert.deepEqual(await standing(), ['Ben: settled', undefined]);
});
