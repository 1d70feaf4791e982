import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/sessions/session-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import type { Session } from '@/core/sessions/session';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { sessions: Session[] };

export function RecentSessions({ sessions }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const seeAll = (
    <Button
      variant="quiet"
      label={t('logbook.history.seeAll')}
      onPress={() => navigation.navigate('History')}
      testID="open-history"
    />
  );
  return (
    <Section title={t('today.recent')} trailing={sessions.length > 0 && seeAll}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <EmptyState
          icon="waves"
          title={t('today.emptyTitle')}
          message={t('today.emptyMessage')}
          action={{ label: t('today.emptyAction'), onPress: () => navigation.navigate('PlansTab') }}
        />
      )}
    </Section>
  );
}
