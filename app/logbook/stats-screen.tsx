import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badges } from '@/components/logbook/badges';
import { EmptyLog } from '@/components/logbook/empty-log';
import { Patterns } from '@/components/logbook/patterns';
import { Records } from '@/components/logbook/records';
import { SubscriberSection } from '@/components/logbook/subscriber-section';
import { TotalsSection } from '@/components/logbook/totals-section';
import { Trends } from '@/components/logbook/trends';
import { Screen } from '@/components/ui/screen';
import { useLiveRead } from '@/hooks/use-live-read';
import { useToday } from '@/hooks/use-today';
import { readTotals } from '@/lib/logbook/totals';
import { useSettings } from '@/lib/settings/settings';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const today = useToday();
  const totals = useLiveRead(useCallback(() => readTotals(settings, today), [settings, today]));
  if (!totals) return <Screen />;

  return (
    <Screen>
      {totals.achievements.sessions === 0 ? (
        <EmptyLog message={t('logbook.totals.emptyMessage')} />
      ) : (
        <TotalsSection totals={totals} />
      )}
      <SubscriberSection feature="records">
        <Records />
      </SubscriberSection>
      <SubscriberSection feature="patterns">
        <Patterns />
      </SubscriberSection>
      <SubscriberSection feature="trends">
        <Trends />
      </SubscriberSection>
      <Badges badges={totals.badges} />
    </Screen>
  );
}
