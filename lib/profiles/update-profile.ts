import { eq } from 'drizzle-orm';

import { transact } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';

import { loadProfile, type Profile } from './active-profile';

export async function updateProfile(id: number, changes: Partial<Profile>): Promise<void> {
  await transact((tx) => tx.update(profiles).set(changes).where(eq(profiles.id, id)).run());
  await loadProfile();
}
