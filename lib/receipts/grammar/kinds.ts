import { tillWordsIn } from './tillWords';

/** What a row's words say it is. The arithmetic may still overrule them. */
export type Kind =
  | 'item'
  | 'void'
  | 'subtotal'
  | 'discount'
  | 'vatRelief'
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

type Rule = [words: RegExp, kind: Kind, among?: 'any words'];

/** The first rule that fits wins. Most need a label made of the till's words alone. */
const RULES: Rule[] = [
  [
    /suggested (tip|gratuity)|(tip|gratuity) suggested|saved/,
    'aside',
    'any words',
  ],
  [/column.* (column|items|amount|total)|items column/, 'heading'],
  [/detail.* (order|tax)$/, 'detail'],
  [
    /less.* vat\b|vat (exempt )?discount|(senior|sc).* vat\b|discount vat\b/,
    'vatRelief',
    'any words',
  ],
  [/vat exempt( amount)?$/, 'vatRelief'],
  [/vat exempt|exempt sales|zero (filler|sales)/, 'aside', 'any words'],
  [/^(exempt|zero)/, 'aside'],
  [/vatable|net.* vat\b|^vat sales/, 'net', 'any words'],
  [
    /(total|amount|sales).* (net|with) (discount|service)|total net tax/,
    'subtotal',
  ],
  [/(total|due|amount|sales).* (with (tax|vat)|(tax|vat) with)/, 'total'],
  [/discount/, 'discount', 'any words'],
  [/subtotal|sub total/, 'subtotal', 'any words'],
  [/service (charge|fee)|gratuity/, 'service', 'any words'],
  [/\b(tax|vat)\b/, 'tax', 'any words'],
  [/void/, 'void', 'any words'],
  [/senior|promo|less/, 'discount'],
  [/service|\bsc\b|^filler charge$/, 'service'],
  [/total.* tip/, 'aside'],
  [/tip/, 'tip'],
  [/rounding/, 'rounding'],
  [/change/, 'change'],
  [/fee/, 'fee'],
  [/(detail|order) filler items|total (column|detail)$/, 'detail'],
  [/payment (total|due)/, 'total'],
  [/payment|^charge( amount)?$/, 'payment'],
  [/items|gross|^(sub|amount|sales( amount)?)$/, 'subtotal'],
  [/net (sales|amount)$/, 'net'],
  [/total|(amount|balance) due/, 'total', 'any words'],
  [/due|balance|\bpay\b|order amount/, 'total'],
  [/detail|^(order ?)+$/, 'detail'],
  [/^(filler ?)+$/, 'section'],
];

const DATE_OR_TIME = /\d\d?[/-]\d\d?[/-]\d\d|\d:\d\d:\d\d|\d:?\d\d ?[ap]m\b/i;
const PHONE_OR_SERIAL = /\d{3}[-.) ]+\d{3}[-.]\d{3}|\d{15}/;

export function kindOf(label: string): Kind {
  const { words, mostly } = tillWordsIn(label);
  const phrase = words.join(' ');
  const rule = RULES.find(
    ([pattern, , among]) => (among || mostly) && pattern.test(phrase),
  );
  if (rule) return rule[1];
  return DATE_OR_TIME.test(label) || PHONE_OR_SERIAL.test(label)
    ? 'detail'
    : 'item';
}

/** A senior citizen's or PWD's discount, which is by law 20% and free of VAT. */
export const isPersonal = (label: string) =>
  tillWordsIn(label).words.some((word) =>
    ['senior', 'sc', 'vat'].includes(word),
  );

export const standsAmongLines = (kind: Kind) =>
  ['item', 'section', 'void', 'discount', 'vatRelief', 'fee'].includes(kind);
