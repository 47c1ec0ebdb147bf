import { createServer, request as forward } from 'node:http';
import { connect, createServer as createRelay } from 'node:net';
import { pipeline } from 'node:stream';
import { functionUrl, listenHost, LOOPBACK, ports } from './place';

/** Puts the web function at the root of an address, as its own domain does once deployed. */
export function openFrontDoor(port: number, { framed = false } = {}): void {
  createServer((request, response) => {
    const { method, headers, url } = request;
    const onward = forward(
      functionUrl('web') + url,
      { method, headers, agent: false },
      (answer) => {
        if (framed) delete answer.headers['x-frame-options'];
        answer.pipe(
          response.writeHead(answer.statusCode ?? 502, answer.headers),
        );
      },
    );
    request.pipe(onward).on('error', () => response.destroy());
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
