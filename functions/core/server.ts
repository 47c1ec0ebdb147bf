import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Clock, MailGateway, PushGateway } from '@/lib/gateways';
import type { ServerSettings } from './settings';
import { createStore, type Store } from './store';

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
