import { LIMITS } from '../limits';
import type { Plan } from '../plans/plan';
import type { Booking, Party, Turnout } from './outing';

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

/** What the group is asking for, or else what it has. */
export function partyOf(booking: Booking): Party {
  const { partySize, note } =
    booking.change?.status === 'requested' ? booking.change : booking;
  return { partySize, note };
}

export function isChange(booking: Booking, { partySize, note }: Party) {
  const standing = partyOf(booking);
  return partySize !== standing.partySize || note !== standing.note;
}

/** A confirmed table stays as it is until the restaurant agrees to the change. */
export function changed(booking: Booking, party: Party): Booking {
  return booking.status === 'confirmed'
    ? { ...booking, change: { ...party, status: 'requested' } }
    : { ...booking, ...party };
}

export function answered(
  { change, ...booking }: Booking,
  status: 'confirmed' | 'declined',
): Booking {
  return change && status === 'declined'
    ? { ...booking, change: { ...change, status } }
    : { ...booking, ...change, status };
}

export function withdrawn({ change, ...booking }: Booking): Booking {
  return { ...booking, status: 'withdrawn' };
}

export function describeBooking({ status, partySize, change }: Booking) {
  const headline = {
    requested: `Table for ${partySize} requested`,
    confirmed: `Table for ${partySize} confirmed`,
    manual: `Table for ${partySize} booked`,
    declined: 'Request declined',
    withdrawn: 'Booking withdrawn',
  }[status];
  const detail = change
    ? {
        requested: `Waiting for the restaurant to confirm a change to a table for ${change.partySize}.`,
        declined: `The restaurant declined the change to a table for ${change.partySize}.`,
      }[change.status]
    : {
        requested: 'Waiting for the restaurant to answer.',
        confirmed: 'The restaurant is expecting you.',
        manual: 'The organizer booked it with the restaurant.',
        declined: `The restaurant has no table for ${partySize} at that time.`,
        withdrawn: 'No table is held. RSVPs stay as they were.',
      }[status];
  return { headline, detail };
}
