import type { Bill } from '@/lib/bills/bill';
import { nextRevision } from '@/lib/bills/changes';
import { withReading } from '@/lib/bills/scanned';
import type { ReceiptReading } from '@/lib/receipts/reading';
import type { WithId } from '@/lib/refs';
import type { Tx } from '../core/store';
import { storeBill } from './storeBill';

/** Attaches the photos, and replaces a draft's lines and charges if the scan found any. */
export function applyReading(
  tx: Tx,
  bill: WithId<Bill>,
  reading: ReceiptReading,
  photoIds: string[],
): void {
  storeBill(tx, { ...withReading(nextRevision(bill), reading), photoIds });
}
