import { eq } from 'drizzle-orm';
import { create } from 'zustand';

import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { db, transact } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { deviceLocale } from '@/lib/i18n/device-locale';
import { deviceValue } from '@/lib/storage/device-value';

export type Profile = typeof profiles.$inferSelect;

/** The profile of someone who uses the phone with no account. */
export const LOCAL_PROFILE_ID = 1;

const LOCAL_PROFILE: Profile = {
  id: LOCAL_PROFILE_ID,
  serverUrl: null,
  userId: null,
  settings: DEFAULT_SETTINGS,
  clockSkewMs: 0,
  user: null,
  signedIn: false,
  databaseId: null,
  cursor: null,
};

export const chosenProfileId = deviceValue('profileId', LOCAL_PROFILE_ID);

/** Whose log, plans and settings the app shows. */
export const useProfile = create<Profile>(() => LOCAL_PROFILE);

export function activeProfileId(): number {
  return useProfile.getState().id;
}

/** Reads the chosen profile from the database. The first launch creates it. */
export async function loadProfile(): Promise<void> {
  const stored = await db
    .select()
    .from(profiles)
    .where(eq(profiles.id, chosenProfileId.get()))
    .get();
  const profile = stored ?? {
    ...LOCAL_PROFILE,
    settings: { ...DEFAULT_SETTINGS, ...deviceLocale() },
  };
  if (!stored)
    await transact((tx) => tx.insert(profiles).values(profile).onConflictDoNothing().run());
  useProfile.setState(profile, true);
}
