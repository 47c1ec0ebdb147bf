import type { Bill, Seat } from '../bills/bill';
import { isPayer, runsBill } from '../bills/seats';
import {
  currentSeatId,
  dueFrom,
  isOwedTo,
  SIDES,
  type Debt,
} from '../ledger/debt';
import type { WithId } from '../refs';
import { refuse } from '../refusal';
import type { AnySeat } from './seats';

export type Holdings = {
  bills: { bill: WithId<Bill>; seat: Seat }[];
  debts: Debt[];
};

export const isHeldByAnother = (
  seat: AnySeat,
  { bills }: Holdings,
  uid: string,
) =>
  [seat, ...bills.map((each) => each.seat)].some(
    (each) => each.uid && each.uid !== uid,
  );

export const isOwed = ({ id }: AnySeat, { bills, debts }: Holdings) =>
  bills.some(({ bill, seat }) => isPayer(bill, seat.id)) ||
  debts.some((debt) =>
    SIDES.some(
      (side) => currentSeatId(debt[side]) === id && dueFrom(debt, side) < 0,
    ),
  );

/** Whether there is money on it that is not the taker's already. */
export const hasMoney = ({ bills, debts }: Holdings, uid: string) =>
  bills.some(
    ({ bill, seat }) =>
      seat.uid !== uid && (bill.finalizedAt || isPayer(bill, seat.id)),
  ) ||
  debts.some(({ billId }) => !bills.some(({ bill }) => bill.id === billId));

/**
 * Whether `uid` owes, or is about to owe, the guest who holds this seat. A pass may be anyone's second
 * browser, so they could move the seat to their own and confirm their own payment. Whoever runs the
 * bill gains nothing by that, as they can correct it without a guest's consent.
 */
export const owesHolder = ({ bills, debts }: Holdings, uid: string) =>
  bills.some(({ bill, seat: { id, uid: holder } }) => {
    if (!holder || runsBill(bill, uid)) return false;
    if (bill.state === 'draft' && isPayer(bill, id))
      return bill.peopleIds.includes(uid);
    return debts.some(
      (debt) =>
        debt.billId === bill.id &&
        isOwedTo(debt, holder) &&
        debt.actorIds.includes(uid),
    );
  });

export function refuseIfOwing(holdings: Holdings, uid: string) {
  if (owesHolder(holdings, uid))
    refuse(
      'permission-denied',
      'You owe this guest money, so someone else must do that until it is settled.',
    );
}
