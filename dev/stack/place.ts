import { resolve } from 'node:path';
import { REGION } from '@/lib/command';
import { portsAround, PROJECT_ID } from '../ports';

export const LOOPBACK = '127.0.0.1';

export const ports = portsAround(Number(process.env.SALUSALO_PORT ?? 4700));

/** The address that a phone reaches this computer at. Setting it opens the stack to the network. */
const publicHost = process.env.SALUSALO_HOST ?? LOOPBACK;
export const listenHost = publicHost === LOOPBACK ? LOOPBACK : '0.0.0.0';

export const appUrl = `http://${publicHost}:${ports.app}`;
export const tryOutUrl = `http://${LOOPBACK}:${ports.tryOut}`;
export const authUrl = `http://${LOOPBACK}:${ports.auth}`;
export const firestoreUrl = `http://${LOOPBACK}:${ports.firestore}`;
export const firestoreEmulatorUrl = `http://${LOOPBACK}:${ports.firestoreEmulator}`;
export const functionsUrl = `http://${LOOPBACK}:${ports.functions}`;
export const functionUrl = (name: string) =>
  `${functionsUrl}/${PROJECT_ID}/${REGION}/${name}`;

/** The emulator runs functions in another folder, so they are told where this one is. */
export const localRoot = process.env.SALUSALO_LOCAL ?? resolve('.local');
export const webRoot = resolve(localRoot, 'web');
export const emulatorRootAt = (port: number) =>
  resolve(localRoot, `emulator-${port}`);
export const emulatorRoot = emulatorRootAt(ports.app);
export const clockFile = resolve(emulatorRoot, 'clock-offset.json');
export const quirkLog = resolve(emulatorRoot, 'quirks.log');
/** Only a stack that tests may reset has one. */
export const seedFile = resolve(emulatorRoot, 'seed.json');
