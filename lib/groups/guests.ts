import type { Bill } from '../bills/bill';
import { hasOwnName } from '../guests/pass';
import { LIMITS } from '../limits';
import { refuse } from '../refusal';
import type { Guest, Roster } from './group';
import { plainName } from './names';

type Guests = Pick<Roster, 'guests'>;

export const findGuest = ({ guests }: Guests, id: string) =>
  guests?.find((guest) => guest.id === id);

export const guestHeldBy = ({ guests }: Guests, uid: string) =>
  guests?.find((guest) => guest.uid === uid);

export const guestNamed = ({ guests }: Guests, name: string) =>
  guests?.find((guest) => plainName(guest.name) === plainName(name));

/** The seat of a member, or of a guest who holds one. */
export const seatIdIn = (group: Guests, uid: string) =>
  guestHeldBy(group, uid)?.id ?? uid;

/** Adds a guest, or replaces the one with that id. */
export function withGuest({ guests = [] }: Guests, guest: Guest): Guest[] {
  if (findGuest({ guests }, guest.id))
    return guests.map((each) => (each.id === guest.id ? guest : each));
  if (guests.length >= LIMITS.guestsPerGroup)
    refuse(
      'resource-exhausted',
      `A group keeps at most ${LIMITS.guestsPerGroup} guests. Its organizer can remove one.`,
    );
  return [...guests, guest];
}

/** The guests who remain when a member or a pass goes, with nothing left that names them. */
export function guestsWithout({ guests = [] }: Guests, uid: string): Guest[] {
  const unless = (id: string | null) => (id === uid ? null : id);
  return guests
    .filter((guest) => guest.uid !== uid)
    .map((guest) => ({
      ...guest,
      hostId: unless(guest.hostId),
      coveredBy: unless(guest.coveredBy),
    }));
}

/** The group's guests once it has learnt from a bill who came, who paid for them and their portion. */
export function guestsAfter(group: Roster, { seats }: Bill): Guest[] {
  let guests = group.guests ?? [];
  for (const {
    id,
    name,
    uid,
    guest,
    absent,
    hostId = null,
    ...seat
  } of seats) {
    if (!guest || absent) continue;
    const coveredBy =
      group.memberIds.find((member) => member === seat.coveredBy) ?? null;
    const habits = { coveredBy, portion: seat.portion ?? 1 };
    const known = findGuest({ guests }, id);
    // Whoever came by the bill's link was admitted to that bill alone.
    const isNew =
      !uid &&
      hasOwnName(name) &&
      !guestNamed({ guests }, name) &&
      guests.length < LIMITS.guestsPerGroup;
    if (known || isNew)
      guests = withGuest(
        { guests },
        { id, name, uid: null, hostId, ...known, ...habits },
      );
  }
  return guests;
}
