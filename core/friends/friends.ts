import type { Person } from '@/core/api/account';
import type { Session } from '@/core/sessions/session';

/** Accepted friends and sent requests count together. */
export const FREE_FRIENDS = 5;

/** `sent` and `received` are requests, and `blocked` is someone whom the user has blocked. */
export const LISTED_RELATIONS = ['friend', 'sent', 'received', 'blocked'] as const;
export type ListedRelation = (typeof LISTED_RELATIONS)[number];

/** What someone is to the user. */
export type Relation = ListedRelation | 'self' | 'none';

export type Contact = Person & { relation: Relation };

/** All that a friend may see of a session. */
export type SharedSession = Pick<
  Session,
  | 'id'
  | 'activity'
  | 'startedAt'
  | 'utcOffsetMin'
  | 'durationSec'
  | 'waterTemp'
  | 'airTemp'
  | 'saunaTemp'
>;

export type FeedItem = SharedSession & {
  person: Person;
  /** Only a public place is named. */
  placeName: string | null;
  /** The user has sent a snowflake for it. */
  cheered: boolean;
};

/** `POST /snowflakes`. */
export type SnowflakeRequest = { sessionId: string };

export const SNOWFLAKE_BOXES = ['received', 'sent'] as const;
export type SnowflakeBox = (typeof SNOWFLAKE_BOXES)[number];

export type Snowflake = {
  id: string;
  /** The sender of a received snowflake, and the receiver of a sent one. */
  person: Person;
  session: Pick<SharedSession, 'id' | 'activity' | 'startedAt' | 'utcOffsetMin'>;
  sentAt: number;
};
