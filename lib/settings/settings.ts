import { eq } from 'drizzle-orm';

import type { Settings } from '@/core/settings/settings';
import { SETTINGS_ID } from '@/core/sync/record';
import { transact } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { activeProfileId, loadProfile, useProfile } from '@/lib/profiles/active-profile';
import { recordChanges } from '@/lib/sync/record-changes';

export function currentSettings(): Settings {
  return useProfile.getState().settings;
}

export function useSettings(): Settings {
  return useProfile((profile) => profile.settings);
}

type Changes = Partial<Settings> | ((stored: Settings) => Partial<Settings>);

export async function updateSettings(changes: Changes): Promise<void> {
  const profileId = activeProfileId();
  const isOwner = eq(profiles.id, profileId);
  await transact(async (tx) => {
    // Merged with the stored row, which a change just before this one may have moved on.
    const row = await tx.select().from(profiles).where(isOwner).get();
    const stored = row?.settings ?? currentSettings();
    const settings = { ...stored, ...(typeof changes === 'function' ? changes(stored) : changes) };
    await tx.update(profiles).set({ settings }).where(isOwner);
    await recordChanges(tx, { profileId, kind: 'settings', ids: [SETTINGS_ID] });
  });
  await loadProfile();
}
