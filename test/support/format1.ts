import { getFirestore } from 'firebase-admin/firestore';
import { createAccount } from '@/dev/actors';
import { migrate } from '@/functions/migrations/migrate';
import { formatDoc } from '@/functions/migrations/refs';
import documents from '../fixtures/format-1/documents.json';
import seen from '../fixtures/format-1/seen.json';
import { senderFor } from './actors';
import { createTestServer } from './testServer';

// The fixture is what the first release stored. Never write it again: migrate instead.
export { documents, seen };

function revive(value) {
  if (value?.$date) return new Date(value.$date);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** Writes the fixture's documents into a database, as format 1 left them. */
export async function writeFormat1(db) {
  const batch = db.batch().delete(db.doc(formatDoc().path));
  for (const [path, fields] of Object.entries(documents))
    batch.set(
      db.doc(path),
      Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [name, revive(value)]),
      ),
    );
  await batch.commit();
}

/** A test server that holds the fixture and its accounts, at the fixture's time, not yet migrated. */
export async function loadFormat1(t, gateways) {
  const server = createTestServer(t, gateways);
  const db = getFirestore(server.app);
  server.advance(seen.now - server.clock.now());
  await writeFormat1(db);
  const people = {};
  for (const [uid, { name, email }] of Object.entries(seen.people)) {
    await createAccount(server, email, uid);
    people[uid] = { uid, name, email, send: senderFor(server, uid) };
  }
  return { server, db, people };
}

/** The same, migrated. */
export async function openFormat1(t, gateways) {
  const loaded = await loadFormat1(t, gateways);
  await migrate(loaded.server.app);
  return loaded;
}
