import { getDistance } from 'geolib';
import { formatDistance, type Position } from '../places/landmarks';
import { formatDayAndClock, type Instant } from '../time';
import { CHECK_IN_METRES, checkInOpensAt, checkInWindow } from './attendance';

/** Why a check-in from here and now does not count, or null when it does. */
export function checkInProblem(
  outing: { place: Position & { radius?: number }; startsAt: Instant },
  position: Position,
  now: Instant,
): string | null {
  const window = checkInWindow(outing.startsAt, now);
  if (window === 'early')
    return `Check-in opens ${formatDayAndClock(checkInOpensAt(outing.startsAt))}.`;
  if (window === 'closed')
    return 'Check-in closed 3 hours after the start. The organizer can still verify you.';
  // A chain's branch may be anywhere in the mall that was picked for it.
  const metres =
    getDistance(outing.place, position) - (outing.place.radius ?? 0);
  return metres > CHECK_IN_METRES
    ? `You seem to be ${formatDistance(metres)} from the restaurant. Check in within ${CHECK_IN_METRES} m of it.`
    : null;
}
