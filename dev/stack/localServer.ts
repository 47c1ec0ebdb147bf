import './noMetadata';
import { readFileSync } from 'node:fs';
import { initializeApp, type App } from 'firebase-admin/app';
import {
  createServer,
  type Server,
  type ServerGateways,
} from '@/functions/core/server';
import { createSmtpMail } from '@/functions/gateways/smtp';
import { PROJECT_ID } from '../ports';
import {
  appUrl,
  clockFile,
  LOOPBACK,
  ports,
  tryOutUrl,
  webRoot,
} from './place';
import { translateLostRaces } from './quirks';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;

export const clockOffset = (): number =>
  Number(readFileSync(clockFile, 'utf8'));

export const localGateways: ServerGateways = {
  mail: createSmtpMail(
    `smtp://${LOOPBACK}:${ports.smtp}?requireTLS=false`,
    'Salusalo <hello@salusalo.example>',
  ),
  push: {
    async send(userId, title, body) {
      await fetch(`${tryOutUrl}/pushes`, {
        method: 'POST',
        body: JSON.stringify({ userId, title, body }),
      });
    },
  },
  clock: { now: () => Date.now() + clockOffset() },
  settings: {
    publicUrl: appUrl,
    webRoot,
    contactEmail: 'hello@salusalo.example',
    appId: 'example.salusalo',
    androidCertFingerprints: [],
    apple: null,
  },
};

export function createEmulatedServer(app: App, gateways: ServerGateways) {
  const server = createServer(app, gateways);
  return { ...server, store: translateLostRaces(server.store) };
}

let server: Server | undefined;

/** The product's server code, on this stack's emulators. */
export const localServer = () =>
  (server ??= createEmulatedServer(
    initializeApp({ projectId: PROJECT_ID }, 'local'),
    localGateways,
  ));
