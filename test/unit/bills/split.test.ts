import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { trial } from '@/dev/try/kinds/split';
import cases from '../../cases/bills.json';

test('`try split` gives every worked example', () => {
  const printed = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'dev/try/index.ts', 'split', 'test/cases/bills.json'],
    { encoding: 'utf8' },
  );
  assert.deepEqual(
    printed
      .trim()
      .split('\n')
      .map((line, index) => [cases[index].name, JSON.parse(line)]),
    cases.map(({ name, expect }) => [name, expect]),
  );
});

const [A, B, C] = ['A', 'B', 'C'].map((id) => ({ id }));
const dish = (total, claims, qty = 1) => ({
  label: 'Dish',
  qty,
  total,
  claims,
});
const each = (totals) =>
  Object.entries(totals).map(([id, total]) => dish(total, { [id]: 'share' }));

const EDGES = {
  'spare centavos follow join order': [
    {
      mode: 'equal',
      diners: [...'ABCDEFG'].map((id) => ({ id })),
      subtotal: 2500_00,
    },
    {
      A: 357_15,
      B: 357_15,
      C: 357_14,
      D: 357_14,
      E: 357_14,
      F: 357_14,
      G: 357_14,
    },
  ],
  'a negative line is a discount, whichever subtotal is printed': [
    {
      diners: [A, B],
      items: [dish(1200_00, { A: 'share', B: 'share' }), dish(-500_00, {})],
      subtotal: 700_00,
      serviceCharge: 120_00,
    },
    { A: 410_00, B: 410_00 },
  ],
  'a discount for someone who ate nothing comes off everyone': [
    {
      diners: [A, B, C],
      items: each({ B: 300_00, C: 100_00 }),
      discounts: [{ amount: 40_00, for: ['A'] }],
    },
    { A: 0, B: 270_00, C: 90_00 },
  ],
  'overlapping personal discounts pool their excess': [
    {
      diners: [A, B, C],
      items: each({ A: 100_00, B: 300_00, C: 600_00 }),
      discounts: [
        { amount: 125_00, for: ['A'] },
        { amount: 200_00, for: ['A', 'B', 'B'] },
      ],
    },
    { A: 0, B: 135_00, C: 540_00 },
  ],
  'a senior discounted to zero still chips in for a treat': [
    {
      diners: [A, B, { id: 'C', treated: true }],
      items: each({ A: 100_00, B: 100_00, C: 100_00 }),
      discounts: [{ amount: 100_00, for: ['A'] }],
    },
    { A: 50_00, B: 150_00, C: 0 },
  ],
  'a diner who pays only their own part is left out of a treat': [
    {
      diners: [A, { id: 'B', ownOnly: true }, { id: 'C', treated: true }],
      items: each({ A: 100_00, B: 200_00, C: 300_00 }),
    },
    { A: 400_00, B: 200_00, C: 0 },
  ],
  'with nobody else to pay for a treat, those who would pay only their own part do':
    [
      {
        diners: [
          { id: 'B', ownOnly: true },
          { id: 'C', treated: true },
        ],
        items: each({ B: 200_00, C: 300_00 }),
      },
      { B: 500_00, C: 0 },
    ],
  'a covered diner who is treated costs their host nothing extra': [
    {
      mode: 'equal',
      diners: [A, B, { id: 'G', treated: true, coveredBy: 'B' }],
      subtotal: 300_00,
    },
    { A: 150_00, B: 150_00 },
  ],
  'a treated host still pays for their guest': [
    {
      mode: 'equal',
      diners: [A, { id: 'B', treated: true }, { id: 'G', coveredBy: 'B' }],
      subtotal: 300_00,
    },
    { A: 150_00, B: 150_00 },
  ],
  'covering follows a chain': [
    {
      mode: 'equal',
      diners: [
        { id: 'A', coveredBy: 'B' },
        { id: 'B', coveredBy: 'C' },
        C,
        { id: 'D' },
      ],
      subtotal: 100_03,
    },
    { C: 75_03, D: 25_00 },
  ],
  'one centavo among three': [
    { mode: 'equal', diners: [A, B, C], subtotal: 1 },
    { A: 1, B: 0, C: 0 },
  ],
  'an equal bill of nothing': [
    { mode: 'equal', diners: [A, B], subtotal: 0 },
    { A: 0, B: 0 },
  ],
  'whoever claims is a diner': [
    { diners: [A], items: each({ A: 1_00, B: 2_00 }) },
    { A: 1_00, B: 2_00 },
  ],
  'a circle is refused': [
    {
      mode: 'equal',
      diners: [{ id: 'A', coveredBy: 'B' }, { id: 'B', coveredBy: 'A' }, C],
      subtotal: 3_00,
    },
    ['cover-circle'],
  ],
  'counts may not leave a sharer nothing': [
    { diners: [A, B], items: [dish(2_00, { A: 2, B: 'share' }, 2)] },
    ['overclaimed'],
  ],
  'a count of zero is no claim': [
    { diners: [A], items: [dish(2_00, { A: 0 })] },
    ['unclaimed'],
  ],
  'only treated diners ate': [
    { diners: [{ id: 'A', treated: true }, B], items: each({ A: 1_00 }) },
    ['nobody-pays'],
  ],
  'no diners': [{ mode: 'equal', diners: [], subtotal: 1_00 }, ['nobody-pays']],
  'problems come in one order, and hide nobody-pays': [
    {
      diners: [{ id: 'A', treated: true }],
      items: [dish(1_00, { A: 2 }), dish(1_00, {})],
      subtotal: 9_00,
      discounts: [{ amount: 10_00 }],
    },
    ['unclaimed', 'overclaimed', 'subtotal-gap', 'negative-total'],
  ],
  'a total past the limit': [
    { mode: 'equal', diners: [A], subtotal: 10_000_000_00, tip: 1 },
    ['A bill can total at most ₱10,000,000.00.'],
  ],
};

for (const [name, [bill, expected]] of Object.entries(EDGES))
  test(name, (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'split-'));
    t.after(() => rmSync(folder, { recursive: true }));
    const file = join(folder, 'bills.json');
    writeFileSync(file, JSON.stringify([{ mode: 'itemized', ...bill }]));
    assert.deepEqual(trial([file]), [
      Array.isArray(expected) ? { problems: expected } : { shares: expected },
    ]);
  });
