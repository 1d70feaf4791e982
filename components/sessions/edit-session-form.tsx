import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingSession } from '@/components/logbook/missing-session';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import type { Session } from '@/core/sessions/session';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveRead } from '@/hooks/use-live-read';
import { saveEdit } from '@/lib/logbook/edits';
import { deleteWithUndo } from '@/lib/sessions/delete-with-undo';
import { readSession } from '@/lib/sessions/session-reads';

import { SessionForm } from './session-form';

type Props = { id: string };

export function EditSessionForm({ id }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stored = useLiveRead(useCallback(() => readSession(id), [id]));
  // The form outlives a deletion made elsewhere, so that nothing typed is lost.
  const [session, setSession] = useState<Session>();
  if (stored && !session) setSession(stored);

  const isStored = Boolean(stored);
  useLayoutEffect(() => {
    const shareButton = (): ReactElement => (
      <IconButton
        icon="share-variant-outline"
        label={t('logbook.share.title')}
        onPress={() => navigation.navigate('Share', { id })}
        testID="session-share"
      />
    );
    navigation.setOptions({
      title: t('sessions.editTitle'),
      headerRight: isStored ? shareButton : undefined,
    });
  }, [navigation, t, id, isStored]);

  if (session) {
    return (
      <SessionForm
        initial={session}
        onSave={saveEdit}
        onDelete={() => deleteWithUndo(stored ?? session)}
        onDone={navigation.goBack}
      />
    );
  }
  return <Screen>{stored === null && <MissingSession />}</Screen>;
}
