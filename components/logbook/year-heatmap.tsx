import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import { yearGrids } from '@/core/logbook/year-grid';
import type { Bounds } from '@/core/numbers';
import { useAccent } from '@/hooks/use-accent';
import { useLiveRead } from '@/hooks/use-live-read';
import { readSessionsPerDay } from '@/lib/logbook/history-reads';

import { DayGrid } from './day-grid';

type Props = { initialYear: number; years: Bounds };

export function YearHeatmap({ initialYear, years }: Props): ReactElement {
  const { t } = useTranslation();
  const { solid } = useAccent();
  const [year, setYear] = useState(initialYear);
  const perDay = useLiveRead(useCallback(() => readSessionsPerDay(year), [year]));
  const grids = useMemo(() => yearGrids(year), [year]);
  const shades = [color.border, `${solid}80`, `${solid}BF`, solid];

  return (
    <Card testID="heatmap" style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('logbook.heatmap.earlier')}
          disabled={year <= years.min}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="label" centered style={styles.grow}>
          {perDay && t('logbook.heatmap.days', { count: perDay.size, year })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('logbook.heatmap.later')}
          disabled={year >= years.max}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      {grids.map((cells, half) => (
        <DayGrid key={half} cells={cells} perDay={perDay} shades={shades} />
      ))}
      <Row wrap aria-hidden>
        <Text variant="caption" color={color.textFaint} style={styles.grow}>
          {t('logbook.heatmap.legend')}
        </Text>
        {shades.map((backgroundColor, level) => (
          <Row key={level} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color={color.textFaint}>
              {level === shades.length - 1 ? `${level}+` : level}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  grow: { flex: 1 },
  key: { gap: space.xs },
  swatch: { width: 10, height: 10 },
});
