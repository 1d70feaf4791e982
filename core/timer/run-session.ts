import { deviceMoment } from '@/core/calendar';
import { clamp } from '@/core/numbers';
import { DURATION_BOUNDS, newSession, type Round, type Session } from '@/core/sessions/session';

import type { LateAnswer, Run } from './run';
import { viewOf } from './run-view';
import { countedSeconds, stageAt, stagesDone, type Stage } from './stages';

/** A late Finish counts for nothing until "When did you get out?" is answered. */
export function needsLateAnswer(run: Run): boolean {
  return run.status === 'finished' && run.lateAnswer === null && viewOf(run, run.changedAt).isLate;
}

export function withLateAnswer(run: Run, lateAnswer: LateAnswer): Run {
  const wasAsked = needsLateAnswer({ ...run, lateAnswer: null });
  return wasAsked ? { ...run, lateAnswer } : run;
}

/** What a finished run did, by an answer. Overtime stops at the longest session that can be saved. */
function stagesKept(run: Run, answer: LateAnswer | null): Stage[] {
  const spareSec = answer === 'target' ? 0 : DURATION_BOUNDS.max - countedSeconds(run.stages);
  const limitMs = stageAt(run.stages, Infinity).toMs + spareSec * 1000;
  return stagesDone(run.stages, Math.min(run.ranMs, limitMs));
}

/** The duration that each answer would save. */
export function lateChoices(run: Run): Record<LateAnswer, number> {
  return {
    target: countedSeconds(stagesKept(run, 'target')),
    full: countedSeconds(stagesKept(run, 'full')),
  };
}

function roundsOf(stages: readonly Stage[]): Round[] {
  return stages
    .filter(({ kind, seconds }) => kind === 'stay' && seconds > 0)
    .map(({ phase, seconds }) => ({ phase, durationSec: seconds }));
}

/** A finished run as the session that its form starts from. It has the run's id. */
export function sessionOf(run: Run, now: number): Session {
  const stages = stagesKept(run, run.lateAnswer);
  return newSession({
    id: run.id,
    activity: run.activity,
    // After the clock is set back, the start could otherwise lie in the future.
    ...deviceMoment(Math.min(run.startedAt, now)),
    durationSec: clamp(countedSeconds(stages), DURATION_BOUNDS),
    targetSec: run.targetSec,
    rounds: run.activity === 'contrast' ? roundsOf(stages) : [],
    waterTemp: run.waterTemp,
    placeId: run.placeId,
    source: 'timer',
  });
}
