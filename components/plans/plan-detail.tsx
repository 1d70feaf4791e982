import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import type { PlanState } from '@/lib/plans/plan-reads';

import { PastWeeks } from './past-weeks';
import { PlanOptions } from './plan-options';
import { PlanRules } from './plan-rules';
import { PlanSummary } from './plan-summary';
import { StepChart } from './step-chart';
import { ThisWeekCard } from './this-week-card';
import { VisitRow } from './visit-row';

type Props = { state: PlanState };

/** Everything about one plan, running or stopped. */
export function PlanDetail({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, week } = state;
  const isActive = status === 'active';
  return (
    <>
      {isActive ? <ThisWeekCard state={state} /> : <PlanSummary progress={state} status={status} />}
      <Section title={t('plans.chart.title')}>
        <StepChart progress={state} />
      </Section>
      {isActive && week.visits.length > 0 && (
        <Section title={t('plans.thisWeek')}>
          <Card>
            {week.visits.map((visit) => (
              <VisitRow key={visit.id} progress={state} week={week} visit={visit} />
            ))}
          </Card>
        </Section>
      )}
      <PastWeeks progress={state} />
      {isActive && <PlanOptions progress={state} />}
      {isActive && <PlanRules terms={state.plan} />}
    </>
  );
}
