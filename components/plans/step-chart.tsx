import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { color, kindTone, space } from '@/constants/theme';
import { planPhase } from '@/core/plans/plan';
import type { Progress } from '@/core/plans/progress';
import { stepColumns } from '@/core/plans/step-columns';
import { stepText } from '@/lib/plans/plan-words';

import { BAR_MIN_WIDTHS, StepBar, barLook, markLook } from './step-bar';

type Props = { progress: Progress };

/** How many earlier weeks stay in view when a long plan is scrolled to the present. */
const WEEKS_OF_CONTEXT = 4;

export function StepChart({ progress }: Props): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollViewInstance>(null);
  const { plan, pastWeeks } = progress;
  const tone = kindTone[planPhase(plan)];
  const columns = stepColumns(progress);
  const steps = columns.map(({ level }) => stepText(plan, level)).join(', ');
  const states = (['done', 'notDone', 'ahead'] as const).filter((state) =>
    columns.some((column) => column.state === state),
  );

  return (
    <Card>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        accessible
        role="img"
        aria-label={t('plans.chart.label', { steps })}
        contentContainerStyle={styles.columns}
        onContentSizeChange={() =>
          scroller.current?.scrollTo({
            x: Math.max(0, pastWeeks.length - WEEKS_OF_CONTEXT) * BAR_MIN_WIDTHS[planPhase(plan)],
            animated: false,
          })
        }
      >
        {columns.map((column, index) => (
          <StepBar
            key={index}
            plan={plan}
            column={column}
            isNow={progress.status === 'active' && index === pastWeeks.length}
          />
        ))}
      </ScrollView>
      <View style={styles.legend} aria-hidden>
        {states.map((state) => (
          <View key={state} style={styles.key}>
            <View style={[styles.swatch, barLook(state, tone)]} />
            <Text variant="caption" color={color.textSoft}>
              {t(`plans.chart.${state}`)}
            </Text>
          </View>
        ))}
        {columns.some(({ marks }) => marks.length > 0) && (
          <View style={styles.key}>
            <View style={markLook} />
            <Text variant="caption" color={color.textSoft}>
              {t('plans.chart.session')}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.card, rowGap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
});
