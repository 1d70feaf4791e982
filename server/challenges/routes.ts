import { Hono } from 'hono';

import { newChallengeSchema } from '@/core/challenges/challenge-schema';
import { personIdSchema } from '@/core/friends/friend-schema';
import type { Env } from '@/server/http/env';
import { readBody, readId } from '@/server/http/input';

import { listChallenges, readChallenge, readLeaderboard } from './challenge-reads';
import { createChallenge, invite, joinChallenge, leaveChallenge } from './challenge-writes';

export const challengeRoutes = new Hono<Env>().basePath('/challenges');

challengeRoutes.get('/', async (c) => c.json(await listChallenges(c)));

challengeRoutes.post('/', async (c) => {
  const { db, user } = c.var;
  const request = await readBody(c, newChallengeSchema);
  await createChallenge(db, user.id, request);
  return c.json(await readChallenge(db, user.id, request.id), 201);
});

challengeRoutes.get('/:id', async (c) =>
  c.json(await readChallenge(c.var.db, c.var.user.id, readId(c))),
);

challengeRoutes.get('/:id/leaderboard', async (c) =>
  c.json(await readLeaderboard(c.var.db, c.var.user.id, readId(c))),
);

challengeRoutes.post('/:id/invitations', async (c) => {
  const { personId } = await readBody(c, personIdSchema);
  await invite(c.var.db, c.var.user.id, readId(c), personId);
  return c.body(null, 204);
});

challengeRoutes.post('/:id/join', async (c) => {
  await joinChallenge(c.var.db, c.var.user.id, readId(c));
  return c.body(null, 204);
});

challengeRoutes.post('/:id/leave', async (c) => {
  await leaveChallenge(c.var.db, c.var.user.id, readId(c));
  return c.body(null, 204);
});
