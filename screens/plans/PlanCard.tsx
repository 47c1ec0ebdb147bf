import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';

type Props = { plan: WithId<Plan>; groupName?: string };

export function PlanCard({ plan, groupName }: Props) {
  const { navigate } = useNavigation();
  return (
    <Card
      onPress={() =>
        navigate('Plan', { groupId: plan.groupId, planId: plan.id })
      }
    >
      <Text variant="heading">{plan.title}</Text>
      {!!groupName && <Text color="muted">{groupName}</Text>}
    </Card>
  );
}
