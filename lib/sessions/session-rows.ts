import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import { localDateOf, mondayOf } from '@/core/calendar';
import { longestStay, secondsIn, type Session } from '@/core/sessions/session';
import type { Transaction } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';
import { inBatches, upsert } from '@/db/upsert';
import { activeProfileId } from '@/lib/profiles/active-profile';

const { profileId, localDate, monday, coldSec, heatSec, longestColdSec, ...ownColumns } =
  getTableColumns(sessions);

/** Selecting these gives a `Session`. */
export const sessionColumns = ownColumns;

/** The `where` of every read: the active profile's sessions, narrowed by any conditions. */
export function ownSessions(...conditions: (SQL | undefined)[]): SQL | undefined {
  return and(eq(profileId, activeProfileId()), ...conditions);
}

function toRow(owner: number, session: Session): typeof sessions.$inferInsert {
  const date = localDateOf(session);
  return {
    ...session,
    profileId: owner,
    localDate: date,
    monday: mondayOf(date),
    coldSec: secondsIn(session, 'cold'),
    heatSec: secondsIn(session, 'heat'),
    longestColdSec: longestStay(session, 'cold'),
  };
}

/** Stores rows without stamping them, as when they come from the server. */
export function putSessionRows(
  tx: Transaction,
  owner: number,
  list: readonly Session[],
): Promise<void> {
  const rows = list.map((session) => toRow(owner, session));
  return upsert(tx, sessions, [profileId, sessions.id], rows);
}

export async function removeSessionRows(
  tx: Transaction,
  owner: number,
  ids: readonly string[],
): Promise<void> {
  for (const batch of inBatches(ids)) {
    await tx.delete(sessions).where(and(eq(profileId, owner), inArray(sessions.id, batch)));
  }
}
