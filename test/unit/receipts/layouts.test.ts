import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sum } from '@/lib/money';
import { parseReceipt } from '@/lib/receipts/grammar/parseReceipt';
import { rowsOf } from '../../receipts/rowsOf';

const money = (amount) => (amount / 100).toFixed(2);

function summaryOf({
  items,
  serviceCharge,
  tax,
  taxIncluded,
  fees,
  discounts,
  rounding,
  deposit,
  total,
}) {
  const off = (personal) =>
    discounts
      .filter((each) => each.personal === personal)
      .map(({ amount }) => amount);
  const charges = {
    service: serviceCharge,
    ...Object.fromEntries(
      fees.map(({ label, amount }) => [`"${label}"`, amount]),
    ),
    [taxIncluded ? 'vat' : 'tax']: tax,
    personal: off(true),
    discount: off(false),
    rounding,
    deposit,
    total,
  };
  return [
    items
      .map((item) => `${item.qty} ${item.label} ${money(item.total)}`)
      .join(' | '),
    Object.entries(charges)
      .map(([name, amounts]) => [name, [amounts].flat().filter(Boolean)])
      .filter(([, amounts]) => amounts.length > 0)
      .map(([name, amounts]) => `${name} ${amounts.map(money).join(' + ')}`)
      .join(', '),
  ];
}

const CASE = /^### (.*)\n([^]*?)\n> (.*)\n= (.*)(\n\? .*)?$/gm;

for (const [, name, printed, lines, charges, doubt] of readFileSync(
  'test/cases/receipts.txt',
  'utf8',
).matchAll(CASE)) {
  test(name, () => {
    const { reading } = parseReceipt(rowsOf(printed));
    assert.deepEqual(summaryOf(reading), [lines, charges]);
    assert.ok(
      [null, sum(reading.items.map((item) => item.total))].includes(
        reading.subtotal,
      ),
      'no false gap',
    );
    assert.equal(reading.confident, !doubt, 'confident');
  });
}
