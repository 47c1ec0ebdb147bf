import { createHmac, randomBytes } from 'node:crypto';
import { html } from 'hono/html';
import { userDoc } from '@/lib/account/refs';
import { inTurn } from '../core/inTurn';
import type { Server } from '../core/server';
import { sha256 } from '../core/sha256';
import type { Store } from '../core/store';
import { createPages, page } from '../web/page';
import { unsubscribeKeyDoc } from './refs';

// The key never changes, so a mail costs no read for it.
const keys = new WeakMap<Store, string>();

const readOrMakeKey = (store: Store) =>
  store.transact(async (tx) => {
    const stored = await tx.get(unsubscribeKeyDoc());
    const key = stored?.key ?? randomBytes(32).toString('hex');
    if (!stored) tx.set(unsubscribeKeyDoc(), { key });
    return key;
  });

async function signatureOf(store: Store, uid: string) {
  const key = await inTurn('unsubscribe key', async () => {
    keys.set(store, keys.get(store) ?? (await readOrMakeKey(store)));
    return keys.get(store)!;
  });
  return createHmac('sha256', key).update(uid).digest('base64url');
}

/** A link that stops this person's notice mails, with no sign-in. */
export const unsubscribeUrl = async (
  { store, settings }: Server,
  uid: string,
) =>
  `${settings.publicUrl}/unsubscribe/${uid}/${await signatureOf(store, uid)}`;

const PATH = '/unsubscribe/:uid/:signature';

export const unsubscribePages = createPages()
  .use(PATH, async (c, next) => {
    const { uid, signature } = c.req.param();
    if (sha256(signature) === sha256(await signatureOf(c.env.store, uid)))
      return next();
    return c.html(
      page(
        'This link is not valid',
        html`<p class="muted">
          You can turn emails off in Salusalo, under Profile → Notifications.
        </p>`,
      ),
      404,
    );
  })
  // Mail scanners open every link, so only a POST acts.
  .get(PATH, (c) =>
    c.html(
      page(
        'Stop these emails?',
        html`<p class="muted">
            Notices will still reach your inbox in the app, and sign-in codes
            will still be emailed.
          </p>
          <form method="post">
            <button class="button">Stop emails</button>
          </form>`,
      ),
    ),
  )
  .post(PATH, async (c) => {
    const user = userDoc(c.req.param('uid'));
    await c.env.store.transact(async (tx) => {
      if (await tx.get(user)) tx.update(user, { mailNotices: false });
    });
    return c.html(
      page(
        'Emails are off',
        html`<p class="muted">
          You can turn them back on under Profile → Notifications.
        </p>`,
      ),
    );
  });
