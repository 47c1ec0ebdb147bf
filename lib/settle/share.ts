import { z } from 'zod/v3';
import { FORMER_MEMBER } from '../groups/group';
import { sum, type Centavos } from '../money';
import { centavos } from '../stored';

/** Money that changed hands: from the diner to the payer or, when negative, back. */
const paymentSchema = z.object({
  amount: centavos,
  /** Its sender said "I paid". Cash that the receiver marked has no such word. */
  marked: z.boolean(),
  received: z.boolean(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** One diner's account with the payer of a bill. It outlasts a reopening. */
const ledgerSchema = z.object({
  billId: z.string(),
  billTitle: z.string(),
  payerId: z.string(),
  dinerId: z.string(),
  /** For a diner who paid and was then taken off the bill. */
  name: z.string(),
  guest: z.boolean(),
  /** Those of the diner and the payer who have an account, and so can act and be told. */
  accountIds: z.array(z.string()),
  amount: centavos,
  payments: z.array(paymentSchema),
  revision: z.number(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

const shareStateSchema = z.enum(['owed', 'marked_paid', 'received']);
type ShareState = z.infer<typeof shareStateSchema>;

/** A ledger as it is stored, under the diner's id. */
export const shareSchema = ledgerSchema.extend({
  state: shareStateSchema,
  /** The accounts for which this is still open money. */
  openFor: z.array(z.string()),
});
export type Share = z.infer<typeof shareSchema>;

export const totalOf = (payments: Payment[]) =>
  sum(payments.map(({ amount }) => amount));

/** What the diner has yet to send or, when negative, to get back. */
export const balanceOf = (ledger: Ledger): Centavos =>
  ledger.dinerId === ledger.payerId
    ? 0
    : ledger.amount - totalOf(ledger.payments);

const senderOf = (ledger: Ledger, amount: Centavos) =>
  amount > 0 ? ledger.dinerId : ledger.payerId;

export const receiverOf = (ledger: Ledger, amount: Centavos) =>
  senderOf(ledger, -amount);

export const isParty = (ledger: Ledger, uid: string) =>
  ledger.accountIds.includes(uid);

export const otherParty = (ledger: Ledger, id: string) =>
  id === ledger.payerId ? ledger.dinerId : ledger.payerId;

/** What this person has yet to send to the other. */
export function dueFrom(ledger: Ledger, id: string): Centavos {
  const balance = balanceOf(ledger);
  return senderOf(ledger, balance) === id ? Math.abs(balance) : 0;
}

/** What this person says they sent, and the other has yet to confirm. */
export const unconfirmedFrom = (ledger: Ledger, id: string) =>
  ledger.payments.filter(
    ({ amount, received }) => !received && senderOf(ledger, amount) === id,
  );

/** The accounts, other than this person's, that have yet to pay. */
export const debtorsAmong = (ledgers: Ledger[], uid: string) =>
  ledgers
    .filter((each) => balanceOf(each) > 0 && isParty(each, each.dinerId))
    .map(({ dinerId }) => dinerId)
    .filter((dinerId) => dinerId !== uid);

/** The accounts, other than this person's, that owe or are owed on these shares, or did. */
export const partiesAmong = (ledgers: Ledger[], uid: string) =>
  ledgers.flatMap(({ accountIds }) => accountIds).filter((id) => id !== uid);

function stateOf(ledger: Ledger): ShareState {
  if (balanceOf(ledger) !== 0) return 'owed';
  return ledger.payments.every(({ received }) => received)
    ? 'received'
    : 'marked_paid';
}

export function toShare(ledger: Ledger): Share {
  const state = stateOf(ledger);
  // A payment to a deleted account is never confirmed, so nobody waits for that.
  const awaited = ledger.payments.some(
    ({ amount, received }) =>
      !received && ledger.accountIds.includes(receiverOf(ledger, amount)),
  );
  const open = state === 'owed' || awaited;
  return { ...ledger, state, openFor: open ? ledger.accountIds : [] };
}

/** A share after one of its two parties has deleted their account. */
export function withoutAccount(share: Share, uid: string): Share {
  const left = toShare({
    ...share,
    name: share.dinerId === uid ? FORMER_MEMBER : share.name,
    accountIds: share.accountIds.filter((id) => id !== uid),
  });
  // The shares of a reopened bill stay out of the totals.
  return share.openFor.length > 0 ? left : { ...left, openFor: [] };
}

export const hasGuestPage = (share: Share) =>
  share.guest && share.state !== 'received';
