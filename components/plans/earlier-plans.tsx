import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useEarlierPlans } from '@/hooks/plans/use-plan-states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';

import { PlanLink } from './plan-link';

export function EarlierPlans(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const earlier = useEarlierPlans();
  if (!earlier?.length) return null;
  return (
    <Section title={t('plans.earlier')}>
      {earlier.map(({ plan, weeksDone }) => (
        <PlanLink
          key={plan.id}
          terms={plan}
          detail={t('plans.earlierDetail', {
            date: format.date(plan.startedAt),
            done: weeksDone,
            weeks: plan.weeks,
          })}
          testID="earlier-plan"
          onPress={() => navigation.navigate('EarlierPlan', { id: plan.id })}
        />
      ))}
    </Section>
  );
}
