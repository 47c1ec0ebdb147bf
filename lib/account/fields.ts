import { z } from 'zod/v3';
import { tidyLine } from '../text';

/** Text copied from Contacts or a chat carries invisible marks, and some keyboards type wide digits. */
export const plainCharacters = (typed: string) =>
  tidyLine(typed.normalize('NFKC').replace(/\p{Cf}/gu, ''));

const NOT_AN_ADDRESS = 'Enter an email address, like ana@example.com.';

function bareAddress(typed: string): string {
  const text = plainCharacters(typed).toLowerCase();
  return (/<([^<>]*)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '');
}

export const emailField = z
  .string()
  .transform(bareAddress)
  .pipe(z.string().max(254, NOT_AN_ADDRESS).email(NOT_AN_ADDRESS));

/** The code in what was typed or pasted, which may be a whole line of the email. */
export function findCode(typed: string): string | null {
  const numbers = plainCharacters(typed).match(/\d(?:[ -]?\d)*/g) ?? [];
  return (
    numbers
      .map((number) => number.replace(/\D/g, ''))
      .find((digits) => digits.length === 6) ?? null
  );
}

export const codeField = z
  .string()
  .transform((typed) => findCode(typed) ?? '')
  .refine(Boolean, 'Enter the 6 digits from the email.');
