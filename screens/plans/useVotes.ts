import { useLive } from '@/hooks/useLive';
import type { Group } from '@/lib/groups/group';
import { membersByAnswer } from '@/lib/plans/ballot';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { ballotsOf } from '@/lib/plans/refs';
import { findWinner, tallyOptions, voterIdsOf } from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import type { Instant } from '@/lib/time';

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
