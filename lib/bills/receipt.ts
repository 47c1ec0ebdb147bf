import type { Centavos } from '../money';
import {
  billTotal,
  FULL_RATE,
  sumOfLines,
  type Bill,
  type ChargeName,
  type Rate,
} from './bill';
import type { Figure, Receipt } from './fields';
import { BILL_LIMITS, checkLimit } from './limits';
import { depositAmount, withDeposit } from './paidBy';
import { dinersOf } from './seats';

const VAT_RATE = 12_00;

const figureOf = (amount: Centavos, rate: Rate | null): Figure =>
  rate === null ? { amount } : { rate };

const rateOf = (figure: Figure) => ('rate' in figure ? figure.rate : null);

/** `included` is a percentage that the subtotal already holds, and that is taken out of it first. */
export const priceFigure = (
  figure: Figure,
  subtotal: Centavos,
  included: Rate = 0,
): Centavos =>
  'amount' in figure
    ? figure.amount
    : Math.round((subtotal * figure.rate) / (FULL_RATE + included));

export function priceCharge(
  name: ChargeName,
  receipt: Receipt,
  subtotal: Centavos,
): Centavos {
  const included = {
    serviceCharge:
      receipt.serviceBeforeVat && receipt.taxIncluded ? VAT_RATE : 0,
    tax: receipt.taxIncluded ? (rateOf(receipt.tax) ?? 0) : 0,
    tip: 0,
  };
  return priceFigure(receipt[name], subtotal, included[name]);
}

export function receiptOf(bill: Bill): Receipt {
  const { lines, printedSubtotal, fees, taxIncluded, rounding, rates } = bill;
  return {
    lines,
    printedSubtotal,
    serviceCharge: figureOf(bill.serviceCharge, rates.serviceCharge),
    serviceBeforeVat: !!bill.serviceBeforeVat,
    fees,
    tax: figureOf(bill.tax, rates.tax),
    taxIncluded,
    rounding,
    tip: figureOf(bill.tip, rates.tip),
    discounts: bill.discounts.map(({ amount, rate, ...discount }) => ({
      ...discount,
      figure: figureOf(amount, rate),
    })),
    deposit: depositAmount(bill),
    amountDue: bill.amountDue,
  };
}

const chargesOn = (receipt: Receipt, subtotal: Centavos) => ({
  subtotal,
  serviceCharge: priceCharge('serviceCharge', receipt, subtotal),
  fees: receipt.fees,
  tax: priceCharge('tax', receipt, subtotal),
  taxIncluded: receipt.taxIncluded,
  rounding: receipt.rounding,
  tip: priceCharge('tip', receipt, subtotal),
  discounts: receipt.discounts.map(({ figure, ...discount }) => ({
    ...discount,
    amount: priceFigure(figure, subtotal),
    rate: rateOf(figure),
  })),
});

/** The charges, with the subtotal that makes them come to this amount due. */
function chargesWithin(receipt: Receipt, amountDue: Centavos) {
  function dueOn(subtotal: Centavos) {
    const charges = chargesOn(receipt, subtotal);
    return billTotal(charges) - charges.tip - receipt.deposit;
  }
  // Percentages make the amount due a straight line in the subtotal, but for their rounding.
  const slope = (dueOn(BILL_LIMITS.total) - dueOn(0)) / BILL_LIMITS.total;
  const near =
    slope > 0 ? Math.max(Math.round((amountDue - dueOn(0)) / slope), 0) : 0;
  return {
    ...chargesOn(receipt, near),
    subtotal: Math.max(near + amountDue - dueOn(near), 0),
  };
}

/**
 * With no subtotal or lines to go by, the amount due is what was paid. Its charges
 * and discounts are then inside it, so they change who pays and not how much.
 */
export const followsAmountDue = (
  bill: Pick<Bill, 'mode' | 'lines' | 'printedSubtotal' | 'amountDue'>,
) =>
  bill.amountDue !== null &&
  bill.printedSubtotal === null &&
  (bill.mode === 'equal' || bill.lines.length === 0);

/** The bill with these lines and charges, its percentages worked out. */
export function withReceipt<B extends Bill>(bill: B, receipt: Receipt): B {
  const { lines, printedSubtotal, serviceBeforeVat, amountDue } = receipt;
  const charges = followsAmountDue({ ...receipt, mode: bill.mode })
    ? chargesWithin(receipt, amountDue ?? 0)
    : chargesOn(receipt, printedSubtotal ?? sumOfLines(lines));
  const lineIds = new Set(lines.map(({ id }) => id));
  const dinerIds = new Set(dinersOf(bill).map(({ id }) => id));
  return {
    ...bill,
    ...charges,
    lines,
    printedSubtotal,
    serviceBeforeVat,
    amountDue,
    rates: {
      serviceCharge: rateOf(receipt.serviceCharge),
      tax: rateOf(receipt.tax),
      tip: rateOf(receipt.tip),
    },
    discounts: charges.discounts.map((discount) => ({
      ...discount,
      for: discount.for.filter((id) => discount.personal && dinerIds.has(id)),
    })),
    paidBy: withDeposit(bill, receipt.deposit),
    assignments: bill.assignments.filter(({ lineId }) => lineIds.has(lineId)),
    sharedAt: Object.fromEntries(
      Object.entries(bill.sharedAt).filter(([id]) => lineIds.has(id)),
    ),
  };
}

export function checkReceiptLimits(bill: Bill): void {
  checkLimit('lines', bill.lines.length);
  checkLimit('fees', bill.fees.length);
  checkLimit('discounts', bill.discounts.length);
  checkLimit('total', billTotal(bill));
}

/** How far the total, less tip and deposit, is above the receipt's amount due. */
export const amountDueGap = (bill: Bill): Centavos =>
  bill.amountDue === null
    ? 0
    : billTotal(bill) - bill.tip - depositAmount(bill) - bill.amountDue;

/** Senior or PWD discounts of which nobody has said whose they are. */
export const unnamedDiscounts = (bill: Bill) =>
  bill.discounts.filter(
    (discount) => discount.personal && discount.for.length === 0,
  );
