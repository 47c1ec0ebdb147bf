import { LIMITS } from '../limits';
import { formatPesos, type Centavos } from '../money';
import { tidyLine } from '../text';
import { FULL_RATE, type Rate } from './bill';

export type Unreadable = { problem: string };

const NOT_AN_AMOUNT = 'That is not an amount. Write it like 1,250.50.';
const TOO_LARGE = `An amount can be at most ${formatPesos(LIMITS.billCentavos)}.`;

// "P.50" could be fifty pesos or fifty centavos, so it is left unread.
const CURRENCY_BEFORE = /^(?:₱|(?:php|p)(?!\.\d\d?$)\.?) ?/i;
const CURRENCY_AFTER = / ?(?:₱|php|pesos?|piso)$/i;
const MINUS = /^((?:₱|php|p)? ?)[-−–] ?/i;

/** Each captures the pesos and the centavos. No text fits two with different results. */
const NOTATIONS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:, ?\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

// Only full-width forms are folded: doing so to all would read "12²" as 122.
const tidy = (typed: string) =>
  tidyLine(typed.replace(/\p{Cf}/gu, '')).replace(/[！-～]/g, (wide) =>
    wide.normalize('NFKC'),
  );

function readHundredths(digits: string): number | null {
  const match = NOTATIONS.map((notation) => notation.exec(digits)).find(
    Boolean,
  );
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

function whyUnreadable(digits: string): string {
  if (/[^\d., ]/.test(digits) || !/\d/.test(digits)) return NOT_AN_AMOUNT;
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits))
    return `That dot could mark thousands or centavos. Write ${digits.replace('.', '')}, or keep two digits after it.`;
  if (/^[\d, ]*\.\d{3,}$/.test(digits))
    return 'Centavos take at most two digits after the dot.';
  return 'It is not clear where the centavos start. Write it like 1,250.50.';
}

/** Reads pesos as people type or paste them, and never guesses. */
export function parseAmount(
  typed: string,
  { signed = false } = {},
): { centavos: Centavos } | Unreadable {
  const text = tidy(typed);
  if (!text) return { problem: 'Enter an amount.' };
  const digits = text
    .replace(MINUS, '$1')
    .replace(CURRENCY_BEFORE, '')
    .replace(CURRENCY_AFTER, '');
  const centavos = readHundredths(digits);
  if (centavos === null) return { problem: whyUnreadable(digits) };
  if (centavos > LIMITS.billCentavos) return { problem: TOO_LARGE };
  if (!MINUS.test(text)) return { centavos };
  return signed
    ? { centavos: 0 - centavos }
    : { problem: 'Enter the amount without a minus sign.' };
}

export function parseRate(typed: string): { rate: Rate } | Unreadable {
  const rate = readHundredths(tidy(typed).replace(/ ?%$/, ''));
  if (rate === null)
    return { problem: 'That is not a percentage. Write it like 10 or 12.5.' };
  return rate > FULL_RATE
    ? { problem: 'A percentage can be at most 100.' }
    : { rate };
}

export const formatRate = (rate: Rate) => `${rate / 100}%`;
