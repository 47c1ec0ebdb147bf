import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { DateTimePicker } from '@/components/DateTimePicker';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { quickDeadlines } from '@/lib/plans/schedule';
import { formatWhen, type Instant } from '@/lib/time';

type Props = {
  label: string;
  /** The quick choices count from here. */
  from: Instant;
  value: Instant | null;
  onChange(value: Instant | null): void;
};

export function DeadlineChoice({ label, from, value, onChange }: Props) {
  const [choices] = useState(() => quickDeadlines(from));
  const [picking, setPicking] = useState(false);
  return (
    <Column gap="sm">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Row wrap>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            selected={!picking && choice.at === value}
            onPress={() => {
              setPicking(false);
              onChange(choice.at);
            }}
          />
        ))}
        <Chip
          label="Set a time"
          selected={picking}
          onPress={() => setPicking(true)}
        />
      </Row>
      {picking && (
        <DateTimePicker initial={value ?? from} onChange={onChange} />
      )}
      <Text variant="secondary" color="amber" aria-live="polite">
        {value === null
          ? 'Choose a date and a time.'
          : `Voting closes ${formatWhen(value)}.`}
      </Text>
    </Column>
  );
}
