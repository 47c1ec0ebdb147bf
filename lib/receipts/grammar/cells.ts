import { LIMITS } from '../../limits';
import type { Centavos } from '../../money';
import type { TextRow } from '../layout/boxes';
import { CURRENCY, withDigits } from './amounts';

/** `at` is its place in the row's text. `from`, `to` and the `gap` before it are in columns of the paper. */
export type PlacedWord = {
  text: string;
  at: number;
  from: number;
  to: number;
  gap: number;
};

/** What a row says before its amount. */
export type Cells = {
  /** A number in front, which the rest of the receipt shows to be a count, a code or part of the name. */
  lead: (PlacedWord & { count: number }) | null;
  name: PlacedWord[];
  /** Counts, unit prices, and the units and signs that go with them. */
  figures: PlacedWord[];
};

/** Wider than a space between words. */
export const COLUMN_GAP = 1.7;

// A count may have lost the space after it, as in "2Rice", and a unit price the one before it.
const WORD =
  /(?<=^\s*)\d{1,3}(?:\.00)?(?:x|X(?=[A-Z][a-z]))?(?=[A-Z][A-Za-z]{2})|\(?[@$₱]?[^\s@$₱(]+|\(?\S/g;
const COUNT = /^[x([*]?(\d{1,3})(?:[.,]0{1,3})?[xX×)\]]?[.:]?$/;
const MISREAD_ONE = /^(?:[Iil|!]x?|\D\.00)$/;
const MEASURE =
  /^\(?(?:pcs?|pieces?|ea|each|nos?|units?|ord|orders?|srv|servings?|gls|glass|btls?|bottles?|cans?|cups?|plates?|bowls?|slices?|sets?|pax|pitcher|bucket|bkt|kgs?|kilo|gr?m?s?|oz|lbs?|ml|inch|dzn?|dozen|ct|porsi)[.)x]?$/i;
const FIGURE = new RegExp(
  String.raw`^[(@xX×*=-]*(?:${CURRENCY})?\.?\d[\d,.]*(?:[xX×*](?:${CURRENCY})?[\d,.]*|/\w+|[Kk][Gg]|[Pp][Cc][Ss]?|[Ee][Aa])?[)=]?$`,
);
const UNIT_PRICE = new RegExp(String.raw`^@?(?:${CURRENCY})?\d[\d,]*\.\d\d$`);
const SIGN = new RegExp(
  String.raw`^(?:\(?[@xX×*=./]|[Qq][Tt][Yy]:?|P(?:rice|RICE):|${CURRENCY})$`,
);
/** Figures that no name holds: 60.00, @60, $5, x2, 2 @. */
const PLAINLY_FIGURES = new RegExp(
  String.raw`^\(?(?:[@$₱]|(?:${CURRENCY})? ?\d[\d,]*[.,] ?\d\d|(?:[xX×]|Qty:?) ?[\d@]|\d+ ?(?:@|[xX×](?: |$)))`,
);

export const hasWords = (label: string) =>
  /[a-z].*[a-z]|[a-z#] ?\d|\d[a-z%]/i.test(label);

export const isMeasure = (word?: PlacedWord) =>
  !!word && MEASURE.test(word.text.replace(/0(?=[A-Z]{2})/, 'O'));

export const isFigure = ({ text, gap }: PlacedWord) =>
  FIGURE.test(text) || (gap >= COLUMN_GAP && MISREAD_ONE.test(text));

/** The column at which a character of the row's text starts. */
export function columnOf({ columns }: TextRow, index: number): number {
  const known = Math.min(index, columns.length - 1);
  return columns[known]! + index - known;
}

export function wordsOf(row: TextRow, end = row.text.length): PlacedWord[] {
  let last = -Infinity;
  return [...withDigits(row.text.slice(0, end)).matchAll(WORD)].map(
    ({ 0: text, index: at }) => {
      const [from, to] = [columnOf(row, at), columnOf(row, at + text.length)];
      const gap = from - last;
      last = to;
      return { text, at, from, to, gap };
    },
  );
}

export const textOf = (words: PlacedWord[]) =>
  words
    .map(({ text, at }, index) => {
      const before = words[index - 1];
      return before && before.at + before.text.length !== at
        ? ` ${text}`
        : text;
    })
    .join('');

/** Splits a row's words into cells. `inColumn` knows the columns of the whole receipt. */
export function cellsOf(
  words: PlacedWord[],
  inColumn = (_: PlacedWord) => false,
): Cells {
  const isSign = (word?: PlacedWord) => !!word && SIGN.test(word.text);
  const earliest =
    1 +
    words.findLastIndex(
      (word) =>
        !(isFigure(word) || isSign(word) || isMeasure(word) || inColumn(word)),
    );
  const [first, second] = words;
  const count = MISREAD_ONE.test(first?.text ?? '')
    ? 1
    : Number(COUNT.exec(first?.text ?? '')?.[1]);
  const afterCount = isSign(second) && second!.text !== 'P' ? 2 : 1;
  const priceFollows = UNIT_PRICE.test(words[afterCount]?.text ?? '');
  // "2 @ 12.95 Wings", but not "1 0.75 kg Crab".
  const priceLeads =
    priceFollows &&
    afterCount + 1 < earliest &&
    !isMeasure(words[afterCount + 1]);
  const nameStart = count ? afterCount + Number(priceLeads) : 0;
  // "2 Glass @ 50" and "2 @ 50 ea" have no name, but "2 Glass" may be all the name there is.
  if (
    earliest === 0 &&
    (!words.some(isMeasure) ||
      /^[@x×]/i.test(words[2]?.text ?? '') ||
      (count > 0 && priceFollows))
  )
    return { lead: null, name: [], figures: words };

  const found = words.findIndex(
    (word, index) =>
      index >= earliest &&
      index > nameStart &&
      (word.gap >= COLUMN_GAP ||
        inColumn(word) ||
        // In "Set 3   @450", the column starts at the sign.
        PLAINLY_FIGURES.test(
          (words[index + 1]?.gap ?? 0) < COLUMN_GAP || isSign(word)
            ? textOf(words.slice(index))
            : word.text,
        )),
  );
  const nameEnd = found < 0 ? words.length : found;
  return {
    lead: count ? { ...first!, count } : null,
    name: words.slice(nameStart, nameEnd),
    figures: words.slice(nameEnd),
  };
}

/** Drops stock codes, tax flags and specks, and mends digits read inside words. */
export function tidyLabel(label: string): string {
  return label
    .replace(
      /(?<=[A-Z]{2})\.(?=[A-Z]{2})|(?<=[a-z])\.(?=[a-z])|^\d{5,} | ?\([VUNEZ]\)$/g,
      '',
    )
    .replace(/^[ .,:;*>_=~-]+|[ .,:;*_=~$₱@(-]+$/g, '')
    .replace(/(?<=[A-Za-z][a-z])1{1,2}(?=[a-z])(?!pc|oz|lb)/g, (ones) =>
      'l'.repeat(ones.length),
    )
    .replace(/(?<=[A-Za-z][a-z])0(?![\d.])|(?<=\d)0(?=z\b)/g, 'o')
    .replace(/(?<=[A-Z])0(?=[A-Z])|(?<=[A-Z]{2})0\b|\b0(?=[A-Za-z]{3})/g, 'O');
}

function numbersIn(figures: PlacedWord[]) {
  const text = textOf(
    figures.map((word) =>
      MISREAD_ONE.test(word.text) ? { ...word, text: '1 ' } : word,
    ),
  );
  return [
    ...text.matchAll(/([@$₱] ?)?(\d+(?:, ?\d+)*(?: ?\. ?\d+)*|\.\d+)/g),
  ].map(([, sign, printed = '']) => {
    const [, whole = '', cents = ''] = /^(.*?)(?: ?[.,] ?(\d\d?))?$/.exec(
      printed,
    )!;
    const count = sign ? NaN : Number(printed.replace(',', '.'));
    return {
      size: Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0')),
      count: count > 0 && count <= LIMITS.unitsPerLine ? count : null,
      bare: !sign && !/\D/.test(printed),
    };
  });
}

/** A null was not printed. */
export type Quantity = {
  count: number | null;
  unitPrice: Centavos | null;
  /** The two multiply to the line's amount. */
  proven: boolean;
};

/** How far the rounding of a unit price can put its multiple off. */
const MOST_ROUNDING: Centavos = 25;

/** Tills print the count and the unit price in either order, so the line's amount tells them apart. */
export function quantityIn(
  { lead, figures }: Omit<Cells, 'name'>,
  amount: Centavos,
): Quantity {
  const numbers = numbersIn(figures)
    .filter(({ size }) => size > 0)
    // "9.000" is no nine thousand beside an amount of 9.00.
    .map((number) =>
      number.count && number.size > amount
        ? { ...number, size: Math.round(100 * number.count) }
        : number,
    );
  const counts = numbers
    .filter(({ count }) => count)
    .sort((a, b) => Number(b.bare) - Number(a.bare) || a.count! - b.count!);
  for (const number of counts) {
    const count = number.count!;
    const unit = numbers.find(
      (other) =>
        other !== number &&
        Math.abs(other.size * count - amount) <=
          Math.min(Math.ceil(count / 2), MOST_ROUNDING),
    );
    // What is sold by weight is one dish.
    if (unit)
      return Number.isInteger(count)
        ? { count, unitPrice: unit.size, proven: true }
        : { count: 1, unitPrice: amount, proven: true };
  }

  // "1  400.00  80.00  320.00" has a column for the discount.
  const [first, second, off] = numbers.slice(-3);
  if (
    off &&
    Number.isInteger(first!.count) &&
    first!.count! * second!.size - off.size === amount
  )
    return { count: first!.count, unitPrice: null, proven: true };

  // In "12 Pork BBQ  85  1020", a price with no decimals looks like a count.
  if (
    lead &&
    numbers.some(({ size, bare }) => bare && size * lead.count === amount)
  )
    return { count: lead.count, unitPrice: amount / lead.count, proven: true };

  // "4 150.00" and "4 @150.00" may be read as one number.
  for (const { size } of numbers) {
    const digits = String(size);
    for (const [countEnd, unitStart] of [
      [1, 1],
      [1, 2],
      [2, 2],
    ]) {
      const [count, unitPrice] = [
        Number(digits.slice(0, countEnd)),
        Number(digits.slice(unitStart)),
      ];
      if (count * unitPrice === amount)
        return { count, unitPrice, proven: true };
    }
  }

  // Alone, "2.00" is a count if that is fewer units than it would give as a price.
  const counted = counts.find(
    ({ count, size, bare }) =>
      Number.isInteger(count) &&
      (bare
        ? count! < 10 || (count! < 100 && size !== amount)
        : count! * size < amount),
  );
  return {
    count: counted?.count ?? null,
    unitPrice: numbers.findLast((other) => other !== counted)?.size ?? null,
    proven: false,
  };
}
