import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import { sum } from '@/core/numbers';
import { presetOf } from '@/core/plans/presets';
import { allWeeks, type PlanStatus, type Progress } from '@/core/plans/progress';
import { keepItUp } from '@/core/plans/starting-point';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { attempt } from '@/lib/notices/notices';
import { stepText, termsText, weeksDoneText } from '@/lib/plans/plan-words';
import { endPlan, startPlan } from '@/lib/plans/plan-writes';

import { PlanFigure } from './plan-figure';
import { PlanHeading } from './plan-heading';

type Props = { progress: Progress; status: Exclude<PlanStatus, 'active'> };

function WhatNext({ progress, status }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { plan } = progress;
  const [steady, afresh] = [keepItUp(progress), status === 'lapsed'];

  function setUpNext(): void {
    navigation.navigate('PlanSetup', { preset: presetOf(plan) });
    // After weeks away the rules come first, with the setup waiting behind them.
    if (afresh) navigation.navigate('Safety');
  }

  return (
    <View style={styles.actions}>
      <Text>
        {t(afresh ? 'plans.summary.lapsedBody' : 'plans.summary.finishedBody', {
          weeks: plan.weeks,
        })}
      </Text>
      {!afresh && (
        <Button
          label={t('plans.summary.keepUp', { time: formatDuration(steady.startValue) })}
          onPress={() => void attempt(() => startPlan(steady))}
        />
      )}
      <Button
        label={t(afresh ? 'plans.summary.freshStart' : 'plans.summary.nextPlan')}
        variant={afresh ? 'primary' : 'secondary'}
        onPress={setUpNext}
      />
      <Button
        label={t('plans.summary.putAway')}
        variant="quiet"
        onPress={() => void attempt(() => endPlan(plan.id))}
      />
    </View>
  );
}

/** The top of a plan that has stopped. Until it is put away, it also offers what comes next. */
export function PlanSummary({ progress, status }: Props): ReactElement {
  const { t } = useTranslation();
  const { plan } = progress;
  const lastDone = allWeeks(progress)
    .filter(({ countedDays }) => countedDays.length > 0)
    .at(-1);
  const days = sum(allWeeks(progress).map(({ countedDays }) => countedDays.length));
  return (
    <Card style={styles.card}>
      <PlanHeading terms={plan} detail={termsText(plan)} />
      <Text
        variant="figure"
        role="heading"
        color={status === 'finished' ? color.success : color.text}
      >
        {t(`plans.summary.${status}`)}
      </Text>
      <View style={styles.figures}>
        <PlanFigure
          value={weeksDoneText(progress)}
          label={t('plans.card.weeksDone')}
          testID="plan-weeks-done"
        />
        <PlanFigure value={String(days)} label={t('plans.summary.daysCounted', { count: days })} />
        {lastDone && (
          <PlanFigure value={stepText(plan, lastDone.level)} label={t('plans.summary.lastStep')} />
        )}
      </View>
      {plan.endedAt === null && <WhatNext progress={progress} status={status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.card },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.gap,
  },
  actions: { gap: space.gap },
});
