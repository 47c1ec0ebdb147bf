import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { deviceLocator } from '@/services/locator';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const answer = (status) =>
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('looking at the permission never prompts', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
  });
  expect(await deviceLocator.isDenied()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('on Android, an "Only this time" that has run out is not a no', async () => {
  const isDenied = (canAskAgain) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain,
    });
    return deviceLocator.isDenied();
  };
  expect(await isDenied(true)).toBe(Platform.OS !== 'android');
  expect(await isDenied(false)).toBe(true);

  answer('denied');
  await deviceLocator.locate();
  expect(await isDenied(true)).toBe(true);
});

test('a position is read only once it is allowed', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 14.5, longitude: 121 },
  });
  answer('denied');
  expect(await deviceLocator.locate()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  answer('granted');
  expect(await deviceLocator.locate()).toEqual({ lat: 14.5, lng: 121 });
});

test('a search that never ends gives up with a sentence', async () => {
  jest.useFakeTimers();
  answer('granted');
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = deviceLocator.locate().catch(({ message }) => message);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toMatch(/could not find where you are/);
});
