import { answerOf } from '../plans/ballot';
import { keyOfPlan, type Ballot, type Plan } from '../plans/plan';
import { ballotDoc, ballotsBy } from '../plans/refs';
import { pairingsOf, takesBallots } from '../plans/voting';
import type { Located, QueryRef, WithId } from '../refs';
import { DAY, type Instant } from '../time';
import { needsCall } from './booking';
import { isCurrent, isUpcoming, type Rsvp } from './outing';
import { rsvpDoc, rsvpsBy } from './refs';

/** One person's RSVP to a decided plan, or their ballot in any other. */
type OwnAnswer = (Ballot & Partial<Rsvp>) | null;

export const answerDoc = (plan: WithId<Plan>, uid: string) =>
  (isUpcoming(plan) ? rsvpDoc : ballotDoc)(keyOfPlan(plan), uid);

/** One query that holds a person's answers to these plans, which are all decided or all not. */
export function answersTo(
  plans: Plan[],
  uid: string,
): QueryRef<Located<NonNullable<OwnAnswer>>> | null {
  if (!plans[0]) return null;
  const oldest = Math.min(...plans.map(({ createdAt }) => createdAt));
  // A day early for a phone whose clock is slow, and whole, so that the query seldom changes.
  const since = (Math.floor(oldest / DAY) - 1) * DAY;
  return (isUpcoming(plans[0]) ? rsvpsBy : ballotsBy)(uid, since);
}

/** The `at` of an answer that the server stores for someone: one that `answersTo` finds, and that their next change outdates. */
export const stampOnBehalf = (plan: Plan, own: { at: Instant } | null) =>
  Math.max(plan.createdAt - DAY, own?.at ?? 0);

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
      (!isCurrent(plan, answer) || (organizes && needsCall(plan)))
    );
  const options = pairingsOf(plan);
  return takesBallots(plan, now) && options.length > 0
    ? answerOf(options, answer) === 'waiting'
    : organizes;
}

/** The next thing to happen to a plan: its start, or the end of voting. */
export const nextMomentOf = (plan: Plan): Instant =>
  plan.decision?.startsAt ?? plan.voteDeadline;
