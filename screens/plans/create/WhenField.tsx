import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DateTimePicker } from '@/components/DateTimePicker';
import { Sheet } from '@/components/Sheet';
import { LIMITS } from '@/lib/limits';
import { quickDates, tomorrowEvening, whyNotAhead } from '@/lib/plans/schedule';
import {
  deviceIsOnManilaTime,
  formatDayAndClock,
  formatWhen,
  type Instant,
} from '@/lib/time';
import { ChipField } from './ChipField';
import type { ListFieldProps } from './planForm';

type SheetProps = {
  initial: Instant;
  now: Instant;
  onPick(startsAt: Instant): void;
  onClose(): void;
};

function TimeSheet({ initial, now, onPick, onClose }: SheetProps) {
  const [picked, setPicked] = useState<Instant | null>(initial);
  const problem = picked !== null && whyNotAhead(picked, now);
  return (
    <Sheet
      title="Another time"
      onClose={onClose}
      footer={
        <Button
          label={
            picked ? `Use ${formatWhen(picked)}` : 'Choose a date and a time'
          }
          disabled={!picked || !!problem}
          onPress={() => picked && onPick(picked)}
        />
      }
    >
      <DateTimePicker initial={initial} onChange={setPicked} />
      {!!problem && <Banner tone="red" message={problem} />}
    </Sheet>
  );
}

export function WhenField({
  now,
  chosen,
  single,
  problem,
  onChange,
}: ListFieldProps<Instant> & { now: Instant }) {
  const [picking, setPicking] = useState(false);
  const quick = quickDates(now);
  const others = chosen
    .filter((at) => !quick.some((each) => each.at === at))
    .map((at) => ({ at, label: formatDayAndClock(at) }));
  const without = (at: Instant) => chosen.filter((each) => each !== at);
  const add = (at: Instant) => onChange(single ? [at] : [...without(at), at]);
  const isFull = !single && chosen.length >= LIMITS.datesPerPlan;
  const hints = [
    !deviceIsOnManilaTime() && 'Manila time',
    !single && `${chosen.length} of up to ${LIMITS.datesPerPlan}`,
  ];
  const passed = chosen.find((at) => at <= now);

  return (
    <ChipField
      title="When?"
      hint={hints.filter(Boolean).join(' · ')}
      problem={passed ? `${formatDayAndClock(passed)} has passed.` : problem}
    >
      {[...quick, ...others].map(({ at, label }) => {
        const selected = chosen.includes(at);
        return (
          <View key={at} style={styles.half}>
            <Chip
              label={label}
              selected={selected}
              disabled={isFull && !selected}
              onPress={() => (selected ? onChange(without(at)) : add(at))}
            />
          </View>
        );
      })}
      <View style={styles.half}>
        <Chip
          icon="event"
          label="Another time"
          disabled={isFull}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && (
        <TimeSheet
          initial={chosen.at(-1) ?? tomorrowEvening(now)}
          now={now}
          onPick={(at) => {
            add(at);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </ChipField>
  );
}

// Fixed columns, so that a tick never moves the next chip.
const styles = StyleSheet.create({ half: { width: '48.5%' } });
