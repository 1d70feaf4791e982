// A browser has no keychain.
const keyOf = (profileId: number): string => `token.${profileId}`;

export async function readToken(profileId: number): Promise<string | null> {
  return localStorage.getItem(keyOf(profileId));
}

export async function saveToken(profileId: number, token: string): Promise<void> {
  localStorage.setItem(keyOf(profileId), token);
}

export async function removeToken(profileId: number): Promise<void> {
  localStorage.removeItem(keyOf(profileId));
}
