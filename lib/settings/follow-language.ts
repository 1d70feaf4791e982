import { switchLanguage } from '@/lib/i18n/i18n';
import { attempt } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';

/** The setting changes on this phone, by sync, and when someone else signs in. */
export function followLanguageSetting(): () => void {
  return useProfile.subscribe(({ settings }) => attempt(() => switchLanguage(settings.locale)));
}
