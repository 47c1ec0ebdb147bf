import type { Centavos } from '../money';
import { FULL_RATE, type Bill, type Rate } from './bill';
import type { Figure, Receipt } from './fields';
import { checkLimit } from './limits';
import { billTotal, sumOfLines } from './table';

const figureOf = (amount: Centavos, rate: Rate | null): Figure =>
  rate === null ? { amount } : { rate };

const rateOf = (figure: Figure) => ('rate' in figure ? figure.rate : null);

/** A percentage that the prices already include is the part of the subtotal that it added. */
export function priceFigure(
  figure: Figure,
  subtotal: Centavos,
  included = false,
): Centavos {
  if ('amount' in figure) return figure.amount;
  return Math.round(
    (subtotal * figure.rate) / (FULL_RATE + (included ? figure.rate : 0)),
  );
}

export function receiptOf(bill: Bill): Receipt {
  const { lines, printedSubtotal, taxIncluded, amountDue, rates } = bill;
  return {
    lines,
    printedSubtotal,
    serviceCharge: figureOf(bill.serviceCharge, rates.serviceCharge),
    tax: figureOf(bill.tax, rates.tax),
    taxIncluded,
    tip: figureOf(bill.tip, rates.tip),
    discounts: bill.discounts.map(({ amount, rate, ...discount }) => ({
      ...discount,
      figure: figureOf(amount, rate),
    })),
    amountDue,
  };
}

/** The bill with these lines and charges, its percentages worked out. */
export function withReceipt<B extends Bill>(bill: B, receipt: Receipt): B {
  const { lines, printedSubtotal, serviceCharge, tax, taxIncluded, tip } =
    receipt;
  const subtotal = printedSubtotal ?? sumOfLines(lines);
  const lineIds = new Set(lines.map(({ id }) => id));
  const dinerIds = new Set(bill.diners.map(({ id }) => id));
  return {
    ...bill,
    ...receipt,
    unchecked: false,
    subtotal,
    serviceCharge: priceFigure(serviceCharge, subtotal),
    tax: priceFigure(tax, subtotal, taxIncluded),
    tip: priceFigure(tip, subtotal),
    rates: {
      serviceCharge: rateOf(serviceCharge),
      tax: rateOf(tax),
      tip: rateOf(tip),
    },
    discounts: receipt.discounts.map(({ figure, ...discount }) => ({
      ...discount,
      amount: priceFigure(figure, subtotal),
      rate: rateOf(figure),
      for: discount.for.filter((id) => discount.personal && dinerIds.has(id)),
    })),
    rulings: bill.rulings.filter(({ lineId }) => lineIds.has(lineId)),
    restSharedIds: bill.restSharedIds.filter((id) => lineIds.has(id)),
  };
}

export function checkReceiptLimits(bill: Bill): void {
  checkLimit('lines', bill.lines.length);
  checkLimit('discounts', bill.discounts.length);
  checkLimit('total', billTotal(bill));
}

/** How far the total before tip is above the receipt's amount due. */
export const amountDueGap = (bill: Bill): Centavos =>
  bill.amountDue === null ? 0 : billTotal(bill) - bill.tip - bill.amountDue;

/** Moves the subtotal, and no charge, so that the bill comes to its amount due. */
export function fittedToAmountDue(bill: Bill): Receipt {
  return receiptOf({
    ...bill,
    printedSubtotal: Math.max(bill.subtotal - amountDueGap(bill), 0),
    rates: { ...bill.rates, serviceCharge: null, tax: null },
    discounts: bill.discounts.map((discount) => ({ ...discount, rate: null })),
  });
}

/** Senior or PWD discounts that come off the whole table until someone says whose they are. */
export const unnamedDiscounts = (bill: Bill) =>
  bill.discounts.filter(
    (discount) => discount.personal && discount.for.length === 0,
  );
