/** Each move as the fields that it changes, and the news that it makes. */
import { refuse } from '../refusal';
import { DAY, type Instant } from '../time';
import { stateAfter } from './moves';
import { OUTING_LASTS, type Decision, type Plan } from './plan';
import { abandonedAt, checkAhead, defaultDeadline } from './schedule';
import { findWinner, isAhead, type Tally } from './voting';

export type News =
  | 'opened'
  | 'deadlineMoved'
  | 'allAnswered'
  | 'pickNeeded'
  | 'decided'
  | 'reopened'
  | 'handedOver'
  | 'cancelled'
  | 'abandoned';

export type Step = { fields: Partial<Plan>; news?: News };

const openUntil = (now: Instant, voteDeadline = defaultDeadline(now)) => ({
  voteDeadline: checkAhead(voteDeadline, now),
  dueAt: voteDeadline,
  awaitingPick: false,
});

const UNDECIDED = {
  decision: null,
  booking: null,
  attendance: {},
  nudgeAt: null,
};

export function newPlan(
  facts: Pick<Plan, 'groupId' | 'title' | 'organizerId'>,
  now: Instant,
  voteDeadline?: Instant,
): Plan {
  return {
    ...facts,
    ...UNDECIDED,
    ...openUntil(now, voteDeadline),
    state: 'voting',
    open: true,
    restaurants: [],
    dates: [],
    namedGuests: [],
    revision: 0,
    createdAt: now,
  };
}

const advance = (
  plan: Plan,
  move: 'decide' | 'reopen' | 'finish' | 'cancel',
) => ({
  state: stateAfter(plan, move),
  revision: plan.revision + 1,
});

const end = (plan: Plan, move: 'finish' | 'cancel') => ({
  ...advance(plan, move),
  open: false,
  dueAt: null,
  nudgeAt: null,
});

/** `choose` runs only if the plan can still be decided, so that its state is the first reason given. */
function decide(
  plan: Plan,
  options: Tally[],
  now: Instant,
  how: Decision['how'],
  choose: () => Tally,
): Step {
  const moved = advance(plan, 'decide');
  const { id: optionId, restaurant, date } = choose();
  const tallies = Object.fromEntries(
    options.map(({ id, votes }) => [id, votes]),
  );
  const { startsAt } = date;
  return {
    news: 'decided',
    fields: {
      ...moved,
      decision: {
        optionId,
        restaurant,
        startsAt,
        how,
        tallies,
        decidedAt: now,
      },
      awaitingPick: false,
      dueAt: startsAt + OUTING_LASTS,
      nudgeAt: now + DAY,
    },
  };
}

export const close = (
  plan: Plan,
  options: Tally[],
  now: Instant,
  expectedId?: string,
) =>
  decide(plan, options, now, 'closed', () => {
    const winner =
      findWinner(options, now) ??
      refuse(
        'failed-precondition',
        'No option that is still ahead has a vote. Pick one instead.',
      );
    if (expectedId && winner.id !== expectedId)
      refuse(
        'aborted',
        'Another option has just taken the lead. Have another look.',
      );
    return winner;
  });

export const pick = (
  plan: Plan,
  options: Tally[],
  now: Instant,
  optionId: string,
) =>
  decide(plan, options, now, 'picked', () => {
    const option =
      options.find(({ id }) => id === optionId) ??
      refuse('not-found', 'That option has been removed.');
    if (!isAhead(option, now))
      refuse('failed-precondition', 'That date has already passed.');
    return option;
  });

export function moveDeadline(
  plan: Plan,
  now: Instant,
  voteDeadline: Instant,
): Step {
  const fields = {
    state: stateAfter(plan, 'setDeadline'),
    ...openUntil(now, voteDeadline),
  };
  return voteDeadline === plan.voteDeadline
    ? { fields }
    : { fields, news: 'deadlineMoved' };
}

export const reopen = (
  plan: Plan,
  now: Instant,
  voteDeadline?: Instant,
): Step => ({
  news: 'reopened',
  fields: {
    ...advance(plan, 'reopen'),
    ...UNDECIDED,
    ...openUntil(now, voteDeadline),
  },
});

export function handOver(
  plan: Plan,
  memberIds: string[],
  organizerId: string,
): Step {
  const state = stateAfter(plan, 'handOver');
  if (!memberIds.includes(organizerId))
    refuse('not-found', 'That person is not in this group.');
  if (organizerId === plan.organizerId)
    refuse('invalid-argument', 'You already organize this plan.');
  return { fields: { state, organizerId }, news: 'handedOver' };
}

export const cancel = (plan: Plan): Step => ({
  fields: end(plan, 'cancel'),
  news: 'cancelled',
});

/** What time alone does to a plan. Null when nothing is due. */
export function stepDue(
  plan: Plan,
  options: Tally[],
  now: Instant,
): Step | null {
  if (plan.dueAt === null || plan.dueAt > now) return null;
  if (plan.state !== 'voting') return { fields: end(plan, 'finish') };
  if (plan.awaitingPick) return { ...cancel(plan), news: 'abandoned' };
  const winner = findWinner(options, now);
  return winner
    ? decide(plan, options, now, 'deadline', () => winner)
    : {
        fields: { awaitingPick: true, dueAt: abandonedAt(plan) },
        news: 'pickNeeded',
      };
}
