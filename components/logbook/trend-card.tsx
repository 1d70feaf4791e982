import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { onDemand } from '@/components/ui/on-demand';
import { Text } from '@/components/ui/text';
import { color, kindTone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { TrendField, TrendPoint } from '@/lib/logbook/trend-reads';

type Props = { field: TrendField; points: TrendPoint[] };

const HEIGHT = 160;

const TrendChart = onDemand(async () => (await import('./trend-chart')).TrendChart);

export function TrendCard({ field, points }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const temperatures = points.map((point) => point.temperature);
  const ink = kindTone[field === 'waterTemp' ? 'cold' : 'heat'].solid;

  const summary = (): string => {
    if (points.length === 0) return t('logbook.trends.none');
    const min = format.temperature(Math.min(...temperatures));
    const max = format.temperature(Math.max(...temperatures));
    return min === max
      ? t('logbook.trends.average', { temperature: min })
      : t('logbook.trends.span', { min, max });
  };
  return (
    <Card testID={`trend-${field}`}>
      <Text variant="label">{t(`sessions.${field}`, { unit: format.unitSymbol })}</Text>
      <Text variant="note" color={color.textSoft}>
        {summary()}
      </Text>
      {points.length > 0 && (
        <View
          aria-hidden
          testID={`chart-${field}`}
          style={styles.chart}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <TrendChart points={points} ink={ink} width={width} height={HEIGHT} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, pointerEvents: 'none' },
});
