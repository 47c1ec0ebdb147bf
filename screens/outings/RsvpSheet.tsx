import { useState } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/limits';
import { RSVP_ANSWERS, type Rsvp, type RsvpStatus } from '@/lib/outings/outing';

type Props = {
  current: Pick<Rsvp, 'status' | 'guests'>;
  onSave(status: RsvpStatus, guests: number): void;
  onClose(): void;
};

export function RsvpSheet({ current, onSave, onClose }: Props) {
  const [status, setStatus] = useState(current.status);
  const [guests, setGuests] = useState(current.guests);
  function save() {
    onSave(status, guests);
    onClose();
  }
  return (
    <Sheet
      title="Are you going?"
      onClose={onClose}
      footer={<Button label="Save RSVP" onPress={save} />}
    >
      <Segmented<RsvpStatus>
        label="Your answer"
        choices={RSVP_ANSWERS}
        value={status}
        onChange={setStatus}
      />
      {status !== 'no' && (
        <Row>
          <Column gap="none" grow>
            <Text variant="strong">Guests</Text>
            <Text variant="secondary" color="muted">
              Up to {LIMITS.guestsPerRsvp}, besides you
            </Text>
          </Column>
          <Stepper
            label="guests"
            value={guests}
            max={LIMITS.guestsPerRsvp}
            onChange={setGuests}
          />
        </Row>
      )}
    </Sheet>
  );
}
