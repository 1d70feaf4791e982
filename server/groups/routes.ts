import { Hono } from 'hono';

import {
  groupSchema,
  messageSchema,
  newDipSchema,
  newGroupSchema,
  roleSchema,
} from '@/core/groups/group-schema';
import { listGroupEvents } from '@/server/events/event-reads';
import type { Env } from '@/server/http/env';
import { readBody, readId } from '@/server/http/input';

import { seatOf } from './access';
import { addDip, listDips, removeDip } from './dips';
import { listGroups, readGroup } from './group-reads';
import { createGroup, editGroup } from './group-writes';
import { leaveGroup } from './leaving';
import { giveRole, joinGroup, letBack, listMembers, listRemoved, removeMember } from './members';
import { listMessages, removeMessage, sendMessage } from './messages';

export const groupRoutes = new Hono<Env>().basePath('/groups');

groupRoutes.get('/', async (c) => c.json(await listGroups(c)));

groupRoutes.post('/', async (c) => {
  const { id, ...request } = await readBody(c, newGroupSchema);
  const seat = { groupId: id, userId: c.var.user.id };
  await createGroup(c.var.db, seat, request);
  return c.json(await readGroup(c.var.db, seat), 201);
});

groupRoutes.get('/:id', async (c) => c.json(await readGroup(c.var.db, seatOf(c))));

groupRoutes.put('/:id', async (c) => {
  await editGroup(c.var.db, seatOf(c), await readBody(c, groupSchema));
  return c.json(await readGroup(c.var.db, seatOf(c)));
});

groupRoutes.post('/:id/join', async (c) => {
  await joinGroup(c.var.db, seatOf(c));
  return c.body(null, 204);
});

groupRoutes.post('/:id/leave', async (c) => {
  await leaveGroup(c.var.db, seatOf(c));
  return c.body(null, 204);
});

groupRoutes.get('/:id/members', async (c) => c.json(await listMembers(c, seatOf(c))));

groupRoutes.put('/:id/members/:memberId', async (c) => {
  const { role } = await readBody(c, roleSchema);
  await giveRole(c.var.db, seatOf(c), readId(c, 'memberId'), role);
  return c.body(null, 204);
});

groupRoutes.get('/:id/removed', async (c) => c.json(await listRemoved(c, seatOf(c))));

groupRoutes.get('/:id/events', async (c) => c.json(await listGroupEvents(c, readId(c))));

groupRoutes.get('/:id/dips', async (c) => c.json(await listDips(c.var.db, readId(c))));

groupRoutes.post('/:id/dips', async (c) => {
  await addDip(c.var.db, seatOf(c), await readBody(c, newDipSchema));
  return c.body(null, 204);
});

groupRoutes.get('/:id/messages', async (c) => c.json(await listMessages(c, seatOf(c))));

groupRoutes.post('/:id/messages', async (c) => {
  await sendMessage(c.var.db, seatOf(c), await readBody(c, messageSchema));
  return c.body(null, 204);
});

const REMOVALS = {
  members: removeMember,
  removed: letBack,
  dips: removeDip,
  messages: removeMessage,
};

for (const [list, remove] of Object.entries(REMOVALS)) {
  groupRoutes.delete(`/:id/${list}/:itemId`, async (c) => {
    await remove(c.var.db, seatOf(c), readId(c, 'itemId'));
    return c.body(null, 204);
  });
}
