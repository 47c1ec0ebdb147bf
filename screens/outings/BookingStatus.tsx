import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/List';
import { describeBooking } from '@/lib/outings/booking';
import type { Booking } from '@/lib/outings/outing';
import { tones, type Tone } from '@/theme';

const LOOKS: Record<
  Booking['status'] | 'none',
  { icon: IconName; tone?: Tone }
> = {
  none: { icon: 'table-restaurant' },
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
  const { icon, tone } = LOOKS[booking?.status ?? 'none'];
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
