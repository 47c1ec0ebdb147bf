import { Chip } from '@/components/Chip';
import { DateTimePicker } from '@/components/DateTimePicker';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import {
  deadlineFor,
  VOTING_SPANS,
  type DeadlineChoice as Choice,
} from '@/lib/plans/schedule';
import { formatWhen, type Instant } from '@/lib/time';

const SPANS = Object.keys(VOTING_SPANS) as (keyof typeof VOTING_SPANS)[];

type Props = {
  dates: Instant[];
  now: Instant;
  /** Null while a time is half typed. */
  value: Choice | null;
  onChange(value: Choice | null): void;
};

export function closesAt(choice: Choice, dates: Instant[], now: Instant) {
  const proposed = dates.map((startsAt) => ({ startsAt, addedAt: now }));
  return deadlineFor(choice, proposed, now).voteDeadline;
}

export function DeadlineChoice({ dates, now, value, onChange }: Props) {
  const picking = value === null || value.voteDeadline !== undefined;
  const at = closesAt(value ?? {}, dates, now);
  return (
    <Column gap="sm">
      <Text variant="label" color="muted">
        From now, keep voting open for
      </Text>
      <Row wrap>
        <Chip
          label="Automatic"
          selected={!picking && !value.openFor}
          onPress={() => onChange({})}
        />
        {SPANS.map((openFor) => (
          <Chip
            key={openFor}
            label={openFor}
            selected={value?.openFor === openFor}
            onPress={() => onChange({ openFor })}
          />
        ))}
        <Chip
          label="Set a time"
          selected={picking}
          onPress={() => picking || onChange({ voteDeadline: at })}
        />
      </Row>
      {picking && (
        <DateTimePicker
          initial={at}
          onChange={(time) =>
            onChange(time === null ? null : { voteDeadline: time })
          }
        />
      )}
      <Text variant="secondary" color="amber" aria-live="polite">
        {value
          ? `Voting closes ${formatWhen(at)}.`
          : 'Choose a date and a time.'}
      </Text>
    </Column>
  );
}
