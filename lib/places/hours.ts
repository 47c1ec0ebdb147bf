import { z } from 'zod/v3';
import { DAY, fromManila, MINUTE, type Instant } from '../time';

/** When a place is open, in minutes from the start of Monday. */
export const openingWeekSchema = z.array(
  z.object({ from: z.number(), to: z.number() }),
);
export type OpeningWeek = z.infer<typeof openingWeekSchema>;

const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** Only a place that lists its hours can meet one of these. */
const LISTED_AS = {
  always: 'Open 24 hours',
  late: 'Open past 11 pm',
  early: 'Open by 7 am',
};

export type HoursWish =
  | keyof typeof LISTED_AS
  | (typeof WEEKDAYS)[number]
  | 'now'
  | 'today'
  | 'tomorrow';

const A_MONDAY = fromManila('2024-01-01T00:00');
const DAY_MINUTES = DAY / MINUTE;

const minuteOfWeek = (at: Instant) => ((at - A_MONDAY) % (7 * DAY)) / MINUTE;

const covers = (week: OpeningWeek, start: number, end = start) =>
  week.some(({ from, to }) => from <= end && start < to);

/** By its listed hours. False when there are none. */
export const isClosedAt = (week: OpeningWeek | undefined, at: Instant) =>
  !!week && !covers(week, minuteOfWeek(at));

export function fitsHours(wish: HoursWish, now: Instant) {
  const minuteOf = (day: number, hour: number) => day * DAY_MINUTES + hour * 60;
  const onMostDays =
    (hour: number) =>
    (week: OpeningWeek = []) =>
      WEEKDAYS.filter((_, day) => covers(week, minuteOf(day, hour))).length > 3;
  // From 6 am, since a bar that is shut on Monday may still be finishing Sunday night.
  const notClosedOn = (day: number) => (week?: OpeningWeek) =>
    !week || covers(week, minuteOf(day % 7, 6), minuteOf(day % 7, 23));
  const today = Math.floor(minuteOfWeek(now) / DAY_MINUTES);
  switch (wish) {
    case 'always':
      return (week?: OpeningWeek) =>
        week?.[0]?.from === 0 && week[0].to === 7 * DAY_MINUTES;
    case 'late':
      return onMostDays(23.5);
    case 'early':
      return onMostDays(7);
    case 'now':
      return (week?: OpeningWeek) => !isClosedAt(week, now);
    case 'today':
      return notClosedOn(today);
    case 'tomorrow':
      return notClosedOn(today + 1);
    default:
      return notClosedOn(WEEKDAYS.indexOf(wish));
  }
}

export const describeHoursWish = (wish: HoursWish) =>
  (LISTED_AS as Partial<Record<HoursWish, string>>)[wish] ??
  `Not listed as closed ${wish}`;

const DAYS: Record<string, string> = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'Holidays',
};

function clock(_time: string, hours: string, minutes: string): string {
  const hour = Number(hours) % 24;
  if (hour === 0 && minutes === '00') return 'midnight';
  const past = minutes === '00' ? '' : `:${minutes}`;
  return `${hour % 12 || 12}${past} ${hour < 12 ? 'am' : 'pm'}`;
}

/** OpenStreetMap's opening hours, reworded a rule to a line. What we do not know stays as written. */
export function describeHours(hours: string): string[] {
  return hours
    .replace(/(\d|off)[, ]+(?=[A-Z])/g, '$1;')
    .split(';')
    .map((rule) =>
      rule
        .trim()
        .replace('24/7', 'Open 24 hours')
        .replace('Mo-Su', 'Daily')
        .replace(/\b[A-Z]\w\b/g, (day) => DAYS[day] ?? day)
        .replace(/(\d) ?- ?(?=\d\d?:)/g, '$1 to ')
        .replace(/(\d\d?):(\d\d)/g, clock)
        .replace(/-/g, '–')
        .replace(/, ?/g, ', ')
        .replace(/\+/g, ' onwards')
        .replace(/\boff\b/, 'closed'),
    )
    .filter(Boolean);
}
