import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAgainstPrint } from '@/lib/bills/preview';
import { checkReceiptLimits } from '@/lib/bills/receipt';
import { toAskAgain, withReading } from '@/lib/bills/scanned';
import { addMembers } from '@/lib/bills/start';
import { parseReceipt } from '@/lib/receipts/grammar/parseReceipt';
import { summarize } from '@/lib/receipts/reading';
import { toManila } from '@/lib/time';
import { spread } from '../../receipts/print';
import { rowsOf } from '../../receipts/rowsOf';
import { blank, blockersOn, change, claimed, sharesOf } from '../bills/dinner';

const table = change(blank, ...addMembers(['A', 'B']));

/** Each row is text, or a label and its amount in pesos. */
const read = (...rows) =>
  parseReceipt(
    rowsOf(
      rows
        .map((row) =>
          typeof row === 'string' ? row : spread(row[0], row[1].toFixed(2), 40),
        )
        .join('\n'),
    ),
  ).reading;
const scan = (bill, ...rows) => withReading(change(bill), read(...rows));
const give = (bill, at, dinerId) =>
  change(bill, {
    kind: 'discountFor',
    discountId: bill.discounts[at].id,
    dinerId,
    on: true,
  });

test('a rescan leaves each discount with its own holder', () => {
  const receipt = [
    ['1 Bulalo', 500],
    ['1 Kansi', 500],
    ['Subtotal', 1000],
    ['Senior Discount', -100],
    ['PWD Discount', -20],
    ['Total', 880],
  ];
  const first = give(give(scan(table, ...receipt), 0, 'A'), 1, 'B');
  const claims = ['A', 'B'].map((id, at) =>
    claimed(id, { [first.lines[at].id]: 'share' }),
  );
  assert.deepEqual(sharesOf(scan(first, ...receipt), ...claims), {
    A: 400_00,
    B: 480_00,
  });
});

test('a rescan keeps the lines that it finds again, and asks about the others', () => {
  const order = [
    ['1 Pork Sisig', 300],
    ['6 Beer', 540],
    ['1 Rice', 50],
    ['1 Rice', 50],
  ];
  const first = scan(table, ...order, ['Total', 940]);
  const [sisig, beer, ...rice] = first.lines.map(({ id }) => id);
  const claims = [
    claimed('A', { [sisig]: 'share' }),
    claimed('B', { [beer]: 2 }),
  ];
  const after = (...rows) => {
    const next = scan(first, ...rows);
    const kept = next.lines
      .map(({ id }) => id)
      .filter((id) => first.lines.some((line) => line.id === id));
    return [kept, toAskAgain(first, next, claims)];
  };

  assert.deepEqual(
    after(['1 Pork Sislg', 300], ...order.slice(1), ['Total', 940]),
    [[sisig, beer, ...rice], []],
  );
  assert.deepEqual(after(order[0], ...order.slice(2), ['Total', 400]), [
    [sisig, ...rice],
    ['B'],
  ]);
  assert.deepEqual(
    after(['1 Tuna Sisig', 300], ['8 Beer', 720], order[2], ['Total', 1070]),
    [[rice[0]], ['A', 'B']],
  );
});

test('twelve dishes, each with its own relief and 20%, leave one discount to assign', () => {
  const dishes = Array.from({ length: 12 }, (_, at) => [
    [`1 Dish ${'ABCDEFGHIJKL'[at]}`, 112 * (at + 1)],
    ['   VAT Exempt', -12 * (at + 1)],
    ['   Senior Citizen 20%', -20 * (at + 1)],
  ]);
  const bill = scan(table, ...dishes.flat(), ['TOTAL', 80 * 78]);
  assert.deepEqual(
    [
      bill.lines.length,
      bill.unchecked,
      bill.discounts.map(({ amount, personal }) => [amount, personal]),
    ],
    [12, false, [[32_00 * 78, true]]],
  );
});

test('more vouchers than a bill can hold still add up', () => {
  const vouchers = Array.from({ length: 25 }, (_, at) => [
    `Voucher ${at}`,
    -10,
  ]);
  const bill = scan(
    table,
    ['1 Lechon', 5000],
    ['Subtotal', 5000],
    ...vouchers,
    ['Total', 4750],
  );
  checkReceiptLimits(bill);
  assert.ok(checkAgainstPrint(bill).matches);
});

test('fees keep their names, and a deposit asks who paid it', () => {
  const bill = scan(
    table,
    ['1 Lechon', 5000.2],
    ['Subtotal', 5000.2],
    ['Corkage', 500],
    ['Rounding', -0.2],
    ['Less Deposit', 3000],
    ['Amount Due', 2500],
  );
  assert.deepEqual(
    [
      bill.fees.map(({ label, amount }) => [label, amount]),
      bill.rounding,
      bill.discounts,
    ],
    [[['Corkage', 500_00]], -20, []],
  );
  assert.ok(checkAgainstPrint(bill).matches);
  assert.match(
    blockersOn(bill, claimed('A', { [bill.lines[0].id]: 'share' })).join(),
    /who paid the .*deposit/,
  );
});

test('the shop gives the title, and a believable date the day', () => {
  const from = (date) => [
    "   ALING NENA'S GRILL",
    '12 Kalayaan Ave',
    date,
    '',
    ['1 Sisig', 300],
    ['Total', 300],
  ];
  assert.equal(summarize('id', read(...from(''))).shop, "Aling Nena's Grill");
  const dayOf = (date) =>
    toManila(scan(table, ...from(date)).date).slice(0, 10);
  for (const printed of [
    '01/08/2027 19:30',
    'Jan 8, 2027',
    '08-Jan-27',
    '2027-01-08',
    "Jan08'27 07:30PM",
  ])
    assert.equal(dayOf(printed), '2027-01-08', printed);
  for (const printed of [
    '01/08/2019',
    '12/30/2027',
    '02/30/2027',
    'Date Issued: 01/08/2027',
  ])
    assert.equal(dayOf(printed), '2027-02-01', printed);
});
