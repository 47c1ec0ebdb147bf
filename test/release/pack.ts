import { cp } from 'node:fs/promises';
import { resolve } from 'node:path';
import { minimatch } from 'minimatch';
import firebaseJson from '@/firebase.json';

const { source, ignore = ['node_modules', '.git'] } = firebaseJson.functions;
const ALWAYS_IGNORED = [
  'firebase-debug.log',
  'firebase-debug.*.log',
  '.runtimeconfig.json',
];

/** Copies what `firebase deploy` would upload, by the rules of firebase-tools' `prepareFunctionsUpload`. Returns the paths left out. */
export async function packFunctions(folder) {
  const leftOut = [];
  await cp(resolve(source), folder, {
    recursive: true,
    dereference: true,
    filter(path) {
      const ignored = [...ignore, ...ALWAYS_IGNORED].some((glob) =>
        minimatch(path, glob, { matchBase: true, dot: true }),
      );
      if (ignored) leftOut.push(path);
      return !ignored;
    },
  });
  return leftOut;
}
