import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { color, kindTone, radius, space } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import {
  lastStepValue,
  planPhase,
  stepSeconds,
  stepValue,
  type PlanTerms,
} from '@/core/plans/plan';
import { isShortened, targetAt } from '@/core/plans/target';
import { stepText, waterText } from '@/lib/plans/plan-words';

type Props = { terms: PlanTerms };

/** Every step, with the minutes that its week comes to. */
export function StepsPreview({ terms }: Props): ReactElement {
  const { t } = useTranslation();
  const { solid, tint } = kindTone[planPhase(terms)];
  const highest = Math.max(terms.startValue, lastStepValue(terms));
  const last = targetAt(terms, terms.weeks - 1, null);
  const cap = formatDuration(last.targetSec);
  // A swim's water is unknown until the day, so its minutes go by the step alone.
  const secondsAt = (level: number): number =>
    last.waterTemp === null ? stepSeconds(terms, level) : targetAt(terms, level, null).targetSec;

  return (
    <Card>
      {terms.type === 'colder' && (
        <Text variant="note" color={color.textSoft}>
          {t('plans.setup.hold', { time: formatDuration(terms.holdSec) })}
        </Text>
      )}
      {Array.from({ length: terms.weeks }, (_, level) => (
        <View key={level} accessible style={styles.row} testID="plan-step">
          <Text variant="note" color={color.textSoft} style={styles.week}>
            {t('plans.setup.week', { week: level + 1 })}
          </Text>
          <Text variant="number" style={styles.step}>
            {stepText(terms, level)}
          </Text>
          <View style={[styles.track, { backgroundColor: tint }]}>
            <View
              style={[
                styles.fill,
                { backgroundColor: solid, width: `${(100 * stepValue(terms, level)) / highest}%` },
              ]}
            />
          </View>
          <Text variant="note" color={color.textSoft} style={styles.minutes}>
            {t('plans.setup.perWeek', {
              minutes: formatDuration(secondsAt(level) * terms.daysPerWeek),
            })}
          </Text>
        </View>
      ))}
      {isShortened(last) && (
        <Text variant="note" color={color.warningText}>
          {last.waterTemp === null
            ? t('plans.setup.swimNote', { cap })
            : t('plans.setup.shortened', { cap, water: waterText(terms, last.waterTemp) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  week: { minWidth: 54 },
  step: { minWidth: 54 },
  track: { flex: 1, height: space.gap, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
  minutes: { minWidth: 108, textAlign: 'right' },
});
