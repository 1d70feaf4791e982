import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { ROLES } from '@/core/groups/group';
import type { MeetingPlace } from '@/core/places/meeting-place';

import { instant, userColumn } from './users';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- drizzle's builder types */

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A copy with no foreign key, since a place goes when its owner deletes it or their account. */
export const placeCopy = () => jsonb('place').$type<MeetingPlace>();

/** Ties a row to a group. Deleting the group removes every such row. */
export const groupColumn = () =>
  uuid('group_id').references(() => groups.id, { onDelete: 'cascade' });

/** A group belongs to its members, and its owner is one of them. */
export const groups = pgTable(
  'groups',
  {
    id: uuid('id').primaryKey(),
    name: text('name').notNull(),
    place: placeCopy(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index('groups_by_age').on(table.createdAt, table.id)],
);

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: groupColumn().notNull(),
    userId: userColumn(),
    role: text('role', { enum: ROLES }).notNull(),
    joinedAt: instant('joined_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_by_age').on(table.groupId, table.joinedAt, table.userId),
    index('group_members_by_user').on(table.userId),
    uniqueIndex('group_members_one_owner')
      .on(table.groupId)
      .where(sql`${table.role} = 'owner'`),
  ],
);

/** Anyone can join a group, so a removal has to be remembered to have any effect. */
export const groupRemovals = pgTable(
  'group_removals',
  {
    groupId: groupColumn().notNull(),
    userId: userColumn(),
    removedAt: instant('removed_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_removals_by_user').on(table.userId),
  ],
);

export const groupLogos = pgTable('group_logos', {
  id: uuid('id').primaryKey().defaultRandom(),
  groupId: groupColumn().notNull().unique(),
  webp: bytes('webp').notNull(),
});

export const recurringDips = pgTable(
  'recurring_dips',
  {
    id: uuid('id').primaryKey(),
    groupId: groupColumn().notNull(),
    /** Gives the days. The clock time is `time` in `timeZone`. */
    rrule: text('rrule').notNull(),
    time: text('time').notNull(),
    timeZone: text('time_zone').notNull(),
    place: placeCopy().notNull(),
  },
  (table) => [index('recurring_dips_by_group').on(table.groupId)],
);

export const groupMessages = pgTable(
  'group_messages',
  {
    id: uuid('id').primaryKey(),
    groupId: groupColumn().notNull(),
    userId: userColumn(),
    /** Wiped when the message is removed. The row stays, so that a retry cannot bring it back. */
    text: text('text'),
    sentAt: instant('sent_at').notNull(),
  },
  (table) => [
    index('group_messages_by_age').on(table.groupId, table.sentAt, table.id),
    index('group_messages_by_user').on(table.userId),
  ],
);
