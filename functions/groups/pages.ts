import { html } from 'hono/html';
import type { Group } from '@/lib/groups/group';
import { readInvite } from '@/lib/groups/readInvite';
import { APP_LINK_PREFIXES } from '@/lib/paths';
import { appShell } from '../web/appShell';
import { createPages } from '../web/page';
import { invitingGroup } from './invites';

function cardTags(publicUrl: string, group: Group | null) {
  const title = `Join ${group ? `“${group.name}”` : 'a group'} on Salusalo`;
  return html`<meta name="robots" content="noindex" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Salusalo" />
    <meta property="og:title" content="${title}" />
    <meta
      property="og:description"
      content="Vote on where and when to eat, then split the bill. Nothing to install."
    />
    <meta property="og:image" content="${publicUrl}/card.png" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

export const groupPages = createPages()
  // Chat apps fetch this for their preview card, so it only reads.
  .get('/j/*', async (c) => {
    const invite = readInvite(c.req.path);
    const group =
      'token' in invite ? await invitingGroup(c.env.store, invite.token) : null;
    return c.html(appShell(c.env, cardTags(c.env.settings.publicUrl, group)));
  })
  .get('/.well-known/apple-app-site-association', (c) => {
    const { apple, appId } = c.env.settings;
    if (!apple) return c.notFound();
    const components = APP_LINK_PREFIXES.map((path) => ({ '/': `${path}*` }));
    const appIDs = [`${apple.teamId}.${appId}`];
    return c.json({ applinks: { details: [{ appIDs, components }] } });
  })
  .get('/.well-known/assetlinks.json', (c) => {
    const { androidCertFingerprints, appId } = c.env.settings;
    if (androidCertFingerprints.length === 0) return c.notFound();
    return c.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  });
