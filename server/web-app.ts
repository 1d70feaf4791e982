import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';

/** The exporter puts a hash in these files' names, so they never change. */
const HASHED = ['/_expo/*', '/assets/*'];

/** A missing file is never cached: another process may already have the release that holds it. */
function cached(policy: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    c.header('Cache-Control', c.res.ok ? policy : 'no-store');
  };
}

/** Serves the exported web app. Any other address is one of its screens. */
export function webApp(root: string): Hono {
  const app = new Hono();
  const file = serveStatic({ root });
  for (const pattern of HASHED) {
    app.get(pattern, cached('public, max-age=31536000, immutable'), file, (c) => c.notFound());
  }
  return app.get('*', cached('no-cache'), file, serveStatic({ root, path: 'index.html' }));
}
