import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { PROJECT_ID } from '../ports';
import { setClockOffset } from './clock';
import { askEmulator } from './emulators';
import {
  authUrl,
  firestoreUrl,
  functionsUrl,
  functionUrl,
  seedFile,
} from './place';

const PROJECT = `v1/projects/${PROJECT_ID}`;
const DOCUMENTS = `${firestoreUrl}/${PROJECT}/databases/(default)/documents`;

type Found = { document: { name: string; fields: object } };

/** Records a new stack's documents, for `resetStack` to go back to. */
export async function saveSeed(): Promise<void> {
  const found: Found[] = JSON.parse(
    await askEmulator('POST', `${DOCUMENTS}:runQuery`, {
      structuredQuery: { from: [{ allDescendants: true }] },
    }),
  );
  const writes = found.map(({ document: { name, fields } }) => ({
    update: { name, fields },
  }));
  writeFileSync(seedFile, JSON.stringify({ writes }));
}

/** Tells Firestore of each trigger, as the functions emulator does when it starts. */
async function registerTriggers() {
  const { backends } = JSON.parse(
    await askEmulator('GET', `${functionsUrl}/backends`),
  );
  for (const { id, eventTrigger } of backends[0].functionTriggers) {
    if (!eventTrigger) continue;
    const { eventType, eventFilters, eventFilterPathPatterns } = eventTrigger;
    await askEmulator(
      'POST',
      `${firestoreUrl}/emulator/${PROJECT}/eventarcTrigger?eventarcTriggerId=${id}-0`,
      {
        eventType,
        ...eventFilters,
        document: {
          value: eventFilterPathPatterns.document,
          matchType: 'PATH_PATTERN',
        },
      },
    );
  }
}

/** Puts a test stack back as it started: the real time, no accounts, and only the catalogue. */
export async function resetStack(): Promise<void> {
  if (!existsSync(seedFile))
    throw new Error('These ports belong to npm start, whose data is kept.');
  setClockOffset(0);
  // Deleting is not enough: the emulator would go on scanning each deleted document for every
  // query. Wiping it also makes it forget the triggers.
  await askEmulator('POST', functionUrl('wipe'));
  const seed = JSON.parse(readFileSync(seedFile, 'utf8'));
  await askEmulator('POST', `${DOCUMENTS}:commit`, seed);
  await registerTriggers();
  await askEmulator('DELETE', `${authUrl}/emulator/${PROJECT}/accounts`);
}
