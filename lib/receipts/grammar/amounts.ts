import { distance } from 'fastest-levenshtein';
import type { Centavos } from '../../money';
import type { Spelling } from '../ocrText';
import { rankBy } from '../ranking';
import { WEIGHTS } from './weights';

/** The sizes that a printed amount may have, with their chances, likeliest first. */
export type AmountChances = Map<Centavos, number>;

/** How a till prints money: as 1,250.00, as 1,250, or always in thousands, as 38.000. */
export type Notation = 'decimals' | 'whole' | 'thousands';

/** The amount at the end of a row, and where in the row's text it stands. */
export type TrailingAmount = {
  digits: string;
  /** `smudged` has another mark for its decimal point, or one decimal; `grouped` and `bare` have none. */
  form: 'decimal' | 'grouped' | 'smudged' | 'bare';
  negative: boolean;
  start: number;
  end: number;
};

const LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  C: '0',
  U: '0',
  I: '1',
  l: '1',
  i: '1',
  T: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};

export const CURRENCY = String.raw`S?\$|[₱₹]|\b(?:P[Hh][Pp]|USD|SGD|MYR|IDR|INR|RM|R[PpSs]\.?|P)`;
/** A currency sign that the recognizer does not know comes out as a letter. */
const SIGN = String.raw`(?<sign>(?:(?:\(-\)|[-(~]) ?)?(?:(?:${CURRENCY}|(?<!\S)[SFR?#£¥](?! )) {0,8})?[-(]?)`;
/** A tax code such as V, VA, T1 or ZRL. */
const FLAG = String.raw`(?:[/,.]-|(?<close> ?[-)]))?(?: {0,3}(?![AaPp][Mm])[A-Za-z*#]{1,2}\d?| \d[A-Z]\d?|(?<=\.\d\d) {1,3}[A-Z]{3})?[ .,:'*|]*$`;
const WHOLE = String.raw`(?:\d{1,3}(?:(?:, ?|\.)\d{3}){1,2}|\d{1,8})`;

const formOf = (form: TrailingAmount['form'], body: string) => ({
  form,
  pattern: new RegExp(`${SIGN}(?<!\\d)${body}${FLAG}`),
});

// A third decimal is a tax flag that was read as a digit.
const DECIMAL = formOf(
  'decimal',
  String.raw`(?<digits>${WHOLE} ?[.,]{1,2} {0,2}\d ?\d|(?<![\w.])\.\d\d)(?:(?<!, ?\d\d)\d| [01])?`,
);
const GROUPED = formOf(
  'grouped',
  String.raw`(?<digits>\d{1,3}(?: ?[.,] ?\d ?\d ?\d){1,2})`,
);
const UNCLEAR = [
  formOf(
    'smudged',
    String.raw`(?<![\d:/-])(?<digits>${WHOLE}[ :;'-]\d\d|${WHOLE}\.\d)`,
  ),
  formOf(
    'bare',
    String.raw`(?<=^|[ :$₱PpMF?(]|[ :]-|R[PpSs]\.?)(?<digits>\d{1,3},\d{5}|\d{1,7})`,
  ),
];

/** Puts digits back where a figure was read with letters in it, as in "1O5.OO". */
export const withDigits = (text: string) =>
  text.replace(
    /(?<=^|[\s$₱@-])[\dOoDQIliTZGB][\dOoDQCUIliZSGB,]{0,8}\.[\dOoDQCUIliZSGB]{2}(?![a-z]{2})/g,
    (figure) =>
      /\d/.test(figure)
        ? figure.replace(/[a-z]/gi, (letter) => LOOKALIKES[letter]!)
        : figure,
  );

export function trailingAmountOf(
  row: string,
  notation?: Notation,
): TrailingAmount | null {
  const text = withDigits(row.trimEnd());
  const clear =
    notation === 'thousands' ? [GROUPED, DECIMAL] : [DECIMAL, GROUPED];
  for (const { form, pattern } of [...clear, ...UNCLEAR]) {
    const match = pattern.exec(text);
    if (!match) continue;
    const { sign = '', digits = '', close = '' } = match.groups!;
    // A dash may end a row of leaders, or only part a dish from its price: "Tea - 2.50".
    const isDash = /(?:[-.]-.|[a-z)] - )$/i.test(
      text.slice(0, match.index + 2),
    );
    return {
      digits: digits.replace(/\.\d$/, '$&0').replace(/\D/g, ''),
      form,
      negative: (/[-~(]/.test(sign) && !isDash) || close.includes('-'),
      start: match.index,
      end: match.index + sign.length + digits.length,
    };
  }
  return null;
}

