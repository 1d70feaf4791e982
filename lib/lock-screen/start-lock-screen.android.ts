import { addNotificationResponseReceivedListener } from 'expo-notifications';

import { onLanguageChange } from '@/lib/i18n/i18n';
import { attempt } from '@/lib/notices/notices';

import { pressButton } from './buttons';
import { followRun } from './follow-run';
import { createChannel, ongoingNotification } from './ongoing-notification';

export function startLockScreen(): () => void {
  // The background task is not run while the app is in front.
  const presses = addNotificationResponseReceivedListener(
    (response) => void attempt(() => pressButton(response)),
  );
  const stopFollowing = followRun(ongoingNotification);
  const stopRenaming = onLanguageChange(() => void attempt(createChannel));
  return () => {
    presses.remove();
    stopFollowing();
    stopRenaming();
  };
}
