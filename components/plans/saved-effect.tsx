import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import type { Progress } from '@/core/plans/progress';
import { effectOf } from '@/lib/plans/history-words';
import { useJustSaved } from '@/lib/sessions/session-writes';

type Props = { progress: Progress };

/** What the session that was just saved did for this plan. It is gone the next day. */
export function SavedEffect({ progress }: Props): ReactElement | null {
  const session = useJustSaved((saved) => saved.session);
  const [seen, setSeen] = useState({ session, on: progress.today });
  if (seen.session !== session) setSeen({ session, on: progress.today });

  const effect = session && seen.on === progress.today && effectOf(progress, session.id);
  if (!effect) return null;
  return (
    <Banner
      tone={effect.counted ? 'success' : 'info'}
      message={effect.message}
      testID="plan-effect"
    />
  );
}
