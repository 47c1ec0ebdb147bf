import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { turnBox } from '@/lib/receipts/layout/boxes';
import { groupRows } from '@/lib/receipts/layout/rows';
import { readingSide } from '@/lib/receipts/reading';
import { boxesOf, boxOf, ROW_HEIGHT } from '../../receipts/rowsOf';

const RECEIPT = [
  'Table 4 02/13/2027 19:30 Guests: 6',
  '1  Crispy Pata               780.00',
  '     No sauce',
  '4  Garlic Rice               240.00',
  '1  Sinigang                  520.00',
  '2  Mango Shake               300.00',
  'Subtotal                   1,840.00',
  'Service Charge               164.29',
  'Total Due                  2,004.29',
];
const BOXES = boxesOf(RECEIPT).reverse();

const wordsOf = (rows) => rows.map((row) => row.trim().replace(/ +/g, ' '));
const assertRows = (boxes) =>
  assert.deepEqual(
    wordsOf(groupRows(boxes).map(({ text }) => text)),
    wordsOf(RECEIPT),
  );

test('rows keep their indents and columns', () => {
  assert.deepEqual(
    groupRows(BOXES).map(({ text }) => text),
    RECEIPT,
  );
});

test('the page may be turned any way', () => {
  for (const angle of [0.1, -0.5, Math.PI / 2, Math.PI, 4])
    assertRows(BOXES.map((box) => turnBox(box, angle)));
});

test('prices follow paper that curls by more than a row', () => {
  const bend = (1.3 * ROW_HEIGHT) / 320 ** 2;
  assertRows(
    BOXES.map((box) => ({
      ...box,
      y: box.y - bend * box.x ** 2,
      angle: Math.atan(-2 * bend * box.x),
    })),
  );
});

test('a fold may put every price nearer to the wrong label', () => {
  for (const drift of [-0.65, 0.65])
    assertRows(
      BOXES.map((box) =>
        box.x > 280 ? { ...box, y: box.y + drift * ROW_HEIGHT } : box,
      ),
    );
});

test('print beside the receipt, or across it, is left out', () => {
  const card = [
    boxOf('HAPPY HOUR', 42, 1),
    boxOf('Beer 99.00', 42, 3),
    boxOf('Wings 249.00', 42, 4),
  ];
  const coaster = [boxOf('San Miguel', -20, 5), boxOf('1890', -17, 6)];
  assertRows([
    ...BOXES,
    ...card,
    ...coaster,
    { ...boxOf('PAID 12.30', 16, 4), angle: 0.8 },
  ]);
});

test('a table of tips on either side is not taken for the prices', () => {
  for (const left of [-22, 40]) {
    const tips = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((row) => [
      boxOf((row * 1.5 + 3).toFixed(2), left, row * 1.2),
      boxOf((row * 2 + 4).toFixed(2), left + 9, row * 1.2),
    ]);
    assertRows([...BOXES, ...tips]);
  }
});

test('any boxes can be grouped', () => {
  const box = fc
    .tuple(
      fc.constantFrom('', 'Rice', '12.00', '1', 'Total'),
      fc.nat(40),
      fc.nat(80),
      fc.integer({ min: -30, max: 30 }),
    )
    .map(([text, column, row, tenths]) => ({
      ...boxOf(text, column, row / 4),
      angle: tenths / 10,
    }));
  fc.assert(
    fc.property(
      fc.array(box, { maxLength: 30 }),
      (boxes) => groupRows(boxes).length <= boxes.length,
    ),
    { seed: 5 },
  );
});

test('a long screenshot keeps more length than a photo', () => {
  assert.equal(readingSide({ width: 3024, height: 4032 }), 2309);
  assert.equal(readingSide({ width: 1080, height: 6000 }), 4714);
  assert.equal(readingSide({ width: 0, height: 0 }), 2000);
});
