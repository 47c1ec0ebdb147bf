import type { IconName } from '@/components/Icon';
import type { Plan, PlanState } from '@/lib/plans/plan';
import { takesBallots } from '@/lib/plans/voting';
import { formatSpan, type Instant } from '@/lib/time';
import type { Tone } from '@/theme';

type Stage = { label: string; icon: IconName; tone: Tone };

const STAGES: Record<PlanState, Stage> = {
  voting: { label: 'Voting closed', icon: 'hourglass-empty', tone: 'amber' },
  decided: { label: 'Decided', icon: 'check-circle', tone: 'mint' },
  booked: { label: 'Booked', icon: 'event-available', tone: 'mint' },
  done: { label: 'Done', icon: 'done-all', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'event-busy', tone: 'red' },
};

/** Where a plan stands, for a pill or a subtitle. */
export const stageOf = (plan: Plan, now: Instant): Stage =>
  takesBallots(plan, now)
    ? {
        label: `${formatSpan(plan.voteDeadline - now)} left`,
        icon: 'schedule',
        tone: 'amber',
      }
    : STAGES[plan.state];
