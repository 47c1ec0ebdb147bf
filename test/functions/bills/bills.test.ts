import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seatClaimers } from '@/functions/bills/claiming';
import { passOnBills, passOnGroupBills } from '@/functions/bills/passOnBills';
import { renameDiner } from '@/functions/bills/renameDiner';
import { userDoc } from '@/lib/account/refs';
import { writeClaim } from '@/lib/bills/claims';
import { mainPayer } from '@/lib/bills/paidBy';
import { receiptOf } from '@/lib/bills/receipt';
import { billDoc, billsOfGroup, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { runsBill } from '@/lib/bills/seats';
import { addMembers } from '@/lib/bills/start';
import { FORMER_MEMBER } from '@/lib/groups/group';
import { planDoc } from '@/lib/plans/refs';
import { createActors } from '../../support/actors';
import {
  editReceipt,
  finalize,
  paidBy,
  previewOf,
  setUpBill,
} from '../../support/bills';
import { linesOn, takeStep } from '../../support/ledger';
import { setUpGroup } from '../../support/groups';
import { noticesTo, setUpOuting, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

/** Ana runs a bill with Ben and his guest on it. Cai is in the group, and Zed is not. */
async function setUp(t, options = () => ({})) {
  const server = createTestServer(t);
  const [ana, ben, cai, zed] = await createActors(
    server,
    'Ana',
    'Ben',
    'Cai',
    'Zed',
  );
  const { groupId } = await setUpGroup(server, [ana, ben, cai]);
  const { billId, guestIds } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid, ben.uid],
    guests: [{ name: 'Pinsan', hostId: ben.uid }],
    lines: [
      { label: 'Sisig', total: 300_00, claims: { [ana.uid]: 'share' } },
      { label: 'Laing', total: 200_00, claims: { [ben.uid]: 'share' } },
    ],
    ...options({ ana, ben, cai }),
  });
  const start = (actor, fields, requestId) =>
    actor.send(
      'createBill',
      {
        groupId,
        planId: null,
        title: 'Lunch',
        mode: 'equal',
        total: 1000_00,
        final: true,
        changes: addMembers([cai.uid, ben.uid, ana.uid]),
        ...fields,
      },
      requestId,
    );
  const read = () => server.store.get(billDoc(billId));
  return {
    server,
    ana,
    ben,
    cai,
    zed,
    groupId,
    billId,
    guestId: guestIds[0],
    seat: () => server.store.transact((tx) => seatClaimers(tx, billId)),
    start,
    read,
    change: (actor, ...changes) =>
      actor.send('changeBill', { billId, changes }),
    claim: async (actor, lineId, claim) =>
      actor.write(claimsDoc(billId, actor.uid), {
        lines: { [lineId]: writeClaim(claim, (await read()).revision) },
      }),
    shares: async (field = 'share', id = billId) =>
      Object.fromEntries(
        (await linesOn(server, id)).map((line) => [
          line.seat.name,
          line[field],
        ]),
      ),
  };
}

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

test('only the organizer and the payer run a bill, and only while it is a draft', async (t) => {
  const { server, ana, ben, cai, zed, billId, read, change } = await setUp(t);
  const base = receiptOf(await read());
  const commands = {
    changeBill: { changes: [paidBy(ben.uid)] },
    saveReceipt: { base, mine: { ...base, lines: [] } },
    remindClaims: {},
    deleteBill: {},
  };
  async function refuses(actor, more, code) {
    const before = await read();
    for (const [name, input] of Object.entries({ ...commands, ...more }))
      await assert.rejects(
        actor.send(name, { billId, ...input }),
        { code },
        `${actor.name}: ${name}`,
      );
    assert.deepEqual(await read(), before);
  }
  const finalizeBill = await previewOf(server, billId);
  await refuses(zed, { finalizeBill }, 'permission-denied');
  for (const member of [ben, cai])
    await refuses(member, { finalizeBill }, 'permission-denied');

  await change(ana, paidBy(cai.uid));
  await finalize(server, cai, billId);
  await refuses(ana, {}, 'failed-precondition');
});

