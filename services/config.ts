import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import type { FirestoreSettings } from 'firebase/firestore';

export type AppConfig = {
  firebase: FirebaseOptions;
  firestore?: FirestoreSettings;
  /** Where the web function is reached, with no trailing slash. Links start with it. */
  publicUrl: string;
  contactEmail: string;
  google?: { webClientId: string; iosClientId: string };
  hasMapsKey: boolean;
};

/** The settings that `app.config.ts` put into this build. */
export const readConfig = () => Constants.expoConfig?.extra as AppConfig;
