import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

/** Of each stage. */
export const WORKERS = Math.min(availableParallelism(), 3);
const BATCHES = 4;

const testsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => join(folder, file));

const replacesModules = (file) =>
  readFileSync(file, 'utf8').includes('require.cache');

/**
 * Node gives each file a process, and loading the server costs more than most files' tests.
 * So this writes a few files that load the rest.
 */
export function batchesOf(folder, into = '.local/test-batches') {
  const files = testsIn(folder);
  const sharing = files.filter((file) => !replacesModules(file));
  mkdirSync(into, { recursive: true });
  const batches = sharing.slice(0, BATCHES).map((_, number) => {
    const suites = sharing
      .filter((_, index) => index % BATCHES === number)
      .map(
        (file) =>
          `require('node:test').describe(${JSON.stringify(file)}, () => require(${JSON.stringify(resolve(file))}));`,
      );
    const batch = join(into, `${basename(folder)}-${number}.cjs`);
    writeFileSync(batch, suites.join('\n'));
    return batch;
  });
  return [...batches, ...files.filter(replacesModules)];
}

export function nodeTests(folder, filesIn = testsIn) {
  return {
    command: `node --import tsx --test --test-reporter=spec --test-timeout=1500000 --test-concurrency=${WORKERS}`,
    files: () => filesIn(folder),
    total: /^ℹ tests (\d+)/m,
    passed: /^ℹ pass (\d+)/m,
  };
}

// One thread's work for minutes, so it has a stage of its own that waits for nothing.
const PHONE_BUNDLES = join('test/release', 'phones.test.ts');

/** The longest first, so that none is left to run alone at the end. One with no patterns is a single check. */
export const STAGES = {
  browser: {
    command: `playwright test --forbid-only --workers ${WORKERS}`,
    total: /^Running (\d+) test/m,
    passed: /^ +(\d+) passed/m,
    stack: 'browser',
    needsApp: true,
    needsBrowser: true,
  },
  native: {
    command: 'jest --runInBand',
    total: /^Tests:.* (\d+) total/m,
    passed: /^Tests:.* (\d+) passed/m,
  },
  phones: nodeTests('test/release', () => [PHONE_BUNDLES]),
  functions: {
    ...nodeTests('test/functions', batchesOf),
    stack: 'server',
    needsApp: true,
  },
  release: {
    ...nodeTests('test/release', (folder) =>
      testsIn(folder).filter((file) => file !== PHONE_BUNDLES),
    ),
    stack: 'server',
    needsApp: true,
    needsBrowser: true,
  },
  unit: nodeTests('test/unit'),
  faults: { ...nodeTests('test/faults'), stack: 'server' },
  lint: {
    command:
      'npm run -s lint && prettier --check --cache --cache-location .local/prettier-cache .',
  },
  rules: { ...nodeTests('test/rules'), stack: 'server' },
  types: { command: 'tsc --noEmit' },
};

/** Whatever did not pass has failed: a skipped or interrupted test too. */
export async function runStage(
  { command, files = () => [], total, passed },
  logFile,
  env,
) {
  const start = Date.now();
  mkdirSync(dirname(logFile), { recursive: true });
  const log = openSync(logFile, 'w');
  const [code] = await once(
    spawn([command, ...files()].join(' '), {
      shell: true,
      stdio: ['ignore', log, log],
      env: { ...process.env, ...env },
    }),
    'exit',
  );
  closeSync(log);
  const output = stripVTControlCharacters(readFileSync(logFile, 'utf8'));
  const count = (pattern) => Number(pattern?.exec(output)?.[1] ?? 0);
  const passes = passed ? count(passed) : Number(code === 0);
  return {
    output,
    passed: passes,
    failed: Math.max(count(total) - passes, Number(code !== 0 || passes === 0)),
    seconds: Math.round((Date.now() - start) / 1000),
  };
}
