import { sum, type Centavos } from '../../money';
import { similarity } from '../ocrText';
import { likeliest, roundsTo, vatIn } from './amounts';
import { columnOf, hasWords } from './cells';
import { isOneOf, kindOf, mentions, spellOut, type RowKind } from './kinds';
import { isSum, type ParsedRow, type PricedRow } from './parseRows';
import { firstSumIn, isDish, markRecaps } from './recaps';
import { tillWordsIn } from './tillWords';

const startOf = (row: ParsedRow) => (row.lead ?? row.name[0])?.from ?? NaN;

const amountStartOf = (row: PricedRow) => columnOf(row, row.tail.start);

const endOf = (row: ParsedRow) => row.name.at(-1)?.to ?? NaN;

const isUnknown = (row: { kind: RowKind }) =>
  isOneOf(row, 'item', 'section', 'detail');

/** A charge under the label that it spells with the unpriced rows above or below it. */
function withWholeLabel(
  row: PricedRow,
  all: ParsedRow[],
  taken: Set<ParsedRow>,
): PricedRow {
  const opens = ({ label }: ParsedRow) => /^(?:less|add)\b/i.test(label);
  function joinedTo(...offsets: number[]) {
    const others = offsets.map((offset) => all[row.index + offset]);
    const isLoose = (other?: ParsedRow): other is ParsedRow =>
      !!other &&
      !other.tail &&
      !taken.has(other) &&
      other.kind !== 'detail' &&
      hasWords(other.text);
    if (!others.every(isLoose)) return undefined;
    const parts = offsets[0]! < 0 ? [...others, row] : [row, ...others];
    if (parts.slice(1).some((part) => part.apart || opens(part)))
      return undefined;
    const label = parts
      .map((part) => part.label)
      .join(' ')
      .trim();
    const kind = kindOf(label);
    const [other] = others as [ParsedRow];
    const aligned =
      Math.abs(startOf(other) - startOf(row)) < 3 ||
      (Math.abs(endOf(other) - endOf(row)) < 1 &&
        endOf(row) > amountStartOf(row) - 8);
    // A form prints some labels with no amount, and those name nothing else.
    const completes = isUnknown(row)
      ? !isUnknown({ kind }) ||
        (offsets.join() === '-1' &&
          row.name.length === 1 &&
          !/[\d:]/.test(other.text))
      : isOneOf(
          row,
          'fee',
          'service',
          'deposit',
          'discount',
          'tax',
          'vatRelief',
          'payment',
        ) &&
        (row.kind === 'fee' || kind !== other.kind || kind === row.kind) &&
        (tillWordsIn(other.label).words.length > 0 ||
          (row.name.length === 1 && row.kind === 'fee'));
    if (hasWords(row.label) && !(aligned && completes)) return undefined;
    others.forEach((each) => taken.add(each));
    return { ...row, label, kind };
  }
  // The row below may be the start of the next label, which has the better claim if it is unknown without it.
  const next = all[row.index + 2];
  const isFree =
    isUnknown(row) || !next?.tail || isSum(next) || next.name.length > 1;
  return (
    joinedTo(-1) ??
    joinedTo(-2, -1) ??
    (isFree ? joinedTo(1) : undefined) ??
    row
  );
}

/** "18% 7.20": a suggested tip under the total, and a charge above it. */
const BARE_PERCENTAGE = /^[^\w-]*\d\d(\.\d+)? ?%[^a-z-]*(tip|total|$)/i;

function kindAmongLines(
  row: PricedRow,
  earlier: PricedRow[],
  all: ParsedRow[],
): RowKind {
  if (!row.tail.negative) return row.kind;
  const above = all[row.index - 1];
  const cancels = (line: PricedRow) =>
    isDish(line) &&
    (similarity(line.label, row.label) >= 0.65 ||
      (row.kind === 'item' &&
        (!!row.count || similarity(line.label, row.label) > 0.4) &&
        likeliest(line) === likeliest(row)));
  if (mentions(row.label, 'void') || (above?.kind === 'void' && !above.tail))
    return 'void';
  if (isOneOf(row, 'vatRelief', 'tax', 'aside')) return 'vatRelief';
  if (row.kind !== 'discount' && earlier.some(cancels)) return 'void';
  return row.kind === 'deposit' ? 'deposit' : 'discount';
}

const signed = (row: PricedRow) =>
  (row.tail.negative || isOneOf(row, 'discount', 'vatRelief') ? -1 : 1) *
  likeliest(row);

const MOST_CHARGES = 8;

/** Each total that a sum makes with some of the charges under it. */
const totalsWithSomeCharges = ([first, ...rows]: PricedRow[]): Centavos[] =>
  rows
    .filter((row) =>
      isOneOf(row, 'service', 'fee', 'tax', 'discount', 'vatRelief'),
    )
    .slice(-MOST_CHARGES)
    .reduce(
      (totals, row) => totals.flatMap((total) => [total, total + signed(row)]),
      [signed(first!)],
    );

