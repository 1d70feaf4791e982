import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { color, kindTone, space } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import { nextSession } from '@/core/plans/next-session';
import { planPhase } from '@/core/plans/plan';
import { targetAt } from '@/core/plans/target';
import type { PlanState } from '@/lib/plans/plan-reads';
import { daysDoneText, stepText, termsText, weeksDoneText } from '@/lib/plans/plan-words';
import { adviceForToday } from '@/lib/plans/target-reason';

import { PlanActions } from './plan-actions';
import { PlanFigure } from './plan-figure';
import { PlanHeading } from './plan-heading';
import { WeekStrip } from './week-strip';

type Props = { state: PlanState };

/** What to do today and why, at the top of an active plan. */
export function ThisWeekCard({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const { plan, week, recentWater } = state;
  const { solid } = kindTone[planPhase(plan)];
  const time = formatDuration(targetAt(plan, week.level, recentWater).targetSec);
  return (
    <Card style={styles.card}>
      <PlanHeading terms={plan} detail={termsText(plan)} />
      <View style={styles.figures}>
        <View>
          <Text variant="display" color={solid} testID="plan-target">
            {plan.type === 'colder' ? stepText(plan, week.level) : time}
          </Text>
          <Text variant="caption" color={color.textSoft}>
            {plan.type === 'colder'
              ? t('plans.card.waterFor', { time })
              : t(nextSession(state) === 'due' ? 'plans.card.today' : 'plans.card.thisWeek')}
          </Text>
        </View>
        <PlanFigure
          value={weeksDoneText(state)}
          label={t('plans.card.weeksDone')}
          testID="plan-weeks-done"
        />
      </View>
      <Text testID="plan-advice">{adviceForToday(state, recentWater)}</Text>
      <View style={styles.week}>
        <Text variant="label" color={color.textSoft}>
          {daysDoneText(state)}
        </Text>
        <WeekStrip progress={state} />
      </View>
      <PlanActions state={state} testIDPrefix="plan" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.card },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  week: { gap: space.gap, paddingTop: space.card, borderTopWidth: 1, borderTopColor: color.border },
});
