import { z } from 'zod/v3';
import { command } from '../command';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .email('Enter an email address, like ana@example.com.');

const code = z
  .string()
  .transform((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine(
    (digits) => /^\d{6}$/.test(digits),
    'Enter the 6 digits from the email.',
  );

export const accountCommands = {
  sendSignInCode: command()(z.object({ email }), { open: true }),
  checkSignInCode: command<{ link: string }>()(z.object({ email, code }), {
    open: true,
  }),
};
