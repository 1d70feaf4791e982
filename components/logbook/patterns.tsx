import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityBadge } from '@/components/sessions/activity-badge';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { addDays, HOUR_MS, mondayOf } from '@/core/calendar';
import { useFormat } from '@/hooks/use-format';
import { useLiveRead } from '@/hooks/use-live-read';
import { useToday } from '@/hooks/use-today';
import { readPatterns } from '@/lib/logbook/pattern-reads';

import { ColumnChart } from './column-chart';

export function Patterns(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const monday = mondayOf(useToday());
  const patterns = useLiveRead(readPatterns);
  if (!patterns) return null;
  if (patterns.byActivity.length === 0) {
    return (
      <Text variant="note" color={color.textSoft}>
        {t('logbook.records.none')}
      </Text>
    );
  }

  return (
    <>
      <ColumnChart
        title={t('logbook.patterns.weekday')}
        values={patterns.byWeekday}
        labelOf={(day) => format.datePart(addDays(monday, day), { weekday: 'short' })}
        testID="pattern-weekday"
      />
      <ColumnChart
        title={t('logbook.patterns.hour')}
        values={patterns.byHour}
        labelOf={(hour) => format.time({ startedAt: hour * HOUR_MS, utcOffsetMin: 0 })}
        labelEvery={6}
        testID="pattern-hour"
      />
      <Card testID="pattern-activity">
        <Text variant="label">{t('logbook.patterns.activity')}</Text>
        {patterns.byActivity.map(({ activity, total }) => (
          <Row key={activity} accessible>
            <ActivityBadge activity={activity} size={28} />
            <Text style={styles.name}>{t(`sessions.activities.${activity}`)}</Text>
            <Text variant="number">{format.number(total)}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
