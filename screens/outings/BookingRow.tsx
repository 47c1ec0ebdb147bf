import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { useSession } from '@/hooks/useSession';
import { liveBookingOf } from '@/lib/outings/booking';
import type { Turnout } from '@/lib/outings/outing';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { BookingStatus, ShortOfSeats } from './BookingStatus';

type Props = { plan: WithId<Plan>; turnout: Turnout };

export function BookingRow({ plan, turnout }: Props) {
  const { navigate } = useNavigation();
  const organizes = useSession().uid === plan.organizerId;
  const { booking } = plan;
  const live = liveBookingOf(plan);
  const open = () => navigate('Booking', keyOfPlan(plan));
  return (
    <>
      {(booking || !organizes) && (
        <BookingStatus booking={booking} onPress={booking ? open : undefined} />
      )}
      {organizes &&
        (live ? (
          <ShortOfSeats booking={live} turnout={turnout} />
        ) : (
          <Button
            kind="tinted"
            icon="table-restaurant"
            label="Book a table"
            onPress={open}
          />
        ))}
    </>
  );
}
