import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Clock, MailGateway, PushGateway } from '@/lib/gateways';
import { createStore, type Store } from './store';

export type ServerSettings = {
  /** Where the web function is reached, with no trailing slash. */
  publicUrl: string;
  /** The folder that holds the app's web build. */
  webRoot: string;
  contactEmail: string;
  /** The iOS bundle identifier and Android package name. */
  appId: string;
  androidCertFingerprints: string[];
  apple: {
    origin: string;
    teamId: string;
    keyId: string;
    privateKey: string;
  } | null;
};

export type ServerGateways = {
  mail: MailGateway;
  push?: Pick<PushGateway, 'send'>;
  clock: Clock;
  settings: ServerSettings;
};

/** Everything that server code may touch. */
export type Server = ServerGateways & { store: Store; auth: Auth };

export function createServer(app: App, gateways: ServerGateways): Server {
  return {
    ...gateways,
    store: createStore(getFirestore(app)),
    auth: getAuth(app),
  };
}
