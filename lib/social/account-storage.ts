import AsyncStorage from '@react-native-async-storage/async-storage';

import { db } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { useProfile, type Profile } from '@/lib/profiles/active-profile';

const PREFIX = 'social ';

/** Names one user of one server, so that nobody reads or sends what another left on the phone. */
export function accountKeyOf({ serverUrl, userId }: Profile): string {
  return `${PREFIX}${serverUrl} ${userId} `;
}

export function activeAccountKey(): string {
  return accountKeyOf(useProfile.getState());
}

export async function readStored<Value>(account: string, name: string): Promise<Value | null> {
  const text = await AsyncStorage.getItem(account + name);
  return text === null ? null : (JSON.parse(text) as Value);
}

/** Storing `null` removes the value. */
export function store(account: string, name: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(account + name)
    : AsyncStorage.setItem(account + name, JSON.stringify(value));
}

/** Removes what was kept for accounts that are no longer on this phone. */
export async function forgetRemovedAccounts(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  if (keys.length === 0) return;
  const accounts = (await db.select().from(profiles)).map(accountKeyOf);
  const orphans = keys.filter((key) => !accounts.some((account) => key.startsWith(account)));
  if (orphans.length > 0) await AsyncStorage.multiRemove(orphans);
}
