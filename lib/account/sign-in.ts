import { eq } from 'drizzle-orm';

import type { RecoverRequest, SignInReply, SignInRequest, SignUpReply } from '@/core/api/account';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { SETTINGS_ID } from '@/core/sync/record';
import { transact, type Transaction } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { sendRequest } from '@/lib/api/send-request';
import { saveToken } from '@/lib/api/token-store';
import {
  chosenProfileId,
  loadProfile,
  LOCAL_PROFILE_ID,
  useProfile,
  type Profile,
} from '@/lib/profiles/active-profile';
import { correctClock, uploadAgain } from '@/lib/sync/corrections';
import { recordChanges } from '@/lib/sync/record-changes';
import { adoptRun } from '@/lib/timer/run-actions';

import { builtInServer, chosenServer, parseServerAddress } from './server-address';

type Arrival = { serverUrl: string; reply: SignInReply; isNewAccount: boolean };

/** The user's profile from before. A replaced database knows them by their handle alone. */
async function findProfile(tx: Transaction, arrival: Arrival): Promise<Profile | undefined> {
  const { user, databaseId } = arrival.reply;
  const known = await tx.select().from(profiles).where(eq(profiles.serverUrl, arrival.serverUrl));
  return (
    known.find((profile) => profile.userId === user.id) ??
    known.find(
      (profile) => profile.user?.handle === user.handle && profile.databaseId !== databaseId,
    )
  );
}

async function createProfile(tx: Transaction, arrival: Arrival): Promise<Profile> {
  const { id: previousId, settings: previous } = useProfile.getState();
  const plain = { ...DEFAULT_SETTINGS, locale: previous.locale, units: previous.units };
  const takesSettings = arrival.isNewAccount && previousId === LOCAL_PROFILE_ID;
  if (takesSettings) {
    // They move, so that the next person on this phone has to read the safety rules too.
    await tx.update(profiles).set({ settings: plain }).where(eq(profiles.id, LOCAL_PROFILE_ID));
  }
  const values = { serverUrl: arrival.serverUrl, settings: takesSettings ? previous : plain };
  const profile = await tx.insert(profiles).values(values).returning().get();
  // An older account's settings arrive with its first sync.
  if (arrival.isNewAccount) {
    await recordChanges(tx, { profileId: profile.id, kind: 'settings', ids: [SETTINGS_ID] });
  }
  return profile;
}

async function enter(arrival: Arrival): Promise<void> {
  const { serverUrl, reply } = arrival;
  const { user, databaseId } = reply;
  const skewMs = reply.serverTime - Date.now();
  const id = await transact(async (tx) => {
    const profile = (await findProfile(tx, arrival)) ?? (await createProfile(tx, arrival));
    const isSameDatabase = profile.databaseId === databaseId;
    if (!isSameDatabase) await uploadAgain(tx, profile.id);
    await correctClock(tx, profile.id, skewMs - profile.clockSkewMs);
    const cursor = isSameDatabase ? profile.cursor : null;
    await tx
      .update(profiles)
      .set({ userId: user.id, user, databaseId, cursor, signedIn: true })
      .where(eq(profiles.id, profile.id));
    return profile.id;
  });
  await saveToken(id, reply.token);
  await chosenServer.set(serverUrl === parseServerAddress(builtInServer()) ? null : serverUrl);
  await chosenProfileId.set(id);
  await adoptRun(id);
  await loadProfile();
}

async function authenticate<Reply extends SignInReply>(
  serverUrl: string,
  route: 'signin' | 'signup' | 'recover',
  body: SignInRequest,
): Promise<Reply> {
  const reply = await sendRequest<Reply>({ serverUrl }, 'POST', `/auth/${route}`, { body });
  await enter({ serverUrl, reply, isNewAccount: route === 'signup' });
  return reply;
}

export async function signIn(serverUrl: string, request: SignInRequest): Promise<void> {
  await authenticate(serverUrl, 'signin', request);
}

/** Gives the recovery code, which is kept nowhere on the phone. */
export async function signUp(serverUrl: string, request: SignInRequest): Promise<string> {
  return (await authenticate<SignUpReply>(serverUrl, 'signup', request)).recoveryCode;
}

/** Sets a new password and signs in. Gives the code that replaces the one used. */
export async function recoverAccount(serverUrl: string, request: RecoverRequest): Promise<string> {
  return (await authenticate<SignUpReply>(serverUrl, 'recover', request)).recoveryCode;
}
