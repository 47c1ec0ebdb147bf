import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Biometrics } from './backend';

export const deviceBiometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) &&
    LocalAuthentication.isEnrolledAsync(),
  async check() {
    // Android refuses every prompt while it waits for one that never appeared.
    if (Platform.OS === 'android')
      await LocalAuthentication.cancelAuthenticate();
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Unlock Salusalo',
      disableDeviceFallback: false,
    });
    return success;
  },
};

const keyOf = (uid: string) => `lock.${uid}`;

/** Synchronous, so that the very first frame is already locked. */
export function readLockSetting(uid: string): boolean {
  try {
    return SecureStore.getItem(keyOf(uid)) === 'on';
  } catch {
    // A keychain that cannot be read may hold a lock. The passcode, or signing out, gets past it.
    return true;
  }
}

export const saveLockSetting = (uid: string, on: boolean) =>
  on
    ? SecureStore.setItemAsync(keyOf(uid), 'on')
    : SecureStore.deleteItemAsync(keyOf(uid));

const FULL_BLUR = 1;

/** Blanks the app's picture in the app switcher, until the returned function is called. */
export function hideInAppSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    void ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android has one flag for this and for screenshots.
  void ScreenCapture.preventScreenCaptureAsync();
  return () => void ScreenCapture.allowScreenCaptureAsync();
}
