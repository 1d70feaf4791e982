import { and, eq, sql } from 'drizzle-orm';

import type { Session } from '@/core/sessions/session';
import { db, transact, type Transaction } from '@/db/connection';
import { healthExports } from '@/db/schema/health-exports';
import { recordVersions } from '@/db/schema/record-versions';
import { sessions } from '@/db/schema/sessions';
import { activeProfileId } from '@/lib/profiles/active-profile';

/** A session whose workout is missing or out of date. `session` is `null` once it is deleted. */
export type DueExport = {
  id: string;
  stamp: number;
  session: Pick<Session, 'activity' | 'startedAt' | 'durationSec'> | null;
};

/**
 * A session was logged on this phone if its first version did not come from the server. A trigger
 * notes that in the transaction that saves it, whichever way it is saved, and before sync can
 * make it look like any other.
 */
const ENROL_NEW_SESSIONS = sql`
  create trigger if not exists enrol_for_health after insert on record_versions
  when new.kind = 'session' and new.base_updated_at is null
  begin
    insert into health_exports (session_id)
    select id from sessions where profile_id = new.profile_id and id = new.id and source != 'import'
    on conflict do nothing;
  end`;

export async function enrolNewSessions(tx: Transaction, isOn: boolean): Promise<void> {
  await tx.run(isOn ? ENROL_NEW_SESSIONS : sql`drop trigger if exists enrol_for_health`);
}

export function readDueExports(): Promise<DueExport[]> {
  const { sessionId, writtenStamp } = healthExports;
  const { profileId, kind, id, deleted, updatedAt } = recordVersions;
  const { activity, startedAt, durationSec } = sessions;
  return (
    db
      .select({ id, stamp: updatedAt, session: { activity, startedAt, durationSec } })
      .from(healthExports)
      // Unlike an inner join, this makes SQLite walk the ledger rather than the whole log.
      .crossJoin(recordVersions)
      .leftJoin(sessions, and(eq(sessions.profileId, profileId), eq(sessions.id, id)))
      .where(
        and(
          eq(profileId, activeProfileId()),
          eq(kind, 'session'),
          eq(id, sessionId),
          sql`${writtenStamp} is not iif(${deleted}, null, ${updatedAt})`,
        ),
      )
  );
}

/** A deleted session stays in the ledger, so that Undo writes it again. */
export async function markExported({ id, stamp, session }: DueExport): Promise<void> {
  await transact((tx) =>
    tx
      .update(healthExports)
      .set({ writtenStamp: session && stamp })
      .where(eq(healthExports.sessionId, id))
      .run(),
  );
}
