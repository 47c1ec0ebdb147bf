// The server's SDK, and the phones' when it runs in Node.
import {
  connect,
  constants,
  createServer,
  type ClientHttp2Session,
  type ClientHttp2Stream,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import type { Readable } from 'node:stream';
import { firestoreEmulatorUrl } from '../place';
import { redateMessage } from './snapshotTimes';
import { takeTurn } from './turnstile';

const ROOMY = { maxSessionMemory: 200 };
const PREFIX_BYTES = 5;

const hex = (digits: string) => Buffer.from(digits, 'hex');
const sized = (head: string, ...parts: Buffer[]) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([hex(head), Buffer.of(body.length), body]);
};

// The emulator takes a stream's requests in order, so its answer to one more shows that it has finished
// the rest. In protobuf: listen to one document under the highest target id, then stop.
const PROBE_ID = hex('ffffffff07');
const PROBE_ENDED = Buffer.concat([hex('08021205'), PROBE_ID]);
function probeOf(database: string) {
  const name = sized('0a', Buffer.from(database));
  const path = sized('12', Buffer.from(`${database}/documents/a/b`));
  const target = sized('12', sized('1a', path), hex('28'), PROBE_ID);
  return [
    sized('00000000', name, target),
    sized('00000000', name, hex('18'), PROBE_ID),
  ];
}

const ignore = () => {};
const closing = (stream: ClientHttp2Stream) =>
  new Promise((resolve) => stream.once('close', resolve));

/** Calls back with each run of whole messages. */
function onMessages(stream: Readable, take: (messages: Buffer[]) => void) {
  let rest = Buffer.alloc(0);
  stream.on('data', (chunk: Buffer) => {
    const messages = [];
    rest = Buffer.concat([rest, chunk]);
    while (rest.length >= PREFIX_BYTES) {
      const end = PREFIX_BYTES + rest.readUInt32BE(1);
      if (end > rest.length) break;
      messages.push(rest.subarray(0, end));
      rest = rest.subarray(end);
    }
    take(messages);
  });
}

/** Opens the same call on the emulator, and passes back all of its answer but the messages. */
function mirror(
  emulator: ClientHttp2Session,
  call: ServerHttp2Stream,
  headers: IncomingHttpHeaders,
) {
  let trailers = {};
  call.on('wantTrailers', () => call.sendTrailers(trailers));
  return emulator
    .request(headers)
    .on('error', (error) => call.destroy(error))
    .on('trailers', (received) => (trailers = received))
    .on('end', () => call.end())
    .on('response', (head, flags) => {
      const endStream = Boolean(flags & constants.NGHTTP2_FLAG_END_STREAM);
      if (!call.closed)
        call.respond(head, { endStream, waitForTrailers: !endStream });
    });
}

function relayListen(
  database: string,
  call: ServerHttp2Stream,
  onward: ClientHttp2Stream,
) {
  const closed = closing(onward);
  let onProbed = ignore;
  let sent = Promise.resolve();
  const inTurn = (work: () => Promise<unknown>) =>
    (sent = sent.then(() => takeTurn(database, 'listener', work)));

  onMessages(onward, (answers) => {
    for (const answer of answers) {
      if (answer.includes(PROBE_ENDED)) onProbed();
      if (!answer.includes(PROBE_ID) && call.writable)
        call.write(redateMessage(database, answer));
    }
  });
  onMessages(call, (requests) =>
    inTurn(() => {
      onward.write(Buffer.concat([...requests, ...probeOf(database)]));
      const probed = new Promise<void>((resolve) => (onProbed = resolve));
      return Promise.race([probed, closed]);
    }),
  );
  const hangUp = () =>
    inTurn(() => {
      onward.end();
      return closed;
    });
  call.once('end', hangUp).once('close', hangUp);
}

export const grpcRelay = createServer(ROOMY).on('session', (session) => {
  const emulator = connect(firestoreEmulatorUrl, ROOMY);
  emulator.on('error', ignore).on('close', () => session.destroy());
  session.on('close', () => emulator.close());

  session.on('stream', (call, headers) => {
    const method = headers[':path'] ?? '';
    const database = String(headers['google-cloud-resource-prefix']);
    call.on('error', ignore);
    async function relay() {
      // A caller that dies before its turn, or midway, must not hold that turn for good.
      if (call.destroyed) return;
      const onward = call.pipe(mirror(emulator, call, headers));
      onward.on('data', (chunk) => call.writable && call.write(chunk));
      call.once('close', () => onward.end());
      await closing(onward);
    }
    if (method.endsWith('/Listen'))
      relayListen(database, call, mirror(emulator, call, headers));
    else if (/\/(Commit|BatchWrite)$/.test(method))
      takeTurn(database, 'commit', relay).catch(ignore);
    else relay().catch(ignore);
  });
});
