import isEqual from 'react-fast-compare';

import type { Me } from '@/core/api/account';
import { callApi } from '@/lib/api/call-api';
import { useProfile } from '@/lib/profiles/active-profile';
import { updateProfile } from '@/lib/profiles/update-profile';

/** Learns of a new name, a purchase on another phone, or a lapse. */
export async function refreshUser(): Promise<void> {
  const profile = useProfile.getState();
  if (!profile.signedIn) return;
  const user = await callApi<Me>('GET', '/me');
  // A purchase made during the request is newer than its reply.
  const isOvertaken = !isEqual(profile.user, useProfile.getState().user);
  if (!isOvertaken && !isEqual(profile.user, user)) await updateProfile(profile.id, { user });
}

export async function renameUser(displayName: string): Promise<void> {
  const { id } = useProfile.getState();
  await updateProfile(id, { user: await callApi<Me>('PUT', '/me', { body: { displayName } }) });
}
