import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { REGION } from '@/lib/command';
import type { Clock, PushGateway } from '@/lib/gateways';
import { watchAuthAnswers } from './authAnswers';
import { authPersistence } from './authPersistence';
import type { AppConfig } from './config';
import type { Biometrics, Locator, Network } from './devices';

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
