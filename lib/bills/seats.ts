import { memberName, type Roster } from '../groups/group';
import { findGuest } from '../groups/guests';
import { tellApart } from '../groups/names';
import { currentSeatId } from '../ledger/debt';
import type { WithId } from '../refs';
import { refuse } from '../refusal';
import type { Bill, Seat } from './bill';
import { checkLimit } from './limits';

type Seated = Pick<Bill, 'seats'>;

export const dinersOf = ({ seats }: Seated) =>
  seats.filter(({ absent }) => !absent);

export const findSeat = ({ seats }: Seated, id?: string | null) =>
  seats.find((seat) => seat.id === id);

export const findDiner = ({ seats }: Seated, id?: string | null) =>
  seats.find((seat) => seat.id === id && !seat.absent);

export const seatHeldBy = ({ seats }: Seated, uid: string) =>
  seats.find((seat) => seat.uid === uid);

/** Of the seats that count as this one, that which their holder claims with. */
export function seatOfPerson({ seats }: Seated, id?: string) {
  const own = seats.filter((seat) => currentSeatId(seat) === id);
  return (
    own.find(({ uid }) => uid) ?? own.find((seat) => seat.id === id) ?? own[0]
  );
}

export const dinerOn = (bill: Seated, id: string) =>
  findDiner(bill, id) ??
  refuse('not-found', 'That person is not on this bill.');

export const isPayer = ({ paidBy }: Pick<Bill, 'paidBy'>, seatId: string) =>
  paidBy.some((payer) => payer.seatId === seatId);

/** The organizer and the accounts that paid. A payer who left the group has no say in a new draft. */
export const runsBill = (bill: Bill, uid: string) =>
  uid === bill.organizerId ||
  // A correction may have taken off the very payer whose consent it needs.
  !!bill.consent?.waitingFor.includes(uid) ||
  (isPayer(bill, seatOfPerson(bill, uid)?.id ?? uid) &&
    (!!bill.finalizedAt || !findSeat(bill, uid)?.leftGroup));

export const RUNNERS_ONLY = 'Only the bill’s organizer or payer can do that.';

export const mayActFor = (bill: Bill, uid: string, seat?: Seat) =>
  runsBill(bill, uid) || seat?.hostId === uid;

export const maySeePhoto = (bill: Bill, uid: string) =>
  bill.photoIds.length > 0 &&
  bill.peopleIds.includes(uid) &&
  !bill.heldBackIds?.includes(uid);

/** Once a bill has been final nobody drops out, since they may be due a refund. */
export const peopleOn = (bill: Bill) => [
  ...new Set([
    bill.organizerId,
    ...bill.seats.flatMap(({ uid }) => uid ?? []),
    ...(bill.finalizedAt ? bill.peopleIds : []),
  ]),
];

/** The bill's id makes a guest's seat id unique in the whole database. */
export const guestSeatId = (billId: string, key: string) => `${billId}_${key}`;

export const withSeatFields = (
  { seats }: Seated,
  ids: string[],
  fields: Partial<Seat>,
) =>
  seats.map((seat) => (ids.includes(seat.id) ? { ...seat, ...fields } : seat));

/** Gives a member a seat by join order, or one of the group's guests a seat at the end. They are absent until made a diner. */
export function withMemberSeat(
  { seats }: Seated,
  uid: string,
  group: Roster | null,
): Seat[] {
  if (findSeat({ seats }, uid)) return seats;
  if (!group)
    refuse(
      'permission-denied',
      'Only a member of the bill’s group can add another.',
    );
  const remembered = findGuest(group, uid);
  if (remembered) {
    // One device claims for one seat.
    const holder = seats.some((seat) => seat.uid === remembered.uid)
      ? null
      : remembered.uid;
    return [
      ...seats,
      { ...remembered, uid: holder, guest: true, absent: true },
    ];
  }
  if (!group.memberIds.includes(uid))
    refuse('failed-precondition', 'That person is not in this group.');
  const joinedLater = new Set(
    group.memberIds.slice(group.memberIds.indexOf(uid)),
  );
  const next = seats.findIndex(({ id, guest }) => guest || joinedLater.has(id));
  const place = next < 0 ? seats.length : next;
  const seat = { id: uid, uid, name: memberName(group, uid), absent: true };
  return [...seats.slice(0, place), seat, ...seats.slice(place)];
}

/** Makes a diner of a member, or of anyone who has a seat. */
export function withDiner(
  bill: Seated,
  personId: string,
  group: Roster | null,
  { selfAdded }: Pick<Seat, 'selfAdded'> = {},
): Seat[] {
  const id = seatOfPerson(bill, personId)?.id ?? personId;
  if (!findDiner(bill, id)) checkLimit('diners', dinersOf(bill).length + 1);
  return withSeatFields({ seats: withMemberSeat(bill, id, group) }, [id], {
    absent: undefined,
    selfAdded,
  });
}

