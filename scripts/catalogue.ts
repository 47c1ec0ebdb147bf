import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { locate } from '@/functions/places/bundled';
import { importPlaces } from '@/functions/places/importPlaces';
import { loadCatalogue } from '@/functions/places/loadCatalogue';
import { readOverpass } from '@/lib/places/catalogue/overpass';
import { refuse } from '@/lib/refusal';
import { countOf } from '@/lib/text';
import { exitOnFailure } from './exitOnFailure';
import { operate, type Operator } from './operate';

const USAGE = `Usage:
  npm run catalogue -- load          writes the bundled restaurants
  npm run catalogue -- import FILE   adds the places in a file of Overpass JSON
  npm run catalogue -- preview FILE  prints them as they would be read, and writes nothing`;

type Counts = Awaited<ReturnType<typeof importPlaces>>;

const describe = ({ added, updated, unchanged, duplicates, total }: Counts) =>
  `${added} added, ${updated} updated, ${unchanged} unchanged, ${countOf(duplicates, 'duplicate')} merged. The catalogue holds ${countOf(total, 'place')}.`;

async function readPlaces(file: string) {
  const json: unknown = await readFile(file)
    .then((bytes) =>
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
    )
    .catch((error: Error) =>
      refuse(
        'invalid-argument',
        `${file} could not be read as UTF-8 JSON: ${error.message}`,
      ),
    );
  const { places, skipped } = readOverpass(json, locate);
  for (const sentence of skipped) console.warn(`Skipped ${sentence}.`);
  console.warn(
    `Read ${countOf(places.length, 'record')} and skipped ${skipped.length}.`,
  );
  return places.length > 0
    ? places
    : refuse('invalid-argument', `${file} holds no place to import.`);
}

async function load(operator: Operator) {
  const counts = await loadCatalogue(operator);
  console.log(
    `Bundled restaurants: ${counts ? describe(counts) : 'already loaded.'}`,
  );
}

async function importFile(operator: Operator, file: string) {
  const places = await readPlaces(file);
  // First, so that the guide's picks keep their readable ids.
  await load(operator);
  const counts = await importPlaces(operator, places, (written, total) =>
    console.log(`Wrote ${written} of ${total}`),
  );
  console.log(`Imported: ${describe(counts)}`);
}

async function preview(file: string) {
  for (const place of await readPlaces(file))
    console.log(JSON.stringify(place));
}

async function main([action, file, ...extra]: string[]) {
  if (action === 'load' && !file) return operate(load);
  if (!file || extra.length > 0) return refuse('invalid-argument', USAGE);
  if (action === 'import')
    return operate((operator) => importFile(operator, file));
  // npm moves to the project's root, but the path was typed elsewhere.
  return action === 'preview'
    ? preview(resolve(process.env.INIT_CWD ?? '.', file))
    : refuse('invalid-argument', USAGE);
}

main(process.argv.slice(2)).catch(exitOnFailure);
