import { bigint, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { RECORD_KINDS } from '@/core/sync/stamp';

import { instant, userColumn } from './users';

/** The latest version of everything that a person syncs. Only its owner ever reads a row. */
export const syncRecords = pgTable(
  'sync_records',
  {
    userId: userColumn(),
    kind: text('kind', { enum: RECORD_KINDS }).notNull(),
    id: text('id').notNull(),
    updatedAt: instant('updated_at').notNull(),
    /** Counts this user's changes. Phones pull in this order. */
    seq: bigint('seq', { mode: 'number' }).notNull(),
    /** JSON, or null once deleted. Not jsonb, which refuses some characters that a note can hold. */
    data: text('data'),
    /** The hash of a watch session's `externalId`. It outlives a deletion. */
    externalKey: text('external_key'),
    /** Fingerprints of the phone whose contents these are, and of the latest uploads taken. */
    author: text('author'),
    uploads: text('uploads').array().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    uniqueIndex('sync_records_in_order').on(table.userId, table.seq),
    uniqueIndex('sync_records_by_external_key').on(table.userId, table.externalKey),
  ],
);

/** A row for each sync that wrote. A cursor names one, so a restored backup lacks later cursors. */
export const syncCommits = pgTable(
  'sync_commits',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: userColumn(),
    lastSeq: bigint('last_seq', { mode: 'number' }).notNull(),
  },
  (table) => [uniqueIndex('sync_commits_in_order').on(table.userId, table.lastSeq)],
);
