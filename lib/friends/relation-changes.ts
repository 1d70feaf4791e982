import type { Person } from '@/core/api/account';
import type { Relation } from '@/core/friends/friends';
import { callApi } from '@/lib/api/call-api';

const part = ({ id }: Person): Promise<void> => callApi('DELETE', `/friends/${id}`);

export const RELATION_CHANGES = {
  add: ({ id }) => callApi('POST', '/friends/requests', { body: { personId: id } }),
  accept: ({ id }) => callApi('POST', `/friends/${id}/accept`),
  decline: part,
  withdraw: part,
  remove: part,
  block: ({ id }) => callApi('PUT', `/friends/${id}/block`),
  unblock: ({ id }) => callApi('DELETE', `/friends/${id}/block`),
} satisfies Record<string, (person: Person) => Promise<void>>;

export type RelationChange = keyof typeof RELATION_CHANGES;

/** What can be done about someone, the likeliest first. */
export const CHANGES_FROM: Record<Relation, RelationChange[]> = {
  self: [],
  none: ['add', 'block'],
  received: ['accept', 'decline', 'block'],
  sent: ['withdraw', 'block'],
  friend: ['remove', 'block'],
  blocked: ['unblock'],
};
