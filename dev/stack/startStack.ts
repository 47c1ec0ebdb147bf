import './noMetadata';
import './keepConnections.cjs';
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { describeMigration, migrate } from '@/functions/migrations/migrate';
import { loadCatalogue } from '@/functions/places/loadCatalogue';
import { FORMAT_VERSION } from '@/lib/refs';
import { startTryOut } from '../tryOut/server';
import { buildLocalApp, buildLocalFunctions } from './build';
import { endLeftovers, startEmulators } from './emulators';
import { relayFirestore } from './firestore';
import { openFrontDoor } from './frontDoor';
import { localServer } from './localServer';
import { startMailCatcher } from './mailCatcher';
import { clockFile, emulatorRoot, ports, quirkLog, seedFile } from './place';
import { requireFreePorts, requireJava } from './preflight';
import { saveSeed } from './reset';
import { clockIn, restoreSessions } from './savedData';

type Options = {
  /** A folder of saved data to start from. */
  save?: string;
  /** Its data is someone's to keep, so tests may not reset it. */
  keepsData?: boolean;
  /** Shows each mail and push. */
  print?(text: string): void;
  /** Whoever started this stack makes the bundles. */
  prebuilt?: boolean;
};

/** The whole product on this computer. Its servers end with the process; stop the emulators first. */
export async function startStack({
  save,
  keepsData,
  print,
  prebuilt,
}: Options = {}) {
  requireJava();
  mkdirSync(emulatorRoot, { recursive: true });
  await endLeftovers();
  await requireFreePorts();

  writeFileSync(quirkLog, '');
  rmSync(seedFile, { force: true });
  if (save) copyFileSync(clockIn(save), clockFile);
  else writeFileSync(clockFile, '0');

  for (const { firestore } of [ports, ...ports.phones])
    await relayFirestore(firestore);
  if (!prebuilt) await buildLocalFunctions();
  const [emulators] = await Promise.all([
    startEmulators(save),
    prebuilt || buildLocalApp(),
  ]);
  if (save) await restoreSessions(save);
  const migration = await migrate(localServer().auth.app);
  if (migration.from < FORMAT_VERSION) print?.(describeMigration(migration));
  await loadCatalogue(localServer());
  if (!keepsData) await saveSeed();

  startMailCatcher(startTryOut(print).onMail);
  openFrontDoor(ports.app);
  for (const { app } of ports.phones) openFrontDoor(app, { framed: true });
  return emulators;
}
