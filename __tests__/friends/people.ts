import type { TestServer, TestUser } from '../helpers/server';

export const signUpAll = (server: TestServer, ...handles: string[]) =>
  Promise.all(handles.map((handle) => server.signUp(handle)));

export const ask = (from: TestUser, to: { id: string }) =>
  from.post('/friends/requests', { personId: to.id });

export async function befriend(one: TestUser, other: TestUser) {
  await ask(one, other);
  expect((await other.post(`/friends/${one.id}/accept`)).status).toBe(204);
}

export const itemsAt = async (user: TestUser, path: string) => (await user.get(path)).body.items;

export const statusesOf = async (replies: Promise<{ status: number }>[]) =>
  (await Promise.all(replies)).map(({ status }) => status).sort();
