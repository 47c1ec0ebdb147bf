import { mkdir, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '@/package.json';

const packageOf = (specifier: string) =>
  specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/');

/** Writes a folder that Firebase can run: one bundle, and the packages that it needs. */
export async function bundleFunctions(entry: string, folder: string) {
  const { metafile, outputFiles } = await build({
    entryPoints: {
      index: entry,
      modelWorker: 'functions/receipts/modelWorker.js',
    },
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const imported = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports.map(({ path }) => path),
  );
  const needed = new Set(
    imported.filter((path) => !isBuiltin(path)).map(packageOf),
  );
  const dependencies = Object.fromEntries(
    Object.entries(manifest.dependencies).filter(([name]) => needed.has(name)),
  );
  await mkdir(folder, { recursive: true });
  await writeFile(
    join(folder, 'package.json'),
    JSON.stringify(
      {
        name: 'salusalo-functions',
        private: true,
        main: 'index.js',
        engines: { node: '22' },
        dependencies,
      },
      null,
      2,
    ),
  );
  await Promise.all(
    outputFiles.map(({ path, contents }) => writeFile(path, contents)),
  );
}
