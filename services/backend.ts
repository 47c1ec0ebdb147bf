import Constants from 'expo-constants';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Dependencies } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { REGION } from '@/lib/command';
import type { Clock, PushGateway } from '@/lib/gateways';
import type { Position } from '@/lib/places/landmarks';
import { watchAuthAnswers } from './authAnswers';
import { authPersistence } from './authPersistence';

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

export type Network = {
  /** Calls back with the present state, and on each change. */
  watch(onChange: (online: boolean) => void): void;
};

export type Locator = {
  /** Never prompts. */
  isDenied(): Promise<boolean>;
  /** Prompts if need be. Null when permission is denied. */
  locate(): Promise<Position | null>;
};

export type Biometrics = {
  isAvailable(): Promise<boolean>;
  /** A failed check falls back to the device's passcode. */
  check(): Promise<boolean>;
};

/** What an entry point may replace with stand-ins. */
export type AppGateways = {
  clock: Clock;
  network: Network;
  locator: Locator;
  biometrics: Biometrics;
  push?: Pick<PushGateway, 'register' | 'onReceive'>;
};

export function connectFirebase(config: AppConfig) {
  watchAuthAnswers();
  const app = initializeApp(config.firebase);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app, REGION),
    /** Another Auth on the same project, which shares no sign-in with the first. */
    createAuth: (name: string, dependencies: Dependencies) =>
      initializeAuth(initializeApp(config.firebase, name), dependencies),
  };
}

export type Backend = AppGateways &
  ReturnType<typeof connectFirebase> & { config: AppConfig };

let installed: Backend | undefined;

export function installBackend(parts: Backend): void {
  installed = parts;
}

/** What the entry point handed to the composition root. */
export function backend(): Backend {
  if (!installed) throw new Error('The app has not been started.');
  return installed;
}
