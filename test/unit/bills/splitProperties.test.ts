import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { billTotal, sumOfAmounts, sumOfLines } from '@/lib/bills/bill';
import { explainShare } from '@/lib/bills/explain';
import { runningTotal, splitBill } from '@/lib/bills/split';
import { sum } from '@/lib/money';
import { exactAmounts, roundedShares, whoPaysFor } from './byTheBook';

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
