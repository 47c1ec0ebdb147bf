import * as Location from 'expo-location';
import type { Locator } from './devices';

export const deviceLocator: Locator = {
  isDenied: async () =>
    (await Location.getForegroundPermissionsAsync()).status === 'denied',
  async locate() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted)
      return null;
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
