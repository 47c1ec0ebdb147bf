import { renameSync, writeFileSync } from 'node:fs';
import { clockOffset } from './localServer';
import { clockFile, functionUrl } from './place';

/** Returns the milliseconds until something more is due. */
export async function runSweep(): Promise<number> {
  const response = await fetch(functionUrl('sweep'), { method: 'POST' });
  if (!response.ok) throw new Error('The sweep failed: see the emulator log.');
  return Number(await response.text());
}

export function setClockOffset(offset: number): void {
  // By rename, since the functions may be reading it.
  writeFileSync(`${clockFile}.next`, String(offset));
  renameSync(`${clockFile}.next`, clockFile);
}

/** Stops to sweep wherever something falls due, so that four days bring what four real days would. */
export async function advanceClock(ms: number): Promise<void> {
  const target = clockOffset() + ms;
  let wait = await runSweep();
  while (clockOffset() < target) {
    setClockOffset(Math.min(clockOffset() + wait, target));
    wait = await runSweep();
  }
}
