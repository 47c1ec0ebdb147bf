import { useIsSlow } from '@/hooks/useIsSlow';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import { useSteady } from '@/hooks/useSteady';
import { markSeen, toggleNone, toggleOptions } from '@/lib/plans/ballot';
import { keyOfPlan, type Ballot } from '@/lib/plans/plan';
import { ballotDoc } from '@/lib/plans/refs';
import { isAhead, lineOf, pairingsOf } from '@/lib/plans/voting';
import { haptics } from '@/utils/haptics';
import type { PlanView } from './useVotes';

/** The ways to change my ballot. They keep their identity, so memoised cells stay put. */
export function useBallot({ plan, now }: PlanView, ballot: Ballot | undefined) {
  const { write, pending } = useQueuedWrite(
    ballotDoc(keyOfPlan(plan), useSession().uid),
    `Voting on “${plan.title}” closed before your vote arrived, so it was not counted.`,
  );

  return {
    pending: useIsSlow(pending !== null) ? pending : null,
    /** Takes the id of an option, a restaurant or a date. */
    toggle: useSteady((id: string) => {
      const ahead = pairingsOf(plan).filter((option) => isAhead(option, now));
      const option = ahead.find((each) => each.id === id);
      write(toggleOptions(plan, ballot, option ? [option] : lineOf(ahead, id)));
      haptics.tap();
    }),
    toggleNone: useSteady(() => {
      write(toggleNone(plan, ballot));
      haptics.tap();
    }),
    markSeen: () => write(markSeen(plan)),
  };
}
