import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { Session } from '@/core/sessions/session';
import { db, transact, type Transaction } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';
import { watchInbox } from '@/db/schema/watch-inbox';
import { isSubscribed } from '@/lib/billing/subscription';
import { activeProfileId, LOCAL_PROFILE_ID, useProfile } from '@/lib/profiles/active-profile';
import { writeSessions } from '@/lib/sessions/session-writes';

/** What arrived with nobody signed in goes to whoever subscribes on this phone. */
function waitingFor(profileId: number): SQL {
  return inArray(watchInbox.profileId, [profileId, LOCAL_PROFILE_ID]);
}

export function countWaiting(): Promise<number> {
  return db.$count(watchInbox, waitingFor(activeProfileId()));
}

export async function putInInbox(session: Session & { externalId: string }): Promise<void> {
  const row = { profileId: activeProfileId(), externalId: session.externalId, session };
  await transact((tx) => tx.insert(watchInbox).values(row).onConflictDoNothing().run());
}

/** A version 8 UUID that is the same on each of a person's phones, and differs between people. */
async function sessionIdOf(userId: string, externalId: string): Promise<string> {
  const hex = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${userId}:${externalId}`);
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

async function addUnlessKnown(tx: Transaction, owner: number, session: Session): Promise<void> {
  const { profileId, kind, id } = recordVersions;
  const itsVersion = and(eq(profileId, owner), eq(kind, 'session'), eq(id, session.id));
  if (await tx.select({ id }).from(recordVersions).where(itsVersion).get()) return;
  await writeSessions(tx, [session], owner);
  // Stamped with its own start, it loses to any edit or deletion that this phone has yet to pull.
  await tx.update(recordVersions).set({ updatedAt: session.startedAt }).where(itsVersion);
}

/** Moves what is waiting into a subscriber's log. */
export async function emptyInbox(): Promise<void> {
  const profile = useProfile.getState();
  if (!isSubscribed(profile) || !profile.userId) return;
  const waiting = await db.select().from(watchInbox).where(waitingFor(profile.id));
  for (const { externalId, session } of waiting) {
    const id = await sessionIdOf(profile.userId, externalId);
    await transact(async (tx) => {
      await addUnlessKnown(tx, profile.id, { ...session, id });
      await tx.delete(watchInbox).where(eq(watchInbox.externalId, externalId));
    });
  }
}
