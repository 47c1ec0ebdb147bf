import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receiptOf } from '@/lib/bills/receipt';
import { billDoc } from '@/lib/bills/refs';
import { addMembers } from '@/lib/bills/start';
import { sum } from '@/lib/money';
import { editReceipt, finalize, previewOf } from '../../support/bills';
import { setUp } from './setUp';

/** Gives a final bill the history of so many corrections. */
const setCorrections = ({ store }, billId, count) =>
  store.transact(async (tx) => {
    const { postings } = await tx.get(billDoc(billId));
    tx.update(billDoc(billId), {
      postings: Array(count + 1).fill(postings[0]),
    });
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

test('the fullest bill that the app can make fits one document, and no history leaves it stuck', async (t) => {
  const { server, ana, billId, read, change, reopen, shares } = await setUp(
    t,
    () => ({
      guests: [],
      lines: [],
    }),
  );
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
      hostId: null,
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
  assert.equal(sum(Object.values(await shares())), 29_980_00);
  // JSON is a little larger than what Firestore counts.
  assert.ok(Buffer.byteLength(JSON.stringify(await read())) < 2 ** 20);

  await reopen();
  await finalize(server, ana, billId);
  await setCorrections(server, billId, 22);
  await assert.rejects(reopen(), /over 850 KB, too large to correct/);

  // A draft that has filled up takes no more, but can still shrink and be finalized.
  await server.store.transact(async (tx) =>
    tx.update(billDoc(billId), { state: 'draft' }),
  );
  await assert.rejects(
    change(ana, { kind: 'treat', dinerIds: guestIds, on: true }),
    /at most 900 KB/,
  );
  await editReceipt(server, ana, billId, { lines: lines.slice(1) });
  await finalize(server, ana, billId);
  assert.equal(sum(Object.values(await shares())), 29_880_00);
});

test('a bill that has had its 30 corrections stays final', async (t) => {
  const { server, ana, billId, read, reopen } = await setUp(t);
  await finalize(server, ana, billId);
  await setCorrections(server, billId, 29);
  await reopen();
  await editReceipt(server, ana, billId, { tip: { amount: 50_00 } });
  await finalize(server, ana, billId);
  await assert.rejects(reopen(), /corrected at most 30 times/);
  assert.equal((await read()).state, 'final');
});
