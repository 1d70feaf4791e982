import { useCallback, type ReactElement } from 'react';

import { SyncBanner } from '@/components/account/sync-banner';
import { TodayPlans } from '@/components/plans/today-plans';
import { RunBanner } from '@/components/timer/run-banner';
import { RecentSessions } from '@/components/today/recent-sessions';
import { StartButtons } from '@/components/today/start-buttons';
import { WeekCard } from '@/components/today/week-card';
import { onDemand } from '@/components/ui/on-demand';
import { Screen } from '@/components/ui/screen';
import type { Session } from '@/core/sessions/session';
import { useCurrentPlans } from '@/hooks/plans/use-plan-states';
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
  const settings = useSettings();
  const today = useToday();
  const isPro = useIsPro();
  const summary = useLiveRead(
    useCallback(() => readWeekSummary(settings, today), [settings, today]),
  );
  const sessions = useLiveRead(readRecent);
  const plans = useCurrentPlans();

  // All at once, so that a late plan card cannot move a start button from under a thumb.
  if (!summary || !sessions || !plans) return <Screen />;
  return (
    <Screen>
      <RunBanner />
      <SyncBanner />
      <WeekCard summary={summary} today={today} />
      <TodayPlans states={plans} />
      <StartButtons />
      {isPro && <EventAlerts />}
      <RecentSessions sessions={sessions} />
    </Screen>
  );
}
