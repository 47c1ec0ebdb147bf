import { MINUTE, type Instant } from '../time';

export const LOCK_AFTER_MINUTES = 5;

/** Turning the phone's clock back does not get past the lock. */
export const wasAwayTooLong = (leftAt: Instant, now: Instant) =>
  now < leftAt || now - leftAt >= LOCK_AFTER_MINUTES * MINUTE;
