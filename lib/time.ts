import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** Milliseconds since 1970, which survive JSON and compare in the rules. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Manila has no daylight saving, and a fixed offset needs no Intl data.
const MANILA = '+08:00';
const MANILA_OFFSET = 8 * HOUR;

export const startOfManilaDay = (instant: Instant): Instant =>
  Math.floor((instant + MANILA_OFFSET) / DAY) * DAY - MANILA_OFFSET;

export function formatManila(instant: Instant, pattern: string): string {
  return formatInTimeZone(instant, MANILA, pattern);
}

/** Reads a wall-clock time such as `2027-02-13T19:00` as Manila time. */
export function fromManila(wallClock: string): Instant {
  return fromZonedTime(wallClock, MANILA).getTime();
}

export const formatDay = (instant: Instant) =>
  formatManila(instant, 'EEE d MMM');

export const formatClock = (instant: Instant) =>
  formatManila(instant, 'h:mm aaa');

export const deviceIsOnManilaTime = () =>
  new Date().getTimezoneOffset() === -480;

/** For text that others will read, such as a notice. */
export const formatDayAndClock = (instant: Instant) =>
  `${formatDay(instant)}, ${formatClock(instant)}`;

/** For this device's screen: names the zone where the device's differs. */
export function formatWhen(instant: Instant): string {
  return (
    formatDayAndClock(instant) + (deviceIsOnManilaTime() ? '' : ' Manila time')
  );
}
