/** The AsyncStorage key of something of one profile. Deleting the account removes these keys. */
export function profileKey(profileId: number, name: string): string {
  return `profile:${profileId}:${name}`;
}
