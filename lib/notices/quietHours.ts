import { HOUR, startOfManilaDay, type Instant } from '../time';

const QUIET_FROM = 22 * HOUR;
const QUIET_FOR = 10 * HOUR;

/** The instant itself, or the next 08:00 if it falls between 22:00 and 08:00 in Manila. */
export function afterQuietHours(instant: Instant): Instant {
  const lastNightfall = startOfManilaDay(instant - QUIET_FROM) + QUIET_FROM;
  return Math.max(instant, lastNightfall + QUIET_FOR);
}
