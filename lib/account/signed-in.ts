import type { Me } from '@/core/api/account';
import { useProfile, type Profile } from '@/lib/profiles/active-profile';

const userOf = ({ signedIn, user }: Profile): Me | null => (signedIn ? user : null);

/** Who is signed in: `null` with no account, and after the server has refused their token. */
export function signedInUser(): Me | null {
  return userOf(useProfile.getState());
}

export function useSignedInUser(): Me | null {
  return useProfile(userOf);
}
