import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { BLOCK_SIZE } from '../ports';
import { listenHost, ports } from './place';

/** Something that the person can fix, said in one sentence with no stack trace. */
export class SetupProblem extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}

export function requireJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem(
      'The Firestore emulator needs Java 11 or later: install it and run this again.',
    );
  }
}

const isFree = (port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, listenHost, () => probe.close(() => resolve(true)));
  });

export async function requireFreePorts(): Promise<void> {
  for (const port of Object.values(ports)) {
    if (await isFree(port)) continue;
    throw new SetupProblem(
      `Port ${port} is busy: stop what is using it, or set SALUSALO_PORT=${ports.app + 5 * BLOCK_SIZE} to use other ports.`,
    );
  }
}
