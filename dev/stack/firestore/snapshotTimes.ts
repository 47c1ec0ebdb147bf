// While commits overlap, the emulator tells listeners "you have all up to now" before they do. The
// SDK then takes a document that it awaits to be absent as of now, and ignores it for good when it
// comes with an earlier time. So a snapshot taken during commits is dated to before they began.
import { fromBinary, toBinary } from '@bufbuild/protobuf';
import { timestampFromMs, TimestampSchema } from '@bufbuild/protobuf/wkt';
import { lastQuietTime } from './turnstile';

// In protobuf, such a snapshot is a target change that holds only a resume token and a time.
const TARGET_CHANGE = 0x12;
const RESUME_TOKEN = 0x22;
const READ_TIME = 0x32;

/** One gRPC message, with its five-byte prefix. */
export function redateMessage(database: string, message: Buffer): Buffer {
  const [tag, , firstField, tokenSize = 0] = message.subarray(5);
  const tokenEnd = 9 + tokenSize;
  const isSnapshot =
    tag === TARGET_CHANGE &&
    firstField === RESUME_TOKEN &&
    message[tokenEnd] === READ_TIME;
  if (!isSnapshot) return message;

  const { seconds, nanos } = fromBinary(
    TimestampSchema,
    message.subarray(tokenEnd + 2),
  );
  const taken = Number(seconds) * 1000 + Math.floor(nanos / 1e6);
  const time = toBinary(
    TimestampSchema,
    timestampFromMs(lastQuietTime(database, taken)),
  );
  const redated = Buffer.concat([message.subarray(0, tokenEnd + 2), time]);
  redated.writeUInt32BE(redated.length - 5, 1);
  redated[6] = redated.length - 7;
  redated[tokenEnd + 1] = time.length;
  return redated;
}

const SNAPSHOT =
  /("targetChange":\s*\{[^{}[\]]*"readTime":\s*")([^"]{23,})(?=Z)/g;

/** A WebChannel's news. Each part states its length, so a time keeps its number of digits. */
export async function* redateNews(
  database: string,
  news: AsyncIterable<Buffer>,
) {
  function redate(_match: string, head: string, taken: string) {
    const time = lastQuietTime(database, Date.parse(`${taken}Z`));
    return (
      head + new Date(time).toISOString().slice(0, -1).padEnd(taken.length, '0')
    );
  }
  let rest = '';
  for await (const chunk of news) {
    const text = rest + chunk.toString('latin1');
    // Every part ends with a bracket, and no snapshot holds one.
    const [whole = ''] = /^.*\]\s*/s.exec(text) ?? [];
    rest = text.slice(whole.length);
    yield Buffer.from(whole.replace(SNAPSHOT, redate), 'latin1');
  }
  yield Buffer.from(rest, 'latin1');
}
