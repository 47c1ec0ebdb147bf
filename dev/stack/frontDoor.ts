import { createServer, request as forward } from 'node:http';
import { connect, createServer as createRelay } from 'node:net';
import { pipeline } from 'node:stream';
import { functionUrl, listenHost, LOOPBACK, ports } from './place';

/** Puts the web function at the root of an address, as its own domain does once deployed. */
export function openFrontDoor(port: number, { framed = false } = {}): void {
  createServer((request, response) => {
    const { method, headers, url } = request;
    function send(triesLeft: number) {
      const onward = forward(
        functionUrl('web') + url,
        { method, headers, agent: false },
        (answer) => {
          const { statusCode = 502 } = answer;
          // The emulator's one worker now and then hands a request to the wrong function.
          if (triesLeft > 0 && (statusCode === 400 || statusCode >= 500)) {
            answer.resume();
            send(triesLeft - 1).end();
            return;
          }
          if (framed) delete answer.headers['x-frame-options'];
          answer.pipe(response.writeHead(statusCode, answer.headers));
        },
      );
      return onward.on('error', () => response.destroy());
    }
    request.pipe(send(method === 'GET' ? 2 : 0));
  }).listen(port, listenHost);
}

export function relayFirestore(port: number): void {
  createRelay({ noDelay: true }, (browser) => {
    const emulator = connect({
      host: LOOPBACK,
      port: ports.firestore,
      noDelay: true,
    });
    // Either side hanging up ends both, and the SDK reconnects.
    pipeline(browser, emulator, browser, () => {});
  }).listen(port, LOOPBACK);
}
