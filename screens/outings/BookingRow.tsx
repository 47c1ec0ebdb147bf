import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { useSession } from '@/hooks/useSession';
import { liveBookingOf } from '@/lib/outings/booking';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { BookingStatus } from './BookingStatus';

export function BookingRow({ plan }: { plan: WithId<Plan> }) {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const { booking } = plan;
  const mayBook = plan.organizerId === uid && !liveBookingOf(plan);
  const open = () => navigate('Booking', keyOfPlan(plan));
  return (
    <>
      {(booking || !mayBook) && (
        <BookingStatus booking={booking} onPress={booking ? open : undefined} />
      )}
      {mayBook && (
        <Button
          kind="tinted"
          icon="table-restaurant"
          label="Book a table"
          onPress={open}
        />
      )}
    </>
  );
}
