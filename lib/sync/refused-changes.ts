import { and, eq } from 'drizzle-orm';

import type { Refusal } from '@/core/api/errors';
import type { Session } from '@/core/sessions/session';
import type { RecordKind } from '@/core/sync/stamp';
import { db } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';
import { sessions } from '@/db/schema/sessions';
import { activeProfileId } from '@/lib/profiles/active-profile';

import { countVersions, refusedOf, waitingOf } from './unsent';

export type RefusedChange = {
  kind: RecordKind;
  id: string;
  refusal: Refusal;
  session: Pick<Session, 'activity' | 'startedAt' | 'utcOffsetMin'> | null;
};

export type Backlog = { waiting: number; refused: number; firstRefused: RefusedChange[] };

const LISTED = 10;

/** What the server does not have yet. */
export async function readBacklog(): Promise<Backlog> {
  const owner = activeProfileId();
  const { kind, id, refusal } = recordVersions;
  const { activity, startedAt, utcOffsetMin } = sessions;
  const firstRefused = await db
    .select({ kind, id, refusal, session: { activity, startedAt, utcOffsetMin } })
    .from(recordVersions)
    .leftJoin(sessions, and(eq(sessions.profileId, owner), eq(sessions.id, id)))
    .where(refusedOf(owner))
    .limit(LISTED);
  return {
    waiting: await countVersions(waitingOf(owner)),
    refused: await countVersions(refusedOf(owner)),
    firstRefused: firstRefused as RefusedChange[],
  };
}
