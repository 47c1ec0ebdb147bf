import type { Centavos } from '../money';

export type ReceiptLine = {
  label: string;
  qty: number;
  total: Centavos;
  doubtful: boolean;
};

/** What a receipt says. A null amount was not printed, or could not be read. */
export type ReceiptReading = {
  items: ReceiptLine[];
  /** On the same footing as the lines, even where the till prints it net of VAT. */
  subtotal: Centavos | null;
  serviceCharge: Centavos | null;
  tax: Centavos | null;
  taxIncluded: boolean;
  /** `personal` marks a senior citizen's or PWD's discount. */
  discounts: { label: string; amount: Centavos; personal: boolean }[];
  total: Centavos | null;
  confident: boolean;
};

/** Why a reading has no lines for a bill, or null. */
export function problemWith({ items, total }: ReceiptReading): string | null {
  if (items.length > 0) return null;
  return total
    ? 'We found a total in that photo, but no items that we could read. Scan the itemized bill from closer up, or type the lines in.'
    : 'We found no receipt in that photo. Try again from closer up, or type the lines in.';
}
