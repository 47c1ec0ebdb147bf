import { useNavigation } from '@react-navigation/native';
import { askFirst, showMenu } from '@/components/Dialogs';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';

/** Leads to a new plan for this place, by way of a group if there is none or a choice. */
export function useStartPlan(restaurantId: string) {
  const navigation = useNavigation();
  const planIn = (groupId: string) =>
    navigation.navigate('NewPlan', { groupId, restaurantId });

  return async (groups: WithId<Group>[]) => {
    if (groups.length > 1)
      return showMenu(
        'Plan with which group?',
        groups.map(({ id, name, memberIds }) => ({
          label: name,
          hint: countOf(memberIds.length, 'member'),
          icon: 'group',
          onPress: () => planIn(id),
        })),
      );
    if (groups[0]) return planIn(groups[0].id);
    const agreed = await askFirst({
      title: 'First, a group',
      message:
        'A plan belongs to a group of people who eat together. Name yours, and this place goes into its first plan.',
      yes: 'Continue',
    });
    if (agreed) navigation.navigate('CreateGroup', { restaurantId });
  };
}
