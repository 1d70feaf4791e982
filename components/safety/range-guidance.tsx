import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { formatDuration } from '@/core/duration';
import { suggestedRange, type WaterReading } from '@/core/safety/guidance';
import { useFormat } from '@/hooks/use-format';

type Props = {
  reading: Pick<WaterReading, 'waterTemp'>;
  /** A stay that is being planned. One longer than the range turns this into a warning. */
  staySec?: number;
};

/** The suggested time in this water, labelled as general guidance. */
export function RangeGuidance({ reading: { waterTemp }, staySec = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lowSec, highSec } = suggestedRange(waterTemp);
  const isExceeded = staySec > highSec;
  return (
    <Banner
      testID="suggested-range"
      tone={isExceeded ? 'warning' : 'info'}
      icon={isExceeded ? undefined : 'thermometer-water'}
      title={t(lowSec === highSec ? 'timer.range.upTo' : 'timer.range.between', {
        low: formatDuration(lowSec),
        high: formatDuration(highSec),
        temperature: format.temperature(waterTemp),
      })}
      message={t(isExceeded ? 'timer.range.exceeded' : 'timer.range.guidance')}
    />
  );
}
