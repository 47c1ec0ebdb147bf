import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import {
  billTitleField,
  centavosField,
  changesField,
  modeField,
  receiptField,
} from './fields';

export const billKeyFields = z.object({ billId: idField });

export const billCommands = {
  /** `changes` seat the diners. `final` settles an equal split in the same step. */
  createBill: command<{ billId: string }>()(
    z.object({
      groupId: idField,
      planId: idField.nullable(),
      title: billTitleField,
      mode: modeField,
      total: centavosField.nullable(),
      changes: changesField,
      final: z.boolean(),
    }),
  ),
  changeBill: command<{ revision: number }>()(
    billKeyFields.extend({ changes: changesField.min(1) }),
  ),
  /** Saves the differences between `base` and `mine`. */
  saveReceipt: command()(
    billKeyFields.extend({ base: receiptField, mine: receiptField }),
  ),
  /** Makes diners of the members who have claimed a line. */
  seatClaimers: command()(billKeyFields),
  /** Lets a phone date its claims without trusting its own clock. */
  readClock: command<{ now: number }>()(z.object({})),
  remindClaims: command<{ reminded: number }>()(billKeyFields),
  /** `shares` are those of the preview. */
  finalizeBill: command()(
    billKeyFields.extend({
      revision: revisionField,
      shares: z.record(idField, centavosField),
    }),
  ),
  deleteBill: command()(billKeyFields),
};
