import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useLiveAll } from '@/hooks/useLiveAll';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import { needsMe, nextMomentOf } from '@/lib/outings/agenda';
import { isUpcoming } from '@/lib/outings/outing';
import { rsvpDoc } from '@/lib/outings/refs';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { ballotDoc, openPlansOf } from '@/lib/plans/refs';
import type { WithId } from '@/lib/refs';

function answerDoc(plan: WithId<Plan>, uid: string) {
  const key = keyOfPlan(plan);
  return isUpcoming(plan) ? rsvpDoc(key, uid) : ballotDoc(key, uid);
}

/**
 * The waiting plans, and those answered since Home came into view for as long as
 * any still waits. Else the next card would slide under a thumb that has just tapped.
 */
function useHeldInPlace(waitingIds: string[]): string[] {
  const holding = useIsFocused() && waitingIds.length > 0;
  const [held, setHeld] = useState(waitingIds);
  const ids = holding ? [...new Set([...held, ...waitingIds])] : waitingIds;
  if (ids.join() !== held.join()) setHeld(ids);
  return ids;
}

export type Agenda = ReturnType<typeof useAgenda>;

/** The open plans of all my groups, soonest first, by what they ask of me. */
export function useAgenda(groups: WithId<Group>[]) {
  const { uid } = useSession();
  const now = useNow();
  const lists = useLiveAll(groups.map(({ id }) => openPlansOf(id)));
  const plans = lists
    .flatMap(({ data }) => data ?? [])
    .sort((a, b) => nextMomentOf(a) - nextMomentOf(b));
  const answers = useLiveAll(plans.map((plan) => answerDoc(plan, uid)));

  const waiting = plans.filter((plan, index) => {
    const answer = answers[index]?.data;
    return answer !== undefined && needsMe(plan, uid, answer, now);
  });
  const firstIds = useHeldInPlace(waiting.map(({ id }) => id));
  // A card is drawn once its section is known, so that it does not jump.
  const others = plans.filter(
    ({ id }, index) =>
      !firstIds.includes(id) && answers[index]?.status !== 'loading',
  );

  return {
    waitingCount: waiting.length,
    first: plans.filter(({ id }) => firstIds.includes(id)),
    upcoming: others.filter((plan) => isUpcoming(plan)),
    voting: others.filter((plan) => !isUpcoming(plan)),
    isEmpty: plans.length === 0,
    // A denied read is a group just left, which is about to drop out of the list.
    unloaded: [
      ...lists,
      ...answers.filter(({ status }) => status === 'loading'),
    ]
      .filter((read) => read.status !== 'ready')
      .find(({ status }) => status !== 'denied'),
  };
}
