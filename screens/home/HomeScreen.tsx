import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { groupsOf } from '@/lib/groups/refs';
import { countOf } from '@/lib/text';

export function HomeScreen() {
  const { navigate } = useNavigation();
  const groups = useLive(groupsOf(useSession().uid));
  return (
    <Screen tab title="Salusalo">
      {groups.status !== 'ready' && (
        <Unloaded state={groups} what="your groups" />
      )}
      {!!groups.data?.length && (
        <List>
          {groups.data.map((group) => (
            <ListRow
              key={group.id}
              title={group.name}
              hint={countOf(group.memberIds.length, 'member')}
              onPress={() => navigate('Group', { groupId: group.id })}
            />
          ))}
        </List>
      )}
      <StatePanel
        icon="groups"
        title="Who do you eat with?"
        message="Start a group, or join one with its code."
      >
        <Button label="Create group" onPress={() => navigate('CreateGroup')} />
        <Button
          kind="quiet"
          label="Join with code"
          onPress={() => navigate('Join', {})}
        />
      </StatePanel>
    </Screen>
  );
}
