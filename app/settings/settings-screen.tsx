import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '@/components/account/account-settings';
import { ThemeSettings } from '@/components/logbook/theme-settings';
import { CsvSettings } from '@/components/csv/csv-settings';
import { DeviceSettings } from '@/components/device/device-settings';
import { LocaleSettings } from '@/components/settings/locale-settings';
import { StreakSettings } from '@/components/settings/streak-settings';
import { CueSettings } from '@/components/timer/cue-settings';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <AccountSettings />
      <StreakSettings />
      <LocaleSettings />
      <ThemeSettings />
      <CueSettings />
      <DeviceSettings />
      <CsvSettings />
      <ListRow
        leading={<IconBadge icon="lifebuoy" />}
        title={t('safety.title')}
        subtitle={t('safety.short')}
        onPress={() => navigation.navigate('Safety')}
      />
    </Screen>
  );
}
