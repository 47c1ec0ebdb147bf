import { useNavigation } from '@react-navigation/native';
import { showMenu } from '@/components/Dialogs';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { GROUP_ICONS } from './GroupList';

/** The props of a button that starts a plan, asking for its group only when there is a choice. */
export function usePlanMeal(groups: WithId<Group>[]) {
  const { navigate } = useNavigation();
  const choices = groups.map(({ id, name, type }) => ({
    label: name,
    icon: GROUP_ICONS[type],
    onPress: () => navigate('NewPlan', { groupId: id }),
  }));
  return {
    icon: 'add',
    label: 'Plan a meal',
    onPress: () =>
      choices.length > 1
        ? showMenu('Plan with which group?', choices)
        : choices[0]?.onPress(),
  } as const;
}
