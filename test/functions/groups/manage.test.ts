import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { departFromGroup } from '@/functions/groups/depart';
import { departureDoc } from '@/functions/groups/refs';
import { renameMember } from '@/functions/groups/roster';
import { sweep } from '@/functions/sweep';
import { billDoc } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { planDoc } from '@/lib/plans/refs';
import { queryRef } from '@/lib/refs';
import { DAY, MINUTE } from '@/lib/time';
import { createActors } from '../../support/actors';
import { finalize, setUpBill } from '../../support/bills';
import { readInviteOf, setUpGroup } from '../../support/groups';
import { noticesTo, setUpOuting } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

async function office(t) {
  const server = createTestServer(t);
  const [ana, ben, cai] = await createActors(server, 'Ana', 'Ben', 'Cai');
  const { groupId, invite } = await setUpGroup(server, [ana, ben, cai]);
  async function read() {
    const group = await server.store.get(groupDoc(groupId));
    return group && { ...group, invite: await readInviteOf(server, groupId) };
  }
  async function roles() {
    const { memberIds, members } = await read();
    return memberIds.map((id) => `${members[id].name} ${members[id].role}`);
  }
  return { server, ana, ben, cai, groupId, invite, read, roles };
}

/** The organizer has voted and, with the others, said yes. */
async function answeredOuting(server, groupId, people, settings) {
  const { key, optionId } = await setUpOuting(
    server,
    people[0],
    groupId,
    settings,
  );
  for (const { uid, write } of people)
    await write(rsvpDoc(key, uid), { status: 'yes', guests: 0, optionId });
  return key;
}

async function idsIn(server, ...collections) {
  const lists = await Promise.all(
    collections.map((name) =>
      server.store.list(queryRef(name, { anyParent: true })),
    ),
  );
  return lists.flat().map(({ id }) => id);
}

const GROUP_DATA = [
  'groups',
  'invites',
  'plans',
  'ballots',
  'rsvps',
  'departures',
];

test('only the organizer runs the group, and only a member leaves it', async (t) => {
  const { server, ana, ben, cai, groupId, read } = await office(t);
  const [stranger] = await createActors(server, 'Dan');
  const before = await read();
  const input = { groupId, memberId: cai.uid, name: 'Mine', type: 'family' };
  const AIMED = ['removeMember', 'handOverGroup'];
  for (const name of ['editGroup', 'regenerateInvite', ...AIMED]) {
    await assert.rejects(ben.send(name, input), /Only the group’s organizer/);
    await assert.rejects(stranger.send(name, input), /not in this group/);
  }
  await assert.rejects(stranger.send('leaveGroup', input), /not in this group/);
  for (const name of AIMED) {
    const aimAt = ({ uid }) => ana.send(name, { groupId, memberId: uid });
    await assert.rejects(aimAt(ana), /other than yourself/);
    await assert.rejects(aimAt(stranger), /no longer in this group/);
  }
  assert.deepEqual(await read(), before);
});

test('the organizer renames the group and hands it over', async (t) => {
  const { server, ana, cai, groupId, invite, read, roles } = await office(t);
  await ana.send('editGroup', { groupId, name: 'Barkada 🍜', type: 'friends' });
  await ana.send('handOverGroup', { groupId, memberId: cai.uid });
  const group = await read();
  assert.deepEqual(
    [group.name, group.type, group.invite],
    ['Barkada 🍜', 'friends', invite],
  );
  assert.deepEqual(await roles(), [
    'Ana member',
    'Ben member',
    'Cai organizer',
  ]);
  assert.deepEqual(await noticesTo(server, cai), [
    'You now organize Barkada 🍜',
  ]);
});

test('removing a member regenerates the invite and passes on their plan', async (t) => {
  const { server, ana, ben, groupId, invite, read, roles } = await office(t);
  const key = await answeredOuting(server, groupId, [ben]);
  await ana.send('removeMember', { groupId, memberId: ben.uid });
  for (const old of Object.values(invite))
    await assert.rejects(ben.send('joinGroup', { invite: old }), /not valid/);
  assert.deepEqual(await roles(), ['Ana organizer', 'Cai member']);
  assert.deepEqual(
    (await idsIn(server, 'invites')).sort(),
    Object.values((await read()).invite).sort(),
  );
  assert.equal((await server.store.get(planDoc(key))).organizerId, ana.uid);
  assert.deepEqual(await idsIn(server, 'ballots', 'rsvps'), []);
});

