import type { Bill } from '@/lib/bills/bill';
import { billDoc, billsWithGuest, claimsDoc } from '@/lib/bills/refs';
import { runsBill, seatOfPerson } from '@/lib/bills/seats';
import { organizerOf, type Group } from '@/lib/groups/group';
import { findGuest } from '@/lib/groups/guests';
import { groupDoc } from '@/lib/groups/refs';
import type { Holdings } from '@/lib/guests/holdings';
import {
  combineBallots,
  combineClaims,
  moveOnBill,
  type SeatTransfer,
} from '@/lib/guests/moves';
import {
  guestSeats,
  seatsOfGroup,
  type AnySeat,
  type Scope,
} from '@/lib/guests/seats';
import { moveSeat as moveOnDebts, type SeatMove } from '@/lib/ledger/holders';
import { stampOnBehalf } from '@/lib/outings/agenda';
import { guestsGoing, isCurrent, rsvpTo } from '@/lib/outings/outing';
import { rsvpDoc } from '@/lib/outings/refs';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { ballotDoc, openPlansOf, planDoc } from '@/lib/plans/refs';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { groupOfBill } from '../bills/access';
import { storeBill } from '../bills/storeBill';
import type { Reader, Tx } from '../core/store';
import { storeRoster } from '../groups/roster';
import { storeDebts } from '../ledger/debts';
import { debtsOfSeat } from '../ledger/refs';
import { carryMentions } from '../notices/mentions';

// These read after they write, so they run inside `writeLast`.

/** A group or a bill, as a place where people have seats. A bill's `group` is only its background. */
export type Seating = {
  scope: Scope;
  title: string;
  seats: AnySeat[];
} & (
  | { bill: null; group: WithId<Group> }
  | { bill: WithId<Bill>; group: WithId<Group> | null }
);

export async function readSeating(
  reader: Reader,
  scope: Scope,
): Promise<Seating | null> {
  if (scope.kind === 'group') {
    const group = await reader.get(groupDoc(scope.id));
    return (
      group && {
        scope,
        title: group.name,
        seats: seatsOfGroup(group),
        group,
        bill: null,
      }
    );
  }
  const bill = await reader.get(billDoc(scope.id));
  return (
    bill && {
      scope,
      title: bill.title,
      seats: bill.seats,
      bill,
      group: await groupOfBill(reader, bill),
    }
  );
}

export const guestSeatAt = ({ seats }: Seating, seatId: string) =>
  guestSeats(seats).find(({ id }) => id === seatId) ??
  refuse('not-found', 'That guest is no longer here.');

/**
 * Who may agree to a seat's move. Running a bill counts for that bill alone: any
 * member could start one with a guest on it, and then take their seat everywhere.
 */
export function decidersOf(
  { group, bill }: Seating,
  seat: Pick<AnySeat, 'hostId'>,
): string[] {
  const present = bill?.peopleIds ?? group?.memberIds ?? [];
  return [
    ...new Set([
      ...present.filter((uid) => uid === seat.hostId),
      ...(bill ? present.filter((uid) => runsBill(bill, uid)) : []),
      ...(group ? [organizerOf(group)] : []),
    ]),
  ];
}

/** The bills and debts that name a seat, within the group or the one bill. */
export async function readHoldings(
  reader: Reader,
  seating: Seating,
  seatId: string,
): Promise<Holdings> {
  const [bills, debts] = await Promise.all([
    seating.bill ? [seating.bill] : reader.list(billsWithGuest(seatId)),
    reader.list(debtsOfSeat(seatId)),
  ]);
  return {
    bills: bills.flatMap((bill) => {
      const seat = seatOfPerson(bill, seatId);
      return seat ? { bill, seat } : [];
    }),
    debts: debts.filter(
      ({ billId }) => !seating.bill || billId === seating.bill.id,
    ),
  };
}

