import { List, ListRow } from '@/components/List';
import type { Booking } from '@/lib/outings/outing';
import { BookingStatus } from './BookingStatus';

export function BookingDetails({ booking }: { booking: Booking | null }) {
  const { note, request } = booking ?? {};
  return (
    <>
      <BookingStatus booking={booking} />
      {(!!note || request) && (
        <List>
          {request && (
            <ListRow
              icon="confirmation-number"
              title={`Reference ${request.reference}`}
              hint="Quote it when you call or arrive."
            />
          )}
          {!!note && <ListRow icon="notes" title="Note" hint={note} />}
        </List>
      )}
    </>
  );
}
