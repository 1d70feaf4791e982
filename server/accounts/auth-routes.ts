import { and, eq } from 'drizzle-orm';
import { Hono } from 'hono';

import type { Me, SignInReply, SignUpReply } from '@/core/api/account';
import { recoverSchema, signInSchema, signUpSchema } from '@/core/api/account-schema';
import type { Db } from '@/server/db/database';
import { withUsersLocked } from '@/server/db/lock-users';
import { tokens, users } from '@/server/db/schema/users';
import type { ApiContext, Env } from '@/server/http/env';
import { refusal } from '@/server/http/errors';
import { readBody } from '@/server/http/input';

import { limitAddress, limitGuesses } from './rate-limits';
import { hashPassword, hashRecoveryCode, matchesPassword, newRecoveryCode } from './secrets';
import { issueToken, meColumns } from './tokens';

async function admit(c: ApiContext, tx: Db, user: Me): Promise<SignInReply> {
  const token = await issueToken(tx, user.id);
  return { token, user, databaseId: c.var.databaseId, serverTime: Date.now() };
}

/** The ways to get a token. */
export const authRoutes = new Hono<Env>();

authRoutes.post('/auth/signup', async (c) => {
  const { handle, password, displayName = handle } = await readBody(c, signUpSchema);
  await limitAddress(c);
  const recoveryCode = newRecoveryCode();
  const passwordHash = await hashPassword(password);
  const recoveryHash = hashRecoveryCode(recoveryCode);

  const reply = await c.var.db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ handle, displayName, passwordHash, recoveryHash, createdAt: Date.now() })
      .onConflictDoNothing()
      .returning(meColumns);
    if (!user) throw refusal('handle_taken');
    return admit(c, tx, user);
  });
  return c.json({ ...reply, recoveryCode } satisfies SignUpReply, 201);
});

authRoutes.post('/auth/signin', async (c) => {
  const { handle, password } = await readBody(c, signInSchema);
  const reply = await limitGuesses(c, `password:${handle}`, async () => {
    const [known] = await c.var.db.select().from(users).where(eq(users.handle, handle));
    const matches = await matchesPassword(password, known?.passwordHash);
    if (!known || !matches) throw refusal('wrong_credentials');

    return withUsersLocked(c.var.db, [known.id], async (tx) => {
      // A recovery may have replaced the password while it was being checked.
      const [user] = await tx
        .select(meColumns)
        .from(users)
        .where(and(eq(users.id, known.id), eq(users.passwordHash, known.passwordHash)));
      if (!user) throw refusal('wrong_credentials');
      return admit(c, tx, user);
    });
  });
  return c.json(reply);
});

authRoutes.post('/auth/recover', async (c) => {
  const { handle, password, recoveryCode: given } = await readBody(c, recoverSchema);
  const recoveryCode = newRecoveryCode();
  const reply = await limitGuesses(c, `recovery:${handle}`, async () => {
    const passwordHash = await hashPassword(password);
    return c.var.db.transaction(async (tx) => {
      const [user] = await tx
        .update(users)
        .set({ passwordHash, recoveryHash: hashRecoveryCode(recoveryCode) })
        .where(and(eq(users.handle, handle), eq(users.recoveryHash, hashRecoveryCode(given))))
        .returning(meColumns);
      if (!user) throw refusal('wrong_recovery_code');
      await tx.delete(tokens).where(eq(tokens.userId, user.id));
      return admit(c, tx, user);
    });
  });
  return c.json({ ...reply, recoveryCode } satisfies SignUpReply);
});
