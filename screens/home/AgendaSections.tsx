import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showMenu } from '@/components/Dialogs';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { GROUP_ICONS } from './GroupList';
import { PlanSection } from './PlanSection';
import type { Agenda } from './useAgenda';

type Props = { agenda: Agenda; groups: WithId<Group>[] };

function NothingPlanned({ groups }: Pick<Props, 'groups'>) {
  const { navigate } = useNavigation();
  const choices = groups.map(({ id, name, type }) => ({
    label: name,
    icon: GROUP_ICONS[type],
    onPress: () => navigate('NewPlan', { groupId: id }),
  }));
  const start = () =>
    choices.length > 1
      ? showMenu('Plan with which group?', choices)
      : choices[0]?.onPress();
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          Nothing planned yet
        </Text>
        <Text variant="secondary" color="muted">
          Put up a few places and dates, and let everyone vote.
        </Text>
      </Column>
      <Button icon="add" label="Plan a meal" onPress={start} />
    </Card>
  );
}

export function AgendaSections({ agenda, groups }: Props) {
  const { first, upcoming, voting, isEmpty, unloaded } = agenda;
  return (
    <>
      <PlanSection title="Needs you" plans={first} groups={groups} />
      <PlanSection title="Upcoming" plans={upcoming} groups={groups} />
      <PlanSection title="Being voted on" plans={voting} groups={groups} />
      {unloaded ? (
        <Unloaded
          state={unloaded}
          what={isEmpty ? 'your plans' : 'your other plans'}
          cards={1}
        />
      ) : (
        isEmpty && <NothingPlanned groups={groups} />
      )}
    </>
  );
}
