import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { applyChanges } from '@/lib/bills/changes';
import {
  applyClaims,
  disagreements,
  withClaimers,
  writeClaim,
} from '@/lib/bills/claims';
import { explainShare } from '@/lib/bills/explain';
import { describeHolders, viewLine } from '@/lib/bills/lineView';
import { previewBill } from '@/lib/bills/preview';
import { withSeatFields } from '@/lib/bills/seats';
import { runningTotal } from '@/lib/bills/split';
import { addMembers } from '@/lib/bills/start';
import {
  change,
  claimed,
  dinner,
  edited,
  group,
  ids,
  onSisig,
  sharesOf,
  sisig,
} from './dinner';
const toAll = (bill, lineIds, on = true) =>
  change(bill, { kind: 'everyone', lineIds, on });
const shared = change(dinner, { kind: 'style', style: 'shared' });

function rowFor(uid, lineId, bill, ...claims) {
  const { items, diners } = applyClaims(bill, claims);
  return viewLine(
    items.find(({ id }) => id === lineId),
    diners,
    uid,
    uid,
  );
}

describe('claims', () => {
  const cleared = change(dinner, {
    kind: 'claim',
    lineId: 'sisig',
    dinerId: 'B',
    claim: 0,
  });

  test('the organizer’s word stands until the diner has seen it, whatever any clock says', () => {
    const before = {
      ...claimed('B', { sisig: 'share' }),
      at: Date.UTC(2099, 0),
    };
    const after = {
      ...claimed('B', { sisig: 'share' }, cleared.revision),
      at: 0,
    };
    assert.deepEqual(onSisig(dinner, before), ['B']);
    assert.deepEqual(onSisig(cleared, before), []);
    assert.deepEqual(disagreements(cleared, [before]), [
      { lineId: 'sisig', overruled: 'B', by: 'A' },
    ]);
    assert.deepEqual(onSisig(cleared, after), ['B']);
    assert.deepEqual(disagreements(cleared, [after]), [
      { lineId: 'sisig', overruled: 'A', by: 'B' },
    ]);
    assert.deepEqual(
      onSisig(cleared, claimed('B', { sisig: 'share' }, 999_999_999)),
      [],
    );
  });

  test('a line names who has it briefly', () => {
    const names = [
      'Ana',
      'Benjamin Cruz',
      'Maria Santos',
      'Maria Reyes',
      'Eli',
      'Fe',
      'Gio',
      'Hana',
      'Ian',
      'Jo',
    ];
    const diners = names.map((name, index) => ({
      id: String(index),
      uid: String(index),
      name,
    }));
    const holders = (ids) =>
      describeHolders(
        {
          ...sisig,
          counts: new Map(),
          sharers: new Map([...ids].map((id) => [id, 2])),
        },
        diners,
        '4',
      );
    assert.equal(holders('124'), 'You, Benjamin and Maria Santos');
    assert.equal(holders('056789'), 'Ana, Fe, Gio and 3 more');
    assert.equal(holders('01235678'), 'Everyone but you and Jo');
    assert.equal(holders('0123456789'), 'Everyone');
  });

  test('a line given to everyone takes in latecomers, lets one drop out, and can be taken back', () => {
    const given = change(toAll(dinner, ['sisig']), ...addMembers(['C']));
    assert.ok(rowFor('C', 'sisig', given).ticked);
    const claims = [
      claimed('A', { sisig: 'share' }),
      claimed('B', { sisig: 0 }, given.revision),
    ];
    assert.deepEqual(onSisig(given, ...claims), ['A', 'C', 'D']);
    assert.deepEqual(onSisig(toAll(given, ['sisig'], false), ...claims), ['A']);
  });

  test('malformed entries count for nothing', () => {
    for (const sisig of [
      '',
      'share',
      '@1',
      '-1@1',
      '0.5@1',
      '99999@1',
      '1@1 1@1',
    ])
      assert.deepEqual(onSisig(dinner, { id: 'B', lines: { sisig } }), []);
  });

  test('a guest’s claims are those of whoever holds the seat', () => {
    const bill = change(dinner, {
      kind: 'addGuest',
      dinerId: 'new_jun',
      name: 'Jun',
      hostId: null,
    });
    const held = {
      ...bill,
      seats: withSeatFields(bill, ['new_jun'], { uid: 'phone' }),
    };
    assert.deepEqual(onSisig(held, claimed('phone', { sisig: 'share' })), [
      'new_jun',
    ]);
    assert.deepEqual(onSisig(bill, claimed('new_jun', { sisig: 'share' })), []);
  });

  test('a running total has its own part of the charges, and none of what is unclaimed', () => {
    const claims = [claimed('B', { beer: 2 })];
    assert.equal(runningTotal(applyClaims(dinner, claims), 'B'), 198_00);
    const misread = edited(dinner, {
      printedSubtotal: 8400_00,
      serviceCharge: { amount: 84_00 },
    });
    assert.equal(runningTotal(applyClaims(misread, claims), 'B'), 198_00);
  });

  test('splitting the rest reaches those who counted units too', () => {
    const bill = toAll(dinner, ['sisig', 'beer']);
    const claims = [claimed('A', { beer: 2 }), claimed('B', { beer: 1 })];
    assert.deepEqual(sharesOf(bill, ...claims), {
      A: 407_00,
      B: 308_00,
      D: 209_00,
    });
    assert.deepEqual(explainShare(applyClaims(bill, claims), 'A'), [
      { label: 'Sisig', detail: 'Shared by 3', amount: 100_00 },
      { label: 'Beer', detail: '2 of 6 · 3 of 6 shared by 3', amount: 270_00 },
      { label: 'Service charge', amount: 37_00 },
    ]);
  });

  test('a tap that takes several units says so, and offers just one', () => {
    const row = rowFor(
      'B',
      'beer',
      dinner,
      claimed('A', { beer: 1 }),
      claimed('B', { beer: 'share' }),
    );
    assert.deepEqual(
      [row.cost, row.stepper.units, row.shortcut],
      [450_00, 5, { label: 'Just 1', claim: 1 }],
    );
  });

  test('the stepper stops where a count would leave a sharer nothing', () => {
    const { stepper, holders } = rowFor(
      'B',
      'beer',
      dinner,
      claimed('A', { beer: 'share' }),
      claimed('B', { beer: 1 }),
      claimed('D', { beer: 2 }),
    );
    assert.deepEqual(
      [stepper.most, holders],
      [3, 'You\u00A0×1, Ana and Dee\u00A0×2'],
    );
  });

  test('where everything is shared, people mark only the exceptions', () => {
    assert.deepEqual(sharesOf(shared), { A: 308_00, B: 308_00, D: 308_00 });
    const { shortcut } = rowFor('B', 'sisig', shared);
    assert.equal(shortcut.label, 'Only mine');
    const claims = [
      claimed('B', { sisig: shortcut.claim, beer: 0 }),
      claimed('D', { beer: 4 }),
    ];
    assert.deepEqual(sharesOf(shared, ...claims), {
      A: 198_00,
      B: 330_00,
      D: 396_00,
    });
    const { holders, ticked, taken } = rowFor('A', 'sisig', shared, ...claims);
    assert.deepEqual([holders, ticked, taken], ['Only Ben', false, true]);
  });

  test('a ticked row is one that I pay for, and my tap never takes anyone else off it', () => {
    const move = fc.record({
      uid: fc.constantFrom('A', 'B', 'D'),
      lineId: fc.constantFrom('sisig', 'beer'),
      kind: fc.constantFrom('tap', 'tap', 'shortcut', 'most', 'toAll'),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(dinner, shared),
        fc.array(move, { maxLength: 25, size: 'max' }),
        (bill, moves) => {
          const claims = ids(bill).map((id) => ({ id, lines: {} }));
          for (const { uid, lineId, kind } of moves) {
            const rows = () =>
              ids(bill).map((id) => rowFor(id, lineId, bill, ...claims));
            const before = rows();
            const me = ids(bill).indexOf(uid);
            const { ticked, taken, shortcut, stepper } = before[me];
            const tap = ticked ? 0 : 'share';
            const claim = {
              tap: taken ? undefined : tap,
              shortcut: shortcut?.claim,
              most: stepper?.most,
            }[kind];
            if (kind === 'toAll') bill = toAll(bill, [lineId]);
            if (claim === undefined) continue;
            claims[me].lines[lineId] = writeClaim(claim, bill.revision);
            rows().forEach((row, index) => {
              assert.equal(row.ticked, row.cost > 0);
              if (kind !== 'tap') return;
              if (index === me) assert.equal(row.ticked, !ticked);
              else assert.ok(row.ticked || !before[index].ticked);
            });
          }
        },
      ),
      { seed: 6, numRuns: 400 },
    );
  });

  test('a member is a diner for as long as they claim, and stays off once removed', () => {
    const claims = [claimed('C', { sisig: 'share' })];
    const seated = withClaimers(dinner, claims, group);
    assert.deepEqual(ids(seated), ['A', 'B', 'C', 'D']);
    const unticked = [claimed('C', { sisig: 0, gone: 1 })];
    assert.deepEqual(withClaimers(seated, unticked, group).seats, dinner.seats);
    const removed = change(seated, { kind: 'removeDiner', dinerId: 'C' });
    assert.equal(withClaimers(removed, claims, group), removed);
    const again = [claimed('C', { beer: 1 }, removed.revision)];
    assert.deepEqual(ids(withClaimers(removed, again, group)), ids(seated));
  });

  test('a member can put themselves on an itemized bill and take themselves off, but nobody else', () => {
    const byCai = (bill, each) =>
      applyChanges(bill, [each], { uid: 'C', group });
    const joined = byCai(shared, { kind: 'addMember', uid: 'C' });
    const leave = { kind: 'removeDiner', dinerId: 'C' };
    assert.deepEqual(ids(byCai(joined, leave)), ids(shared));
    assert.throws(
      () => byCai(joined, { ...leave, dinerId: 'B' }),
      /Only the bill/,
    );
    assert.throws(
      () => byCai({ ...joined, mode: 'equal' }, leave),
      /Only the bill/,
    );
  });

  test('the preview points out one person with several platters, and a diner with nothing', () => {
    const platter = (id, total) => ({ id, label: id, qty: 2, total });
    const bill = edited(dinner, {
      lines: [platter('Pata', 1700_00), platter('Kare-kare', 1240_00), sisig],
    });
    const warnings = (...claims) =>
      previewBill(bill, applyClaims(bill, claims)).warnings;
    const tasted = { Pata: 'share', 'Kare-kare': 'share' };
    assert.deepEqual(
      warnings(claimed('A', { sisig: 'share' }), claimed('B', tasted)),
      [
        'Ben pays alone for 4 whole dishes: Pata and Kare-kare. Were they shared?',
        'Dee has no claims.',
      ],
    );
    assert.deepEqual(
      warnings(
        claimed('A', { sisig: 'share' }),
        claimed('B', tasted),
        claimed('D', tasted),
      ),
      [],
    );
  });

  test('the breakdown shows a covered senior’s lines and discount', () => {
    const bill = edited(
      change(dinner, { kind: 'cover', dinerId: 'D', by: 'B' }),
      {
        discounts: [
          {
            id: 'sc',
            label: 'Senior',
            figure: { amount: 60_00 },
            personal: true,
            for: ['D'],
          },
        ],
      },
    );
    const table = applyClaims(bill, [
      claimed('B', { beer: 6 }),
      claimed('D', { sisig: 'share' }),
    ]);
    assert.deepEqual(
      explainShare(table, 'B').map(({ label, amount }) => [label, amount]),
      [
        ['Beer', 540_00],
        ['Service charge', 54_00],
        ['Dee: Sisig', 300_00],
        ['Dee: Service charge', 30_00],
        ['Dee: Senior', -60_00],
      ],
    );
  });
});
