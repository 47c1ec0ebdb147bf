import assert from 'node:assert/strict';
import { test } from 'node:test';
import { counterDoc } from '@/functions/core/refs';
import { sha256 } from '@/functions/core/sha256';
import { billDoc } from '@/lib/bills/refs';
import { dinersOf } from '@/lib/bills/seats';
import { expectedDiners } from '@/lib/bills/start';
import { groupDoc } from '@/lib/groups/refs';
import { doubleSeats } from '@/lib/guests/moves';
import { seatRequestsFor } from '@/lib/guests/refs';
import { answersTo } from '@/lib/outings/agenda';
import { rsvpsOf } from '@/lib/outings/refs';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { DAY, HOUR } from '@/lib/time';
import { everyDocument } from '../../support/account';
import { createActor, createActors } from '../../support/actors';
import { finalize, previewOf, setUpBill } from '../../support/bills';
import { setUpGroup } from '../../support/groups';
import { newDevice } from '../../support/guests';
import { homeOf, lineOn, reopen, takeStepWith } from '../../support/ledger';
import { noticesTo, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

async function setUp(t) {
  const server = createTestServer(t);
  const { store } = server;
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId, invite } = await setUpGroup(server, [ana, ben], 'Barkada');
  const soon = server.clock.now() + 5 * DAY;

  /** Ana had the sisig and paid. The other two lines go as `claims` says. */
  async function dinner({
    claims = [{}, {}],
    dinerIds = [],
    guests = [],
  } = {}) {
    const { billId, guestIds } = await setUpBill(server, ana, groupId, {
      mode: 'itemized',
      dinerIds: [ana.uid, ...dinerIds],
      guests,
      lines: [
        { label: 'Sisig', total: 300_00, claims: { [ana.uid]: 'share' } },
        { label: 'Kare-kare', total: 500_00, claims: claims[0] },
        { label: 'Halo-halo', total: 120_00, claims: claims[1] },
      ],
    });
    const { token } = await ana.send('getBillLink', { billId });
    return {
      billId,
      guestIds,
      link: token,
      scope: { kind: 'bill', id: billId },
      read: () => store.get(billDoc(billId)),
      shares: async () => (await previewOf(server, billId)).shares,
      finalize: () => finalize(server, ana, billId),
    };
  }

  async function answer(agree, decider = ana) {
    const [{ id }, ...more] = await store.list(seatRequestsFor(decider.uid));
    assert.deepEqual(more, []);
    await decider.send('answerSeatRequest', { seatRequestId: id, agree });
  }

  return {
    ...{ server, store, ana, ben, groupId, dinner, answer },
    invite: invite.token,
    scope: { kind: 'group', id: groupId },
    group: () => store.get(groupDoc(groupId)),
    device: (name) => newDevice(server, name),
    vote: (settings) =>
      setUpVote(server, ana, groupId, {
        places: ['Manam', 'Mesa'],
        dates: [soon],
        ...settings,
      }),
    typeIn: async (name, host = ana) =>
      (
        await host.send('saveGuest', {
          groupId,
          name,
          coveredBy: null,
          portion: 1,
        })
      ).guestId,
  };
}

const claim = (index) => ({
  kind: 'claim',
  lineId: `line-${index}`,
  claim: 'share',
  revision: 99,
});
const voteFor = ({ key, options }, index) => ({
  kind: 'vote',
  planId: key.planId,
  optionId: options[index].id,
});

test('a link shows the facts of its plan or bill, and no more', async (t) => {
  const { ana, ben, groupId, invite, dinner, server } = await setUp(t);
  const { planId } = await ben.send('createPlan', {
    groupId,
    title: 'Noche Buena',
    note: 'Gate code 4321',
    places: [{ name: 'Our place', address: '12 Mabini St', home: true }],
    dates: [server.clock.now() + DAY],
  });
  const plan = await ana.send('previewLink', { invite, planId });
  assert.deepEqual(
    [plan.name, plan.organizerName, plan.memberCount, plan.plan.places[0].name],
    ['Barkada', 'Ana', 2, 'Our place'],
  );
  assert.doesNotMatch(
    JSON.stringify(plan),
    new RegExp(`Ben|4321|Mabini|${ben.uid}|${ana.uid}`),
  );

  const { link } = await dinner({
    dinerIds: [ben.uid],
    guests: [{ name: 'Jun Santos' }],
  });
  const bill = await ana.send('previewLink', { invite: link, planId });
  assert.deepEqual(
    [
      bill.kind,
      bill.total,
      bill.lines.length,
      bill.freeSeats.map(({ name }) => name),
    ],
    ['bill', 920_00, 3, ['Jun']],
  );
  assert.doesNotMatch(
    JSON.stringify(bill),
    new RegExp(`"Ben|Santos|Barkada|Noche|${groupId}|${ana.uid}`),
  );
});

