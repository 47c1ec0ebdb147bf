import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

export type AppConfig = {
  firebase: FirebaseOptions;
  /** Where the web function is reached, with no trailing slash. Links start with it. */
  publicUrl: string;
  contactEmail: string;
  google: { webClientId: string; iosClientId: string } | null;
  hasMapsKey: boolean;
};

/** The settings that `app.config.ts` put into this build. */
export const readConfig = () => Constants.expoConfig?.extra as AppConfig;
