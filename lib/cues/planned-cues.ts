import { cuesOf, type CueKind } from '@/core/timer/cues';
import type { Run } from '@/core/timer/run';
import { t } from '@/lib/i18n/i18n';
import { ID_PREFIX } from '@/lib/notifications/notification-service';
import { savedRun } from '@/lib/timer/run-store';

import { useSoundCheck } from './sound-check-store';

/** A cue that should sound, with what the system needs to know of it. */
export type PlannedCue = {
  /** Its notification's id, new at every revision of the run. */
  id: string;
  /** The same at every revision, so that a cue that has sounded never sounds again. */
  key: string;
  kind: CueKind;
  dueAt: number;
  /** When it was given this time. */
  plannedAt: number;
  title: string;
  body: string;
};

function runCues(run: Run): PlannedCue[] {
  return cuesOf(run).map(({ kind, name, dueAt }) => ({
    id: `${ID_PREFIX.cue}${run.id}:${run.revision}:${name}`,
    key: `${run.id}:${name}`,
    kind,
    dueAt,
    plannedAt: run.changedAt,
    title: t(`cues.kinds.${kind}.title`),
    body: t(`cues.kinds.${kind}.body`),
  }));
}

function soundCheckCue(plannedAt: number, dueAt: number): PlannedCue {
  const id = `${ID_PREFIX.cue}sound-check:${dueAt}`;
  const [title, body] = [t('cues.soundCheck.title'), t('cues.soundCheck.body')];
  return { id, key: id, kind: 'halfway', dueAt, plannedAt, title, body };
}

/** The run's cues and the sound check's, in order. Those that have fallen due are still here. */
export function plannedCues(): PlannedCue[] {
  const run = savedRun.get();
  const { cue } = useSoundCheck.getState();
  return [
    ...(run ? runCues(run) : []),
    ...(cue ? [soundCheckCue(cue.plannedAt, cue.dueAt)] : []),
  ].sort((a, b) => a.dueAt - b.dueAt);
}

export function onPlannedCuesChange(listener: () => void): () => void {
  const stops = [
    savedRun.subscribe((run, previous) => {
      if (run?.id !== previous?.id || run?.revision !== previous?.revision) listener();
    }),
    useSoundCheck.subscribe(({ cue }, previous) => {
      if (cue !== previous.cue) listener();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
