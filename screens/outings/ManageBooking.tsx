import { useState } from 'react';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import {
  awaitsAnswer,
  needsCall,
  openRequestOf,
  partyOf,
} from '@/lib/outings/booking';
import type { Turnout } from '@/lib/outings/outing';
import type { Booking, PlanKey } from '@/lib/plans/plan';
import { ShortOfSeats } from './BookingStatus';
import { ChangeBookingSheet } from './ChangeBookingSheet';

type Props = { planKey: PlanKey; booking: Booking; turnout: Turnout };

export function ManageBooking({ planKey, booking, turnout }: Props) {
  const withdrawal = useCommand('withdrawBooking');
  const mark = useCommand('markBooked');
  const [changing, setChanging] = useState(false);

  async function withdraw() {
    const sure = await askFirst({
      title: 'Withdraw the booking?',
      message: openRequestOf(booking)
        ? 'We will tell the restaurant. The plan and its RSVPs stay.'
        : 'Tell the restaurant yourself, since you booked it directly. The plan and its RSVPs stay.',
      yes: 'Withdraw',
      no: 'Keep it',
      destructive: true,
    });
    if (sure) await withdrawal.run(planKey);
  }

  return (
    <>
      <ShortOfSeats booking={booking} turnout={turnout} />
      {(awaitsAnswer(booking) || !!booking.heldFor) && (
        <Button
          kind={needsCall({ booking }) ? 'solid' : 'tinted'}
          icon="check"
          label={booking.heldFor ? 'Mark as moved' : 'Mark as booked'}
          accessibilityHint="For a table that you have agreed with the restaurant yourself"
          busy={mark.busy}
          onPress={() => mark.run({ ...planKey, ...partyOf(booking) })}
        />
      )}
      <Button
        kind="quiet"
        icon="group"
        label="Change size or note"
        onPress={() => setChanging(true)}
      />
      <Button
        kind="link"
        tone="red"
        label="Withdraw booking"
        busy={withdrawal.busy}
        onPress={withdraw}
      />
      {changing && (
        <ChangeBookingSheet
          planKey={planKey}
          booking={booking}
          turnout={turnout}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
}
