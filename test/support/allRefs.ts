import { readdirSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

// Only a ref's shape matters here, so this does for an id, a time, a limit or a key.
const ANY = '1';

export const sourceFiles = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) =>
        join(folder, file),
      ),
    )
    .filter((file) => /\.tsx?$/.test(file));

/** One of every document and query that the product declares. */
export async function allRefs(folders = ['lib', 'functions']) {
  const files = sourceFiles(...folders).filter(
    (file) => basename(file) === 'refs.ts' && dirname(file) !== 'lib',
  );
  const modules = await Promise.all(
    files.map((file) => import(pathToFileURL(resolve(file)).href)),
  );
  return modules
    .flatMap((exported) => Object.entries(exported))
    .filter(([, declare]) => typeof declare === 'function')
    .map(([name, declare]) => ({ name, ...declare(ANY, ANY, ANY) }))
    .filter(({ kind }) => kind);
}