test('a late copy of a request cannot undo what happened since', async (t) => {
  const { ana, ben, cai, groupId, read } = await office(t);
  const sent = [];
  async function send(actor, name, input) {
    const requestId = `request${sent.length}`;
    sent.push(() => actor.send(name, { groupId, ...input }, requestId));
    await sent.at(-1)();
  }
  const rejoin = async (actor) =>
    send(actor, 'joinGroup', { invite: (await read()).invite.token });

  await send(ana, 'editGroup', { name: 'First', type: 'family' });
  await ana.send('editGroup', { groupId, name: 'Second', type: 'office' });
  await send(ana, 'regenerateInvite');
  await send(ana, 'removeMember', { memberId: ben.uid });
  await rejoin(ben);
  await send(ana, 'handOverGroup', { memberId: ben.uid });
  await ben.send('handOverGroup', { groupId, memberId: ana.uid });
  await send(ben, 'leaveGroup');
  await rejoin(ben);
  await rejoin(cai);
  await cai.send('leaveGroup', { groupId });

  const before = await read();
  for (const again of sent) {
    await again();
    assert.deepEqual(await read(), before);
  }
});

test("the longest-standing member succeeds a leaving organizer, and the leaver's answers go", async (t) => {
  const { server, ana, ben, cai, groupId, invite, read, roles } =
    await office(t);
  const past = await answeredOuting(server, groupId, [ana, cai]);
  server.advance(8 * DAY);
  await sweep(server);
  const open = await answeredOuting(server, groupId, [ana], { title: 'Lunch' });
  const others = await answeredOuting(server, groupId, [cai, ana]);

  await ana.send('leaveGroup', { groupId });
  assert.deepEqual(await roles(), ['Ben organizer', 'Cai member']);
  assert.deepEqual((await read()).invite, invite);
  const plans = await server.store.getAll([past, open, others].map(planDoc));
  assert.deepEqual(
    plans.map(({ organizerId }) => organizerId),
    [ben.uid, ben.uid, cai.uid],
  );
  assert.deepEqual(await idsIn(server, 'ballots', 'rsvps', 'departures'), [
    cai.uid,
    cai.uid,
    cai.uid,
  ]);
  assert.deepEqual((await noticesTo(server, ben, 'You now')).sort(), [
    'You now organize Lunch',
    'You now organize Office',
  ]);
});

test('the last to leave is warned, then deletes the group and all under it, but not its bills', async (t) => {
  const { server, ana, ben, cai, groupId } = await office(t);
  await answeredOuting(server, groupId, [ana, ben]);
  const bill = { mode: 'equal', dinerIds: [ana.uid, ben.uid], total: 1000_00 };
  const final = await setUpBill(server, ana, groupId, bill);
  await finalize(server, ana, final.billId);
  const draft = await setUpBill(server, ben, groupId, bill);
  const bills = () =>
    server.store.getAll([final, draft].map(({ billId }) => billDoc(billId)));

  await cai.send('leaveGroup', { groupId });
  const tries = await Promise.allSettled(
    [ana, ben].map(({ send }) => send('leaveGroup', { groupId })),
  );
  const last = tries.findIndex(({ status }) => status === 'rejected');
  assert.match(tries[last].reason.message, /would delete this group for good/);
  await [ana, ben][last].send('leaveGroup', { groupId, deleteGroup: true });
  assert.deepEqual(await idsIn(server, ...GROUP_DATA), []);
  assert.deepEqual(
    (await bills()).map(({ state }) => state),
    ['final', 'draft'],
  );
  await finalize(server, [ana, ben][last], draft.billId);
  assert.equal((await idsIn(server, 'debts')).length, 2);
});

test('the sweep finishes a deletion that was cut short', async (t) => {
  const { server, ana, ben, cai, groupId } = await office(t);
  await answeredOuting(server, groupId, [ana]);
  for (const { uid } of [ben, ben, cai])
    await departFromGroup(server, groupId, uid);
  const deleteTree = () => Promise.reject(new Error('The function stopped.'));
  const failing = { ...server, store: { ...server.store, deleteTree } };
  await assert.rejects(departFromGroup(failing, groupId, ana.uid), /stopped/);
  assert.deepEqual(await idsIn(server, 'groups', 'rsvps'), [ana.uid]);

  server.advance(2 * MINUTE);
  await sweep(server);
  assert.deepEqual(await idsIn(server, ...GROUP_DATA), []);
});

test('a departure that cannot be finished holds up no other', async (t) => {
  const { server, groupId } = await office(t);
  await server.store.transact(async (tx) => {
    tx.set(departureDoc('bad', 'a'), { groupId: 'no/such', uid: 'a', at: 1 });
    tx.set(departureDoc(groupId, 'b'), { groupId, uid: 'b', at: 2 });
  });
  await assert.rejects(sweep(server), /incomplete/);
  assert.deepEqual(await idsIn(server, 'departures'), ['bad_a']);
});

test("a new name reaches each of a person's groups", async (t) => {
  const { server, ben, roles } = await office(t);
  const { groupId } = await setUpGroup(server, [ben], 'Family');
  await renameMember(server, ben.uid, 'Benjie');
  assert.deepEqual(await roles(), [
    'Ana organizer',
    'Benjie member',
    'Cai member',
  ]);
  const { members } = await server.store.get(groupDoc(groupId));
  assert.equal(members[ben.uid].name, 'Benjie');
});
