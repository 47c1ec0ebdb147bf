import { execFile } from 'node:child_process';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { basename, join, resolve, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { bundleFirstView } from './bundleFirstView';
import { addIconFont } from './iconFont';

const COMPRESSIBLE = /\.(js|css)$/;
const KEPT_OFFLINE = /^(_expo|assets)\/.*\.(js|css|png)$/;

export async function expo(
  project: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        CI: '1',
        ...env,
      },
      cwd: project,
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

async function compress(file: string, quality: number) {
  const bytes = await readFile(file);
  await writeFile(
    `${file}.gz`,
    await promisify(gzip)(bytes, { level: Math.min(quality, 9) }),
  );
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: quality },
    }),
  );
}

type Options = {
  /** Brotli's, from 0 to 11. */
  quality?: number;
  /** A folder for the source maps, which are not served. */
  sourceMaps?: string;
};

/** Exports an Expo project's web app, ready for the web function to serve. */
export async function exportWeb(
  project: string,
  folder: string,
  { quality = constants.BROTLI_MAX_QUALITY, sourceMaps }: Options,
) {
  await expo(project, [
    'export',
    '--platform',
    'web',
    '--output-dir',
    resolve(folder),
    ...(sourceMaps ? ['--source-maps'] : []),
  ]);
  // The pictures of React Navigation's own header, which the app never shows. `firebase deploy`
  // leaves out any folder named node_modules, so the service worker must not ask for them.
  await rm(join(folder, 'assets/node_modules/@react-navigation'), {
    recursive: true,
  });
  await Promise.all([addIconFont(folder), bundleFirstView(folder)]);
  const files = (await readdir(folder, { recursive: true })).map((file) =>
    file.replaceAll(sep, '/'),
  );

  if (sourceMaps) {
    await mkdir(sourceMaps, { recursive: true });
    for (const file of files.filter((each) => each.endsWith('.map')))
      await rename(join(folder, file), join(sourceMaps, basename(file)));
  }

  const worker = join(folder, 'service-worker.js');
  const assets = files
    .filter((file) => KEPT_OFFLINE.test(file))
    .map((file) => `/${file}`);
  await writeFile(
    worker,
    `const ASSETS = ${JSON.stringify(assets)};\n${await readFile(worker, 'utf8')}`,
  );
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => compress(join(folder, file), quality)),
  );
}
