import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { color, radius } from '@/constants/theme';
import { addDays, mondayOf, type LocalDate } from '@/core/calendar';
import { useAccent } from '@/hooks/use-accent';
import { useFormat } from '@/hooks/use-format';

type Props = { today: LocalDate; marked: readonly LocalDate[] };

/** Monday to Sunday, with a tick on each marked day and a ring round today. */
export function WeekDays({ today, marked }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accent = useAccent();
  const days = Array.from({ length: 7 }, (_, index) => addDays(mondayOf(today), index));

  return (
    <View
      accessible
      role="img"
      aria-label={t('today.daysThisWeek', { count: marked.length })}
      style={styles.week}
    >
      {days.map((day) => {
        const isMarked = marked.includes(day);
        const borderColor = isMarked || day === today ? accent.solid : color.border;
        return (
          <View
            key={day}
            style={[styles.day, { borderColor }, isMarked && { backgroundColor: accent.solid }]}
          >
            {isMarked ? (
              <Icon name="check" size={18} color={color.onSolid} />
            ) : (
              <Text
                variant="caption"
                color={day === today ? accent.solid : color.textFaint}
                allowFontScaling={false}
              >
                {format.datePart(day, { weekday: 'narrow' })}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    backgroundColor: color.page,
  },
});
