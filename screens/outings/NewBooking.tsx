import { useState } from 'react';
import { z } from 'zod/v3';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useProfile } from '@/hooks/useProfile';
import { useSavedState } from '@/hooks/useSavedState';
import { suggestedPartySize } from '@/lib/outings/booking';
import type { Turnout } from '@/lib/outings/outing';
import type { Booking, PlanKey } from '@/lib/plans/plan';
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
  // The size follows the RSVPs as they come in, until the organizer sets it.
  const [chosenSize, chooseSize] = useState<number>();
  const [typedNote, saveNote] = useSavedState(
    `bookingNote:${planKey.planId}`,
    z.string(),
  );
  const party = {
    partySize: chosenSize ?? suggestedPartySize(turnout),
    note: typedNote ?? earlier?.note ?? '',
  };

  async function submit(command: typeof request | typeof mark) {
    if ((await command.run({ ...planKey, ...party })).ok) saveNote(null);
  }

  return (
    <Screen
      title="Book a table"
      subtitle={subtitle}
      footer={
        takesRequests ? (
          <Button
            label="Send request"
            busy={request.busy}
            onPress={() => submit(request)}
          />
        ) : (
          <Button
            label="Mark as booked"
            busy={mark.busy}
            onPress={() => submit(mark)}
          />
        )
      }
    >
      {earlier && <BookingStatus booking={earlier} />}
      {!takesRequests && <ContactRow place={place} callLabel="Call to book" />}
      <Card>
        <PartyFields
          party={party}
          turnout={turnout}
          onPartySize={chooseSize}
          onNote={saveNote}
        />
      </Card>
      <Text variant="secondary" color="muted">
        {!takesRequests
          ? 'This place takes no requests through Salusalo. Once you have a table, mark it as booked and the group is told.'
          : myPhone
            ? 'We mail the restaurant your name, phone number and note. The group sees its answer.'
            : 'We mail the restaurant your name and note. To let it call you, first add a phone number in Profile.'}
      </Text>
      {takesRequests && (
        <Button
          kind="link"
          label="Booked it yourself? Mark as booked"
          busy={mark.busy}
          onPress={() => submit(mark)}
        />
      )}
    </Screen>
  );
}
