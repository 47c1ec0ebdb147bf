import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import { markSeen, toggleNone, toggleOptions } from '@/lib/plans/ballot';
import { keyOfPlan, type Ballot } from '@/lib/plans/plan';
import { ballotDoc } from '@/lib/plans/refs';
import { isAhead, lineOf, pairingsOf } from '@/lib/plans/voting';
import { haptics } from '@/utils/haptics';
import type { PlanView } from './useVotes';

// On a good connection a vote lands sooner than this, and "pending" would only flicker.
const SLOW_MS = 800;

function useIsSlow(waiting: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return !useOnline() || slow;
}

/** The ways to change my ballot. They keep their identity, so memoised cells stay put. */
export function useBallot({ plan, now }: PlanView, ballot: Ballot | undefined) {
  const { write, pending } = useQueuedWrite(
    ballotDoc(keyOfPlan(plan), useSession().uid),
    `Voting on “${plan.title}” closed before your vote arrived, so it was not counted.`,
  );
  const latest = useRef({ plan, now, ballot, write });
  useLayoutEffect(() => {
    latest.current = { plan, now, ballot, write };
  });

  return {
    pending: useIsSlow(pending !== null) ? pending : null,
    /** Takes the id of an option, a restaurant or a date. */
    toggle: useCallback((id: string) => {
      const { plan, now, ballot, write } = latest.current;
      const ahead = pairingsOf(plan).filter((option) => isAhead(option, now));
      const option = ahead.find((each) => each.id === id);
      write(toggleOptions(plan, ballot, option ? [option] : lineOf(ahead, id)));
      haptics.tap();
    }, []),
    toggleNone: useCallback(() => {
      const { plan, ballot, write } = latest.current;
      write(toggleNone(plan, ballot));
      haptics.tap();
    }, []),
    markSeen: () => write(markSeen(plan)),
  };
}
