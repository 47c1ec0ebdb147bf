import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { useProfile } from '@/hooks/useProfile';
import { suggestedPartySize } from '@/lib/outings/booking';
import { partyFields } from '@/lib/outings/commands';
import type { Booking, Turnout } from '@/lib/outings/outing';
import type { PlanKey } from '@/lib/plans/plan';
import { BookingStatus } from './BookingStatus';
import { ContactRow, type Place } from './ContactRow';
import { PartyFields } from './PartyFields';

type Props = {
  planKey: PlanKey;
  subtitle: string;
  /** Declined or withdrawn. */
  earlier: Booking | null;
  turnout: Turnout;
  place: Place;
  takesRequests: boolean;
};

export function NewBooking(props: Props) {
  const { planKey, subtitle, earlier, turnout, place, takesRequests } = props;
  const request = useCommand('requestBooking');
  const mark = useCommand('markBooked');
  const myPhone = useProfile().profile.data?.phone;
  const suggested = suggestedPartySize(turnout);
  const {
    control,
    handleSubmit,
    resetField,
    formState: { dirtyFields },
  } = useCheckedForm(partyFields, {
    partySize: suggested,
    note: earlier?.note ?? '',
  });

  // The size follows the RSVPs as they come in, until the organizer sets it.
  useEffect(() => {
    if (!dirtyFields.partySize)
      resetField('partySize', { defaultValue: suggested });
  }, [suggested, dirtyFields.partySize, resetField]);

  const submitTo = (command: typeof request | typeof mark) =>
    handleSubmit((party) => command.run({ ...planKey, ...party }));

  return (
    <Screen
      title="Book a table"
      subtitle={subtitle}
      footer={
        takesRequests ? (
          <Button
            label="Send request"
            busy={request.busy}
            onPress={submitTo(request)}
          />
        ) : (
          <Button
            label="Mark as booked"
            busy={mark.busy}
            onPress={submitTo(mark)}
          />
        )
      }
    >
      {earlier && <BookingStatus booking={earlier} />}
      {!takesRequests && <ContactRow place={place} callLabel="Call to book" />}
      <Card>
        <PartyFields control={control} turnout={turnout} />
      </Card>
      <Text variant="secondary" color="muted">
        {!takesRequests
          ? 'This place takes no requests through Salusalo. Once you have a table, mark it as booked and the group is told.'
          : myPhone
            ? 'We mail the restaurant your name, phone number and note. The group sees its answer.'
            : 'We mail the restaurant your name and note. Add a phone number in Profile first if it should be able to call you.'}
      </Text>
      {takesRequests && (
        <Button
          kind="link"
          label="Booked it yourself? Mark as booked"
          busy={mark.busy}
          onPress={submitTo(mark)}
        />
      )}
    </Screen>
  );
}
