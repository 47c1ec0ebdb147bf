import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DateTimePicker } from '@/components/DateTimePicker';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { LIMITS } from '@/lib/limits';
import { keyOfPlan } from '@/lib/plans/plan';
import { quickDates, tomorrowEvening } from '@/lib/plans/schedule';
import { datesInOrder } from '@/lib/plans/voting';
import {
  deviceIsOnManilaTime,
  formatDayAndClock,
  type Instant,
} from '@/lib/time';
import { haptics } from '@/utils/haptics';
import type { PlanView } from '../planView';

/** Stays open, since people seldom propose just one date. */
export function AddDateSheet({
  view: { plan, now },
  onClose,
}: {
  view: PlanView;
  onClose(): void;
}) {
  const propose = useCommand('proposeDate', { inline: true });
  const [picked, setPicked] = useState<Instant | null>(tomorrowEvening(now));
  const [sending, setSending] = useState<Instant[]>([]);

  async function add(startsAt: Instant) {
    haptics.tap();
    setSending((all) => [...all, startsAt]);
    await propose.run({ ...keyOfPlan(plan), startsAt });
    setSending((all) => all.filter((each) => each !== startsAt));
  }

  // The sheet grows upwards, so the added dates sit at its top and the chips stay still.
  return (
    <Sheet
      title={deviceIsOnManilaTime() ? 'Add dates' : 'Add dates, in Manila time'}
      onClose={onClose}
      footer={
        <>
          {!!propose.problem && <Banner tone="red" message={propose.problem} />}
          <Button kind="quiet" label="Done" onPress={onClose} />
        </>
      }
    >
      {plan.dates.length > 0 && (
        <>
          <Text variant="overline" color="muted" aria-live="polite">
            In the plan: {plan.dates.length} of {LIMITS.datesPerPlan}
          </Text>
          <Row wrap gap="xs">
            {datesInOrder(plan.dates).map(({ id, startsAt }) => (
              <Pill key={id} tone="mint" label={formatDayAndClock(startsAt)} />
            ))}
          </Row>
        </>
      )}
      <Text variant="overline" color="muted">
        One tap
      </Text>
      <Row wrap>
        {quickDates(now).map(({ label, at }) => {
          const added = plan.dates.some(({ startsAt }) => startsAt === at);
          return (
            <Chip
              key={label}
              icon={added ? 'check' : 'add'}
              label={label}
              disabled={added || sending.includes(at)}
              onPress={() => add(at)}
            />
          );
        })}
      </Row>
      <Text variant="overline" color="muted">
        Another time
      </Text>
      <DateTimePicker initial={tomorrowEvening(now)} onChange={setPicked} />
      <Button
        icon="add"
        label={
          picked === null
            ? 'Choose a date and a time'
            : `Add ${formatDayAndClock(picked)}`
        }
        disabled={picked === null}
        busy={picked !== null && sending.includes(picked)}
        onPress={() => picked !== null && add(picked)}
      />
    </Sheet>
  );
}
