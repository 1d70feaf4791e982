import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
  },
  (table) => [primaryKey({ columns: [table.profileId, table.kind, table.id] })],
);
