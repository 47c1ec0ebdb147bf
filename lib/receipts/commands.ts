import { z } from 'zod/v3';
import { command } from '../command';
import { idField } from '../fields';

export const receiptCommands = {
  /** Puts the lines on the bill. `problem` says why there are none. */
  scanReceipt: command<{ problem: string | null }>()(
    z.object({ billId: idField, photos: z.array(z.string()).min(1).max(2) }),
    { callable: 'scan' },
  ),
};
