import type { Activity } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';

import type { Setup } from './setup';
import { countedSeconds, stageAt, stagesDone, stagesOf, type Stage } from './stages';

/** The answer to "When did you get out?": at the target, or when Finish was pressed. */
export type LateAnswer = 'target' | 'full';

/**
 * One use of the timer. A position is a time along its stages, in milliseconds. Each transition
 * returns the same object when it does not apply, so an action that arrives twice is harmless.
 */
export type Run = {
  id: string;
  profileId: number;
  activity: Activity;
  /** The counted time that was planned at Begin. */
  targetSec: number;
  waterTemp: CentiCelsius | null;
  placeId: string | null;
  stages: Stage[];
  status: 'running' | 'paused' | 'finished';
  /** When the counted time began, or will begin after the lead-in. */
  startedAt: number;
  /** The position at `changedAt`. */
  ranMs: number;
  /** When it last began, resumed, moved on or stopped. */
  changedAt: number;
  /** A position that it is known to have reached, whatever the clock says later. */
  reachedMs: number;
  /** Goes up whenever the times of its cues change. */
  revision: number;
  lateAnswer: LateAnswer | null;
};

/** A clock that has lost less than this is left alone. */
const CLOCK_TOLERANCE_MS = 500;

export function newRun(
  setup: Setup,
  details: Pick<Run, 'id' | 'profileId' | 'waterTemp' | 'placeId'>,
  now: number,
): Run {
  const stages = stagesOf(setup);
  return {
    ...details,
    activity: setup.activity,
    targetSec: countedSeconds(stages),
    stages,
    status: 'running',
    startedAt: now + setup.leadInSec * 1000,
    ranMs: 0,
    changedAt: now,
    reachedMs: 0,
    revision: 1,
    lateAnswer: null,
  };
}

function positionByClock(run: Run, now: number): number {
  return run.status === 'running' ? run.ranMs + now - run.changedAt : run.ranMs;
}

export function positionAt(run: Run, now: number): number {
  return Math.max(run.reachedMs, positionByClock(run, now));
}

/** The clock time at which a running run is at a position. */
export function timeOf(run: Run, positionMs: number): number {
  return run.changedAt + positionMs - run.ranMs;
}

function revise(run: Run, now: number, changes: Partial<Run>): Run {
  const ranMs = changes.ranMs ?? positionAt(run, now);
  const next = { ...run, ...changes, ranMs, reachedMs: ranMs, changedAt: now };
  const stage = stageAt(next.stages, ranMs);
  const startedAt = stage.kind === 'lead_in' ? timeOf(next, stage.toMs) : next.startedAt;
  return { ...next, startedAt, revision: run.revision + 1 };
}

export function pause(run: Run, now: number): Run {
  return run.status === 'running' ? revise(run, now, { status: 'paused' }) : run;
}

export function resume(run: Run, now: number): Run {
  return run.status === 'paused' ? revise(run, now, { status: 'running' }) : run;
}

/** Ends the current stage here and starts the next. The last stage ends only with Finish. */
export function nextPhase(run: Run, now: number): Run {
  const position = positionAt(run, now);
  const stage = stageAt(run.stages, position);
  if (run.status === 'finished' || stage.isLast) return run;
  const stages = [...stagesDone(run.stages, position), ...run.stages.slice(stage.index + 1)];
  return revise(run, now, {
    status: 'running',
    stages,
    // Stages are whole seconds, so the next one starts on the second just gone.
    ranMs: position - (position % 1000),
    startedAt: stage.kind === 'lead_in' ? now : run.startedAt,
  });
}

/** `null` during the lead-in, when there is nothing to keep. */
export function finish(run: Run, now: number): Run | null {
  if (run.status === 'finished') return run;
  if (stageAt(run.stages, positionAt(run, now)).kind === 'lead_in') return null;
  return revise(run, now, { status: 'finished' });
}

/** Carries on from where Finish stopped it. */
export function reopen(run: Run, now: number): Run {
  if (run.status !== 'finished') return run;
  return revise(run, now, { status: 'running', lateAnswer: null });
}

export function markReached(run: Run, now: number): Run {
  return run.status === 'running' ? { ...run, reachedMs: positionAt(run, now) } : run;
}

/** If the clock puts the run before a position it has passed, carries on from that position. */
export function followClock(run: Run, now: number, passedMs = 0): Run {
  const ranMs = Math.max(run.reachedMs, passedMs);
  const lostMs = ranMs - positionByClock(run, now);
  if (run.status !== 'running' || lostMs <= CLOCK_TOLERANCE_MS) return run;
  return revise(run, now, { ranMs, startedAt: run.startedAt - lostMs });
}
