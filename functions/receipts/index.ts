import { billDoc } from '@/lib/bills/refs';
import { LIMITS } from '@/lib/limits';
import { problemWith } from '@/lib/receipts/reading';
import { refuse } from '@/lib/refusal';
import { draftRunBy } from '../bills/access';
import { applyReading } from '../bills/applyReading';
import { checkAllowance } from '../core/allowance';
import type { Handler } from '../core/handler';
import { encodePhoto } from '../photos/encodePhoto';
import { deletePhoto, savePhoto } from '../photos/photoStore';

/** Long enough that a stored photo is limited by its bytes alone. */
const STORED_SIDE = 6000;

const scanReceipt: Handler<'scanReceipt'> = async (
  { billId, revision, photos },
  { now, once, store, uid },
) => {
  // The scan is counted before the reading, which costs as much when it fails.
  const asFound = await store.transact(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    const spend = await checkAllowance(tx, now, {
      key: `scans:${uid}`,
      perHour: LIMITS.receiptScansPerHour,
      refusal: `You can scan ${LIMITS.receiptScansPerHour} receipts an hour. Type this one in, or try again later.`,
    });
    spend();
    return bill;
  });

  const files = photos.map((photo) => Buffer.from(photo, 'base64'));
  // Loaded here so that no other function's cold start pays for the native modules.
  const { readReceipt } = await import('./readReceipt');
  const { reading, quarterTurns } = await readReceipt(files);
  const encoded = await Promise.all(
    files.map((file, index) =>
      encodePhoto(file, {
        longestSide: STORED_SIDE,
        quarterTurns: quarterTurns[index],
      }),
    ),
  );
  const problem = problemWith(reading);

  return once(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    if (bill.revision !== (revision ?? asFound.revision))
      refuse(
        'aborted',
        'The bill changed while we read the photo, so we left it as it is. Scan again to replace its lines.',
      );
    // A bad photo must not cost the lines that are already there.
    if (problem && bill.lines.length > 0) return { problem };

    const parentPath = billDoc(billId).path;
    for (const photoId of bill.photoIds)
      deletePhoto(tx, { parentPath, photoId });
    const photoIds = encoded.map((photo) => {
      const photoId = store.newId();
      savePhoto(tx, { parentPath, photoId }, photo);
      return photoId;
    });
    applyReading(tx, bill, reading, photoIds);
    return { problem };
  });
};

/** An upload cannot be called back, so the bill moves past the revision that it names. */
const cancelScan: Handler<'cancelScan'> = (
  { billId, revision },
  { once, uid },
) =>
  once(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    if (bill.revision === revision)
      tx.update(billDoc(billId), { revision: revision + 1 });
  });

export const receiptHandlers = { scanReceipt, cancelScan };
