import { renameSync, writeFileSync } from 'node:fs';
import { clockFile, functionUrl } from './place';

export async function runSweep(): Promise<void> {
  const response = await fetch(functionUrl('sweep'), { method: 'POST' });
  if (!response.ok) throw new Error('The sweep failed: see the emulator log.');
}

export function setClockOffset(offset: number): void {
  // By rename, since the functions may be reading it.
  writeFileSync(`${clockFile}.next`, String(offset));
  renameSync(`${clockFile}.next`, clockFile);
}
