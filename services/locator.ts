import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { refuse } from '@/lib/refusal';
import type { Locator } from './backend';

// A browser asks for permission by starting a search, which has no deadline of its own.
const PERMISSION_TIMEOUT_MS = 60_000;
// Indoors a phone may search for ever.
const FIX_TIMEOUT_MS = 20_000;
// A browser does not say that location is approximate, but such a fix is kilometres wide.
const APPROXIMATE_METRES = 1000;

// Without `maximumAge`, a browser repeats its last fix however old it is.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

const NOT_FOUND =
  'Your phone could not find where you are. Turn location on, or step near a window, and try again.';
const APPROXIMATE =
  'Your phone gives only an approximate location. Turn on precise location in Settings, or ask the organizer to verify you.';

let refusedThisLaunch = false;

// Android also says "denied" once an "Only this time" has run out, and will then ask again.
const isNo = ({ status, canAskAgain }: Location.LocationPermissionResponse) =>
  status === 'denied' &&
  (refusedThisLaunch || !canAskAgain || Platform.OS !== 'android');

// A browser that cannot be asked, as inside a chat app, counts as a no.
export const deviceLocator: Locator = {
  isDenied: () =>
    Location.getForegroundPermissionsAsync().then(isNo, () => true),

  async locate() {
    const answer = await pTimeout(
      Location.requestForegroundPermissionsAsync().catch(() => null),
      { milliseconds: PERMISSION_TIMEOUT_MS },
    ).catch(() => refuse('unavailable', NOT_FOUND));
    refusedThisLaunch = !answer || answer.status === 'denied';
    if (!answer || refusedThisLaunch) return null;
    const { ios, android } = answer;
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse')
      refuse('failed-precondition', APPROXIMATE);

    const { coords } = await pTimeout(
      Location.getCurrentPositionAsync(FRESH_FIX),
      { milliseconds: FIX_TIMEOUT_MS },
    ).catch(() => refuse('unavailable', NOT_FOUND));
    if ((coords.accuracy ?? 0) >= APPROXIMATE_METRES)
      refuse('failed-precondition', APPROXIMATE);
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
