import { printOf, type Print, type Spelling } from '../print';
import { tailOf, type Tail } from './amounts';
import { describe, type Description } from './description';
import { kindOf, type Kind } from './kinds';

/** One row taken apart, with the columns at which its parts stand. */
export type Fields = Description & {
  print: Print;
  kind: Kind;
  tail: Tail | null;
  indent: number;
  labelStart: number;
  labelEnd: number;
  /** Where the first figure after the label starts. */
  figuresStart: number;
};

const WIDEST_ROW = 240;
/** Words well to the right of a price: handwriting, or something beside the paper. */
const STRAY = /(?<=[A-Za-z].*\d\.\d\d[A-Z]?) {2,}(?!.*\d[.,: ]\d|.*\d{3})\S.*$/;
/** "2 @ 5.00" alone gives a unit price, and leaves the amount to another row. */
const UNIT_PRICE_ONLY = /(?:@|^ *\(?[\d.]+ ?[xX×]) ?$/;

export const hasWords = (label: string) =>
  /[a-z].*[a-z]|[a-z#] ?\d|\d[a-z%]/i.test(label);

export const hasDecimals = ({ tail }: Fields) => tail?.form === 'decimal';

/** Makes two rows of "Subtotal 19.00  Tax 1.57". */
export function splitSums(row: Print): Print[] {
  const [first] = /^.*?\d\.\d\d(?= +[a-z]{3}.*\d\.\d\d)/i.exec(row.text) ?? [];
  if (!first || !['subtotal', 'tax'].includes(kindOf(first))) return [row];
  const rest = row.spellings.map(({ text, chance }) => ({
    text: text.slice(first.length).padStart(text.length),
    chance,
  }));
  return [
    printOf([{ text: first, chance: 1 }], row.clarity),
    printOf(rest, row.clarity),
  ];
}

/** A figure that runs on from a dish's name, as in "Combo 12", is no amount. */
function amountIn(text: string): Tail | null {
  const ending = tailOf(text);
  const before = text.slice(0, ending?.start);
  if (!ending || UNIT_PRICE_ONLY.test(before)) return null;
  const inLabel =
    ending.form !== 'decimal' &&
    /[^\s:] ?$/.test(before) &&
    !/[$₱]/.test(text) &&
    kindOf(before) === 'item';
  return inLabel ? null : ending;
}

export function fieldsOf(row: Print): Fields {
  const clip = (text: string) => text.slice(0, WIDEST_ROW).replace(STRAY, '');
  const spellings = row.spellings.map((spelling) => ({
    ...spelling,
    text: clip(spelling.text),
  }));
  // A worn amount is often likelier as letters, so a spelling with a figure in its column comes first.
  const isPriced = ({ text, chance }: Spelling, rank: number) =>
    (rank === 0 || (chance > 0.03 && /\S {2,}\S+( \S+)?$/.test(text))) &&
    amountIn(text);
  const text = spellings.find(isPriced)?.text ?? clip(row.text);
  const tail = amountIn(text);

  const head = text.slice(0, tail?.start);
  const description = describe(
    head,
    Number(tail?.digits) * (tail?.form === 'bare' ? 100 : 1),
  );
  const indent = Math.max(0, text.search(/\S/));
  const labelStart = Math.max(
    indent,
    head.indexOf(description.label.slice(0, 2)),
  );
  const labelEnd = labelStart + description.label.length;
  return {
    ...description,
    print: { ...row, text, spellings },
    kind: kindOf(head),
    tail,
    indent,
    labelStart,
    labelEnd,
    figuresStart:
      labelEnd + Math.max(0, text.slice(labelEnd).search(/(?<= )[-$₱P@\d]/)),
  };
}
