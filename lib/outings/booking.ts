import type { Booking, Party, Turnout } from './outing';

export const MOST_IN_PARTY = 200;

/** The restaurant holds a table, or has yet to answer. */
export function isLive(booking: Booking | null): boolean {
  return !!booking && !['declined', 'withdrawn'].includes(booking.status);
}

export const suggestedPartySize = ({ going, maybe }: Turnout) =>
  Math.min(Math.max(going + maybe, 1), MOST_IN_PARTY);

/** What the restaurant has been asked and has not answered. */
export function openQuestionOf(booking: Booking): Party | null {
  const asked = booking.change ?? booking;
  return asked.status === 'requested'
    ? { partySize: asked.partySize, note: asked.note }
    : null;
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