test('a host claims for and names their own guest, and nothing more', async (t) => {
  const { server, ana, ben, cai, billId, guestId, change, shares } =
    await setUp(t);
  const claimFor = (dinerId) => ({
    kind: 'claim',
    lineId: 'line-0',
    dinerId,
    claim: 'share',
  });
  for (const [actor, refused] of [
    [cai, claimFor(guestId)],
    [ben, claimFor(ana.uid)],
    [ben, { kind: 'cover', dinerId: guestId, by: null }],
    [ben, { kind: 'everyone', lineIds: ['line-1'], on: true }],
  ])
    await assert.rejects(change(actor, refused), { code: 'permission-denied' });
  await assert.rejects(
    change(ana, { kind: 'nameGuest', dinerId: ben.uid, name: 'X' }),
    /own names/,
  );
  await assert.rejects(
    change(ana, { ...claimFor(ben.uid), lineId: 'gone' }),
    /no longer/,
  );

  await change(ben, claimFor(guestId), {
    kind: 'nameGuest',
    dinerId: guestId,
    name: 'Jun',
  });
  await change(ana, { kind: 'cover', dinerId: guestId, by: null });
  await finalize(server, ana, billId);
  assert.deepEqual(await shares(), { Ana: 150_00, Ben: 200_00, Jun: 150_00 });
});

test('the draft of someone who is removed passes on, and they run only final bills that they paid', async (t) => {
  const { server, ana, ben, cai, groupId, billId, read, change, start } =
    await setUp(t);
  const everyone = addMembers([ana.uid, ben.uid, cai.uid]);
  const finals = [
    await start(ana, {}),
    await start(ana, { changes: [...everyone, paidBy(cai.uid)] }),
  ];
  await ana.send('handOverGroup', { groupId, memberId: cai.uid });
  await cai.send('removeMember', { groupId, memberId: ana.uid });
  await passOnGroupBills(server, ana.uid, groupId);

  assert.equal((await read()).organizerId, ben.uid);
  await assert.rejects(change(ana, { kind: 'title', title: 'Mine' }), {
    code: 'permission-denied',
  });
  await ben.send('deleteBill', { billId });
  const bills = await server.store.getAll(
    finals.map((each) => billDoc(each.billId)),
  );
  assert.deepEqual(
    bills.map((bill) => runsBill(bill, ana.uid)),
    [true, false],
  );
});

test('the organizer can clear any claim, and its diner is told', async (t) => {
  const { server, ana, ben, billId, change, shares } = await setUp(t);
  await ben.write(claimsDoc(billId, ben.uid), {
    lines: { 'line-0': writeClaim(5, 999_999_999) },
  });
  const claimForBen = (lineId, claim) =>
    change(ana, { kind: 'claim', lineId, dinerId: ben.uid, claim });
  await claimForBen('line-0', 0);
  await claimForBen('line-1', 'share');
  assert.deepEqual(await noticesTo(server, ben, 'Ana changed'), [
    'Ana changed your claim',
  ]);
  await finalize(server, ana, billId);
  assert.deepEqual(await shares(), { Ana: 300_00, Ben: 200_00 });
});

test('a late copy of a change does not undo what came after it', async (t) => {
  const { server, ana, ben, billId, claim, shares } = await setUp(t);
  const give = {
    billId,
    changes: [
      { kind: 'claim', lineId: 'line-0', dinerId: ben.uid, claim: 'share' },
    ],
  };
  await ana.send('changeBill', give, 'slow');
  await claim(ben, 'line-0', 0);
  await ana.send('changeBill', give, 'slow');
  await finalize(server, ana, billId);
  assert.deepEqual(await shares(), { Ana: 300_00, Ben: 200_00 });
});

test('two people editing at once lose nothing, and an edited line keeps its claims', async (t) => {
  const { server, ana, ben, billId, read, shares } = await setUp(
    t,
    ({ ben }) => ({ payerId: ben.uid }),
  );
  const base = receiptOf(await read());
  const price = (actor, id, total) =>
    actor.send('saveReceipt', {
      billId,
      base,
      mine: {
        ...base,
        lines: base.lines.map((line) =>
          line.id === id ? { ...line, total } : line,
        ),
      },
    });
  await Promise.all([
    price(ana, 'line-0', 380_00),
    price(ben, 'line-1', 250_00),
  ]);
  await assert.rejects(
    price(ben, 'line-0', 310_00),
    /Sisig is now 1 × ₱380.00/,
  );
  await finalize(server, ana, billId);
  assert.deepEqual(await shares(), { Ana: 380_00, Ben: 250_00 });
});

