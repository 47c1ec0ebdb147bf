import { NativeModules, Platform } from 'react-native';
import { describeError } from '@/utils/describeError';

export const ios = Platform.OS === 'ios';

/**
 * Loads an adapter over stand-ins for native modules, given by the names that their Swift
 * and Kotlin register, so that each library's own JavaScript runs.
 */
export function loadOver(nativeModules, path) {
  Object.assign(NativeModules, nativeModules);
  const core = jest.requireMock('expo-modules-core');
  for (const loader of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const load = core[loader];
    core[loader] = (name) => nativeModules[name] ?? load(name);
  }
  return jest.requireActual(path);
}

export const hang = () => new Promise(() => {});

/** Expo makes a code of an exception's class: RequestCanceledException is ERR_REQUEST_CANCELED. */
export const nativeError = (code) => Object.assign(new Error(code), { code });

export const permission = (status, details = {}) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
  ...details,
});

/** What a person has two minutes after a tap: its result, or the sentence that a screen shows. */
export async function outcomeOf(attempt) {
  let outcome = 'still waiting';
  attempt.then(
    (result) => (outcome = result),
    (error) => (outcome = describeError(error)),
  );
  await jest.advanceTimersByTimeAsync(120_000);
  return outcome;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());
