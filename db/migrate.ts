import type { SQLiteDatabase } from 'expo-sqlite';

import bundled from '@/drizzle/migrations';

import { DatabaseUnavailableError } from './errors';

/** Applies the missing migrations in one transaction, so a failure leaves the data as it was. */
export async function migrate(
  sqlite: SQLiteDatabase,
  scripts: string[] = Object.values(bundled.migrations),
): Promise<void> {
  const row = await sqlite.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const applied = row?.user_version ?? 0;
  if (applied > scripts.length) throw new DatabaseUnavailableError('newerData');
  if (applied === scripts.length) return;

  await sqlite.withTransactionAsync(() =>
    sqlite.execAsync(
      [...scripts.slice(applied), `PRAGMA user_version = ${scripts.length}`].join(';\n'),
    ),
  );
}
