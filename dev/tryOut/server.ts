import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Mail, PushMessage } from '@/lib/gateways';
import { runSweep, setClockOffset } from '../stack/clock';
import { clockOffset } from '../stack/localServer';
import { listenHost, ports } from '../stack/place';

type Push = PushMessage & { userId: string };

/** The try-out page, and the mailbox, push log and clock behind it. */
export function startTryOut(print?: (text: string) => void) {
  const mails: Mail[] = [];
  const pushes: Push[] = [];

  const routes = new Hono()
    .get('/mails', (c) =>
      c.json(mails.filter(({ to }) => to === (c.req.query('to') ?? to))),
    )
    .get('/pushes', cors(), (c) =>
      c.json(
        pushes.filter(
          ({ userId }) => userId === (c.req.query('userId') ?? userId),
        ),
      ),
    )
    .post('/pushes', async (c) => {
      const push = await c.req.json<Push>();
      pushes.push(push);
      print?.(`\nPush: ${push.title}\n${push.body}`);
      return c.body(null, 204);
    })
    .get('/clock', cors(), (c) => c.json(clockOffset()))
    .post('/clock/:ms{[0-9]+}', async (c) => {
      setClockOffset(clockOffset() + Number(c.req.param('ms')));
      await runSweep();
      return c.body(null, 204);
    });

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
