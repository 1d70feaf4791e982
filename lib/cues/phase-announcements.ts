import { t } from '@/lib/i18n/i18n';
import { currentRunView, onRunTick } from '@/lib/timer/run-tick';
import { savedRun } from '@/lib/timer/run-store';

import { announce } from './announce';

function describePhase(): string | undefined {
  const view = currentRunView();
  if (!view || view.status === 'finished') return undefined;
  const { stage, phase, round, rounds } = view;
  if (stage !== 'stay') return t(`cues.phases.${stage}`);
  return savedRun.get()?.activity === 'contrast'
    ? t(`cues.phases.${phase}Round`, { round, rounds })
    : t('cues.phases.counting');
}

/** A screen reader hears each change of phase, and never the seconds. */
export function startPhaseAnnouncements(): () => void {
  let last = describePhase();
  return onRunTick(() => {
    const phase = describePhase();
    if (phase && phase !== last) announce(phase);
    last = phase;
  });
}
