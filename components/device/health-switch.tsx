import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import {
  exportsToHealth,
  hasHealthStore,
  healthProblem,
  switchHealthExport,
} from '@/lib/health/health-export';
import { attempt } from '@/lib/notices/notices';

import { useDeviceAnswer } from './use-device-answer';

export function HealthSwitch(): ReactElement {
  const { t } = useTranslation();
  const isAvailable = useDeviceAnswer(hasHealthStore);
  const isOn = exportsToHealth.use();
  const problem = healthProblem.use();

  if (isAvailable === false && !isOn) {
    return (
      <ListRow
        leading={<IconBadge icon="heart-pulse" />}
        title={t('device.health.title')}
        subtitle={t('device.health.unavailable')}
      />
    );
  }
  return (
    <>
      <SwitchRow
        title={t('device.health.title')}
        subtitle={t('device.health.hint')}
        value={isOn}
        onChange={(next) => attempt(() => switchHealthExport(next))}
        testID="health-export"
      />
      {problem ? <Banner message={problem} testID="health-problem" /> : null}
    </>
  );
}
