import { docRef } from '@/lib/refs';
import { DAY } from '@/lib/time';
import type { Call } from './handler';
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
      const record = docRef<{ result: R; expiresAt: Date }>(
        `users/${uid}/requests/${requestKey}`,
      );
      const earlier = await tx.get(record);
      if (earlier) return earlier.result;
      const result = await work(tx);
      tx.set(record, {
        result,
        expiresAt: new Date(server.clock.now() + REMEMBERED_FOR),
      });
      return result;
    });
}
