import { createServer, request as forward } from 'node:http';
import { functionUrl, listenHost } from './place';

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
