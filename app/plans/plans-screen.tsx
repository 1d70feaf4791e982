import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EarlierPlans } from '@/components/plans/earlier-plans';
import { PlanDetail } from '@/components/plans/plan-detail';
import { PresetList } from '@/components/plans/preset-list';
import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { useCurrentPlans } from '@/hooks/plans/use-plan-states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';
import { planName } from '@/lib/plans/plan-words';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { show } = useParams<'Plans'>();
  const states = useCurrentPlans();
  if (!states) return <Screen />;
  const shown = states.find(({ plan }) => plan.id === show) ?? states[0];

  return (
    // The key returns the page to its top when another plan takes this one's place.
    <Screen key={shown?.plan.id}>
      {states.length > 1 && (
        <ChipGroup
          label={t('plans.yours', { count: states.length })}
          options={states.map(({ plan }) => ({ value: plan.id, label: planName(plan) }))}
          value={shown?.plan.id ?? null}
          onChange={(id) => navigation.setParams({ show: id })}
        />
      )}
      {shown ? (
        <PlanDetail state={shown} />
      ) : (
        <Card tinted>
          <Text variant="header">{t('plans.intro.title')}</Text>
          <Text color={color.textSoft}>{t('plans.intro.body')}</Text>
        </Card>
      )}
      <PresetList title={t(shown ? 'plans.chooseAnother' : 'plans.choose')} />
      <EarlierPlans />
    </Screen>
  );
}
