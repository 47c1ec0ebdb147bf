import type { Bill } from '@/lib/bills/bill';
import { billDoc } from '@/lib/bills/refs';
import type { ReceiptReading } from '@/lib/receipts/reading';
import type { WithId } from '@/lib/refs';
import type { Tx } from '../core/store';

/** Replaces a draft's lines and charges with those of a scanned receipt. */
export function applyReading(
  tx: Tx,
  bill: WithId<Bill>,
  reading: ReceiptReading,
  photoIds: string[],
): void {
  const revision = bill.revision + 1;
  tx.update(billDoc(bill.id), {
    lines: reading.items.map((item, index) => ({
      ...item,
      id: `scan${revision}-${index}`,
    })),
    subtotal: reading.subtotal ?? 0,
    serviceCharge: reading.serviceCharge ?? 0,
    tax: reading.tax ?? 0,
    taxIncluded: reading.taxIncluded,
    amountDue: reading.total,
    photoIds,
    revision,
  });
}
