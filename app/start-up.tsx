// Set up before the first string, which may be the reason that start-up failed.
import '@/lib/i18n/i18n';

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { DatabaseUnavailableError } from '@/db/errors';
import { loadSavedState } from '@/lib/load-saved-state';
import { causeOf, rootError } from '@/lib/notices/notices';

import { startServices } from './services';

type Props = { children: ReactNode };
type Progress = 'loading' | 'ready' | { error: unknown };

/** Shows its children once the saved state is read, and the reason if it cannot be. */
export function StartUp({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<Progress>('loading');

  useEffect(() => {
    if (progress === 'ready') return startServices();
    if (progress !== 'loading') return;
    loadSavedState().then(
      () => setProgress('ready'),
      (error: unknown) => setProgress({ error }),
    );
  }, [progress]);

  if (progress === 'loading') return null;
  if (progress === 'ready') return children;

  const error = rootError(progress.error);
  const message =
    error instanceof DatabaseUnavailableError
      ? t(`common.unavailable.${error.reason}`)
      : t('common.nothingLost', { cause: causeOf(error) });
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        title={t('common.startFailed')}
        message={message}
        action={{ label: t('common.tryAgain'), onPress: () => setProgress('loading') }}
      />
    </Screen>
  );
}
