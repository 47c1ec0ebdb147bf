import { getRequestListener } from '@hono/node-server';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
  type HttpsFunction,
} from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { callerOf } from '@/lib/account/claims';
import { REGION, type Callable } from '@/lib/command';
import { Refusal } from '@/lib/refusal';
import { accountTriggers } from './account';
import { networkOf } from './core/allowance';
import { billTriggers } from './bills/followClaims';
import type { Server } from './core/server';
import { sizeProblem } from './core/sizeProblem';
import { dispatch } from './dispatch';
import { noticeTriggers } from './notices';
import { planTriggers } from './plans/allAnswered';
import { sweep } from './sweep';
import { site } from './web/site';

const toHttpsError = ({ code, message }: Refusal) =>
  new HttpsError(code, message, { code, sentence: message });

/** A callable copies its request, by recursion, before its handler can look at it. */
function sizeFirst<Handler extends HttpsFunction>(callable: Handler): Handler {
  const guarded = (...[request, response]: Parameters<HttpsFunction>) => {
    const problem = sizeProblem(request.body?.data);
    if (!problem) return callable(request, response);
    const error = toHttpsError(new Refusal('invalid-argument', problem));
    response
      .set('Access-Control-Allow-Origin', '*')
      .status(400)
      .json({ error });
  };
  return Object.assign(guarded, callable);
}

/** The composition root. `server` is called lazily, as secrets exist only at run time. */
export function createFunctions(server: () => Server, secrets: string[] = []) {
  setGlobalOptions({ region: REGION, memory: '512MiB', secrets });

  const callable = (name: Callable, options: CallableOptions) =>
    sizeFirst(
      onCall(options, async ({ auth, data, rawRequest }) => {
        const uid = auth ? callerOf(auth.uid, auth.token) : null;
        const address = networkOf(rawRequest.get('x-forwarded-for'));
        try {
          return await dispatch(server(), name, { uid, address }, data);
        } catch (error) {
          throw error instanceof Refusal ? toHttpsError(error) : error;
        }
      }),
    );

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
    ...billTriggers(server),
    ...noticeTriggers(server),
    ...planTriggers(server),
  };
}
