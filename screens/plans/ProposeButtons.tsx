import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { memberName } from '@/lib/groups/group';
import { keyOfPlan } from '@/lib/plans/plan';
import { mayPropose, whyFull } from '@/lib/plans/proposals';
import { takesBallots } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { toastProblem } from '@/utils/toasts';
import type { PlanView } from './useVotes';

const LOOK = { small: true, grow: true, kind: 'tinted', icon: 'add' } as const;

const unlessFull = (full: string | null, add: () => void) =>
  full ? () => toastProblem(full) : add;

export function AddRestaurantButton({ plan }: Pick<PlanView, 'plan'>) {
  const { navigate } = useNavigation();
  const search = () => navigate('PickPlace', keyOfPlan(plan));
  return (
    <Button
      {...LOOK}
      label="Add restaurant"
      onPress={unlessFull(whyFull(plan, 'restaurants'), search)}
    />
  );
}

export function AddDateButton({
  plan,
  onPress,
}: Pick<PlanView, 'plan'> & { onPress(): void }) {
  return (
    <Button
      {...LOOK}
      label="Add date"
      onPress={unlessFull(whyFull(plan, 'dates'), onPress)}
    />
  );
}

type Props = { view: PlanView; onAddDate(): void; onEdit(): void };

export function ProposeButtons({
  view: { group, plan, now },
  onAddDate,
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
            <AddRestaurantButton plan={plan} />
            <AddDateButton plan={plan} onPress={onAddDate} />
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
