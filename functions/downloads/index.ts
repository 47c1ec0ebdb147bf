import { randomBytes } from 'node:crypto';
import { html } from 'hono/html';
import { downloadTypeOf } from '@/lib/downloads';
import { LIMITS } from '@/lib/limits';
import { MINUTE } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Handler } from '../core/handler';
import { createPages, page } from '../web/page';
import { downloadAt } from './refs';

// Not single-use: Android hands the address to its download manager, which asks again.
const LIFETIME = LIMITS.downloadMinutes * MINUTE;

export const createDownload: Handler<'createDownload'> = (
  { name, file },
  { uid, now, once },
) =>
  once(async (tx) => {
    const spend = await checkAllowance(tx, now, {
      key: `download:${uid}`,
      perHour: LIMITS.downloadsPerHour,
      refusal: `A chat app’s browser can save ${LIMITS.downloadsPerHour} files an hour. Open this page in Chrome or Safari.`,
    });
    spend();
    const token = randomBytes(24).toString('base64url');
    const expiresAt = new Date(now + LIFETIME);
    tx.set(downloadAt(token), { uid, name, file, createdAt: now, expiresAt });
    return { path: `/download/${token}` };
  });

export const downloadPages = createPages().get(
  '/download/:token',
  async (c) => {
    const download = await c.env.store.get(downloadAt(c.req.param('token')));
    if (!download || c.env.clock.now() >= download.createdAt + LIFETIME)
      return c.html(
        page(
          'This download has expired',
          html`<p class="muted">Go back to Salusalo, and save it again.</p>`,
        ),
        404,
      );
    // Android's web view reads only a plain ASCII `filename`.
    const name = download.name.normalize('NFD').replace(/[^\w .-]/g, '');
    return c.body(Buffer.from(download.file, 'base64'), 200, {
      'Content-Type': downloadTypeOf(download.name)!,
      'Content-Disposition': `attachment; filename="${name}"`,
    });
  },
);
