import * as LocalAuthentication from 'expo-local-authentication';
import type { Biometrics } from './devices';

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
