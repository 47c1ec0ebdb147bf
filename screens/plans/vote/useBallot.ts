import useLatestCallback from 'use-latest-callback';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import {
  markSeen,
  newProposalIds,
  tickOf,
  toggleNone,
  toggleOptions,
} from '@/lib/plans/ballot';
import { isClosedAt } from '@/lib/places/hours';
import { keyOfPlan } from '@/lib/plans/plan';
import { ballotDoc } from '@/lib/plans/refs';
import {
  isAhead,
  lineOf,
  takesBallots,
  votedFor,
  type Option,
} from '@/lib/plans/voting';
import { haptics } from '@/utils/haptics';
import { facesOf } from '../People';
import { useVotes, type PlanView } from '../planView';
import type { OptionState } from './OptionControl';

export type OpenBallot = ReturnType<typeof useBallot>;

/** The count as I see it, and the ways to change my vote. Those keep their identity, for memoised options. */
export function useBallot(view: PlanView, onInspect: (id: string) => void) {
  const { group, plan, now } = view;
  const { uid } = useSession();
  const { ballots, options, leader } = useVotes(view);
  const mine = ballots.data?.find(({ id }) => id === uid);
  const queued = useQueuedWrite(
    ballotDoc(keyOfPlan(plan), uid),
    `Voting on “${plan.title}” closed before your vote arrived, so it was not counted.`,
  );
  const pending = useIsSlow(queued.pending !== null) ? queued.pending : null;
  const votable = takesBallots(plan, now)
    ? options.filter((option) => isAhead(option, now))
    : [];
  const newIds = votable.length > 0 ? newProposalIds(plan, mine, now) : [];

  // Takes the id of an option, a place or a date.
  const onToggle = useLatestCallback((id: string) => {
    const option = votable.find((each) => each.id === id);
    queued.write(
      toggleOptions(plan, mine, option ? [option] : lineOf(votable, id)),
    );
    haptics.tap();
  });

  return {
    ballots,
    options,
    isOpen: votable.length > 0,
    isPending: pending !== null,
    hasNew: newIds.length > 0,
    saidNone: !!mine?.none,
    failures: queued.failures,
    toggleNone: useLatestCallback(() => {
      queued.write(toggleNone(plan, mine));
      haptics.tap();
    }),
    markSeen: () => queued.write(markSeen(plan)),
    stateOfLine: (id: string) => ({
      ticked: tickOf(lineOf(votable, id), mine),
      isNew: newIds.includes(id),
      disabled: lineOf(votable, id).length === 0,
      onToggle,
    }),
    stateOf: (option: Option): OptionState => ({
      id: option.id,
      restaurant: option.restaurant,
      startsAt: option.date.startsAt,
      votes: option.votes,
      faces: facesOf(group, option.voterIds, uid),
      ticked: votedFor(mine, option.id),
      leading: option === leader,
      pending: pending?.votes?.[option.id] !== undefined,
      isNew: [option.restaurant, option.date].some(({ id }) =>
        newIds.includes(id),
      ),
      passed: !isAhead(option, now),
      closed: isClosedAt(option.restaurant.listing?.week, option.date.startsAt),
      disabled: !votable.includes(option),
      onToggle,
      onInspect,
    }),
  };
}
