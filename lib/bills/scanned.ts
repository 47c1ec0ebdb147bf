import type { Centavos } from '../money';
import type { ReceiptReading } from '../receipts/reading';
import { tidyLine } from '../text';
import type { Bill } from './bill';
import { checkLimit, LONGEST_LABEL, MOST_UNITS } from './limits';
import { receiptOf, withReceipt } from './receipt';
import { sumOfLines } from './totals';

type PrintedLine = { label: string; qty: number; total: Centavos };

/** A weight is not a number of units. */
export const unitsOf = (qty: number) =>
  Number.isInteger(qty) && qty >= 1 && qty <= MOST_UNITS ? qty : 1;

/** Lines as a bill keeps them: whole quantities, and negative lines moved to the discounts. */
export function sortOutLines<Line extends PrintedLine>(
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
  const kept: Line[] = [];
  for (const line of printed) {
    const name = line.label
      .toLowerCase()
      .replace(/\bvoid(ed)?\b|[^\p{L}\p{N}]/gu, '');
    const isVoided = ({ label, total }: Line) =>
      line.total < 0 &&
      total === -line.total &&
      label
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '')
        .startsWith(name);
    const voided = kept.map(isVoided).lastIndexOf(true);
    if (voided < 0) kept.push(line);
    else kept.splice(voided, 1);
  }
  return kept;
}

const fitLabel = (label: string, ifBlank: string) =>
  [...tidyLine(label)].slice(0, LONGEST_LABEL).join('').trim() || ifBlank;

/** The bill with a scan's lines and charges. Its tip, and whose discount it is, carry over. */
export function withReading<B extends Bill>(
  bill: B,
  reading: ReceiptReading,
): B {
  const totalsOnly = reading.items.length === 0;
  if (totalsOnly && (reading.total === null || bill.lines.length > 0))
    return bill;

  const { lines, vouchers, subtotal } = sortOutLines(
    withoutVoids(reading.items),
    reading.subtotal,
  );
  const discounts = [
    ...vouchers.map((voucher) => ({ ...voucher, personal: false })),
    ...reading.discounts,
  ];
  // An amount that the editor could not save again must not get onto the bill.
  const checked = (amount: Centavos) => {
    checkLimit('total', Math.abs(amount));
    return Math.abs(amount);
  };
  const idAt = (index: number) => `scan${bill.revision}-${index}`;
  const holders = [
    ...new Set(bill.discounts.flatMap((discount) => discount.for)),
  ];
  const scanned = withReceipt(bill, {
    lines: lines.map(({ label, qty, total, doubtful }, index) => ({
      id: idAt(index),
      label: fitLabel(label, 'Item'),
      qty,
      total: checked(total),
      doubtful,
    })),
    printedSubtotal: subtotal && checked(subtotal),
    serviceCharge: { amount: checked(reading.serviceCharge ?? 0) },
    serviceBeforeVat: false,
    fees: [],
    rounding: 0,
    deposit: 0,
    tax: { amount: checked(reading.tax ?? 0) },
    taxIncluded: reading.taxIncluded,
    tip: receiptOf(bill).tip,
    discounts: discounts.map(({ label, amount, personal }, index) => ({
      id: idAt(index),
      label: fitLabel(label, 'Discount'),
      figure: { amount: checked(amount) },
      personal,
      for: holders,
    })),
    amountDue: reading.total && checked(reading.total),
  });
  return { ...scanned, unchecked: !reading.confident };
}
