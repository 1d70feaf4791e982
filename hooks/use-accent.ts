import { accents, type Accent } from '@/constants/theme';
import { isSubscribed } from '@/lib/billing/subscription';
import { useProfile } from '@/lib/profiles/active-profile';

/** The chosen colour outlasts a lapse, but shows only while subscribed. */
export function useAccent(): Accent {
  return accents[
    useProfile((profile) => (isSubscribed(profile) && profile.settings.themeColor) || 'blue')
  ];
}
