import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useState } from 'react';

import type { Run } from '@/core/timer/run';
import { returnToToday, useAppNavigation } from '@/hooks/use-app-navigation';
import { showNotice } from '@/lib/notices/notices';
import { savedRun } from '@/lib/timer/run-store';

import { useUnsavedRun } from './use-unsaved-run';

/** The run under way. When it finishes, here or on the lock screen, its form takes the screen. */
export function useFollowedRun(): Run | null {
  const navigation = useAppNavigation();
  const run = savedRun.use();
  const isOwn = useUnsavedRun() !== null;
  const [followedId, setFollowedId] = useState<string>();
  if (run && run.status !== 'finished' && run.id !== followedId) setFollowedId(run.id);

  const followed = run && run.id === followedId ? run : null;
  const finishedId = followed?.status === 'finished' ? followed.id : undefined;

  useFocusEffect(
    useCallback(() => {
      if (!finishedId) return;
      if (isOwn) return navigation.replace('Log', { run: finishedId });
      showNotice({ message: t('timer.run.keptForOwner') });
      returnToToday(navigation);
    }, [navigation, finishedId, isOwn]),
  );

  return followed;
}
