import { tillWordsIn, type TillWord } from './tillWords';

/** What a row's words say it is. Its position and the arithmetic may overrule them. */
export type RowKind =
  /** Any words that are not the till's own. */
  | 'item'
  | 'void'
  | 'subtotal'
  | 'discount'
  | 'vatRelief'
  | 'deposit'
  | 'service'
  | 'fee'
  | 'tip'
  | 'tax'
  | 'rounding'
  | 'total'
  | 'payment'
  | 'change'
  /** Sales net of VAT. */
  | 'net'
  /** A figure that is only for information, such as exempt sales or a suggested tip. */
  | 'aside'
  | 'heading'
  /** "Dine in", "Food": with an amount, it may be a line or the sum of some. */
  | 'section'
  /** A table number, a date, a TIN. */
  | 'detail';

/** What else a label may hold besides a phrase: any words, only the till's, or none. */
type OtherWords = 'any' | 'till' | 'none';

/** The first phrase that fits wins. Its words must come in order, though not side by side. */
const PHRASES: [RowKind, OtherWords, phrases: string][] = [
  ['aside', 'any', 'suggested tip, suggested gratuity, saved'],
  ['aside', 'any', 'tip suggested, gratuity suggested'],
  ['aside', 'any', 'split amount, amount split, total split, split order'],
  ['heading', 'till', 'column column, column items, items column'],
  ['heading', 'till', 'column amount, column total, items amount'],
  ['detail', 'till', 'detail order, tax detail, vat detail, discount detail'],
  ['aside', 'any', 'exempt sales, zero filler, zero sales'],
  ['net', 'any', 'vatable, net vat'],
  ['net', 'none', 'vat sales'],
  ['vatRelief', 'any', 'less vat, vat discount, discount vat, vat adjustment'],
  ['vatRelief', 'any', 'senior vat, pwd vat, sc vat, vat exempt'],
  ['aside', 'till', 'exempt, zero'],
  ['total', 'any', 'rounding total, total rounding, amount with rounding'],
  ['rounding', 'till', 'rounding'],
  ['subtotal', 'till', 'net discount, with discount, net service, net tax'],
  ['subtotal', 'till', 'total with service, amount with service'],
  ['total', 'till', 'total with tax, total with vat, total vat with'],
  ['total', 'till', 'amount with tax, amount with vat, due vat with'],
  ['total', 'till', 'sales with tax, sales with vat, sales vat with'],
  ['total', 'till', 'balance deposit, due deposit, net deposit'],
  ['discount', 'any', 'discount'],
  ['subtotal', 'any', 'subtotal, sub total'],
  ['service', 'any', 'service charge, service fee, gratuity'],
  ['tax', 'any', 'tax, vat'],
  ['void', 'any', 'void'],
  ['deposit', 'any', 'deposit, less payment'],
  ['service', 'none', 'senior charge, charge'],
  ['discount', 'any', 'senior, pwd, less, promo'],
  ['discount', 'till', 'off'],
  ['service', 'till', 'service, sc'],
  ['aside', 'till', 'total tip'],
  ['tip', 'till', 'tip'],
  ['change', 'till', 'change'],
  ['fee', 'any', 'fee'],
  ['detail', 'till', 'detail filler items, order filler items'],
  ['detail', 'none', 'total column, total detail, balance detail'],
  ['total', 'till', 'payment total, payment due'],
  ['payment', 'till', 'payment, charge amount'],
  ['subtotal', 'till', 'items, gross'],
  ['subtotal', 'none', 'sub, amount, sales, sales amount'],
  ['net', 'none', 'net, net sales, net amount, total net sales'],
  ['total', 'any', 'total, amount due, balance due'],
  ['total', 'till', 'due, balance, pay, order amount, filler amount'],
  ['fee', 'any', 'charge'],
  ['detail', 'till', 'detail'],
  ['detail', 'none', 'order, order order'],
];

const RULES = PHRASES.flatMap(([kind, otherWords, phrases]) =>
  phrases.split(', ').map((phrase) => ({
    kind,
    otherWords,
    wanted: phrase.split(' '),
  })),
);

/** Whether all of `wanted` is in `all`, in order. */
function holdsInOrder(all: ArrayLike<string>, wanted: ArrayLike<string>) {
  let found = 0;
  for (let at = 0; at < all.length; at++)
    if (all[at] === wanted[found]) found++;
  return found === wanted.length;
}

const DATE_TIME_OR_SERIAL =
  /\d\d?[/-]\d\d?[/-]\d\d|\d:\d\d:\d\d|\d:?\d\d ?[ap]m\b|\d{3}[-.) ]+\d{3}[-.]\d{3}|\d{15}/i;

export function kindOf(label: string): RowKind {
  const { words, mostly } = tillWordsIn(label);
  const rule = RULES.find(
    ({ otherWords, wanted }) =>
      (mostly || otherWords === 'any') &&
      (otherWords !== 'none' || wanted.length === words.length) &&
      holdsInOrder(words, wanted),
  );
  if (rule) return rule.kind;
  if (mostly && words.every((word) => word === 'filler')) return 'section';
  return DATE_TIME_OR_SERIAL.test(label) ? 'detail' : 'item';
}

export const mentions = (label: string, ...wanted: TillWord[]) =>
  tillWordsIn(label).words.some((word) => wanted.includes(word));

const SPELLED_OUT = [
  'service charges',
  'service fee',
  'local tax',
  'discount',
  'deposit',
  'down payment',
  'advance payment',
  'rounding adjustment',
  'senior citizen discount',
  'amount due',
  'grand total',
];

/** What a label such as "S/Chrg" or "Lcl Tx" is short for, if it is one of a till's charges. */
export function spellOut(label: string): string | undefined {
  const letters = label.toLowerCase().replace(/[^a-z]/g, '');
  return SPELLED_OUT.find(
    (phrase) =>
      letters.length > 1 &&
      phrase[0] === letters[0] &&
      holdsInOrder(phrase, letters),
  );
}

export const isOneOf = (
  row: { kind: RowKind } | undefined,
  ...kinds: RowKind[]
) => !!row && kinds.includes(row.kind);

export const standsAmongLines = (row: { kind: RowKind }) =>
  isOneOf(row, 'item', 'section', 'void', 'discount', 'vatRelief', 'fee');
