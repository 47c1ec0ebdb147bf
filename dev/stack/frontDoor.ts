import { once } from 'node:events';
import {
  createServer,
  request as forward,
  type IncomingMessage,
} from 'node:http';
import { buffer } from 'node:stream/consumers';
import { functionUrl, listenHost } from './place';

async function askWebFunction(request: IncomingMessage) {
  const { method, headers, url } = request;
  const onward = forward(functionUrl('web') + url, {
    method,
    headers,
    agent: false,
  });
  const [answer] = (await once(request.pipe(onward), 'response')) as [
    IncomingMessage,
  ];
  const { statusCode = 502 } = answer;
  return { statusCode, headers: answer.headers, body: await buffer(answer) };
}

// Kept as a CDN would, so that a new phone's files do not queue behind commands in the one worker.
const immutable = new Map<string, Awaited<ReturnType<typeof askWebFunction>>>();

async function answerTo(request: IncomingMessage) {
  const { method, url, headers } = request;
  const key = [method, url, headers['accept-encoding'], headers.range].join();
  const answer = immutable.get(key) ?? (await askWebFunction(request));
  if (answer.headers['cache-control']?.includes('immutable'))
    immutable.set(key, answer);
  return answer;
}

/** Puts the web function at the root of an address, as its own domain does once deployed. */
export function openFrontDoor(port: number, { framed = false } = {}): void {
  createServer((request, response) =>
    answerTo(request).then(
      ({ statusCode, headers, body }) => {
        const sent = { ...headers };
        if (framed) delete sent['x-frame-options'];
        response.writeHead(statusCode, sent).end(body);
      },
      () => response.destroy(),
    ),
  ).listen(port, listenHost);
}
