import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** The exporter puts a hash in these files' names, so they never change. */
const HASHED = ['/_expo/*', '/assets/*'];

/** Serves the exported web app. Any other address is one of its screens. */
export function webApp(root: string): Hono {
  const app = new Hono();
  const cached = (policy: string, path?: string): ReturnType<typeof serveStatic> =>
    serveStatic({ root, path, onFound: (_, c) => c.header('Cache-Control', policy) });

  for (const pattern of HASHED) {
    app.get(pattern, cached('public, max-age=31536000, immutable'), (c) => c.notFound());
  }
  return app.get('*', cached('no-cache'), cached('no-cache', 'index.html'));
}
