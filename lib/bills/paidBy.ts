import type { Roster } from '../groups/group';
import { sum, type Centavos } from '../money';
import { refuse } from '../refusal';
import { billTotal, type Bill, type Payer } from './bill';
import { findSeat, withMemberSeat } from './seats';

type Paid = Pick<Bill, 'paidBy'>;

export const depositOf = ({ paidBy }: Paid) =>
  paidBy.find(({ deposit }) => deposit);

export const depositAmount = (bill: Paid) => depositOf(bill)?.amount ?? 0;

/** What is left for the payer of the rest. Negative if the others' amounts exceed the total. */
export const restOf = (bill: Bill): Centavos =>
  billTotal(bill) - sum(bill.paidBy.map(({ amount }) => amount ?? 0));

/** Whoever paid the rest, which on most bills is all of it. */
export function mainPayer(bill: Pick<Bill, 'paidBy' | 'seats'>) {
  const payer = bill.paidBy.find(({ amount }) => amount === null);
  const seat = findSeat(bill, payer?.seatId);
  if (!seat) throw new Error('Every bill has a payer of the rest.');
  return seat;
}

/** What each seat paid the restaurant. On a bill that can be finalized, these add up to its total. */
export function paidAmounts(bill: Bill): Record<string, Centavos> {
  const paid: Record<string, Centavos> = {};
  for (const { seatId, amount } of bill.paidBy)
    if (seatId) paid[seatId] = (paid[seatId] ?? 0) + (amount ?? restOf(bill));
  return paid;
}

/** A payer need not have eaten, so any member can be one. */
function withSeatsFor(bill: Bill, paidBy: Payer[], group: Roster | null) {
  const seats = paidBy
    .flatMap(({ seatId }) => seatId ?? [])
    .reduce((all, id) => withMemberSeat({ seats: all }, id, group), bill.seats);
  return { seats, paidBy };
}

/** Replaces those who paid at the table. A deposit stays. */
export const withPayers = (bill: Bill, payers: Payer[], group: Roster | null) =>
  withSeatsFor(
    bill,
    [...payers, ...bill.paidBy.filter(({ deposit }) => deposit)],
    group,
  );

export function withDepositPayer(
  bill: Bill,
  seatId: string,
  group: Roster | null,
) {
  if (!depositOf(bill))
    refuse('not-found', 'That deposit is no longer on the bill.');
  return withSeatsFor(
    bill,
    bill.paidBy.map((payer) => (payer.deposit ? { ...payer, seatId } : payer)),
    group,
  );
}

/** Whoever was named keeps the deposit when its amount is corrected. */
export function withDeposit(bill: Paid, amount: Centavos): Payer[] {
  const atTheTable = bill.paidBy.filter(({ deposit }) => !deposit);
  const seatId = depositOf(bill)?.seatId ?? null;
  return amount > 0
    ? [...atTheTable, { seatId, amount, deposit: true }]
    : atTheTable;
}
