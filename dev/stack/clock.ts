import { renameSync, writeFileSync } from 'node:fs';
import pRetry from 'p-retry';
import { HOUR } from '@/lib/time';
import { clockOffset } from './localServer';
import { clockFile, functionUrl } from './place';

const MOST_SWEEPS = 48;

// The emulator's one worker now and then hands a request to the wrong function.
export const runSweep = () =>
  pRetry(
    async () => {
      const response = await fetch(functionUrl('sweep'), { method: 'POST' });
      if (!response.ok)
        throw new Error('The sweep failed: see the emulator log.');
    },
    { retries: 2, minTimeout: 50 },
  );

export function setClockOffset(offset: number): void {
  // By rename, since the functions may be reading it.
  writeFileSync(`${clockFile}.next`, String(offset));
  renameSync(`${clockFile}.next`, clockFile);
}

/** Sweeps along the way, so that four days bring what four real days would. */
export async function advanceClock(ms: number): Promise<void> {
  const start = clockOffset();
  const steps = Math.min(Math.ceil(ms / HOUR), MOST_SWEEPS) || 1;
  for (let step = 1; step <= steps; step++) {
    setClockOffset(start + Math.round((ms * step) / steps));
    await runSweep();
  }
}
