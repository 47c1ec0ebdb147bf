import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { List, SwitchRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { ballotDoc, ballotsOf, planDoc } from '@/lib/plans/refs';
import { tallyOptions } from '@/lib/plans/voting';
import { countOf } from '@/lib/text';
import { DAY, formatManila, formatWhen, fromManila } from '@/lib/time';
import { OutingPanel } from '../outings/OutingPanel';
import type { ScreenProps } from '../routes';

export function PlanScreen({
  navigation,
  route: { params: key },
}: ScreenProps<'Plan'>) {
  const { uid } = useSession();
  const now = useNow();
  const proposeDate = useCommand('proposeDate');
  const close = useCommand('closeVoting');
  const ballot = useQueuedWrite(
    ballotDoc(key, uid),
    'Voting closed before your vote arrived.',
  );
  const loaded = allOf({
    group: useLive(groupDoc(key.groupId)),
    plan: useLive(planDoc(key)),
    ballots: useLive(ballotsOf(key)),
  });
  if (loaded.status !== 'ready')
    return (
      <Screen title="Plan">
        <Unloaded state={loaded} what="this plan" />
      </Screen>
    );
  const { group, plan, ballots } = loaded.data;
  if (plan.decision) {
    return (
      <Screen title={plan.title} subtitle="Decided">
        <Card tone="mint">
          <Text variant="display">{plan.decision.restaurant.name}</Text>
          <Text color="mint">{formatWhen(plan.decision.startsAt)}</Text>
        </Card>
        <OutingPanel group={group} plan={plan} decision={plan.decision} />
      </Screen>
    );
  }
  const evenings = [2, 3].map((days) =>
    fromManila(formatManila(now + days * DAY, "yyyy-MM-dd'T19:00'")),
  );
  return (
    <Screen
      title={plan.title}
      subtitle="Voting"
      footer={
        plan.organizerId === uid && (
          <Button
            label="Close voting"
            busy={close.busy}
            onPress={() => close.run({ ...key, revision: plan.revision })}
          />
        )
      }
    >
      <Row wrap>
        <Chip
          icon="add"
          label="Add restaurant"
          onPress={() => navigation.navigate('PickPlace', key)}
        />
        {evenings.map((startsAt) => (
          <Chip
            key={startsAt}
            icon="add"
            label={formatWhen(startsAt)}
            onPress={() => proposeDate.run({ ...key, startsAt })}
          />
        ))}
      </Row>
      <List>
        {tallyOptions(plan, ballots, group.memberIds).map(
          ({ id, restaurant, date, voterIds }) => (
            <SwitchRow
              key={id}
              title={`${restaurant.name}, ${formatWhen(date.startsAt)}`}
              hint={countOf(voterIds.length, 'vote')}
              value={voterIds.includes(uid)}
              onChange={(works) => ballot.write({ votes: { [id]: works } })}
            />
          ),
        )}
      </List>
    </Screen>
  );
}
