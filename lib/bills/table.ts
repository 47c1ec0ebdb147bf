import { sum, type Centavos } from '../money';
import type { WithId } from '../refs';
import {
  CHARGE_LABELS,
  CHARGE_NAMES,
  type Bill,
  type BillLine,
  type Charges,
  type Claim,
  type Claims,
  type Diner,
  type Ruling,
} from './bill';
import { outranks, ownClaims } from './claims';

export type ClaimedLine = BillLine & {
  /** By diner, in the diners' order. Nobody here has a count of zero. */
  claims: Map<string, Claim>;
  /** Units that nobody has are divided among all the diners. */
  restShared?: boolean;
  /** Every diner was given a share, though some may have dropped theirs since. */
  givenToAll?: boolean;
};

/** A bill with everyone's claims laid on its lines: all that a split needs. */
export type Table = Charges & {
  mode: Bill['mode'];
  diners: Diner[];
  items: ClaimedLine[];
};

/** For each diner and line, the later of their own claim and a ruling stands. */
export function layTable(bill: Bill, claims: WithId<Claims>[]): Table {
  const restShared = new Set(bill.restSharedIds);
  const givenToAll = new Set(
    bill.rulings.filter(({ dinerId }) => !dinerId).map(({ lineId }) => lineId),
  );
  const items = bill.lines.map((line) => ({
    ...line,
    claims: new Map<string, Claim>(),
    restShared: restShared.has(line.id),
    givenToAll: givenToAll.has(line.id),
  }));
  const claimsOn = new Map(items.map((line) => [line.id, line.claims]));
  const documents = new Map(claims.map((document) => [document.id, document]));

  for (const { id } of bill.diners) {
    // Rulings are stored oldest first, so the last one for a line is kept.
    const rulings = new Map<string, Ruling>();
    for (const ruling of bill.rulings)
      if ((ruling.dinerId ?? id) === id) rulings.set(ruling.lineId, ruling);

    for (const [lineId, own] of ownClaims(documents.get(id))) {
      const ruling = rulings.get(lineId);
      if (ruling && !outranks(own, ruling, bill)) continue;
      rulings.delete(lineId);
      if (own.claim) claimsOn.get(lineId)?.set(id, own.claim);
    }
    for (const { lineId, claim } of rulings.values())
      if (claim) claimsOn.get(lineId)?.set(id, claim);
  }
  return { ...bill, items };
}

export const sumOfLines = (lines: { total: Centavos }[]) =>
  sum(lines.map((line) => line.total));

/** VAT that the prices already include is never added. */
export const addedCharges = (charges: Charges) =>
  CHARGE_NAMES.filter((name) => name !== 'tax' || !charges.taxIncluded).map(
    (name) => ({ label: CHARGE_LABELS[name], amount: charges[name] }),
  );

export const sumOfAmounts = (rows: { amount: Centavos }[]) =>
  sum(rows.map(({ amount }) => amount));

export const billTotal = (charges: Charges): Centavos =>
  charges.subtotal +
  sumOfAmounts(addedCharges(charges)) -
  sumOfAmounts(charges.discounts);

/** `unitsLeft` are those that nobody has counted, which go to the sharers. */
export function countClaims(line: ClaimedLine) {
  let unitsLeft = line.qty;
  let sharers = 0;
  for (const claim of line.claims.values()) {
    if (claim === 'share') sharers++;
    else unitsLeft -= claim;
  }
  return { unitsLeft, sharers };
}

/** Units that can still be counted, keeping one for any sharers. Negative when overclaimed. */
export function spareUnits(line: ClaimedLine): number {
  const { unitsLeft, sharers } = countClaims(line);
  return unitsLeft - Math.min(sharers, 1);
}

/** Units that nobody has counted or taken a share of. */
export function looseUnits(line: ClaimedLine): number {
  const { unitsLeft, sharers } = countClaims(line);
  return sharers > 0 ? 0 : Math.max(unitsLeft, 0);
}

export const isUnclaimed = (line: ClaimedLine) =>
  line.total > 0 && !line.restShared && looseUnits(line) > 0;

export const isOverclaimed = (line: ClaimedLine) => spareUnits(line) < 0;

export const linesClaimedBy = (table: Table, dinerId: string) =>
  table.items.filter((line) => line.claims.has(dinerId));
