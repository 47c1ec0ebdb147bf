import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import { keyOfPlan } from '@/lib/plans/plan';
import { voterIdsOf, type Option } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { haptics } from '@/utils/haptics';
import type { PlanView } from '../planView';

type Props = { view: PlanView; option: Option; small?: boolean };

export function PickButton({ view: { group, plan }, option, small }: Props) {
  const { run, busy } = useCommand('pickOption');
  const { name } = option.restaurant;
  const when = formatWhen(option.date.startsAt);

  async function pick() {
    const sure = await askFirst({
      title: `Pick ${name}?`,
      message: `${when} works for ${option.votes} of ${voterIdsOf(group).length}. Voting ends, and everyone is asked to RSVP.`,
      yes: 'Pick it',
    });
    if (!sure) return;
    const { ok } = await run({
      ...keyOfPlan(plan),
      revision: plan.revision,
      optionId: option.id,
    });
    if (ok) haptics.success();
  }

  return (
    <Button
      small={small}
      kind={small ? 'tinted' : 'solid'}
      label="Pick this"
      aria-label={`Pick this: ${name}, ${when}`}
      busy={busy}
      onPress={pick}
    />
  );
}
