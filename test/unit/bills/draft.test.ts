import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { applyChanges, previewChanges } from '@/lib/bills/changes';
import { unseatedClaimers } from '@/lib/bills/claims';
import { withClaimers } from '@/lib/bills/diners';
import { dropEntry, putLine } from '@/lib/bills/edits';
import { explainShare } from '@/lib/bills/explain';
import { viewLine } from '@/lib/bills/lineView';
import { isSameReceipt, mergeEdits } from '@/lib/bills/merge';
import { checkAgainstPrint, previewBill } from '@/lib/bills/preview';
import { receiptOf, withReceipt } from '@/lib/bills/receipt';
import { withReading } from '@/lib/bills/scanned';
import { runningTotal, splitBill } from '@/lib/bills/split';
import {
  addMembers,
  blankBill,
  expectedDiners,
  seatingOf,
} from '@/lib/bills/start';
import { billTotal, layTable } from '@/lib/bills/table';
import { describeHolders } from '@/lib/bills/wording';

const NOW = Date.UTC(2027, 1);
const NAMES = { A: 'Ana', B: 'Ben', C: 'Cai', D: 'Dee' };
const group = {
  id: 'office',
  memberIds: Object.keys(NAMES),
  members: Object.fromEntries(
    Object.entries(NAMES).map(([id, name]) => [id, { name }]),
  ),
};
const blank = blankBill(
  group,
  {
    planId: null,
    title: 'Dinner',
    mode: 'itemized',
    organizerId: 'A',
    createdAt: 0,
  },
  null,
);
const change = (bill, ...changes) =>
  applyChanges(bill, changes, { uid: 'A', group, now: NOW });
const edited = (bill, fields) =>
  withReceipt(bill, { ...receiptOf(bill), ...fields });

const sisig = { id: 'sisig', label: 'Sisig', qty: 1, total: 300_00 };
const beer = { id: 'beer', label: 'Beer', qty: 6, total: 540_00 };
const dinner = edited(change(blank, ...addMembers(['A', 'B', 'D'])), {
  lines: [sisig, beer],
  serviceCharge: { rate: 1000 },
});
const claimed = (id, lines, seen = 1) => ({
  id,
  lines: Object.fromEntries(
    Object.entries(lines).map(([lineId, claim]) => [lineId, { claim, seen }]),
  ),
});
const onSisig = (bill, ...claims) =>
  Object.fromEntries(layTable(bill, claims).items[0].claims);
const ids = (bill) => bill.diners.map(({ id }) => id);

