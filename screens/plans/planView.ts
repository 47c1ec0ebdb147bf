import { useNavigation } from '@react-navigation/native';
import { useLive } from '@/hooks/useLive';
import type { Group } from '@/lib/groups/group';
import { needsCall } from '@/lib/outings/booking';
import { membersByAnswer } from '@/lib/plans/ballot';
import { keyOfPlan, type Plan, type PlanState } from '@/lib/plans/plan';
import { ballotsOf } from '@/lib/plans/refs';
import {
  findWinner,
  takesBallots,
  tallyOptions,
  voterIdsOf,
} from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import { formatSpan, type Instant } from '@/lib/time';
import type { Tone } from '@/theme';

/** What every part of the Plan screen is handed. */
export type PlanView = {
  group: WithId<Group>;
  plan: WithId<Plan>;
  now: Instant;
};

/** The live count. Each part that shows it calls this, so that a vote repaints only those. */
export function useVotes({ group, plan, now }: PlanView) {
  const ballots = useLive(ballotsOf(keyOfPlan(plan)));
  const voterIds = voterIdsOf(group);
  const options = tallyOptions(plan, ballots.data ?? [], voterIds);
  return {
    ballots,
    options,
    leader: findWinner(options, now),
    answers: membersByAnswer(plan, ballots.data ?? [], voterIds),
  };
}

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

/** The words and action of "Plan again", for a button or a menu. */
export function usePlanAgain({ groupId, id }: WithId<Plan>) {
  const { navigate } = useNavigation();
  return {
    label: 'Plan again',
    icon: 'replay',
    onPress: () => navigate('NewPlan', { groupId, againFromPlanId: id }),
  } as const;
}
