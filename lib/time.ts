import { format } from 'date-fns/format';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { countOf } from './text';

/** Milliseconds since 1970, which survive JSON and compare in the rules. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Manila has no daylight saving, and a fixed offset needs no Intl data.
const MANILA = '+08:00';
export const MANILA_OFFSET = 8 * HOUR;

export const startOfManilaDay = (instant: Instant): Instant =>
  Math.floor((instant + MANILA_OFFSET) / DAY) * DAY - MANILA_OFFSET;

export function formatManila(instant: Instant, pattern: string): string {
  // Not `formatInTimeZone`, which brings all of date-fns into the bundle.
  return format(toZonedTime(instant, MANILA), pattern);
}

/** Reads a wall-clock time such as `2027-02-13T19:00` as Manila time. */
export function fromManila(wallClock: string): Instant {
  return fromZonedTime(wallClock, MANILA).getTime();
}

/** The reverse of `fromManila`. */
export const toManila = (instant: Instant): string =>
  new Date(instant + MANILA_OFFSET).toISOString().slice(0, 16);

export const formatDay = (instant: Instant) =>
  formatManila(instant, 'EEE d MMM');

// Not by date-fns-tz, which is an hour out for a time that the device's own zone skips in spring.
export function formatClock(instant: Instant): string {
  const wallClock = toManila(instant);
  const hour = Number(wallClock.slice(11, 13));
  return `${hour % 12 || 12}:${wallClock.slice(14)} ${hour < 12 ? 'am' : 'pm'}`;
}

export const deviceIsOnManilaTime = () =>
  new Date().getTimezoneOffset() * MINUTE === -MANILA_OFFSET;

/** For text that others will read, such as a notice. */
export const formatDayAndClock = (instant: Instant) =>
  `${formatDay(instant)}, ${formatClock(instant)}`;

/** For this device's screen: names the zone where the device's differs. */
export function formatWhen(instant: Instant): string {
  return (
    formatDayAndClock(instant) + (deviceIsOnManilaTime() ? '' : ' Manila time')
  );
}

/** Rounded down, so that a countdown never promises more time than there is. */
export function formatSpan(span: number): string {
  if (span >= 2 * DAY) return countOf(Math.floor(span / DAY), 'day');
  if (span >= HOUR) return countOf(Math.floor(span / HOUR), 'hour');
  if (span >= MINUTE) return countOf(Math.floor(span / MINUTE), 'minute');
  return 'under a minute';
}
