import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { levelsAhead, type Progress } from '@/core/plans/progress';
import { confirm } from '@/lib/dialogs/confirm';
import { attempt } from '@/lib/notices/notices';
import { chooseToStay, endPlan } from '@/lib/plans/plan-writes';

import { ReminderSettings } from './reminder-settings';

type Props = { progress: Progress };

export function PlanOptions({ progress }: Props): ReactElement {
  const { t } = useTranslation();
  const { plan, week } = progress;
  const canClimb = plan.stepPerWeek > 0 && levelsAhead(progress).length > 0;

  async function end(): Promise<void> {
    const question = {
      title: t('plans.options.endTitle'),
      message: t('plans.options.endBody'),
      action: t('plans.options.endConfirm'),
    };
    if (await confirm(question)) await attempt(() => endPlan(plan.id));
  }

  return (
    <>
      <ReminderSettings progress={progress} />
      <Section title={t('plans.options.title')}>
        {canClimb && (
          <SwitchRow
            title={t('plans.options.stay')}
            subtitle={t('plans.options.stayHint')}
            testID="plan-stay"
            value={plan.stayWeeks.includes(week.monday)}
            onChange={(stay) => attempt(() => chooseToStay(plan.id, week.monday, stay))}
          />
        )}
        <Button label={t('plans.options.end')} variant="danger" testID="plan-end" onPress={end} />
      </Section>
    </>
  );
}
