import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { usePlanMeal } from './usePlanMeal';

export function NothingPlanned({ groups }: { groups: WithId<Group>[] }) {
  const planMeal = usePlanMeal(groups);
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
      <Button {...planMeal} />
    </Card>
  );
}
