import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sum } from '@/lib/money';
import { parseReceipt } from '@/lib/receipts/grammar/parseReceipt';
import { rowsOf } from './rowsOf';

const money = (amount) => (amount / 100).toFixed(2);

function summaryOf({
  items,
  serviceCharge,
  tax,
  taxIncluded,
  discounts,
  total,
}) {
  const off = (personal) =>
    sum(
      discounts
        .filter((each) => each.personal === personal)
        .map(({ amount }) => amount),
    );
  const charges = {
    service: serviceCharge,
    [taxIncluded ? 'vat' : 'tax']: tax,
    personal: off(true),
    discount: off(false),
    total,
  };
  return [
    items
      .map((item) => `${item.qty} ${item.label} ${money(item.total)}`)
      .join(' | '),
    Object.entries(charges)
      .filter(([, amount]) => amount)
      .map(([name, amount]) => `${name} ${money(amount)}`)
      .join(', '),
  ];
}

const CASE = /^### (.*)\n([^]*?)\n> (.*)\n= (.*)$/gm;

for (const [, name, printed, ...expected] of readFileSync(
  'test/cases/receipts.txt',
  'utf8',
).matchAll(CASE)) {
  test(name, () => {
    const { reading } = parseReceipt(rowsOf(printed));
    assert.deepEqual(summaryOf(reading), expected);
    assert.ok(
      [null, sum(reading.items.map((item) => item.total))].includes(
        reading.subtotal,
      ),
      'no false gap',
    );
    assert.ok(reading.confident, 'confident');
  });
}
