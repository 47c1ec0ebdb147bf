import { LIMITS } from '../limits';
import { sum, type Centavos } from '../money';
import { similarity } from '../receipts/ocrText';
import { bestBy, rankBy } from '../receipts/ranking';
import type { ReceiptReading } from '../receipts/reading';
import type { WithId } from '../refs';
import { tidyLine } from '../text';
import { DAY, fromManila, startOfManilaDay } from '../time';
import { sumOfLines, type Bill, type Claims } from './bill';
import { readClaim, stillClaiming } from './claims';
import { BILL_LIMITS, checkLimit, LONGEST_LABEL } from './limits';
import { receiptOf, withReceipt } from './receipt';

type PrintedLine = { label: string; qty: number; total: Centavos };

/** Two labels may be one if this alike. Where the first was clear, they may differ by only a letter or two. */
const ALIKE = 0.6;
const MISREAD = 0.8;
const OLDEST_RECEIPT = 60 * DAY;

/** A weight is not a number of units. */
export const unitsOf = (qty: number) =>
  Number.isInteger(qty) && qty >= 1 && qty <= LIMITS.unitsPerLine ? qty : 1;

/** Lines as a bill keeps them: whole quantities, and negative lines moved to the discounts. */
export function separateVouchers<Line extends PrintedLine>(
  printed: Line[],
  subtotal: Centavos | null,
) {
  const lines = printed
    .filter(({ total }) => total >= 0)
    .map((line) => ({ ...line, qty: unitsOf(line.qty) }));
  const vouchers = printed
    .filter(({ total }) => total < 0)
    .map(({ label, total }) => ({ label, amount: -total }));
  const [gross, net] = [sumOfLines(lines), sumOfLines(printed)];
  const isNet =
    subtotal !== null && Math.abs(subtotal - net) < Math.abs(subtotal - gross);
  return {
    lines,
    vouchers,
    subtotal: isNet ? subtotal + gross - net : subtotal,
  };
}

/** A till voids an order by printing it again with a minus, so both lines go. */
function withoutVoids<Line extends PrintedLine>(printed: Line[]): Line[] {
  const kept = new Set<Line>();
  for (const line of printed) {
    const name = line.label.replace(/void(ed)?/i, '');
    const likeness = ({ label }: Line) => similarity(label, name);
    const voided = bestBy(
      [...kept]
        .filter(({ total }) => total > 0 && total === -line.total)
        .reverse(),
      likeness,
    );
    if (voided && (name !== line.label || likeness(voided) >= ALIKE))
      kept.delete(voided);
    else kept.add(line);
  }
  return [...kept];
}

const fitLabel = (label: string, ifBlank: string) =>
  [...tidyLine(label)].slice(0, LONGEST_LABEL).join('').trim() || ifBlank;

/** Past the limit, the last ones become one. */
function atMost<T extends { label: string; amount: Centavos }>(
  limit: number,
  all: T[],
  label: string,
): T[] {
  if (all.length <= limit) return all;
  const rest = all.slice(limit - 1);
  const amount = sum(rest.map((each) => each.amount));
  return [...all.slice(0, limit - 1), { ...rest[0]!, label, amount }];
}

/** For each thing found, the earlier one that it is, by the strictest test that any passes. */
function pairUp<Found, Earlier>(
  found: Found[],
  earlier: Earlier[],
  tests: ((found: Found, earlier: Earlier) => boolean)[],
): (Earlier | undefined)[] {
  const unpaired = new Set(earlier);
  const pairs = found.map((): Earlier | undefined => undefined);
  for (const matches of tests)
    found.forEach((thing, at) => {
      pairs[at] ??= [...unpaired].find((other) => matches(thing, other));
      unpaired.delete(pairs[at]!);
    });
  return pairs;
}

type Labelled = { label: string };
const alike = (a: Labelled, b: Labelled) =>
  similarity(a.label, b.label) >= ALIKE;
const named = (a: Labelled, b: Labelled) => similarity(a.label, b.label) === 1;

const earlierLines = (found: PrintedLine[], { lines }: Bill) =>
  pairUp(found, lines, [
    (a, b) => a.total === b.total && named(a, b),
    (a, b) =>
      a.total === b.total &&
      similarity(a.label, b.label) >= (b.doubtful ? ALIKE : MISREAD),
    // Its price was misread. With another quantity it is a new order, which a claim to all of it did not mean.
    (a, b) => !!b.doubtful && a.qty === b.qty && named(a, b),
  ]);

