type Listener = (profileId: number) => void | Promise<void>;

const listeners = new Set<Listener>();

/**
 * For what a feature keeps of a person outside the database. Their rows go by themselves, and so do
 * the AsyncStorage keys that `profileKey` made.
 */
export function onProfileRemoved(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function announceProfileRemoved(profileId: number): Promise<void> {
  await Promise.all([...listeners].map((listener) => listener(profileId)));
}

/** The AsyncStorage key of something that belongs to one profile. */
export function profileKey(profileId: number, name: string): string {
  return `profile:${profileId}:${name}`;
}
