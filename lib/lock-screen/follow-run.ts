import { createSerialQueue } from '@/core/serial';
import type { Run } from '@/core/timer/run';
import { onForeground } from '@/lib/app-state';
import { onLanguageChange, t } from '@/lib/i18n/i18n';
import { causeOf, showNotice } from '@/lib/notices/notices';
import { savedRun } from '@/lib/timer/run-store';

/** One system's way to put a run on the lock screen. */
export type LockScreen = {
  show: (run: Run) => Promise<void>;
  clear: () => Promise<void>;
};

const inTurn = createSerialQueue();

/** Changes whenever what the lock screen shows of a run does. */
export function versionOf(run: Run | null): string | null {
  return run && `${run.id}.${run.revision}`;
}

/** Makes the lock screen match the saved run. A failure is shown, and leaves the run alone. */
export function redraw(screen: LockScreen): Promise<void> {
  return inTurn(() => {
    const run = savedRun.get();
    return run && run.status !== 'finished' ? screen.show(run) : screen.clear();
  }).catch((error: unknown) => {
    showNotice({ message: t('lockScreen.failed', { cause: causeOf(error) }), failed: true });
  });
}

/**
 * Redraws now, which clears what a killed app left behind, and at each change of the run. It also
 * redraws on foreground, since a permission may have been granted in the meantime.
 */
export function followRun(screen: LockScreen): () => void {
  const update = (): void => void redraw(screen);
  const stops = [
    savedRun.subscribe((run, previous) => {
      if (versionOf(run) !== versionOf(previous)) update();
    }),
    onForeground(update),
    onLanguageChange(update),
  ];
  update();
  return () => stops.forEach((stop) => stop());
}
