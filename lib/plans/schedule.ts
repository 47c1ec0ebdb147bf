import { afterQuietHours } from '../notices/quietHours';
import { awaitsAnswer } from '../outings/booking';
import { refuse } from '../refusal';
import {
  DAY,
  formatManila,
  HOUR,
  MINUTE,
  startOfManilaDay,
  type Instant,
} from '../time';
import { OUTING_LASTS, type Plan, type PlanDate } from './plan';
import { datesInOrder } from './voting';

// Dates are shown without their year, and this also catches a mistyped one.
const FURTHEST_AHEAD = 365 * DAY;
const ABANDONED_AFTER = 7 * DAY;
const TIME_TO_GET_THERE = HOUR;
const TIME_TO_FIND_A_TABLE = 3 * HOUR;
const LUNCH = 12 * HOUR;
const DINNER = 19 * HOUR;

export function whyNotAhead(instant: Instant, now: Instant): string | null {
  if (instant <= now) return 'That time has already passed in Manila.';
  return instant > now + FURTHEST_AHEAD
    ? 'Choose a time within the next year.'
    : null;
}

export function checkAhead(instant: Instant, now: Instant): Instant {
  const problem = whyNotAhead(instant, now);
  return problem ? refuse('invalid-argument', problem) : instant;
}

export const toTheMinute = (instant: Instant) => instant - (instant % MINUTE);

export const isSameDay = (a: Instant, b: Instant) =>
  startOfManilaDay(a) === startOfManilaDay(b);

const roundUp = (instant: Instant, step: number) =>
  Math.ceil(instant / step) * step;

/** `margin` before the start, or half-way there when time is short. Never before `from`. */
function aheadOf(startsAt: Instant, margin: number, from: Instant): Instant {
  const halfWay = Math.ceil((from + startsAt) / 2);
  const rounded = toTheMinute(halfWay);
  return Math.max(startsAt - margin, rounded > from ? rounded : halfWay);
}

/** On the hour, and never at night, since the result is sent to everyone. */
const daysAfter = (from: Instant, days: number) =>
  afterQuietHours(roundUp(from + days * DAY, HOUR));

export const VOTING_SPANS = {
  '15 minutes': (from: Instant) => roundUp(from + 15 * MINUTE, MINUTE),
  '2 hours': (from: Instant) => roundUp(from + 2 * HOUR, 5 * MINUTE),
  '1 day': (from: Instant) => daysAfter(from, 1),
  '3 days': (from: Instant) => daysAfter(from, 3),
};

/** A span counts from when the server hears of it. With neither, the deadline is automatic. */
export type DeadlineChoice = {
  voteDeadline?: Instant;
  openFor?: keyof typeof VOTING_SPANS;
};

type Dated = Pick<PlanDate, 'startsAt' | 'addedAt'>;

/** A day after voting opened, or sooner, so that the earliest date can still win. */
export const automaticDeadline = (openedAt: Instant, dates: Dated[]) =>
  Math.min(
    daysAfter(openedAt, 1),
    ...dates
      .filter(({ startsAt }) => startsAt > openedAt)
      .map(({ startsAt, addedAt }) =>
        aheadOf(startsAt, TIME_TO_GET_THERE, Math.max(openedAt, addedAt)),
      ),
  );

export function deadlineFor(
  { voteDeadline, openFor }: DeadlineChoice,
  dates: Dated[],
  now: Instant,
) {
  const chosen = openFor ? VOTING_SPANS[openFor](now) : voteDeadline;
  return {
    voteDeadline: chosen ?? automaticDeadline(now, dates),
    automaticSince: chosen === undefined ? now : null,
  };
}

export const tomorrowEvening = (now: Instant) =>
  startOfManilaDay(now) + DAY + DINNER;

/** The meals that groups most often propose, from the soonest. */
export function quickDates(now: Instant): { label: string; at: Instant }[] {
  const today = startOfManilaDay(now);
  const weekday = Number(formatManila(now, 'i'));
  const coming = (label: string, isoWeekday: number, time: number) => {
    const days = (isoWeekday - weekday + 7) % 7;
    return days > 0
      ? { label, at: today + days * DAY + time }
      : { label: `Next ${label}`, at: today + 7 * DAY + time };
  };
  return [
    coming('Friday 7 pm', 5, DINNER),
    coming('Saturday lunch', 6, LUNCH),
    coming('Saturday 7 pm', 6, DINNER),
    coming('Sunday lunch', 7, LUNCH),
    { label: 'Lunch today', at: today + LUNCH },
    { label: 'Tonight 7 pm', at: today + DINNER },
    { label: 'Lunch tomorrow', at: today + DAY + LUNCH },
  ]
    .sort((a, b) => a.at - b.at)
    .filter(({ at }, index, all) => at > now && at !== all[index - 1]?.at);
}

/** When a plan that nobody picks for is cancelled. */
export const abandonedAt = (plan: Pick<Plan, 'voteDeadline' | 'dates'>) =>
  Math.max(plan.voteDeadline, ...plan.dates.map(({ startsAt }) => startsAt)) +
  ABANDONED_AFTER;

const datesBeforeDeadline = (plan: Plan, now: Instant) =>
  datesInOrder(plan.dates).filter(
    ({ startsAt }) => startsAt > now && startsAt <= plan.voteDeadline,
  );

/**
 * The first date that will have passed by the deadline, and a deadline that
 * would let it win, if there is still time for one.
 */
export function findDeadlineClash(plan: Plan, now: Instant) {
  const [date] = datesBeforeDeadline(plan, now);
  if (!date) return null;
  const closeAt = date.startsAt - TIME_TO_GET_THERE;
  return { date, closeAt: closeAt > now ? closeAt : null };
}

const unwarnedDates = (plan: Plan, now: Instant) =>
  datesBeforeDeadline(plan, now).filter(
    ({ id }) => !plan.warnedDateIds?.includes(id),
  );

/** Within the hour, before the deadline, and the organizer has not been told. */
export const isAboutToPass = (plan: Plan, date: PlanDate, now: Instant) =>
  date.startsAt - now <= TIME_TO_GET_THERE &&
  unwarnedDates(plan, now).some(({ id }) => id === date.id);

/** When a restaurant's silence becomes a reason to call it. */
export function answerDueAt({ booking, decision }: Plan): Instant {
  if (!booking || !decision || !awaitsAnswer(booking) || booking.unanswered)
    return Infinity;
  return Math.min(
    afterQuietHours(booking.updatedAt + DAY),
    aheadOf(decision.startsAt, TIME_TO_FIND_A_TABLE, booking.updatedAt),
  );
}

/** When the sweep must next look at a plan. */
export function nextDueAt(plan: Plan, now: Instant): Instant | null {
  if (!plan.open) return null;
  if (plan.decision)
    return Math.min(plan.decision.startsAt + OUTING_LASTS, answerDueAt(plan));
  if (plan.awaitingPick) return abandonedAt(plan);
  // Through a date's last hour, since it may take the lead at any moment.
  const looks = unwarnedDates(plan, now).map(({ startsAt }) =>
    Math.max(startsAt - TIME_TO_GET_THERE, roundUp(now + 1, 5 * MINUTE)),
  );
  return Math.min(plan.voteDeadline, ...looks);
}
