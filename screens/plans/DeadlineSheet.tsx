import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { keyOfPlan } from '@/lib/plans/plan';
import { defaultDeadline } from '@/lib/plans/schedule';
import type { Instant } from '@/lib/time';
import { DeadlineChoice } from './DeadlineChoice';
import type { PlanView } from './useVotes';

const WORDS = {
  setDeadline: {
    title: 'Change deadline',
    note: 'Everyone is told the new time.',
    label: 'Extend by',
    action: 'Save deadline',
  },
  reopenVoting: {
    title: 'Reopen voting',
    note: 'The result is withdrawn and every vote is kept. If another option wins, everyone is asked to RSVP again.',
    label: 'Keep voting open for',
    action: 'Reopen voting',
  },
};

type Props = { view: PlanView; command?: keyof typeof WORDS; onClose(): void };

export function DeadlineSheet({
  view: { plan, now },
  command = 'setDeadline',
  onClose,
}: Props) {
  const { title, note, label, action } = WORDS[command];
  const { run, busy, problem } = useCommand(command, { inline: true });
  const from =
    command === 'setDeadline' ? Math.max(now, plan.voteDeadline) : now;
  const [voteDeadline, setVoteDeadline] = useState<Instant | null>(
    defaultDeadline(from),
  );

  async function save() {
    if (voteDeadline === null) return;
    const { ok } = await run({
      ...keyOfPlan(plan),
      revision: plan.revision,
      voteDeadline,
    });
    if (ok) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={action}
          busy={busy}
          disabled={voteDeadline === null}
          onPress={save}
        />
      }
    >
      <Text color="muted">{note}</Text>
      <DeadlineChoice
        label={label}
        from={from}
        value={voteDeadline}
        onChange={setVoteDeadline}
      />
      {!!problem && <Banner tone="red" message={problem} />}
    </Sheet>
  );
}
