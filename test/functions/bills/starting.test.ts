import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billDoc, billsOfGroup } from '@/lib/bills/refs';
import { addMembers } from '@/lib/bills/start';
import { planDoc } from '@/lib/plans/refs';
import { paidBy } from '../../support/bills';
import { setUpOuting, setUpVote } from '../../support/plans';
import { setUp } from './setUp';

test('an equal split is made and settled by one command, once', async (t) => {
  const { server, ben, groupId, start, shares } = await setUp(t);
  const replies = await Promise.all([1, 2].map(() => start(ben, {}, 'tap')));
  assert.deepEqual(replies[0], replies[1]);
  assert.deepEqual(await shares('share', replies[0].billId), {
    Ana: 333_34,
    Ben: 333_33,
    Cai: 333_33,
  });
  assert.equal(await server.store.count(billsOfGroup(groupId, 9)), 2);
});

test('a form makes one bill, however it was changed after its reply was lost', async (t) => {
  const { server, ana, ben, groupId, start } = await setUp(t);
  const { billId } = await start(ben, { formId: 'form' });
  assert.deepEqual(await start(ben, { formId: 'form', title: 'Again' }), {
    billId,
    existed: true,
  });
  assert.notEqual((await start(ana, { formId: 'form' })).billId, billId);
  assert.equal(await server.store.count(billsOfGroup(groupId, 9)), 3);
});

test('a bill needs no group, and its guests get seats of their own', async (t) => {
  const { server, zed, start } = await setUp(t);
  const { billId } = await start(zed, {
    groupId: null,
    changes: [
      ...addMembers([zed.uid]),
      { kind: 'addGuest', dinerId: 'new_jun', name: 'Jun', hostId: null },
    ],
  });
  const { seats, peopleIds, state } = await server.store.get(billDoc(billId));
  assert.deepEqual(
    seats.map(({ id, name }) => [id, name]),
    [
      [zed.uid, 'Zed'],
      [`${billId}_jun`, 'Jun'],
    ],
  );
  assert.deepEqual([peopleIds, state], [[zed.uid], 'final']);
});

test('a group remembers its style', async (t) => {
  const { server, ana, ben, change, start } = await setUp(t);
  await change(ana, { kind: 'style', style: 'shared' });
  const { billId } = await start(ben, {});
  assert.equal((await server.store.get(billDoc(billId))).style, 'shared');
});

test('a bill that cannot start says why, and leaves nothing', async (t) => {
  const { server, ana, zed, groupId, start } = await setUp(t);
  const voting = await setUpVote(server, ana, groupId, {});
  const { key } = await setUpOuting(server, ana, groupId);
  await ana.send('cancelPlan', {
    ...key,
    revision: (await server.store.get(planDoc(key))).revision,
  });
  const guests = Array.from({ length: 201 }, (_, index) => ({
    kind: 'addGuest',
    dinerId: `new_${index}`,
    name: 'Guest',
    hostId: null,
  }));

  await assert.rejects(start(zed, {}), /not in this group/);
  for (const [fields, why] of [
    [{ planId: voting.key.planId }, /going ahead/],
    [{ planId: key.planId }, /going ahead/],
    [{ changes: addMembers([zed.uid]) }, /not in this group/],
    [{ changes: [paidBy(zed.uid)] }, /not in this group/],
    [{ changes: [{ ...guests[0], dinerId: zed.uid }] }, /another bill/],
    [{ total: null }, /needs a total/],
    [{ total: 0, mode: 'itemized', final: false }, /needs a total/],
    [{ groupId: null }, /member of the bill’s group/],
    [{ changes: [] }, /Nobody is left to pay/],
    [{ changes: guests }, /at most 200 diners/],
    [{ total: 10_000_000_01 }, /at most ₱10,000,000/],
    [{ title: ' ' }, /Enter a name/],
  ])
    await assert.rejects(start(ana, fields), why);
  assert.equal(await server.store.count(billsOfGroup(groupId, 9)), 1);
});
