import { accents, type Accent } from '@/constants/theme';
import { useProfile } from '@/lib/profiles/active-profile';

export function useAccent(): Accent {
  return accents[useProfile((profile) => profile.settings.themeColor ?? 'blue')];
}
