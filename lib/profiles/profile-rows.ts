import { eq } from 'drizzle-orm';

import { db, type Transaction } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';

import type { Profile } from './active-profile';

export function readProfile(
  id: number,
  from: Transaction | typeof db = db,
): Promise<Profile | undefined> {
  return from.select().from(profiles).where(eq(profiles.id, id)).get();
}