/** Printed as only money is. */
export const isPrice = (tail: TrailingAmount | null) =>
  tail?.form === 'decimal' || tail?.form === 'grouped';

export const endsInPrice = (text: string) => isPrice(trailingAmountOf(text));

const AROUND_FIGURES = new RegExp(
  `(?:${CURRENCY})(?![A-Za-z])|(?<=\\.\\d\\d) +[A-Z]{3}$`,
  'g',
);

/** Numbers alone, with at most a currency or a tax flag. */
export const isFigures = (text: string) =>
  /\d/.test(text) &&
  !/[a-z]{3}|^\W*[a-z]{2}/i.test(withDigits(text).replace(AROUND_FIGURES, ''));

/** The chance that digits with no decimal point are whole pesos, and have not lost it. */
function chanceOfWhole({ form, digits }: TrailingAmount, notation: Notation) {
  if (form === 'decimal' || form === 'smudged') return 0;
  if (notation === 'thousands') return 1;
  if (notation === 'whole' || form === 'grouped') return 0.9;
  return digits.length < 3 ? 0.5 : 0.2;
}

/** Every amount that a row may end in. */
export function amountsOf(
  spellings: Spelling[],
  notation: Notation,
): AmountChances {
  const amounts: AmountChances = new Map();
  const add = (amount: Centavos, chance: number) =>
    chance > 0 && amounts.set(amount, (amounts.get(amount) ?? 0) + chance);
  for (const { text, chance } of spellings) {
    // Such a till prints no decimals, so what follows its figure is a misread tax flag.
    const tail =
      notation === 'whole'
        ? trailingAmountOf(text.replace(/(?<=  \d+) \S{1,3}$/, ''), 'thousands')
        : trailingAmountOf(text, notation);
    if (!tail) continue;
    const whole = chanceOfWhole(tail, notation);
    // Double-width print, or a lost comma, puts a space inside the amount.
    const [, lead = ''] =
      /(?:^|[^\d.,])(\d{1,5}) \d$/.exec(text.slice(0, tail.start + 1)) ?? [];
    for (const [digits, share] of [
      [tail.digits, 1],
      [lead + tail.digits, lead ? (tail.digits[0] === '0' ? 2 : 0.2) : 0],
    ] as const) {
      add(Number(digits) * 100, chance * share * whole);
      add(Number(digits), chance * share * (1 - whole));
    }
  }
  return new Map(
    rankBy(amounts, ([, chance]) => chance).map(([amount, chance]) => [
      amount,
      Math.min(chance, 1),
    ]),
  );
}

export const likeliest = ({ amounts }: { amounts: AmountChances }): Centavos =>
  amounts.keys().next().value ?? 0;

/** The chance that the print says `amount`. Worn print may be a digit or two off every spelling. */
export function chanceOf(
  { amounts }: { amounts: AmountChances },
  amount: Centavos,
) {
  const seen = likeliest({ amounts });
  const wear = 1 - (amounts.get(seen) ?? 1);
  const { clear, worn } = WEIGHTS.print.digitsOff[
    distance(String(seen), String(amount)) - 1
  ] ?? { clear: 0, worn: 0 };
  const nearMiss = clear + worn * wear;
  return Math.max(amounts.get(amount) ?? 0, nearMiss);
}

/** Menus favour whole prices, and prices that end in 0, 5 or 9. */
export function priorOfPrice(price: Centavos): number {
  if (price % 100 !== 0) return [0, 5, 9].includes(price % 10) ? 2 : 1;
  return price < 40_00 || [0, 5, 9].includes((price / 100) % 10) ? 16 : 4;
}

/** Philippine prices include 12% VAT. */
export const VAT = 0.12;

export const netOfVat = (gross: Centavos): Centavos =>
  Math.round(gross / (1 + VAT));

export const vatIn = (gross: Centavos): Centavos => gross - netOfVat(gross);

const COINS = [5, 10, 25, 50, 1_00, 5_00, 100_00, 500_00, 1000_00];

/** Whether a till would print `total` for `exact`: to a coin that is small beside it, or a centavo off. */
export function roundsTo(exact: Centavos, total: Centavos): boolean {
  const gap = Math.abs(total - exact);
  return (
    gap === 1 ||
    COINS.some(
      (coin) =>
        gap > 0 &&
        gap < coin &&
        total % coin === 0 &&
        coin <= Math.max(10, total / (coin > 1_00 ? 200 : 100)) &&
        // Whole pesos need no rounding, so such a gap is a misread digit.
        (coin > 5_00 ? total >= 20_000_00 : exact % 1_00 !== 0),
    )
  );
}
