import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { Session } from '@/core/sessions/session';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveRead } from '@/hooks/use-live-read';
import { deleteWithUndo } from '@/lib/sessions/delete-with-undo';
import { readSession } from '@/lib/sessions/session-reads';
import { saveSession } from '@/lib/sessions/session-writes';

import { SessionForm } from './session-form';

type Props = { id: string };

export function EditSessionForm({ id }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stored = useLiveRead(useCallback(() => readSession(id), [id]));
  // The form outlives a deletion made elsewhere, so that nothing typed is lost.
  const [session, setSession] = useState<Session>();
  if (stored && !session) setSession(stored);

  useLayoutEffect(() => navigation.setOptions({ title: t('sessions.editTitle') }), [navigation, t]);

  if (session) {
    return (
      <SessionForm
        initial={session}
        onSave={saveSession}
        onDelete={() => deleteWithUndo(stored ?? session)}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <Screen>
      {stored === null && (
        <EmptyState
          icon="file-question-outline"
          title={t('sessions.missingTitle')}
          message={t('sessions.missingMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
