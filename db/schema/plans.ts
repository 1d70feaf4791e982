import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalDate } from '@/core/calendar';
import type { PlanTerms } from '@/core/plans/plan';

import { ownerColumn } from './profiles';

export const plans = sqliteTable(
  'plans',
  {
    profileId: ownerColumn(),
    id: text('id').notNull(),
    createdAt: integer('created_at').notNull(),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at'),
    stayWeeks: text('stay_weeks', { mode: 'json' }).$type<LocalDate[]>().notNull(),
    /** Their fields differ by type of plan, and no query looks inside them. */
    terms: text('terms', { mode: 'json' }).$type<PlanTerms>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.id] })],
);
