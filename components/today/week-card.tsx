import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, radius, space } from '@/constants/theme';
import type { LocalDate } from '@/core/calendar';
import { useAccent } from '@/hooks/use-accent';
import type { WeekSummary } from '@/lib/sessions/week-summary';

import { MinutesRing } from './minutes-ring';
import { WeekDays } from './week-days';

type Props = { summary: WeekSummary; today: LocalDate };

export function WeekCard({ summary: { week, days, streak }, today }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Card style={styles.card}>
      <Row>
        <View accessible style={styles.streak}>
          <Text
            variant="display"
            color={streak.length > 0 ? accent.solid : color.textFaint}
            testID="streak-count"
          >
            {streak.length}
          </Text>
          <Text variant="label" centered>
            {t(`today.streak.${streak.unit}`, { count: streak.length })}
          </Text>
          {streak.kept && (
            <Text variant="caption" color={color.success} centered>
              {t(`today.kept.${streak.unit}`)}
            </Text>
          )}
        </View>
        <MinutesRing phase="cold" seconds={week.coldSec} />
        <MinutesRing phase="heat" seconds={week.heatSec} />
      </Row>
      <WeekDays today={today} marked={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.card, borderRadius: radius.hero },
  streak: { flex: 1, alignItems: 'center' },
});
