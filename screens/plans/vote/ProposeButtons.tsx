import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { memberName } from '@/lib/groups/group';
import { mayPropose, whyFull } from '@/lib/plans/proposals';
import { takesBallots, type Proposals } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { toastProblem } from '@/utils/toasts';
import type { PlanView } from '../useVotes';

export type OnAdd = (kind: keyof Proposals) => void;

type AddProps = Pick<PlanView, 'plan'> & {
  kind: keyof Proposals;
  onAdd: OnAdd;
};

export function AddButton({ plan, kind, onAdd }: AddProps) {
  const full = whyFull(plan, kind);
  return (
    <Button
      small
      grow
      kind="tinted"
      icon="add"
      label={kind === 'dates' ? 'Add date' : 'Add place'}
      onPress={() => (full ? toastProblem(full) : onAdd(kind))}
    />
  );
}

type Props = { view: PlanView; onAdd: OnAdd; onEdit(): void };

export function ProposeButtons({
  view: { group, plan, now },
  onAdd,
  onEdit,
}: Props) {
  const { uid } = useSession();
  const organizer =
    plan.organizerId === uid ? 'you' : memberName(group, plan.organizerId);
  return (
    <>
      {mayPropose(plan, uid, now) && (
        <>
          <Row>
            <AddButton plan={plan} kind="restaurants" onAdd={onAdd} />
            <AddButton plan={plan} kind="dates" onAdd={onAdd} />
          </Row>
          <Button kind="link" label="Remove a proposal" onPress={onEdit} />
        </>
      )}
      <Text variant="secondary" color="muted" centered>
        Voting {takesBallots(plan, now) ? 'closes' : 'closed'}{' '}
        {formatWhen(plan.voteDeadline)}.{`\nOrganized by ${organizer}.`}
      </Text>
    </>
  );
}
