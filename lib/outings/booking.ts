import { LIMITS } from '../limits';
import type { Booking, Party, Plan } from '../plans/plan';
import { countOf } from '../text';
import { formatDayAndClock, type Instant } from '../time';
import type { Turnout } from './outing';

export const holdsTable = ({ status }: Booking) =>
  status === 'confirmed' || status === 'manual';

/** The plan's booking, unless it was declined or withdrawn. */
export const liveBookingOf = ({ booking }: Pick<Plan, 'booking'>) =>
  booking && (holdsTable(booking) || booking.status === 'requested')
    ? booking
    : null;

export const suggestedPartySize = ({ going, maybe }: Turnout) =>
  Math.min(Math.max(going + maybe, 1), LIMITS.partySize);

export const awaitsAnswer = (booking: Booking) =>
  (booking.change ?? booking).status === 'requested';

/** The organizer has to get on the phone, or there may be no table. */
export const needsCall = ({ booking }: Pick<Plan, 'booking'>) =>
  !!booking &&
  (booking.status === 'declined' || !!booking.unanswered || !!booking.heldFor);

/** The request by which the restaurant hears of changes. A table booked by hand has none. */
export const openRequestOf = ({ status, request }: Booking) =>
  status === 'manual' ? undefined : request;

/** What the group is asking for, or else what it has. */
export function partyOf(booking: Booking): Party {
  const { partySize, note } =
    booking.change?.status === 'requested' ? booking.change : booking;
  return { partySize, note };
}

export function isChange(booking: Booking, { partySize, note }: Party) {
  const current = partyOf(booking);
  return partySize !== current.partySize || note !== current.note;
}

/** With nothing left waiting on it. */
export const settledAs = (
  status: Booking['status'],
  { change, unanswered, heldFor, ...booking }: Booking,
): Booking => ({ ...booking, status });

/** A confirmed table stays as it is until the restaurant agrees to the change. */
export function changed(
  { unanswered, ...booking }: Booking,
  party: Party,
): Booking {
  return booking.status === 'confirmed'
    ? { ...booking, change: { ...party, status: 'requested' } }
    : { ...booking, ...party };
}

export function answered(
  { change, unanswered, ...booking }: Booking,
  status: 'confirmed' | 'declined',
): Booking {
  return change && status === 'declined'
    ? { ...booking, change: { ...change, status } }
    : { ...booking, ...change, status };
}

/** A live booking at a new time, to which the restaurant has yet to agree. */
export function rescheduled(
  { heldFor, ...booking }: Booking,
  from: Instant,
  to: Instant,
): Booking {
  if (booking.status !== 'manual')
    return { ...settledAs('requested', booking), ...partyOf(booking) };
  return heldFor === to ? booking : { ...booking, heldFor: heldFor ?? from };
}

const UNANSWERED = {
  silence: 'The restaurant has not answered',
  undelivered: 'Our mail did not reach the restaurant with',
};

/** As a difference, so that the only size on show is the one that is held. */
function describeChange(held: Party, asked: Party): string {
  const more = asked.partySize - held.partySize;
  if (more === 0) return 'a new note';
  return more > 0
    ? countOf(more, 'more seat')
    : `${countOf(-more, 'seat')} fewer`;
}

export function describeBooking(booking: Booking) {
  const { status, partySize, change, unanswered, heldFor } = booking;
  const table = `Table for ${partySize}`;
  if (heldFor)
    return {
      headline: 'Call to move the table',
      detail: `The table for ${partySize} is still booked for ${formatDayAndClock(heldFor)}.`,
    };
  if (change) {
    const waits = unanswered
      ? UNANSWERED[unanswered]
      : 'Waiting for the restaurant to answer';
    return {
      headline: unanswered ? 'Call about the change' : `${table} confirmed`,
      detail: `${change.status === 'declined' ? 'The restaurant declined' : waits} the request for ${describeChange(booking, change)}.`,
    };
  }
  if (unanswered)
    return {
      headline: 'Call to book',
      detail: `${UNANSWERED[unanswered]} the request for a table for ${partySize}.`,
    };
  const [headline, detail] = (
    {
      requested: [
        `${table} requested`,
        'Waiting for the restaurant to answer.',
      ],
      confirmed: [`${table} confirmed`, 'The restaurant is expecting you.'],
      manual: [
        `${table} booked`,
        'The organizer booked it with the restaurant.',
      ],
      declined: [
        'Request declined',
        `The restaurant has no table for ${partySize} at that time.`,
      ],
      withdrawn: [
        'Booking withdrawn',
        'No table is held. RSVPs stay as they were.',
      ],
    } as const
  )[status];
  return { headline, detail };
}
