import { existsSync } from 'node:fs';
import { getFirestore } from 'firebase-admin/firestore';
import { loadCatalogue } from '@/functions/places/loadCatalogue';
import {
  allRestaurants,
  bundleStampDoc,
  packParts,
} from '@/functions/places/refs';
import { PROJECT_ID } from '../ports';
import { setClockOffset } from './clock';
import { askEmulator } from './emulators';
import { localServer } from './localServer';
import { authUrl, firestoreUrl, keepsDataFile } from './place';

const DOCUMENTS = `${firestoreUrl}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const ACCOUNTS = `${authUrl}/emulator/v1/projects/${PROJECT_ID}/accounts`;

/** Puts a test stack back as it started: the real time, no accounts, and only the catalogue. */
export async function resetStack(): Promise<void> {
  if (existsSync(keepsDataFile))
    throw new Error('These ports belong to npm start, whose data is kept.');
  setClockOffset(0);
  const db = getFirestore(localServer().auth.app);
  const [collections, places, stamp] = await Promise.all([
    db.listCollections(),
    db.collection(allRestaurants().path).select().get(),
    db.doc(bundleStampDoc().path).get(),
  ]);
  // Loading the catalogue is slow, so only what has been written to since is loaded again.
  const kept = [allRestaurants(), packParts(), stamp.ref.parent];
  const changed = places.docs.filter(
    ({ updateTime }) => !stamp.updateTime || updateTime > stamp.updateTime,
  );
  const stale = [
    ...collections.filter((each) => !kept.some(({ path }) => path === each.id)),
    ...(changed.length > 0 ? [...changed, stamp] : []).map(({ ref }) => ref),
  ];
  for (const { path } of stale)
    await askEmulator('DELETE', `${DOCUMENTS}/${path}`);
  await askEmulator('DELETE', ACCOUNTS);
  await loadCatalogue(localServer());
}
