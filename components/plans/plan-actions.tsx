import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { nextSession } from '@/core/plans/next-session';
import { stepTemperature, targetAt } from '@/core/plans/target';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenTimer } from '@/hooks/use-open-timer';
import type { PlanState } from '@/lib/plans/plan-reads';

type Props = { state: PlanState; testIDPrefix: string };

/** The two ways to do today's session. Nothing urges a second one in a day. */
export function PlanActions({ state, testIDPrefix }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTimer = useOpenTimer();
  const { plan, week, recentWater } = state;
  const { activity } = plan;
  if (nextSession(state) === 'doneToday') return null;

  function logAsPlanned(): void {
    const waterTemp = plan.type === 'colder' ? stepTemperature(plan, week.level) : recentWater;
    const durationSec = targetAt(plan, week.level, waterTemp).targetSec;
    navigation.navigate('Log', { activity, durationSec, ...(waterTemp !== null && { waterTemp }) });
  }

  return (
    <Row wrap>
      <Button
        label={t('plans.card.start')}
        icon="play"
        variant={week.done ? 'secondary' : 'primary'}
        testID={`${testIDPrefix}-begin`}
        onPress={() => openTimer({ activity, planId: plan.id })}
        style={styles.half}
      />
      <Button
        label={t('plans.card.log')}
        variant="secondary"
        testID={`${testIDPrefix}-log`}
        onPress={logAsPlanned}
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 140 },
});
