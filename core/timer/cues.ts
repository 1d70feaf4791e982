import { timeOf, type Run } from './run';
import { graceSeconds, placeStages, type PlacedStage } from './stages';

/** Least important first. */
export const CUE_KINDS = [
  'still_running',
  'halfway',
  'start',
  'to_heat',
  'to_cold',
  'times_up',
] as const;

export type CueKind = (typeof CUE_KINDS)[number];

export type Cue = {
  kind: CueKind;
  /** Names the cue within its run, the same through every pause and revision. */
  name: string;
  dueAt: number;
};

type Mark = { kind: CueKind; stage: number; atMs: number };

/** Two sounds closer than this cannot be told apart. */
const MERGE_WITHIN_MS = 3000;

function marksOf(stage: PlacedStage): Mark[] {
  const mark = (kind: CueKind, atMs: number): Mark => ({ kind, stage: stage.index, atMs });
  if (stage.kind !== 'stay') return [mark('start', stage.toMs)];
  const halfway = mark('halfway', (stage.fromMs + stage.toMs) / 2);
  if (!stage.isLast) {
    return [halfway, mark(stage.phase === 'heat' ? 'to_cold' : 'to_heat', stage.toMs)];
  }
  const lateMs = stage.toMs + graceSeconds(stage) * 1000;
  return [halfway, mark('times_up', stage.toMs), mark('still_running', lateMs)];
}

/** Keeps the more important of any that are too close, in order of time. */
function merge(marks: readonly Mark[]): Mark[] {
  const kept: Mark[] = [];
  const rank = (mark: Mark): number => CUE_KINDS.indexOf(mark.kind);
  for (const mark of [...marks].sort((a, b) => rank(b) - rank(a))) {
    if (kept.every(({ atMs }) => Math.abs(atMs - mark.atMs) >= MERGE_WITHIN_MS)) kept.push(mark);
  }
  return kept.sort((a, b) => a.atMs - b.atMs);
}

/** The cues that were still ahead when the run last changed, in order. None unless it is running. */
export function cuesOf(run: Run | null): Cue[] {
  if (run?.status !== 'running') return [];
  return merge(placeStages(run.stages).flatMap(marksOf))
    .filter(({ atMs }) => atMs > run.ranMs)
    .map(({ kind, stage, atMs }) => ({ kind, name: `${stage}.${kind}`, dueAt: timeOf(run, atMs) }));
}
