import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import type { TextRow } from '../layout/boxes';
import { bestBy, median } from '../ranking';
import { tidyLabel } from './cells';
import { tillWordsIn } from './tillWords';

const CURRENCY_SIGNS = {
  MYR: /\bRM ?\d|\(RM\)|\bMYR\b|\bsdn\.? ?bhd/i,
  INR: /\b[CS]GST|GSTIN|\bRs\.? ?\d|₹/,
  SGD: /singapore|\bSGD\b|\bpte\.? ?ltd/i,
  PHP: /₱|\bphp|\b[vu]at(able)?\b/i,
  USD: /\$ ?\d/,
};
export type Currency = keyof typeof CURRENCY_SIGNS | 'IDR';

/** With no sign of where it is from, no bill comes to this little in pesos, nor to this much. */
const PESO_BILLS = { least: 200_00, most: 60_000_00 };

/** Only for what a receipt's habits depend on, such as the order of a date. Amounts are never converted. */
export function currencyOf(
  rows: TextRow[],
  total: number,
  thousands: boolean,
): Currency {
  if (thousands && total > 20_000_00) return 'IDR';
  const text = rows.map((row) => row.text).join('\n');
  const [signed] =
    Object.entries(CURRENCY_SIGNS).find(([, sign]) => sign.test(text)) ?? [];
  if (signed) return signed as Currency;
  if (total > PESO_BILLS.most) return 'IDR';
  return total < PESO_BILLS.least ? 'USD' : 'PHP';
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?<month>${MONTHS.join('|')})[a-z]*\\.?`;
const YEAR = String.raw`(?<year>20\d\d|\d\d(?![\d:]))`;
const DATES = [
  String.raw`(?<year>20\d\d)([-/.])(?<month>\d\d?)\2(?<day>\d\d?)`,
  String.raw`(?<first>\d\d?)([-/.])(?<second>\d\d?)\2${YEAR}`,
  String.raw`(?<day>\d\d?)[-/ ]?${MONTH}[-/ ,']*${YEAR}`,
  String.raw`${MONTH} ?(?<day>\d\d?)[ ,.']+${YEAR}`,
].map((pattern) => new RegExp(`(?<![\\d-])${pattern}`, 'i'));
/** A Philippine receipt also dates the till's permit. */
const OF_PERMIT = /issued|valid|until|accr|permit|ptu|expir/i;

/** The date in some text, as yyyy-MM-dd. */
export function dateIn(text: string, monthFirst = true): string | null {
  if (OF_PERMIT.test(text)) return null;
  for (const pattern of DATES) {
    const {
      year,
      month = '',
      day,
      first,
      second,
    } = pattern.exec(text)?.groups ?? {};
    if (!year) continue;
    const orders = [
      [first, second],
      [second, first],
    ];
    const readings = day
      ? [[MONTHS.indexOf(month.toLowerCase()) + 1 || month, day]]
      : monthFirst
        ? orders
        : orders.reverse();
    for (const [monthOfYear, dayOfMonth] of readings) {
      const parts = [
        2000 + (Number(year) % 100),
        Number(monthOfYear) - 1,
        Number(dayOfMonth),
      ] as const;
      if (isExists(...parts))
        return lightFormat(new Date(...parts), 'yyyy-MM-dd');
    }
  }
  return null;
}

export function dateOf(rows: TextRow[], currency: Currency): string | null {
  const monthFirst = currency === 'PHP' || currency === 'USD';
  return rows.map(({ text }) => dateIn(text, monthFirst)).find(Boolean) ?? null;
}

export const SHOP_ROWS = 3;
const GREETING = /^\W*(?:welcome(?: to)?|mabuhay|thank you.*)\W*/i;
/** An address, an owner, or what kind of paper this is. */
const NOT_A_NAME =
  /\d{3}| \d+$|[:#@]|^\d+ .*,|\b(?:st|ave|rd|road|blvd|floor|brgy|by|official|receipt|invoice|copy|www)\b|\b[gl2-5]\/f\b/i;

/** The shop's name: the first of the top rows that could be one, unless another is much larger. */
export function shopOf(header: TextRow[]): string | null {
  const sizeOf = ({ boxes }: TextRow) =>
    median(boxes.map(({ height }) => height)) || 1;
  const names = header
    .slice(0, SHOP_ROWS + 1)
    .map((row, rank) => ({
      row,
      rank,
      name: tidyLabel(row.text.replace(GREETING, '').replace(/\s+/g, ' ')),
    }))
    .filter(
      ({ row, name }) =>
        row.clarity > 0.85 &&
        /[a-z]{3}/i.test(name) &&
        !NOT_A_NAME.test(name) &&
        !dateIn(name) &&
        !tillWordsIn(name).mostly,
    );
  return (
    bestBy(names, ({ row, rank }) => sizeOf(row) * 0.75 ** rank)?.name ?? null
  );
}
