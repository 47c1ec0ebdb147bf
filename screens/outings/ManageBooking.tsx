import { useState } from 'react';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import type { Booking, Turnout } from '@/lib/outings/outing';
import type { PlanKey } from '@/lib/plans/plan';
import { ChangeBookingSheet } from './ChangeBookingSheet';
import { ShortOfSeats } from './ShortOfSeats';

type Props = { planKey: PlanKey; booking: Booking; turnout: Turnout };

export function ManageBooking({ planKey, booking, turnout }: Props) {
  const withdrawal = useCommand('withdrawBooking');
  const [changing, setChanging] = useState(false);

  async function withdraw() {
    const sure = await askFirst({
      title: 'Withdraw the booking?',
      message: booking.request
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
      <Button
        kind="tinted"
        icon="group"
        label="Change party size"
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
