import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { List, ListRow } from '@/components/List';
import {
  describeBooking,
  partyOf,
  suggestedPartySize,
} from '@/lib/outings/booking';
import type { Turnout } from '@/lib/outings/outing';
import type { Booking } from '@/lib/plans/plan';
import { tones, type Tone } from '@/theme';

const LOOKS: Record<
  Booking['status'] | 'none' | 'call',
  { icon: IconName; tone?: Tone }
> = {
  none: { icon: 'table-restaurant' },
  call: { icon: 'call', tone: 'amber' },
  requested: { icon: 'hourglass-top', tone: 'amber' },
  confirmed: { icon: 'check-circle', tone: 'mint' },
  manual: { icon: 'check-circle', tone: 'mint' },
  declined: { icon: 'cancel', tone: 'red' },
  withdrawn: { icon: 'event-busy' },
};

const NO_BOOKING = {
  headline: 'No table booked yet',
  detail: 'The plan’s organizer can book one.',
};

type Props = { booking: Booking | null; onPress?(): void };

export function BookingStatus({ booking, onPress }: Props) {
  const mustCall = booking?.unanswered || booking?.heldFor;
  const { icon, tone } = LOOKS[mustCall ? 'call' : (booking?.status ?? 'none')];
  const { headline, detail } = booking ? describeBooking(booking) : NO_BOOKING;
  return (
    <Card flush tone={tone}>
      <ListRow
        leading={
          <Icon name={icon} size={26} color={tone && tones[tone].solid} />
        }
        title={headline}
        hint={detail}
        onPress={onPress}
      />
    </Card>
  );
}

export function BookingDetails({ booking }: { booking: Booking | null }) {
  const { note, request, change, status } = booking ?? {};
  const reference = status !== 'manual' && request?.reference;
  const isNoteAsked = change?.status === 'requested' && change.note !== note;
  return (
    <>
      <BookingStatus booking={booking} />
      {!!(note || reference || isNoteAsked) && (
        <List>
          {!!reference && (
            <ListRow
              icon="confirmation-number"
              title={`Reference ${reference}`}
              hint="Quote it when you call or arrive."
            />
          )}
          {!!note && <ListRow icon="notes" title="Note" hint={note} />}
          {isNoteAsked && (
            <ListRow
              icon="edit-note"
              title="New note, not yet confirmed"
              hint={change.note || 'No note'}
            />
          )}
        </List>
      )}
    </>
  );
}

/** Says nothing once enough seats have been asked for. */
export function ShortOfSeats({
  booking,
  turnout,
}: {
  booking: Booking;
  turnout: Turnout;
}) {
  const expected = suggestedPartySize(turnout);
  return (
    expected > Math.max(booking.partySize, partyOf(booking).partySize) && (
      <Banner
        tone="amber"
        message={`${expected} people may come, and the table is for ${booking.partySize}.`}
      />
    )
  );
}
