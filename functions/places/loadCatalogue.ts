import { sha256 } from '../core/sha256';
import { BUNDLED_PLACES } from './bundled';
import { importPlaces, type Importer } from './importPlaces';
import { bundleStampDoc } from './refs';

/** Writes the bundled catalogue, unless this version of it is there already. */
export async function loadCatalogue(importer: Importer) {
  const { store } = importer;
  const digest = sha256(JSON.stringify(BUNDLED_PLACES));
  if ((await store.get(bundleStampDoc()))?.digest === digest) return null;
  const counts = await importPlaces(importer, BUNDLED_PLACES);
  await store.transact(async (tx) => tx.set(bundleStampDoc(), { digest }));
  return counts;
}
