import { followClock, positionAt, type Run } from '@/core/timer/run';

let lastSeen: { id: string; revision: number; positionMs: number; uptimeMs: number } | undefined;

/**
 * The run, corrected if the clock was set back since it was last looked at. `performance.now()`
 * stops while a phone sleeps, so it cannot time a run, but it does say how much has at least passed.
 */
export function withSteadyClock(run: Run, now: number): Run {
  const uptimeMs = performance.now();
  const seen = lastSeen?.id === run.id && lastSeen.revision === run.revision ? lastSeen : undefined;
  const steady = followClock(
    run,
    now,
    seen && Math.round(seen.positionMs + uptimeMs - seen.uptimeMs),
  );
  if (steady === run) {
    lastSeen = { id: run.id, revision: run.revision, positionMs: positionAt(run, now), uptimeMs };
  }
  return steady;
}