const earlierDiscounts = (
  found: ReceiptReading['discounts'],
  { discounts }: Bill,
) =>
  pairUp(found, discounts, [
    (a, b) => a.amount === b.amount && alike(a, b),
    (a, b) => a.amount === b.amount,
    named,
  ]);

/** The receipt's day, unless that is the bill's already, or is so far off that the till's clock is wrong. */
function dateOf({ date, createdAt, planId }: Bill, printed: string | null) {
  if (!printed || planId) return date;
  const noon = fromManila(`${printed}T12:00`);
  const age = startOfManilaDay(createdAt) - startOfManilaDay(noon);
  return age > 0 && age <= OLDEST_RECEIPT ? noon : date;
}

/**
 * The bill with a scan's lines and charges. A line that it had already keeps
 * its id, and so its claims. Its tip, and whose each discount is, carry over.
 */
export function withReading<B extends Bill>(
  bill: B,
  reading: ReceiptReading,
): B {
  const totalsOnly = reading.items.length === 0;
  if (totalsOnly && (reading.total === null || bill.lines.length > 0))
    return bill;

  const { lines, vouchers, subtotal } = separateVouchers(
    withoutVoids(reading.items),
    reading.subtotal,
  );
  const discounts = atMost(
    BILL_LIMITS.discounts,
    rankBy(
      [
        ...vouchers.map((voucher) => ({ ...voucher, personal: false })),
        ...reading.discounts,
      ],
      ({ personal }) => Number(personal),
    ),
    'Other discounts',
  );
  // An amount that the editor could not save again must not get onto the bill.
  const checked = (amount: Centavos | null) => {
    checkLimit('total', Math.abs(amount ?? 0));
    return amount ?? 0;
  };
  const newId = (kind: string, index: number) =>
    `${kind}${bill.revision}-${index}`;
  const [sameLines, sameDiscounts] = [
    earlierLines(lines, bill),
    earlierDiscounts(discounts, bill),
  ];
  const scanned = withReceipt(bill, {
    lines: lines.map((line, index) => ({
      ...line,
      id: sameLines[index]?.id ?? newId('scan', index),
      label: fitLabel(line.label, 'Item'),
      total: checked(line.total),
    })),
    printedSubtotal: checked(subtotal) || null,
    serviceCharge: { amount: checked(reading.serviceCharge) },
    serviceBeforeVat: false,
    fees: atMost(BILL_LIMITS.fees, reading.fees, 'Other fees').map(
      ({ label, amount }, index) => ({
        id: newId('fee', index),
        label: fitLabel(label, 'Fee'),
        amount: checked(amount),
      }),
    ),
    rounding: checked(reading.rounding),
    deposit: checked(reading.deposit),
    tax: { amount: checked(reading.tax) },
    taxIncluded: reading.taxIncluded,
    tip: receiptOf(bill).tip,
    discounts: discounts.map(({ label, amount, personal }, index) => ({
      id: sameDiscounts[index]?.id ?? newId('discount', index),
      label: fitLabel(label, 'Discount'),
      figure: { amount: checked(amount) },
      personal: sameDiscounts[index]?.personal ?? personal,
      for: sameDiscounts[index]?.for ?? [],
    })),
    amountDue: reading.total && checked(reading.total),
  });
  return {
    ...scanned,
    date: dateOf(bill, reading.date),
    unchecked: !reading.confident,
  };
}

/** The accounts that a rescan must ask again: all, if it found a new line, and else those who lost a claim. */
export function toAskAgain(
  before: Bill,
  after: Bill,
  claims: WithId<Claims>[],
): string[] {
  const idsOf = ({ lines }: Bill) => lines.map(({ id }) => id);
  const [had, has] = [idsOf(before), idsOf(after)];
  const gone = had.filter((id) => !has.includes(id));
  const lostClaim = (uid: string) =>
    gone.some(
      (lineId) =>
        readClaim(claims.find(({ id }) => id === uid)?.lines?.[lineId], before)
          ?.claim,
    );
  const anyNew = has.some((id) => !had.includes(id));
  return stillClaiming(after, []).filter((uid) => anyNew || lostClaim(uid));
}
