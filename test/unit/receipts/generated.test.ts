import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asRecord } from '@/dev/try/kinds/receipt';
import { parseReceipt } from '@/lib/receipts/grammar/parseReceipt';
import { parseHalves } from '@/lib/receipts/halves';
import { groupRows } from '@/lib/receipts/layout/rows';
import { DISHES, MISLEADING_DISHES } from '../../receipts/dishes';
import { LINE_LAYOUTS } from '../../receipts/lineLayouts';
import { spread } from '../../receipts/print';
import { boxesOf, rowsOf } from '../../receipts/rowsOf';
import { judge, scoresOf } from '../../receipts/score';
import { SUMMARIES } from '../../receipts/summaries';
import { namesIn, tableBill } from '../../receipts/tableBill';
import { seededRandom } from '../../support/random';

const PLAIN = { wrapping: { priceOn: 'first' } };

test('every line layout with every summary, as boxes a little out of place', () => {
  const random = seededRandom(1);
  const verdicts = namesIn(LINE_LAYOUTS).flatMap((layout) =>
    namesIn(SUMMARIES).map((summary) => {
      const { rows, truth } = tableBill(random, random.between(2, 10), {
        layout,
        summary,
      });
      const boxes = boxesOf(rows, () => (random.next() - 0.5) / 2);
      return judge(asRecord(parseReceipt(groupRows(boxes))), truth);
    }),
  );
  // Some of these tills set a note and the rest of a name alike, which nothing can tell apart.
  const scores = scoresOf(verdicts);
  const report = JSON.stringify(scores);
  assert.deepEqual(
    [scores.totalRight, scores.chargesRight, scores.quantityRight],
    [1, 1, 1],
  );
  assert.ok(scores.exactRight > 0.97 && scores.rightAndConfident > 0.9, report);
  assert.ok(scores.wrongYetConfident < 0.01, report);
});

test('any dish is a dish, wherever it stands and whether or not it is counted', () => {
  const printers = [
    (name) => name,
    (name, qty) => `${qty} ${name}`,
    (name, qty) => spread(name, String(qty), 52),
  ];
  const inThrees = MISLEADING_DISHES.map((name, at) =>
    ['Sisig', 'Laing'].toSpliced(at % 3, 0, name),
  );
  const inDozens = Array.from(
    { length: Math.ceil(DISHES.length / 12) },
    (_, at) => DISHES.slice(12 * at, 12 * at + 12),
  );
  const misread = [...inThrees, ...inDozens].flatMap((names) =>
    printers.flatMap((print, counted) => {
      const items = names.map((label, at) => ({
        label,
        qty: counted ? 1 + (at % 2) : 1,
        total: 240_00 + 70_00 * at,
      }));
      const total = (
        items.reduce((all, item) => all + item.total, 0) / 100
      ).toFixed(2);
      const rows = [
        ...items.map((item) =>
          spread(
            print(item.label, item.qty),
            (item.total / 100).toFixed(2),
            64,
          ),
        ),
        ...['Subtotal', 'Total'].map((label) => spread(label, total, 64)),
      ];
      const read = asRecord(parseReceipt(rowsOf(rows.join('\n')))).items;
      return items.flatMap((item, at) =>
        JSON.stringify(item) === JSON.stringify(read[at]) ? [] : rows[at],
      );
    }),
  );
  assert.deepEqual(misread, []);
});

test('a bill of 300 lines', () => {
  const { rows, truth } = tableBill(seededRandom(0), 300, PLAIN);
  assert.ok(
    judge(asRecord(parseReceipt(rowsOf(rows.join('\n')))), truth).exact,
  );
});

test('two halves give each line once, whatever their overlap and order', () => {
  for (let seed = 0; seed < 15; seed++) {
    const { rows: text, truth } = tableBill(seededRandom(seed), 24, PLAIN);
    const rows = rowsOf(text.join('\n'));
    const overlap = [0, 1, 4, 9, Infinity][seed % 5];
    const halves =
      overlap === Infinity
        ? [rows, rows]
        : [rows.slice(0, 20), rows.slice(20 - overlap)];
    const parsed = parseHalves(...(seed % 3 ? halves : halves.reverse()));
    assert.ok(judge(asRecord(parsed), truth).exact, `seed ${seed}`);
  }
});

test('a second round of the same order is not taken for an overlap', () => {
  const round = '6 Pale Pilsen      540.00\n1 Sisig            380.00';
  const { reading } = parseHalves(
    rowsOf(round),
    rowsOf(`${round}\nTotal            1,840.00`),
  );
  assert.deepEqual(
    reading.items.map(({ total }) => total),
    [540_00, 380_00, 540_00, 380_00],
  );
});
