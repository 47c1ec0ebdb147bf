import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import { partyOf } from '@/lib/outings/booking';
import type { Booking, Turnout } from '@/lib/outings/outing';
import type { PlanKey } from '@/lib/plans/plan';
import { ChangeBookingSheet } from './ChangeBookingSheet';
import { ContactRow, type Place } from './ContactRow';

type Props = {
  planKey: PlanKey;
  booking: Booking;
  turnout: Turnout;
  place: Place;
};

export function ManageBooking({ planKey, booking, turnout, place }: Props) {
  const withdrawal = useCommand('withdrawBooking');
  const [changing, setChanging] = useState(false);
  const { partySize } = partyOf(booking);
  const expected = turnout.going + turnout.maybe;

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
      {expected > partySize && (
        <Banner
          tone="amber"
          message={`${expected} people may come, and the table is for ${partySize}.`}
        />
      )}
      <ContactRow place={place} callLabel="Call the restaurant" />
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
