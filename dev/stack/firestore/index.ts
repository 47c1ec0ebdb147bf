import { once } from 'node:events';
import { createServer } from 'node:net';
import { listenHost } from '../place';
import { grpcRelay } from './overGrpc';
import { httpRelay } from './overHttp';

const HTTP2_PREFACE = 'PRI';

/** Everything reaches the Firestore emulator through here, and so through the turnstile. */
export async function relayFirestore(port: number): Promise<void> {
  const door = createServer({ noDelay: true }, (socket) =>
    socket
      .on('error', () => {})
      .once('data', (first) => {
        const isGrpc = first.toString('latin1', 0, 3) === HTTP2_PREFACE;
        socket.pause().unshift(first);
        (isGrpc ? grpcRelay : httpRelay).emit('connection', socket);
        if (!isGrpc) socket.resume();
      }),
  );
  await once(door.listen(port, listenHost), 'listening');
}
