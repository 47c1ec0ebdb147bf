import { setTimeout as sleep } from 'node:timers/promises';
import { functionUrl } from '@/dev/stack/place';
import { deliveriesDue } from '@/functions/notices/refs';

const PATIENCE_MS = 20_000;

// The emulator runs one function at a time, so this answers only after all that it has queued.
const usage = async () => (await fetch(functionUrl('usage'))).text();

/** Waits for triggers to finish, and for the notices that are going out now. */
export async function untilQuiet({ store, clock }) {
  for (
    const end = Date.now() + PATIENCE_MS;
    Date.now() < end;
    await sleep(50)
  ) {
    const before = await usage();
    const unsent = await store.count(deliveriesDue(clock.now()));
    if (unsent === 0 && (await usage()) === before) return;
  }
  console.warn(`The functions were still busy after ${PATIENCE_MS} ms.`);
}
