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
import { redateNews } from './snapshotTimes';
import { takeTurn } from './turnstile';

const ABANDONED_AFTER_MS = 3000;

/** The emulator hangs up unannounced just after answering a listener, so no connection is used twice. */
async function send(url: URL, options: RequestOptions = {}, body?: Buffer) {
  const request = forward(url, { ...options, agent: false }).end(body);
  const [answer] = await once(request, 'response');
  return answer as IncomingMessage;
}

type Session = {
  url: URL;
  /** How many messages the page has sent. */
  sent: number;
  targetIds: Set<number>;
  latestGet?: ServerResponse;
};

const sessions = new Map<string, Session>();

function noteMessages(session: Session, body: Buffer) {
  const form = new URLSearchParams(String(body));
  const sent = Number(form.get('ofs')) + Number(form.get('count'));
  session.sent = Math.max(session.sent, sent);
  for (const [name, message] of form) {
    if (!name.endsWith('___data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(message);
    if (addTarget) session.targetIds.add(addTarget.targetId);
    else session.targetIds.delete(removeTarget);
  }
}

/** The emulator keeps the listeners of a session that has ended, and runs each again on every later write. */
async function removeListeners(sessionId: string) {
  const session = sessions.get(sessionId);
  sessions.delete(sessionId);
  if (!session) return;
  const { url, sent, targetIds } = session;
  const database = url.searchParams.get('database');
  const body = new URLSearchParams(`ofs=${sent}&count=${targetIds.size}`);
  for (const [index, removeTarget] of [...targetIds].entries())
    body.set(
      `req${index}___data__`,
      JSON.stringify({ database, removeTarget }),
    );
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  await send(url, { method: 'POST', headers }, Buffer.from(String(body))).then(
    buffer,
  );
}

/** A page that is closed does not end its session. */
function endWhenAbandoned(sessionId: string, response: ServerResponse) {
  const session = sessions.get(sessionId);
  if (!session) return;
  session.latestGet = response;
  response.once('close', () =>
    setTimeout(() => {
      if (sessions.get(sessionId)?.latestGet !== response) return;
      // This fails only when the emulator has stopped.
      takeTurn(session.url.href, 'listener', async () => {
        await removeListeners(sessionId);
        await send(new URL(`${session.url}&TYPE=terminate`)).then(buffer);
      }).catch(() => {});
    }, ABANDONED_AFTER_MS),
  );
}

/** A session's first request has no id, and its answer gives one. */
function openSession(firstUrl: URL, answer: Buffer) {
  const sessionId = /"c","([^"]+)"/.exec(String(answer))?.[1];
  if (!sessionId) return;
  const url = new URL(firstUrl);
  url.searchParams.set('SID', sessionId);
  url.searchParams.set('AID', '0');
  const session: Session = { url, sent: 0, targetIds: new Set() };
  sessions.set(sessionId, session);
  return session;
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

  const sessionId = (listens && url.searchParams.get('SID')) || '';
  const ends = url.searchParams.get('TYPE') === 'terminate';
  if (method === 'OPTIONS' || (method === 'GET' && !ends)) {
    if (method === 'GET') endWhenAbandoned(sessionId, response);
    const answer = await ask();
    if (!listens) return pipeline(answer, response);
    return pipeline(answer, (news) => redateNews(url.href, news), response);
  }
  await takeTurn(url.href, listens ? 'listener' : 'commit', async () => {
    if (ends) await removeListeners(sessionId);
    const answer = await buffer(await ask());
    const session =
      listens && !sessionId
        ? openSession(url, answer)
        : sessions.get(sessionId);
    if (session) noteMessages(session, body);
    response.end(answer);
  });
}

export const httpRelay = createServer(
  { keepAliveTimeout: 0 },
  (request, response) =>
    relay(request, response).catch(() => response.destroy()),
);
