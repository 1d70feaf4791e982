import { formatDuration } from '@/core/duration';
import type { Run } from '@/core/timer/run';
import { viewOf } from '@/core/timer/run-view';
import { localeTagFor } from '@/lib/i18n/device-locale';
import { t } from '@/lib/i18n/i18n';
import { currentSettings } from '@/lib/settings/settings';

/** With seconds, since a dip may be shorter than a minute. */
function clockTime(at: number): string {
  return new Date(at).toLocaleTimeString(localeTagFor(currentSettings().locale));
}

/**
 * The words for a run. Nothing can rewrite them while the phone is locked, so they describe the
 * whole run rather than its phase, and stay true until it is next paused, resumed or finished.
 */
export function summaryOf(run: Run): { title: string; body: string } {
  const { endsAt, elapsedSec, targetSec } = viewOf(run, run.changedAt);
  return {
    title: t(`sessions.activities.${run.activity}`),
    body:
      endsAt === null
        ? t('lockScreen.paused', {
            elapsed: formatDuration(elapsedSec),
            target: formatDuration(targetSec),
          })
        : t('lockScreen.endsAt', { time: clockTime(endsAt) }),
  };
}
