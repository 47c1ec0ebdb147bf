import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { readReceipt } from '@/functions/receipts/readReceipt';
import { sum } from '@/lib/money';
import {
  parseReceipt,
  type ParsedReceipt,
} from '@/lib/receipts/grammar/parseReceipt';
import type { Trial } from '..';

/** A reading in the shape of a labelled set's `truth.json`. */
export function asRecord({
  reading,
  currency,
  printedSubtotal,
}: ParsedReceipt) {
  return {
    currency,
    shop: reading.shop,
    date: reading.date,
    items: reading.items.map(({ label, qty, total }) => ({
      label,
      qty,
      total,
    })),
    subtotal: printedSubtotal,
    serviceCharge: reading.serviceCharge,
    tax: reading.tax,
    taxIncluded: reading.taxIncluded,
    discount: sum(reading.discounts.map(({ amount }) => amount)) || null,
    fees: sum(reading.fees.map(({ amount }) => amount)),
    deposit: reading.deposit ?? 0,
    rounding: reading.rounding ?? 0,
    total: reading.total,
    confident: reading.confident,
  };
}

export const trial: Trial = async function* (paths) {
  for (const path of paths) {
    const image = basename(path);
    try {
      yield { image, ...asRecord(await readReceipt([await readFile(path)])) };
    } catch (error) {
      yield {
        image,
        ...asRecord(parseReceipt([])),
        problem: (error as Error).message,
      };
    }
  }
};
