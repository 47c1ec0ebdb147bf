import type { Centavos } from '../../money';
import type { TextRow } from '../layout/boxes';
import { ocrTextOf, type Spelling } from '../ocrText';
import {
  endsInPrice,
  isPrice,
  trailingAmountOf,
  type AmountChances,
  type Notation,
  type TrailingAmount,
} from './amounts';
import {
  cellsOf,
  COLUMN_GAP,
  textOf,
  tidyLabel,
  wordsOf,
  type Cells,
  type Quantity,
} from './cells';
import { isOneOf, kindOf, mentions, type RowKind } from './kinds';

/** One row parsed by itself. `inContext` revises it by the rows around it. */
export type ParsedRow = TextRow &
  Cells & {
    index: number;
    label: string;
    kind: RowKind;
    tail: TrailingAmount | null;
  };

export type RowWithAmount = ParsedRow & { tail: TrailingAmount };

/** A row that ends in an amount. */
export type PricedRow = RowWithAmount &
  Quantity & {
    amounts: AmountChances;
    /** Printed as this till prints its amounts, and in their column. */
    regular: boolean;
    /** The smallest step that the till prints: a centavo, or a whole peso. */
    precision: Centavos;
    /** These three are explained at `Position`, in weights.ts. */
    slight: boolean;
    recap?: boolean;
    amongDishes?: boolean;
  };

const MOST_ROWS = 1000;
const WIDEST_ROW = 240;
/** Words to the right of a price: a remark, handwriting, or something beside the paper. */
const AFTER_PRICE =
  /(?<=[A-Za-z].*\d\.\d\d[A-Z]?)(?: {2,}(?!.*\d[.,: ]\d|.*\d{3})\S.*| ?\([A-Za-z ]+\))$/;
/** "2 @ 5.00" alone gives a unit price, and leaves the amount to another row. */
const UNIT_PRICE_ONLY = /@ ?$|^[^A-Za-z]*@ *$|^ *\(?[\d.]+ ?[xX×] ?$/;

/** Makes two rows of "Subtotal 19.00  Tax 1.57". */
function splitSums(row: TextRow): TextRow[] {
  const [first] = /^.*?\d\.\d\d(?= +[a-z]{3}.*\d\.\d\d)/i.exec(row.text) ?? [];
  if (!first || !['subtotal', 'tax', 'detail'].includes(kindOf(first)))
    return [row];
  const rest = row.spellings.map(({ text, chance }) => ({
    text: text.slice(first.length).padStart(text.length),
    chance,
  }));
  return [
    { ...row, ...ocrTextOf([{ text: first, chance: 1 }], row.clarity) },
    { ...row, ...ocrTextOf(rest, row.clarity) },
  ];
}

/** A stock code, a flag or a time, before a count and a name. */
const BEFORE_COUNT =
  /^ *(?:[A-Z]{0,2}\d{2,}|[A-Z][A-Z\d]?|\d\d?:\d\d ?(?:[AP]M)?)(?= +\d\d? +(?![Pp][Cc])[A-Za-z]{2}.* \S*\d[.,]\d\d)/;

/** Blanks a column that stands in front of the counts on most lines. */
function withoutCodeColumn(rows: TextRow[]): TextRow[] {
  const coded = rows.filter(({ text }) => BEFORE_COUNT.test(text));
  if (coded.length < 2) return rows;
  const others = rows.filter(
    (row) =>
      !coded.includes(row) &&
      endsInPrice(row.text) &&
      kindOf(row.text) === 'item',
  );
  if (coded.length < 2 * others.length) return rows;
  const blank = ({ text, chance }: Spelling) => ({
    text: text.replace(BEFORE_COUNT, ({ length }) => ' '.repeat(length)),
    chance,
  });
  return rows.map((row) =>
    coded.includes(row)
      ? { ...row, ...ocrTextOf(row.spellings.map(blank), row.clarity) }
      : row,
  );
}

/** A figure that runs on from a dish's name, as in "Combo 12", is no amount. */
function amountIn(text: string, notation?: Notation): TrailingAmount | null {
  const tail = trailingAmountOf(text, notation);
  const before = text.slice(0, tail?.start);
  if (!tail || UNIT_PRICE_ONLY.test(before)) return null;
  const inLabel =
    !isPrice(tail) &&
    /[^\s:] ?$/.test(before) &&
    !/[$₱]/.test(text) &&
    ['item', 'section'].includes(kindOf(before));
  return inLabel ? null : tail;
}

function parseRow(
  printed: TextRow,
  index: number,
  notation?: Notation,
): ParsedRow {
  const clip = (text: string) =>
    text.slice(0, WIDEST_ROW).replace(AFTER_PRICE, '');
  const spellings = printed.spellings.map(({ text, chance }) => ({
    text: clip(text),
    chance,
  }));
  // A worn amount is often likelier as letters, so a spelling with a figure in its column comes first.
  const isPriced = ({ text, chance }: Spelling, rank: number) =>
    (rank === 0 || (chance > 0.03 && /\S {2,}\S+( \S+)?$/.test(text))) &&
    amountIn(text, notation);
  const text = spellings.find(isPriced)?.text ?? clip(printed.text);
  const row = { ...printed, text, spellings };
  const tail = amountIn(text, notation);
  const cells = cellsOf(wordsOf(row, tail?.start));
  const kind =
    cells.name.length > 0 ? kindOf(text.slice(0, tail?.start)) : 'item';
  // Worn headings are still words that stand in columns.
  const isHeading =
    !tail &&
    kind === 'item' &&
    cells.name.slice(1).filter(({ gap }) => gap >= COLUMN_GAP).length > 1 &&
    mentions(text, 'column', 'amount', 'items');
  return {
    ...row,
    ...cells,
    index,
    label: tidyLabel(textOf(cells.name)),
    kind: isHeading ? 'heading' : kind,
    tail,
  };
}

export const isSum = (row: { kind: RowKind }) =>
  isOneOf(row, 'subtotal', 'total', 'payment', 'change');

/** "149.000" is a price with a misread tax flag, unless the till prints its sums that way too. */
function printsThousands(rows: ParsedRow[]): boolean {
  const votesFor = (some: ParsedRow[]) =>
    some.reduce((votes, { text }) => {
      const form = trailingAmountOf(text, 'thousands')?.form;
      return votes + Number(form === 'grouped') - Number(form === 'decimal');
    }, 0);
  // Whole pesos pass a thousand too, but mostly in the sums.
  const small = rows.filter(
    ({ kind, tail }) =>
      kind === 'item' && tail?.form === 'bare' && tail.digits.length === 3,
  );
  return votesFor(rows.filter(isSum)) >= 0 && votesFor(rows) > 4 * small.length;
}

export function parseRows(printed: TextRow[]) {
  const split = withoutCodeColumn(printed.slice(0, MOST_ROWS)).flatMap(
    splitSums,
  );
  const rows = split.map((row, index) => parseRow(row, index));
  const thousands = printsThousands(rows);
  return {
    rows: thousands
      ? split.map((row, index) => parseRow(row, index, 'thousands'))
      : rows,
    thousands,
  };
}
