import { z } from 'zod/v3';
import { optionalPhoneField } from '../account/phone';
import { textField } from '../fields';
import { tidyLine } from '../text';

const optionalLine = (longest: number) =>
  textField(longest).transform((text) => text || null);

/** Kept as `09171234567`, which is how the wallets ask for it. */
const walletNumber = z.string().transform((typed, context) => {
  const { data: phone } = optionalPhoneField.safeParse(typed);
  if (phone === null) return null;
  if (phone && /^\+63[89]\d{9}$/.test(phone)) return `0${phone.slice(3)}`;
  context.addIssue({
    code: 'custom',
    message: 'Enter a Philippine mobile number, like 0917 123 4567.',
  });
  return z.NEVER;
});

const accountNumber = z
  .string()
  .transform((typed) =>
    tidyLine(typed)
      .normalize('NFKC')
      .replace(/[ .\p{Pd}]/gu, ''),
  )
  .refine(
    (digits) => /^(\d{6,20})?$/.test(digits),
    'Enter the account number alone: 6 to 20 digits.',
  )
  .transform((digits) => digits || null);

export const paymentForm = z
  .object({
    gcash: walletNumber,
    maya: walletNumber,
    bankName: optionalLine(40),
    bankAccount: accountNumber,
    accountName: optionalLine(60),
  })
  .refine(({ bankName, bankAccount }) => bankName || !bankAccount, {
    path: ['bankName'],
    message: 'Say which bank this account is with.',
  })
  .refine(({ bankName, bankAccount }) => bankAccount || !bankName, {
    path: ['bankAccount'],
    message: 'Enter the account number, or clear the bank.',
  });

export type TypedPayment = z.input<typeof paymentForm>;
