import { Hono } from 'hono';

import { CLOCK_TOLERANCE_MS, MAX_BATCH, type SyncReply } from '@/core/api/sync';
import { presentedTokenHash } from '@/server/accounts/tokens';
import { withUsersLocked } from '@/server/db/lock-users';
import type { Env } from '@/server/http/env';
import { refusal } from '@/server/http/errors';
import { readBody } from '@/server/http/input';

import { syncRequestSchema } from './changes';
import { positionOf, pull } from './pull';
import { push } from './push';
import { keyOf } from './rows';

export const syncRoutes = new Hono<Env>().post('/sessions/sync', async (c) => {
  const { db, user, databaseId } = c.var;
  const { cursor, sentAt, changes } = await readBody(c, syncRequestSchema);
  if (changes.length > MAX_BATCH) throw refusal('batch_too_large');
  const sender = { userId: user.id, tokenHash: presentedTokenHash(c) };
  const serverTime = Date.now();
  const clockOff = Math.abs(sentAt - serverTime) > CLOCK_TOLERANCE_MS;

  // One sync at a time for each person, so that sequence numbers are committed in their order.
  const reply = await withUsersLocked(db, [user.id], async (tx): Promise<SyncReply> => {
    const position = await positionOf(tx, user.id, cursor);
    const results =
      clockOff || changes.length === 0 ? [] : await push(tx, sender, changes, serverTime);
    const page = await pull(tx, user.id, position ?? 0);
    const reported = new Set(results.filter(({ status }) => status !== 'refused').map(keyOf));
    const records = page.records.filter((record) => !reported.has(keyOf(record)));
    return {
      ...page,
      records,
      results,
      databaseId,
      serverTime,
      clockOff,
      startOver: position === null,
    };
  });
  return c.json(reply);
});
