import { Hono } from 'hono';

import linkedPaths from '@/core/api/linked-paths.json';

import type { Config } from './config';

/** The files by which iOS and Android check that this domain's links may open the app. */
export function appLinks({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Config): Hono {
  const app = new Hono().basePath('/.well-known');
  if (APP_ID && APPLE_TEAM_ID) {
    const details = [
      {
        appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
        components: linkedPaths.map((prefix) => ({ '/': `${prefix}*` })),
      },
    ];
    app.get('/apple-app-site-association', (c) => c.json({ applinks: { details } }));
  }
  if (APP_ID && ANDROID_CERT_SHA256) {
    const fingerprints = ANDROID_CERT_SHA256.split(',').map((each) => each.trim());
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: fingerprints,
    };
    app.get('/assetlinks.json', (c) =>
      c.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }
  return app.get('*', (c) => c.notFound());
}