async function carryAnswers(
  tx: Tx,
  plan: WithId<Plan>,
  from: string | null,
  move: SeatTransfer,
) {
  const key = keyOfPlan(plan);
  const answersOf = (uid: string | null) =>
    uid
      ? Promise.all([tx.get(ballotDoc(key, uid)), tx.get(rsvpDoc(key, uid))])
      : ([null, null] as const);
  const { seatId, intoId = seatId, name, uid } = move;
  const [[ballot, rsvp], [ownBallot, ownRsvp]] = await Promise.all([
    answersOf(from),
    answersOf(uid),
  ]);

  if (plan.namedGuests.some(({ id }) => id === seatId)) {
    const isCounted =
      uid || plan.namedGuests.some(({ id }) => id === move.intoId);
    tx.update(planDoc(key), {
      namedGuests: plan.namedGuests.flatMap((guest) => {
        if (guest.id !== seatId) return guest;
        return isCounted ? [] : { ...guest, id: intoId, name };
      }),
    });
  }
  if (from && from !== uid) {
    tx.delete(ballotDoc(key, from));
    tx.delete(rsvpDoc(key, from));
  }
  if (!uid) return;
  if (ballot && from !== uid)
    tx.set(ballotDoc(key, uid), {
      ...combineBallots(ballot, ownBallot),
      at: stampOnBehalf(plan, ownBallot),
    });
  // Whom the organizer listed as going now says so themselves.
  const listed =
    plan.decision &&
    guestsGoing(plan).some(({ id }) => id === seatId) &&
    rsvpTo(plan.decision, 'yes', 0);
  const answer = isCurrent(plan, rsvp) ? rsvp : listed;
  if (answer && !isCurrent(plan, ownRsvp))
    tx.set(rsvpDoc(key, uid), { ...answer, at: stampOnBehalf(plan, ownRsvp) });
}

async function moveInGroup(tx: Tx, group: WithId<Group>, move: SeatTransfer) {
  const { seatId, intoId, name, uid } = move;
  const from = findGuest(group, seatId)?.uid ?? null;
  const plans = await tx.list(openPlansOf(group.id));
  await Promise.all(plans.map((plan) => carryAnswers(tx, plan, from, move)));
  await storeRoster(tx, group, {
    guests: intoId
      ? group.guests.filter(({ id }) => id !== seatId)
      : group.guests.map((guest) =>
          guest.id === seatId ? { ...guest, name, uid } : guest,
        ),
  });
}

/** Gives a guest's seat a new holder, or merges it, with its open ballots, RSVPs, claims and debts. */
export async function moveSeat(
  tx: Tx,
  seating: Seating,
  { bills, debts }: Holdings,
  move: SeatTransfer,
  heldBack?: boolean,
): Promise<void> {
  const holder = seating.seats.find(({ id }) => id === move.seatId)?.uid;
  if (holder && move.uid) await carryMentions(tx, holder, move.uid);
  const onDebts = new Map<string | null, SeatMove>();
  for (const { bill, seat } of bills) {
    const own = seat.uid ? await tx.get(claimsDoc(bill.id, seat.uid)) : null;
    const { onto, carried, ...moved } = moveOnBill(
      bill,
      seat,
      own,
      move,
      heldBack,
    );
    storeBill(tx, moved.bill);
    onDebts.set(bill.id, onto);
    if (!own || (carried && onto.uid === own.id)) continue;
    tx.delete(claimsDoc(bill.id, own.id));
    if (!carried || !onto.uid) continue;
    const ref = claimsDoc(bill.id, onto.uid);
    tx.set(ref, combineClaims(carried, await tx.get(ref)));
  }
  // A deleted bill's debts have no seat to follow.
  const otherwise = { name: move.name, uid: move.uid, mergedInto: move.intoId };
  storeDebts(
    tx,
    debts.flatMap((debt) =>
      moveOnDebts([debt], move.seatId, onDebts.get(debt.billId) ?? otherwise),
    ),
    debts,
  );
  if (!seating.bill) await moveInGroup(tx, seating.group, move);
}
