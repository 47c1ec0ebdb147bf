import './support/ownPorts';
import '@/dev/stack/noMetadata';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { emulatorLog } from '@/dev/stack/emulators';
import { requireJava } from '@/dev/stack/preflight';
import { startStack } from '@/dev/stack/startStack';
import { refuse } from '@/lib/refusal';
import { exitOnFailure } from '@/scripts/exitOnFailure';
import { installBrowser } from './support/chromium';

function nodeTests(folder) {
  const files = readdirSync(folder, { recursive: true }).filter((file) =>
    file.endsWith('.test.ts'),
  );
  return {
    command: `node --import tsx --test --test-reporter=spec --test-timeout=1500000 ${files.map((file) => join(folder, file)).join(' ')}`,
    passed: /^ℹ pass (\d+)/m,
    failed: /^ℹ fail (\d+)/m,
  };
}

/** A stage with no `passed` pattern counts as one check. */
const STAGES = {
  lint: { command: 'eslint . --max-warnings 0 && prettier --check .' },
  types: { command: 'tsc --noEmit' },
  unit: nodeTests('test/unit'),
  native: {
    command: 'jest',
    passed: /^Tests:.* (\d+) passed/m,
    failed: /^Tests:.* (\d+) failed/m,
  },
  rules: { ...nodeTests('test/rules'), needsStack: true },
  browser: {
    command: 'playwright test',
    passed: /^ +(\d+) passed/m,
    failed: /^ +(\d+) failed/m,
    needsStack: true,
  },
  functions: { ...nodeTests('test/functions'), needsStack: true },
  faults: { ...nodeTests('test/faults'), needsStack: true },
  release: { ...nodeTests('test/release'), needsStack: true },
};

async function runStage({ command, passed, failed }) {
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += stripVTControlCharacters(text);
      process.stdout.write(text);
    });
  }
  const [code] = await once(child, 'close');
  const count = (pattern) => Number(pattern?.exec(output)?.[1] ?? 0);
  const passes = passed ? count(passed) : Number(code === 0);
  return {
    passed: passes,
    failed: code === 0 && passes > 0 ? 0 : Math.max(1, count(failed)),
  };
}

function checkNothingLeftTheMachine() {
  const requests =
    readFileSync(emulatorLog, 'utf8').match(
      /(External network resource|Google API) requested.*\n.*/g,
    ) ?? [];
  requests.forEach((request) => console.error(request));
  return {
    passed: Number(requests.length === 0),
    failed: Number(requests.length > 0),
  };
}

async function main(asked) {
  const names = asked.length > 0 ? asked : Object.keys(STAGES);
  if (names.some((name) => !STAGES[name]))
    refuse(
      'invalid-argument',
      `Choose among: ${Object.keys(STAGES).join(', ')}.`,
    );
  if (names.some((name) => STAGES[name].needsStack)) {
    requireJava();
    installBrowser();
  }

  const results = {};
  let stack;
  for (const name of names) {
    console.log(`\n━━ ${name} ━━`);
    if (STAGES[name].needsStack) stack ??= await startStack();
    const start = Date.now();
    results[name] = {
      ...(await runStage(STAGES[name])),
      seconds: Math.round((Date.now() - start) / 1000),
    };
  }
  if (stack) {
    await stack.stop();
    results['no outside address'] = checkNothingLeftTheMachine();
  }

  console.table(results);
  const total = (column) =>
    Object.values(results).reduce((sum, result) => sum + result[column], 0);
  process.stdout.write(
    `${total('passed')} passed, ${total('failed')} failed\n`,
    () => process.exit(total('failed') > 0 ? 1 : 0),
  );
}

main(process.argv.slice(2)).catch(exitOnFailure);
