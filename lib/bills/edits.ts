import type { BillLine, Fee } from './bill';
import type { Receipt } from './fields';
import { checkLimit } from './limits';

export type ReceiptDiscount = Receipt['discounts'][number];

type Entries = { lines: BillLine; fees: Fee; discounts: ReceiptDiscount };

/** Replaces the entry with this id, or else adds it: at `place`, or at the end. */
export function putEntry<List extends keyof Entries>(
  receipt: Receipt,
  list: List,
  entry: Entries[List],
  place = receipt[list].length,
): Receipt {
  const entries = [...receipt[list]];
  const found = entries.findIndex(({ id }) => id === entry.id);
  if (found < 0) entries.splice(place, 0, entry);
  else entries[found] = entry;
  checkLimit(list, entries.length);
  return { ...receipt, [list]: entries };
}

export const dropEntry = (
  receipt: Receipt,
  list: keyof Entries,
  id: string,
): Receipt => ({
  ...receipt,
  [list]: receipt[list].filter((entry) => entry.id !== id),
});

/** A negative line becomes a discount for the whole table. */
export function putLine(receipt: Receipt, line: BillLine): Receipt {
  const { id, label, total } = line;
  if (total >= 0) return putEntry(receipt, 'lines', line);
  return putEntry(dropEntry(receipt, 'lines', id), 'discounts', {
    id: `less-${id}`,
    label,
    figure: { amount: -total },
    personal: false,
    for: [],
  });
}
