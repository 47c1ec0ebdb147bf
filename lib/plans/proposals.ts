import { LIMITS } from '../limits';
import { refuse } from '../refusal';
import { formatDayAndClock, type Instant } from '../time';
import { stateAfter } from './moves';
import { isDuplicate, type PlanPlace } from './place';
import type { Plan, PlanDate, PlanRestaurant, Proposal } from './plan';
import { automaticDeadline, checkAhead, toTheMinute } from './schedule';
import { lineOf, takesBallots, type Option, type Proposals } from './voting';

const ROOM = {
  restaurants: LIMITS.restaurantsPerPlan,
  dates: LIMITS.datesPerPlan,
};

export const whyFull = (plan: Proposals, kind: keyof Proposals) =>
  plan[kind].length < ROOM[kind]
    ? null
    : `A plan can have at most ${ROOM[kind]} ${kind === 'dates' ? kind : 'places'}. One has to be removed first.`;

/** After the deadline the organizer still may, to have something to pick. */
export const mayPropose = (plan: Plan, uid: string, now: Instant) =>
  takesBallots(plan, now) || plan.organizerId === uid;

function checkMayPropose(plan: Plan, uid: string, now: Instant) {
  stateAfter(plan, 'propose');
  if (!mayPropose(plan, uid, now))
    refuse('failed-precondition', 'Voting has closed.');
}

function checkRoom(plan: Plan, kind: keyof Proposals) {
  const full = whyFull(plan, kind);
  if (full) refuse('resource-exhausted', full);
}

const MOST_PAST_PLACES = 12;

/** Where a group has gone, latest first, then where it has thought of going. */
export function pastPlacesIn(plans: Plan[]): PlanPlace[] {
  const latest = [...plans].sort((a, b) => b.createdAt - a.createdAt);
  const distinct: PlanPlace[] = [];
  for (const place of [
    ...latest.flatMap(({ decision }) => decision?.restaurant ?? []),
    ...latest.flatMap(({ restaurants }) => restaurants),
  ]) {
    if (distinct.length === MOST_PAST_PLACES) break;
    if (!distinct.some((each) => isDuplicate(each, place)))
      distinct.push(place);
  }
  return distinct;
}

export function addRestaurant(plan: Plan, added: PlanRestaurant) {
  checkMayPropose(plan, added.addedBy, added.addedAt);
  const twin = plan.restaurants.find((each) => isDuplicate(each, added));
  if (twin) refuse('already-exists', `${twin.name} is already in this plan.`);
  checkRoom(plan, 'restaurants');
  return { restaurants: [...plan.restaurants, added] };
}

/** An automatic deadline follows the dates until it has passed. */
const withDates = (plan: Plan, dates: PlanDate[], now: Instant) => ({
  dates,
  voteDeadline:
    plan.automaticSince && takesBallots(plan, now)
      ? automaticDeadline(plan.automaticSince, dates)
      : plan.voteDeadline,
});

export function addDate(plan: Plan, added: PlanDate) {
  checkMayPropose(plan, added.addedBy, added.addedAt);
  const startsAt = checkAhead(toTheMinute(added.startsAt), added.addedAt);
  if (plan.dates.some((each) => each.startsAt === startsAt))
    refuse(
      'already-exists',
      `${formatDayAndClock(startsAt)} is already in this plan.`,
    );
  checkRoom(plan, 'dates');
  return withDates(
    plan,
    [...plan.dates, { ...added, startsAt }],
    added.addedAt,
  );
}

export function whyNotRemovable(
  plan: Plan,
  options: Option[],
  { id, addedBy }: Proposal,
  uid: string,
): string | null {
  if (plan.organizerId === uid) return null;
  if (addedBy !== uid)
    return 'Only the organizer, or whoever proposed it, can remove that.';
  const hasOtherVoters = lineOf(options, id).some(({ voterIds }) =>
    voterIds.some((voter) => voter !== uid),
  );
  return hasOtherVoters
    ? 'Someone else has voted for that, so only the organizer can remove it.'
    : null;
}

export function dropProposal(
  plan: Plan,
  options: Option[],
  { proposalId, uid, now }: { proposalId: string; uid: string; now: Instant },
): Partial<Plan> {
  checkMayPropose(plan, uid, now);
  const proposal =
    [...plan.restaurants, ...plan.dates].find(({ id }) => id === proposalId) ??
    refuse('not-found', 'That has already been removed.');
  const problem = whyNotRemovable(plan, options, proposal, uid);
  if (problem) refuse('permission-denied', problem);
  return {
    restaurants: plan.restaurants.filter((each) => each !== proposal),
    ...withDates(
      plan,
      plan.dates.filter((each) => each !== proposal),
      now,
    ),
  };
}
