// Phones write by REST and listen by WebChannel: requests of one session, and a long GET for its news.
import { once } from 'node:events';
import {
  createServer,
  request as forward,
  type IncomingMessage,
  type RequestOptions,
  type ServerResponse,
} from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { firestoreEmulatorUrl } from '../place';
import { takeTurn } from './turnstile';

const ABANDONED_AFTER_MS = 3000;

const latestGet = new Map<string, ServerResponse>();

/** The emulator hangs up unannounced just after answering a listener, so no connection is used twice. */
async function send(url: URL, options: RequestOptions = {}, body?: Buffer) {
  const request = forward(url, { ...options, agent: false }).end(body);
  const [answer] = await once(request, 'response');
  return answer as IncomingMessage;
}

/** The emulator would go on serving a closed page's listeners, which slows every later write. */
function endWhenAbandoned(channel: URL, response: ServerResponse) {
  const session = channel.searchParams.get('SID') ?? '';
  const goodbye = new URL(channel);
  goodbye.searchParams.set('TYPE', 'terminate');
  goodbye.searchParams.set('RID', '1');
  latestGet.set(session, response);
  response.once('close', () =>
    setTimeout(() => {
      if (latestGet.get(session) !== response) return;
      latestGet.delete(session);
      // This fails only when the emulator has stopped.
      takeTurn(goodbye.href, 'listener', () =>
        send(goodbye).then(buffer),
      ).catch(() => {});
    }, ABANDONED_AFTER_MS),
  );
}

async function relay(request: IncomingMessage, response: ServerResponse) {
  const { method, headers } = request;
  const url = new URL(firestoreEmulatorUrl + request.url);
  const body = await buffer(request);
  const listens = url.pathname.includes('/Listen/');
  async function ask() {
    const answer = await send(url, { method, headers }, body);
    response.writeHead(answer.statusCode ?? 502, answer.headers);
    return answer;
  }

  const ends = url.searchParams.get('TYPE') === 'terminate';
  if (ends) latestGet.delete(url.searchParams.get('SID') ?? '');
  if (method === 'OPTIONS' || (method === 'GET' && !ends)) {
    if (listens && method === 'GET') endWhenAbandoned(url, response);
    await pipeline(await ask(), response);
  } else {
    await takeTurn(url.href, listens ? 'listener' : 'commit', async () =>
      response.end(await buffer(await ask())),
    );
  }
}

export const httpRelay = createServer(
  { keepAliveTimeout: 0 },
  (request, response) =>
    relay(request, response).catch(() => response.destroy()),
);
