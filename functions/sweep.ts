import { logError } from '@/lib/log';
import type { Instant } from '@/lib/time';
import { accountChores } from './account';
import type { Server } from './core/server';
import { groupChores } from './groups';
import { ledgerChores } from './ledger';
import { noticeChores } from './notices';
import { outingChores } from './outings';
import { placeChores } from './places';
import { planChores } from './plans';

/** Queries only what is due, and is safe to repeat or overlap. */
type Chore = (server: Server, now: Instant) => Promise<void>;

// Notices go last, so that they carry what the other chores just wrote.
const CHORES: Chore[] = [
  ...planChores,
  ...outingChores,
  ...groupChores,
  ...accountChores,
  ...ledgerChores,
  ...placeChores,
  ...noticeChores,
];

export async function sweep(server: Server): Promise<void> {
  const now = server.clock.now();
  const failures: unknown[] = [];
  for (const chore of CHORES) {
    await chore(server, now).catch((error: unknown) => {
      logError(`The sweep could not finish ${chore.name}`, error);
      failures.push(error);
    });
  }
  if (failures.length > 0)
    throw new AggregateError(failures, 'The sweep was incomplete.');
}