test('a guest’s first tap is a vote that counts, until they are removed', async (t) => {
  const { server, store, ana, groupId, invite, group, device, vote } =
    await setUp(t);
  const plan = await vote();
  const jun = device('Jun');
  const joined = await jun.join({ invite, first: voteFor(plan, 1) });
  assert.deepEqual([joined.status, joined.kept], ['in', true]);
  assert.ok((await plan.read()).memberIds.includes(jun.uid));
  assert.deepEqual(await noticesTo(server, ana), ['Jun joined Barkada']);
  await ana.send('closeVoting', { ...plan.key, revision: 0 });
  assert.equal((await plan.read()).decision.restaurant.name, 'Mesa');
  assert.equal(
    (await jun.join({ invite, first: voteFor(plan, 0) })).kept,
    false,
  );

  await ana.send('removeGuest', {
    groupId,
    guestId: (await group()).guests[0].id,
  });
  assert.deepEqual(
    [(await group()).guestIds, await store.list(ballotsOf(plan.key))],
    [[], []],
  );
  assert.ok(!(await plan.read()).memberIds.includes(jun.uid));
  await assert.rejects(jun.join({ invite }), /Code not valid/);
});

test('guests can be turned off, and are limited by the group and by the hour', async (t) => {
  const { server, store, ana, groupId, invite, device } = await setUp(t);
  const jun = device('Jun');
  await jun.join({ invite });
  await ana.send('allowGuests', { groupId, on: false });
  await assert.rejects(device('Mia').join({ invite }), /takes no guests/);
  assert.equal((await jun.join({ invite })).status, 'in');
  await ana.send('allowGuests', { groupId, on: true });

  await store.transact(async (tx) =>
    tx.update(counterDoc(sha256(`passes:${invite}`)), {
      uses: Array(199).fill(server.clock.now()),
    }),
  );
  await device('Mia').join({ invite });
  await assert.rejects(device('Leo').join({ invite }), /200 guests an hour/);
  server.advance(HOUR + 1);
  const guests = Array.from({ length: 50 }, (_, id) => ({
    id: `${id}`,
    name: `G${id}`,
    uid: null,
    hostId: null,
    coveredBy: null,
    portion: 1,
  }));
  await store.transact(async (tx) => tx.update(groupDoc(groupId), { guests }));
  await assert.rejects(device('Leo').join({ invite }), /at most 50 guests/);
});

test('a bill’s link admits to that bill alone, holds back the photo, and seats nobody once final', async (t) => {
  const { server, ana, group, device, dinner } = await setUp(t);
  const bill = await dinner();
  const [mia, vic] = [device('Mia'), await createActor(server, 'Vic')];
  await mia.join({ invite: bill.link, first: claim(1) });
  await vic.send('joinByLink', { invite: bill.link, first: claim(2) });
  await assert.rejects(
    vic.send('joinGroup', { invite: bill.link }),
    /Code not valid/,
  );
  await assert.rejects(
    vic.send('getBillLink', { billId: bill.billId }),
    /whoever runs/,
  );
  assert.deepEqual((await bill.read()).heldBackIds, [mia.uid, vic.uid]);
  await ana.send('letIn', { billId: bill.billId, seatId: vic.uid });
  assert.deepEqual((await bill.read()).heldBackIds, [mia.uid]);

  await bill.finalize();
  assert.equal((await bill.read()).heldBackIds, undefined);
  const { memberIds, guests } = await group();
  assert.deepEqual([memberIds.length, guests], [2, []]);
  assert.deepEqual(await homeOf(server, ana), {
    'Mia (guest)': 500_00,
    Vic: 120_00,
  });
  await assert.rejects(
    device('Leo').join({ invite: bill.link }),
    /seats nobody new/,
  );
});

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

/** Jun has voted, owes ₱620 on each of two bills, and is claiming on a third. */
async function withRegular(t) {
  const world = await setUp(t);
  const { invite, device, dinner, vote, group } = world;
  const [jun, plan] = [device('Jun'), await vote()];
  await jun.join({ invite, first: voteFor(plan, 1) });
  const bills = [await dinner(), await dinner(), await dinner()];
  for (const { link } of bills)
    for (const line of [1, 2])
      await jun.join({ invite: link, first: claim(line) });
  const [draft, ...finals] = bills;
  for (const bill of finals) await bill.finalize();
  return {
    ...world,
    jun,
    plan,
    draft,
    finals,
    seatId: (await group()).guests[0].id,
  };
}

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

test('signing in to an account that was there too keeps everything, and counts them once', async (t) => {
  const { server, store, ana, ben, group, dinner, jun, plan, draft, seatId } =
    await withRegular(t);
  await plan.vote(ben, ['Manam', plan.options[0].date.startsAt]);
  await takeStepWith(server, jun, 'markPaid', ana);
  const both = await dinner({
    dinerIds: [ben.uid],
    claims: [{ [ben.uid]: 'share', [ana.uid]: 'share' }, {}],
  });
  for (const line of [1, 2])
    await jun.join({ invite: both.link, first: claim(line) });
  await both.finalize();
  const posted = await both.shares();

  await ben.send('keepPass', { key: jun.key });
  assert.deepEqual((await group()).guests, []);
  const [ballot, ...others] = await store.list(ballotsOf(plan.key));
  assert.deepEqual(
    [ballot.id, Object.keys(ballot.votes).length, others],
    [ben.uid, 2, []],
  );
  assert.deepEqual(await draft.shares(), {
    [ana.uid]: 300_00,
    [ben.uid]: 620_00,
  });
  await takeStepWith(server, ana, 'markReceived', ben);
  assert.deepEqual(await both.shares(), posted);
  assert.deepEqual(await homeOf(server, ana), {
    Ben: posted[ben.uid] + posted[seatId],
  });
  await assert.rejects(jun.join({ invite: draft.link }), /deleted/);

  assert.equal(doubleSeats(await both.read()).length, 1);
  await reopen(server, ana, both.billId);
  await both.finalize();
  assert.deepEqual(await homeOf(server, ana), { Ben: 370_00 });
});

