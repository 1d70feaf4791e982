import { eq } from 'drizzle-orm';
import { createMiddleware } from 'hono/factory';

import type { Db } from '@/server/db/database';
import { personColumns, tokens, users } from '@/server/db/schema/users';
import type { ApiContext, Env } from '@/server/http/env';
import { refusal } from '@/server/http/errors';

import { newToken, sha256 } from './secrets';

export const meColumns = { ...personColumns, isPro: users.isPro, createdAt: users.createdAt };

export async function issueToken(db: Db, userId: string): Promise<string> {
  const token = newToken();
  await db.insert(tokens).values({ hash: sha256(token), userId, createdAt: Date.now() });
  return token;
}

export function presentedTokenHash(c: ApiContext): string {
  return sha256(c.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '');
}

export const requireUser = createMiddleware<Env>(async (c, next) => {
  const [user] = await c.var.db
    .select(meColumns)
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(eq(tokens.hash, presentedTokenHash(c)));
  if (!user) throw refusal('unauthorized');
  c.set('user', user);
  await next();
});
