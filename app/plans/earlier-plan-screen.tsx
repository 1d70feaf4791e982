import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanDetail } from '@/components/plans/plan-detail';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { usePlan } from '@/hooks/plans/use-plan-states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';
import { confirm } from '@/lib/dialogs/confirm';
import { attempt } from '@/lib/notices/notices';
import { deletePlan } from '@/lib/plans/plan-writes';

export function EarlierPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = usePlan(useParams<'EarlierPlan'>().id);
  const leave = (): void => navigation.popTo('Plans');

  async function remove(id: string): Promise<void> {
    const question = {
      title: t('plans.options.deleteTitle'),
      message: t('plans.options.deleteBody'),
      action: t('common.delete'),
    };
    if ((await confirm(question)) && (await attempt(() => deletePlan(id)))) leave();
  }

  return (
    <Screen>
      {state === null && (
        <EmptyState
          icon="stairs-up"
          title={t('plans.missing.title')}
          message={t('plans.missing.body')}
          action={{ label: t('plans.missing.action'), onPress: leave }}
        />
      )}
      {state && (
        <>
          <PlanDetail state={state} />
          <Button
            label={t('plans.options.delete')}
            variant="danger"
            onPress={() => remove(state.plan.id)}
          />
        </>
      )}
    </Screen>
  );
}
