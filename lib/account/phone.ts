import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod/v3';
import { plainCharacters } from './fields';

const HOME_COUNTRY = 'PH';
// The library's small tables also pass a landline that has no area code.
const SHORTEST_AT_HOME = 9;

function readPhone(typed: string): string | null {
  // "(+63) 917…" is common here, and the library wants the plus first.
  const text = typed.replace(/^tel:\s*/i, '').replace(/^\(\s*\+/, '+(');
  const number = parsePhoneNumberFromString(text, {
    defaultCountry: HOME_COUNTRY,
    extract: false,
  });
  if (!number?.isValid() || number.ext) return null;
  const lacksAreaCode =
    number.country === HOME_COUNTRY &&
    number.nationalNumber.length < SHORTEST_AT_HOME;
  return lacksAreaCode ? null : number.number;
}

/** A number as people write it, read as E.164. Blank is null. */
export const optionalPhoneField = z
  .string()
  .transform(plainCharacters)
  .transform((typed, context) => {
    if (!typed) return null;
    const phone = readPhone(typed);
    if (phone) return phone;
    context.addIssue({
      code: 'custom',
      message:
        'Enter one full number, like 0917 123 4567 or (02) 8123 4567. Start with + for another country.',
    });
    return z.NEVER;
  });

/** `0917 123 4567` at home, and with its country code from anywhere else. */
export function formatPhone(e164: string): string {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return e164;
  return number.country === HOME_COUNTRY
    ? number.formatNational()
    : number.formatInternational();
}
