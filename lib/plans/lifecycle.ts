/** Each move as the fields that it changes, and the news that it makes. */
import { guestsAskedAgain } from '../outings/outing';
import { refuse } from '../refusal';
import { DAY, type Instant } from '../time';
import { stateAfter } from './moves';
import { isSamePlace, type PlanPlace } from './place';
import { OUTING_LASTS, type Decision, type Plan } from './plan';
import { chosenIdOf } from './result';
import {
  abandonedAt,
  answerDueAt,
  checkAhead,
  deadlineFor,
  isAboutToPass,
  isSameDay,
  type DeadlineChoice,
} from './schedule';
import { findWinner, isAhead, tallyOptions, type Tally } from './voting';

export type News =
  | 'opened'
  | 'invited'
  | 'deadlineSooner'
  | 'deadlineLater'
  | 'allAnswered'
  | 'leaderPassing'
  | 'pickNeeded'
  | 'decided'
  | 'changed'
  | 'noted'
  | 'unanswered'
  | 'reopened'
  | 'handedOver'
  | 'cancelled'
  | 'abandoned';

export type Transition = { fields: Partial<Plan>; news?: News };

function openUntil(dates: Plan['dates'], now: Instant, choice: DeadlineChoice) {
  const deadline = deadlineFor(choice, dates, now);
  checkAhead(deadline.voteDeadline, now);
  return { ...deadline, awaitingPick: false };
}

const UNDECIDED = {
  decision: null,
  booking: null,
  attendance: {},
  nudgeAt: null,
  allAnswered: false,
  warnedDateIds: [],
};

