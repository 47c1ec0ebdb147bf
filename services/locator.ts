import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { refuse } from '@/lib/refusal';
import type { Locator } from './backend';

const GIVE_UP_MS = 20_000;

// Without `maximumAge`, a browser repeats its last fix however old it is.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** Indoors a phone may search for ever. */
const findFix = () =>
  new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(reject, GIVE_UP_MS);
    Location.getCurrentPositionAsync(FRESH_FIX)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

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
    const answer = await Location.requestForegroundPermissionsAsync().catch(
      () => null,
    );
    refusedThisLaunch = !answer || answer.status === 'denied';
    if (refusedThisLaunch) return null;
    const { coords } = await findFix().catch(() =>
      refuse(
        'unavailable',
        'Your phone could not find where you are. Turn location on, or step near a window, and try again.',
      ),
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
