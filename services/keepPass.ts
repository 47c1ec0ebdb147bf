import { isPass } from '@/lib/guests/pass';
import { queuedChangeSchema } from '@/lib/queuedChange';
import { docRef } from '@/lib/refs';
import { sendCommand } from './commands';
import { readStored, storedKeys } from './data/storedJson';
import { heldPass } from './pass';
import type { Session } from './session';
import { storage } from './storage';

const unsentSchema = queuedChangeSchema.nullable().catch(null).array();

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
    await write(
      docRef<{ at: number }>(path.replace(/[^/]+$/, uid)),
      fields,
      ifRefused,
    );
  await storage.multiRemove(queues);
  heldPass.set(null);
}
