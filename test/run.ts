import './support/ownPorts';
import '@/dev/stack/noMetadata';
import { availableParallelism } from 'node:os';
import pMap from 'p-map';
import { buildLocalApp } from '@/dev/stack/build';
import { emulatorLog } from '@/dev/stack/emulators';
import { quirkLog } from '@/dev/stack/place';
import { requireJava } from '@/dev/stack/preflight';
import { sum } from '@/lib/money';
import { refuse } from '@/lib/refusal';
import { exitOnFailure } from '@/scripts/exitOnFailure';
import { runStage, STAGES, WORKERS } from './stages';
import { installBrowser } from './support/chromium';
import { forkStacks } from './support/stacks';

const STAGES_AT_ONCE = availableParallelism() + 1;

// Optimizing the emulator's code costs more than so short a run gains by it.
process.env.JAVA_TOOL_OPTIONS ??=
  '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xmn200m';

// More room for short-lived objects means fewer garbage collections.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

/** What the functions' log must never say. */
const LOG_CHECKS = {
  'no outside address':
    /(External network resource|Google API) requested.*\n.*/g,
  'no function crashed': /.*raised an unhandled error.*/g,
};

/** Each browser worker has a stack to itself. The other stages share one more, with a project for each test. */
async function startStacks(names) {
  const needs = (kind) => names.some((name) => STAGES[name].stack === kind);
  const browsers = needs('browser') ? WORKERS : 0;
  const count = browsers + Number(needs('server'));
  if (count === 0) return {};
  requireJava();
  const stacks = await forkStacks(count);
  return { browser: stacks.slice(0, browsers), server: stacks.slice(browsers) };
}

async function runOn(stacks, appBuilt, name) {
  const stage = STAGES[name];
  await Promise.all([
    stage.needsApp && appBuilt,
    ...stacks.map((stack) => stack.ready()),
  ]);
  const logFile = `.local/test-logs/${name}.log`;
  console.log(`Started ${name}, writing to ${logFile}`);
  return runStage(stage, logFile, { SALUSALO_PORT: stacks[0]?.port });
}

function checkAbsent(pattern, log) {
  const found = log.match(pattern) ?? [];
  found.forEach((lines) => console.error(lines));
  return {
    passed: Number(found.length === 0),
    failed: Number(found.length > 0),
  };
}

function printQuirks(log) {
  const met = log.split('\n').filter(Boolean);
  console.log(`Emulator faults handled in dev/stack: ${met.length}`);
  for (const quirk of new Set(met))
    console.log(`  ${met.filter((each) => each === quirk).length} × ${quirk}`);
}

async function main(asked) {
  const names = asked.length > 0 ? [...new Set(asked)] : Object.keys(STAGES);
  if (names.some((name) => !STAGES[name]))
    refuse(
      'invalid-argument',
      `Choose among: ${Object.keys(STAGES).join(', ')}.`,
    );
  const anyStage = (need) => names.some((name) => STAGES[name][need]);
  const appBuilt = anyStage('needsApp') ? buildLocalApp() : undefined;
  // The stages that wait for it report a failure.
  appBuilt?.catch(() => {});
  const stacks = await startStacks(names);
  if (anyStage('needsBrowser')) installBrowser();

  const results = {};
  async function run(name) {
    const { output, ...result } = await runOn(
      stacks[STAGES[name].stack] ?? [],
      appBuilt,
      name,
    ).catch((error) => ({
      output: error.message,
      passed: 0,
      failed: 1,
      seconds: 0,
    }));
    console.log(`\n━━ ${name}: ${result.seconds} s ━━\n${output}`);
    results[name] = result;
  }
  await pMap(names, run, { concurrency: STAGES_AT_ONCE });

  const all = Object.values(stacks).flat();
  await Promise.all(all.map((stack) => stack.stop()));
  const readAll = (file) => all.map((stack) => stack.read(file)).join('');
  if (all.length > 0) {
    for (const [name, pattern] of Object.entries(LOG_CHECKS))
      results[name] = checkAbsent(pattern, readAll(emulatorLog));
    printQuirks(readAll(quirkLog));
  }

  console.table(results);
  console.log(`${Math.round(process.uptime())} s in all`);
  const total = (column) =>
    sum(Object.values(results).map((result) => result[column]));
  process.stdout.write(
    `${total('passed')} passed, ${total('failed')} failed\n`,
    () => process.exit(total('failed') > 0 ? 1 : 0),
  );
}

main(process.argv.slice(2)).catch(exitOnFailure);
