import type { Bill } from '@/lib/bills/bill';
import { nextRevision } from '@/lib/bills/changes';
import { billDoc, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { toAskAgain, withReading } from '@/lib/bills/scanned';
import { photoDoc } from '@/lib/photos';
import { problemWith } from '@/lib/receipts/reading';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import type { Reader, Tx } from '../core/store';
import { deletePhoto } from '../photos/photoStore';
import { scanDoc, type Scan } from '../receipts/refs';
import { draftRunBy } from './access';
import { askDinersToClaim } from './claiming';
import { checkGrowth, storeBill } from './storeBill';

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

export const applyScan: Handler<'applyScan'> = (
  { billId, scanId, revision },
  call,
) =>
  call.once(async (tx) => {
    const bill = await draftRunBy(tx, billId, call.uid);
    if (bill.revision !== (revision ?? bill.revision))
      refuse(
        'aborted',
        'The bill changed just now, so we left it as it is. Scan again to replace its lines.',
      );
    const scan = await readScan(tx, call.uid, scanId);
    // A bad photo must not cost the lines that are already there.
    if (problemWith(scan.reading) && bill.lines.length > 0) return;
    const claims = await tx.list(claimsOf(billId));

    const scanned = applyReading(tx, nextRevision(bill), scan);
    checkGrowth(bill, scanned);
    const asked = toAskAgain(bill, scanned, claims);
    for (const { id, done } of claims)
      if (done && asked.includes(id))
        tx.update(claimsDoc(billId, id), { done: false });
    const notifiedIds = bill.notifiedIds.filter((id) => !asked.includes(id));
    const rescanned = { ...scanned, notifiedIds };
    // Until claiming has begun, it is the editor's Save that calls everyone to it.
    storeBill(
      tx,
      bill.notifiedIds.length > 0
        ? askDinersToClaim(tx, call, rescanned)
        : rescanned,
    );
  });
