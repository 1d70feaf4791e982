import type { Session } from '@/core/sessions/session';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { showFailure } from '@/lib/notices/notices';
import { useJustSaved } from '@/lib/sessions/session-writes';

import { versionReplacedBy } from './edits';
import { readBeatenRecords } from './record-reads';

async function showCardForRecord(session: Session): Promise<void> {
  const beaten = await readBeatenRecords(session, versionReplacedBy(session));
  if (beaten.length > 0) navigationRef.navigate('Share', { id: session.id });
}

/** Follows only what is saved in the form, so a sync, an import or an undo never opens a card. */
export function startRecordCards(): () => void {
  return useJustSaved.subscribe(({ session }) => {
    if (session) showCardForRecord(session).catch(showFailure);
  });
}
