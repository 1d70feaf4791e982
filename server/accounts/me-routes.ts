import { eq } from 'drizzle-orm';
import { Hono } from 'hono';

import type { Me } from '@/core/api/account';
import { deleteMeSchema, updateMeSchema } from '@/core/api/account-schema';
import { tokens, users } from '@/server/db/schema/users';
import type { Env } from '@/server/http/env';
import { refusal } from '@/server/http/errors';
import { readBody } from '@/server/http/input';

import { deleteAccount } from './delete-account';
import { limitGuesses } from './rate-limits';
import { matchesPassword } from './secrets';
import { presentedTokenHash } from './tokens';

export const meRoutes = new Hono<Env>();

meRoutes.get('/me', (c) => c.json(c.var.user));

meRoutes.put('/me', async (c) => {
  const { db, user } = c.var;
  const { displayName } = await readBody(c, updateMeSchema);
  await db.update(users).set({ displayName }).where(eq(users.id, user.id));
  return c.json({ ...user, displayName } satisfies Me);
});

meRoutes.delete('/me', async (c) => {
  const { db, user } = c.var;
  const { password } = await readBody(c, deleteMeSchema);
  await limitGuesses(c, `password:${user.handle}`, async () => {
    const [row] = await db.select().from(users).where(eq(users.id, user.id));
    if (!(await matchesPassword(password, row?.passwordHash))) throw refusal('wrong_password');
  });
  await deleteAccount(db, user.id);
  return c.body(null, 204);
});

meRoutes.post('/auth/signout', async (c) => {
  await c.var.db.delete(tokens).where(eq(tokens.hash, presentedTokenHash(c)));
  return c.body(null, 204);
});
