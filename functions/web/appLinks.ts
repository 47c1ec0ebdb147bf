import { APP_LINK_PREFIXES } from '@/lib/paths';
import { createPages } from './page';

export const appLinkFiles = createPages()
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
