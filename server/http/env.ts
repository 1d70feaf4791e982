import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

import type { Me } from '@/core/api/account';
import type { RateLimits } from '@/server/accounts/rate-limits';
import type { Config } from '@/server/config';
import type { Db } from '@/server/db/database';

/** What a route finds in `c.var`. Only the open routes, mounted first in app.ts, lack `user`. */
export type Env = {
  Bindings: HttpBindings;
  Variables: { db: Db; databaseId: string; config: Config; limits: RateLimits; user: Me };
};

export type ApiContext = Context<Env>;
