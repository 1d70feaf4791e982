import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveRead } from '@/hooks/use-live-read';
import { useIsPro } from '@/lib/billing/subscription';
import { systemWatch } from '@/lib/watch/system-watch';
import { countWaiting } from '@/lib/watch/watch-inbox';

import { useDeviceAnswer } from './use-device-answer';

export function WatchRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useDeviceAnswer(systemWatch.status);
  const waiting = useLiveRead(countWaiting) ?? 0;
  const isLocked = !useIsPro();
  const openPaywall = (): void => navigation.navigate('Subscribe');

  const sentences = [
    status && !(isLocked && status === 'linked') && t(`device.watch.${status}`),
    isLocked && t('device.watch.forSubscribers'),
  ];
  return (
    <>
      <ListRow
        leading={<IconBadge icon="watch" />}
        title={t('device.watch.title')}
        subtitle={sentences.filter(Boolean).join(' ')}
        onPress={isLocked ? openPaywall : undefined}
        testID="watch-link"
      />
      {isLocked && waiting > 0 && (
        <Banner
          tone="info"
          message={t('device.watch.waiting', { count: waiting })}
          action={{ label: t('device.watch.seeSubscription'), onPress: openPaywall }}
        />
      )}
    </>
  );
}