/** A senior's share, which the next rows take VAT from, or a sum that they break down. */
function headsDeductions(row: PricedRow, later: PricedRow[]): boolean {
  const next = later.slice(0, 2);
  const amounts = next.map(likeliest);
  return (
    amounts.includes(vatIn(likeliest(row))) ||
    (sum(amounts) === likeliest(row) &&
      next.some(({ label }) => mentions(label, 'senior', 'pwd')))
  );
}

function kindBelowLines(
  row: PricedRow,
  earlier: PricedRow[],
  later: PricedRow[],
): RowKind {
  const { label } = row;
  const spelledOut = (isUnknown(row) || row.kind === 'fee') && spellOut(label);
  const kind = spelledOut ? kindOf(spelledOut) : row.kind;
  const lastTotal = earlier.findLast((each) => each.kind === 'total');
  const lastSum = earlier.findLast(
    (each) =>
      isOneOf(each, 'total', 'subtotal') ||
      (each.kind === 'net' && each === earlier.find(({ recap }) => recap)),
  );
  const totalFollows = later.some(
    (each) => each.kind === 'total' && likeliest(each) > 0,
  );

  // "VAT" is too short to survive a worn letter, but its size is known.
  if (
    tillWordsIn(label).words.join() === 'less' &&
    !/\d/.test(label) &&
    lastSum &&
    likeliest(row) === vatIn(likeliest(lastSum))
  )
    return 'vatRelief';
  if (row.tail.negative) {
    if (isOneOf({ kind }, 'tax', 'aside', 'net')) return 'vatRelief';
    return kind;
  }
  if (kind === 'discount' && headsDeductions(row, later)) return 'aside';
  if (kind === 'heading' || (kind === 'detail' && row.recap)) return 'subtotal';
  // "Total qty 3" may share its row with the total itself.
  if (
    kind === 'detail' &&
    mentions(label, 'total') &&
    lastSum &&
    likeliest(row) > likeliest(lastSum) / 2
  )
    return 'total';
  if (later[0]?.kind === 'total' && similarity(label, 'tax') > 0.6)
    return 'tax';
  if (BARE_PERCENTAGE.test(row.text)) return lastTotal ? 'aside' : 'service';
  // With no rate, between two plain totals, it is the blank that a guest fills in by hand.
  if (
    similarity(label.slice(-8), 'gratuity') > 0.8 &&
    !/\d|auto/i.test(label) &&
    earlier.at(-1)?.kind === 'total' &&
    !mentions(later[0]?.label ?? '', 'due', 'balance')
  )
    return 'tip';
  // "Charge" is also how a card pays.
  if (
    kind === 'service' &&
    lastTotal &&
    likeliest(row) === likeliest(lastTotal)
  )
    return 'payment';

  if (
    !lastSum ||
    totalFollows ||
    earlier.some((each) => each.kind === 'change')
  )
    return kind;
  const since = earlier.slice(earlier.indexOf(lastSum));
  const running = sum(since.map(signed));
  const totals =
    kind === 'item' ? [running, ...totalsWithSomeCharges(since)] : [running];
  const sumsUp = [...row.amounts.keys()]
    .slice(0, 2)
    .some(
      (amount) =>
        roundsTo(running, amount) ||
        (totals.includes(amount) && amount !== likeliest(lastSum)),
    );
  // The last of several sums is the amount due, whatever the till calls it.
  const isLastSum =
    !lastTotal &&
    isOneOf({ kind }, 'net', 'subtotal') &&
    !mentions(label, 'vat', 'vatable', 'items');
  return (sumsUp && !isOneOf({ kind }, 'payment', 'change')) || isLastSum
    ? 'total'
    : kind;
}

/** Revises each row's label and kind by where it stands and what stands around it. */
export function inContext(priced: PricedRow[], all: ParsedRow[]): PricedRow[] {
  const taken = new Set<ParsedRow>();
  // An amount that was pushed onto a row of its own is named by the row above it.
  const named = priced.map((row) => {
    const above = all[row.index - 1];
    if (
      hasWords(row.label) ||
      row.apart ||
      !above ||
      above.tail ||
      !hasWords(above.label)
    )
      return row;
    taken.add(above);
    const isName = !isOneOf(above, 'heading', 'detail', 'section');
    return isName ? { ...row, label: above.label, kind: above.kind } : row;
  });
  const marked = markRecaps(named);
  const firstSum = firstSumIn(marked);
  const dishes = marked.slice(0, firstSum).filter(isDish);
  const counted =
    dishes.filter(({ count }) => count).length >= dishes.length / 2;
  const lastDish = marked.indexOf(dishes.at(-1)!);

  const rows: PricedRow[] = [];
  marked.forEach((found, at) => {
    const likeDish = found.amongDishes || (counted && !!found.count);
    if (at < firstSum && (at <= lastDish || likeDish || found.tail.negative)) {
      const kind = kindAmongLines(found, rows, all);
      return rows.push({
        ...found,
        kind,
        amongDishes: !found.recap && (likeDish || !counted),
      });
    }
    const row = withWholeLabel(found, all, taken);
    return rows.push({
      ...row,
      kind: kindBelowLines(row, rows.slice(lastDish + 1), marked.slice(at + 1)),
    });
  });
  return rows;
}
