import { answerOf } from '../plans/ballot';
import type { Ballot, Plan } from '../plans/plan';
import { pairingsOf, takesBallots } from '../plans/voting';
import type { Instant } from '../time';
import { isCurrent, isUpcoming, type Rsvp } from './outing';

/** One person's RSVP to a decided plan, or their ballot in any other. */
type OwnAnswer = (Ballot & Partial<Rsvp>) | null;

/** Whether an open plan is waiting for this person to vote, pick, RSVP or find a table. */
export function needsMe(
  plan: Plan,
  uid: string,
  answer: OwnAnswer,
  now: Instant,
): boolean {
  const organizes = plan.organizerId === uid;
  if (isUpcoming(plan))
    return (
      now < plan.decision.startsAt &&
      (!isCurrent(plan, answer) ||
        (organizes && plan.booking?.status === 'declined'))
    );
  const options = pairingsOf(plan);
  return takesBallots(plan, now) && options.length > 0
    ? answerOf(options, answer) === 'waiting'
    : organizes;
}

/** The next thing to happen to a plan: its start, or the end of voting. */
export const nextMomentOf = (plan: Plan): Instant =>
  plan.decision?.startsAt ?? plan.voteDeadline;
