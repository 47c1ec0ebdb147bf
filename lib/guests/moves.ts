import type { Bill, Claims, Payer, Seat } from '../bills/bill';
import { readClaim, standingClaim } from '../bills/claims';
import {
  coverChains,
  findDiner,
  findSeat,
  seatHeldBy,
  seatOfPerson,
  withDistinctNames,
  withSeatFields,
  withSeatIds,
} from '../bills/seats';
import { currentSeatId } from '../ledger/debt';
import type { Ballot } from '../plans/plan';
import type { FormerSeat } from './request';

/** A guest's seat, and who has it from now on. No amount changes. */
export type SeatTransfer = {
  seatId: string;
  name: string;
  uid: string | null;
  /** The seat that it is merged into. An account's has its uid. */
  intoId?: string;
};

function combinePayers(paidBy: Payer[]): Payer[] {
  const combined = new Map<string, Payer>();
  for (const payer of paidBy) {
    const key = `${payer.seatId} ${!!payer.deposit}`;
    const { amount: earlier } = combined.get(key) ?? { amount: 0 };
    const amount =
      earlier === null || payer.amount === null ? null : earlier + payer.amount;
    combined.set(key, { ...payer, amount });
  }
  return [...combined.values()];
}

/** One diner in place of two. Where both have a claim on a line, that of `into` stands. */
function absorb<B extends Bill>(bill: B, from: Seat, into: Seat): B {
  const taken = bill.assignments.filter(
    ({ dinerId, claim }) => dinerId === into.id && claim,
  );
  const brought = bill.assignments.filter(
    ({ dinerId, lineId, claim }) =>
      dinerId === from.id &&
      claim &&
      !taken.some((each) => each.lineId === lineId),
  );
  const kept = bill.assignments.filter(
    ({ dinerId, lineId }) =>
      dinerId !== from.id &&
      !(dinerId === into.id && brought.some((each) => each.lineId === lineId)),
  );
  const merged = withSeatIds(
    {
      ...bill,
      assignments: [...kept, ...brought],
      seats: withSeatFields(bill, [into.id], {
        absent: into.absent && from.absent,
        selfAdded: undefined,
      }).filter(({ id }) => id !== from.id),
    },
    (id) => (id === from.id ? into.id : id),
  );
  const seats = coverChains(merged.seats)
    ? merged.seats
    : withSeatFields(merged, [into.id], { coveredBy: null });
  return {
    ...merged,
    // Posted amounts still name the seat.
    seats: bill.finalizedAt ? [...seats, { ...from, absent: true }] : seats,
    paidBy: combinePayers(merged.paidBy),
    discounts: merged.discounts.map((each) => ({
      ...each,
      for: [...new Set(each.for)],
    })),
  };
}

/** Seats that were merged after the bill was final, and so still have a share of their own. */
export const doubleSeats = (bill: Bill) =>
  bill.seats.filter(
    (seat) =>
      seat.mergedInto &&
      !seat.absent &&
      seatOfPerson(bill, seat.mergedInto) !== seat,
  );

/** In a draft, each person counts once. */
export const withoutDoubleSeats = <B extends Bill>(bill: B): B =>
  doubleSeats(bill).reduce(
    (next, seat) =>
      absorb(next, seat, seatOfPerson(next, currentSeatId(seat)) ?? seat),
    bill,
  );

/** Keeps what a holder claimed on the bill itself, since their own document is about to go. */
function withClaimsKept<B extends Bill>(
  bill: B,
  dinerId: string,
  own: Claims | null,
): B {
  const standing = bill.lines.flatMap(({ id: lineId }) => {
    const assigned = bill.assignments.find(
      (each) => each.dinerId === dinerId && each.lineId === lineId,
    );
    const claim = standingClaim(
      readClaim(own?.lines?.[lineId], bill),
      assigned,
    );
    return claim
      ? { lineId, dinerId, claim: claim.claim, revision: claim.revision }
      : [];
  });
  const others = bill.assignments.filter((each) => each.dinerId !== dinerId);
  return { ...bill, assignments: [...others, ...standing] };
}

function reseat<B extends Bill>(
  before: B,
  seat: Seat,
  own: Claims | null,
  move: SeatTransfer,
) {
  const held = move.uid ? seatHeldBy(before, move.uid) : undefined;
  const other =
    held && held !== seat ? held : seatOfPerson(before, move.intoId);
  const uid = move.uid ?? (move.intoId ? (other?.uid ?? seat.uid) : null);
  const intoId = other ? currentSeatId(other) : move.intoId;
  const onto = { name: move.name, uid, mergedInto: intoId };
  const asAccount = intoId === uid && { guest: undefined, hostId: undefined };
  // Seats that were merged into this one go along.
  const bill = {
    ...before,
    seats: withDistinctNames(
      before.seats.map((each) =>
        each !== seat && currentSeatId(each) === currentSeatId(seat)
          ? {
              ...each,
              name: uid || intoId ? each.name : move.name,
              mergedInto: intoId ?? each.mergedInto,
            }
          : each,
      ),
    ),
  };

  if (other && bill.finalizedAt) {
    const kept = withClaimsKept(bill, seat.id, own);
    const left = {
      seats: withSeatFields(kept, [seat.id], { uid: null, mergedInto: intoId }),
    };
    const both = { ...kept, seats: withSeatFields(left, [other.id], { uid }) };
    return {
      onto,
      bill: bill.state === 'draft' ? withoutDoubleSeats(both) : both,
      carried: null,
    };
  }
  if (other) {
    const seats = withSeatFields(bill, [other.id], { uid });
    return {
      onto,
      bill: absorb({ ...bill, seats }, seat, other),
      carried: own,
    };
  }
  const kept = uid ? bill : withClaimsKept(bill, seat.id, own);
  const mergedInto = (bill.finalizedAt && intoId) || seat.mergedInto;
  const seats = withDistinctNames(
    withSeatFields(kept, [seat.id], { ...onto, ...asAccount, mergedInto }),
    seat.id,
  );
  const rename = (id: string) =>
    id === seat.id && !bill.finalizedAt ? (intoId ?? id) : id;
  return {
    onto,
    bill: withSeatIds({ ...kept, seats }, rename),
    carried: uid ? own : null,
  };
}

