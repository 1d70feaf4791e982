import * as SecureStore from 'expo-secure-store';

/** Readable while the phone is locked, when a watch session can arrive, and left out of backups. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keyOf = (profileId: number): string => `token.${profileId}`;

export function readToken(profileId: number): Promise<string | null> {
  return SecureStore.getItemAsync(keyOf(profileId), OPTIONS);
}

export function saveToken(profileId: number, token: string): Promise<void> {
  return SecureStore.setItemAsync(keyOf(profileId), token, OPTIONS);
}

export function removeToken(profileId: number): Promise<void> {
  return SecureStore.deleteItemAsync(keyOf(profileId), OPTIONS);
}
