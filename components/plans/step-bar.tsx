import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { color, kindTone, radius, space, type Tone } from '@/constants/theme';
import { planPhase, type Plan } from '@/core/plans/plan';
import type { StepColumn } from '@/core/plans/step-columns';
import { shortStepText } from '@/lib/plans/plan-words';

type Props = { plan: Plan; column: StepColumn; isNow: boolean };

/** Eight cold weeks and one repeat fit on an ordinary phone. A sauna's times have a digit more. */
export const BAR_MIN_WIDTHS = { cold: 36, heat: 42 };
const PLOT_HEIGHT = 112;
const MARK_SIZE = 9;

/** Shared with the chart's legend. */
export const markLook: ViewStyle = {
  width: MARK_SIZE,
  height: MARK_SIZE,
  borderRadius: radius.pill,
  borderWidth: 2,
  borderColor: color.text,
  backgroundColor: color.page,
};

export function barLook(state: StepColumn['state'], tone: Tone): ViewStyle {
  return {
    done: { backgroundColor: tone.solid, borderColor: tone.solid },
    notDone: { backgroundColor: color.fieldBorder, borderColor: color.fieldBorder },
    open: { backgroundColor: tone.tint, borderColor: tone.solid, borderWidth: 2 },
    ahead: {
      backgroundColor: color.page,
      borderColor: color.textFaint,
      borderStyle: 'dashed' as const,
    },
  }[state];
}

/** One week of the chart: its step as a bar, and a ring for each session. */
export function StepBar({ plan, column, isNow }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = kindTone[planPhase(plan)];
  const { state, height, marks, level } = column;
  return (
    <View style={[styles.column, { minWidth: BAR_MIN_WIDTHS[planPhase(plan)] }]}>
      <View style={styles.plot}>
        <View style={[styles.bar, barLook(state, tone), { height: height * PLOT_HEIGHT }]} />
        {marks.map((mark, index) => (
          <View
            key={mark.id}
            style={[
              styles.mark,
              markLook,
              {
                left: `${(100 * (index + 0.5)) / marks.length}%`,
                bottom: mark.height * PLOT_HEIGHT - MARK_SIZE / 2,
              },
            ]}
          />
        ))}
      </View>
      <Text
        variant="caption"
        color={isNow ? tone.solid : color.textSoft}
        style={[styles.label, isNow && styles.now]}
      >
        {shortStepText(plan, level)}
      </Text>
      {isNow && (
        <Text variant="caption" color={tone.solid} style={styles.label}>
          {t('plans.chart.now')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 0 },
  plot: {
    height: PLOT_HEIGHT + MARK_SIZE,
    justifyContent: 'flex-end',
    marginHorizontal: space.xs,
    marginBottom: space.xs,
  },
  bar: { borderWidth: 1, borderRadius: space.xs },
  mark: { position: 'absolute', marginLeft: -MARK_SIZE / 2 },
  label: { textAlign: 'center' },
  now: { fontWeight: '700' },
});
