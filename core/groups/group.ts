import type { Person } from '@/core/api/account';
import type { MeetingPlace } from '@/core/places/meeting-place';

export const GROUP_NAME_MAX_LENGTH = 60;
export const MESSAGE_MAX_LENGTH = 1000;
export const MAX_LOGO_BYTES = 1024 * 1024;
/** The side of a stored logo, in pixels. */
export const LOGO_SIDE = 256;

/** From the least say to the most. */
export const ROLES = ['member', 'admin', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export type Group = {
  id: string;
  name: string;
  /** A path on the server that needs no token. A new logo gets a new path. */
  logoUrl: string | null;
  place: MeetingPlace | null;
  memberCount: number;
  /** The user's role, or `null` outside the group. */
  role: Role | null;
};

export type Member = Person & { role: Role };

export type Message = { id: string; person: Person; text: string; sentAt: number };

/** `POST /groups/:id/messages`, with the `id` that the write queue adds. */
export type MessageRequest = { text: string };

/** Owners and admins edit the group, plan its dips and events, and remove messages. */
export function isOrganiser(role: Role | null): boolean {
  return role === 'owner' || role === 'admin';
}

/** Someone can be removed only by a person with more say. */
export function outranks(role: Role | null, other: Role): boolean {
  return role !== null && ROLES.indexOf(role) > ROLES.indexOf(other);
}

/** The most that a request with a logo can weigh: the picture in base64, and the other fields. */
export const MAX_GROUP_BODY_BYTES = Math.ceil(MAX_LOGO_BYTES / 3) * 4 + 4096;
