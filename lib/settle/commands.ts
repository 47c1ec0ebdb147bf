import { z } from 'zod/v3';
import { billKeyFields } from '../bills/commands';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import { photoField } from '../photos';

const shareKey = billKeyFields.extend({ dinerId: idField });
const step = command()(shareKey.extend({ revision: revisionField }));

export const settleCommands = {
  markPaid: step,
  undoPaid: step,
  markReceived: step,
  undoReceived: step,
  markNotReceived: step,
  reopenBill: command()(billKeyFields.extend({ revision: revisionField })),
  remindDebts: command<{ reminded: number }>()(billKeyFields),
  getGuestLink: command<{ url: string }>()(shareKey),
  /** Shows the payer's details on a bill that someone else finalized. */
  confirmPayer: command()(billKeyFields),
  /** Null removes the image. */
  setPaymentQr: command()(z.object({ photo: photoField.nullable() })),
};