/**
 * The bill after a move, what its debts' seat becomes, and the old holder's claims if they pass on.
 * Unless `heldBack` says otherwise, the new holder sees the photo just as the old one did.
 */
export function moveOnBill<B extends Bill>(
  bill: B,
  seat: Seat,
  own: Claims | null,
  move: SeatTransfer,
  heldBack = !!bill.heldBackIds?.some((id) => id === seat.uid),
) {
  const moved = reseat(bill, seat, own, move);
  const { uid } = moved.onto;
  const stays = (id: string) => id !== seat.uid || id === uid;
  const arrives = uid && heldBack && !bill.peopleIds.includes(uid) ? [uid] : [];
  return {
    ...moved,
    bill: {
      ...moved.bill,
      peopleIds: bill.peopleIds.filter(stays),
      notifiedIds: bill.notifiedIds.filter(stays),
      heldBackIds: [...(bill.heldBackIds ?? []).filter(stays), ...arrives],
    },
  };
}

export const formerSeat = (
  bill: Bill & { id: string },
  seat: Seat,
  takerId: string,
): FormerSeat => ({
  billId: bill.id,
  seat,
  assignments: bill.assignments.filter(({ dinerId }) => dinerId === seat.id),
  discountIds: bill.discounts
    .filter((each) => each.for.includes(seat.id))
    .map(({ id }) => id),
  shared: !!findDiner(bill, seatHeldBy(bill, takerId)?.id),
});

/** Gives a draft back the seat that `takerId` took, with what had been claimed for it. */
export function withSeatBack<B extends Bill>(
  bill: B,
  former: FormerSeat,
  takerId: string,
): B {
  const { seat, assignments, discountIds, shared } = former;
  const taker = seatHeldBy(bill, takerId);
  if (!taker || (taker.id !== seat.id && findSeat(bill, seat.id))) return bill;
  // Whoever paid keeps their seat, or the guest would be owed their money.
  const stays =
    shared ||
    (taker.id !== seat.id &&
      bill.paidBy.some(({ seatId }) => seatId === taker.id));
  const rest = stays
    ? bill
    : withSeatIds(bill, (id) => (id === taker.id ? seat.id : id));
  const cameAlong = ({
    dinerId,
    lineId,
    revision,
  }: Bill['assignments'][number]) =>
    dinerId === seat.id ||
    (dinerId === taker.id &&
      assignments.some(
        (each) => each.lineId === lineId && each.revision === revision,
      ));
  const isOnBill = ({ lineId }: { lineId: string }) =>
    bill.lines.some(({ id }) => id === lineId);
  const seats = shared
    ? rest.seats
    : withSeatFields(rest, [taker.id], { absent: true });
  return {
    ...rest,
    // In its old place where it still has one, since the order decides who gets a leftover centavo.
    seats: withDistinctNames(
      findSeat({ seats }, seat.id)
        ? seats.map((each) => (each.id === seat.id ? seat : each))
        : [...seats, seat],
    ),
    assignments: [
      ...rest.assignments.filter((each) => !cameAlong(each)),
      ...assignments.filter(isOnBill),
    ],
    discounts: rest.discounts.map((each) =>
      discountIds.includes(each.id)
        ? {
            ...each,
            for: [
              ...each.for.filter((id) => id !== taker.id && id !== seat.id),
              seat.id,
            ],
          }
        : each,
    ),
  };
}

const isClaimed = ([, written]: [string, string]) => !written.startsWith('0@');

/** One person's claims from two devices. Whatever either had ticked stays ticked. */
export const combineClaims = (from: Claims, into: Claims | null): Claims => ({
  done: from.done || into?.done,
  lines: {
    ...into?.lines,
    ...from.lines,
    ...Object.fromEntries(Object.entries(into?.lines ?? {}).filter(isClaimed)),
  },
  // The other device's clock must not outdate this one's next change.
  at: into?.at ?? 0,
});

/** One person's ballots from two devices. Whatever worked on either still does. */
export function combineBallots(from: Ballot, into: Ballot | null): Ballot {
  if (!into) return from;
  const working = [from, into].flatMap(({ votes = {}, none }) =>
    none ? [] : Object.entries(votes).filter(([, works]) => works),
  );
  return working.length > 0
    ? { ...into, none: false, votes: Object.fromEntries(working) }
    : { ...into, none: !!(into.none || from.none) };
}
