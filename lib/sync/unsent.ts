import { and, count, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { db } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';

const { profileId, unsent, refusal } = recordVersions;

/** Changes that the next sync will send. */
export function waitingOf(owner: number): SQL | undefined {
  return and(eq(profileId, owner), eq(unsent, true), isNull(refusal));
}

/** Changes that the server would not take. They stay on the phone and hold up nothing. */
export function refusedOf(owner: number): SQL | undefined {
  return and(eq(profileId, owner), eq(unsent, true), isNotNull(refusal));
}

export async function hasVersions(where: SQL | undefined): Promise<boolean> {
  return (await db.select({ profileId }).from(recordVersions).where(where).limit(1)).length > 0;
}

export async function countVersions(where: SQL | undefined): Promise<number> {
  const [row] = await db.select({ total: count() }).from(recordVersions).where(where);
  return row?.total ?? 0;
}
