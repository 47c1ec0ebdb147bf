import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { LOOPBACK } from '@/dev/stack/place';
import { dispatch } from '@/functions/dispatch';
import { Refusal } from '@/lib/refusal';

/** The callables at `/<uid>/<name>`, behind a line that loses requests and replies and keeps late copies. */
export async function startFlakyApi(t, { server, random }) {
  const api = { faulty: true, lostReplies: 0, lateCopies: [], crashes: [] };
  const strikes = (probability) => api.faulty && random.chance(probability);
  const losesReply = () => strikes(0.15) && ++api.lostReplies > 0;

  const answer = (uid, callable, envelope) =>
    dispatch(server, callable, { uid, address: LOOPBACK }, envelope).then(
      (result = null) => ({ result }),
      (error) => {
        if (error instanceof Refusal)
          return {
            error: {
              status: 'ABORTED',
              details: { code: error.code, sentence: error.message },
            },
          };
        // Firestore gives up on a transaction under too much contention, and the phone then retries.
        if (typeof error.code !== 'number') api.crashes.push(error);
        return { error: { status: 'INTERNAL' } };
      },
    );

  const listener = createServer(async (request, response) => {
    const [, uid, callable] = request.url.split('/');
    const { data } = await json(request);
    if (strikes(0.1)) return response.destroy();
    const body = await answer(uid, callable, data);
    if (!body.error && strikes(0.3))
      api.lateCopies.push(() => answer(uid, callable, data));
    if (losesReply()) return response.destroy();
    response.writeHead(body.error ? 400 : 200).end(JSON.stringify(body));
  }).listen(0, LOOPBACK);
  await once(listener, 'listening');
  t.after(() => listener.close().closeAllConnections());
  return Object.assign(api, {
    losesReply,
    url: `http://${LOOPBACK}:${listener.address().port}`,
  });
}
