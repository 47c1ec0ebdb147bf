import { FORMER_MEMBER } from '../groups/group';
import { refuse } from '../refusal';
import {
  actorsOf,
  currentSeatId,
  otherSide,
  withDerivedFields,
  unconfirmedOn,
  type Debt,
  type DebtSeat,
} from './debt';
import type { PostedBill } from './posting';

// Who is behind a debt's seats can change. None of this touches an amount.

const withSeats = (debt: Debt, change: (seat: DebtSeat) => DebtSeat) =>
  withDerivedFields({
    ...debt,
    debtor: change(debt.debtor),
    creditor: change(debt.creditor),
  });

const withSeatsHeldBy = (debt: Debt, uid: string, fields: Partial<DebtSeat>) =>
  withSeats(debt, (seat) => (seat.uid === uid ? { ...seat, ...fields } : seat));

export const withName = (debt: Debt, uid: string, name: string) =>
  withSeatsHeldBy(debt, uid, { name });

export const withAgreement = (debt: Debt, uid: string) =>
  withSeatsHeldBy(debt, uid, { agreed: true });

/** Lets each guest's host, and whoever runs the bill, act for them. */
export const withAgents = (
  debt: Debt,
  seats: PostedBill['seats'],
  runnerIds: string[],
) =>
  withSeats(debt, (seat) => {
    const hostId = seats.find(({ id }) => id === seat.id)?.hostId;
    const host = seats.find(({ uid }) => uid === hostId);
    const agentIds = [...new Set([host?.uid ?? [], runnerIds].flat())];
    return seat.guest ? { ...seat, agentIds } : seat;
  });

/** A debt once this account is deleted. What was sent to it now stands on its sender's word. */
export function withoutAccount(debt: Debt, uid: string): Debt {
  const left = withSeats(debt, (seat) =>
    seat.uid === uid
      ? {
          ...seat,
          ...(seat.id !== uid && { mergedInto: uid }),
          uid: null,
          name: FORMER_MEMBER,
          guest: false,
          agentIds: [],
          agreed: false,
        }
      : { ...seat, agentIds: seat.agentIds.filter((id) => id !== uid) },
  );
  const entries = left.entries.map((entry) =>
    entry.kind === 'payment' &&
    entry.state === 'marked' &&
    actorsOf(left[otherSide(entry.sender)]).length === 0
      ? { ...entry, state: 'received' as const }
      : entry,
  );
  return withDerivedFields({ ...left, entries });
}

/** A seat's new holder, if it has one, and the seat that it is merged into, if any. */
export type SeatMove = Pick<DebtSeat, 'name' | 'uid' | 'mergedInto'>;

function movedSeat(seat: DebtSeat, move: SeatMove): DebtSeat {
  const { name, uid, mergedInto = seat.mergedInto } = move;
  // An account's seat has its uid.
  const guest = mergedInto !== uid;
  return { ...seat, name, uid, mergedInto, guest, agreed: false };
}

/** A debt once a pass has signed in or been erased. All of its debts go together, so no waiting payment is parted. */
export const withHolder = (debt: Debt, passId: string, move: SeatMove) =>
  withSeats(debt, (seat) =>
    seat.uid === passId ? movedSeat(seat, move) : seat,
  );

/** All of a guest seat's debts after it has moved. Seats that were merged into it go along. */
export function moveSeat(debts: Debt[], seatId: string, move: SeatMove) {
  const follows = (seat: DebtSeat) => currentSeatId(seat) === seatId;
  // Its parts could end up between different people, and nobody could confirm it whole.
  if (debts.flatMap(unconfirmedOn).some(({ partCount }) => partCount > 1))
    refuse(
      'failed-precondition',
      'A payment on this seat is waiting. Confirm it or undo it first.',
    );
  return debts.map((debt) =>
    withSeats(debt, (seat) => {
      if (!follows(seat)) return seat;
      if (!seat.guest)
        refuse('failed-precondition', 'An account’s seat never moves.');
      return movedSeat(seat, move);
    }),
  );
}
