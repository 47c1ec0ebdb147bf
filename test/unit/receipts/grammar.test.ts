import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { parseReceipt } from '@/lib/receipts/grammar/parseReceipt';
import { problemWith } from '@/lib/receipts/reading';
import { rowsOf } from '../../receipts/rowsOf';

const read = (text) => parseReceipt(rowsOf(text)).reading;
const amountsOf = ({ items }) => items.map(({ total }) => total);
const doubted = ({ items }) =>
  items.filter((item) => item.doubtful).map(({ label }) => label);

describe('arithmetic', () => {
  test('chooses the less likely digit when the totals need it', () => {
    const reading = read(`
      1 Sisig          3{6|8}0.00
      1 Sinigang       520.00
      Subtotal         900.00
      Total            900.00`);
    assert.deepEqual(amountsOf(reading), [380_00, 520_00]);
    assert.ok(reading.confident);
  });

  test('outvotes a line and a total that are misread alike', () => {
    const reading = read(`
      Burger           17{6|5}.00
      Churros          120.00
      Total            29{6|5}.00
      Cash             500.00
      Change           205.00
      VATable Sales    263.39
      VAT               31.61`);
    assert.deepEqual(
      [...amountsOf(reading), reading.total],
      [175_00, 120_00, 295_00],
    );
  });

  test('takes count times unit price over a misread line total', () => {
    const reading = read(`
      3 Rice   60.00   130.00
      Total            180.00`);
    assert.deepEqual(amountsOf(reading), [180_00]);
  });

  test('shows a missed line as a gap, and invents nothing', () => {
    const reading = read(`
      1 Sisig          380.00
      1 Sinigang       520.00
      Subtotal       1,080.00
      Total          1,080.00`);
    assert.deepEqual(amountsOf(reading), [380_00, 520_00]);
    assert.deepEqual(
      [reading.subtotal, reading.total, reading.confident],
      [1080_00, 1080_00, false],
    );
  });

  test('keeps the last total when the charge above it cannot be read', () => {
    const reading = read(`
      1 Sisig          380.00
      Total            380.00
      Service Charge
      Amount Due       413.93`);
    assert.deepEqual(
      [reading.serviceCharge, reading.total, reading.confident],
      [null, 413_93, false],
    );
  });
});

describe('doubt', () => {
  test('falls on both lines when either could close the gap', () => {
    const reading = read(`
      1 Sisig          3{6|8}0.00
      1 Laing          2{6|8}0.00
      1 Rice            50.00
      Total            690.00`);
    assert.deepEqual(doubted(reading), ['Sisig', 'Laing']);
    assert.equal(reading.confident, false);
  });

  test('falls on a blurred or missing label though the sums hold', () => {
    const reading = read(
      [
        '~1 Slslq      380.00',
        '1 Rice        50.00',
        '              90.00',
        'Total        520.00',
      ].join('\n'),
    );
    assert.deepEqual(doubted(reading), ['Slslq', 'Unreadable item']);
    assert.equal(reading.confident, false);
  });

  test('stays with lines that have no total, as on a menu', () => {
    const reading = read(`
      Coke              60.00
      Coke              60.00`);
    assert.deepEqual(
      [amountsOf(reading), reading.total, reading.confident],
      [[60_00, 60_00], null, false],
    );
  });

  test('a gratuity written in under the total is left out, but not for sure', () => {
    const reading = read(`
      Cobb Salad         8.00
      Total              8.00
      Gratuity           2.00
      Total             10.00`);
    assert.deepEqual(
      [reading.serviceCharge, reading.total, reading.confident],
      [null, 8_00, false],
    );
  });

  test('falls on a count that is missing, cannot divide its amount, or may be a name', () => {
    const counted = read(`
      1 Sisig          380.00
        Rice           100.00
      7 Laing          200.00
      Total            680.00`);
    assert.deepEqual(doubted(counted), ['Rice', 'Laing']);
    const uncounted = read(`
      4 Cheese Pizza   480.00
      Iced Tea          90.00
      Total            570.00`);
    assert.deepEqual(
      [doubted(uncounted), uncounted.items[0].qty],
      [['4 Cheese Pizza'], 1],
    );
  });

  test('a round sum taken off under unknown words may be a deposit', () => {
    const reading = read(`
      1 Lechon       5,000.00
      Subtotal       5,000.00
      Rsvn Jan 3    -2,000.00
      Total          3,000.00`);
    assert.deepEqual([reading.total, reading.confident], [3000_00, false]);
  });

  test('stays when a name is lost under a note, or the photo stops before the last total', () => {
    const nameless = read(`
      Sisig            380.00
        No onions
                       140.00
      Rice              50.00
      Total            570.00`);
    assert.deepEqual(doubted(nameless), ['Unreadable item']);
    const cutOff = read(`
      Sisig            380.00
      Total            380.00
      Service Charge    38.00`);
    assert.equal(cutOff.confident, false);
  });

  test('stays when a charge leads to a total that cannot be read', () => {
    const reading = read(`
      1 Sisig          560.00
      Total            560.00
      Service Charge    50.00
      Xmqzkt           670.00`);
    assert.equal(reading.confident, false);
  });

  test('a card slip gives its total and no lines', () => {
    const reading = read(`
      VISA ************4242
      Subtotal         900.00
      Total            900.00`);
    assert.deepEqual([reading.items, reading.total], [[], 900_00]);
    assert.match(problemWith(reading), /a total .* but no items/);
    assert.match(problemWith(read('Happy birthday, Lola!')), /no receipt/);
  });
});

test('any text gives a reading in whole centavos', () => {
  const word = fc.oneof(
    fc.constantFrom(
      'TOTAL',
      'Subtotal',
      'VAT',
      'SC',
      'Void',
      'Cash',
      'Change',
      'Less',
      'Rice',
      'Deposit',
      'Senior',
      'PC',
      '@',
      'x',
      '-',
      '(',
      '10%',
      '0.00',
      '  ',
    ),
    fc.nat(99_999).map((amount) => (amount / 100).toFixed(2)),
    fc.nat().map(String),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const text = fc
    .array(fc.array(word, { maxLength: 5 }), { maxLength: 25, size: 'max' })
    .map((rows) => rows.map((row) => row.join(' ')).join('\n'));
  fc.assert(
    fc.property(text, (printed) => {
      const { items, discounts, subtotal, serviceCharge, tax, total } =
        read(printed);
      const sizes = [
        subtotal,
        serviceCharge,
        tax,
        total,
        ...discounts.map(({ amount }) => amount),
      ];
      assert.ok(
        sizes.every(
          (size) => size === null || (Number.isSafeInteger(size) && size >= 0),
        ),
      );
      assert.ok(
        items.every(
          (item) =>
            item.label &&
            Number.isSafeInteger(item.total) &&
            Number.isInteger(item.qty) &&
            item.qty >= 1,
        ),
      );
    }),
    {
      seed: 5,
      numRuns: 200,
      examples: [
        ['1,1'.repeat(5000)],
        [' '.repeat(5000) + '1'],
        ['Total 1.00\n'.repeat(400)],
      ],
    },
  );
});
