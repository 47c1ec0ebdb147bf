import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import { photoField } from '../photos';

const billKey = z.object({ billId: idField });
const shareKey = billKey.extend({ dinerId: idField });
const step = command()(shareKey.extend({ revision: revisionField }));

export const settleCommands = {
  markPaid: step,
  undoPaid: step,
  markReceived: step,
  undoReceived: step,
  markNotReceived: step,
  reopenBill: command()(billKey.extend({ revision: revisionField })),
  remindDebts: command<{ reminded: number }>()(billKey),
  getGuestLink: command<{ url: string }>()(shareKey),
  /** Shows the payer's details on a bill that someone else finalized. */
  confirmPayer: command()(billKey),
  /** Null removes the image. */
  setPaymentQr: command()(z.object({ photo: photoField.nullable() })),
};
