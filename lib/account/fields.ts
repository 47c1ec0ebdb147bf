import { z } from 'zod/v3';
import { typedField } from '../fields';
import { tidyLine } from '../text';
import { BACKUP_DIGITS, CODE_DIGITS } from './signInCode';

/** Text copied from Contacts or a chat carries invisible marks, and some keyboards type wide digits. */
export const plainCharacters = (typed: string) =>
  tidyLine(typed.normalize('NFKC').replace(/\p{Cf}/gu, ''));

const NOT_AN_ADDRESS = 'Enter an email address, like ana@example.com.';

function bareAddress(typed: string): string {
  const text = plainCharacters(typed).toLowerCase();
  return (/<([^<>]*)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '');
}

export const emailField = typedField(1000, NOT_AN_ADDRESS)
  .transform(bareAddress)
  .pipe(z.string().max(254, NOT_AN_ADDRESS).email(NOT_AN_ADDRESS));

/** The code in what was typed or pasted, which may be a whole line of the email. */
export function findCode(
  typed: string,
  lengths = [CODE_DIGITS, BACKUP_DIGITS],
): string | null {
  const numbers = plainCharacters(typed).match(/\d(?:[ -]?\d)*/g) ?? [];
  return (
    numbers
      .map((number) => number.replace(/\D/g, ''))
      .find((digits) => lengths.includes(digits.length)) ?? null
  );
}

const NOT_A_CODE = 'Enter all the digits of the code in the email.';

export const codeField = typedField(1000, NOT_A_CODE)
  .transform((typed) => findCode(typed) ?? '')
  .refine(Boolean, NOT_A_CODE);
