import { Section } from '@/components/Section';
import { PageEnd } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { usePaged } from '@/hooks/usePaged';
import { nextMomentOf } from '@/lib/outings/agenda';
import { pastPlansOf } from '@/lib/plans/refs';
import { PlanCard } from '../plans/PlanCard';

const PAGE = 5;

export function ActivePlans({ groupId }: { groupId: string }) {
  const plans = useOpenPlans(groupId);
  const soonestFirst = [...(plans.data ?? [])].sort(
    (a, b) => nextMomentOf(a) - nextMomentOf(b),
  );
  return (
    <Section title="Active plans">
      {plans.status !== 'ready' && (
        <Unloaded state={plans} what="the plans" cards={1} />
      )}
      {plans.data?.length === 0 && (
        <Text variant="secondary" color="muted">
          Where do we eat? Tap “New plan”, add a few places and dates, and let
          everyone vote.
        </Text>
      )}
      {soonestFirst.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </Section>
  );
}

export function PastOutings({ groupId }: { groupId: string }) {
  const { rows, ...paged } = usePaged(
    (limit) => pastPlansOf(groupId, limit),
    PAGE,
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Past outings">
      {rows.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      <PageEnd paged={paged} what="earlier outings" />
    </Section>
  );
}