describe('claims', () => {
  const cleared = change(dinner, {
    kind: 'claim',
    lineId: 'sisig',
    dinerId: 'B',
    claim: 0,
  });

  test('the later word wins, whatever any clock says', () => {
    const before = {
      ...claimed('B', { sisig: 'share' }),
      at: Date.UTC(2099, 0),
    };
    const after = {
      ...claimed('B', { sisig: 'share' }, cleared.revision),
      at: 0,
    };
    assert.deepEqual(onSisig(dinner, before), { B: 'share' });
    assert.deepEqual(onSisig(cleared, before), {});
    assert.deepEqual(onSisig(cleared, after), { B: 'share' });
    for (const seen of [1e15, '2', null, NaN])
      assert.deepEqual(
        onSisig(cleared, claimed('B', { sisig: 'share' }, seen)),
        {},
      );
  });

  test("a claim made out of touch is placed by the server's time", () => {
    const unaware = (madeAt) =>
      onSisig(cleared, {
        id: 'B',
        lines: { sisig: { claim: 1, seen: 1, madeAt } },
      });
    assert.deepEqual(unaware(NOW + 1), { B: 1 });
    for (const madeAt of [NOW - 1, null, Date.UTC(2099, 0), String(NOW + 1)])
      assert.deepEqual(unaware(madeAt), {});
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
    const diners = names.map((name, index) => ({ id: String(index), name }));
    const holders = (ids) =>
      describeHolders(
        { ...sisig, claims: new Map([...ids].map((id) => [id, 'share'])) },
        diners,
        '4',
      );
    assert.equal(holders('124'), 'You, Benjamin and Maria Santos');
    assert.equal(holders('056789'), 'Ana, Fe, Gio, Hana and 2 more');
    assert.equal(holders('01235678'), 'Everyone but you and Jo');
    assert.equal(holders('0123456789'), 'Everyone');
  });

  test('a line given to everyone takes in latecomers, lets one drop out, and can be taken back', () => {
    const given = change(
      dinner,
      { kind: 'everyone', lineId: 'sisig', on: true },
      ...addMembers(['C']),
    );
    const claims = [
      claimed('A', { sisig: 'share' }),
      claimed('B', { sisig: 0 }, given.revision),
    ];
    assert.deepEqual(Object.keys(onSisig(given, ...claims)), ['A', 'C', 'D']);
    const takenBack = change(given, {
      kind: 'everyone',
      lineId: 'sisig',
      on: false,
    });
    assert.deepEqual(onSisig(takenBack, ...claims), { A: 'share' });
  });

  test('malformed entries count for nothing', () => {
    for (const entry of [
      null,
      7,
      'share',
      [],
      {},
      { claim: -1 },
      { claim: 0.5 },
      { claim: '1' },
      { claim: NaN },
      { claim: 1e300 },
      { claim: {} },
    ])
      assert.deepEqual(
        onSisig(dinner, { id: 'B', lines: { sisig: entry } }),
        {},
      );
    const entries = fc.oneof(
      fc.anything(),
      fc.record({
        claim: fc.oneof(fc.constant('share'), fc.anything()),
        seen: fc.anything(),
        madeAt: fc.anything(),
      }),
    );
    const documents = fc.record({
      id: fc.constantFrom('B', 'C'),
      lines: fc.dictionary(
        fc.constantFrom('sisig', 'beer', 'gone', '__proto__', 'constructor'),
        entries,
      ),
    });
    fc.assert(
      fc.property(documents, (document) => {
        const bill = withClaimers(
          cleared,
          unseatedClaimers(cleared, [document]),
          group,
        );
        const total = runningTotal(layTable(bill, [document]), document.id);
        return (
          Number.isInteger(total) && total >= 0 && total <= billTotal(bill)
        );
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  test('a running total has its own part of the charges, and none of what is unclaimed', () => {
    const claims = [claimed('B', { beer: 2 })];
    assert.equal(runningTotal(layTable(dinner, claims), 'B'), 198_00);
    const misread = edited(dinner, {
      printedSubtotal: 8400_00,
      serviceCharge: { amount: 84_00 },
    });
    assert.equal(runningTotal(layTable(misread, claims), 'B'), 198_00);
  });

  test('splitting the rest reaches those who counted units too', () => {
    const bill = change(dinner, {
      kind: 'shareRest',
      lineIds: ['sisig', 'beer'],
      on: true,
    });
    const table = layTable(bill, [
      claimed('A', { beer: 2 }),
      claimed('B', { beer: 1 }),
    ]);
    assert.deepEqual(splitBill(table), {
      shares: { A: 407_00, B: 308_00, D: 209_00 },
    });
    assert.deepEqual(explainShare(table, 'A'), [
      {
        label: 'Sisig',
        detail: 'Unclaimed part split among 3',
        amount: 100_00,
      },
      {
        label: 'Beer',
        detail: '2 of 6 · Unclaimed part split among 3',
        amount: 270_00,
      },
      { label: 'Service charge', amount: 37_00 },
    ]);
    assert.deepEqual(previewBill(bill, table).warnings, ['Dee has no claims.']);
  });

  test('the stepper stops where a count would leave a sharer nothing', () => {
    const { items, diners } = layTable(dinner, [
      claimed('A', { beer: 'share' }),
      claimed('B', { beer: 1 }),
      claimed('D', { beer: 2 }),
    ]);
    const { mostUnits, holders } = viewLine(items[1], diners, 'B', 'B');
    assert.deepEqual(
      [mostUnits, holders],
      [3, 'You\u00A0×1, Ana and Dee\u00A0×2'],
    );
  });

  test('a member who claims is seated by join order, and stays off once removed', () => {
    const claims = [claimed('C', { sisig: 'share' })];
    const seated = withClaimers(
      dinner,
      unseatedClaimers(dinner, claims),
      group,
    );
    assert.deepEqual(ids(seated), ['A', 'B', 'C', 'D']);
    const removed = change(seated, { kind: 'removeDiner', dinerId: 'C' });
    assert.deepEqual(unseatedClaimers(removed, claims), []);
    assert.deepEqual(
      unseatedClaimers(removed, [claimed('C', { beer: 1 }, removed.revision)]),
      ['C'],
    );
    assert.deepEqual(
      unseatedClaimers(dinner, [claimed('C', { sisig: 0, gone: 1 })]),
      [],
    );
  });
});

describe('diners', () => {
  const plan = {
    decision: { optionId: 'won' },
    namedGuests: [{ id: 'lola', name: 'Lola' }],
  };
  const rsvp = (id, status, guests, optionId = 'won') => ({
    id,
    status,
    guests,
    optionId,
  });
  const rsvps = [
    rsvp('D', 'yes', 2),
    rsvp('B', 'maybe', 1),
    rsvp('C', 'yes', 1, 'lost'),
    rsvp('A', 'yes', 0),
  ];
  const outing = change(blank, ...expectedDiners(group, plan, rsvps));

  test('they default to RSVP yes, their guests, then named guests', () =>
    assert.deepEqual(
      outing.diners.map(({ name, coveredBy = null }) => [name, coveredBy]),
      [
        ['Ana', null],
        ['Dee', null],
        ['Guest 1', 'D'],
        ['Guest 2', 'D'],
        ['Lola', null],
      ],
    ));

  test('a circle is refused, and a guest whose host is removed pays their own share', () => {
    for (const by of ['D', 'guest-D-0'])
      assert.throws(
        () => change(outing, { kind: 'cover', dinerId: 'D', by }),
        /circle/,
      );
    assert.ok(
      change(outing, { kind: 'removeDiner', dinerId: 'D' }).diners.every(
        ({ coveredBy }) => !coveredBy,
      ),
    );
  });

  test('any seating can be made again from a blank bill', () => {
    const dinerId = fc.constantFrom(...ids(outing), 'B');
    const changes = fc.array(
      fc.oneof(
        fc.record({
          kind: fc.constant('cover'),
          dinerId,
          by: fc.option(dinerId),
        }),
        fc.record({
          kind: fc.constantFrom('treat', 'ownOnly'),
          dinerIds: fc.tuple(dinerId),
          on: fc.boolean(),
        }),
        fc.record({
          kind: fc.constantFrom('removeDiner', 'addMember', 'payer'),
          dinerId,
          uid: dinerId,
        }),
      ),
    );
    const facts = ({ diners, payerId }) => [
      payerId,
      diners.map((d) => [d.id, !!d.treated, !!d.ownOnly, d.coveredBy ?? null]),
    ];
    fc.assert(
      fc.property(changes, (some) => {
        const bill = previewChanges(outing, some, { uid: 'A', group });
        assert.deepEqual(facts(change(blank, ...seatingOf(bill))), facts(bill));
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});

describe('editing', () => {
  const base = receiptOf(dinner);
  const rice = { id: 'rice', label: 'Rice', qty: 3, total: 180_00 };

  test('a percentage follows the lines, and included VAT is a part of them', () => {
    const bill = edited(dinner, {
      lines: [{ ...sisig, total: 1120_00 }],
      tax: { rate: 1200 },
    });
    assert.deepEqual(
      [bill.serviceCharge, bill.tax, billTotal(bill)],
      [112_00, 120_00, 1232_00],
    );
    assert.equal(billTotal(edited(bill, { taxIncluded: false })), 1366_40);
  });

  test('the running check gives the gap to the subtotal and the amount due', () => {
    const printed = {
      printedSubtotal: 840_00,
      amountDue: 924_00,
      tip: { amount: 50_00 },
    };
    assert.deepEqual(checkAgainstPrint(edited(dinner, printed)), {
      gaps: [],
      matches: true,
    });
    assert.deepEqual(
      checkAgainstPrint(edited(dinner, { ...printed, printedSubtotal: 900_00 }))
        .gaps,
      [
        'Lines are ₱60.00 short of the subtotal',
        'Total before tip is ₱66.00 over the amount due',
      ],
    );
    assert.equal(checkAgainstPrint(dinner).matches, false);
  });

  test("two people's edits to different things both hold", () => {
    const mine = {
      ...putLine(base, { ...sisig, total: 380_00 }),
      tip: { amount: 50_00 },
    };
    const theirs = putLine(dropEntry(base, 'lines', 'beer'), rice);
    assert.deepEqual(mergeEdits({ base, mine }, theirs), {
      merged: { ...mine, lines: [{ ...sisig, total: 380_00 }, rice] },
      clashes: [],
    });
  });

  test('edits to the same thing clash, unless they agree', () => {
    const mine = putLine(base, { ...sisig, total: 380_00 });
    const clashes = (theirs) => mergeEdits({ base, mine }, theirs).clashes;
    assert.deepEqual(clashes(putLine(base, { ...sisig, total: 350_00 })), [
      'Sisig is now 1 × ₱350.00',
    ]);
    assert.deepEqual(clashes(dropEntry(base, 'lines', 'sisig')), [
      'Sisig was deleted',
    ]);
    const alike = putLine(base, {
      total: 380_00,
      qty: 1,
      label: 'Sisig',
      id: 'sisig',
    });
    assert.deepEqual(clashes(alike), []);
    assert.ok(isSameReceipt(alike, mine) && !isSameReceipt(base, mine));
  });

  test('a bill holds at most 4000 claims made for others', () => {
    const rulings = Array.from({ length: 4000 }, (_, index) => ({
      lineId: 'beer',
      dinerId: `d${index}`,
    }));
    assert.throws(
      () =>
        change(
          { ...dinner, rulings },
          { kind: 'claim', lineId: 'sisig', dinerId: 'B', claim: 1 },
        ),
      /at most 4000/,
    );
  });
});

describe('a scan', () => {
  const item = (label, total, qty = 1) => ({
    label,
    qty,
    total,
    doubtful: false,
  });
  const reading = (fields) => ({
    items: [],
    subtotal: null,
    serviceCharge: null,
    tax: null,
    taxIncluded: true,
    discounts: [],
    total: null,
    confident: true,
    ...fields,
  });

  test('R05: a voucher line is a deduction, with the subtotal printed before or after it', () => {
    for (const subtotal of [1200_00, 700_00, null]) {
      const items = [item('Platter', 1200_00), item('Voucher', -500_00)];
      const bill = withReading(
        dinner,
        reading({ items, subtotal, serviceCharge: 120_00, total: 820_00 }),
      );
      assert.deepEqual(
        [bill.lines.length, bill.discounts[0].amount, billTotal(bill)],
        [1, 500_00, 820_00],
      );
      assert.ok(checkAgainstPrint(bill).matches);
    }
  });

  test('a void takes its own line away, and no other', () => {
    const items = [
      item('Sisig', 300_00),
      item('Laing', 300_00),
      item('VOID Sisig', -300_00),
      item('Tuna', 451_50, 0.35),
    ];
    const bill = withReading(dinner, reading({ items }));
    assert.deepEqual(
      bill.lines.map(({ label, qty }) => [label, qty]),
      [
        ['Laing', 1],
        ['Tuna', 1],
      ],
    );
    assert.deepEqual(bill.discounts, []);
  });

  test('a rescan keeps the tip and whose discount it is, and nobody inherits a claim', () => {
    const senior = reading({
      items: [item('Lugaw', 150_00)],
      discounts: [{ label: 'SC 20%', amount: 30_00, personal: true }],
    });
    const first = edited(withReading(dinner, senior), {
      tip: { amount: 20_00 },
    });
    assert.match(
      previewBill(first, layTable(first, [])).warnings.join(),
      /names nobody/,
    );
    const named = change(first, {
      kind: 'discountFor',
      discountId: first.discounts[0].id,
      dinerId: 'B',
      on: true,
    });
    const again = withReading(named, senior);
    assert.deepEqual([again.tip, again.discounts[0].for], [20_00, ['B']]);
    assert.deepEqual(
      onSisig(again, claimed('B', { [first.lines[0].id]: 'share' })),
      {},
    );
  });

  test('a total alone is enough for an equal split, and costs no lines', () => {
    assert.equal(
      billTotal(
        withReading(blank, reading({ total: 1100_00, serviceCharge: 100_00 })),
      ),
      1100_00,
    );
    assert.equal(withReading(dinner, reading({ total: 1100_00 })), dinner);
  });
});
