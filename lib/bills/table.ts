import { sum, type Centavos } from '../money';
import type { WithId } from '../refs';
import type { Bill, BillLine, Charges, Claim, Claims, Diner } from './bill';

export type ClaimedLine = BillLine & { claims: Record<string, Claim> };

/** A bill with everyone's claims laid on its lines: all that a split needs. */
export type Table = Charges & {
  mode: Bill['mode'];
  diners: Diner[];
  items: ClaimedLine[];
};

export function layTable(bill: Bill, claims: WithId<Claims>[]): Table {
  const seated = claims.filter(({ id }) =>
    bill.diners.some((diner) => diner.id === id),
  );
  const items = bill.lines.map((line) => ({
    ...line,
    claims: Object.fromEntries(
      seated.flatMap(({ id, lines }) => {
        const claim = lines?.[line.id]?.claim;
        return claim ? [[id, claim]] : [];
      }),
    ),
  }));
  return { ...bill, items };
}

export function billTotal(charges: Charges): Centavos {
  const { subtotal, serviceCharge, tax, taxIncluded, tip, discounts } = charges;
  return (
    subtotal +
    serviceCharge +
    (taxIncluded ? 0 : tax) +
    tip -
    sum(discounts.map((d) => d.amount))
  );
}

export function countClaims(line: ClaimedLine) {
  const claims = Object.values(line.claims);
  const counted = sum(claims.filter((claim) => claim !== 'share'));
  return {
    unitsLeft: line.qty - counted,
    sharers: claims.filter((claim) => claim === 'share').length,
  };
}
