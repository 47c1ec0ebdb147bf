import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import { photoField } from '../photos';
import type { ScanSummary } from './reading';

export const receiptCommands = {
  /** Starts the reader while a photo is still being taken. */
  wakeScanner: command()(z.object({}), { callable: 'scan' }),
  /** Reads a receipt, and keeps it for `createBill` or `applyScan`. */
  scanReceipt: command<ScanSummary>()(
    z.object({
      photos: z
        .array(photoField)
        .min(1, 'Add a photo of the receipt.')
        .max(2, 'A receipt can be at most 2 photos.'),
    }),
    { callable: 'scan' },
  ),
  /** Puts a scan on a draft, unless the draft has moved on from `revision`. */
  applyScan: command()(
    z.object({
      billId: idField,
      scanId: idField,
      revision: revisionField.optional(),
    }),
  ),
};
