import assert from 'node:assert/strict';
import { test } from 'node:test';
import { counterDoc } from '@/functions/core/refs';
import { sha256 } from '@/functions/core/sha256';
import { expectedDiners } from '@/lib/bills/start';
import { groupDoc } from '@/lib/groups/refs';
import { rsvpsOf } from '@/lib/outings/refs';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { DAY, HOUR } from '@/lib/time';
import { createActor } from '../../support/actors';
import { homeOf } from '../../support/ledger';
import { noticesTo } from '../../support/plans';
import { claim, setUp, voteFor } from './barkada';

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
    new RegExp(`\\b(Ben|4321)\\b|Mabini|${ben.uid}|${ana.uid}`),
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
