import AsyncStorage from '@react-native-async-storage/async-storage';
import { eq } from 'drizzle-orm';

import { profiles } from '@/db/schema/profiles';
import { callApi } from '@/lib/api/call-api';
import { sendRequest } from '@/lib/api/send-request';
import { readToken, removeToken } from '@/lib/api/token-store';
import {
  activeProfileId,
  chosenProfileId,
  loadProfile,
  LOCAL_PROFILE_ID,
  useProfile,
} from '@/lib/profiles/active-profile';
import { profileKey } from '@/lib/profiles/profile-key';
import { savedRun } from '@/lib/timer/run-store';

/** A timer is saved to its owner's log, so they cannot leave until it is saved or discarded. */
export function hasOwnRun(): boolean {
  return savedRun.get()?.profileId === activeProfileId();
}

/** Works offline. The profile stays on the phone, out of sight, with anything still unsent. */
export async function signOut(): Promise<void> {
  const { id, serverUrl } = useProfile.getState();
  const token = await readToken(id);
  await chosenProfileId.set(LOCAL_PROFILE_ID, async (tx) => {
    await tx.update(profiles).set({ signedIn: false }).where(eq(profiles.id, id));
  });
  await loadProfile();
  await removeToken(id);
  if (!serverUrl || !token) return;
  // If the server does not hear of it, the token is still gone from the only place that held it.
  sendRequest({ serverUrl, token }, 'POST', '/auth/signout').catch(() => undefined);
}

/** Deletes the account on the server, then everything of it on this phone. */
export async function deleteAccount(password: string): Promise<void> {
  const id = activeProfileId();
  await callApi('DELETE', '/me', { body: { password } });
  await chosenProfileId.set(LOCAL_PROFILE_ID, async (tx) => {
    await tx.delete(profiles).where(eq(profiles.id, id));
  });
  await loadProfile();
  await removeToken(id);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(profileKey(id, ''))));
}
