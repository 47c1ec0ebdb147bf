import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { keyOfPlan } from '@/lib/plans/plan';
import type { DeadlineChoice as Choice } from '@/lib/plans/schedule';
import { DeadlineChoice } from './DeadlineChoice';
import type { PlanView } from './planView';

const WORDS = {
  setDeadline: {
    title: 'Change deadline',
    note: 'Everyone is told the new time.',
    action: 'Save deadline',
  },
  reopenVoting: {
    title: 'Reopen voting',
    note: 'The result is withdrawn and every vote is kept. If another option wins, everyone is asked to RSVP again.',
    action: 'Reopen voting',
  },
};

type Props = { view: PlanView; command?: keyof typeof WORDS; onClose(): void };

export function DeadlineSheet({
  view: { plan, now },
  command = 'setDeadline',
  onClose,
}: Props) {
  const { title, note, action } = WORDS[command];
  const { run, busy, problem } = useCommand(command, { inline: true });
  const [choice, setChoice] = useState<Choice | null>({});

  async function save() {
    const { revision } = plan;
    if ((await run({ ...keyOfPlan(plan), revision, ...choice })).ok) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={action} busy={busy} disabled={!choice} onPress={save} />
      }
    >
      <Text color="muted">{note}</Text>
      <DeadlineChoice
        dates={plan.dates.map(({ startsAt }) => startsAt)}
        now={now}
        value={choice}
        onChange={setChoice}
      />
      {!!problem && <Banner tone="red" message={problem} />}
    </Sheet>
  );
}
