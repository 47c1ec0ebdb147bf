import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Mail, PushMessage } from '@/lib/gateways';
import type { Plan } from '@/lib/plans/plan';
import { queryRef } from '@/lib/refs';
import { advanceClock } from '../stack/clock';
import { clockOffset, localServer } from '../stack/localServer';
import { appUrl, listenHost, LOOPBACK, ports } from '../stack/place';
import { drawSampleReceipt, loadSamples } from './samples';

type Push = PushMessage & { userId: string };

const OUTINGS = queryRef<Plan>('plans', {
  anyParent: true,
  where: [['state', 'in', ['decided', 'booked']]],
});

async function describeOutings(now: number) {
  const decisions = (await localServer().store.list(OUTINGS))
    .flatMap((plan) => plan.decision ?? [])
    .sort((a, b) => Math.abs(a.startsAt - now) - Math.abs(b.startsAt - now));
  const nearest = decisions[0]?.restaurant.listing;
  return {
    restaurant: nearest && { lat: nearest.lat, lng: nearest.lng },
    nextOutingAt: decisions.find(({ startsAt }) => startsAt > now)?.startsAt,
  };
}

/** The try-out page, and the mailbox, push log and clock behind it. */
export function startTryOut(print?: (text: string) => void) {
  const mails: Mail[] = [];
  const pushes: Push[] = [];
  const phones = ports.phones.map(({ app }) => `http://${LOOPBACK}:${app}`);

  const routes = new Hono()
    .get('/state', async (c) => {
      const now = localServer().clock.now();
      return c.json({
        now,
        appUrl,
        phones,
        mails,
        ...(await describeOutings(now)),
      });
    })
    .get('/mails', cors({ origin: phones }), (c) =>
      c.json(mails.filter(({ to }) => to === c.req.query('to'))),
    )
    .get('/pushes', cors(), (c) =>
      c.json(pushes.filter(({ userId }) => userId === c.req.query('userId'))),
    )
    .post('/pushes', async (c) => {
      const push = await c.req.json<Push>();
      pushes.push(push);
      print?.(`\nPush: ${push.title}\n${push.body}`);
      return c.body(null, 204);
    })
    .get('/clock', cors(), (c) => c.json(clockOffset()))
    .post('/clock/:ms{[0-9]+}', async (c) => {
      await advanceClock(Number(c.req.param('ms')));
      return c.json(clockOffset());
    })
    .post('/samples', async (c) => c.json(await loadSamples(localServer())))
    .get('/sample-receipt.jpg', async (c) =>
      c.body(new Uint8Array(await drawSampleReceipt()), 200, {
        'Content-Type': 'image/jpeg',
      }),
    )
    .use(serveStatic({ root: 'dev/tryOut/page' }));

  serve({
    fetch: routes.fetch,
    port: ports.tryOut,
    hostname: listenHost,
    overrideGlobalObjects: false,
  });

  return {
    onMail(mail: Mail) {
      mails.push(mail);
      print?.(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text.trim()}`);
    },
  };
}
