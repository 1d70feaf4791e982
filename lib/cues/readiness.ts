import { create } from 'zustand';

import { createSerialQueue } from '@/core/serial';
import { attempt } from '@/lib/notices/notices';
import { findCueProblems } from '@/lib/notifications/cue-access';
import type { CueProblem } from '@/lib/notifications/notification-service';

import { reconcileCues, useSchedulingFailure } from './reconcile';

const useSystemProblems = create<{ problems: CueProblem[] }>(() => ({ problems: [] }));
const inTurn = createSerialQueue();

/** Re-arms the cues, since a new permission does not upgrade old alarms, and rereads the settings. */
export async function refreshCues(): Promise<void> {
  await reconcileCues();
  await attempt(() =>
    inTurn(async () => useSystemProblems.setState({ problems: await findCueProblems() })),
  );
}

/** Whatever would silence or delay a cue, worst first. None of it blocks Begin. */
export function useCueProblems(): CueProblem[] {
  const { problems } = useSystemProblems();
  const { cause } = useSchedulingFailure();
  // Without permission iOS can refuse to schedule, and the permission is the thing to fix.
  if (cause === null || problems.some(({ id }) => id === 'permission')) return problems;
  return [{ id: 'notScheduled', cause, fix: reconcileCues }, ...problems];
}

/** For a problem's button. */
export async function fixCueProblem({ fix }: CueProblem): Promise<void> {
  if (fix) await attempt(fix);
  await refreshCues();
}
