import { useProfile, type Profile } from '@/lib/profiles/active-profile';

export const isSubscribed = ({ user }: Profile): boolean => user?.isPro ?? false;

/** What the server last said, so it holds offline too. */
export function isPro(): boolean {
  return isSubscribed(useProfile.getState());
}

export function useIsPro(): boolean {
  return useProfile(isSubscribed);
}
