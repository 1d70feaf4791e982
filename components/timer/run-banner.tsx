import type { ReactElement } from 'react';

import { onDemand } from '@/components/ui/on-demand';
import { useUnsavedRun } from '@/hooks/timer/use-unsaved-run';
import { savedRun } from '@/lib/timer/run-store';

// Most launches have no run, and need not load the timer.
const RunHero = onDemand(async () => (await import('./run-hero')).RunHero);

/** Leads back to a run. One under way shows to every profile, since its cues sound for anyone. */
export function RunBanner(): ReactElement | null {
  const run = savedRun.use();
  const unsaved = useUnsavedRun();
  const shown = run?.status === 'finished' ? unsaved : run;
  return shown && <RunHero run={shown} />;
}
