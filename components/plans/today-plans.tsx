import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useCurrentPlans } from '@/hooks/plans/use-plan-states';

import { TodayPlanCard } from './today-plan-card';

export function TodayPlans(): ReactElement | null {
  const { t } = useTranslation();
  const states = useCurrentPlans();
  if (!states?.length) return null;
  return (
    <Section title={t('plans.yours', { count: states.length })}>
      {states.map((state) => (
        <TodayPlanCard key={state.plan.id} state={state} />
      ))}
    </Section>
  );
}
