import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { refuse } from '@/lib/refusal';
import { BLOCK_SIZE } from '../ports';
import { listenHost, ports } from './place';

export function requireJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    refuse(
      'unavailable',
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
  const { phones, ...services } = ports;
  for (const port of [services, ...phones].flatMap(Object.values<number>)) {
    if (await isFree(port)) continue;
    refuse(
      'unavailable',
      `Port ${port} is busy: stop what is using it, or set SALUSALO_PORT=${ports.app + 5 * BLOCK_SIZE} to use other ports.`,
    );
  }
}
