import { logError } from '@/lib/log';
import { holdsPatch, withoutEmptyMaps } from '@/lib/patch';
import type { QueuedChange, QueuedWrite } from '@/lib/queuedChange';
import { stampsOf } from '@/lib/refs';
import { Refusal } from '@/lib/refusal';
import { isDenial, type Database, type SendCommand } from './ports';

/** `held` is a refused copy of a write that the server already has, as when its first answer was lost. */
export type SendResult =
  | { outcome: 'written' | 'held'; revision?: number; problem?: undefined }
  | { outcome: 'refused'; revision?: undefined; problem: string };

export type Destinations = { database: Database; sendCommand: SendCommand };

const OUTDATED =
  'You changed this later on another device, so that change was kept.';
const OUT_OF_REACH =
  'Your change was not saved: that was deleted, or you are no longer in its group.';
const NOT_ACCEPTED =
  'Your change was not saved: the server could not accept it. Make it again, or update the app.';

// Sending the same thing again would get the same answer. Any other error may pass.
const PERMANENT =
  /^(functions\/)?(invalid-argument|not-found|already-exists|permission-denied|failed-precondition|out-of-range|unimplemented)$/;
const PASSING_REFUSALS = ['unavailable', 'unauthenticated'];
// A function that threw has the same code as a lost connection, but not the same message.
const CRASH = /^INTERNAL/;
const MOST_CRASHES = 10;

async function explainDenial(
  database: Database,
  { path, fields, at, ifRefused }: QueuedWrite,
): Promise<SendResult> {
  try {
    const held = await database.read(path);
    if (holdsPatch(held, fields)) return { outcome: 'held' };
    return {
      outcome: 'refused',
      problem: Number(held?.at) > at ? OUTDATED : ifRefused,
    };
  } catch (error) {
    if (!isDenial(error)) throw error;
    return { outcome: 'refused', problem: OUT_OF_REACH };
  }
}

async function send(
  { database, sendCommand }: Destinations,
  change: QueuedChange,
): Promise<SendResult> {
  if (change.kind === 'command') {
    const { revision } = await sendCommand(change);
    return { outcome: 'written', revision };
  }
  try {
    const { path, fields, at } = change;
    await database.merge(path, {
      ...withoutEmptyMaps(fields),
      at,
      ...stampsOf(path),
    });
    return { outcome: 'written' };
  } catch (error) {
    if (!isDenial(error)) throw error;
    return explainDenial(database, change);
  }
}

/** Throws when another try could succeed, so that the change stays in the queue. */
export async function deliverChange(
  destinations: Destinations,
  change: QueuedChange,
  earlierTries: number,
): Promise<SendResult> {
  try {
    return await send(destinations, change);
  } catch (error) {
    if (error instanceof Refusal && !PASSING_REFUSALS.includes(error.code))
      return { outcome: 'refused', problem: error.message };
    const { code = '', message = '' } = error as Record<string, string>;
    const keepsCrashing = CRASH.test(message) && earlierTries >= MOST_CRASHES;
    if (!PERMANENT.test(code) && !keepsCrashing) throw error;
    logError('A queued change was not accepted', error);
    return { outcome: 'refused', problem: NOT_ACCEPTED };
  }
}
