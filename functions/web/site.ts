import { serveStatic } from '@hono/node-server/serve-static';
import { html } from 'hono/html';
import { logError } from '@/lib/log';
import { Refusal } from '@/lib/refusal';
import { accountPages } from '../account';
import { downloadPages } from '../downloads';
import { ledgerPages } from '../ledger';
import { outingPages } from '../outings';
import { appLinkFiles } from './appLinks';
import { linkPages } from './linkPage';
import { appShell, createPages, page } from './page';

// The build names these files by their contents.
const FINGERPRINTED = /^\/(_expo|assets)\//;

export const site = createPages()
  .use(async (c, next) => {
    await next();
    const forever = c.res.ok && FINGERPRINTED.test(c.req.path);
    c.header(
      'Cache-Control',
      forever ? 'public, max-age=31536000, immutable' : 'no-store',
    );
    // Invite, booking and guest links carry their secret in the path.
    c.header('Referrer-Policy', 'strict-origin');
    c.header('X-Content-Type-Options', 'nosniff');
    c.header('X-Frame-Options', 'DENY');
  })
  .route('/', accountPages)
  .route('/', appLinkFiles)
  .route('/', downloadPages)
  .route('/', linkPages)
  .route('/', outingPages)
  .route('/', ledgerPages)
  .on(
    'GET',
    [
      '/_expo/*',
      '/assets/*',
      '/favicon.ico',
      '/card.png',
      '/service-worker.js',
    ],
    async (c) => {
      const serve = serveStatic({
        root: c.env.settings.webRoot,
        precompressed: true,
      });
      return (await serve(c, async () => {})) ?? c.notFound();
    },
  )
  .get('*', (c) => c.html(appShell(c.env)))
  .onError((error, c) => {
    const refused = error instanceof Refusal;
    if (!refused) logError('A page failed', error);
    const why = refused ? error.message : 'Try again in a few minutes.';
    return c.html(
      page('This page is not available', html`<p class="muted">${why}</p>`),
      refused ? 503 : 500,
    );
  });
