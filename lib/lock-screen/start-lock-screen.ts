import { followRun } from './follow-run';
import { liveActivity } from './live-activity';

/** Keeps the run on the lock screen until stopped. This is iOS's; Android and the web have twins. */
export function startLockScreen(): () => void {
  return followRun(liveActivity);
}
