import { claimsDoc } from '@/lib/bills/refs';
import { isPass } from '@/lib/guests/pass';
import { rsvpDoc } from '@/lib/outings/refs';
import { planKeyIn } from '@/lib/plans/plan';
import { ballotDoc } from '@/lib/plans/refs';
import { queuedChangeSchema } from '@/lib/queuedChange';
import { collectionOf, type DocRef } from '@/lib/refs';
import { sendCommand } from './commands';
import { readStored, storedKeys } from './data/storedJson';
import { heldPass } from './pass';
import type { Session } from './session';
import { storage } from './storage';

const unsentSchema = queuedChangeSchema.nullable().catch(null).array();

/** A pass writes only ballots, RSVPs and claims. */
function sameDocumentOf(uid: string, path: string): DocRef<{ at: number }> {
  const key = planKeyIn(path);
  if (!key) return claimsDoc(path.split('/')[1] ?? '', uid);
  return (collectionOf(path) === 'rsvps' ? rsvpDoc : ballotDoc)(key, uid);
}

/** Gives an account all that this device had as a guest: its seats, then what it had yet to send. */
export async function keepPass(
  { uid, write }: Session,
  key: string,
): Promise<void> {
  await sendCommand('keepPass', { key });
  // Signing in has erased all else of the pass.
  const queues = (await storedKeys(storage, '')).filter(isPass);
  const stored = await Promise.all(
    queues.map((queue) => readStored(storage, queue, unsentSchema)),
  );
  const unsent = stored
    .flat()
    .filter((change) => change?.kind === 'write')
    .filter(({ problem }) => !problem)
    .sort((a, b) => a.at - b.at);
  for (const { path, fields, ifRefused } of unsent)
    await write(sameDocumentOf(uid, path), fields, ifRefused);
  await storage.multiRemove(queues);
  heldPass.set(null);
}
