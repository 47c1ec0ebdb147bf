import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsGuest, useSession } from '@/hooks/useSession';
import { memberName } from '@/lib/groups/group';
import { mayPropose, whyFull } from '@/lib/plans/proposals';
import { takesBallots, type Proposals } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { askToSignIn } from '@/services/pass';
import { toastProblem } from '@/utils/toasts';
import { SignInHint } from '../../guests/SignInOffer';
import type { PlanView } from '../planView';

export type OnAdd = (kind: keyof Proposals) => void;

type AddProps = Pick<PlanView, 'plan'> & {
  kind: keyof Proposals;
  onAdd: OnAdd;
};

export function AddButton({ plan, kind, onAdd }: AddProps) {
  const full = whyFull(plan, kind);
  const isGuest = useIsGuest();
  const what = kind === 'dates' ? 'date' : 'place';
  const add = () => (isGuest ? askToSignIn(`to add a ${what}`) : onAdd(kind));
  return (
    <Button
      small
      grow
      kind="tinted"
      icon="add"
      label={`Add ${what}`}
      onPress={() => (full ? toastProblem(full) : add())}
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
  const isGuest = useIsGuest();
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
          {!isGuest && (
            <Button kind="link" label="Remove a proposal" onPress={onEdit} />
          )}
        </>
      )}
      <SignInHint
        reason="to hear the result"
        message="Want to hear what wins? Guests get no mail."
      />
      <Text variant="secondary" color="muted" centered>
        Voting {takesBallots(plan, now) ? 'closes' : 'closed'}{' '}
        {formatWhen(plan.voteDeadline)}.{`\nOrganized by ${organizer}.`}
      </Text>
    </>
  );
}
