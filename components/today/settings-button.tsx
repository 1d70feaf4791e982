import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      testID="open-settings"
    />
  );
}
