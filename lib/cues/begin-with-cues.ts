import type { Setup } from '@/core/timer/setup';
import { attempt } from '@/lib/notices/notices';
import { requestCueAccess, unlockAudio } from '@/lib/notifications/cue-access';
import { beginRun, type BeginOptions, type BeginResult } from '@/lib/timer/run-actions';

import { refreshCues } from './readiness';
import { closeSoundCheck } from './sound-check';

/** What the Begin button calls, within the tap. The run is saved and timing before anything is asked. */
export async function beginWithCues(setup: Setup, options?: BeginOptions): Promise<BeginResult> {
  unlockAudio();
  closeSoundCheck();
  const result = await beginRun(setup, options);
  if (result === 'begun') void attempt(requestCueAccess).then(refreshCues);
  return result;
}
