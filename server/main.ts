import { serve } from '@hono/node-server';

import { webApp } from './web-app';

const port = Number(process.env.PORT ?? 8080);

serve({ fetch: webApp('dist/web').fetch, hostname: '127.0.0.1', port }, (address) =>
  console.log(`Rime is running at http://localhost:${address.port}`),
);
