import type { Centavos } from '../../money';
import type { Print } from '../print';
import { rankBy } from '../ranking';

/** The sizes that a printed amount may have, with their chances, likeliest first. */
export type Amounts = Map<Centavos, number>;

/** The amount at the end of a row, and the columns that it takes. */
export type Tail = {
  digits: string;
  /** `smudged` has another mark for its decimal point, or one decimal; `bare` has none. */
  form: 'decimal' | 'smudged' | 'bare';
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

const SIGN = String.raw`(?<sign>(?:[-(~] ?)?(?:(?:[$₱]|\b(?:PHP|Php|USD|P|S)) {0,8})?-?)`;
/** A tax code such as V, VA or T1. */
const FLAG = String.raw`(?<close> ?[-)])?(?: {0,3}(?![AaPp][Mm])[A-Za-z*#]{1,2}\d?| \d[A-Z]\d?)?[ .,:'*|]*$`;
const WHOLE = String.raw`(?:\d{1,3}(?:(?:, ?|\.)\d{3}){1,2}|\d{1,8})`;

const FORMS = (
  [
    // A third decimal is a tax flag that was read as a digit.
    [
      'decimal',
      String.raw`(?<digits>${WHOLE} ?[.,]{1,2} {0,2}\d ?\d|(?<![\w.])\.\d\d)(?:(?<!,\d\d)\d| [01])?`,
    ],
    [
      'smudged',
      String.raw`(?<![\d:/-])(?<digits>${WHOLE}[ :;'-]\d\d|${WHOLE}\.\d)`,
    ],
    [
      'bare',
      String.raw`(?<=^|[ $₱P(]| -)(?<digits>\d{1,3}(?:,\d{3})+|\d{1,7})`,
    ],
  ] as const
).map(([form, body]) => ({
  form,
  pattern: new RegExp(`${SIGN}(?<!\\d)${body}${FLAG}`),
}));

/** Puts digits back where a figure was read with letters in it, as in "1O5.OO". */
export const withDigits = (text: string) =>
  text.replace(
    /(?<=^|[\s$₱@-])[\dOoDQIliTZGB][\dOoDQCUIliZSGB,]{0,8}\.[\dOoDQCUIliZSGB]{2}(?![a-z]{2})/g,
    (figure) =>
      /\d/.test(figure)
        ? figure.replace(/[a-z]/gi, (letter) => LOOKALIKES[letter]!)
        : figure,
  );

export function tailOf(row: string): Tail | null {
  const text = withDigits(row.trimEnd());
  for (const { form, pattern } of FORMS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const { sign = '', digits = '', close = '' } = match.groups!;
    // A dash may end a row of leaders, or only part a dish from its price: "Tea - 2.50".
    const isDash =
      /[-.]$/.test(text.slice(0, match.index)) ||
      /^[a-z)] - /i.test(text.slice(Math.max(0, match.index - 2)));
    return {
      digits: digits.replace(/\.\d$/, '$&0').replace(/\D/g, ''),
      form,
      negative:
        (/[-~]/.test(sign) && !isDash) ||
        close.includes('-') ||
        sign.includes('('),
      start: match.index,
      end: match.index + sign.length + digits.length,
    };
  }
  return null;
}

export const endsInPrice = (text: string) => tailOf(text)?.form === 'decimal';

/** Numbers alone, with at most a currency or a tax flag. */
export const isFigures = (text: string) =>
  /\d/.test(text) &&
  !/[a-z]{3}|^\W*[a-z]{2}/i.test(withDigits(text).replace(/php|usd/gi, ''));

/**
 * Every amount that a row may end in. Bare digits have lost their decimal
 * point, unless this is a till that prints `wholeUnits`.
 */
export function amountsOf({ spellings }: Print, wholeUnits: boolean): Amounts {
  const amounts: Amounts = new Map();
  const add = (amount: Centavos, chance: number) =>
    amounts.set(amount, (amounts.get(amount) ?? 0) + chance);
  for (const { text, chance } of spellings) {
    // Such a till prints no decimals, so what follows its figure is a misread tax flag.
    const tail = tailOf(
      wholeUnits
        ? text.replace(/(?<=  \d+) \S{1,3}$/, '').replace(/\.(?=\d{3}$)/, ',')
        : text,
    );
    if (!tail) continue;
    const figure = Number(tail.digits);
    // Double-width print, or a lost comma, puts a space inside the amount.
    const [, lead] =
      /(?:^|[^\d.,])(\d{1,2}) $/.exec(text.slice(0, tail.start)) ?? [];
    if (lead) add(Number(lead + tail.digits), chance * 0.2);
    if (tail.form !== 'bare') add(figure, chance);
    else {
      const whole = wholeUnits ? 0.9 : tail.digits.length < 3 ? 0.5 : 0.1;
      add(figure * 100, chance * whole);
      add(figure, chance * (1 - whole));
    }
  }
  return new Map(rankBy(amounts, ([, chance]) => chance));
}

export const likeliest = (amounts: Amounts): Centavos =>
  amounts.keys().next().value ?? 0;

/** Menus favour whole prices, and prices that end in 0, 5 or 9. */
export function popularityOf(price: Centavos): number {
  if (price % 100 !== 0) return [0, 5, 9].includes(price % 10) ? 2 : 1;
  return price < 40_00 || [0, 5, 9].includes((price / 100) % 10) ? 16 : 4;
}
