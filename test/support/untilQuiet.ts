import { setTimeout as sleep } from 'node:timers/promises';
import { deliveriesDue } from '@/functions/notices/refs';
import { HOUR } from '@/lib/time';

const PATIENCE_MS = 20_000;

/** Waits for notices that are going out now, since the emulator runs one function at a time. */
export async function untilQuiet({ store, clock }) {
  const isUnderWay = ({ tries, dueAt }) => tries > 0 || dueAt <= clock.now();
  for (
    const end = Date.now() + PATIENCE_MS;
    Date.now() < end;
    await sleep(50)
  ) {
    if (!(await store.list(deliveriesDue(clock.now() + HOUR))).some(isUnderWay))
      return;
  }
}
