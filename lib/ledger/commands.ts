import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import { LIMITS } from '../limits';
import { formatPesos } from '../money';
import type { PayeeDetails } from './paymentDetails';

const billKey = z.object({ billId: idField });

const TOO_MANY = `At most ${LIMITS.debtsPerCommand} debts can be settled at once.`;

/** By id, the revision of each debt that was on screen. */
const seenDebts = z
  .record(idField, revisionField)
  .refine((seen) => Object.keys(seen).length > 0, 'Choose a debt.')
  .refine(
    (seen) => Object.keys(seen).length <= LIMITS.debtsPerCommand,
    TOO_MANY,
  );

const debtCommandInput = z.object({
  debts: seenDebts,
  personId: idField,
  amount: z
    .number()
    .int()
    .min(0, 'An amount cannot be below zero.')
    .max(
      LIMITS.paymentCentavos,
      `A payment can be at most ${formatPesos(LIMITS.paymentCentavos)}.`,
    ),
  paymentId: idField.nullable(),
});
export type DebtCommandInput = z.infer<typeof debtCommandInput>;

const forAccounts = command()(debtCommandInput);
const forGuestsToo = command()(debtCommandInput, { pass: true });

export const ledgerCommands = {
  markPaid: forGuestsToo,
  undoPaid: forGuestsToo,
  markReceived: forGuestsToo,
  undoReceived: forGuestsToo,
  markNotReceived: forGuestsToo,
  forgiveDebt: forAccounts,
  disputeDebt: forGuestsToo,
  withdrawDispute: forGuestsToo,
  stopReminders: forAccounts,
  resumeReminders: forAccounts,
  settleGroup: command<{ settleUpId: string }>()(
    z.object({ groupId: idField, debts: seenDebts }),
  ),
  undoSettleGroup: command()(z.object({ settleUpId: idField })),
  reopenBill: command()(billKey.extend({ revision: revisionField })),
  /** Says no to a bill's `consent`. Yes is the same Finalize or Delete that asked for it. */
  declineCorrection: command()(billKey),
  remindDebts: command<{ reminded: number }>()(billKey),
  getGuestLink: command<{ url: string }>()(billKey.extend({ seatId: idField })),
  /** Shows my payment details to those who owe me these. */
  agreeToBeOwed: command()(
    z.object({
      debtIds: z.array(idField).min(1).max(LIMITS.debtsPerCommand, TOO_MANY),
    }),
  ),
  /** The details of whoever I owe on this debt, as they are now. */
  readPaymentDetails: command<PayeeDetails>()(
    z.object({ debtId: idField, withPicture: z.boolean() }),
    { pass: true },
  ),
};
