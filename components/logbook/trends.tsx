import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { useLiveRead } from '@/hooks/use-live-read';
import { useToday } from '@/hooks/use-today';
import { readTrends, TREND_FIELDS, TREND_RANGES, type TrendRange } from '@/lib/logbook/trend-reads';

import { TrendCard } from './trend-card';

export function Trends(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState<TrendRange>('quarter');
  const trends = useLiveRead(useCallback(() => readTrends(range, today), [range, today]));
  const options = TREND_RANGES.map((value) => ({
    value,
    label: t(`logbook.trends.ranges.${value}`),
    testID: `range-${value}`,
  }));
  return (
    <>
      <ChipGroup
        label={t('logbook.trends.title')}
        options={options}
        value={range}
        onChange={setRange}
      />
      {trends &&
        TREND_FIELDS.map((field) => <TrendCard key={field} field={field} points={trends[field]} />)}
      <Text variant="note" color={color.textFaint}>
        {t(`logbook.trends.averages.${range}`)}
      </Text>
    </>
  );
}
