import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { authRoutes } from './accounts/auth-routes';
import { meRoutes } from './accounts/me-routes';
import { createRateLimits } from './accounts/rate-limits';
import { requireUser } from './accounts/tokens';
import { billingPlanRoutes, billingRoutes } from './billing/routes';
import type { Config } from './config';
import type { Database } from './db/database';
import { databaseIdOf } from './db/identity';
import { eventRoutes } from './events/routes';
import { friendRoutes } from './friends/routes';
import { logoRoutes } from './groups/logos';
import { groupRoutes } from './groups/routes';
import { limitBody } from './http/body-limit';
import type { Env } from './http/env';
import { refusal, replyWithError } from './http/errors';
import { placeRoutes } from './places/routes';
import { syncRoutes } from './sync/routes';

/** The API, under `/api`. */
export async function createApp(database: Database, config: Config): Promise<Hono<Env>> {
  const databaseId = await databaseIdOf(database.db);
  const limits = createRateLimits(database, config);
  const app = new Hono<Env>().basePath('/api').onError(replyWithError);

  // The web app can be pointed at another server. There are no cookies for a page to borrow.
  app.use(cors({ maxAge: 7200 }));
  app.use(limitBody);
  app.use((c, next) => {
    c.set('db', database.db);
    c.set('databaseId', databaseId);
    c.set('config', config);
    c.set('limits', limits);
    c.header('Cache-Control', 'no-store');
    return next();
  });

  app.get('/health', async (c) => {
    await database.query('select 1');
    return c.json({ ok: true });
  });
  app.route('/', authRoutes);
  app.route('/', billingPlanRoutes);
  app.route('/', logoRoutes);

  // Every route from here on needs a token.
  app.use(requireUser);
  app.route('/', meRoutes);
  app.route('/', billingRoutes);
  app.route('/', syncRoutes);
  app.route('/', placeRoutes);
  app.route('/', friendRoutes);
  app.route('/', groupRoutes);
  app.route('/', eventRoutes);
  return app.all('*', (c) => replyWithError(refusal('not_found'), c));
}
