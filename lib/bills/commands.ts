import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import { modeSchema } from './bill';
import {
  billTitleField,
  centavosField,
  changesField,
  receiptField,
} from './fields';

const billKeyFields = z.object({ billId: idField });

export const billCommands = {
  /**
   * Its amount comes from a typed `total`, a typed `receipt` or a scan. `changes`
   * seat the diners, and `final` settles an equal split in the same step.
   */
  createBill: command<{
    billId: string;
    existed?: boolean;
    unchecked?: boolean;
  }>()(
    z.object({
      /** The same for every try from one form, however it was changed in between. */
      formId: idField.optional(),
      groupId: idField.nullable(),
      planId: idField.nullable(),
      title: billTitleField,
      mode: modeSchema,
      total: centavosField.nullable(),
      receipt: receiptField.optional(),
      scanId: idField.optional(),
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
  remindClaims: command<{ reminded: number }>()(billKeyFields),
  /** `shares` are those of the preview. */
  finalizeBill: command()(
    billKeyFields.extend({
      revision: revisionField,
      shares: z.record(idField, centavosField),
    }),
  ),
  /** Not `deleted` while it waits for a payer's consent. */
  deleteBill: command<{ deleted: boolean }>()(billKeyFields),
};
