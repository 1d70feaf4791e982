import { sum } from '@/core/numbers';
import { kindOf, type Phase } from '@/core/sessions/session';

import type { Setup } from './setup';

/** One stretch of a run. Only a stay is counted: the others are the walk to one. */
export type Stage = {
  kind: 'lead_in' | 'stay' | 'changeover';
  /** The phase of the stay, or of the stay that comes next. */
  phase: Phase;
  /** From 1. */
  round: number;
  seconds: number;
};

/** A stage with its place in the run. */
export type PlacedStage = Stage & { index: number; fromMs: number; toMs: number; isLast: boolean };

function staysOf(setup: Setup): Stage[] {
  const kind = kindOf(setup.activity);
  if (kind !== 'contrast') {
    return [{ kind: 'stay', phase: kind, round: 1, seconds: setup.targetSec }];
  }
  return Array.from({ length: setup.rounds }, (_, index): Stage[] => [
    { kind: 'stay', phase: 'heat', round: index + 1, seconds: setup.heatSec },
    { kind: 'stay', phase: 'cold', round: index + 1, seconds: setup.coldSec },
  ]).flat();
}

export function stagesOf(setup: Setup): Stage[] {
  return staysOf(setup).flatMap((stay, index) => {
    const walk: Stage =
      index === 0
        ? { ...stay, kind: 'lead_in', seconds: setup.leadInSec }
        : { ...stay, kind: 'changeover', seconds: setup.changeoverSec };
    return walk.seconds > 0 ? [walk, stay] : [stay];
  });
}

export function placeStages(stages: readonly Stage[]): PlacedStage[] {
  let toMs = 0;
  return stages.map((stage, index) => {
    const fromMs = toMs;
    toMs += stage.seconds * 1000;
    return { ...stage, index, fromMs, toMs, isLast: index === stages.length - 1 };
  });
}

/** The stage that a position falls in. The last one goes on into overtime. */
export function stageAt(stages: readonly Stage[], positionMs: number): PlacedStage {
  return placeStages(stages).reduce((found, stage) => (stage.fromMs <= positionMs ? stage : found));
}

export function countedSeconds(stages: readonly Stage[]): number {
  return sum(stages.map((stage) => (stage.kind === 'stay' ? stage.seconds : 0)));
}

/** The stages up to a position, each with the whole seconds that were spent in it. */
export function stagesDone(stages: readonly Stage[], positionMs: number): Stage[] {
  const { index, fromMs, kind, phase, round } = stageAt(stages, positionMs);
  const seconds = Math.floor((positionMs - fromMs) / 1000);
  return [...stages.slice(0, index), { kind, phase, round, seconds }];
}

/** How far the last stay may run over before Finish is late. */
export function graceSeconds(stay: Stage): number {
  return stay.phase === 'heat' ? 300 : Math.max(60, Math.floor(stay.seconds / 2));
}
