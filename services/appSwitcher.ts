import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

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
