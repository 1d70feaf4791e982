import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { LANGUAGES, type Language } from '@/core/settings/settings';
import { UNITS } from '@/core/temperature';
import { attempt } from '@/lib/notices/notices';
import { updateSettings, useSettings } from '@/lib/settings/settings';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  nb: 'Norsk',
  sv: 'Svenska',
  da: 'Dansk',
  fi: 'Suomi',
  de: 'Deutsch',
  es: 'Español',
};

export function LocaleSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const languages = LANGUAGES.map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
    testID: `language-${value}`,
  }));
  const units = UNITS.map((value) => ({
    value,
    label: t(`settings.unit.${value}`),
    testID: `units-${value.toLowerCase()}`,
  }));

  return (
    <>
      <Section title={t('settings.language')}>
        <ChipGroup
          label={t('settings.language')}
          options={languages}
          value={settings.locale}
          onChange={(locale) => attempt(() => updateSettings({ locale }))}
        />
      </Section>
      <Section title={t('settings.units')}>
        <ChipGroup
          label={t('settings.units')}
          options={units}
          value={settings.units}
          onChange={(unit) => attempt(() => updateSettings({ units: unit }))}
        />
      </Section>
    </>
  );
}
