import { useState } from 'react';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { openRequestOf, partyOf } from '@/lib/outings/booking';
import type { Turnout } from '@/lib/outings/outing';
import type { Booking, Party, PlanKey } from '@/lib/plans/plan';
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
  const [changed, setParty] = useState<Party>();
  const party = changed ?? partyOf(booking);
  async function submit() {
    if ((await change.run({ ...planKey, ...party })).ok) onClose();
  }
  return (
    <FormSheet
      title="Change the booking"
      dirty={!!changed}
      busy={change.busy}
      problem={change.problem}
      doneLabel={openRequestOf(booking) ? 'Send change' : 'Save change'}
      onDone={submit}
      onClose={onClose}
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
    </FormSheet>
  );
}
