import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { usePaged } from '@/hooks/usePaged';
import type { Plan } from '@/lib/plans/plan';
import { openPlansOf, pastPlansOf } from '@/lib/plans/refs';
import { PlanCard } from '../plans/PlanCard';

const PAGE = 5;

const nextMoment = (plan: Plan) => plan.decision?.startsAt ?? plan.voteDeadline;

export function ActivePlans({ groupId }: { groupId: string }) {
  const plans = useLive(openPlansOf(groupId));
  const soonestFirst = [...(plans.data ?? [])].sort(
    (a, b) => nextMoment(a) - nextMoment(b),
  );
  return (
    <Section title="Active plans">
      {plans.status !== 'ready' && (
        <Unloaded state={plans} what="the plans" cards={1} />
      )}
      {plans.data?.length === 0 && (
        <StatePanel
          icon="restaurant"
          title="Where do we eat?"
          message="Tap New plan, add a few places and dates, and let everyone vote."
        />
      )}
      {soonestFirst.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </Section>
  );
}

export function PastOutings({ groupId }: { groupId: string }) {
  const { state, rows, showMore } = usePaged(
    (limit) => pastPlansOf(groupId, limit),
    PAGE,
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Past outings">
      {rows.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      {state.status !== 'ready' && (
        <Unloaded state={state} what="earlier outings" cards={1} />
      )}
      {showMore && <Button kind="quiet" label="Show more" onPress={showMore} />}
    </Section>
  );
}