test('a bill at every limit finalizes, and one step past any is refused', async (t) => {
  const { server, ana, cai, billId, read, change, claim, seat, shares } =
    await setUp(t, () => ({
      guests: Array.from({ length: 198 }, (_, index) => ({
        name: `Guest ${index}`,
      })),
      lines: Array.from({ length: 300 }, () => ({
        label: 'ñ'.repeat(80),
        total: 33_333_33,
      })),
      serviceCharge: 1_00,
    }));
  const full = await read();
  const extra = { id: 'extra', label: 'Water', qty: 1, total: 0 };
  const discounts = full.lines.slice(0, 21).map(({ id }) => ({
    id,
    label: 'Less',
    figure: { amount: 1 },
    personal: false,
    for: [],
  }));
  const edit = (fields) => editReceipt(server, ana, billId, fields);
  await assert.rejects(
    edit({ lines: [...full.lines, extra] }),
    /at most 300 lines/,
  );
  const unaware = { ...receiptOf(full), lines: [] };
  await assert.rejects(
    ana.send('saveReceipt', {
      billId,
      base: unaware,
      mine: { ...unaware, lines: [extra] },
    }),
    /at most 300 lines/,
  );
  await assert.rejects(edit({ tip: { amount: 1 } }), /at most ₱10,000,000/);
  await assert.rejects(edit({ discounts }), /at most 20 discounts/);
  await assert.rejects(
    change(ana, ...addMembers([cai.uid])),
    /at most 200 diners/,
  );
  await claim(cai, 'line-0', 'share');
  await seat();
  assert.deepEqual(await read(), full);

  await change(
    ana,
    ...full.lines.map(({ id }) => ({
      kind: 'everyone',
      lineIds: [id],
      on: true,
    })),
  );
  await ana.send('finalizeBill', await previewOf(server, billId));
  assert.deepEqual(Object.values(await shares()), Array(200).fill(50_000_00));
});

test('the fullest bill that the app can make fits one document', async (t) => {
  const { server, ana, billId, read, change, shares } = await setUp(t, () => ({
    guests: [],
    lines: [],
  }));
  const many = (length, make) =>
    Array.from({ length }, () => make(crypto.randomUUID().slice(-12)));
  const label = '🍜'.repeat(80);
  const guestIds = many(198, (id) => `${billId}_${id}`);
  const lines = many(300, (id) => ({ id, label, qty: 1, total: 100_00 }));
  await change(
    ana,
    ...guestIds.map((dinerId) => ({
      kind: 'addGuest',
      dinerId,
      name: '🍜'.repeat(40),
      hostId: ana.uid,
    })),
  );
  await editReceipt(server, ana, billId, {
    lines,
    discounts: many(20, (id) => ({
      id,
      label,
      figure: { amount: 1_00 },
      personal: true,
      for: guestIds,
    })),
  });
  const claims = guestIds.slice(0, 14).flatMap((dinerId) =>
    lines.map(({ id: lineId }) => ({
      kind: 'claim',
      lineId,
      dinerId,
      claim: 'share',
    })),
  );
  await change(ana, ...claims.slice(0, 2000));
  await change(ana, ...claims.slice(2000, 4000));
  await assert.rejects(change(ana, claims[4000]), /at most 4000 claims/);

  await finalize(server, ana, billId);
  assert.equal((await shares()).Ana, 29_980_00);
  // JSON is a little larger than what Firestore counts.
  assert.ok(Buffer.byteLength(JSON.stringify(await read())) < 2 ** 20);
});

test('finalizing is refused while blocked, or once the preview is out of date', async (t) => {
  const { server, ana, ben, billId, change, claim, shares } = await setUp(t);
  const preview = await previewOf(server, billId);
  await claim(ben, 'line-0', 'share');
  await assert.rejects(ana.send('finalizeBill', preview), /Claims changed/);
  await claim(ben, 'line-1', 0);
  await assert.rejects(ana.send('finalizeBill', preview), /1 item unclaimed/);
  await change(ana, { kind: 'everyone', lineIds: ['line-1'], on: true });
  await assert.rejects(ana.send('finalizeBill', preview), /bill changed/);
  assert.deepEqual(await shares(), {});
});

test('R07: a double tap and a late copy make one set of shares', async (t) => {
  const { server, ana, ben, billId, shares } = await setUp(
    t,
    ({ ana, ben, cai }) => ({
      mode: 'equal',
      total: 1500_00,
      dinerIds: [ana.uid, ben.uid, cai.uid],
      guests: [],
      lines: [],
    }),
  );
  const preview = await previewOf(server, billId);
  await Promise.all(
    ['first', 'second'].map((tap) => ana.send('finalizeBill', preview, tap)),
  );
  assert.deepEqual(await shares(), { Ana: 500_00, Ben: 500_00, Cai: 500_00 });
  assert.equal((await noticesTo(server, ben, 'You owe')).length, 1);

  await takeStep(server, ben, 'markPaid', billId);
  for (const tap of ['first', 'third'])
    await ana.send('finalizeBill', preview, tap);
  await assert.rejects(
    ana.send('finalizeBill', { ...preview, shares: { [ana.uid]: 1500_00 } }),
    /Claims changed after that preview/,
  );
  assert.deepEqual(await shares('status'), {
    Ana: 'payer',
    Ben: 'marked',
    Cai: 'owes',
  });
});

