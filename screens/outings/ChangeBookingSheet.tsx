import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { partyOf } from '@/lib/outings/booking';
import type { Booking, Turnout } from '@/lib/outings/outing';
import type { PlanKey } from '@/lib/plans/plan';
import { PartyFields } from './PartyFields';

const WHAT_HAPPENS: Partial<Record<Booking['status'], string>> = {
  requested: 'This replaces the request that the restaurant has.',
  confirmed: 'If the restaurant declines, you keep the table that you have.',
  manual: 'Tell the restaurant yourself, since you booked it directly.',
};

type Props = {
  planKey: PlanKey;
  booking: Booking;
  turnout: Turnout;
  onClose(): void;
};

export function ChangeBookingSheet(props: Props) {
  const { planKey, booking, turnout, onClose } = props;
  const change = useCommand('changeBooking', { inline: true });
  const [party, setParty] = useState(partyOf(booking));
  async function submit() {
    if ((await change.run({ ...planKey, ...party })).ok) onClose();
  }
  return (
    <Sheet
      title="Change the booking"
      onClose={onClose}
      footer={
        <Button
          label={booking.request ? 'Send change' : 'Save change'}
          busy={change.busy}
          onPress={submit}
        />
      }
    >
      <PartyFields
        party={party}
        turnout={turnout}
        onPartySize={(partySize) => setParty({ ...party, partySize })}
        onNote={(note) => setParty({ ...party, note })}
      />
      <Text variant="secondary" color="muted">
        {WHAT_HAPPENS[booking.status]}
      </Text>
      {!!change.problem && <Banner tone="red" message={change.problem} />}
    </Sheet>
  );
}
