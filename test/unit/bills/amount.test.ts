import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { trial } from '@/dev/try/kinds/amount';
import { parseAmount, parseRate } from '@/lib/bills/amount';
import { chargeForm, discountForm, lineForm } from '@/lib/bills/forms';
import { formatPesos } from '@/lib/money';

test('amounts read as people type them', () => {
  const typed = {
    '1234.5': 1234_50,
    '₱12,480.50': 12480_50,
    'P 1,200': 1200_00,
    PHP1200: 1200_00,
    '1 200': 1200_00,
    '99,75': 99_75,
    '99,7': 99_70,
    'Php. 1,200.00': 1200_00,
    'php.1200': 1200_00,
    '350 pesos': 350_00,
    '1, 200': 1200_00,
    '1 200,50': 1200_50,
    '1.234,50': 1234_50,
    '1,234,567.89': 1234567_89,
    '\u200E₱\u00A01\u202F200.00\n': 1200_00,
    '\uFEFF１２０．５０': 120_50,
    '450+320': 770_00,
    '3x95': 285_00,
    '₱1,200 + 2 × P99.50 + 3*10': 1429_00,
    '0.35X1290': 451_50,
    '.5': 50,
    '12.': 12_00,
    '0': 0,
    '0.29': 29,
    '1.15': 1_15,
    '10,000,000': 10_000_000_00,
  };
  for (const [text, centavos] of Object.entries(typed))
    assert.deepEqual(trial([text]), [{ centavos }], text);
});

test('what is ambiguous, or no amount, gets a message that names the cause', () => {
  const refused = [
    [/Enter an amount/, ['', '  ']],
    [/thousands or centavos/, ['1.200', '₱12.345', '5+1.200']],
    [/fraction of a centavo/, ['0.33x0.5']],
    [/two digits/, ['1234.567', '1,200.505', '0.125']],
    [
      /not clear/,
      [
        '1,2345',
        '1234,567',
        '12,34,567',
        '0,500',
        '1.2.3',
        '12 50',
        '1,200,50',
        '1,20.50',
      ],
    ],
    [
      /not an amount/,
      [
        'abc',
        '₱',
        '.',
        '1e3',
        '1k',
        '$12',
        '12²',
        '½',
        '10%',
        '0x10',
        'NaN',
        '1+',
        'x3',
        '3xx4',
        '12-15',
        '1O0',
        'P.50',
        '--5',
      ],
    ],
    [/minus/, ['-500', '−₱500.00', '₱-500', '-5+3']],
    [/at most ₱10,000,000/, ['10,000,000.01', '9'.repeat(400), '9999x9999']],
  ];
  for (const [cause, texts] of refused)
    for (const text of texts)
      assert.match(parseAmount(text).problem ?? '', cause, text);
});

test('whatever the app displays reads back', () =>
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (centavos) =>
      assert.deepEqual(parseAmount(formatPesos(centavos), { signed: true }), {
        centavos,
      }),
    ),
    { seed: 6, numRuns: 1000 },
  ));

test('no text makes a parser throw or hang', () => {
  const check = (text) => {
    for (const { problem, centavos, rate } of [
      parseAmount(text),
      parseRate(text),
    ])
      assert.ok(
        problem ||
          (Number.isSafeInteger(centavos ?? rate) && (centavos ?? rate) >= 0),
        text,
      );
  };
  const nearMisses = fc.string({
    unit: fc.constantFrom(...'0019,,.. -₱Pp%+x'),
  });
  fc.assert(
    fc.property(fc.oneof(nearMisses, fc.string({ unit: 'binary' })), check),
    { seed: 6, numRuns: 5000 },
  );
  for (const piece of ['1', ',000', ' 000', '.', ' ', 'p'])
    check(`1${piece.repeat(50_000)}x`);
});

test('a line takes its total or the price of one, and a weight is one unit', () => {
  const read = (qty, price, priceOf) => {
    const { data, error } = lineForm.safeParse({
      label: 'Dish',
      qty,
      price,
      priceOf,
    });
    return data ? [data.qty, data.total] : error.issues[0].message;
  };
  assert.deepEqual(read('3', '100', 'line'), [3, 100_00]);
  assert.deepEqual(read('3', '60', 'unit'), [3, 180_00]);
  assert.deepEqual(read('0,35', '1,290', 'unit'), [1, 451_50]);
  assert.deepEqual(read('1.25', '800', 'line'), [1, 800_00]);
  assert.deepEqual(read('1', '-500', 'line'), [1, -500_00]);
  for (const qty of ['', '0', 'two', '-1', '1,250', '10000'])
    assert.match(read(qty, '1', 'line'), /quantity/, qty);
  assert.match(read('2', '6,000,000', 'unit'), /at most ₱10,000,000/);
});

test('charges and discounts take an amount or a percentage', () => {
  const charge = (typed, unit) =>
    chargeForm.safeParse({
      figure: { typed, unit },
      included: true,
      beforeVat: false,
    });
  assert.deepEqual(charge('60', 'pesos').data.figure, { amount: 60_00 });
  assert.deepEqual(charge('7,5', 'percent').data.figure, { rate: 750 });
  assert.deepEqual(charge('10 %', 'pesos').data.figure, { rate: 1000 });
  assert.deepEqual(charge('', 'percent').data.figure, { amount: 0 });
  assert.match(charge('101', 'percent').error.message, /at most 100/);

  const discount = (typed, personal) =>
    discountForm.safeParse({
      label: 'Less',
      figure: { typed, unit: 'pesos' },
      personal,
      for: [],
    });
  assert.deepEqual(discount('-500', false).data.figure, { amount: 500_00 });
  assert.deepEqual(discount('15%', false).data.figure, { rate: 1500 });
  assert.match(discount('20%', true).error.message, /receipt prints/);
});
