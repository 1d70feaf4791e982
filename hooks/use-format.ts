import { useTranslation } from 'react-i18next';

import { formatFor, type Format } from '@/lib/format/format';
import { useProfile } from '@/lib/profiles/active-profile';

/** Dates, numbers and temperatures in the user's language and unit. */
export function useFormat(): Format {
  const { i18n } = useTranslation();
  const unit = useProfile((profile) => profile.settings.units);
  return formatFor(i18n.language, unit);
}
