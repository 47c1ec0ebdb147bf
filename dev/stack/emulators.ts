import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { refuse } from '@/lib/refusal';
import { emulatorConfig } from '@/test/emulator/config';
import { PROJECT_ID } from '../ports';
import { emulatorRoot, localRoot, LOOPBACK, ports } from './place';

const FIREBASE_TOOLS = 'firebase-tools@14.27.0';
const javaPidFile = join(emulatorRoot, 'firestore.pid');

export const emulatorLog = join(emulatorRoot, 'emulators.log');
export const hubUrl = `http://${LOOPBACK}:${ports.hub}`;

/** Calls one of the emulators' own administrative endpoints. */
export async function askEmulator(method: string, url: string, body?: object) {
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: 'Bearer owner',
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} failed: ${answer}`);
  return answer;
}

/** Ends the Firestore emulator of an earlier run that was killed outright. */
export async function endLeftovers(): Promise<void> {
  if (!existsSync(javaPidFile)) return;
  const pid = readFileSync(javaPidFile, 'utf8');
  // The number may since have passed to another program.
  const isOurs = () =>
    String(spawnSync('ps', ['-ww', '-o', 'args=', '-p', pid]).stdout).includes(
      emulatorRoot,
    );
  if (isOurs()) process.kill(Number(pid), 'SIGKILL');
  while (isOurs()) await sleep(100);
  rmSync(javaPidFile);
}

/** Settings of its own, so that the Firebase CLI sees no real login and fetches no news. */
function writeCliSettings(): string {
  const home = join(emulatorRoot, 'cli');
  mkdirSync(join(home, 'configstore'), { recursive: true });
  writeFileSync(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return home;
}

export async function startEmulators(importFrom: string | undefined) {
  writeFileSync(
    join(emulatorRoot, 'firebase.json'),
    JSON.stringify(emulatorConfig, null, 2),
  );
  const log = openSync(emulatorLog, 'w');
  const guardian = spawn(
    process.execPath,
    [
      require.resolve('./guardian.mjs'),
      ...(which.sync('firebase', { nothrow: true })
        ? ['firebase']
        : ['npx', '--yes', FIREBASE_TOOLS]),
      ...[
        'emulators:start',
        '--project',
        PROJECT_ID,
        '--only',
        'auth,firestore,functions',
      ],
      // One worker for all functions, instead of a new process for each overlapping call.
      ...['--inspect-functions', String(ports.inspector)],
      ...(importFrom ? ['--import', importFrom] : []),
    ],
    {
      cwd: emulatorRoot,
      detached: true,
      stdio: ['ignore', log, log, 'ipc'],
      env: {
        ...process.env,
        SALUSALO_PORT: String(ports.app),
        SALUSALO_LOCAL: localRoot,
        METADATA_SERVER_DETECTION: 'none',
        // Otherwise discovery briefly listens on every interface.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        XDG_CONFIG_HOME: writeCliSettings(),
        npm_config_prefer_offline: 'true',
        NO_UPDATE_NOTIFIER: '1',
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(require.resolve('./keepConnections.cjs'))}`,
      },
    },
  );
  const exited = once(guardian, 'exit');

  async function stop() {
    if (guardian.connected) guardian.disconnect();
    await exited;
  }

  for (
    let output = '';
    !output.includes('All emulators ready');
    await sleep(250)
  ) {
    output = readFileSync(emulatorLog, 'utf8');
    if (
      guardian.exitCode !== null ||
      output.includes('Failed to load function definition')
    ) {
      await stop();
      refuse('unavailable', `The emulators did not start: see ${emulatorLog}.`);
    }
  }
  const { firestore } = await (await fetch(`${hubUrl}/emulators`)).json();
  writeFileSync(javaPidFile, String(firestore.pid));
  return { stop, exited };
}
