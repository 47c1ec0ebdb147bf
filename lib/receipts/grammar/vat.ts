import type { Centavos } from '../../money';

/** Philippine prices include 12% VAT. */
export const netOfVat = (gross: Centavos): Centavos => Math.round(gross / 1.12);

export const vatIn = (gross: Centavos): Centavos => gross - netOfVat(gross);

export const grossWithVatOf = (vat: Centavos): Centavos =>
  Math.round((vat / 0.12) * 1.12);
