import { refuse } from '@/lib/refusal';
import { DAY } from '@/lib/time';
import { deletionDoc } from '../account/refs';
import type { Call } from './handler';
import { requestDoc } from './refs';
import type { Server } from './server';
import type { Reader, Tx } from './store';

const REMEMBERED_FOR = 7 * DAY;

/** A deleted account's token stays valid for up to an hour. */
export async function refuseIfDeleted(reader: Reader, uid: string) {
  if (await reader.get(deletionDoc(uid)))
    refuse('unauthenticated', 'This account has been deleted.');
}

export function oncePerRequest(
  server: Server,
  uid: string,
  requestKey: string,
): Call['once'] {
  return <R>(work: (tx: Tx) => Promise<R>) =>
    server.store.transact(async (tx) => {
      const record = requestDoc<R>(uid, requestKey);
      const [earlier] = await Promise.all([
        tx.get(record),
        refuseIfDeleted(tx, uid),
      ]);
      if (earlier) return earlier.result;
      const result = await work({ ...tx, callerId: uid });
      tx.set(record, {
        result,
        expiresAt: new Date(server.clock.now() + REMEMBERED_FOR),
      });
      return result;
    });
}
