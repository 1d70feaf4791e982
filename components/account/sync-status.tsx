import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useWhen } from '@/hooks/sessions/use-when';
import { useLiveRead } from '@/hooks/use-live-read';
import { refusalMessage } from '@/lib/api/api-errors';
import { readBacklog } from '@/lib/sync/refused-changes';
import { syncNow } from '@/lib/sync/sync-now';
import { useSyncState } from '@/lib/sync/sync-state';

/** What is unsent or refused, and why. */
export function SyncStatus(): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const backlog = useLiveRead(readBacklog);
  const { failure } = useSyncState();
  if (!backlog) return null;

  const count = backlog.waiting + backlog.refused;
  if (count === 0 && !failure)
    return <Banner tone="success" message={t('account.sync.done')} testID="sync-status" />;
  return (
    <>
      <Banner
        tone="info"
        icon="cloud-sync-outline"
        title={count > 0 ? t('account.sync.unsent', { count }) : undefined}
        message={failure?.message ?? t('account.sync.kept')}
        action={{ label: t('account.sync.now'), onPress: () => syncNow({ retryRefused: true }) }}
        testID="sync-status"
      />
      {backlog.firstRefused.map(({ kind, id, refusal, session }) => (
        <Banner
          key={id}
          title={session ? when(session) : t(`account.kinds.${kind}`)}
          message={refusalMessage(refusal)}
        />
      ))}
    </>
  );
}
