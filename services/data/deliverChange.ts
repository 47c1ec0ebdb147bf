import { holdsPatch } from '@/lib/patch';
import type { Change } from './overlay';
import { isDenial, type Database } from './ports';

/** `ifRefused` is the sentence to show should the server say no. */
export type QueuedChange = Change & { ifRefused: string };

/** `held` is a refused copy of a change that the server already has, as when its first answer was lost. */
export type Verdict =
  | { outcome: 'written' | 'held'; problem?: undefined }
  | { outcome: 'refused'; problem: string };

const OUTDATED =
  'You changed this later on another device, so that change was kept.';
const OUT_OF_REACH =
  'Your change was not saved: that was deleted, or you are no longer in its group.';

async function explainRefusal(
  database: Database,
  change: QueuedChange,
): Promise<Verdict> {
  const { at, ...fields } = change.fields;
  try {
    const held = await database.read(change.path);
    if (holdsPatch(held, fields)) return { outcome: 'held' };
    return {
      outcome: 'refused',
      problem: Number(held?.at) > at ? OUTDATED : change.ifRefused,
    };
  } catch (error) {
    if (!isDenial(error)) throw error;
    return { outcome: 'refused', problem: OUT_OF_REACH };
  }
}

/** Throws when the server gave no answer, so that the change is sent again. */
export async function deliverChange(
  database: Database,
  change: QueuedChange,
): Promise<Verdict> {
  try {
    await database.merge(change.path, change.fields);
    return { outcome: 'written' };
  } catch (error) {
    if (!isDenial(error)) throw error;
    return explainRefusal(database, change);
  }
}
