import './noMetadata';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { loadCatalogue } from '@/functions/places/loadCatalogue';
import { startTryOut } from '../tryOut/server';
import { buildLocalApp, buildLocalFunctions } from './build';
import { endLeftovers, startEmulators } from './emulators';
import { openFrontDoor, relayFirestore } from './frontDoor';
import { localServer } from './localServer';
import { startMailCatcher } from './mailCatcher';
import { clockFile, emulatorRoot, ports } from './place';
import { requireFreePorts, requireJava } from './preflight';
import { clockIn } from './savedData';

type Options = {
  /** A folder of saved data to start from. */
  save?: string;
  /** Shows each mail and push. */
  print?(text: string): void;
  compression?: number;
};

/** The whole product on this computer. Its servers end with the process; stop the emulators first. */
export async function startStack({ save, print, compression }: Options = {}) {
  requireJava();
  mkdirSync(emulatorRoot, { recursive: true });
  await endLeftovers();
  await requireFreePorts();

  if (save) copyFileSync(clockIn(save), clockFile);
  else writeFileSync(clockFile, '0');

  const [emulators] = await Promise.all([
    buildLocalFunctions().then(() => startEmulators(save)),
    buildLocalApp(compression),
  ]);
  await loadCatalogue(localServer());

  startMailCatcher(startTryOut(print).onMail);
  openFrontDoor(ports.app);
  for (const phone of ports.phones) {
    openFrontDoor(phone.app, { framed: true });
    relayFirestore(phone.firestore);
  }
  return emulators;
}
