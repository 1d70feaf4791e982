import type { Phase } from '@/core/sessions/session';

import { positionAt, timeOf, type Run } from './run';
import { countedSeconds, graceSeconds, stageAt, stagesDone, type Stage } from './stages';

/** What a run shows at one moment, in whole seconds. */
export type RunView = {
  status: Run['status'];
  stage: Stage['kind'];
  /** During a lead-in or changeover, the phase and round that come next. */
  phase: Phase;
  round: number;
  rounds: number;
  /** Counted time over the whole run, and what it will come to at time's up. */
  elapsedSec: number;
  targetSec: number;
  /** The current stage: its length, the time spent in it and the time left. */
  stageSec: number;
  stageElapsedSec: number;
  stageLeftSec: number;
  timeIsUp: boolean;
  overtimeSec: number;
  /** Whether Finish now asks "When did you get out?". */
  isLate: boolean;
  hasNextPhase: boolean;
  /** The clock time of time's up. `null` unless it is running. */
  endsAt: number | null;
};

export function viewOf(run: Run, now: number): RunView {
  const position = positionAt(run, now);
  const stage = stageAt(run.stages, position);
  const last = stageAt(run.stages, Infinity);
  const stageElapsedSec = Math.floor((position - stage.fromMs) / 1000);
  const overtimeSec = Math.max(0, stageElapsedSec - stage.seconds);
  return {
    status: run.status,
    stage: stage.kind,
    phase: stage.phase,
    round: stage.round,
    rounds: last.round,
    elapsedSec: countedSeconds(stagesDone(run.stages, position)),
    targetSec: countedSeconds(run.stages),
    stageSec: stage.seconds,
    stageElapsedSec,
    stageLeftSec: Math.max(0, stage.seconds - stageElapsedSec),
    timeIsUp: position >= last.toMs,
    overtimeSec,
    isLate: overtimeSec > graceSeconds(last),
    hasNextPhase: run.status !== 'finished' && !stage.isLast,
    endsAt: run.status === 'running' ? timeOf(run, last.toMs) : null,
  };
}
