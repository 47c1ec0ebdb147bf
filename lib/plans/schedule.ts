import { afterQuietHours } from '../notices/quietHours';
import { refuse } from '../refusal';
import {
  DAY,
  formatManila,
  HOUR,
  MINUTE,
  startOfManilaDay,
  type Instant,
} from '../time';
import type { Plan, PlanDate } from './plan';
import { datesInOrder } from './voting';

type Suggestion = { label: string; at: Instant };

// Dates are shown without their year, and this also catches a mistyped one.
const FURTHEST_AHEAD = 365 * DAY;
const ABANDONED_AFTER = 7 * DAY;
const TIME_TO_GET_THERE = HOUR;
const LUNCH = 12 * HOUR;
const DINNER = 19 * HOUR;

export function checkAhead(instant: Instant, now: Instant): Instant {
  if (instant <= now)
    refuse('invalid-argument', 'That time has already passed in Manila.');
  if (instant > now + FURTHEST_AHEAD)
    refuse('invalid-argument', 'Choose a time within the next year.');
  return instant;
}

const roundUp = (instant: Instant, step: number) =>
  Math.ceil(instant / step) * step;

/** On the hour, and never at night, since the result is pushed to everyone. */
const daysAfter = (from: Instant, days: number) =>
  afterQuietHours(roundUp(from + days * DAY, HOUR));

export const defaultDeadline = (from: Instant) => daysAfter(from, 1);

export const quickDeadlines = (from: Instant): Suggestion[] => [
  { label: '15 minutes', at: roundUp(from + 15 * MINUTE, 5 * MINUTE) },
  { label: '2 hours', at: roundUp(from + 2 * HOUR, 5 * MINUTE) },
  { label: '1 day', at: defaultDeadline(from) },
  { label: '3 days', at: daysAfter(from, 3) },
];

export const tomorrowEvening = (now: Instant) =>
  startOfManilaDay(now) + DAY + DINNER;

/** The meals that groups most often propose, from the soonest. */
export function quickDates(now: Instant): Suggestion[] {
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

/**
 * The first date that will have passed by the deadline, and a deadline that
 * would let it win, if there is still time for one.
 */
export function findDeadlineClash(
  plan: Plan,
  now: Instant,
): { date: PlanDate; closeAt: Instant | null } | null {
  const date = datesInOrder(plan.dates).find(({ startsAt }) => startsAt > now);
  if (!date || date.startsAt > plan.voteDeadline) return null;
  const closeAt = date.startsAt - TIME_TO_GET_THERE;
  return { date, closeAt: closeAt > now ? closeAt : null };
}
