import { inArray } from 'drizzle-orm';

import type { Db } from './database';
import { users } from './schema/users';

/**
 * Runs `work` in a transaction that waits for every other one holding any of these users, in any
 * process. Count and write inside it, and a limit holds under concurrent requests.
 */
export function withUsersLocked<Result>(
  db: Db,
  userIds: readonly string[],
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    // One order for everyone rules out deadlock. This strength lets foreign keys still be checked.
    await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
    return work(tx);
  });
}
