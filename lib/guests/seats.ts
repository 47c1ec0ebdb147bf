import { z } from 'zod/v3';
import type { Bill, Seat } from '../bills/bill';
import { runsBill, seatHeldBy } from '../bills/seats';
import { membersOf, type Group, type Roster } from '../groups/group';
import { guestHeldBy } from '../groups/guests';
import { plainName } from '../groups/names';
import { billPath, groupPath } from '../paths';
import { DAY, type Instant } from '../time';
import { FORMER_GUEST, hasOwnName } from './pass';

export const scopeSchema = z.object({
  kind: z.enum(['group', 'bill']),
  id: z.string(),
});

/** How far a seat reaches: a group, with its plans and the bills that name the seat, or one bill alone. */
export type Scope = z.infer<typeof scopeSchema>;

export const pathOfScope = ({ kind, id }: Scope) =>
  kind === 'group' ? groupPath(id) : billPath(id);

/** What a group's guest and a bill's seat have in common. */
export type AnySeat = Pick<
  Seat,
  'id' | 'name' | 'uid' | 'guest' | 'hostId' | 'absent' | 'mergedInto'
>;

/** Members first, then guests. */
export const seatsOfGroup = (group: Roster): AnySeat[] => [
  ...membersOf(group).map((member) => ({ ...member, uid: member.id })),
  ...(group.guests ?? []).map((guest) => ({ ...guest, guest: true })),
];

export type OfferedSeat = Pick<Seat, 'id' | 'name'>;

// "Tito Boy" and "Tito Jun" are two people.
const FIRST_NAME =
  /^((tit[oa]|lol[oa]|ate|kuya|nin[oa]ng|man[oa]ng|mang|aling|sir|ma['’]?am|mrs?|ms|dr|ma)\.? )?\S+/i;

const firstName = (name: string) =>
  (hasOwnName(name) && FIRST_NAME.exec(name)?.[0]) || name;

/** As someone outside may see it. */
export const offerOf = ({ id, name }: AnySeat): OfferedSeat => ({
  id,
  name: firstName(name),
});

/** The seats that can change hands. An account's never does. */
export const guestSeats = <S extends AnySeat>(seats: S[]) =>
  seats.filter(
    ({ guest, mergedInto, name }) =>
      guest && !mergedInto && !name.startsWith(FORMER_GUEST),
  );

export const freeSeats = <S extends AnySeat>(seats: S[]) =>
  guestSeats(seats).filter(({ uid, absent }) => !uid && !absent);

/** The guest whom someone of this name may well be. */
export function namesakeAmong(seats: AnySeat[], name: string) {
  const matching = (read: (name: string) => string) =>
    guestSeats(seats).find(
      (seat) => plainName(read(seat.name)) === plainName(read(name)),
    );
  return matching((whole) => whole) ?? matching(firstName);
}

/** Those who came by a link are not given the next one. */
export const maySendLink = (
  bill: Bill,
  group: Roster | null | undefined,
  uid: string,
) => runsBill(bill, uid) || !!group?.memberIds.includes(uid);

/** Every free seat for someone who has just arrived, and for anyone else only one that has their name. */
function seatsOffered(seats: AnySeat[], uid: string, hasJustArrived: boolean) {
  const own = seats.find((seat) => seat.uid === uid);
  const free = freeSeats(seats).filter(({ hostId }) => hostId !== uid);
  if (hasJustArrived) return free;
  const namesake = own && namesakeAmong(free, own.name);
  return namesake ? [namesake] : [];
}

export function seatsOfferedOnBill(bill: Bill, uid: string) {
  const own = seatHeldBy(bill, uid);
  // Whoever came by the bill's link was asked on the way in.
  return runsBill(bill, uid) || own?.guest
    ? []
    : seatsOffered(bill.seats, uid, !own || !!own.selfAdded);
}

export function seatsOfferedInGroup(group: Group, uid: string, now: Instant) {
  const joinedAt = group.members[uid]?.joinedAt;
  // A guest with a host has taken a seat already.
  const hasJustArrived = joinedAt
    ? uid !== group.createdBy && now < joinedAt + DAY
    : !guestHeldBy(group, uid)?.hostId;
  return seatsOffered(seatsOfGroup(group), uid, hasJustArrived);
}
