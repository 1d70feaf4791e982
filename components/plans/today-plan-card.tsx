import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { PlanState } from '@/lib/plans/plan-reads';
import { daysDoneText } from '@/lib/plans/plan-words';
import { adviceForToday } from '@/lib/plans/target-reason';

import { PlanActions } from './plan-actions';
import { PlanHeading } from './plan-heading';
import { SavedEffect } from './saved-effect';

type Props = { state: PlanState };

export function TodayPlanCard({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { plan, status, week, recentWater } = state;
  const isActive = status === 'active';
  return (
    <Card testID="today-plan">
      <Touchable
        role="link"
        onPress={() =>
          navigation.navigate('PlansTab', { screen: 'Plans', params: { show: plan.id }, pop: true })
        }
        style={styles.link}
      >
        <PlanHeading
          terms={plan}
          detail={isActive ? daysDoneText(state) : t(`plans.summary.${status}`)}
        >
          <Icon name="chevron-right" color={color.textFaint} />
        </PlanHeading>
      </Touchable>
      <SavedEffect progress={state} />
      <Text testID="today-plan-advice">
        {isActive
          ? adviceForToday(state, recentWater)
          : t(status === 'lapsed' ? 'plans.next.lapsed' : 'plans.next.finished')}
      </Text>
      {isActive && !week.done && <PlanActions state={state} testIDPrefix="today-plan" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
});
