import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { color, kindTone, radius, space } from '@/constants/theme';
import { planPhase } from '@/core/plans/plan';
import type { Progress } from '@/core/plans/progress';
import { datesOfWeek } from '@/core/plans/week';
import { useFormat } from '@/hooks/use-format';

type Props = { progress: Progress };

/** Monday to Sunday, with a tick on each day that counted. */
export function WeekStrip({ progress: { plan, week, today } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { solid } = kindTone[planPhase(plan)];
  return (
    <View style={styles.strip}>
      {datesOfWeek(week.monday).map((date) => {
        const counted = week.countedDays.includes(date);
        const day = format.datePart(date, { weekday: 'short' });
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={counted ? t('plans.card.dayCounted', { day }) : day}
            style={styles.day}
          >
            <View
              style={[
                styles.circle,
                date < today && styles.gone,
                date === today && { borderColor: solid, borderWidth: 2 },
                counted && { backgroundColor: solid, borderColor: solid },
              ]}
            >
              {counted && <Icon name="check" size={18} color={color.onSolid} />}
            </View>
            <Text variant="caption" color={date === today ? solid : color.textSoft}>
              {day}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.page,
  },
  gone: { backgroundColor: color.border, borderColor: color.border },
});
