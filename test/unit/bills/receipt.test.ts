import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import { billTotal } from '@/lib/bills/bill';
import { dropRow, mergeEdits, putLine, trimEdits } from '@/lib/bills/edits';
import { paidAmounts } from '@/lib/bills/paidBy';
import { checkAgainstPrint } from '@/lib/bills/preview';
import { receiptOf } from '@/lib/bills/receipt';
import { withReading } from '@/lib/bills/scanned';
import { runsBill } from '@/lib/bills/seats';
import { addMembers } from '@/lib/bills/start';
import { paidBy } from '../../support/bills';
import {
  beer,
  blank,
  blockersOn,
  change,
  dinner,
  edited,
  ids,
  sharesOf,
  sisig,
} from './dinner';

const senior = (amount, holders) => ({
  id: 'senior',
  label: 'Senior',
  figure: { amount },
  personal: true,
  for: holders,
});
const typed = (amountDue) =>
  edited(
    change(blank, ...addMembers(['A', 'B', 'C']), {
      kind: 'mode',
      mode: 'equal',
    }),
    { amountDue },
  );

describe('a typed total is what was paid', () => {
  test('a senior’s discount changes who pays, not how much', () =>
    assert.deepEqual(
      sharesOf(edited(typed(2840_00), { discounts: [senior(160_00, ['C'])] })),
      { A: 1000_00, B: 1000_00, C: 840_00 },
    ));

  test('switched to itemized, its lines and service come to the same', () => {
    const itemized = edited(
      change(typed(1100_00), { kind: 'mode', mode: 'itemized' }),
      {
        lines: [{ ...sisig, total: 1000_00 }],
        serviceCharge: { rate: 1000 },
      },
    );
    assert.equal(billTotal(itemized), 1100_00);
    assert.ok(checkAgainstPrint(itemized).matches);
    const halfTyped = edited(itemized, { lines: [beer] });
    assert.equal(
      billTotal(change(halfTyped, { kind: 'mode', mode: 'equal' })),
      1100_00,
    );
  });

  test('only a tip and a deposit add to it', () => {
    const amount = fc.nat(200_00);
    const figure = fc.oneof(
      fc.record({ amount }),
      fc.record({ rate: fc.nat(30_00) }),
    );
    const charges = fc.record({
      serviceCharge: figure,
      serviceBeforeVat: fc.boolean(),
      tax: figure,
      taxIncluded: fc.boolean(),
      tip: figure,
      deposit: amount,
      rounding: fc.integer({ min: -99, max: 99 }),
      discounts: figure.map((each) => [
        { ...senior(0, []), figure: each, personal: false },
      ]),
    });
    fc.assert(
      fc.property(
        fc.integer({ min: 500_00, max: 90_000_00 }),
        charges,
        (paid, fields) => {
          const bill = edited(typed(paid), fields);
          assert.equal(billTotal(bill), paid + bill.tip + fields.deposit);
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });
});

describe('before Finalize', () => {
  test('a deposit needs its payer, who is paid back like those with cards', () => {
    const bill = edited(typed(9000_00), { deposit: 3000_00 });
    assert.deepEqual(blockersOn(bill), ['Say who paid the ₱3,000.00 deposit']);
    const named = change(
      bill,
      { kind: 'depositBy', seatId: 'D' },
      paidBy('A', { B: 4000_00 }),
    );
    assert.deepEqual(blockersOn(named), []);
    assert.deepEqual(paidAmounts(named), {
      A: 5000_00,
      B: 4000_00,
      D: 3000_00,
    });
    assert.deepEqual(sharesOf(named), { A: 4000_00, B: 4000_00, C: 4000_00 });
    assert.deepEqual(ids(named), ['A', 'B', 'C']);
    assert.deepEqual(
      [...'ABCD'].filter((uid) => runsBill(named, uid)),
      [...'ABD'],
    );
    assert.equal(paidAmounts(edited(named, { deposit: 2000_00 })).D, 2000_00);
    assert.deepEqual(blockersOn(change(named, paidBy('A', { B: 9000_01 }))), [
      'Payments are ₱0.01 over the total',
    ]);
  });

  test('a personal discount is given to someone, or to the table', () => {
    const bill = edited(typed(900_00), { discounts: [senior(60_00, [])] });
    assert.deepEqual(blockersOn(bill), ['Say who is a senior or PWD']);
    const given = change(bill, {
      kind: 'discountFor',
      discountId: 'senior',
      dinerId: 'C',
      on: true,
    });
    assert.deepEqual(blockersOn(given), []);
    assert.deepEqual(
      blockersOn(change(given, { kind: 'removeDiner', dinerId: 'C' })),
      blockersOn(bill),
    );
    assert.deepEqual(
      blockersOn(
        change(bill, { kind: 'discountForTable', discountId: 'senior' }),
      ),
      [],
    );
  });

  test('a bill has an amount', () =>
    assert.deepEqual(blockersOn(typed(null)), ['The bill has no amount']));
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

  test('service can be worked out on the prices without their VAT', () => {
    const lines = [{ ...sisig, total: 1385_00 }];
    assert.deepEqual(
      [false, true].map(
        (serviceBeforeVat) =>
          edited(dinner, { lines, serviceBeforeVat }).serviceCharge,
      ),
      [138_50, 123_66],
    );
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
        'Total without tip is ₱66.00 over the amount due',
      ],
    );
    assert.equal(checkAgainstPrint(dinner).matches, false);
  });

  test("two people's edits to different things both hold", () => {
    const mine = {
      ...putLine(base, { ...sisig, total: 380_00 }),
      tip: { amount: 50_00 },
    };
    const theirs = putLine(dropRow(base, 'lines', 'beer'), rice);
    assert.deepEqual(mergeEdits({ base, mine }, theirs), {
      merged: { ...mine, lines: [{ ...sisig, total: 380_00 }, rice] },
      conflicts: [],
    });
  });

  test('a save carries only the rows that changed, and they keep their places', () => {
    const mine = putLine(putLine(base, { ...beer, qty: 5 }), rice);
    const sent = trimEdits({ base, mine });
    assert.deepEqual(
      [sent.base.lines, sent.mine.lines],
      [[beer], mine.lines.slice(1)],
    );
    assert.deepEqual(mergeEdits(sent, base), { merged: mine, conflicts: [] });
  });

  test('edits to the same thing clash, unless they agree', () => {
    const mine = putLine(base, { ...sisig, total: 380_00 });
    const conflicts = (theirs) => mergeEdits({ base, mine }, theirs).conflicts;
    assert.deepEqual(conflicts(putLine(base, { ...sisig, total: 350_00 })), [
      'Sisig is now 1 × ₱350.00',
    ]);
    assert.deepEqual(conflicts(dropRow(base, 'lines', 'sisig')), [
      'Sisig was deleted',
    ]);
    const alike = putLine(base, {
      total: 380_00,
      qty: 1,
      label: 'Sisig',
      id: 'sisig',
    });
    assert.deepEqual(conflicts(alike), []);
    assert.ok(isEqual(alike, mine) && !isEqual(base, mine));
  });

  test('a bill holds at most 4000 claims made for others', () => {
    const assignments = Array.from({ length: 4000 }, (_, index) => ({
      lineId: 'beer',
      dinerId: `d${index}`,
    }));
    assert.throws(
      () =>
        change(
          { ...dinner, assignments },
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
    fees: [],
    tax: null,
    taxIncluded: true,
    discounts: [],
    total: null,
    confident: true,
    ...fields,
  });

  test('a voucher line is a deduction, with the subtotal printed before or after it', () => {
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

  test('a subtotal that was read as zero gives way to the lines', () => {
    const items = [item('Sisig', 300_00)];
    assert.equal(
      billTotal(withReading(blank, reading({ items, subtotal: 0 }))),
      300_00,
    );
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
