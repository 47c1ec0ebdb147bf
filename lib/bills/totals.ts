import { sum, type Centavos } from '../money';
import { CHARGE_LABELS, type Bill, type ChargeName } from './bill';

export type Discount = { label?: string; amount: Centavos; for?: string[] };

export type Charges = Pick<
  Bill,
  ChargeName | 'subtotal' | 'taxIncluded' | 'rounding'
> & {
  fees: { label: string; amount: Centavos }[];
  discounts: Discount[];
};

export const sumOfLines = (lines: { total: Centavos }[]) =>
  sum(lines.map((line) => line.total));

export const sumOfAmounts = (rows: { amount: Centavos }[]) =>
  sum(rows.map(({ amount }) => amount));

/** In a receipt's order. VAT that the prices already include is never added. */
export function addedCharges(charges: Charges) {
  const charge = (name: ChargeName) => ({
    label: CHARGE_LABELS[name],
    amount: charges[name],
  });
  return [
    charge('serviceCharge'),
    ...charges.fees.map(({ label, amount }) => ({ label, amount })),
    ...(charges.taxIncluded ? [] : [charge('tax')]),
    { label: 'Rounded by the till', amount: charges.rounding },
    charge('tip'),
  ];
}

export const billTotal = (charges: Charges): Centavos =>
  charges.subtotal +
  sumOfAmounts(addedCharges(charges)) -
  sumOfAmounts(charges.discounts);
