import type { Centavos } from '../../money';
import { withDigits } from './amounts';

/** What a row says before its amount. A null was not printed. */
export type Description = {
  label: string;
  qty: number | null;
  unit: Centavos | null;
};

const anyOf = (patterns: RegExp[], flags = '') =>
  new RegExp(patterns.map(({ source }) => source).join('|'), flags);

const LEADING_COUNT = anyOf([
  // "2 Rice", "2x Rice", "2.00 Rice", "2Rice"
  /^[x(]?(?<qty>\d{1,3})(?:\.0{1,3})?(?: ?[xX×)](?= |[A-Z][a-z]))?[.:]?(?: +(?=\S)|(?=[A-Z][A-Za-z]{2}))/,
  // A misread "1" or "1.00"
  /^(?:[Il|!]|\S\.00) +(?=\S)/,
]);
/** A number that is part of the name: "12 oz Ribeye", "2 pc Chicken". */
const MEASURE = /^(?:pcs?|pieces?|oz|inch|lbs?|ml|dzn?|dozen|ct)\b|^["'%/]/i;

/** Where counts and unit prices may begin. */
const FIGURES_START = anyOf(
  [
    /^|(?<=  )\S/, // a column of their own
    /(?<= )(?:(?:P|PHP|Php) ?)?\d[\d,]*[.,] ?\d\d(?![a-z%])/, // 60.00
    /\(?[$₱@]/, // @60
    /\(\d+(?:\.\d\d\)| \S?\d+\.)/, // (1.00), or (2 @3.70) with its @ misread
    /(?:\(|(?<= ))\d+ ?(?:@|[x×] )/, // 2 @
    /(?<= )\(?(?:[xX×]|Qty:?) ?\d+\b/, // x2
  ],
  'g',
);
const FIGURE_WORDS = /\b(?:ea|each|at|qty)\b|php|pcs?\b|kg\b|lbs?\b/gi;

function figuresStartIn(text: string): number {
  const start = [...text.matchAll(FIGURES_START)].find(({ index }) => {
    const figures = text.slice(index).replace(FIGURE_WORDS, '');
    // With no label before them, "C1" and "#3" are the label.
    const isName = /[a-z#]/i.test(text.slice(0, index))
      ? /[a-z]{2}|%/i
      : /[a-wyz#]\d{1,3}(?![\d.,])|[a-z]{2}|[a-wyz][ .]{1,2}[a-z]|%/i;
    return !isName.test(figures);
  });
  return start?.index ?? text.length;
}

function toCentavos(figure: string): Centavos {
  const [, whole = '', cents = ''] = /^(.*?)(?:[.,] ?(\d\d?))?$/.exec(figure)!;
  return Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** Tills print the count and the unit price in either order, so the line's amount tells them apart. */
function countAndUnit(figures: string, amount: Centavos) {
  if (/kg|lb|\.\d{3}/i.test(figures.replace(/\.000\b/, '')))
    return { qty: null, unit: null };
  const printed: string[] =
    figures.replace(/\.000\b/, '').match(/\d[\d,]*(?:\. ?\d\d?)?/g) ?? [];
  const sizes = printed.map(toCentavos);
  const [small = 0, large = 0] = [sizes[0] ?? 0, sizes.at(-1) ?? 0].sort(
    (a, b) => a - b,
  );
  const count = printed.find(
    (figure) =>
      /^[1-9]\d?$/.test(figure) &&
      (figure.length === 1 || toCentavos(figure) !== amount),
  );
  if (
    sizes.length > 1 &&
    small % 100 === 0 &&
    (small / 100) * large === amount &&
    (!count || !/[.]/.test(figures))
  )
    return { qty: small / 100 || null, unit: large };
  const unit = printed.findLast(
    (figure, index) => index !== printed.indexOf(count ?? '') && figure !== '0',
  );
  return { qty: Number(count) || null, unit: unit ? toCentavos(unit) : null };
}

/** Drops stock codes, tax flags and specks, and mends digits read inside words. */
function tidyLabel(label: string): string {
  return label
    .replace(/\s+/g, ' ')
    .replace(/(?<=[A-Z]{2})\.(?=[A-Z]{2})|(?<=[a-z])\.(?=[a-z])/g, '')
    .replace(/^\d{5,} | ?\([VUNTEZ]\)$/g, '')
    .replace(/^[ .,:;*>_=~-]+|[ .,:;*_=~$₱@-]+$/g, '')
    .replace(/(?<=[A-Za-z][a-z])1{1,2}(?=[a-z])(?!pc|oz|lb)/g, (ones) =>
      'l'.repeat(ones.length),
    )
    .replace(/(?<=[A-Za-z][a-z])0(?![\d.])/g, 'o')
    .replace(/(?<=[A-Z])0(?=[A-Z])|(?<=[A-Z]{2})0\b|\b0(?=[A-Za-z]{3})/g, 'O');
}

export function describe(text: string, amount: Centavos): Description {
  const printed = withDigits(text).trim();
  const start = figuresStartIn(printed);
  const words = printed.slice(0, start);
  const { qty, unit } = countAndUnit(printed.slice(start), amount);

  const leading = LEADING_COUNT.exec(words);
  const count = Number(leading?.groups!.qty ?? 1);
  const rest = words.slice(leading?.[0].length);
  return leading && !MEASURE.test(rest) && (!qty || !unit || qty === count)
    ? { label: tidyLabel(rest), qty: count || null, unit }
    : { label: tidyLabel(words), qty, unit };
}
