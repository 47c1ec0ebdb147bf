import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import { photoField } from '../photos';

export const receiptCommands = {
  /**
   * Puts the lines on the bill, unless it has moved on from `revision`.
   * `problem` says why there are no lines.
   */
  scanReceipt: command<{ problem: string | null }>()(
    z.object({
      billId: idField,
      revision: revisionField.optional(),
      photos: z
        .array(photoField)
        .min(1, 'Add a photo of the receipt.')
        .max(2, 'A receipt can be at most 2 photos.'),
    }),
    { callable: 'scan' },
  ),
  /** Keeps a scan that is still on its way off the bill. */
  cancelScan: command()(z.object({ billId: idField, revision: revisionField })),
};