test('a member who claims joins the people on the bill, at the latest when it is finalized', async (t) => {
  const asked = await setUp(t);
  await asked.seat();
  assert.ok(!(await asked.read()).peopleIds.includes(asked.cai.uid));
  await asked.claim(asked.cai, 'line-0', 'share');
  await asked.seat();
  assert.ok((await asked.read()).peopleIds.includes(asked.cai.uid));
  await asked.claim(asked.cai, 'line-0', 0);
  await asked.seat();
  assert.ok(!(await asked.read()).peopleIds.includes(asked.cai.uid));

  const { ana, ben, cai, billId, read, claim } = await setUp(t);
  await claim(cai, 'line-0', 'share');
  const shares = { [ana.uid]: 150_00, [ben.uid]: 200_00, [cai.uid]: 150_00 };
  await ana.send('finalizeBill', {
    billId,
    revision: (await read()).revision,
    shares,
  });
  assert.deepEqual(
    (await read()).seats.map(({ name }) => name),
    ['Ana', 'Ben', 'Cai', 'Pinsan'],
  );
});

test('each diner hears once that the bill is ready, and those not done can be reminded', async (t) => {
  const { server, ana, ben, cai, billId, change } = await setUp(t);
  const heard = (words) =>
    Promise.all(
      [ana, ben, cai].map(
        async (each) => (await noticesTo(server, each, words)).length,
      ),
    );
  assert.deepEqual(await heard('The bill is ready'), [0, 1, 0]);
  await change(ana, ...addMembers([cai.uid]));
  await editReceipt(server, ana, billId, { tip: { amount: 50_00 } });
  assert.deepEqual(await heard('The bill is ready'), [0, 1, 1]);

  await ben.write(claimsDoc(billId, ben.uid), { done: true });
  assert.deepEqual(await ana.send('remindClaims', { billId }), { reminded: 1 });
  await assert.rejects(
    ana.send('remindClaims', { billId }),
    /less than an hour/,
  );
  assert.deepEqual(await heard('The table is waiting'), [0, 0, 1]);
});

test('deleting takes everything under a draft, and a repeat cannot reach another bill', async (t) => {
  const { server, ana, ben, billId, read, start } = await setUp(t);
  const other = await start(ben, {});
  await ana.send('deleteBill', { billId }, 'same');
  await ana.send('deleteBill', other, 'same');
  assert.deepEqual(
    [await read(), await server.store.list(claimsOf(billId))],
    [null, []],
  );
  assert.ok(await server.store.get(billDoc(other.billId)));
});

test('once money has moved, a reopened bill keeps its people', async (t) => {
  const { server, ana, ben, billId, read, change } = await setUp(t);
  const preview = await previewOf(server, billId);
  await ana.send('finalizeBill', preview);
  await takeStep(server, ana, 'markReceived', billId, ben.uid);
  await ana.send('reopenBill', { billId, revision: (await read()).revision });
  await assert.rejects(ana.send('finalizeBill', preview), /bill changed/);
  await change(ana, { kind: 'removeDiner', dinerId: ben.uid });
  assert.ok((await read()).peopleIds.includes(ben.uid));
});

test('a deleted account leaves no name on a bill, and no draft without someone to run it', async (t) => {
  const { server, ana, ben, cai, read } = await setUp(t);
  async function close({ uid }) {
    await passOnBills(server, uid);
    await renameDiner(server, uid, FORMER_MEMBER);
    await server.store.deleteTree(userDoc(uid));
  }
  await close(ana);
  const bill = await read();
  assert.doesNotMatch(JSON.stringify(bill), /"Ana"/);
  assert.deepEqual(
    [bill.organizerId, mainPayer(bill).id, mainPayer(bill).name],
    [ben.uid, ana.uid, FORMER_MEMBER],
  );
  await close(ben);
  assert.equal((await read()).organizerId, cai.uid);
  assert.deepEqual(
    (await read()).seats.map(({ name, uid }) => [name, uid]),
    [
      [FORMER_MEMBER, null],
      [`${FORMER_MEMBER} (2)`, null],
      ['Pinsan', null],
    ],
  );
  await close(cai);
  assert.equal(await read(), null);
});
