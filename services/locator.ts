import * as Location from 'expo-location';
import { refuse } from '@/lib/refusal';
import type { Locator } from './devices';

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

// A browser that cannot be asked, as inside a chat app, counts as a no.
const isNo = (answer: Promise<Location.LocationPermissionResponse>) =>
  answer.then(
    ({ status }) => status === 'denied',
    () => true,
  );

export const deviceLocator: Locator = {
  isDenied: () => isNo(Location.getForegroundPermissionsAsync()),
  async locate() {
    if (await isNo(Location.requestForegroundPermissionsAsync())) return null;
    const { coords } = await findFix().catch(() =>
      refuse(
        'unavailable',
        'Your phone could not find where you are. Turn location on, or step near a window, and try again.',
      ),
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
