import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { useSession } from '@/hooks/useSession';
import {
  answerDoc,
  answersTo,
  needsMe,
  nextMomentOf,
} from '@/lib/outings/agenda';
import { isUpcoming } from '@/lib/outings/outing';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';

/**
 * The waiting plans, and those answered since Home came into view. Else the next
 * card would slide under a thumb that has just tapped.
 */
function useHeldInPlace(waitingIds: string[]): string[] {
  const [held, setHeld] = useState(waitingIds);
  const ids = useIsFocused()
    ? [...new Set([...held, ...waitingIds])]
    : waitingIds;
  if (ids.join() !== held.join()) setHeld(ids);
  return ids;
}

/** Plans that take the same kind of answer, each with mine: null for none, undefined if not known. */
function useAnswers(plans: WithId<Plan>[]) {
  const { uid } = useSession();
  const read = useLive(answersTo(plans, uid));
  // The query changes when the oldest plan closes, and the cards must stay meanwhile.
  const [answers, setAnswers] = useState(read.data);
  if (read.data && read.data !== answers) setAnswers(read.data);

  const byPath = new Map(answers?.map((each) => [each.docPath, each]));
  const loading = !answers && read.status === 'loading' ? read : undefined;
  return plans.map((plan) => ({
    plan,
    loading,
    answer: answers && (byPath.get(answerDoc(plan, uid).path) ?? null),
  }));
}

export type Agenda = ReturnType<typeof useAgenda>;

/** The open plans of all my groups, soonest first, by what they ask of me. It takes three listeners. */
export function useAgenda() {
  const { uid } = useSession();
  const now = useNow();
  const open = useOpenPlans();
  const plans = open.data ?? [];
  const rows = [
    ...useAnswers(plans.filter((plan) => isUpcoming(plan))),
    ...useAnswers(plans.filter((plan) => !isUpcoming(plan))),
  ].sort((a, b) => nextMomentOf(a.plan) - nextMomentOf(b.plan));

  const waiting = rows.filter(
    ({ plan, answer }) =>
      answer !== undefined && needsMe(plan, uid, answer, now),
  );
  const firstIds = useHeldInPlace(waiting.map(({ plan }) => plan.id));
  // A card is drawn once its section is known, so that it does not jump.
  const placed = rows.filter(({ loading }) => !loading).map(({ plan }) => plan);
  const others = placed.filter(({ id }) => !firstIds.includes(id));

  return {
    waitingCount: waiting.length,
    first: placed.filter(({ id }) => firstIds.includes(id)),
    upcoming: others.filter((plan) => isUpcoming(plan)),
    voting: others.filter((plan) => !isUpcoming(plan)),
    outingCount: plans.filter((plan) => isUpcoming(plan)).length,
    isEmpty: plans.length === 0,
    unloaded:
      open.status === 'ready'
        ? rows.find(({ loading }) => loading)?.loading
        : open,
  };
}
