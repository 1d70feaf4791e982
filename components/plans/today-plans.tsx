import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import type { PlanState } from '@/lib/plans/plan-reads';

import { TodayPlanCard } from './today-plan-card';

type Props = { states: PlanState[] };

export function TodayPlans({ states }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (states.length === 0) return null;
  return (
    <Section title={t('plans.yours', { count: states.length })}>
      {states.map((state) => (
        <TodayPlanCard key={state.plan.id} state={state} />
      ))}
    </Section>
  );
}
