import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Biometrics } from './backend';

export const deviceBiometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) &&
    LocalAuthentication.isEnrolledAsync(),
  check: async () =>
    (
      await LocalAuthentication.authenticateAsync({
        promptMessage: 'Unlock Salusalo',
        disableDeviceFallback: false,
      })
    ).success,
};

const keyOf = (uid: string) => `lock.${uid}`;

/** Synchronous, so that the very first frame is already locked. */
export const readLockSetting = (uid: string) =>
  SecureStore.getItem(keyOf(uid)) === 'on';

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
