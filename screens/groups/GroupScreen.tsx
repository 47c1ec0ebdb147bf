import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { openPlansOf } from '@/lib/plans/refs';
import { countOf } from '@/lib/text';
import { backend } from '@/services/backend';
import { shareText } from '@/services/sharing';
import { PlanCard } from '../plans/PlanCard';
import type { ScreenProps } from '../routes';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const { groupId } = route.params;
  const loaded = allOf({
    group: useLive(groupDoc(groupId)),
    plans: useLive(openPlansOf(groupId)),
  });
  if (loaded.status !== 'ready')
    return (
      <Screen title="Group">
        <Unloaded state={loaded} what="this group" />
      </Screen>
    );
  const { group, plans } = loaded.data;
  return (
    <Screen
      title={group.name}
      subtitle={countOf(group.memberIds.length, 'member')}
      footer={
        <Button
          label="New plan"
          icon="add"
          onPress={() => navigation.navigate('NewPlan', { groupId })}
        />
      }
    >
      <Card>
        <Text variant="code" centered testID="invite-code">
          {group.invite.code}
        </Text>
        <Button
          kind="tinted"
          label="Share invite"
          onPress={() =>
            shareText(`${backend().config.publicUrl}/j/${group.invite.token}`)
          }
        />
      </Card>
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      <List>
        {Object.entries(group.members).map(([id, { name, role }]) => (
          <ListRow
            key={id}
            title={name}
            hint={role}
            leading={<Avatar person={{ id, name }} />}
          />
        ))}
      </List>
    </Screen>
  );
}