/** A guest starts out covered by their host. */
export function withGuest(
  bill: WithId<Bill>,
  guest: Pick<Seat, 'id' | 'name' | 'hostId'>,
): Seat[] {
  if (!guest.id.startsWith(guestSeatId(bill.id, '')))
    refuse('invalid-argument', 'That guest belongs to another bill.');
  if (findSeat(bill, guest.id)) return withDiner(bill, guest.id, null);
  checkLimit('diners', dinersOf(bill).length + 1);
  checkLimit('diners', bill.seats.filter((seat) => seat.guest).length + 1);
  const coveredBy = guest.hostId && dinerOn(bill, guest.hostId).id;
  return [...bill.seats, { ...guest, uid: null, guest: true, coveredBy }];
}

export function withCover(
  bill: Bill,
  dinerId: string,
  by: string | null,
): Seat[] {
  const { guest, hostId } = dinerOn(bill, dinerId);
  const coverer = by ? dinerOn(bill, by) : null;
  const seats = withSeatFields(bill, [dinerId], {
    coveredBy: by,
    // A guest with no host gets one in the first account that pays for them.
    ...(guest && !hostId && !coverer?.guest && { hostId: by }),
  });
  if (!coverChains(seats))
    refuse(
      'failed-precondition',
      'They would be covering each other in a circle, with nobody left to pay.',
    );
  return seats;
}

/** Their claims are kept, and so is whom they cover: both count again if they are put back. */
export function withoutDiner<B extends Bill>(bill: B, dinerId: string): B {
  return {
    ...bill,
    seats: withSeatFields(bill, [dinerId], { absent: true }),
    discounts: bill.discounts.map((discount) => ({
      ...discount,
      for: discount.for.filter((id) => id !== dinerId),
    })),
  };
}

/** Numbers a name that an earlier seat has. A seat that was just renamed gives way to the others. */
export function withDistinctNames(seats: Seat[], renamedId?: string): Seat[] {
  const names = tellApart([
    ...seats.filter(({ id }) => id !== renamedId),
    ...seats.filter(({ id }) => id === renamedId),
  ]);
  return seats.map((seat) => {
    const name = names.get(seat.id) ?? seat.name;
    return name === seat.name ? seat : { ...seat, name };
  });
}

/**
 * An account that neither ate nor paid loses its seat, and so its access, unless debts
 * may name it. A guest's stays, since nothing else remembers them.
 */
export function withTidySeats<B extends Bill>(bill: B): B {
  const isNeeded = ({ id, absent, guest, uid }: Seat) =>
    !absent || (guest && !uid) || !!bill.finalizedAt || isPayer(bill, id);
  return { ...bill, seats: withDistinctNames(bill.seats.filter(isNeeded)) };
}

/** Changes seat ids wherever the bill names them. */
export function withSeatIds<B extends Bill>(
  bill: B,
  rename: (id: string) => string,
): B {
  return {
    ...bill,
    seats: bill.seats.map((seat) => ({
      ...seat,
      id: rename(seat.id),
      hostId: seat.hostId && rename(seat.hostId),
      coveredBy: seat.coveredBy && rename(seat.coveredBy),
    })),
    paidBy: bill.paidBy.map((payer) => ({
      ...payer,
      seatId: payer.seatId && rename(payer.seatId),
    })),
    discounts: bill.discounts.map((discount) => ({
      ...discount,
      for: discount.for.map(rename),
    })),
    assignments: bill.assignments.map((assignment) => ({
      ...assignment,
      dinerId: rename(assignment.dinerId),
    })),
  };
}

/**
 * For each diner, the chain from them through whoever covers them to the one
 * who pays in the end. Null if covering goes round in a circle.
 */
export function coverChains(diners: Seat[]): Map<string, string[]> | null {
  const coverers = new Map(diners.map(({ id, coveredBy }) => [id, coveredBy]));
  const chains = new Map<string, string[]>();
  for (const diner of diners) {
    const chain: string[] = [];
    let id: Seat['coveredBy'] = diner.id;
    for (; id && coverers.has(id); id = coverers.get(id)) {
      if (chain.push(id) > diners.length) return null;
    }
    chains.set(diner.id, chain);
  }
  return chains;
}

/** Everyone whose amount passes to this diner, directly or along a chain. */
export function dinersCoveredBy(diners: Seat[], dinerId: string): Seat[] {
  const chains = coverChains(diners);
  return diners.filter(({ id }) => chains?.get(id)?.includes(dinerId, 1));
}
