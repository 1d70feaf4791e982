import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTIVITY_ICONS } from '@/components/sessions/activity-badge';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { needsSafetyRules } from '@/core/safety/guidance';
import { ACTIVITIES, activityOr } from '@/core/sessions/session';
import { usePlan } from '@/hooks/plans/use-plan-states';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';
import { useSettings } from '@/lib/settings/settings';

import { RunBanner } from './run-banner';
import { Segments } from './segments';
import { SetupForm } from './setup-form';

/** Settles what is to be timed. A first nature swim goes to the safety rules, however it got here. */
export function TimerSetup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useParams<'Timer'>();
  const state = usePlan(params.planId);
  const isLoading = Boolean(params.planId) && state === undefined;
  const plan = params.planId && state?.status === 'active' ? state.plan : undefined;
  const planId = plan?.id;
  // The plan's own activity wins, so that no link can put a sauna's target on an ice bath.
  const activity = plan?.activity ?? activityOr(params.activity, 'ice_bath');
  const isBlocked = needsSafetyRules(activity, useSettings()) && !isLoading;

  useFocusEffect(
    useCallback(() => {
      if (isBlocked) navigation.replace('Safety', { activity, planId });
    }, [navigation, isBlocked, activity, planId]),
  );

  const title = t(`sessions.activities.${activity}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (isLoading || isBlocked) return <Screen />;

  const activities = ACTIVITIES.map((value) => ({
    value,
    label: t(`sessions.activities.${value}`),
    icon: ACTIVITY_ICONS[value],
    testID: `activity-${value}`,
  }));
  return (
    <SetupForm key={`${activity}:${planId}`} activity={activity} planId={planId}>
      <RunBanner />
      {params.planId && !plan ? <Banner tone="info" message={t('timer.setup.planGone')} /> : null}
      <Segments
        label={t('sessions.activity')}
        options={activities}
        value={activity}
        onChange={(next) =>
          next !== activity && navigation.setParams({ activity: next, planId: undefined })
        }
      />
    </SetupForm>
  );
}
