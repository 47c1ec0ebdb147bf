import type { Bill } from '@/lib/bills/bill';
import { billDoc } from '@/lib/bills/refs';
import { withReading } from '@/lib/bills/scanned';
import { photoDoc } from '@/lib/photos';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Reader, Tx } from '../core/store';
import { deletePhoto } from '../photos/photoStore';
import { scanDoc, type Scan } from '../receipts/refs';

export const readScan = async (reader: Reader, uid: string, scanId: string) =>
  (await reader.get(scanDoc(uid, scanId))) ??
  refuse('not-found', 'That scan has expired. Scan the receipt again.');

/** Swaps the bill's photos for the scan's. Returns the bill to store, with the scan's lines and charges. */
export function applyReading(
  tx: Tx,
  bill: WithId<Bill>,
  { id, reading, photos }: WithId<Scan>,
): WithId<Bill> {
  const parentPath = billDoc(bill.id).path;
  for (const photoId of bill.photoIds) deletePhoto(tx, { parentPath, photoId });
  const photoIds = photos.map((photo, index) => {
    const photoId = `${id}-${index}`;
    tx.set(photoDoc({ parentPath, photoId }, 'full'), photo);
    return photoId;
  });
  return { ...withReading(bill, reading), photoIds };
}
