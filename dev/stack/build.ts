import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { copyFile, cp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleFunctions } from '@/scripts/build/bundleFunctions';
import { exportWeb } from '@/scripts/build/exportWeb';
import { emulatorRoot, webRoot } from './place';

const APP_SOURCES = [
  'app',
  'assets',
  'components',
  'dev/app',
  'hooks',
  'lib',
  'public',
  'screens',
  'scripts/build',
  'services',
  'theme',
  'utils',
];
const GENERATED = /^dev.app.(\.expo|dist|public)/;
const QUICK_COMPRESSION = 3;

function fingerprintSources(): string {
  const hash = createHash('sha256').update(readFileSync('package.json'));
  for (const folder of APP_SOURCES) {
    for (const entry of readdirSync(folder, {
      recursive: true,
      withFileTypes: true,
    })) {
      const file = join(entry.parentPath, entry.name);
      if (entry.isFile() && !GENERATED.test(entry.parentPath))
        hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

export async function buildLocalApp(
  quality = QUICK_COMPRESSION,
): Promise<void> {
  const stamp = join(webRoot, '.built-from');
  const fingerprint = `${fingerprintSources()}:${quality}`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  // Expo reads this folder only from inside the project that it exports.
  await cp('public', 'dev/app/public', { recursive: true });
  await exportWeb('dev/app', 'dev/app/dist', { quality });
  await rm(webRoot, { recursive: true, force: true });
  await rename('dev/app/dist', webRoot);
  await writeFile(stamp, fingerprint);
}

/** Builds for this stack, and gives a copy to the folder of each of the `others`. */
export async function buildLocalFunctions(
  others: string[] = [],
): Promise<void> {
  const built = join(emulatorRoot, 'functions');
  await bundleFunctions('dev/functions.ts', built);
  for (const root of others)
    await cp(built, join(root, 'functions'), { recursive: true });
  for (const root of [emulatorRoot, ...others])
    await copyFile('firestore.rules', join(root, 'firestore.rules'));
}
