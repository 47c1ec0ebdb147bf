import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { liveBookingOf } from '@/lib/outings/booking';
import { isUpcoming, turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { restaurantDoc } from '@/lib/places/refs';
import { takesBookings } from '@/lib/plans/place';
import { planDoc } from '@/lib/plans/refs';
import { voterIdsOf } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import type { ScreenProps } from '../routes';
import { BookingDetails } from './BookingStatus';
import { ContactRow } from './ContactRow';
import { ManageBooking } from './ManageBooking';
import { NewBooking } from './NewBooking';

export function BookingScreen({
  route: { params: planKey },
}: ScreenProps<'Booking'>) {
  const { uid } = useSession();
  const loaded = allOf({
    group: useLive(groupDoc(planKey.groupId)),
    plan: useLive(planDoc(planKey)),
    rsvps: useLive(rsvpsOf(planKey)),
  });
  const listing = loaded.data?.plan.decision?.restaurant.listing;
  const listed = useLive(listing ? restaurantDoc(listing.restaurantId) : null);

  if (loaded.status !== 'ready')
    return (
      <Screen title="Booking">
        <Unloaded state={loaded} what="this booking" cards={2} />
      </Screen>
    );
  const { group, plan, rsvps } = loaded.data;
  if (!isUpcoming(plan) || !takesBookings(plan.decision.restaurant))
    return (
      <Screen title="Booking" subtitle={plan.title}>
        <StatePanel
          icon="table-restaurant"
          title="Nothing to book"
          message={
            !plan.open
              ? 'This outing is over or was cancelled.'
              : plan.decision
                ? 'This meal is at someone’s home.'
                : 'A table can be booked once the plan is decided.'
          }
        />
      </Screen>
    );

  const { restaurant, startsAt } = plan.decision;
  const subtitle = `${formatWhen(startsAt)} · ${restaurant.name}`;
  const turnout = turnoutOf(plan, rsvps, voterIdsOf(group));
  const place = { name: restaurant.name, phone: listed.data?.phone ?? null };
  const organizes = plan.organizerId === uid;

  if (!organizes || liveBookingOf(plan))
    return (
      <Screen title="Booking" subtitle={subtitle}>
        <BookingDetails booking={plan.booking} />
        <ContactRow place={place} callLabel="Call the restaurant" />
        {organizes && plan.booking && (
          <ManageBooking
            planKey={planKey}
            booking={plan.booking}
            turnout={turnout}
          />
        )}
      </Screen>
    );
  if (listing && listed.status !== 'ready')
    return (
      <Screen title="Book a table" subtitle={subtitle}>
        <Unloaded state={listed} what="this restaurant" cards={2} />
      </Screen>
    );
  return (
    <NewBooking
      planKey={planKey}
      subtitle={subtitle}
      earlier={plan.booking}
      turnout={turnout}
      place={place}
      takesRequests={listed.data?.bookingMode === 'request'}
    />
  );
}
