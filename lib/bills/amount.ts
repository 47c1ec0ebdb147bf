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

type ParsedAmount = { centavos: Centavos } | Unreadable;

function readPesos(text: string): ParsedAmount {
  const digits = text
    .trim()
    .replace(CURRENCY_BEFORE, '')
    .replace(CURRENCY_AFTER, '');
  const centavos = readHundredths(digits);
  return centavos === null ? { problem: whyUnreadable(digits) } : { centavos };
}

/** Reads each part, and folds them into one amount. */
const combine = (
  parts: ParsedAmount[],
  operation: (a: Centavos, b: Centavos) => number,
) =>
  parts.reduce((a, b) => {
    if ('problem' in a) return a;
    return 'problem' in b ? b : { centavos: operation(a.centavos, b.centavos) };
  });

function readProduct(text: string): ParsedAmount {
  const factors = text.split(/[x×*]/i).map(readPesos);
  const product = combine(factors, (a, b) => (a * b) / 100);
  // Nobody orders none of a dish, so "0x10" is a slip.
  return factors.length > 1 && 'centavos' in product && product.centavos === 0
    ? { problem: NOT_AN_AMOUNT }
    : product;
}

const readSum = (text: string) =>
  combine(text.split('+').map(readProduct), (a, b) => a + b);

export const isSum = (typed: string) => /[+x×*]/i.test(typed);

/** Reads pesos as people type or paste them, or a sum such as `450+3x95`, and never guesses. */
export function parseAmount(
  typed: string,
  { signed = false } = {},
): ParsedAmount {
  const text = tidy(typed);
  if (!text) return { problem: 'Enter an amount.' };
  const read = readSum(text.replace(MINUS, '$1'));
  if ('problem' in read) return read;
  if (!(read.centavos <= LIMITS.billCentavos)) return { problem: TOO_LARGE };
  if (!Number.isInteger(read.centavos))
    return { problem: 'That comes to a fraction of a centavo.' };
  if (!MINUS.test(text)) return read;
  // In "-5+3" the minus could belong to the five or to the whole.
  return signed && !text.includes('+')
    ? { centavos: 0 - read.centavos }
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
