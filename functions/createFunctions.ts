import { getRequestListener } from '@hono/node-server';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
} from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { REGION, type Callable } from '@/lib/command';
import { Refusal } from '@/lib/refusal';
import { accountTriggers } from './account';
import type { Server } from './core/server';
import { dispatch } from './dispatch';
import { noticeTriggers } from './notices';
import { planTriggers } from './plans/allAnswered';
import { settleTriggers } from './settle';
import { sweep } from './sweep';
import { site } from './web/site';

/** The composition root. `server` is called lazily, as secrets exist only at run time. */
export function createFunctions(server: () => Server, secrets: string[] = []) {
  setGlobalOptions({ region: REGION, memory: '512MiB', secrets });

  const callable = (name: Callable, options: CallableOptions) =>
    onCall(options, async ({ auth, data, rawRequest }) => {
      // Anyone can make a password account for any address, so only a verified one counts.
      const uid = auth?.token.email_verified ? auth.uid : null;
      // Google's front end adds the last entry. A caller can write the others.
      const address =
        rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'local';
      try {
        return await dispatch(server(), name, { uid, address }, data);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw new HttpsError(error.code, error.message, {
          code: error.code,
          sentence: error.message,
        });
      }
    });

  return {
    api: callable('api', { memory: '1GiB' }),
    search: callable('search', { memory: '1GiB' }),
    scan: callable('scan', {
      memory: '2GiB',
      cpu: 2,
      concurrency: 1,
      timeoutSeconds: 120,
    }),
    web: onRequest(
      getRequestListener((request) => site.fetch(request, server()), {
        overrideGlobalObjects: false,
      }),
    ),
    sweep: onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: 300 },
      () => sweep(server()),
    ),
    ...accountTriggers(server),
    ...noticeTriggers(server),
    ...planTriggers(server),
    ...settleTriggers(server),
  };
}
