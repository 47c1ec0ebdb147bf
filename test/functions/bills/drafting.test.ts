import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeClaim } from '@/lib/bills/claims';
import { receiptOf } from '@/lib/bills/receipt';
import { billDoc, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { addMembers } from '@/lib/bills/start';
import { editReceipt, finalize, paidBy, previewOf } from '../../support/bills';
import { noticesTo } from '../../support/plans';
import { setUp } from './setUp';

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
