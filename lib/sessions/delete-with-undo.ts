import type { Session } from '@/core/sessions/session';
import { t } from '@/lib/i18n/i18n';
import { attempt, showNotice } from '@/lib/notices/notices';
import { activeProfileId } from '@/lib/profiles/active-profile';

import { deleteSession, saveSession, useJustSaved } from './session-writes';

export async function deleteWithUndo(session: Session): Promise<void> {
  const owner = activeProfileId();
  await deleteSession(session.id, owner);
  useJustSaved.setState({ session: null });
  showNotice({
    message: t('sessions.deleted'),
    action: { label: t('common.undo'), onPress: () => attempt(() => saveSession(session, owner)) },
  });
}
