import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

import { HealthSwitch } from './health-switch';
import { WatchRow } from './watch-row';

export function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('device.title')}>
      <HealthSwitch />
      <WatchRow />
      <ListRow
        leading={<IconBadge icon="widgets-outline" />}
        title={t('device.widget.title')}
        subtitle={t(Platform.OS === 'web' ? 'device.widget.unavailable' : 'device.widget.hint')}
      />
    </Section>
  );
}
