import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { BLOCK_SIZE } from '@/dev/ports';
import { buildLocalFunctions } from '@/dev/stack/build';
import { emulatorRootAt, ports } from '@/dev/stack/place';
import { refuse } from '@/lib/refusal';

function forkStack(port) {
  const child = fork('dev/stack/serve.ts', {
    env: { ...process.env, SALUSALO_PORT: port },
  });
  const exited = once(child, 'exit');
  const started = Promise.race([once(child, 'message'), exited]);
  return {
    port,
    async ready() {
      const [word] = await started;
      if (word !== 'ready')
        refuse('unavailable', `The stack at port ${port} did not start.`);
    },
    /** This stack's own copy of a file that `place.ts` names. */
    read(file) {
      const own = join(emulatorRootAt(port), basename(file));
      return existsSync(own) ? readFileSync(own, 'utf8') : '';
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

/** Empty stacks on consecutive blocks of ports, each in a process of its own. Their web app is the caller's to build. */
export async function forkStacks(count) {
  const firstPorts = Array.from(
    { length: count },
    (_, index) => ports.app + index * BLOCK_SIZE,
  );
  await buildLocalFunctions(firstPorts.slice(1).map(emulatorRootAt));
  return firstPorts.map(forkStack);
}
