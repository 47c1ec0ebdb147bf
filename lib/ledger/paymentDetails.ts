import { z } from 'zod/v3';
import { formatAmount, type Centavos } from '../money';
import type { Photo } from '../photos';
import {
  actorsOf,
  isOwedTo,
  otherSide,
  owingSide,
  sideOf,
  unconfirmedOn,
  type Debt,
} from './debt';

export const paymentDetailsSchema = z.object({
  gcash: z.string().nullish(),
  maya: z.string().nullish(),
  bankName: z.string().nullish(),
  bankAccount: z.string().nullish(),
  accountName: z.string().nullish(),
  /** The QR Ph payload in their picture, if it was understood. */
  qr: z.string().nullish(),
});
export type PaymentDetails = z.infer<typeof paymentDetailsSchema>;

/** `picture` is their own QR image, sent only when asked for. */
export type PayeeDetails = {
  details: PaymentDetails;
  hasPicture: boolean;
  picture: Photo | null;
};

/** The seat that owes on a debt, or has a payment waiting, and the one that it pays. */
export function payerAndPayee(debt: Debt) {
  const side = owingSide(debt) ?? unconfirmedOn(debt)[0]?.sender;
  return side && debt.open
    ? { payer: debt[side], payee: debt[otherSide(side)] }
    : null;
}

/**
 * Whose details this debt lets the viewer see. Anyone can name a member as
 * payer, and must not learn their phone number by doing so.
 */
export function payeeShownTo(debt: Debt, uid: string): string | null {
  const { payer, payee } = payerAndPayee(debt) ?? {};
  return payer && actorsOf(payer).includes(uid) && payee?.agreed
    ? payee.uid
    : null;
}

/** The debts owed to this account on which its details are not shown yet. */
export const awaitingAgreement = (debts: Debt[], uid: string) =>
  debts.filter(
    (debt) => isOwedTo(debt, uid) && !debt[sideOf(debt, uid)].agreed,
  );

/** `number` is what a wallet's field accepts, and `shown` is easier to read. */
type WayToPay = { label: string; number: string; shown: string };

export function waysToPay(details: PaymentDetails): WayToPay[] {
  const { gcash, maya, bankName, bankAccount } = details;
  const way = (label: string, breaks: RegExp, number?: string | null) =>
    number ? [{ label, number, shown: number.replace(breaks, '$& ') }] : [];
  const mobileBreaks = /^\d{4}|\d{3}(?=\d{4}$)/g;
  return [
    ...way('GCash', mobileBreaks, gcash),
    ...way('Maya', mobileBreaks, maya),
    ...way(bankName ?? 'Bank', /\d{4}(?=\d)/g, bankAccount),
  ];
}

export const hasWayToPay = ({ details, hasPicture }: PayeeDetails) =>
  hasPicture || waysToPay(details).length > 0;

/** `1234.50`: a wallet's amount field takes no peso sign or comma. */
export const amountToPaste = (amount: Centavos) =>
  formatAmount(amount).replaceAll(',', '');