export function newPlan(
  facts: Pick<Plan, 'groupId' | 'title' | 'note' | 'organizerId'>,
  now: Instant,
  choice: DeadlineChoice = {},
): Plan {
  const deadline = openUntil([], now, choice);
  return {
    ...facts,
    ...UNDECIDED,
    ...deadline,
    dueAt: deadline.voteDeadline,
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
  move: 'decide' | 'change' | 'reopen' | 'finish' | 'cancel',
) => ({
  state: stateAfter(plan, move),
  revision: plan.revision + 1,
});

const end = (plan: Plan, move: 'finish' | 'cancel') => ({
  ...advance(plan, move),
  open: false,
  nudgeAt: null,
});

/** `choose` runs only if the plan can still be decided, so that its state is the first reason given. */
function decide(
  plan: Plan,
  options: Tally[],
  now: Instant,
  how: Decision['how'],
  choose: () => Tally,
): Transition {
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

/** A new plan's one place and one date, with no vote. */
export const skipVote = (plan: Plan, now: Instant): Transition => ({
  ...decide(plan, [], now, 'set', () => {
    const [only, another] = tallyOptions(plan, [], []);
    return only && !another
      ? only
      : refuse('invalid-argument', 'Choose one place and one time.');
  }),
  news: 'invited',
});

export function moveDeadline(
  plan: Plan,
  now: Instant,
  choice: DeadlineChoice,
): Transition {
  const fields = {
    state: stateAfter(plan, 'setDeadline'),
    ...openUntil(plan.dates, now, choice),
  };
  if (fields.voteDeadline === plan.voteDeadline) return { fields };
  const isSooner = fields.voteDeadline < plan.voteDeadline;
  return { fields, news: isSooner ? 'deadlineSooner' : 'deadlineLater' };
}

export const reopen = (
  plan: Plan,
  now: Instant,
  choice: DeadlineChoice = {},
): Transition => ({
  news: 'reopened',
  fields: {
    ...advance(plan, 'reopen'),
    ...UNDECIDED,
    ...openUntil(plan.dates, now, choice),
    namedGuests: guestsAskedAgain(plan),
  },
});

/** A new note is news once people are counting on the plan. A corrected title never is. */
export function reword(
  plan: Plan,
  { title = plan.title, note = plan.note }: Partial<Plan>,
): Transition {
  const isNews = plan.open && plan.decision && note && note !== plan.note;
  return {
    fields: { title, note, revision: plan.revision + 1 },
    news: isNews ? 'noted' : undefined,
  };
}

/** All that a change of time or place does, but for the booking. `dateId` must be new. */
export function changeOuting(
  plan: Plan,
  now: Instant,
  to: { place?: PlanPlace; startsAt?: Instant; dateId: string },
) {
  const advanced = advance(plan, 'change');
  const before = plan.decision!;
  const { place = before.restaurant, startsAt = before.startsAt } = to;
  if (startsAt !== before.startsAt) checkAhead(startsAt, now);
  const { id, addedBy, addedAt, name } = before.restaurant;
  const restaurant = { ...place, id, addedBy, addedAt };
  const sameDay = isSameDay(startsAt, before.startsAt);
  const decision: Decision = {
    ...before,
    optionId: sameDay ? before.optionId : `${id}_${to.dateId}`,
    restaurant,
    startsAt,
    moved: {
      at: now,
      from: { name, startsAt: before.startsAt },
      chosenId: chosenIdOf(before),
    },
  };
  const stillThere = Object.entries(plan.attendance).filter(
    ([, { at }]) =>
      sameDay &&
      isSamePlace(place, before.restaurant) &&
      startsAt - at <= OUTING_LASTS,
  );
  return {
    ...advanced,
    decision,
    attendance: Object.fromEntries(stillThere),
    ...(!sameDay && {
      namedGuests: guestsAskedAgain(plan),
      nudgeAt: now + DAY,
    }),
    // With no vote on record, putting it to one starts from the plan as it stands.
    ...(before.how === 'set' && {
      restaurants: [restaurant],
      dates: plan.dates.map((date) => ({
        ...date,
        id: sameDay ? date.id : to.dateId,
        startsAt,
      })),
    }),
  } satisfies Partial<Plan>;
}

export function handOver(
  plan: Plan,
  memberIds: string[],
  organizerId: string,
): Transition {
  const state = stateAfter(plan, 'handOver');
  if (!memberIds.includes(organizerId))
    refuse('not-found', 'That person is not in this group.');
  if (organizerId === plan.organizerId)
    refuse('invalid-argument', 'You already organize this plan.');
  return { fields: { state, organizerId }, news: 'handedOver' };
}

export const cancel = (plan: Plan): Transition => ({
  fields: end(plan, 'cancel'),
  news: 'cancelled',
});

function outingDue(plan: Plan, { startsAt }: Decision, now: Instant) {
  if (now >= startsAt + OUTING_LASTS) return { fields: end(plan, 'finish') };
  return now >= answerDueAt(plan) ? giveUpWaiting(plan, 'silence') : null;
}

export const giveUpWaiting = (
  { booking }: Plan,
  unanswered: 'silence' | 'undelivered',
): Transition => ({
  fields: { booking: { ...booking!, unanswered } },
  news: 'unanswered',
});

/** What time alone does to a plan. Null when nothing is due. */
export function transitionDue(
  plan: Plan,
  options: Tally[],
  now: Instant,
): Transition | null {
  if (!plan.open) return null;
  if (plan.decision) return outingDue(plan, plan.decision, now);
  if (plan.awaitingPick)
    return now >= abandonedAt(plan)
      ? { ...cancel(plan), news: 'abandoned' }
      : null;
  const leader = findWinner(options, now);
  if (now >= plan.voteDeadline)
    return leader
      ? decide(plan, options, now, 'deadline', () => leader)
      : { fields: { awaitingPick: true }, news: 'pickNeeded' };
  if (!leader || !isAboutToPass(plan, leader.date, now)) return null;
  return {
    fields: { warnedDateIds: [...(plan.warnedDateIds ?? []), leader.date.id] },
    news: 'leaderPassing',
  };
}
