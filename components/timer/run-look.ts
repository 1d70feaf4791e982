import { t } from 'i18next';

import { color, kindTone } from '@/constants/theme';
import type { Activity } from '@/core/sessions/session';
import type { RunView } from '@/core/timer/run-view';

/** White over a phase's colour, for tracks and outlines. */
export const VEIL = 'rgba(255, 255, 255, 0.3)';

/** Cold or heat while the time counts, and grey while it does not. */
export function groundOf({ status, stage, phase }: RunView): string {
  if (status === 'paused') return color.text;
  return kindTone[stage === 'stay' ? phase : 'contrast'].solid;
}

export function phaseName({ stage, phase }: RunView, activity: Activity): string {
  if (stage !== 'stay') return t(`timer.run.stages.${stage}`);
  return activity === 'contrast'
    ? t(`timer.run.phases.${phase}`)
    : t(`sessions.activities.${activity}`);
}

/** A stay counts up, and the walk to one counts down. */
export function clockSeconds(view: RunView): number {
  return view.stage === 'stay' ? view.stageElapsedSec : view.stageLeftSec;
}
