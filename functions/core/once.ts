import { refuse } from '@/lib/refusal';
import { DAY } from '@/lib/time';
import { deletionDoc } from '../account/refs';
import type { Call } from './handler';
import { requestDoc } from './refs';
import type { Server } from './server';
import type { Tx } from './store';

const REMEMBERED_FOR = 7 * DAY;

export function oncePerRequest(
  server: Server,
  uid: string,
  requestKey: string,
): Call['once'] {
  return <R>(work: (tx: Tx) => Promise<R>) =>
    server.store.transact(async (tx) => {
      const record = requestDoc<R>(uid, requestKey);
      const [earlier, deletion] = await Promise.all([
        tx.get(record),
        tx.get(deletionDoc(uid)),
      ]);
      // A deleted account's token stays valid for up to an hour.
      if (deletion) refuse('unauthenticated', 'This account has been deleted.');
      if (earlier) return earlier.result;
      const result = await work({ ...tx, callerId: uid });
      tx.set(record, {
        result,
        expiresAt: new Date(server.clock.now() + REMEMBERED_FOR),
      });
      return result;
    });
}
