import { create } from 'zustand';

import type { Session } from '@/core/sessions/session';
import { transact, type Transaction } from '@/db/connection';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { recordChanges } from '@/lib/sync/record-changes';

import { putSessionRows, removeSessionRows } from './session-rows';

/** The session that the user last saved in the form, for whatever has something to say about it. */
export const useJustSaved = create<{ session: Session | null }>(() => ({ session: null }));

/** Adds or replaces sessions as the user's own change, within the caller's transaction. */
export async function writeSessions(
  tx: Transaction,
  list: readonly Session[],
  profileId: number = activeProfileId(),
): Promise<void> {
  await putSessionRows(tx, profileId, list);
  await recordChanges(tx, { profileId, kind: 'session', ids: list.map(({ id }) => id) });
}

export function saveSession(
  session: Session,
  profileId: number = activeProfileId(),
): Promise<void> {
  return transact((tx) => writeSessions(tx, [session], profileId));
}

export function deleteSession(id: string, profileId: number = activeProfileId()): Promise<void> {
  return transact(async (tx) => {
    await removeSessionRows(tx, profileId, [id]);
    await recordChanges(tx, { profileId, kind: 'session', ids: [id], deleted: true });
  });
}
