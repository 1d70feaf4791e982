import { eq } from 'drizzle-orm';

import type { SyncReply, SyncRequest } from '@/core/api/sync';
import { transact } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { recordVersions } from '@/db/schema/record-versions';
import { callApi } from '@/lib/api/call-api';
import { loadProfile } from '@/lib/profiles/active-profile';
import { readProfile } from '@/lib/profiles/profile-rows';

import { correctClock, uploadAgain } from './corrections';
import { applyReply } from './incoming';
import { readOutgoing } from './outgoing';
import { hasVersions, refusedOf, waitingOf } from './unsent';

/** A full batch on a slow connection, yet well within the server's tolerance of a late clock. */
const TIMEOUT_MS = 30_000;

/** One request and its reply. Tells whether there is more to do. */
async function exchange(owner: number): Promise<boolean> {
  const profile = await readProfile(owner);
  if (!profile?.signedIn) return false;
  const isWaiting = await hasVersions(waitingOf(owner));
  const changes = isWaiting ? await transact((tx) => readOutgoing(tx, owner)) : [];
  const body: SyncRequest = {
    cursor: profile.cursor,
    sentAt: Date.now() + profile.clockSkewMs,
    changes,
  };
  const options = { profile, body, timeoutMs: TIMEOUT_MS };
  const reply = await callApi<SyncReply>('POST', '/sessions/sync', options);
  const { cursor, databaseId, clockOff, startOver, records, results } = reply;

  // Every transaction makes the screens read again, so an empty reply gets none.
  if (changes.length > 0 || clockOff || startOver || cursor !== profile.cursor) {
    await transact(async (tx) => {
      // The account may have been deleted, or signed in to afresh, during the request.
      const current = await readProfile(owner, tx);
      if (current?.userId !== profile.userId || current.clockSkewMs !== profile.clockSkewMs) return;
      if (startOver) await uploadAgain(tx, owner);
      if (clockOff) await correctClock(tx, owner, reply.serverTime - body.sentAt);
      await applyReply(tx, owner, changes, reply);
      await tx.update(profiles).set({ cursor, databaseId }).where(eq(profiles.id, owner));
    });
  }
  const winners = results.filter(({ status }) => status === 'superseded');
  if ([...records, ...winners].some(({ kind }) => kind === 'settings')) await loadProfile();
  return reply.hasMore || hasVersions(waitingOf(owner));
}

async function exchangeAll(owner: number): Promise<void> {
  while (await exchange(owner));
}

/** Pushes and pulls until both sides agree. Calls must not overlap: use `syncNow`. */
export async function syncProfile(owner: number, { retryRefused = false } = {}): Promise<void> {
  const hasRefused = retryRefused && (await hasVersions(refusedOf(owner)));
  await exchangeAll(owner);
  if (!hasRefused) return;
  // Only now that the server answers, so that being offline does not wipe its reasons.
  await transact((tx) =>
    tx.update(recordVersions).set({ refusal: null }).where(refusedOf(owner)).run(),
  );
  await exchangeAll(owner);
}
