import { onLanguageChange } from '@/lib/i18n/i18n';
import { keepChannelNames } from '@/lib/notifications/channel-names';
import { onCueAccessChange } from '@/lib/notifications/cue-access';
import { watchNotifications } from '@/lib/notifications/notification-events';

import { shouldNotificationSound, startCuePlayer } from './cue-player';
import { startPhaseAnnouncements } from './phase-announcements';
import { onPlannedCuesChange } from './planned-cues';
import { refreshCues } from './readiness';
import { sessionSound } from './session-sound';
import { closeSoundCheck } from './sound-check';

/** Keeps the cues in step with the run until the returned function is called. See docs/cues.md. */
export function startCues(): () => void {
  const refresh = (): void => void refreshCues();
  const stops = [
    startCuePlayer(),
    startPhaseAnnouncements(),
    watchNotifications(shouldNotificationSound),
    onPlannedCuesChange(refresh),
    onCueAccessChange(refresh),
    onLanguageChange(refresh),
    keepChannelNames(),
    sessionSound.subscribe(refresh),
    closeSoundCheck,
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
