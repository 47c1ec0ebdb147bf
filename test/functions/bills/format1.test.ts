import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyChanges } from '@/lib/bills/changes';
import { applyClaims } from '@/lib/bills/claims';
import { mergeEdits } from '@/lib/bills/edits';
import { changesField, receiptField } from '@/lib/bills/fields';
import { mainPayer } from '@/lib/bills/paidBy';
import { receiptOf } from '@/lib/bills/receipt';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { dinersOf } from '@/lib/bills/seats';
import { splitBill } from '@/lib/bills/split';
import { blankBill, expectedDiners } from '@/lib/bills/start';
import { groupDoc } from '@/lib/groups/refs';
import { upgradeDocument } from '@/lib/migrations';
import {
  seatIdOf,
  upgradedEdits,
  upgradeNewBill,
} from '@/lib/migrations/bills';
import phones from '../../fixtures/format-1/phones.json';
import { finalize } from '../../support/bills';
import { openFormat1, seen } from '../../support/format1';

const savedOnPhone = (name) =>
  JSON.parse(
    Object.entries(phones.ana).find(([key]) =>
      key.startsWith(`ana:${name}`),
    )[1],
  );

test('the bills of format 1', async (t) => {
  const { server, people } = await openFormat1(t);
  const { store } = server;

  await t.test('each splits as it did, and has the same payer', async () => {
    for (const [billId, { split, payerId, state }] of Object.entries(
      seen.bills,
    )) {
      const bill = await store.get(billDoc(billId));
      const table = applyClaims(bill, await store.list(claimsOf(billId)));
      const shares = Object.entries(split.shares ?? {}).map(([id, share]) => [
        seatIdOf(billId, id),
        share,
      ]);
      assert.deepEqual(
        [splitBill(table), mainPayer(bill).id, bill.state],
        [
          split.shares ? { shares: Object.fromEntries(shares) } : split,
          payerId,
          state,
        ],
        billId,
      );
    }
  });

  await t.test('a draft can be finalized', async () => {
    const { organizerId } = await store.get(billDoc('claiming'));
    await finalize(server, people[organizerId], 'claiming');
    assert.equal((await store.get(billDoc('claiming'))).state, 'final');
  });

  await t.test(
    'a phone keeps its unsent claim, its edits and its form',
    async () => {
      const { path, fields } = savedOnPhone('outbox').find(
        ({ fields }) => fields.lines,
      );
      assert.deepEqual(upgradeDocument(path, fields).lines, {
        'line-0': 'share@4',
      });

      const edits = upgradedEdits('scannedDraft').parse(
        savedOnPhone('billEdits'),
      );
      const { merged, conflicts } = mergeEdits(
        edits,
        receiptOf(await store.get(billDoc('scannedDraft'))),
      );
      assert.deepEqual(
        [receiptField.parse(merged).lines[0].total, conflicts],
        [370_00, []],
      );

      const group = await store.get(groupDoc('barkada'));
      const form = upgradeNewBill(savedOnPhone('newBill'), 'form');
      const bill = applyChanges(
        blankBill({ organizer: { id: 'ana', name: 'Ana' }, group, now: 0 }),
        [
          ...expectedDiners(group, null, []),
          ...changesField.parse(form.changes),
        ],
        { uid: 'ana', group },
      );
      assert.deepEqual(
        [form.total, ...dinersOf(bill).map(({ uid, name }) => uid ?? name)],
        ['2,480.50', 'ana', 'ben', 'cai', 'dan', 'Tito Boy'],
      );
    },
  );
});
