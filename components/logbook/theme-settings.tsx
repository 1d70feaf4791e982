import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { THEME_COLORS } from '@/core/settings/settings';
import { attempt } from '@/lib/notices/notices';
import { updateSettings, useSettings } from '@/lib/settings/settings';

import { SubscriberSection } from './subscriber-section';

export function ThemeSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const options = THEME_COLORS.map((value) => ({
    value,
    label: t(`logbook.theme.colors.${value}`),
    testID: `theme-${value}`,
  }));
  return (
    <SubscriberSection feature="theme">
      <ChipGroup
        label={t('logbook.theme.title')}
        options={options}
        value={settings.themeColor ?? 'blue'}
        onChange={(themeColor) => attempt(() => updateSettings({ themeColor }))}
      />
    </SubscriberSection>
  );
}
