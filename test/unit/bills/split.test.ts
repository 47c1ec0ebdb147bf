import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { trial } from '@/dev/try/kinds/split';
import { billTotal, sumOfAmounts, sumOfLines } from '@/lib/bills/bill';
import { explainShare } from '@/lib/bills/explain';
import { runningTotal, splitBill } from '@/lib/bills/split';
import { sum } from '@/lib/money';
import cases from '../../cases/bills.json';
import { exactAmounts, roundedShares, whoPaysFor } from './byTheBook';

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
  'R01: spare centavos follow join order': [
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
  'R05: a negative line is a discount, whichever subtotal is printed': [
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

/** Turns any wishes into claims that leave the line neither unclaimed nor overclaimed. */
function soundClaims(qty, wishes, ids) {
  const claims = new Map();
  let left = qty - 1;
  wishes.forEach((wish, index) => {
    const claim = wish === 'share' ? wish : Math.min(wish, left);
    if (claim) claims.set(ids[index], claim);
    if (claim !== 'share') left -= claim;
  });
  if ([...claims.values()].includes('share')) return claims;
  const [id = ids.at(-1), count = 0] = [...claims][0] ?? [];
  return claims.set(id, count + left + 1);
}

function tablesOf({ diners, lines, mostUnits, mostPerLine }) {
  const ids = Array.from({ length: diners }, (_, index) => `D${index}`);
  const perDiner = (value) =>
    fc.array(value, { minLength: diners, maxLength: diners });
  const sometimes = (value) => fc.oneof(fc.constant(0), value);
  const charge = sometimes(fc.nat(mostPerLine));
  return fc
    .record({
      mode: fc.constantFrom('itemized', 'itemized', 'equal'),
      seats: perDiner(
        fc.record({
          portion: fc.constantFrom(1, 1, 0.5),
          treat: fc.nat(5),
          cover: fc.nat(diners * 4),
        }),
      ),
      lines: fc.array(
        fc.record({
          qty: fc.integer({ min: 1, max: mostUnits }),
          total: fc.nat(mostPerLine),
          wishes: perDiner(fc.constantFrom(0, 0, 'share', 'share', 1, 3)),
        }),
        lines,
      ),
      gap: sometimes(fc.integer({ min: -100, max: 100 })),
      serviceCharge: charge,
      fees: fc.array(
        fc.record({ label: fc.constant('Corkage'), amount: charge }),
        { maxLength: 2 },
      ),
      rounding: sometimes(fc.integer({ min: -99, max: 99 })),
      tax: charge,
      taxIncluded: fc.boolean(),
      tip: charge,
      discounts: fc.array(
        fc.record({ amount: fc.nat(mostPerLine >> 1), for: fc.subarray(ids) }),
        { maxLength: 4 },
      ),
    })
    .map(({ seats, lines, gap, ...charges }) => ({
      ...charges,
      subtotal: Math.max(sumOfLines(lines) + gap, 0),
      diners: seats.map(({ portion, treat, cover }, index) => ({
        portion,
        id: ids[index],
        name: ids[index],
        treated: treat === 3,
        ownOnly: treat === 2,
        coveredBy: cover < index ? ids[cover] : null,
      })),
      items: lines.map(({ wishes, ...line }, index) => {
        const claims = soundClaims(line.qty, wishes, ids);
        return {
          ...line,
          id: `line-${index}`,
          label: `Dish ${index}`,
          claims,
          counts: new Map([...claims].filter(([, claim]) => claim !== 'share')),
          sharers: new Map(
            ids
              .map((id, seat) => [id, 2 * seats[seat].portion])
              .filter(([id]) => claims.get(id) === 'share'),
          ),
        };
      }),
    }))
    .filter((table) => exactAmounts(table) !== null);
}

const tables = fc.integer({ min: 1, max: 9 }).chain((diners) =>
  tablesOf({
    diners,
    lines: { minLength: 1, maxLength: 10 },
    mostUnits: 7,
    mostPerLine: 5000_00,
  }),
);

const holds = (name, check) =>
  test(name, () =>
    fc.assert(
      fc.property(
        tables,
        (table) => void check(table, splitBill(table).shares),
      ),
      { seed: 6, numRuns: 400 },
    ),
  );

holds('shares sum to the total, and none is negative', (table, shares) => {
  assert.equal(sum(Object.values(shares)), billTotal(table));
  assert.ok(
    Object.values(shares).every(
      (share) => Number.isInteger(share) && share >= 0,
    ),
  );
});

holds(
  'a share is within a centavo per diner covered of its exact value',
  (table, shares) => {
    const exact = exactAmounts(table);
    for (const [id, share] of Object.entries(shares)) {
      const paidFor = table.diners.filter(
        (diner) => whoPaysFor(table, diner.id) === id,
      );
      const value = sum(
        paidFor.map(
          (diner) =>
            Number((exact[diner.id].n * 10n ** 6n) / exact[diner.id].d) / 1e6,
        ),
      );
      assert.ok(
        Math.abs(share - value) <= paidFor.length,
        `${id}: ${share} for ${value}`,
      );
    }
  },
);

holds(
  'shares are those of the six steps, worked in fractions',
  (table, shares) => assert.deepEqual(shares, roundedShares(table)),
);

holds(
  'the order of lines, claims and discounts changes nothing',
  (table, shares) => {
    const shuffled = (list) =>
      fc.sample(fc.shuffledSubarray(list, { minLength: list.length }), {
        seed: table.subtotal,
        numRuns: 1,
      })[0];
    const items = shuffled(table.items).map((line) => ({
      ...line,
      counts: new Map(shuffled([...line.counts])),
      sharers: new Map(shuffled([...line.sharers])),
    }));
    assert.deepEqual(
      splitBill({ ...table, items, discounts: shuffled(table.discounts) }),
      { shares },
    );
  },
);

holds(
  'the running total and the explanation both come to the share',
  (table, shares) => {
    for (const [id, share] of Object.entries(shares)) {
      const rows = explainShare(table, id);
      assert.equal(runningTotal(table, id), share);
      assert.equal(sumOfAmounts(rows), share);
      const rounding =
        rows.find(({ label }) => label === 'Rounding')?.amount ?? 0;
      assert.ok(
        Math.abs(rounding) <= 3 + rows.length / 2,
        JSON.stringify(rows),
      );
    }
  },
);

test('the largest allowed bill is exact', () => {
  const size = {
    diners: 200,
    lines: { minLength: 300, maxLength: 300 },
    mostUnits: 400,
    mostPerLine: 33_000_00,
  };
  const [sample] = fc.sample(fc.noBias(tablesOf(size)), {
    seed: 6,
    numRuns: 1,
  });
  const table = {
    ...sample,
    mode: 'itemized',
    tip: sample.tip + 10_000_000_00 - billTotal(sample),
  };
  const { shares } = splitBill(table);
  assert.equal(sum(Object.values(shares)), 10_000_000_00);
  assert.deepEqual(shares, roundedShares(table));
});
