import { useNavigation } from '@react-navigation/native';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { chooseGroup } from '../groups/chooseGroup';

/** The props of a button that starts a plan. */
export function usePlanMeal(groups: WithId<Group>[]) {
  const { navigate } = useNavigation();

  return {
    icon: 'add',
    label: 'Plan a meal',
    onPress: () =>
      chooseGroup(groups, (groupId) => navigate('NewPlan', { groupId })),
  } as const;
}
