import { useCallback, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/account/sync-banner';
import { TodayPlans } from '@/components/plans/today-plans';
import { RunBanner } from '@/components/timer/run-banner';
import { RecentSessions } from '@/components/today/recent-sessions';
import { StartButtons } from '@/components/today/start-buttons';
import { WeekCard } from '@/components/today/week-card';
import { IconButton } from '@/components/ui/icon-button';
import { onDemand } from '@/components/ui/on-demand';
import { Screen } from '@/components/ui/screen';
import type { Session } from '@/core/sessions/session';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveRead } from '@/hooks/use-live-read';
import { useToday } from '@/hooks/use-today';
import { useIsPro } from '@/lib/billing/subscription';
import { readLatestSessions } from '@/lib/sessions/session-reads';
import { readWeekSummary } from '@/lib/sessions/week-summary';
import { useSettings } from '@/lib/settings/settings';

const RECENT_SESSIONS = 7;

const readRecent = (): Promise<Session[]> => readLatestSessions(RECENT_SESSIONS);

const EventAlerts = onDemand(
  async () => (await import('@/components/events/event-alerts')).EventAlerts,
);

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const today = useToday();
  const isPro = useIsPro();
  const summary = useLiveRead(
    useCallback(() => readWeekSummary(settings, today), [settings, today]),
  );
  const sessions = useLiveRead(readRecent);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      ),
    });
  }, [navigation, t]);

  if (!summary || !sessions) return <Screen />;
  return (
    <Screen>
      <RunBanner />
      <SyncBanner />
      <WeekCard summary={summary} today={today} />
      <TodayPlans />
      <StartButtons />
      {isPro && <EventAlerts />}
      <RecentSessions sessions={sessions} />
    </Screen>
  );
}
