import { needsCall } from '@/lib/outings/booking';
import type { Plan, PlanState } from '@/lib/plans/plan';
import { takesBallots } from '@/lib/plans/voting';
import { formatSpan, type Instant } from '@/lib/time';
import type { Tone } from '@/theme';

type Stage = { label: string; tone: Tone };

const STAGES: Record<PlanState, Stage> = {
  voting: { label: 'Voting closed', tone: 'amber' },
  decided: { label: 'Decided', tone: 'mint' },
  booked: { label: 'Booked', tone: 'mint' },
  done: { label: 'Done', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

/** Where a plan stands, for a pill or a subtitle. */
export function stageOf(plan: Plan, now: Instant): Stage {
  if (takesBallots(plan, now))
    return {
      label: `${formatSpan(plan.voteDeadline - now)} left`,
      tone: 'amber',
    };
  if (!plan.open || !needsCall(plan)) return STAGES[plan.state];
  if (plan.booking?.status === 'declined')
    return { label: 'Table declined', tone: 'red' };
  const label =
    plan.state === 'booked' ? 'Call the restaurant' : 'Call to book';
  return { label, tone: 'amber' };
}
