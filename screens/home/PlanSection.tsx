import { useState } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import type { Group } from '@/lib/groups/group';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { PlanCard } from '../plans/PlanCard';

const PAGE = 3;

type Props = { title: string; plans: WithId<Plan>[]; groups: WithId<Group>[] };

export function PlanSection({ title, plans, groups }: Props) {
  const [most, setMost] = useState(PAGE);
  if (plans.length === 0) return null;
  return (
    <Section title={title}>
      {plans.slice(0, most).map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          groupName={groups.find(({ id }) => id === plan.groupId)?.name}
        />
      ))}
      {plans.length > most && (
        <Button
          kind="quiet"
          label={`Show more (${plans.length - most})`}
          onPress={() => setMost(most + PAGE)}
        />
      )}
    </Section>
  );
}
