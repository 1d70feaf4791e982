import { Hono } from 'hono';

import {
  friendListQuery,
  peopleQuery,
  personIdSchema,
  snowflakeQuery,
  snowflakeSchema,
} from '@/core/friends/friend-schema';
import { challengeRoutes } from '@/server/challenges/routes';
import type { Env } from '@/server/http/env';
import { readBody, readId, readQuery } from '@/server/http/input';

import { listContacts } from './contact-lists';
import { readFeed } from './feed';
import { acceptFriend, block, removeFriend, requestFriend, unblock } from './friendships';
import { contactByHandle, searchPeople } from './people';
import { listSnowflakes, sendSnowflake } from './snowflakes';

export const friendRoutes = new Hono<Env>().route('/', challengeRoutes);

friendRoutes.get('/people', async (c) =>
  c.json(await searchPeople(c.var.db, c.var.user.id, readQuery(c, peopleQuery))),
);

friendRoutes.get('/people/:handle', async (c) =>
  c.json(await contactByHandle(c.var.db, c.var.user.id, c.req.param('handle'))),
);

friendRoutes.get('/friends', async (c) =>
  c.json(await listContacts(c, readQuery(c, friendListQuery).relation)),
);

friendRoutes.get('/friends/feed', async (c) => c.json(await readFeed(c)));

friendRoutes.post('/friends/requests', async (c) => {
  const { personId } = await readBody(c, personIdSchema);
  await requestFriend(c.var.db, { userId: c.var.user.id, otherId: personId });
  return c.body(null, 204);
});

const RELATION_CHANGES = [
  ['POST', '/friends/:id/accept', acceptFriend],
  ['DELETE', '/friends/:id', removeFriend],
  ['PUT', '/friends/:id/block', block],
  ['DELETE', '/friends/:id/block', unblock],
] as const;

for (const [method, path, change] of RELATION_CHANGES) {
  friendRoutes.on(method, path, async (c) => {
    await change(c.var.db, { userId: c.var.user.id, otherId: readId(c) });
    return c.body(null, 204);
  });
}

friendRoutes.get('/snowflakes', async (c) =>
  c.json(await listSnowflakes(c, readQuery(c, snowflakeQuery).box)),
);

friendRoutes.post('/snowflakes', async (c) => {
  const { sessionId } = await readBody(c, snowflakeSchema);
  await sendSnowflake(c.var.db, c.var.user.id, sessionId);
  return c.body(null, 204);
});
