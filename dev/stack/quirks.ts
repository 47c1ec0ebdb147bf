// Where the emulators differ from Firebase. Each case is handled here alone, and counted when it is met.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import type { RequestListener, Server } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Store } from '@/functions/core/store';
import { quirkLog } from './place';

export const countQuirk = (what: string) =>
  appendFileSync(quirkLog, `${what}\n`);

/**
 * The SDK resends a query whose transaction lost a race. It knows Firestore's answer to that,
 * "transaction has expired", as a reason to run the transaction again, but not the emulator's.
 */
export function translateLostRaces(store: Store): Store {
  function translate(error: Error): never {
    if (!error.message.includes('Transaction is invalid or closed'))
      throw error;
    countQuirk('a lost race was not reported as an abort');
    throw Object.assign(error, { code: GrpcStatus.ABORTED });
  }
  return {
    ...store,
    transact: (work) =>
      store.transact((...given) => work(...given).catch(translate)),
  };
}

/**
 * With `--inspect-functions`, the emulator tells its one worker which function to run by IPC and
 * sends the request by a socket. A request that is read first goes to the previous function,
 * so this holds it until its name has come.
 */
export function keepRequestsBehindTheirNames(): void {
  const FIRST_SIGHT = 'http.server.request.start';
  subscribe(FIRST_SIGHT, function adopt(event) {
    unsubscribe(FIRST_SIGHT, adopt);
    const { server } = event as { server: Server };
    const [route] = server.listeners('request') as RequestListener[];
    let named = false;
    process.on('message', () => (named = true));
    server
      .removeAllListeners('request')
      .on('request', async (request, response) => {
        if (!named && request.url !== '/__/health') {
          countQuirk("a request overtook its function's name");
          await once(process, 'message');
          await nextTurn();
        }
        named = false;
        route?.(request, response);
      });
  });
}
