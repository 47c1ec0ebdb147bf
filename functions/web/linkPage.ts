import { createRequire } from 'node:module';
import { join } from 'node:path';
import { compress } from 'hono/compress';
import { html } from 'hono/html';
import { idField } from '@/lib/fields';
import { readInvite } from '@/lib/groups/readInvite';
import {
  FIRST_VIEW_FILE,
  type DrawFirstView,
  type DrawnLink,
} from '@/lib/links/firstView';
import type { LinkPreview } from '@/lib/links/preview';
import { previewCardOf } from '@/lib/links/wording';
import type { Server } from '../core/server';
import { readLinkPreview } from '../guests/links';
import { appShell, createPages } from './page';

function cardTags(publicUrl: string, preview: LinkPreview | null) {
  const { title, description } = previewCardOf(preview);
  return html`<meta name="robots" content="noindex" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Salusalo" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${publicUrl}/card.png" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

async function readLink(
  { store, clock }: Server,
  url: string,
): Promise<DrawnLink | null> {
  const invite = readInvite(url);
  if (!('token' in invite)) return null;
  const { token } = invite;
  const planId = idField.safeParse(invite.plan).data;
  const preview = await readLinkPreview(store, clock.now(), token, planId);
  return preview && { token, planId, preview };
}

/** It is built with the web app, so the two always draw alike. */
function loadFirstView(webRoot: string): DrawFirstView {
  const file = join(webRoot, FIRST_VIEW_FILE);
  return createRequire(file)(file).drawFirstView;
}

// Chat apps fetch this for their preview card, so it only reads.
export const linkPages = createPages().get('/j/*', compress(), async (c) => {
  const { publicUrl, webRoot } = c.env.settings;
  const link = await readLink(c.env, c.req.url);
  const tags = await cardTags(publicUrl, link && link.preview);
  const view = link && loadFirstView(webRoot)(link);
  return c.html(
    appShell(c.env, { head: tags + (view?.head ?? ''), body: view?.body }),
  );
});
