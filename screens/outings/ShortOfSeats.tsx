import { Banner } from '@/components/Banner';
import { partyOf, suggestedPartySize } from '@/lib/outings/booking';
import type { Booking, Turnout } from '@/lib/outings/outing';

type Props = { booking: Booking; turnout: Turnout };

export function ShortOfSeats({ booking, turnout }: Props) {
  const { partySize } = partyOf(booking);
  const expected = suggestedPartySize(turnout);
  return (
    expected > partySize && (
      <Banner
        tone="amber"
        message={`${expected} people may come, and the table is for ${partySize}.`}
      />
    )
  );
}
