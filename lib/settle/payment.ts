import { z } from 'zod/v3';
import { formatAmount, type Centavos } from '../money';
import type { PhotoKey } from '../photos';

export const paymentDetailsSchema = z.object({
  gcash: z.string().nullish(),
  maya: z.string().nullish(),
  bankName: z.string().nullish(),
  bankAccount: z.string().nullish(),
  accountName: z.string().nullish(),
  qr: z.string().nullish(),
});
export type PaymentDetails = z.infer<typeof paymentDetailsSchema>;

/** The payer's details as the people on a bill see them. */
export const paymentCopySchema = z.object({
  billId: z.string(),
  ownerId: z.string(),
  details: paymentDetailsSchema,
  hasQr: z.boolean(),
});
export type PaymentCopy = z.infer<typeof paymentCopySchema>;

/** A user has one QR image, and a bill one copy of its payer's. */
export const qrUnder = (parent: { path: string }): PhotoKey => ({
  parentPath: parent.path,
  photoId: 'payment-qr',
});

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

export const hasWayToPay = (copy: PaymentCopy) =>
  copy.hasQr || waysToPay(copy.details).length > 0;

/** `1234.50`: a wallet's amount field takes no peso sign or comma. */
export const amountToPaste = (amount: Centavos) =>
  formatAmount(amount).replaceAll(',', '');
