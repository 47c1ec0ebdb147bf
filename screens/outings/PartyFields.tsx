import { Controller, type Control } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { Column, Row } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { MOST_IN_PARTY } from '@/lib/outings/booking';
import type { Party, Turnout } from '@/lib/outings/outing';

type Props = { control: Control<Party, unknown, Party>; turnout: Turnout };

export function PartyFields({ control, turnout: { going, maybe } }: Props) {
  return (
    <>
      <Row testID="party-size">
        <Column gap="none" grow>
          <Text variant="strong">Party size</Text>
          <Text variant="secondary" color="muted">
            {going} going, {maybe} maybe
          </Text>
        </Column>
        <Controller
          control={control}
          name="partySize"
          render={({ field: { value, onChange } }) => (
            <Stepper
              label="people"
              value={value}
              min={1}
              max={MOST_IN_PARTY}
              onChange={onChange}
            />
          )}
        />
      </Row>
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="A birthday, a high chair, an allergy"
        multiline
      />
    </>
  );
}
