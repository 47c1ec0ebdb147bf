import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { useSession } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import { canMove } from '@/lib/plans/moves';
import type { ListedPlace } from '@/lib/plans/place';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { mayPropose, whyFull } from '@/lib/plans/proposals';
import type { WithId } from '@/lib/refs';
import { AddMark } from './PlaceCard';

type RowProps = {
  plan: WithId<Plan>;
  groupName?: string;
  place: ListedPlace;
  onOpen(): void;
};

function PlanRow({ plan, groupName, place, onOpen }: RowProps) {
  const propose = useCommand('proposePlace');
  const isAdded = plan.restaurants.some(
    ({ listing }) =>
      listing?.restaurantId === place.restaurantId &&
      listing.landmarkId === place.landmarkId,
  );

  async function add() {
    if (isAdded || (await propose.run({ ...keyOfPlan(plan), place })).ok)
      onOpen();
  }

  const mark =
    !isAdded && whyFull(plan, 'restaurants') ? (
      <Pill label="Full" />
    ) : (
      <AddMark added={isAdded} busy={propose.busy} />
    );
  return (
    <ListRow
      title={plan.title}
      hint={groupName}
      trailing={mark}
      onPress={add}
    />
  );
}

type Props = {
  place: ListedPlace;
  groups: WithId<Group>[];
  onStartPlan(): void;
  onClose(): void;
};

export function AddToPlanSheet({ place, groups, onStartPlan, onClose }: Props) {
  const navigation = useNavigation();
  const { uid } = useSession();
  const now = useNow();
  const loaded = useOpenPlans();
  const unloaded = loaded.status !== 'ready' && loaded;
  const plans = (loaded.data ?? [])
    .filter((plan) => canMove(plan, 'propose') && mayPropose(plan, uid, now))
    .sort((a, b) => b.createdAt - a.createdAt);

  function open(plan: WithId<Plan>) {
    onClose();
    navigation.navigate('Plan', keyOfPlan(plan));
  }

  return (
    <Sheet title="Add to plan" onClose={onClose}>
      {plans.length > 0 && (
        <List>
          {plans.map((plan) => (
            <PlanRow
              key={plan.id}
              plan={plan}
              groupName={groups.find(({ id }) => id === plan.groupId)?.name}
              place={place}
              onOpen={() => open(plan)}
            />
          ))}
        </List>
      )}
      {unloaded && <Unloaded state={unloaded} what="your plans" cards={1} />}
      {!unloaded && plans.length === 0 && (
        <StatePanel
          icon="how-to-vote"
          title="No plan is open for voting"
          message="Start one with this place, and your group can add others."
        >
          <Button kind="tinted" label="Start a plan" onPress={onStartPlan} />
        </StatePanel>
      )}
    </Sheet>
  );
}