test('a bill’s guest who signs in visits that bill, and joins nothing', async (t) => {
  const { server, group, device, dinner } = await setUp(t);
  const [bill, guest, mia] = [
    await dinner(),
    device('Mia'),
    await createActor(server, 'Mia'),
  ];
  await guest.join({ invite: bill.link });
  await mia.send('keepPass', { key: guest.key });
  assert.deepEqual((await bill.read()).heldBackIds, [mia.uid]);
  assert.equal((await group()).memberIds.length, 2);
});

test('a guest who erases their name leaves it nowhere, and their amounts stand', async (t) => {
  const { server, ana, jun, draft, seatId } = await withRegular(t);
  await jun.send('erasePass', { confirmed: true });
  assert.doesNotMatch(JSON.stringify(await everyDocument(server)), /\bJun\b/);
  assert.deepEqual(await homeOf(server, ana), { 'former guest': 1240_00 });
  assert.deepEqual(await draft.shares(), {
    [ana.uid]: 300_00,
    [seatId]: 620_00,
  });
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

test('a seat that was merged on a final bill follows its guest into an account, or out of sight', async (t) => {
  const { server, ana, ben, device, dinner } = await setUp(t);
  for (const [end, diners] of [
    [(jun) => ben.send('keepPass', { key: jun.key }), ['Ana', 'Ben']],
    [
      (jun) => jun.send('erasePass', { confirmed: true }),
      ['Ana', 'former guest (2)'],
    ],
  ]) {
    const bill = await dinner({
      guests: [{ name: 'Junjun' }],
      claims: [{ 'guest-0': 1 }, {}],
    });
    const jun = device('Jun');
    await jun.join({ invite: bill.link, first: claim(2) });
    await bill.finalize();
    const [, typed, held] = (await bill.read()).seats;
    await ana.send('mergeGuests', {
      scope: bill.scope,
      seatId: typed.id,
      intoId: held.id,
    });
    await end(jun);
    await reopen(server, ana, bill.billId);
    assert.deepEqual(
      dinersOf(await bill.read()).map(({ name }) => name),
      diners,
    );
  }
});

test('a group remembers a bill’s guest, and the next plan and bill offer them', async (t) => {
  const { store, ana, invite, group, device, dinner, vote, answer } =
    await setUp(t);
  const first = await dinner({
    guests: [{ name: 'Bunso', hostId: ana.uid }, { name: 'Guest 1' }],
    claims: [{ 'guest-0': 1 }, { 'guest-1': 1 }],
  });
  const [id] = first.guestIds;
  await ana.send('changeBill', {
    billId: first.billId,
    changes: [{ kind: 'portion', dinerId: id, portion: 0.5 }],
  });
  await first.finalize();
  const bunso = {
    id,
    name: 'Bunso',
    uid: null,
    hostId: ana.uid,
    coveredBy: ana.uid,
    portion: 0.5,
  };
  assert.deepEqual((await group()).guests, [bunso]);
  assert.deepEqual((await (await dinner({ dinerIds: [id] })).read()).seats[1], {
    ...bunso,
    guest: true,
  });

  const { key } = await vote({ places: ['Manam'], decided: true });
  await ana.send('addNamedGuest', { ...key, name: 'bunso' });
  const expected = async () =>
    expectedDiners(
      await group(),
      await store.get(planDoc(key)),
      await store.list(rsvpsOf(key)),
    );
  assert.deepEqual((await expected()).at(-1), { kind: 'addMember', uid: id });
  await device('Bunso').join({ invite, seatId: id });
  await answer(true);
  assert.deepEqual(await expected(), [{ kind: 'addMember', uid: id }]);
});

test('a removed member is told, and is no longer asked to vote', async (t) => {
  const { server, ana, ben, groupId, vote } = await setUp(t);
  await vote();
  assert.equal((await noticesTo(server, ben)).length, 1);
  await ana.send('removeMember', { groupId, memberId: ben.uid });
  assert.deepEqual(await noticesTo(server, ben), [
    'You are no longer in Barkada',
  ]);
});

test('guests keep no group alive', async (t) => {
  const { ana, ben, groupId, invite, group, device } = await setUp(t);
  await device('Jun').join({ invite });
  await ben.send('leaveGroup', { groupId });
  await ana.send('leaveGroup', { groupId, deleteGroup: true });
  assert.equal(await group(), null);
});
