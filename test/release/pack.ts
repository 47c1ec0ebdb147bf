import { cp, readdir } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { minimatch } from 'minimatch';
import firebaseJson from '@/firebase.json';

const { source, ignore = ['node_modules', '.git'] } = firebaseJson.functions;
const ALWAYS_IGNORED = [
  'firebase-debug.log',
  'firebase-debug.*.log',
  '.runtimeconfig.json',
];

const isUploaded = (path) =>
  ![...ignore, ...ALWAYS_IGNORED].some((glob) =>
    minimatch(path, glob, { matchBase: true, dot: true }),
  );

const filesIn = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(folder, join(parentPath, name)));

/**
 * Copies what `firebase deploy` would upload, by the rules of firebase-tools'
 * `prepareFunctionsUpload`. Returns the files that were left out.
 */
export async function packFunctions(folder) {
  await cp(resolve(source), folder, {
    recursive: true,
    dereference: true,
    filter: isUploaded,
  });
  const packed = await filesIn(folder);
  return (await filesIn(source)).filter((file) => !packed.includes(file));
}
