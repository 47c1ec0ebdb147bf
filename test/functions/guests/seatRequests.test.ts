import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seatRequestsFor } from '@/lib/guests/refs';
import { answersTo } from '@/lib/outings/agenda';
import { ballotsOf } from '@/lib/plans/refs';
import { everyDocument } from '../../support/account';
import { createActor } from '../../support/actors';
import { finalize, setUpBill } from '../../support/bills';
import { homeOf, lineOn } from '../../support/ledger';
import { noticesTo } from '../../support/plans';
import { claim, setUp, voteFor, withRegular } from './barkada';

test('taking a free seat brings its claims, and its host can undo that', async (t) => {
  const { server, ana, device, dinner, answer } = await setUp(t);
  for (const taker of [
    device('Jun'),
    await createActor(server, 'Jun Santos'),
  ]) {
    const bill = await dinner({
      guests: [{ name: 'Jun' }],
      claims: [{ 'guest-0': 'share' }, { [ana.uid]: 'share' }],
    });
    const [seatId] = bill.guestIds;
    const join = taker.join ?? ((arrival) => taker.send('joinByLink', arrival));
    const before = await bill.read();
    assert.deepEqual((await join({ invite: bill.link })).seat, {
      id: seatId,
      name: 'Jun',
    });
    await join({ invite: bill.link, seatId, first: claim(2) });
    assert.deepEqual(Object.values(await bill.shares()), [360_00, 560_00]);
    assert.deepEqual((await bill.read()).heldBackIds, [taker.uid]);

    await answer(false);
    assert.deepEqual(await bill.shares(), {
      [ana.uid]: 420_00,
      [seatId]: 500_00,
    });
    const { seats, peopleIds } = await bill.read();
    assert.deepEqual([seats, peopleIds], [before.seats, [ana.uid]]);
  }
});

test('a guest who signs up and taps their own dish is one person', async (t) => {
  const { ana, ben, dinner, answer } = await setUp(t);
  const bill = await dinner({
    dinerIds: [ben.uid],
    guests: [{ name: 'Benjie' }],
    claims: [
      { 'guest-0': 'share', [ben.uid]: 'share', [ana.uid]: 'share' },
      { 'guest-0': 'share' },
    ],
  });
  const apart = await bill.shares();
  await ben.send('takeSeat', { scope: bill.scope, seatId: bill.guestIds[0] });
  assert.deepEqual(await bill.shares(), {
    [ana.uid]: 550_00,
    [ben.uid]: 370_00,
  });
  await answer(false);
  assert.deepEqual(await bill.shares(), apart);
});

test('a seat with money on it moves only by consent, and by a bill’s link only on that bill', async (t) => {
  const { server, ana, group, device, dinner, answer, typeIn } = await setUp(t);
  const seatId = await typeIn('Jun');
  const bills = [
    await dinner({ dinerIds: [seatId] }),
    await dinner({ dinerIds: [seatId] }),
  ];
  for (const { billId, finalize } of bills) {
    await ana.send('changeBill', {
      billId,
      changes: [{ kind: 'everyone', lineIds: ['line-1', 'line-2'], on: true }],
    });
    await finalize();
  }
  const jun = device('Jun');
  const [{ id: debtId }] = (await lineOn(server, bills[0].billId, seatId))
    .debts;
  const readDetails = () =>
    jun.send('readPaymentDetails', { debtId, withPicture: false });
  for (const agree of [false, true]) {
    assert.equal(
      (await jun.join({ invite: bills[0].link, seatId })).status,
      'asked',
    );
    assert.deepEqual((await bills[0].read()).peopleIds, [ana.uid]);
    await assert.rejects(readDetails(), /only to those who owe/);
    await answer(agree);
  }
  await readDetails();
  assert.deepEqual(await homeOf(server, jun), { Ana: -310_00 });
  assert.deepEqual(
    [(await bills[1].read()).peopleIds, (await group()).guestIds],
    [[ana.uid], []],
  );
});

