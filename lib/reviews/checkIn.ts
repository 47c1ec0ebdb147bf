import { getDistance } from 'geolib';
import { formatDayAndClock, type Instant } from '../time';
import { CHECK_IN_METRES, checkInOpensAt, checkInWindow } from './attendance';

type Point = { lat: number; lng: number };

const formatDistance = (metres: number) =>
  metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`;

/** Why a check-in from here and now does not count, or null when it does. */
export function checkInProblem(
  outing: { place: Point; startsAt: Instant },
  position: Point,
  now: Instant,
): string | null {
  const window = checkInWindow(outing.startsAt, now);
  if (window === 'early')
    return `Check-in opens ${formatDayAndClock(checkInOpensAt(outing.startsAt))}.`;
  if (window === 'closed')
    return 'Check-in closed 3 hours after the start. The organizer can still verify you.';
  const metres = getDistance(outing.place, position);
  return metres > CHECK_IN_METRES
    ? `You seem to be ${formatDistance(metres)} from the restaurant. Check in within ${CHECK_IN_METRES} m of it.`
    : null;
}
