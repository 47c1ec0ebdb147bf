import type { Mail } from '../gateways';
import type { Booking, Decision } from '../plans/plan';
import { formatManila, type Instant } from '../time';

type BookingMail = Omit<Mail, 'to'>;

export const formatBookedTime = (startsAt: Instant) =>
  formatManila(startsAt, 'EEEE d MMMM yyyy, h:mm aaa');

function letter(
  heading: string,
  { restaurant, startsAt }: Decision,
  booking: Booking,
  words: { opening: string; facts?: (string | null)[]; closing: string },
): BookingMail {
  const { partySize } = booking.change ?? booking;
  const when = formatBookedTime(startsAt);
  const reference = booking.request?.reference;
  const facts = [
    `When: ${when}`,
    `Party size: ${partySize}`,
    `Reference: ${reference}`,
    ...(words.facts ?? []),
  ];
  return {
    subject: `${heading} ${reference}: table for ${partySize}, ${when}`,
    text: [
      `Hello ${restaurant.name},`,
      words.opening,
      facts.filter(Boolean).join('\n'),
      words.closing,
    ].join('\n\n'),
  };
}

type RequestDetails = {
  decision: Decision;
  booking: Booking;
  /** As the restaurant last heard it, when this is a change. */
  earlier: (Booking & { startsAt: Instant }) | null;
  guest: { name: string; phone: string | null };
  link: string;
};

function openingOf({ decision, booking, earlier }: RequestDetails): string {
  if (!earlier) return 'A group on Salusalo would like a table.';
  const table = `table for ${earlier.partySize}`;
  if (earlier.startsAt !== decision.startsAt)
    return `The group has moved its meal to the time below. It no longer needs the ${table} on ${formatBookedTime(earlier.startsAt)}.`;
  return booking.change
    ? `The group would like to change its booking as below. If you decline, the ${table} that you confirmed stands.`
    : `This replaces the request for a ${table}.`;
}

// Every line is marked, so that none can pass for a part of the mail around it.
const quoted = (note: string) => note.replace(/^/gm, '> ');

export function requestMail(request: RequestDetails): BookingMail {
  const { decision, booking, earlier, guest, link } = request;
  const { note } = booking.change ?? booking;
  return letter(
    earlier ? 'Booking change' : 'Booking request',
    decision,
    booking,
    {
      opening: openingOf(request),
      facts: [
        `Name: ${guest.name}`,
        guest.phone && `Phone: ${guest.phone}`,
        note && `Note from the guest:\n${quoted(note)}`,
      ],
      closing: `Confirm or decline on this page. The link is for your staff only.\n${link}`,
    },
  );
}

/** Names nobody, since deleting an account can be what sends it. */
export function cancellationMail(
  decision: Decision,
  booking: Booking,
): BookingMail {
  return letter('Booking cancelled', decision, booking, {
    opening: 'The group no longer needs this table. Please release it.',
    closing: 'There is no need to reply. Thank you.',
  });
}