test('a guest whose browser forgot them gets everything back with one tap, and the old pass nothing', async (t) => {
  const {
    server,
    store,
    ana,
    invite,
    device,
    answer,
    jun,
    plan,
    draft,
    seatId,
  } = await withRegular(t);
  const again = device('jun');
  assert.deepEqual(await again.join({ invite }), {
    status: 'namesake',
    seat: { id: seatId, name: 'Jun' },
    token: null,
  });
  await again.join({ invite, seatId, first: voteFor(plan, 0) });
  await answer(true);

  const [ballot, ...others] = await store.list(ballotsOf(plan.key));
  const onHome = answersTo([await plan.read()], again.uid);
  assert.deepEqual(await store.list(onHome), [ballot]);
  assert.deepEqual(
    [ballot.id, Object.keys(ballot.votes).length, others],
    [again.uid, 2, []],
  );
  assert.deepEqual(await draft.shares(), {
    [ana.uid]: 300_00,
    [seatId]: 620_00,
  });
  assert.deepEqual(await homeOf(server, again), { Ana: -1240_00 });
  const naming = Object.entries(await everyDocument(server)).filter(
    ([path, data]) =>
      /^(groups|bills|debts)/.test(path) &&
      JSON.stringify([path, data]).includes(jun.uid),
  );
  assert.deepEqual(naming, []);
});

test('two guests who are one person are merged into the seat that is held', async (t) => {
  const { server, ana, scope, group, dinner, typeIn, jun, seatId } =
    await withRegular(t);
  const typed = await typeIn('Junjun');
  const bill = await dinner({ dinerIds: [typed] });
  await ana.send('changeBill', {
    billId: bill.billId,
    changes: [{ kind: 'everyone', lineIds: ['line-1', 'line-2'], on: true }],
  });
  await bill.finalize();
  await ana.send('mergeGuests', { scope, seatId, intoId: typed });
  assert.deepEqual(
    (await group()).guests.map(({ id }) => id),
    [seatId],
  );
  assert.deepEqual(await homeOf(server, ana), { 'Jun (guest)': 1550_00 });
  assert.deepEqual(await homeOf(server, jun), { Ana: -1550_00 });
});

test('nobody agrees with themselves to take a seat that another phone holds', async (t) => {
  const { server, ana, ben, scope, invite, device, typeIn, group } =
    await setUp(t);
  const [jun, seatId] = [device('Jun'), await typeIn('Jun', ben)];
  await jun.join({ invite, seatId });
  const { status, requestId } = await ben.send('takeSeat', { scope, seatId });
  assert.equal(status, 'asked');
  await assert.rejects(
    ben.send('answerSeatRequest', { seatRequestId: requestId, agree: true }),
    /Nothing about that seat/,
  );
  assert.deepEqual(await noticesTo(server, ana, 'Is this'), ['Is this Jun?']);
  await ben.send('leaveGroup', { groupId: scope.id });
  await assert.rejects(
    ana.send('takeSeat', { scope, seatId }),
    /Another phone holds/,
  );
  assert.deepEqual((await group()).guestIds, [jun.uid]);
});

test('nobody who owes a guest moves their seat, as the new holder may be their own second browser', async (t) => {
  const { server, ana, ben, groupId, scope, invite, device, typeIn } =
    await setUp(t);
  const [jun, seatId] = [device('Jun'), await typeIn('Jun', ben)];
  const [bensOther, intoId] = [device('Leo'), await typeIn('Leo', ben)];
  await jun.join({ invite, seatId });
  const [taken] = await server.store.list(seatRequestsFor(ben.uid));
  await bensOther.join({ invite, seatId: intoId });
  const { requestId } = await bensOther.join({ invite, seatId });
  const paidByJun = async (runner, diner) =>
    (
      await setUpBill(server, runner, groupId, {
        mode: 'equal',
        total: 600_00,
        dinerIds: [seatId, diner.uid],
        payerId: seatId,
      })
    ).billId;

  const billId = await paidByJun(ana, ben);
  for (const isFinal of [false, true]) {
    if (isFinal) await finalize(server, ana, billId);
    for (const [name, input] of [
      ['answerSeatRequest', { seatRequestId: requestId, agree: true }],
      ['answerSeatRequest', { seatRequestId: taken.id, agree: false }],
      ['mergeGuests', { scope, seatId, intoId }],
    ])
      await assert.rejects(ben.send(name, input), /You owe this guest/);
  }
  assert.deepEqual(await homeOf(server, jun), { Ben: 300_00 });

  // With the organizer owing too, the way back is by the bill.
  await paidByJun(ben, ana);
  const again = device('Jun');
  await assert.rejects(again.join({ invite, seatId }), /bill’s own link/);
  const { token } = await ana.send('getBillLink', { billId });
  const asked = await again.join({ invite: token, seatId });
  await ana.send('answerSeatRequest', {
    seatRequestId: asked.requestId,
    agree: true,
  });
  assert.deepEqual(await homeOf(server, again), { Ben: 300_00 });
});
