import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Refusal } from '@/core/api/errors';
import { RECORD_KINDS } from '@/core/sync/stamp';

import { ownerColumn } from './profiles';

/** When each synced record last changed. A deleted record leaves only its row here. */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    profileId: ownerColumn(),
    kind: text('kind', { enum: RECORD_KINDS }).notNull(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    /** The stamp of the server's version that this one is, or was made from. */
    baseUpdatedAt: integer('base_updated_at'),
    /** The server does not have this version yet. */
    unsent: integer('unsent', { mode: 'boolean' }).notNull().default(true),
    /** Why the server would not take this version. */
    refusal: text('refusal', { mode: 'json' }).$type<Refusal>(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.kind, table.id] }),
    index('record_versions_unsent').on(table.profileId, table.unsent, table.refusal, table.kind),
  ],
);
