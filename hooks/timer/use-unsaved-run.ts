import type { Run } from '@/core/timer/run';
import { useProfile } from '@/lib/profiles/active-profile';
import { savedRun } from '@/lib/timer/run-store';

/** The finished run that waits to be saved, unless it is another profile's. */
export function useUnsavedRun(): Run | null {
  const run = savedRun.use();
  const profileId = useProfile((profile) => profile.id);
  return run?.status === 'finished' && run.profileId === profileId ? run : null;
}
