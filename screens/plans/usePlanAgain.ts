import { useNavigation } from '@react-navigation/native';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';

/** The words and action of "Plan again", for a button or a menu. */
export function usePlanAgain({ groupId, id }: WithId<Plan>) {
  const { navigate } = useNavigation();
  return {
    label: 'Plan again',
    icon: 'replay',
    onPress: () => navigate('NewPlan', { groupId, againFromPlanId: id }),
  } as const;
}
