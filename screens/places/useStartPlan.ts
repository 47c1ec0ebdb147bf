import { useNavigation } from '@react-navigation/native';
import { askFirst } from '@/components/Dialogs';
import type { Group } from '@/lib/groups/group';
import type { PlaceParams } from '@/lib/plans/place';
import type { WithId } from '@/lib/refs';
import { chooseGroup } from '../groups/chooseGroup';

/** Leads to a new plan for this place, by way of a group if there is none or a choice. */
export function useStartPlan(place: PlaceParams) {
  const navigation = useNavigation();
  const planIn = (groupId: string) =>
    navigation.navigate('NewPlan', { groupId, ...place });

  return async (groups: WithId<Group>[]) => {
    if (groups.length > 0) return chooseGroup(groups, planIn);
    const agreed = await askFirst({
      title: 'First, a group',
      message:
        'A plan belongs to a group of people who eat together. Name yours, and this place goes into its first plan.',
      yes: 'Continue',
    });
    if (agreed) navigation.navigate('CreateGroup', place);
  };
}
